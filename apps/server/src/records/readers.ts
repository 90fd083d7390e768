import type { AnyRecord } from "@nhip/shared/records/define";
import { resourceOf, type ResourceName } from "@nhip/shared/records/resources";
import type { Viewer } from "@nhip/shared/records/viewer";
import { type RawBuilder, sql } from "kysely";
import type { Session } from "../db/driver";
import { pick, type Placeholder, type Placeholders, statement } from "../db/statement";
import type { RecordRow, Tables } from "../db/tables";

/**
 * `readers` lists each private record under its readers' ids, and under its holder's id after an
 * `@`. A department head reads by those of the team, so a change of team rewrites nothing here.
 */

export interface Reader {
  userId: string;
  /** The team that they head, if any. */
  teamId: string | null;
}

export function readerOf({ userId, department }: Viewer): Reader {
  return { userId, teamId: department?.teamId ?? null };
}

/** All that a team's records are listed under. */
export function teamKeys(teamId: Placeholder<string | null>): RawBuilder<string> {
  return sql`select '@' || memberships."userId" from memberships where "teamId" = ${teamId}`;
}

/** All that a user's records are listed under, for `in`. */
export function readerKeys(
  p: Record<keyof Reader, Placeholder<string | null>>,
): RawBuilder<string> {
  return sql`(select cast(${p.userId} as text) union all ${teamKeys(p.teamId)})`;
}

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

function keysOf(type: ResourceName, record: AnyRecord | undefined): Set<string> {
  const holder = record && resourceOf(type).rights.holder?.(record);
  const keys = readersOf(type, record);
  return holder ? keys.add(`@${holder}`) : keys;
}

/** Copies the rights' list of readers to where queries can use it. Says whether it changed. */
export async function saveReaders(
  tx: Session,
  { n, seq, type, isPast }: RecordRow,
  before: AnyRecord | undefined,
  after: AnyRecord,
): Promise<boolean> {
  const readers = keysOf(type as ResourceName, after);
  const changed = readers.symmetricDifference(keysOf(type as ResourceName, before));
  for (const userId of changed) {
    await saveReader(tx, { userId, n, isPast, lostAt: readers.has(userId) ? null : seq });
  }
  return changed.size > 0;
}
