import type * as phone from "./appShortcut";

/** An installed web app has its shortcut in the manifest. */
export const offerShortcut: typeof phone.offerShortcut = () => () => {};
