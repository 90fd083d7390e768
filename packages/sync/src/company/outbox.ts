/*
 * Every company edit is stored here before it shows, and leaves only in the write that stores the
 * server's answer (see `send.ts`). So a kill at any moment loses nothing, and at worst sends an edit
 * again under the same id, which the server applies once. Memory follows the disk, which tabs share.
 */
import { Listeners } from "../listeners";
import type { Change, Disk } from "../storage/disk";
import type { Edit, NewEdit } from "./edit";

/** The user's unsent edits, on disk, in the order made. */
export class Outbox {
  /** Told which edits came or went. */
  readonly changes = new Listeners<Edit[]>();
  /** Told when this tab has stored new edits. */
  readonly additions = new Listeners();
  private readonly byId = new Map<string, Edit>();
  private readonly byRecord = new Map<string, Edit[]>();
  private readonly table: string;
  private sorted?: Edit[];
  private lastOrder = 0;

  constructor(
    private readonly disk: Disk,
    userId: string,
  ) {
    this.table = `${userId}/outbox`;
    disk.watch<Edit>(this.table, (changes) => this.follow(changes));
  }

  async load(): Promise<void> {
    await this.disk.load<Edit>(this.table, (edits) =>
      this.follow(edits.map((value) => ({ id: value.id, value }))),
    );
  }

  get size(): number {
    return this.byId.size;
  }

  /** The same array until the outbox changes. */
  list(): readonly Edit[] {
    return (this.sorted ??= [...this.byId.values()].sort(byOrder));
  }

  editsOf(recordId: string): readonly Edit[] {
    return this.byRecord.get(recordId) ?? [];
  }

  /** Asks the disk, since another tab may have sent the edit a moment ago. */
  async isWaiting({ id }: Edit): Promise<boolean> {
    await this.disk.reread([{ table: this.table, id }]);
    return this.byId.has(id);
  }

  /** `alongWith` gives a change that is stored together with its edit. */
  async add<T extends NewEdit>(edits: T[], alongWith?: (edit: T) => Change): Promise<void> {
    const { newId, now } = this.disk.device;
    // The clock orders edits across tabs; the last order keeps them in line if it is set back.
    const first = Math.max(this.lastOrder + 1, now());
    await this.disk.write(
      edits.flatMap((edit, index) => {
        const id = newId();
        const change = { table: this.table, id, value: { ...edit, id, order: first + index } };
        return alongWith ? [change, alongWith(edit)] : change;
      }),
    );
    this.additions.emit();
  }

  /** The change that takes an edit out. */
  erase({ id }: Edit): Change {
    return { table: this.table, id, value: null };
  }

  private follow(changes: Pick<Change<Edit>, "id" | "value">[]): void {
    const touched: Edit[] = [];
    for (const { id, value } of changes) {
      const edit = value ?? this.byId.get(id);
      if (!edit || (value && this.byId.has(id))) continue;
      const others = this.editsOf(edit.recordId).filter((other) => other.id !== id);
      const edits = value ? [...others, value].sort(byOrder) : others;
      if (value) this.byId.set(id, value);
      else this.byId.delete(id);
      if (edits.length > 0) this.byRecord.set(edit.recordId, edits);
      else this.byRecord.delete(edit.recordId);
      this.lastOrder = Math.max(this.lastOrder, edit.order);
      this.sorted = undefined;
      touched.push(edit);
    }
    if (touched.length > 0) this.changes.emit(touched);
  }
}

export function byOrder(one: Edit, other: Edit): number {
  return one.order - other.order;
}
