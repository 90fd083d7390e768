/** A phone's bundle holds every screen already. */
export async function preloadScreens(): Promise<void> {}
