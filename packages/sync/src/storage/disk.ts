import type { Device } from "../device";
import { LocalError } from "../errors";
import { Listeners } from "../listeners";
import { obtain } from "../maps";
import { createQueue, type Queue } from "../queue";
import type { RowAddress, Row, Write } from "./storage";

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
    return (value as T | null) ?? undefined;
  }

  async values<T>(table: string, shelf?: string): Promise<T[]> {
    const rows = await this.reading(() => this.device.storage.rows(table, shelf));
    return rows.map((row) => row[2] as T);
  }

  /** `receive` runs before any later write is reported, so what it is given is never stale. */
  load<T>(
    table: string,
    shelf: string | undefined,
    receive: (rows: Row<T>[]) => void,
  ): Promise<void> {
    return this.reading(async () =>
      receive((await this.device.storage.rows(table, shelf)) as Row<T>[]),
    );
  }

  shelves(table: string): Promise<string[]> {
    return this.reading(() => this.device.storage.shelves(table));
  }

  /** Reads rows and reports them to their watchers. */
  reread(places: RowAddress[]): Promise<void> {
    return this.reading(async () => {
      const changes: Change[] = [];
      for (const [table, group] of byTable(places)) {
        if (!this.watchers.has(table)) continue;
        const ids = group.map(({ id }) => id);
        const values = await this.device.storage.get(table, ids);
        ids.forEach((id, index) => changes.push({ table, id, value: values[index] }));
      }
      this.report(changes);
    });
  }

  /** All or none. */
  write(changes: Change[]): Promise<void> {
    return this.inTurn(async () => {
      if (changes.length === 0) return;
      await this.device.storage.write(changes).catch(this.failure("unwritable"));
      this.report(changes);
      this.device.tabs.announce(changes.map(({ table, id }) => ({ table, id })));
      // The writer does not wait for it. If it keeps failing, a later write fails and tells.
      this.inTurn(() => this.device.storage.tidy()).catch(() => {});
    });
  }

  /** Wipes out removed rows, and the tables with this prefix. Their watchers are not told. */
  purge(prefix?: string): Promise<void> {
    return this.inTurn(() => this.device.storage.purge(prefix).catch(this.failure("unwritable")));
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

  private failure(code: "unreadable" | "unwritable"): (cause: unknown) => never {
    return (cause) => {
      throw new LocalError(code, this.device.locale(), cause);
    };
  }
}

function byTable<T extends RowAddress>(places: T[]): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const place of places) obtain(groups, place.table, () => []).push(place);
  return groups;
}
