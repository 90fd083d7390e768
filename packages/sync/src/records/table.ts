import { Listeners } from "../listeners";
import type { Change, Disk } from "../storage/disk";
import type { Identified, ReadonlyCollection } from "./collection";

/** One stored table, or the records of it that have been asked for, in memory and up to date. */
export class Table<T extends Identified> implements ReadonlyCollection<T> {
  /** `undefined` marks an id that is known to have no record. */
  private readonly stored = new Map<string, T | undefined>();
  private readonly shown = new Map<string, T>();
  private readonly listeners = new Listeners<"load" | void>();
  private list?: readonly T[];
  private loading?: Promise<void>;
  private isWhole = false;
  private unwatch: () => void;

  constructor(
    protected readonly disk: Disk,
    protected name: string,
  ) {
    this.unwatch = this.watch();
  }

  readonly subscribe = this.listeners.add;

  get(id: string): T | undefined {
    return this.shown.get(id);
  }

  async find(id: string): Promise<T | undefined> {
    if (!this.isKnown(id)) await this.readOne(id);
    return this.get(id);
  }

  isKnown(id: string): boolean {
    return this.stored.has(id) || this.shown.has(id) || this.isWhole;
  }

  all(): readonly T[] {
    return (this.list ??= Array.from(this.shown.values()));
  }

  async load(): Promise<readonly T[]> {
    while (!this.isWhole) await (this.loading ??= this.read());
    return this.all();
  }

  isLoaded(): boolean {
    return this.isWhole;
  }

  /** Straight from the disk, without unsent edits and without keeping them in memory. */
  async readStored(): Promise<T[]> {
    return (await this.disk.values<T>(this.name)).map((record) => this.complete(record));
  }

  /** The change that stores a record. */
  put(record: T): Change {
    return { table: this.name, id: record.id, value: record };
  }

  /** The change that removes a record. */
  erase(id: string): Change {
    return { table: this.name, id, value: null };
  }

  reread(ids: string[]): Promise<void> {
    return this.disk.reread(ids.map((id) => ({ table: this.name, id })));
  }

  /** A stored record with the fields that were added since. */
  protected complete(stored: T): T {
    return stored;
  }

  /** What is shown for a stored record, or for the lack of one. */
  protected present(_id: string, stored: T | undefined): T | undefined {
    return stored;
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
    this.unwatch = this.watch();
    this.stored.clear();
    this.shown.clear();
    this.list = undefined;
    this.isWhole = false;
    this.listeners.emit();
  }

  /** Whether what is shown changed. */
  private show(id: string): boolean {
    const after = this.present(id, this.stored.get(id));
    if (isSame(this.shown.get(id), after)) return false;
    if (after) this.shown.set(id, after);
    else this.shown.delete(id);
    this.list = undefined;
    return true;
  }

  private async read(): Promise<void> {
    const { name } = this;
    const receive = (records: T[]): void => {
      if (name !== this.name) return;
      for (const record of records) {
        if (this.stored.has(record.id)) continue;
        this.stored.set(record.id, this.complete(record));
        this.show(record.id);
      }
      this.isWhole = true;
      this.listeners.emit("load");
    };
    await this.disk.load(name, receive).finally(() => (this.loading = undefined));
  }

  private readOne(id: string): Promise<void> {
    const { name } = this;
    return this.disk.loadRow<T>({ table: name, id }, (record) => {
      if (name !== this.name) return;
      this.stored.set(id, record && this.complete(record));
      this.show(id);
      this.listeners.emit("load");
    });
  }

  private watch(): () => void {
    return this.disk.watch<T>(this.name, (changes) => {
      const isNews = changes.some(({ id }) => !this.isKnown(id));
      for (const { id, value } of changes) {
        this.stored.set(id, value ? this.complete(value) : undefined);
      }
      this.refresh(
        changes.map(({ id }) => id),
        isNews,
      );
    });
  }
}

export function isSame(one: unknown, other: unknown): boolean {
  if (one === other) return true;
  return one !== undefined && other !== undefined && JSON.stringify(one) === JSON.stringify(other);
}
