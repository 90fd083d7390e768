/** A phone's bundle holds every screen already. */
export async function preloadScreens(_modules: string[]): Promise<void> {}
