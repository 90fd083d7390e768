import { observable } from "@legendapp/state";
import { keepOfflineCopy } from "../services/offlineCopy";

export const hasUpdate$ = observable(false);
let apply: (() => void) | undefined;

export function watchForUpdates(): void {
  keepOfflineCopy((start) => {
    apply = start;
    hasUpdate$.set(true);
  });
}

export function applyUpdate(): void {
  apply?.();
}
