import { obtain } from "../maps";
import { type Batch, Journal, type KeyValues } from "./journal";
import type { Storage, Write } from "./storage";

const KEY = /^nhip\|([^|]*)\|([^|]*)\|(.*)$/s;

function keyOf(table: string, shelf: string, id: string): string {
  return `nhip|${table}|${encodeURIComponent(shelf)}|${id}`;
}

/** The shelf of each id. */
type Shelving = Map<string, string>;

/** Storage over AsyncStorage, with one key for each row. Calls must not overlap. */
export class KeyValueStorage implements Storage {
  private readonly journal: Journal;
  private tables?: Map<string, Shelving>;

  constructor(store: KeyValues) {
    this.journal = new Journal(store);
  }

  async get(table: string, ids: string[]): Promise<(string | undefined)[]> {
    const shelving = await this.shelving(table);
    const present = ids.filter((id) => shelving.has(id));
    const values = await this.journal.read(
      present.map((id) => keyOf(table, shelving.get(id) ?? "", id)),
    );
    const byId = new Map(present.map((id, index) => [id, values[index]]));
    return ids.map((id) => byId.get(id));
  }

  async values(table: string, wanted?: string): Promise<string[]> {
    const keys: string[] = [];
    for (const [id, shelf] of await this.shelving(table)) {
      if (wanted === undefined || shelf === wanted) keys.push(keyOf(table, shelf, id));
    }
    return this.journal.read(keys);
  }

  async shelves(table: string): Promise<string[]> {
    return [...new Set((await this.shelving(table)).values())];
  }

  async write(writes: Write[]): Promise<void> {
    const tables = await this.index();
    const latest = new Map(writes.map((write) => [`${write.table}|${write.id}`, write]));
    const batch: Batch = new Map();
    for (const { table, id, shelf = "", value } of latest.values()) {
      const former = tables.get(table)?.get(id);
      if (former !== undefined) batch.set(keyOf(table, former, id), null);
      if (value !== null) batch.set(keyOf(table, shelf, id), value);
    }
    await this.journal.write(batch);
    for (const { table, id, shelf = "", value } of latest.values()) {
      if (value === null) tables.get(table)?.delete(id);
      else obtain(tables, table, () => new Map()).set(id, shelf);
    }
  }

  async drop(prefix: string): Promise<void> {
    for (const [table, shelving] of await this.index()) {
      if (!table.startsWith(prefix)) continue;
      await this.write([...shelving.keys()].map((id) => ({ table, id, value: null })));
    }
  }

  private async shelving(table: string): Promise<Shelving> {
    return (await this.index()).get(table) ?? new Map();
  }

  /** AsyncStorage cannot list keys by prefix, so they are listed once and followed from then on. */
  private async index(): Promise<Map<string, Shelving>> {
    if (this.tables) return this.tables;
    const tables = new Map<string, Shelving>();
    for (const key of await this.journal.open()) {
      const [, table, shelf = "", id = ""] = KEY.exec(key) ?? [];
      if (table) obtain(tables, table, () => new Map()).set(id, decodeURIComponent(shelf));
    }
    this.tables = tables;
    return tables;
  }
}
