/** A phone app carries its own code, so there is nothing to keep. */
export function keepOfflineCopy(): void {}
