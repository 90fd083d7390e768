import { obtain } from "../maps";
import type { Edits } from "./pagedTable";
import type { Write } from "./storage";

/** One write. Entries are numbered, and take turns in a fixed set of keys. */
export interface Entry {
  number: number;
  writes: Write[];
}

export const LOG_KEYS = Array.from({ length: 32 }, (_, slot) => `nhip/log/${slot}`);

export function logKey(number: number): string {
  return LOG_KEYS[number % LOG_KEYS.length] as string;
}

/** The writes since the last merge. */
export class Log {
  private readonly entries: Write[][] = [];
  private readonly edits = new Map<string, Edits>();

  constructor(private readonly merged: number) {}

  get size(): number {
    return this.entries.length;
  }

  get nextNumber(): number {
    return this.merged + this.size + 1;
  }

  /** Takes what the next entry's key holds, unless that is left from an earlier turn. */
  follow(json: string | undefined): boolean {
    const entry: Entry | undefined = json && JSON.parse(json);
    if (entry?.number !== this.nextNumber) return false;
    this.entries.push(entry.writes);
    gather(entry.writes, this.edits);
    return true;
  }

  editsOf(table: string): Edits | undefined {
    return this.edits.get(table);
  }

  /** The edits to each table, once these writes have followed the logged ones. */
  editsWith(writes: Write[]): Map<string, Edits> {
    return gather(this.entries.flat().concat(writes), new Map());
  }
}

function gather(writes: Write[], byTable: Map<string, Edits>): Map<string, Edits> {
  const newEdits = (): Edits => new Map();
  for (const { table, id, shelf = "", value } of writes) {
    obtain(byTable, table, newEdits).set(id, [shelf, id, value]);
  }
  return byTable;
}
