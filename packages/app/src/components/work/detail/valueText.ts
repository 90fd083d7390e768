import type { Day } from "@nhip/shared/days";
import type { Repeat } from "@nhip/shared/records/repeat";
import type { Task } from "@nhip/shared/records/task";
import type { Names } from "../../../state/work/names";
import { t as words } from "../../../strings/work";
import { t } from "../../../strings/workTask";
import { formatDay, formatWeekday } from "../../../ui/format";
import type { TaskField } from "../fieldLabel";
import { whenText } from "../whenText";

export interface Wording extends Names {
  today: Day;
  timeZone: string;
}

export function rhythmText({ every, interval }: Pick<Repeat, "every" | "interval">): string {
  return interval > 1 ? t(`${every}s`, { interval }) : t(every);
}

function repeatText(rule: Repeat, { today }: Wording): string {
  const { every, weekdays, until, skipped = [] } = rule;
  const days = every === "week" ? weekdays.map((day) => formatWeekday(day)).join(", ") : "";
  const repeat = days ? `${rhythmText(rule)} (${days})` : rhythmText(rule);
  const series = until ? t("repeatUntil", { repeat, day: formatDay(until) }) : repeat;
  const ahead = skipped.filter((day) => day >= today).map((day) => formatDay(day));
  return ahead.length > 0 ? t("repeatExcept", { repeat: series, days: ahead.join(", ") }) : series;
}

type Texts = {
  [F in TaskField]: (value: NonNullable<Task[F]>, wording: Wording) => string | undefined;
};

const TEXTS: Texts = {
  title: String,
  description: String,
  type: String,
  location: String,
  status: (status) => words(status),
  calendarKind: (kind) => words(kind),
  important: (important) => t(important ? "yes" : "no"),
  needsReview: (needsReview) => t(needsReview ? "yes" : "no"),
  repeat: repeatText,
  start: (when, { today, timeZone }) => whenText(when, today, timeZone),
  due: (when, { today, timeZone }) => whenText(when, today, timeZone),
  projectId: (id, { projectName }) => projectName(id),
  assigneeId: (id, { memberName }) => memberName(id),
  participantIds: (ids, { memberName }) => ids.map(memberName).join(", "),
};

export function isTaskField(field: string): field is TaskField {
  return field in TEXTS;
}

/** A field's value in words, for the detail and the history. */
export function valueText(field: TaskField, value: unknown, wording: Wording): string | undefined {
  return value === null || value === undefined ? undefined : TEXTS[field](value as never, wording);
}
