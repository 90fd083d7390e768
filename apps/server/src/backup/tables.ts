import type { Tables } from "../db/tables";

export const BACKUP_KIND = "nhip-server-backup";

/** A backup is gzip over lines of JSON: the header, then batches of rows, then the end. */
export interface Header {
  kind: typeof BACKUP_KIND;
  version: number;
  createdAt: string;
}

export type Line = { table: SavedTable; rows: Record<string, unknown>[] } | { end: true };

export type SavedTable = Exclude<keyof Tables, "format" | "meta" | "attempts" | "unindexed">;

/** The tables that a backup holds, with the keys that order them. The search index is rebuilt. */
export const SAVED_TABLES: { [T in SavedTable]: (keyof Tables[T] & string)[] } = {
  users: ["id"],
  avatars: ["id"],
  sessions: ["tokenHash"],
  companies: ["id"],
  memberships: ["id"],
  codes: ["id"],
  records: ["n"],
  readers: ["userId", "n"],
  history: ["n", "seq"],
  receipts: ["userId", "key"],
  guides: ["screenCode", "locale"],
};
