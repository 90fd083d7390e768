import type { Tables } from "../db/tables";

export const BACKUP_KIND = "nhip-server-backup";

/** A backup is gzip over lines of JSON: the header, then batches of rows, then the end. */
export interface Header {
  kind: typeof BACKUP_KIND;
  version: number;
  createdAt: string;
}

export type Row = Record<string, unknown>;

export type Line = { table: SavedTable; rows: Row[] } | { end: true };

/** What a restore makes anew. */
const UNSAVED_TABLES = ["meta", "format", "attempts", "search", "unindexed", "facts"] as const;

export type SavedTable = Exclude<keyof Tables, (typeof UNSAVED_TABLES)[number]>;

/** The tables that a backup holds, each with its primary key. */
export const SAVED_TABLES: { [T in SavedTable]: (keyof Tables[T] & string)[] } = {
  users: ["id"],
  avatars: ["id"],
  sessions: ["tokenHash"],
  revocations: ["tokenHash"],
  companies: ["id"],
  memberships: ["id"],
  codes: ["id"],
  records: ["n"],
  readers: ["userId", "n"],
  history: ["n", "seq"],
  receipts: ["userId", "key"],
  files: ["id"],
  chunks: ["fileId", "position"],
  households: ["id"],
  seats: ["id"],
  household_codes: ["id"],
  guides: ["screenCode", "locale"],
};

export const ALL_TABLES: string[] = [...UNSAVED_TABLES, ...Object.keys(SAVED_TABLES)];

export function isBinary(value: unknown): value is Uint8Array {
  return value instanceof Uint8Array;
}

/** JSON has no bytes, so a binary value is written as `{base64}`. */
export function encodeRow(row: Row): Row {
  for (const column in row) {
    const value = row[column];
    if (isBinary(value)) row[column] = { base64: value.toBase64() };
  }
  return row;
}

export function decodeRow(row: Row): Row {
  for (const column in row) {
    const base64 = (row[column] as { base64?: string } | null)?.base64;
    if (base64 !== undefined) row[column] = Buffer.from(base64, "base64");
  }
  return row;
}
