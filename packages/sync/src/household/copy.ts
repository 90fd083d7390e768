import { filledIn } from "@nhip/shared/defaults";
import { familyMemberDefinition, type Handover } from "@nhip/shared/family/records";
import type { Identified } from "../records/collection";
import { isSame } from "../records/table";
import type { Account } from "../session/account";
import { type Change, type Disk, keyOf } from "../storage/disk";
import { type Calendar, mergedEntries } from "./calendar";
import { type Cells, edited, isDeleted, recordOf, SHARED_KINDS, type SharedKind } from "./entries";

type Entries = Calendar["entries"];

/** A personal record as it stood when it last agreed with its entry. */
interface Seen {
  id: string;
  record: Identified | null;
}

interface Slot {
  kind: SharedKind;
  id: string;
  record: Identified | null;
  seen: Identified | null | undefined;
}

export interface Reconciled {
  entries: Entries;
  hasEdits: boolean;
  /** Those whose collector someone else changed. */
  handovers: Handover[];
  /** For each record: its entry, itself and how it was seen, which must be written as one. */
  changes: Change[][];
}

/**
 * This device's copy of the calendar, kept level with the personal records that screens edit.
 * An edit is the difference between a record and how it was last seen. What was seen lies in the
 * records' own generation, so after a restore nothing looks edited or deleted: records that the
 * calendar knows become what it says, and the others are added to it.
 */
export class Copy {
  private readonly table: string;

  constructor(
    private readonly disk: Disk,
    private readonly account: Account,
    private readonly seatId: string,
  ) {
    this.table = `${account.userId}/household/entries-${seatId}`;
  }

  /** Takes in the edits made here, then what has arrived. The caller holds the personal lock. */
  async reconcile(arrived: Entries): Promise<Reconciled> {
    const rows = await this.disk.values<{ id: string; cells: Cells }>(this.table);
    const stored: Entries = Object.fromEntries(rows.map(({ id, cells }) => [id, cells]));
    const slots = await this.readSlots([...Object.keys(stored), ...Object.keys(arrived)]);
    const now = this.account.company.profileStore.now();
    const edits: Entries = {};
    for (const [name, { kind, record, seen }] of slots) {
      const cells = stored[name];
      if (!cells) {
        if (record) edits[name] = edited(kind, {}, [null, record], now);
      } else if (seen !== undefined && !isSame(seen, record)) {
        edits[name] = edited(kind, cells, [seen, record], now);
      }
    }
    const entries = mergedEntries({ ...stored, ...edits }, arrived);

    const changes: Change[][] = [];
    const handovers: Handover[] = [];
    for (const [name, cells] of Object.entries(entries)) {
      const slot = slots.get(name);
      const own = isSame(cells, stored[name]) ? [] : [this.put(name, cells)];
      if (slot) {
        const record = shown(slot, cells, entries);
        own.push(...this.saving(slot, record));
        if (isHandedOver(slot, record)) handovers.push(record);
      }
      if (own.length > 0) changes.push(own);
    }
    return { entries, hasEdits: Object.keys(edits).length > 0, handovers, changes };
  }

  /** For a device that joins: what the household knows overrules this device's older copy of it. */
  adopt(entries: Entries): Promise<void> {
    return this.disk.write(Object.entries(entries).map(([name, cells]) => this.put(name, cells)));
  }

  async save(changes: Reconciled["changes"]): Promise<void> {
    const size = Math.max(1, Math.floor(this.disk.device.storage.maxEntries / 3));
    for (let done = 0; done < changes.length; done += size) {
      await this.disk.write(changes.slice(done, done + size).flat());
    }
  }

  /** The personal records stay. */
  async forget(): Promise<void> {
    await this.disk.purge(`${this.table}:`);
    await this.disk.purge(`${this.seenTable()}:`);
  }

  private put(name: string, cells: Cells): Change {
    return { table: this.table, id: name, value: { id: name, cells } };
  }

  private seenTable(): string {
    return this.account.personal.tableOf(`seen-${this.seatId}`);
  }

  private saving({ kind, id, record, seen }: Slot, next: Identified | null): Change[] {
    const name = `${kind.name}/${id}`;
    const table = this.account.personal.tableOf(kind.name);
    const noted = { table: this.seenTable(), id: name, value: { id: name, record: next } };
    if (isSame(record, next)) return isSame(seen, next) ? [] : [noted];
    return [{ table, id, value: next }, noted];
  }

  private async readSlots(names: string[]): Promise<Map<string, Slot>> {
    const { disk, account } = this;
    const seenRows = await disk.values<Seen>(this.seenTable());
    const seen = new Map(seenRows.map(({ id, record }) => [id, record]));
    const slots = new Map<string, Slot>();
    for (const kind of SHARED_KINDS) {
      const table = this.account.personal.tableOf(kind.name);
      const records = new Map((await disk.values<Identified>(table)).map((one) => [one.id, one]));
      const damaged = new Set((await account.unreadable.readStored()).map(({ id }) => id));
      const whole = <T extends null | undefined>(one: Identified | T): Identified | T =>
        one && filledIn(kind.schema, one);
      const prefix = `${kind.name}/`;
      const known = names.filter((name) => name.startsWith(prefix));
      for (const id of [...records.keys(), ...known.map((name) => name.slice(prefix.length))]) {
        const record = whole(records.get(id) ?? null);
        // A row that was set aside as damaged has not been deleted.
        const isLost = !record && damaged.has(keyOf({ table, id }));
        const last = isLost ? undefined : whole(seen.get(prefix + id));
        slots.set(prefix + id, { kind, id, record, seen: last });
      }
    }
    return slots;
  }
}

/** A deleted member's records go with them. One that this app cannot read stays as it is. */
function shown({ kind, id, record }: Slot, cells: Cells, entries: Entries): Identified | null {
  const fields = recordOf(id, cells);
  const member = entries[`${familyMemberDefinition.name}/${fields.memberId}`];
  if (isDeleted(cells) || isDeleted(member)) return null;
  return kind.schema.safeParse(fields).data ?? record;
}

function isHandedOver({ kind, record }: Slot, next: Identified | null): next is Handover {
  const collectorOf = (one: Identified | null): unknown => (one as Handover | null)?.collector;
  return kind.name === "handovers" && next !== null && collectorOf(next) !== collectorOf(record);
}
