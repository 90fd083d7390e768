/** A phone app carries its own code, and its store updates it. */
export function keepOfflineCopy(_onUpdate: (apply: () => void) => void): void {}
