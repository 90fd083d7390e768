import {
  type MembersPreview,
  SHEET_FIELDS,
  type SheetKind,
  type TasksPreview,
} from "@nhip/shared/api/imports";
import type { Shape } from "./columns";
import { MEMBER_LOOKS, memberRows } from "./memberRows";
import { readSheet } from "./table";
import { type TaskContext, taskLooks, taskRows } from "./taskRows";

export interface SheetJob extends TaskContext {
  kind: SheetKind;
  bytes: Uint8Array;
  column?: string[];
  sheet?: string;
}

export type Preview = TasksPreview | MembersPreview;

function correctionsOf({ kind, column = [] }: SheetJob): Shape["corrections"] {
  return new Map(
    column.map((correction) => {
      const [name, ...label] = correction.split(":");
      return [label.join(":"), SHEET_FIELDS[kind].find((field) => field === name) ?? "other"];
    }),
  );
}

export function previewOf(job: SheetJob): Preview {
  const { kind } = job;
  const looks = kind === "tasks" ? taskLooks(job) : MEMBER_LOOKS;
  const shape = { kind, looks, corrections: correctionsOf(job) };
  const { entries, ...layout } = readSheet(job.bytes, shape, job.sheet);
  return kind === "tasks"
    ? { rows: taskRows(entries, job), ...layout }
    : { rows: memberRows(entries, job.colleagues, job.locale), ...layout };
}
