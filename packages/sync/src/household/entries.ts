/**
 * A shared record is a set of cells, each with the stamp of its latest edit, and two copies merge
 * by taking the later of each cell. The `id` cell says whether the record exists. Only creating and
 * deleting write it, so a delete beats any edit.
 */
import { filledIn } from "@nhip/shared/defaults";
import { lifeEventDefinition } from "@nhip/shared/events/records";
import {
  appointmentDefinition,
  classDefinition,
  examDefinition,
  familyMemberDefinition,
  handoverDefinition,
} from "@nhip/shared/family/records";
import type { PersonalDefinition } from "@nhip/shared/personal/define";
import type { Identified } from "../records/collection";
import { isSame } from "../records/table";

export interface SharedKind extends PersonalDefinition {
  /** Fields that are valid only together, and so share a cell. */
  together?: string[][];
  /** Lists whose items each have a cell, with the field that tells them apart. */
  lists?: Record<string, string>;
}

const TIMES = ["startTime", "endTime"];

/** All that a household shares. */
export const SHARED_KINDS: SharedKind[] = [
  { ...familyMemberDefinition, lists: { breaks: "id", bells: "termStart" } },
  {
    ...classDefinition,
    together: [TIMES, ["termStart", "termEnd"], ["weekday", "onlyOn", "alternateFrom"]],
    lists: { changes: "date" },
  },
  examDefinition,
  { ...appointmentDefinition, together: [TIMES] },
  handoverDefinition,
  { ...lifeEventDefinition, together: [["date", "lunar", "lunarDate", "repeatYearly"]] },
];

type Fields = Record<string, unknown>;
type Cell = [stamp: number, value: unknown];
export type Cells = Record<string, Cell>;

/** By cell: `subject`, `startTime+endTime` or `changes/2027-01-05`. */
function valuesOf({ together = [], lists = {} }: SharedKind, record: Identified): Fields {
  const fields: Fields = { ...record };
  const values: Fields = {};
  for (const [field, value] of Object.entries(fields)) {
    const group = together.find((names) => names.includes(field));
    const key = lists[field];
    if (group) values[group.join("+")] = group.map((name) => fields[name]);
    else if (key)
      for (const item of value as Fields[]) values[`${field}/${item[key] ?? ""}`] = item;
    else values[field] = value;
  }
  return { ...values, id: true };
}

export function isDeleted(cells: Cells | undefined): boolean {
  return cells?.id?.[1] === false;
}

/** Not yet checked by its schema. A list comes out in the order of its keys. */
export function recordOf(id: string, cells: Cells): Fields {
  const record: Fields = {};
  for (const name of Object.keys(cells).sort()) {
    const [, value] = cells[name] as Cell;
    const [field = "", key] = name.split("/");
    if (key !== undefined) {
      if (value !== null) record[field] = [...((record[field] as unknown[]) ?? []), value];
    } else if (name.includes("+")) {
      name.split("+").forEach((each, at) => (record[each] = (value as unknown[] | null)?.[at]));
    } else record[name] = value;
  }
  return { ...record, id };
}

/** The cells after an edit that turned `before` into `after`. Null is no record. */
export function edited(
  kind: SharedKind,
  cells: Cells,
  [before, after]: [Identified | null, Identified | null],
  now: number,
): Cells {
  const stamp = Math.max(now, ...Object.values(cells).map(([earlier]) => earlier + 1));
  if (!after) return { id: [stamp, false] };
  const [old, values] = [before ? valuesOf(kind, before) : {}, valuesOf(kind, after)];
  const changes = Object.keys({ ...old, ...values })
    .filter((name) => !isSame(old[name], values[name]))
    .map((name): [string, Cell] => [name, [stamp, values[name] ?? null]]);
  return merged(cells, Object.fromEntries(changes));
}

/** Makes the change from `before` to `after` in a record that may have changed meanwhile. */
export function reapplied<T extends Identified>(
  { name }: PersonalDefinition<T>,
  [before, after]: [T, T],
  current: T,
): T {
  const kind = SHARED_KINDS.find((each) => each.name === name) as SharedKind;
  const cells = edited(kind, edited(kind, {}, [null, current], 0), [before, after], 0);
  return filledIn(kind.schema, recordOf(current.id, cells)) as T;
}

function isLater(one: Cell, other: Cell): boolean {
  return one[0] === other[0] ? JSON.stringify(one) > JSON.stringify(other) : one[0] > other[0];
}

/** The same in any order. What is older than the record's creation or deletion is dropped. */
export function merged(one: Cells = {}, other: Cells = {}): Cells {
  const all = { ...one };
  for (const [name, cell] of Object.entries(other)) {
    const held = all[name];
    if (!held || isLater(cell, held)) all[name] = cell;
  }
  const since = all.id?.[0] ?? 0;
  const kept = Object.entries(all).filter(([, [stamp]]) => stamp >= since);
  return Object.fromEntries(kept.sort(([a], [b]) => (a < b ? -1 : 1)));
}
