/** On a phone every way of leaving a screen goes through the navigator. */
export function useBrowserGuard(_hasChanges: boolean): void {}
