import { obtain } from "../maps";
import { type Batch, Journal, type KeyValues } from "./journal";
import type { Storage, Write } from "./storage";
import { keyOf, TableKeys, tablesOf } from "./tableKeys";

/** Storage over AsyncStorage, with one key for each row. Calls must not overlap. */
export class KeyValueStorage implements Storage {
  private readonly journal: Journal;
  private tables?: Map<string, TableKeys>;

  constructor(store: KeyValues) {
    this.journal = new Journal(store);
  }

  async get(table: string, ids: string[]): Promise<(string | undefined)[]> {
    const held = (await this.index()).get(table);
    const keys = ids.map((id) => held?.keyOf(id));
    const values = await this.journal.read(keys.filter((key) => key !== undefined));
    let next = 0;
    return keys.map((key) => key && values[next++]);
  }

  async values(table: string, shelf?: string): Promise<string[]> {
    return this.journal.read((await this.index()).get(table)?.keys(shelf) ?? []);
  }

  async shelves(table: string): Promise<string[]> {
    return [...((await this.index()).get(table)?.byShelf.keys() ?? [])];
  }

  async write(writes: Write[]): Promise<void> {
    const tables = await this.index();
    const latest = new Map(writes.map((write) => [`${write.table}|${write.id}`, write]));
    const batch: Batch = new Map();
    for (const { table, id, shelf = "", value } of latest.values()) {
      const former = tables.get(table)?.keyOf(id);
      if (former !== undefined) batch.set(former, null);
      if (value !== null) batch.set(keyOf(table, shelf, id), value);
    }
    await this.journal.write(batch);
    for (const { table, id, shelf = "", value } of latest.values()) {
      const held = obtain(tables, table, () => new TableKeys(table));
      held.remove(id);
      if (value !== null) held.add(id, shelf);
    }
  }

  async drop(prefix: string): Promise<void> {
    for (const [table, held] of await this.index()) {
      if (!table.startsWith(prefix)) continue;
      await this.write(held.ids().map((id) => ({ table, id, value: null })));
    }
  }

  /** AsyncStorage cannot list keys by prefix, so they are listed once and followed from then on. */
  private async index(): Promise<Map<string, TableKeys>> {
    return (this.tables ??= tablesOf(await this.journal.open()));
  }
}
