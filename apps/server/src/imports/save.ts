import type {
  ImportOutcome,
  membersImport,
  SheetTask,
  tasksImport,
} from "@nhip/shared/api/imports";
import { LIMITS } from "@nhip/shared/api/limits";
import { isAdmin, isLeader } from "@nhip/shared/records/viewer";
import { isSameName } from "@nhip/shared/text";
import { startOf } from "@nhip/shared/work/when";
import type { z } from "zod";
import { requireRole, timeZoneOf } from "../accounts/caller";
import { contactOf } from "../accounts/contacts";
import { listInDirectory } from "../accounts/directoryListing";
import { addInvitee, membershipOfLogin } from "../accounts/invitees";
import { findByLogin } from "../accounts/users";
import type { Session } from "../db/driver";
import { runOnce } from "../db/statement";
import { invalid, Refusal } from "../http/refusal";
import type { Call } from "../http/route";
import { writeRecords, type Writing } from "../records/access";
import { createRecord } from "../records/edit";
import { findRow } from "../records/rows";
import { recordsOf } from "../records/shortLists";
import { PROBLEMS, problemWords } from "./wording";

/** Small enough that no other request waits long for one. */
const SLICE = 5;
const NAMED_IN_SHEET = { en: "Named in the sheet", vi: "Tên ghi trong bảng" };

/** Says whether the row was added, or was there already. */
type AddRow<Row> = (row: Row) => Promise<boolean>;

/** Saves in short transactions. Since nothing is added twice, an import that is cut short can be sent again. */
async function saveInSlices<Row>(
  call: Call,
  rows: Row[],
  begin: (writing: Writing) => Promise<AddRow<Row>>,
): Promise<ImportOutcome> {
  const outcome: ImportOutcome = { added: 0, existing: 0, refused: [] };
  const save = async (from: number, count: number): Promise<void> => {
    const added = await writeRecords(call, async (writing) => {
      const add = await begin(writing);
      const results: boolean[] = [];
      for (const row of rows.slice(from, from + count)) results.push(await add(row));
      return results;
    }).catch(async (error: unknown) => {
      if (!(error instanceof Refusal) || error.code === "unavailable") throw error;
      // One refused row must not take the others with it.
      if (count === 1) outcome.refused.push({ index: from, message: error.words[call.locale] });
      else for (let at = from; at < Math.min(from + count, rows.length); at++) await save(at, 1);
      return [];
    });
    for (const isNew of added) outcome[isNew ? "added" : "existing"]++;
  };
  for (let from = 0; from < rows.length; from += SLICE) await save(from, SLICE);
  return outcome;
}

export function bareName(type: "teams" | "projects", name: string): string {
  return name.replace(type === "teams" ? /^(phòng|bộ phận) /i : /^dự án /i, "");
}

/** Gives the id of the team or project of a name, and makes it if there is none. */
async function idsByName(
  writing: Writing,
  type: "teams" | "projects",
  companyId: string,
): Promise<(name: string | null) => Promise<string | null>> {
  const known: { id: string; name: string }[] = await recordsOf(writing.tx, type, companyId);
  return async (name) => {
    if (!name) return null;
    const found = known.find((each) => isSameName(bareName(type, each.name), bareName(type, name)));
    if (found) return found.id;
    const { id } = (await createRecord(writing, type, { companyId, name })).record;
    known.push({ id, name });
    return id;
  };
}

/** A deleted id cannot be used again, so a row whose task was deleted takes the one that follows. */
const idAfter = (id: string): string => Bun.randomUUIDv5(id, "oid");

/** Those of the rows' ids whose tasks are there now. */
export async function idsInUse(session: Session, ids: string[]): Promise<Set<string>> {
  const inUse = new Set<string>();
  for (let from = 0; from < ids.length; from += 100) {
    const rows = await runOnce(session, (db) =>
      db
        .selectFrom("records")
        .select("id")
        .where("id", "in", ids.slice(from, from + 100)),
    );
    for (const { id } of rows) if (!(await freeId(session, id))) inUse.add(id);
    await new Promise(setImmediate);
  }
  return inUse;
}

async function freeId(session: Session, id: string): Promise<string | undefined> {
  const row = await findRow(session, { id });
  if (!row) return id;
  return row.json === null ? freeId(session, idAfter(id)) : undefined;
}

/** Work that was done before the import is not late, and was not done today. */
function completedAt({ status, due }: SheetTask, timeZone: string): string | null {
  return status === "done" && due ? new Date(startOf(due, timeZone)).toISOString() : null;
}

export function saveTasks(call: Call<z.output<typeof tasksImport>>): Promise<ImportOutcome> {
  const { companyId, rows } = call.body;
  requireRole(call.caller, companyId, isLeader);
  const bulkId = Bun.randomUUIDv7();
  return saveInSlices(call, rows, async (writing) => {
    const { tx, caller, locale } = writing;
    const projectId = await idsByName(writing, "projects", companyId);
    return async (row) => {
      const id = await freeId(tx, row.id);
      if (!id) return false;
      const { title, start, due, status, participantIds, assigneeId, assigneeText } = row;
      const unplaced = !assigneeId && assigneeText && `${NAMED_IN_SHEET[locale]}: ${assigneeText}`;
      await createRecord(writing, "tasks", {
        id,
        companyId,
        title,
        start,
        due,
        status,
        participantIds,
        bulkId,
        description:
          [unplaced, row.description]
            .filter(Boolean)
            .join("\n")
            .slice(0, LIMITS.description)
            .toWellFormed() || null,
        assigneeId: assigneeId ?? caller.user.id,
        projectId: await projectId(row.project),
        completedAt: completedAt(row, timeZoneOf(caller, companyId)),
      });
      return true;
    };
  });
}

export function saveMembers(call: Call<z.output<typeof membersImport>>): Promise<ImportOutcome> {
  const { companyId, rows, inDirectory } = call.body;
  requireRole(call.caller, companyId, isAdmin);
  return saveInSlices(call, rows, async (writing) => {
    const { tx, caller, locale } = writing;
    requireRole(caller, companyId, isAdmin);
    const teamId = await idsByName(writing, "teams", companyId);
    const listed = await recordsOf(tx, "directory-entries", companyId);
    return async ({ team, position, ...person }) => {
      if (!person.email && !person.phone) throw invalid("phone", PROBLEMS.no_login);
      const before = await membershipOfLogin(tx, { ...person, companyId });
      if (before && (before.role ?? before.invitedRole)) {
        const { name } = contactOf(before, (await findByLogin(tx, person.email, person.phone))!);
        if (isSameName(name, person.name)) return false;
        throw invalid("phone", problemWords(["members_login", name]));
      }
      const invitee = { ...person, companyId, role: "staff" as const, teamId: await teamId(team) };
      const membership = await addInvitee(tx, invitee, locale);
      if (inDirectory) await listInDirectory(writing, membership, listed, position);
      return true;
    };
  });
}
