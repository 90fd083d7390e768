import { LocalError } from "../../errors";
import { type Change, type Disk, setAside } from "../disk";
import { readFormat1 } from "./read";

/** The tables that moved into a user's `cache/`. */
const CACHED = /^([^/]+)\/(records|cursors|standing)\b/;
const ROWS_PER_WRITE = 2000;

function renamed(table: string): string {
  return table.replace(CACHED, (_, userId, name) => {
    return `${userId}/cache/${name === "standing" ? "profile" : name}`;
  });
}

/**
 * Copies format 1's rows to a key each, and tells whether there were any. Copying again changes
 * nothing. The caches come without a checksum, so the next sync reloads them and mends any damage.
 */
export async function convertFormat1(disk: Disk): Promise<boolean> {
  const old = await readFormat1(disk.device.storage.format1).catch((cause) => {
    throw new LocalError("unreadable", disk.device.locale(), cause);
  });
  if (!old) return false;

  const changes: Change[] = old.changes
    .filter(({ table, id }) => !(table === "device" && id === "format"))
    .map(({ table, id, value }) => ({ table: renamed(table), id, value }));
  old.damaged.forEach(({ table, text }, index) => {
    if (!CACHED.test(table)) changes.push(setAside(`${table}:page ${index}`, text));
  });
  // Nothing tells whose they were.
  const users = old.hasLostWrites ? old.changes.filter(({ table }) => table === "users") : [];
  for (const { id } of users) changes.push(setAside(`${id}/log:lost`, ""));

  for (let at = 0; at < changes.length; at += ROWS_PER_WRITE) {
    await disk.write(changes.slice(at, at + ROWS_PER_WRITE));
  }
  return true;
}
