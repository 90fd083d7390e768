import { browserMarkName } from "@nhip/shared/api/browserMark";
import type { BrowserStorage } from "./browserStorageTypes";

let offer: (Event & { prompt?(): Promise<unknown> }) | undefined;

export const browserStorage: BrowserStorage | undefined = {
  // Plain HTTP has no `storage`.
  askToKeep: async () => (await navigator.storage?.persist().catch(() => false)) ?? false,
  hasMark: (userId = "") => document.cookie.includes(browserMarkName(userId)),
  forgetMark(userId) {
    document.cookie = `${browserMarkName(userId)}=; Path=/; Max-Age=0`;
  },
  watchForInstallOffer: () => addEventListener("beforeinstallprompt", (event) => (offer = event)),
  async install() {
    const asking = offer?.prompt?.();
    // An offer can be shown once.
    offer = undefined;
    return (await asking) !== undefined;
  },
};
