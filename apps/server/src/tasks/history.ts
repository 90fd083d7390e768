import type { HistoryEntry } from "@nhip/shared/api/history";
import type { AnyRecord, Edit } from "@nhip/shared/records/define";
import { changedFields } from "@nhip/shared/records/edits";
import { tasks } from "@nhip/shared/records/task";
import type { Session } from "../db/driver";
import { lookup, pick, type Placeholders, statement } from "../db/statement";
import type { Tables } from "../db/tables";
import type { Entry } from "../records/rows";

const insertEntry = statement((db, p: Placeholders<Tables["history"]>) =>
  db.insertInto("history").values(pick(p, ["n", "seq", "userId", "at", "changes", "reason"])),
);

const entriesOf = statement((db, p: Placeholders<{ n: number }>) =>
  db
    .selectFrom("history")
    .innerJoin("users", "users.id", "userId")
    .select(["userId", "name as userName", "at", "changes", "reason"])
    .where("n", "=", p.n)
    .orderBy("seq"),
);

const nameOf = lookup((db, p: Placeholders<{ id: string }>) =>
  db.selectFrom("users").select("name").where("id", "=", p.id),
);

export const forgetHistory = statement((db, p: Placeholders<{ n: number }>) =>
  db.deleteFrom("history").where("n", "=", p.n),
);

export async function recordHistory(
  tx: Session,
  { row, record }: Entry,
  before: AnyRecord,
  { userId, stamp, reason = null }: Edit,
): Promise<void> {
  const changes = Object.entries(changedFields(before, record))
    .filter(([field]) => field in tasks.fields)
    .map(([field, to]) => ({ field, from: before[field], to }));
  if (changes.length === 0) return;
  await insertEntry(tx, { ...row, userId, at: stamp, reason, changes: JSON.stringify(changes) });
}

/** Oldest first. The creation needs no row: the task itself says who and when. */
export async function historyOf(session: Session, { row, record }: Entry): Promise<HistoryEntry[]> {
  const userId = record.creatorId;
  const creator = await nameOf(session, { id: userId });
  return [
    {
      action: "created",
      userId,
      userName: creator!.name,
      at: record.createdAt,
      reason: null,
      changes: [],
    },
    ...(await entriesOf(session, row)).map((entry) => ({
      action: "changed" as const,
      ...entry,
      changes: JSON.parse(entry.changes),
    })),
  ];
}
