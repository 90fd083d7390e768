import type { Locale } from "@nhip/shared/locale";
import type { RowAddress } from "./storage/disk";
import type { Storage } from "./storage/storage";

/** Other browser tabs that share this storage. */
export interface Tabs {
  /** Runs the job while no other tab holds the lock of that name. */
  lock<T>(name: string, job: () => Promise<T>): Promise<T>;
  announce(changed: RowAddress[]): void;
  onAnnounce(listener: (changed: RowAddress[]) => void): void;
}

export const ONLY_TAB: Tabs = {
  lock: (_name, job) => job(),
  announce: () => {},
  onAnnounce: () => {},
};

/** All that this package needs from the phone or browser that it runs on. */
export interface Device {
  storage: Storage;
  tabs: Tabs;
  newId(): string;
  now(): number;
  locale(): Locale;
}
