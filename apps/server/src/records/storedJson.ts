import { member } from "@nhip/shared/api/accounts";
import type { SyncType } from "@nhip/shared/api/sync";
import { filledIn } from "@nhip/shared/defaults";
import type { AnyRecord } from "@nhip/shared/records/define";
import { withDefaults } from "@nhip/shared/records/withDefaults";
import { type AliasedRawBuilder, sql } from "kysely";
import type { Dialect } from "../db/driver";
import type { Revision } from "../db/revision";
import { countGarbage } from "../garbage";

/** JSON on its way from the database to a reply, which nothing reads in between. */
export type StoredJson = string | Uint8Array;

const MANY_ROWS = 250;
const COMMA = Buffer.from(",");
const utf8 = new TextDecoder();

/** SQLite hands over its UTF-8 as it is, which saves decoding it only to encode it again. */
export function storedJson(
  dialect: Dialect,
  text = "records.json",
): AliasedRawBuilder<StoredJson, "json"> {
  return sql.raw<StoredJson>(dialect === "sqlite" ? `cast(${text} as blob)` : text).as("json");
}

/** With the fields that were added since it was stored. */
export function wholeRecord<T = AnyRecord>(type: SyncType, stored: object): T {
  return (type === "members" ? filledIn(member, stored) : withDefaults(type, stored)) as T;
}

export function parseRecord<T = AnyRecord>(type: SyncType, json: StoredJson): T {
  return wholeRecord(type, JSON.parse(textOf(json)));
}

function textOf(json: StoredJson): string {
  return typeof json === "string" ? json : utf8.decode(json);
}

/** Rows of one type, or a pull's changes. They are read only after an upgrade: see `outdated.ts`. */
export async function wholeRows<R extends { json: StoredJson }>(
  { outdatedBelow }: Revision,
  type: SyncType | "changes",
  rows: R[],
): Promise<R[]> {
  if (outdatedBelow === null) return rows;
  const filled: R[] = [];
  for (const row of rows) {
    const stored = JSON.parse(textOf(row.json));
    const whole =
      type === "changes"
        ? { ...stored, record: stored.record && wholeRecord(stored.type, stored.record) }
        : wholeRecord(type, stored);
    filled.push({ ...row, json: JSON.stringify(whole) });
    if (filled.length % MANY_ROWS === 0) await new Promise(setImmediate);
  }
  return filled;
}

/** The rows' JSON with commas between, inside the text around them. */
export function joinJson(before: string, rows: { json: StoredJson }[], after: string): Buffer {
  const parts: Uint8Array[] = [Buffer.from(before)];
  for (const { json } of rows) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(typeof json === "string" ? Buffer.from(json) : json);
  }
  parts.push(Buffer.from(after));
  const joined = Buffer.concat(parts);
  if (rows.length > MANY_ROWS) countGarbage(2 * joined.length);
  return joined;
}
