import type { Day } from "@nhip/shared/days";
import type { Task } from "@nhip/shared/records/task";
import { timeIn } from "@nhip/shared/work/clock";
import type { Occurrence } from "@nhip/shared/work/repeats";
import { isEvent } from "@nhip/shared/work/rules";
import { dayIn, type When } from "@nhip/shared/work/when";
import { t } from "../../strings/work";
import { formatNearDay } from "../../ui/format";

export function whenText(when: When, today: Day, timeZone: string): string {
  const day = formatNearDay(dayIn(when, timeZone), today);
  return `${day} ${timeIn(when, timeZone) ?? ""}`.trimEnd();
}

/** A task's deadline, or the span of a meeting or trip. What falls on `knownDay` gives only its time. */
export function datesText(
  task: Task,
  dates: Occurrence,
  today: Day,
  timeZone: string,
  knownDay?: Day,
): string {
  const { start, due, firstDay, lastDay } = dates;
  const isKnown = lastDay === knownDay && (firstDay === lastDay || !isEvent(task));
  const text = (when: When): string =>
    isKnown ? (timeIn(when, timeZone) ?? "") : whenText(when, today, timeZone);
  if (!isEvent(task)) {
    return due ? text(due) : t("from", { when: whenText(start ?? firstDay, today, timeZone) });
  }
  if (!start || !due) return text(start ?? due ?? firstDay);
  const end = firstDay === lastDay ? timeIn(due, timeZone) : text(due);
  return [text(start), end].filter(Boolean).join(" – ");
}
