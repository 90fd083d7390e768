import type { Locale } from "../../locale";
import { check } from "../../problems";
import { repeat as repeatRule } from "../../records/repeat";
import { type CalendarKind, type Task, tasks } from "../../records/task";
import { whenAt } from "../clock";
import { isEvent } from "../rules";
import type { When } from "../when";
import type { QuickTask } from "./types";

const NEEDS_DAY = {
  en: "Say which day it is, or choose one below",
  vi: "Hãy ghi ngày, hoặc chọn ngày ở bên dưới",
};
const TITLE = { en: "Title", vi: "Tiêu đề" };

/** Why a line cannot be saved. `sharedDay` is for lines that name none. */
export function problemWith(
  task: QuickTask,
  calendarKind: CalendarKind,
  sharedDay: When | null,
  locale: Locale,
): string | undefined {
  const title = check(tasks.fields.title, task.title, locale);
  if (!title.ok) return `${TITLE[locale]}: ${title.problems[0].message}`;
  return isEvent({ calendarKind }) && !(task.due ?? sharedDay) ? NEEDS_DAY[locale] : undefined;
}

/** A line's day is when a task is due, and when a meeting or trip starts. */
export function newTaskFrom(
  { due, time, repeat, ...task }: QuickTask,
  calendarKind: CalendarKind,
  sharedDay: When | null,
  timeZone: string,
): Partial<Task> & Pick<Task, "title"> {
  const when = due ? whenAt(due, time ?? null, timeZone) : sharedDay;
  return {
    ...task,
    ...(isEvent({ calendarKind }) ? { start: when, due: null } : { due: when }),
    repeat: repeat ? repeatRule.parse(repeat) : null,
    calendarKind,
  };
}
