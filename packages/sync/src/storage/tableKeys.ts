import { obtain } from "../maps";

const PREFIX = /^nhip\|[^|]*\|[^|]*\|/;

function prefixOf(table: string, shelf: string): string {
  return `nhip|${table}|${encodeURIComponent(shelf)}|`;
}

export function keyOf(table: string, shelf: string, id: string): string {
  return prefixOf(table, shelf) + id;
}

/** Which keys one table has. A launch reads a few shelves, so ids are looked at only if asked for. */
export class TableKeys {
  private shelfById?: Map<string, string>;

  constructor(
    private readonly table: string,
    readonly byShelf = new Map<string, Set<string>>(),
  ) {}

  keys(shelf?: string): string[] {
    if (shelf !== undefined) return Array.from(this.byShelf.get(shelf) ?? []);
    return [...this.byShelf.keys()].flatMap((one) => this.keys(one));
  }

  keyOf(id: string): string | undefined {
    const shelf = this.shelving().get(id);
    return shelf === undefined ? undefined : keyOf(this.table, shelf, id);
  }

  ids(): string[] {
    return [...this.shelving().keys()];
  }

  add(id: string, shelf: string): void {
    this.shelving().set(id, shelf);
    obtain(this.byShelf, shelf, () => new Set()).add(keyOf(this.table, shelf, id));
  }

  remove(id: string): void {
    const shelf = this.shelving().get(id);
    if (shelf === undefined) return;
    const keys = this.byShelf.get(shelf);
    keys?.delete(keyOf(this.table, shelf, id));
    if (keys?.size === 0) this.byShelf.delete(shelf);
    this.shelving().delete(id);
  }

  private shelving(): Map<string, string> {
    if (this.shelfById) return this.shelfById;
    const shelfById = new Map<string, string>();
    for (const [shelf, keys] of this.byShelf) {
      const { length } = prefixOf(this.table, shelf);
      for (const key of keys) shelfById.set(key.slice(length), shelf);
    }
    return (this.shelfById = shelfById);
  }
}

/** This runs over every key at each launch, so it does as little as it can for one. */
export function tablesOf(keys: readonly string[]): Map<string, TableKeys> {
  const groups = new Map<string | undefined, string[]>();
  const newGroup = (): string[] => [];
  for (const key of keys) obtain(groups, PREFIX.exec(key)?.[0], newGroup).push(key);

  const tables = new Map<string, TableKeys>();
  for (const [prefix, group] of groups) {
    const [, table, shelf = ""] = prefix?.split("|") ?? [];
    if (!table) continue;
    const { byShelf } = obtain(tables, table, () => new TableKeys(table));
    byShelf.set(decodeURIComponent(shelf), new Set(group));
  }
  return tables;
}
