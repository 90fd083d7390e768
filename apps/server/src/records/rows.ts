import type { AnyRecord } from "@nhip/shared/records/define";
import type { ResourceName } from "@nhip/shared/records/resources";
import type { Session } from "../db/driver";
import { lookup, pick, type Placeholders, statement, statementFamily } from "../db/statement";
import type { RecordRow, Tables } from "../db/tables";
import { wholeRecord } from "./storedJson";

type FullRow = Tables["records"];

const FIXED = ["n", "id", "type", "companyId", "feed", "accessN"] as const;
const CHANGING = ["seq", "parentN", "isPast", "stamps", "json"] as const;
const ROW = [...FIXED, ...CHANGING] as const;

export const TASK_COLUMNS = [
  "projectId",
  "assigneeId",
  "taskType",
  "kind",
  "status",
  "reportDay",
  "doneDay",
  "doneLate",
  "overdueFrom",
  "dueOrder",
  "closedAt",
  "firstDay",
  "finalDay",
] as const;

export const NO_TASK_COLUMNS = Object.fromEntries(TASK_COLUMNS.map((column) => [column, null]));

/** A record that has not been deleted, with its row. */
export interface Entry {
  type: ResourceName;
  row: RecordRow;
  record: AnyRecord;
}

export function entryOf(row: RecordRow): Entry {
  const stored = JSON.parse(row.json!);
  const record = wholeRecord(row.type, stored);
  const whole = record === stored ? row : { ...row, json: JSON.stringify(record) };
  return { type: row.type as ResourceName, row: whole, record };
}

export const findRow = lookup((db, p: Placeholders<{ id: string }>) =>
  db.selectFrom("records").select(ROW).where("id", "=", p.id),
);

export async function findEntry(
  session: Session,
  type: string,
  id: string,
): Promise<Entry | undefined> {
  const row = await findRow(session, { id });
  return row?.type === type && row.json !== null ? entryOf(row) : undefined;
}

const childRows = statement((db, p: Placeholders<{ n: number }>) =>
  db.selectFrom("records").select(ROW).where("parentN", "=", p.n).orderBy("n"),
);

export async function childrenOf(session: Session, parent: Entry): Promise<Entry[]> {
  return (await childRows(session, parent.row)).map(entryOf);
}

/** A column that is not given is null. */
export const insertRow = statement((db, p: Placeholders<Partial<FullRow>>) =>
  db.insertInto("records").values(pick(p as Placeholders<FullRow>, [...ROW, ...TASK_COLUMNS])),
);

const update = statementFamily(
  (taskColumns: readonly (typeof TASK_COLUMNS)[number][]) =>
    (db, p: Placeholders<Partial<FullRow>>) =>
      db
        .updateTable("records")
        .set(pick(p, [...CHANGING, ...taskColumns]))
        .where("n", "=", p.n),
  { samePlan: true },
);

/** Writes only the task columns that are given, since each one named costs its indexes. */
export async function updateRow(tx: Session, row: RecordRow & Partial<FullRow>): Promise<void> {
  await update(TASK_COLUMNS.filter((column) => column in row))(tx, row);
}
