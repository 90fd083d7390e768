import type { BrowserStorage } from "./browserStorageTypes";

/** A phone never erases an app's data by itself. */
export const browserStorage: BrowserStorage | undefined = undefined;
