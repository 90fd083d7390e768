import { createQueue, type Queue } from "@nhip/shared/queue";
import type { Device } from "../device";
import { LocalError } from "../errors";
import { Listeners } from "../listeners";
import { obtain } from "../maps";
import type { Entry } from "./storage";

export interface RowAddress {
  table: string;
  id: string;
}

export interface Change<T = unknown> extends RowAddress {
  /** `null` removes the row. */
  value: T | null;
}

/** A row that could not be read, as far as anything is left of it. Its id is its former key. */
export interface Unreadable {
  id: string;
  text: string;
}

export function keyOf({ table, id }: RowAddress): string {
  return `${table}:${id}`;
}

/** The change that lists a row as unreadable, for the user whose table it was in. */
export function setAside(key: string, text: string): Change<Unreadable> {
  return { table: `${key.split(/[/:]/)[0]}/unreadable`, id: key, value: { id: key, text } };
}

/** What the server can send again. */
export function cacheFolder(userId: string): string {
  return `${userId}/cache/`;
}

/**
 * Rows of JSON in named tables, one to a key. Calls take effect in the order made, and memory
 * follows the disk through `watch`, so nothing is shown that is not stored, in this tab or another.
 * A row that cannot be parsed counts as missing: it is set aside or, in a cache, dropped.
 */
export class Disk {
  /** Told when a row has been found unreadable. */
  readonly damage = new Listeners();
  private readonly inTurn = createQueue();
  private readonly locks = new Map<string, Queue>();
  private readonly watchers = new Map<string, Listeners<Change[]>>();

  constructor(readonly device: Device) {
    device.tabs.onAnnounce((addresses) => void this.reread(addresses).catch(() => {}));
  }

  async get<T>(table: string, id: string): Promise<T | undefined> {
    const [value] = await this.reading(() => this.read([keyOf({ table, id })]));
    return value as T | undefined;
  }

  values<T>(table: string): Promise<T[]> {
    return this.reading(() => this.readTable<T>(table));
  }

  /** `receive` runs before any later write is reported, so what it is given is never stale. */
  load<T>(table: string, receive: (values: T[]) => void): Promise<void> {
    return this.reading(async () => receive(await this.readTable<T>(table)));
  }

  /** As `load`, for one row. */
  loadRow<T>(address: RowAddress, receive: (value: T | undefined) => void): Promise<void> {
    return this.reading(async () => {
      const [value] = await this.read([keyOf(address)]);
      receive(value as T | undefined);
    });
  }

  async has(addresses: RowAddress[]): Promise<boolean[]> {
    const texts = await this.reading(() => this.device.storage.get(addresses.map(keyOf)));
    return texts.map((text) => text !== undefined);
  }

  /** Of all tables whose names start with this prefix. */
  keys(prefix: string): Promise<string[]> {
    return this.reading(() => this.device.storage.keys(prefix));
  }

  /** Reads rows and reports them to their watchers. */
  reread(addresses: RowAddress[]): Promise<void> {
    return this.reading(async () => {
      const watched = addresses.filter(({ table }) => this.watchers.has(table));
      const values = await this.read(watched.map(keyOf));
      this.report(watched.map(({ table, id }, at) => ({ table, id, value: values[at] ?? null })));
    });
  }

  /** All or none, up to the storage's `maxEntries`. More are written in order, that many at a time. */
  write(changes: Change[]): Promise<void> {
    return this.writing(() => this.commit(changes));
  }

  /** Removes the tables whose names start with this prefix. Their watchers are not told. */
  purge(prefix: string): Promise<void> {
    return this.writing(async () => {
      const { storage } = this.device;
      for (const keys of this.batches(await storage.keys(prefix))) {
        await storage.write(keys.map((key) => [key, null]));
      }
    });
  }

  watch<T>(table: string, listener: (changes: Change<T>[]) => void): () => void {
    const listeners = obtain(this.watchers, table, () => new Listeners());
    return listeners.add(listener as (changes: Change[]) => void);
  }

  /** Runs a job of several steps while no other job of that name runs, in any tab. */
  exclusively<T>(name: string, job: () => Promise<T>): Promise<T> {
    return obtain(this.locks, name, createQueue)(() => this.device.tabs.lock(name, job));
  }

  private async commit(changes: Change[]): Promise<void> {
    for (const batch of this.batches(changes)) {
      await this.device.storage.write(batch.map(entryOf));
      this.report(batch);
      this.device.tabs.announce(batch.map(({ table, id }) => ({ table, id })));
    }
  }

  private batches<T>(items: T[]): T[][] {
    const size = this.device.storage.maxEntries;
    const length = Math.ceil(items.length / size);
    return Array.from({ length }, (_, at) => items.slice(at * size, (at + 1) * size));
  }

  private async readTable<T>(table: string): Promise<T[]> {
    const { storage } = this.device;
    const values = (await storage.values(`${table}:`)).map(parse);
    if (values.every(isRecord)) return values as T[];
    return (await this.read(await storage.keys(`${table}:`), isRecord)).filter(isRecord) as T[];
  }

  private async read(keys: string[], isSound = isValue): Promise<unknown[]> {
    const texts = keys.length > 0 ? await this.device.storage.get(keys) : [];
    const damaged: Change[] = [];
    const values = texts.map((text, index) => {
      const value = text === undefined ? undefined : parse(text);
      if (text === undefined || isSound(value)) return value;
      const key = keys[index] as string;
      const table = key.slice(0, key.indexOf(":"));
      if (!table.includes(cacheFolder(""))) damaged.push(setAside(key, String(text)));
      damaged.push({ table, id: key.slice(table.length + 1), value: null });
      return undefined;
    });
    if (damaged.length === 0) return values;
    // On a full disk they stay where they are, until the next read.
    await this.commit(damaged).catch(() => {});
    this.damage.emit();
    return values;
  }

  private report(changes: Change[]): void {
    const byTable = new Map<string, Change[]>();
    for (const change of changes) obtain(byTable, change.table, () => []).push(change);
    for (const [table, group] of byTable) this.watchers.get(table)?.emit(group);
  }

  private reading<T>(read: () => Promise<T>): Promise<T> {
    return this.inTurn(read).catch(this.failure("unreadable"));
  }

  private writing(write: () => Promise<void>): Promise<void> {
    return this.inTurn(write).catch(this.failure("unwritable"));
  }

  private failure(code: "unreadable" | "unwritable"): (cause: unknown) => never {
    return (cause) => {
      throw cause instanceof LocalError ? cause : new LocalError(code, this.device.locale(), cause);
    };
  }
}

function entryOf(change: Change): Entry {
  return [keyOf(change), change.value === null ? null : JSON.stringify(change.value)];
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isValue(value: unknown): boolean {
  return value !== undefined && value !== null;
}

/** Every row of a table that is read whole has an id. */
function isRecord(value: unknown): boolean {
  return typeof (value as { id?: unknown } | undefined)?.id === "string";
}
