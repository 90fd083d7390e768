/*
 * Format 1 kept each table's rows in pages, listed in a directory that `nhip/root` points to, and
 * the latest writes in a ring of 32 log keys. This only reads it, and salvages what it can.
 */
import type { Change } from "../disk";
import type { Format1Keys } from "../storage";

/** A short value was kept in place, and a longer one under numbered keys. */
type Blob<T> = { value: T } | { keys: number[] };
type Page = [part: string, id: string, value: unknown][];

interface Root {
  tables: Record<string, Blob<{ pages: { rows: Blob<Page> }[] }>>;
  /** Log entries up to this number are in the pages. */
  merged: number;
}

export interface Format1 {
  /** In the order written. */
  changes: Change[];
  /** Tables of which a part is missing or garbled, with what is left of that part. */
  damaged: { table: string; text: string }[];
  hasLostWrites: boolean;
}

const LOG_KEYS = Array.from({ length: 32 }, (_, slot) => `nhip/log/${slot}`);

export async function readFormat1(store: Format1Keys): Promise<Format1 | undefined> {
  const [rootText, ...logTexts] = await store.get(["nhip/root", ...LOG_KEYS]);
  if (!rootText && !logTexts.some(Boolean)) return undefined;
  const root: Root = JSON.parse(rootText ?? "");
  const found: Format1 = { changes: [], damaged: [], hasLostWrites: false };

  async function open<T>(table: string, blob: Blob<T>): Promise<T | undefined> {
    if ("value" in blob) return blob.value;
    const text = (await store.get(blob.keys.map((key) => `nhip/${key}`))).join("");
    const value = parse<T>(text);
    if (!value) found.damaged.push({ table, text });
    return value;
  }

  for (const [table, directory] of Object.entries(root.tables)) {
    for (const { rows } of (await open(table, directory))?.pages ?? []) {
      for (const [, id, value] of (await open(table, rows)) ?? []) {
        found.changes.push({ table, id, value });
      }
    }
  }
  const log = logTexts
    .flatMap((text) => parse<{ number: number; writes: Change[] }>(text ?? "") ?? [])
    .filter(({ number }) => number > root.merged)
    .sort((a, b) => a.number - b.number);
  found.changes.push(...log.flatMap(({ writes }) => writes));
  found.hasLostWrites = log.some(({ number }, index) => number !== root.merged + index + 1);
  return found;
}

function parse<T>(text: string): T | undefined {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
