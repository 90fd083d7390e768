import {
  importOutcome,
  membersImport,
  membersPreview,
  SHEET_LIMITS,
  type SheetKind,
  sheetQuery,
  tasksImport,
  type TasksPreview,
  tasksPreview,
} from "@nhip/shared/api/imports";
import { mayAssignTo } from "@nhip/shared/records/task";
import { isAdmin, isLeader, type Viewer, viewerOf } from "@nhip/shared/records/viewer";
import { dayIn } from "@nhip/shared/work/when";
import type { z } from "zod";
import { requireRole, timeZoneOf } from "../accounts/caller";
import { contactsIn } from "../accounts/contacts";
import type { Session } from "../db/driver";
import { type Call, route } from "../http/route";
import { recordsOf } from "../records/shortLists";
import { lookalikeIds } from "./lookalikes";
import type { Preview } from "./preview";
import { idsInUse, saveMembers, saveTasks } from "./save";
import type { Colleague } from "./taskRows";
import { previewOnThread } from "./thread";
import { refusalOf, worded } from "./wording";

const SHEET_BODY = {
  takesBytes: true,
  bodyMediaType: "application/octet-stream",
  maxBytes: SHEET_LIMITS.bytes,
  tooLarge: () => refusalOf("large"),
  query: sheetQuery,
} as const;

async function colleaguesIn(db: Session, companyId: string, viewer: Viewer): Promise<Colleague[]> {
  const teams = new Map(
    (await recordsOf(db, "teams", companyId)).map(({ id, name }) => [id, name]),
  );
  const listed = await recordsOf(db, "directory-entries", companyId);
  const positions = new Map(listed.map(({ id, position }) => [id, position]));
  return (await contactsIn(db, companyId)).map(
    ({ userId, name, email, phone, teamId, directoryId }) => ({
      userId,
      name,
      about: [teams.get(teamId!), positions.get(directoryId!)].join(" "),
      // Only admins may learn whose a login is.
      logins: isAdmin(viewer) ? [email, phone].filter((login) => login !== null) : [],
      isAssignable: mayAssignTo(viewer, userId),
    }),
  );
}

async function preview(
  call: Call<unknown, z.output<typeof sheetQuery>>,
  kind: SheetKind,
): Promise<Preview> {
  const { db, caller, query, locale, now } = call;
  const viewer = requireRole(caller, query.companyId, kind === "tasks" ? isLeader : isAdmin);
  return previewOnThread({
    ...query,
    kind,
    locale,
    bytes: new Uint8Array(call.body as ArrayBuffer),
    today: query.today ?? dayIn(now, timeZoneOf(caller, query.companyId)),
    colleagues: await colleaguesIn(db, query.companyId, viewer),
  });
}

export const importRoutes = [
  route({
    method: "POST",
    path: "/imports/tasks",
    summary: "Read a list of tasks from an .xlsx, a CSV or a paste. It saves nothing",
    ...SHEET_BODY,
    reply: tasksPreview,
    async handle(call) {
      const read = (await preview(call, "tasks")) as TasksPreview;
      const saved = await idsInUse(
        call.db,
        read.rows.map(({ id }) => id),
      );
      const { companyId } = call.query;
      const viewer = viewerOf(call.caller, companyId);
      const alike = await lookalikeIds(call.db, companyId, viewer, read.rows);
      const imported = worded([["imported"]], call.locale);
      const sameTask = worded([["same_task"]], call.locale);
      const rows = read.rows.map((row) => {
        if (saved.has(row.id)) return { ...row, skip: true, problems: imported };
        if (!alike.has(row.id)) return row;
        return { ...row, skip: true, problems: [...sameTask, ...row.problems] };
      });
      return { ...read, rows };
    },
  }),

  route({
    method: "POST",
    path: "/imports/members",
    summary: "Read a list of staff from an .xlsx, a CSV or a paste. It saves nothing",
    ...SHEET_BODY,
    reply: membersPreview,
    handle: (call) => preview(call, "members"),
  }),

  route({
    method: "POST",
    path: "/imports/tasks/save",
    summary: "Add the rows of a preview as tasks, with their projects. None is added twice",
    body: tasksImport,
    reply: importOutcome,
    handle: saveTasks,
  }),

  route({
    method: "POST",
    path: "/imports/members/save",
    summary: "Invite the rows of a preview as staff, with their teams. Nobody is added twice",
    body: membersImport,
    reply: importOutcome,
    handle: saveMembers,
  }),
];
