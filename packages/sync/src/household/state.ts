import type { Handover } from "@nhip/shared/family/records";
import { Table } from "../records/table";
import type { Disk } from "../storage/disk";
import type { Devices } from "./calendar";

export interface DeviceKeys {
  publicKey: string;
  privateKey: string;
}

export const SHARING_ID = "sharing";

/** This device's part in a household. It is in no backup. */
export interface Sharing {
  id: typeof SHARING_ID;
  seatId: string;
  key: string;
  keyNumber: number;
  own: DeviceKeys;
  devices: Devices;
  /** The server's version, if that holds all that this device knows. */
  version: string | null;
  /** Why changes are not going out: the key changed without this device, or the quota is used up. */
  hitch: "locked" | "full" | null;
}

/** A pick-up that someone else handed over or, with no `handover`, the end of sharing. */
export interface News {
  id: string;
  handover?: Handover;
}

/** What screens read of the household. The rest of its code is loaded only for those who share. */
export class HouseholdTables {
  readonly sharing: Table<Sharing>;
  readonly news: Table<News>;

  constructor(disk: Disk, userId: string) {
    this.sharing = new Table(disk, `${userId}/household/sharing`);
    this.news = new Table(disk, `${userId}/household/news`);
  }
}
