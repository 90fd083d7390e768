import { daysBetween } from "../../../days";
import type { Repeat } from "../../../records/repeat";
import { timeIn } from "../../../work/clock";
import { isOverdue } from "../../../work/rules";
import { dayIn, type When } from "../../../work/when";
import { counted, type Item, MOST_ITEMS } from "../../replyStyles";
import type { Answer, Query, Setting } from "../query";
import { clock, facts, note, refTo, Wording } from "../wording";
import type { Entry } from "./select";

const STATUSES = {
  todo: ["not started", "chưa làm"],
  doing: ["in progress", "đang làm"],
  done: ["done", "đã xong"],
  cancelled: ["cancelled", "đã hủy"],
} as const;

const PERIODS = { day: "ngày", week: "tuần", month: "tháng", year: "năm" };

/** "Hằng tuần", "2 tuần một lần". */
function rhythm({ every, interval = 1 }: Repeat, words: Wording): string {
  return interval === 1
    ? words.say(`every ${every}`, `hằng ${PERIODS[every]}`)
    : words.say(`every ${interval} ${every}s`, `${interval} ${PERIODS[every]} một lần`);
}

function eventTime(
  { task, occurrence, times }: Entry,
  { timeZone }: Setting,
  words: Wording,
  isNamed: boolean,
): string | undefined {
  if (!occurrence) return undefined;
  const { start, due, firstDay, lastDay } = occurrence;
  const hours = [start, due].flatMap((when) => (when && timeIn(when, timeZone)) ?? []).map(clock);
  const first = isNamed ? words.countdown(firstDay) : words.day(firstDay);
  const days =
    firstDay === lastDay ? first : `${first} ${words.say("to", "đến")} ${words.day(lastDay)}`;
  const again =
    times === 1
      ? task.repeat && rhythm(task.repeat, words)
      : times
        ? words.say(`${times} times in all`, `tất cả ${times} lần`)
        : words.say("and its repeats", "và các lần lặp lại");
  return facts([hours.join("–"), days].filter(Boolean).join(" "), again);
}

function deadline(
  entry: Entry,
  due: When,
  { today, now, timeZone }: Setting,
  words: Wording,
  isAlone: boolean,
): string {
  const day = dayIn(due, timeZone);
  const time = timeIn(due, timeZone);
  const late = daysBetween(day, today);
  const isLate = isOverdue(entry.task, now, timeZone);
  const lateness =
    late > 0
      ? words.say(` (${counted(late, "day")} late)`, ` (trễ ${late} ngày)`)
      : words.say(" (late)", " (đã trễ)");
  return `${words.say("due", "hạn")} ${time ? `${clock(time)} ` : ""}${isAlone && late < 0 ? words.countdown(day) : words.day(day)}${isLate ? lateness : ""}`;
}

/** One task with the facts that the headline has not given. Alone, it gets them all. */
function lineOf(entry: Entry, query: Query, setting: Setting, isAlone: boolean): Item {
  const { task, occurrence } = entry;
  const words = new Wording(setting);
  const isNamed = isAlone || !!query.about;
  const isOneOwner = query.who === "me" || query.who?.length === 1;
  const owner =
    task.assignee ?? (task.mine ? undefined : words.say("nobody assigned", "chưa giao ai"));
  const [en, vi] = STATUSES[task.status];
  const showsStatus = occurrence
    ? task.status === "cancelled"
    : (isNamed || task.status !== "todo") && query.only !== task.status;
  const text = facts(
    occurrence
      ? eventTime(entry, setting, words, isNamed)
      : task.due
        ? deadline(entry, task.due, setting, words, isNamed)
        : words.say("no due date", "chưa có hạn"),
    !occurrence &&
      task.repeat &&
      (isNamed || query.only === "repeating") &&
      rhythm(task.repeat, words),
    task.location && `${words.say("at", "tại")} ${task.location}`,
    !isOneOwner && !(occurrence && task.mine && !isNamed) && owner,
    task.review === "waiting"
      ? words.say("waiting for review", "đang chờ duyệt")
      : showsStatus && words.say(en, vi),
    task.blockedReason && `${words.say("blocked:", "đang vướng:")} ${note(task.blockedReason)}`,
    isNamed &&
      !query.projects &&
      task.project &&
      `${words.say("project", "dự án")} ${task.project}`,
    (isNamed || query.only === "blocked") && note(task.description),
  );
  return {
    text: `${task.title}: ${text}`,
    detail: [!isNamed && !query.projects && task.project, !isNamed && note(task.description)],
    ref: refTo("tasks", task.id, "title", task.title),
  };
}

export function linesOf(
  entries: Entry[],
  query: Query,
  index: Setting,
): Pick<Answer, "items" | "total"> {
  return {
    items: entries
      .slice(0, MOST_ITEMS)
      .map((entry) => lineOf(entry, query, index, entries.length === 1)),
    total: entries.length,
  };
}
