import { Listeners } from "../listeners";
import { obtain } from "../maps";
import type { Change, Disk } from "../storage/disk";
import type { Row } from "../storage/storage";
import type { Identified, ReadonlyCollection } from "./collection";

/** A shelf's name, or `undefined` for the whole table. */
type Part = string | undefined;

/** The part of one stored table that has been asked for, kept in memory and up to date. */
export class Table<T extends Identified> implements ReadonlyCollection<T> {
  /** `undefined` marks an id that is known to have no record. */
  private readonly stored = new Map<string, T | undefined>();
  private readonly shown = new Map<string, T>();
  private readonly shelved = new Map<string, Map<string, T>>();
  private readonly lists = new Map<Part, readonly T[]>();
  private readonly loads = new Map<Part, Promise<unknown>>();
  private readonly loaded = new Set<Part>();
  private readonly listeners = new Listeners<"load" | void>();
  private shelfNames?: Promise<readonly string[]>;
  private unwatch: () => void;

  constructor(
    protected readonly disk: Disk,
    protected name: string,
    protected readonly shelfOf: (record: T) => string = () => "",
  ) {
    this.unwatch = this.watch();
  }

  readonly subscribe = this.listeners.add;

  get(id: string): T | undefined {
    return this.shown.get(id);
  }

  async find(id: string): Promise<T | undefined> {
    if (!this.isKnown(id)) await this.reread([id]);
    return this.get(id);
  }

  isKnown(id: string): boolean {
    return this.stored.has(id) || this.shown.has(id) || this.isLoaded();
  }

  all(shelf?: string): readonly T[] {
    const records = shelf === undefined ? this.shown : this.onShelf(shelf);
    return obtain(this.lists, shelf, () => Array.from(records.values()));
  }

  async load(shelf?: string): Promise<readonly T[]> {
    while (!this.isLoaded(shelf)) await obtain(this.loads, shelf, () => this.read(shelf));
    return this.all(shelf);
  }

  isLoaded(shelf?: string): boolean {
    return this.loaded.has(undefined) || this.loaded.has(shelf);
  }

  shelves(): Promise<readonly string[]> {
    this.shelfNames ??= this.disk.shelves(this.name).then((names) => names.sort());
    this.shelfNames.catch(() => (this.shelfNames = undefined));
    return this.shelfNames;
  }

  /** Straight from the disk, without unsent edits and without keeping them in memory. */
  readStored(shelf?: string): Promise<T[]> {
    return this.disk.values(this.name, shelf);
  }

  /** The change that stores a record. */
  put(record: T): Change {
    return { table: this.name, id: record.id, shelf: this.shelfOf(record), value: record };
  }

  /** The change that removes a record. */
  erase(id: string): Change {
    return { table: this.name, id, value: null };
  }

  /** A stored record with the fields that were added since. */
  protected complete(stored: T): T {
    return stored;
  }

  /** What is shown for a stored record, or for the lack of one. */
  protected present(_id: string, stored: T | undefined): T | undefined {
    return stored;
  }

  reread(ids: string[]): Promise<void> {
    return this.disk.reread(ids.map((id) => ({ table: this.name, id })));
  }

  /** Works out again what is shown for these ids. */
  protected refresh(ids: Iterable<string>, mustNotify = false): void {
    let changed = false;
    for (const id of ids) changed = this.show(id) || changed;
    if (changed || mustNotify) this.listeners.emit();
  }

  /** Forgets everything, and mirrors another stored table from now on. */
  protected switchTo(name: string): void {
    this.unwatch();
    this.name = name;
    this.shelfNames = undefined;
    this.unwatch = this.watch();
    for (const held of [this.stored, this.shown, this.shelved, this.lists, this.loaded])
      held.clear();
    this.listeners.emit();
  }

  /** Whether what is shown changed. A stored record's shelf is passed if it is known. */
  private show(id: string, storedShelf?: string): boolean {
    const before = this.shown.get(id);
    const stored = this.stored.get(id);
    const after = this.present(id, stored);
    if (isSame(before, after)) return false;
    const from = before && this.shelfOf(before);
    const to = after && ((after === stored ? storedShelf : undefined) ?? this.shelfOf(after));
    if (from !== undefined && from !== to) this.onShelf(from).delete(id);
    if (after) {
      this.shown.set(id, after);
      this.onShelf(to as string).set(id, after);
    } else this.shown.delete(id);
    this.lists.delete(undefined);
    this.lists.delete(from);
    this.lists.delete(to);
    return true;
  }

  private onShelf(shelf: string): Map<string, T> {
    return obtain(this.shelved, shelf, newMap<T>);
  }

  private async read(shelf: Part): Promise<void> {
    const { name } = this;
    const receive = (rows: Row<T>[]): void => {
      if (name !== this.name) return;
      for (const row of rows) {
        const id = row[1];
        if (this.stored.has(id)) continue;
        this.stored.set(id, this.complete(row[2]));
        this.show(id, row[0]);
      }
      this.loaded.add(shelf);
      this.listeners.emit("load");
    };
    await this.disk.load(name, shelf, receive).finally(() => this.loads.delete(shelf));
  }

  private watch(): () => void {
    return this.disk.watch<T>(this.name, (changes) => {
      this.shelfNames = undefined;
      const isNews = changes.some(({ id }) => !this.isKnown(id));
      for (const { id, value } of changes)
        this.stored.set(id, value ? this.complete(value) : undefined);
      this.refresh(
        changes.map(({ id }) => id),
        isNews,
      );
    });
  }
}

function newMap<T>(): Map<string, T> {
  return new Map();
}

export function isSame(one: unknown, other: unknown): boolean {
  if (one === other) return true;
  return one !== undefined && other !== undefined && JSON.stringify(one) === JSON.stringify(other);
}
