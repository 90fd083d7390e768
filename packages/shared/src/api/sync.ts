import type { RecordOf, ResourceName } from "../records/resources";
import type { Member } from "./accounts";

export type SyncType = ResourceName | "members";
export type SyncRecord<T extends SyncType> = T extends ResourceName ? RecordOf<T> : Member;

/** A null record is a removal: deleted, or no longer the user's to see. */
export type Change = {
  [T in SyncType]: { type: T; id: string; record: SyncRecord<T> | null };
}[SyncType];

export interface SyncPage {
  changes: Change[];
  cursor: string;
  more: boolean;
  /** The cursor is out of date. This page starts a full pull, which replaces what the phone holds. */
  reset?: true;
  /** The server's clock. */
  now: string;
}

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}
