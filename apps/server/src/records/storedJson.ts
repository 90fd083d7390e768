import { type AliasedRawBuilder, sql } from "kysely";
import type { Dialect } from "../db/driver";

/** JSON on its way from the database to a reply, which nothing reads in between. */
export type StoredJson = string | Uint8Array;

const COMMA = Buffer.from(",");

/** SQLite hands over its UTF-8 as it is, which saves decoding it only to encode it again. */
export function storedJson(
  dialect: Dialect,
  text = "records.json",
): AliasedRawBuilder<StoredJson, "json"> {
  return sql.raw<StoredJson>(dialect === "sqlite" ? `cast(${text} as blob)` : text).as("json");
}

/** The rows' JSON with commas between, inside the text around them. */
export function joinJson(before: string, rows: { json: StoredJson }[], after: string): Buffer {
  const parts: Uint8Array[] = [Buffer.from(before)];
  for (const { json } of rows) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(typeof json === "string" ? Buffer.from(json) : json);
  }
  parts.push(Buffer.from(after));
  return Buffer.concat(parts);
}
