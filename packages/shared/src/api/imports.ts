import { z } from "zod";
import { day, id, optionalText, text } from "../fields";
import { problem } from "../problems";
import { TASK_STATUSES } from "../records/task";
import { loginEmail, loginPhone } from "./accounts";
import { LIMITS, MB } from "./limits";

export const SHEET_LIMITS = {
  bytes: 5 * MB,
  unpackedBytes: 30 * MB,
  rows: 2000,
  columns: 60,
  seconds: 20,
} as const;

/** What a column of each kind of sheet can hold. */
export const SHEET_FIELDS = {
  tasks: ["title", "assignee", "helpers", "project", "start", "due", "status", "note"],
  members: ["name", "phone", "email", "position", "team", "employment"],
} as const;

export type SheetKind = keyof typeof SHEET_FIELDS;
export type SheetField = (typeof SHEET_FIELDS)[SheetKind][number];

export const ROW_PROBLEMS = [
  "imported",
  "same_task",
  "no_assignee",
  "unknown_assignee",
  "several_assignees",
  "not_in_team",
  "bad_due",
  "due_before_start",
  "bad_status",
  "no_title",
  "long_title",
  "member",
  "same_name",
  "repeated",
  "left",
  "no_name",
  "no_login",
  "bad_phone",
  "bad_email",
  "shared_login",
  "members_login",
] as const;

export type RowProblemCode = (typeof ROW_PROBLEMS)[number];

const repeatable = z.union([z.string(), z.array(z.string())]).transform((value) => [value].flat());

export const sheetQuery = z.object({
  companyId: id,
  today: day.optional(),
  /** Corrects a guess: `due:Ngày giao`, or `none:Ghi chú`, with a column's `label`. */
  column: repeatable.optional(),
  /** The one sheet of a workbook to read. */
  sheet: z.string().optional(),
});

const row = z.object({
  /** The row's number in its sheet. */
  line: z.number(),
  /** The row should not be saved as it stands: it is there already, or lacks what it needs. */
  skip: z.boolean(),
  problems: z.array(z.object({ code: z.enum(ROW_PROBLEMS), message: z.string() })),
});

const layout = z.object({
  columns: z.array(
    z.object({
      label: z.string(),
      field: z.enum([...SHEET_FIELDS.tasks, ...SHEET_FIELDS.members]).nullable(),
      sample: z.string(),
    }),
  ),
  sheets: z.array(z.string()),
});

const name = text(LIMITS.name);

const sheetTask = z.object({
  /** The same for the same row in any later import. */
  id,
  title: text(200),
  description: optionalText(LIMITS.description).default(null),
  assigneeId: id.nullable(),
  /** The person as the sheet names them. */
  assigneeText: optionalText(LIMITS.name).default(null),
  participantIds: z.array(id).max(LIMITS.participants).default([]),
  project: name.nullable(),
  start: day.nullable().default(null),
  due: day.nullable(),
  status: z.enum(TASK_STATUSES),
});

const sheetPerson = z.object({
  name,
  phone: loginPhone,
  email: loginEmail,
  position: name.nullable(),
  team: name.nullable(),
});

const label = optionalText(LIMITS.name);

/** What can be corrected in a row of a preview. */
export const taskEdit = sheetTask
  .pick({ title: true, assigneeId: true, due: true, status: true })
  .extend({ project: label });
export const personEdit = sheetPerson
  .extend({ position: label, team: label })
  .refine(
    ({ email, phone }) => email || phone,
    problem(
      { en: "Enter a phone number or an email", vi: "Hãy nhập số điện thoại hoặc email" },
      "phone",
    ),
  );

export const tasksPreview = layout.extend({ rows: z.array(sheetTask.extend(row.shape)) });
export const membersPreview = layout.extend({
  rows: z.array(
    sheetPerson.extend({
      ...row.shape,
      phone: z.string().nullable(),
      email: z.string().nullable(),
    }),
  ),
});

const rowsOf = <T extends z.ZodType>(item: T): z.ZodArray<T> =>
  z.array(item).max(LIMITS.batchItems);

export const tasksImport = z.object({ companyId: id, rows: rowsOf(sheetTask) });
export const membersImport = z.object({
  companyId: id,
  inDirectory: z.boolean().default(true),
  rows: rowsOf(sheetPerson),
});

export const importOutcome = z.object({
  added: z.number(),
  /** Rows that were there already. */
  existing: z.number(),
  refused: z.array(z.object({ index: z.number(), message: z.string() })),
});

export type SheetLayout = z.output<typeof layout>;
export type SheetRow = z.output<typeof row>;
export type SheetTask = z.output<typeof sheetTask>;
export type SheetPerson = z.output<typeof sheetPerson>;
export type TasksPreview = z.output<typeof tasksPreview>;
export type MembersPreview = z.output<typeof membersPreview>;
export type ImportOutcome = z.output<typeof importOutcome>;
