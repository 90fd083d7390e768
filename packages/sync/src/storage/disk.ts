import type { Device } from "../device";
import { LocalError } from "../errors";
import { Listeners } from "../listeners";
import { obtain } from "../maps";
import { createQueue, type Queue } from "../queue";
import type { Place, Write } from "./storage";

export type Change<T = unknown> = Write<T>;

/**
 * JSON values in the device's storage. Calls take effect in the order made, and memory follows the
 * disk through `watch`, so nothing is shown that is not stored, in this tab or another.
 */
export class Disk {
  private readonly inTurn = createQueue();
  private readonly locks = new Map<string, Queue>();
  private readonly watchers = new Map<string, Listeners<Change[]>>();

  constructor(readonly device: Device) {
    device.tabs.onAnnounce((places) => void this.reread(places).catch(() => {}));
  }

  async get<T>(table: string, id: string): Promise<T | undefined> {
    const [value] = await this.reading(() => this.device.storage.get(table, [id]));
    return value === undefined ? undefined : this.parse<T>(value);
  }

  /** `receive` runs before any later write is reported, so what it is given is never stale. */
  values<T>(table: string, shelf?: string, receive?: (values: T[]) => void): Promise<T[]> {
    return this.reading(async () => {
      const texts = await this.device.storage.values(table, shelf);
      const values = texts.map((text) => this.parse<T>(text));
      receive?.(values);
      return values;
    });
  }

  shelves(table: string): Promise<string[]> {
    return this.reading(() => this.device.storage.shelves(table));
  }

  /** Reads rows and reports them to their watchers. */
  reread(places: Place[]): Promise<void> {
    return this.reading(async () => {
      const changes: Change[] = [];
      for (const [table, group] of byTable(places)) {
        if (!this.watchers.has(table)) continue;
        const ids = group.map(({ id }) => id);
        const texts = await this.device.storage.get(table, ids);
        ids.forEach((id, index) =>
          changes.push({ table, id, value: this.parse(texts[index] ?? "null") }),
        );
      }
      this.report(changes);
    });
  }

  /** All or none. */
  write(changes: Change[]): Promise<void> {
    const writes = changes.map((change) => ({
      ...change,
      value: change.value === null ? null : JSON.stringify(change.value),
    }));
    return this.inTurn(async () => {
      if (writes.length === 0) return;
      await this.device.storage.write(writes).catch(this.failure("unwritable"));
      this.report(changes);
      this.device.tabs.announce(changes.map(({ table, id }) => ({ table, id })));
    });
  }

  /** Removes tables that nothing shows. Watchers are not told. */
  drop(prefix: string): Promise<void> {
    return this.inTurn(() => this.device.storage.drop(prefix).catch(this.failure("unwritable")));
  }

  watch<T>(table: string, listener: (changes: Change<T>[]) => void): () => void {
    const listeners = obtain(this.watchers, table, () => new Listeners());
    return listeners.add(listener as (changes: Change[]) => void);
  }

  /** Runs a job of several steps while no other job of that name runs, in any tab. */
  exclusively<T>(name: string, job: () => Promise<T>): Promise<T> {
    return obtain(this.locks, name, createQueue)(() => this.device.tabs.lock(name, job));
  }

  private report(changes: Change[]): void {
    for (const [table, group] of byTable(changes)) this.watchers.get(table)?.emit(group);
  }

  private reading<T>(read: () => Promise<T>): Promise<T> {
    return this.inTurn(read).catch(this.failure("unreadable"));
  }

  private parse<T>(text: string): T {
    try {
      return JSON.parse(text);
    } catch (cause) {
      return this.failure("unreadable")(cause);
    }
  }

  private failure(code: "unreadable" | "unwritable"): (cause: unknown) => never {
    return (cause) => {
      throw new LocalError(code, this.device.locale(), cause);
    };
  }
}

function byTable<T extends Place>(places: T[]): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const place of places) obtain(groups, place.table, () => []).push(place);
  return groups;
}
