import type { AnyRecord } from "@nhip/shared/records/define";
import { resourceOf, type ResourceName } from "@nhip/shared/records/resources";
import type { Session } from "../db/driver";
import { pick, type Placeholders, statement } from "../db/statement";
import type { RecordRow, Tables } from "../db/tables";

const saveReader = statement((db, p: Placeholders<Tables["readers"]>) =>
  db
    .insertInto("readers")
    .values(pick(p, ["userId", "n", "lostAt", "isPast"]))
    .onConflict((conflict) =>
      conflict.columns(["userId", "n"]).doUpdateSet(pick(p, ["lostAt", "isPast"])),
    ),
);

/** Whether only managers and some users read records of this type. */
export function isPrivate(type: ResourceName): boolean {
  const { read } = resourceOf(type).rights;
  return read !== "members" && read !== "group";
}

export function readersOf(type: ResourceName, record: AnyRecord | undefined): Set<string> {
  const { read } = resourceOf(type).rights;
  return new Set(record && typeof read === "function" ? read(record) : []);
}

/** Copies the rights' list of readers to where queries can use it. Says whether it changed. */
export async function saveReaders(
  tx: Session,
  { n, seq, type, isPast }: RecordRow,
  before: AnyRecord | undefined,
  after: AnyRecord,
): Promise<boolean> {
  const readers = readersOf(type as ResourceName, after);
  const changed = readers.symmetricDifference(readersOf(type as ResourceName, before));
  for (const userId of changed) {
    await saveReader(tx, { userId, n, isPast, lostAt: readers.has(userId) ? null : seq });
  }
  return changed.size > 0;
}
