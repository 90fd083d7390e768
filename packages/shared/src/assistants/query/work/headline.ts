import { isEvent } from "../../../work/rules";
import { counted } from "../../replyStyles";
import { wordsOf } from "../matching";
import { groupBy } from "../measure";
import type { Only, Query } from "../query";
import type { Wording } from "../wording";
import type { Entry } from "./select";

export const STATES: Partial<Record<Only, [en: string, vi: string]>> = {
  open: ["still open", "chưa xong"],
  todo: ["not started", "chưa bắt đầu"],
  doing: ["in progress", "đang làm"],
  done: ["done", "đã xong"],
  cancelled: ["cancelled", "đã hủy"],
  overdue: ["overdue", "quá hạn"],
  onTime: ["open and not overdue", "chưa quá hạn"],
  due: ["due", "đến hạn"],
  unassigned: ["with nobody assigned", "chưa giao cho ai"],
  undated: ["with no due date", "chưa có hạn"],
  waiting: ["waiting for review", "đang chờ duyệt"],
  blocked: ["blocked", "đang vướng"],
  important: ["marked important", "được đánh dấu quan trọng"],
  repeating: ["repeating", "lặp lại định kỳ"],
};
const NOUNS = {
  task: ["task", "việc"],
  meeting: ["meeting", "cuộc họp"],
  trip: ["trip", "chuyến công tác"],
} as const;

const kindOf = ({ task }: Entry): keyof typeof NOUNS =>
  task.calendarKind === "work" ? "task" : task.calendarKind;

/** "2 việc và 1 cuộc họp". */
function amount(entries: Entry[], words: Wording): string {
  const parts = groupBy(entries, kindOf).map(([kind, group]) => {
    const [en, vi] = NOUNS[kind as keyof typeof NOUNS];
    const count = group.reduce((sum, { times = 1 }) => sum + times, 0);
    const series = group.some(({ times }) => !times)
      ? words.say(" (a series counts once)", " (lịch lặp lại tính một lần)")
      : "";
    return words.say(counted(count, en), `${count} ${vi}`) + series;
  });
  return parts.join(words.say(" and ", " và "));
}

/** Says how the question was read: when, whose, how many of what. */
export function headline(query: Query, entries: Entry[], words: Wording): string {
  const { who, only, projects, about, period, part, subject, tense } = query;
  const [enNoun, viNoun] =
    subject === "meetings"
      ? NOUNS.meeting
      : subject === "trips"
        ? NOUNS.trip
        : period && !only
          ? ["tasks or meeting", "việc hay lịch"]
          : NOUNS.task;
  const isPlain =
    !only &&
    !period &&
    !about &&
    !tense &&
    entries.every(({ task }) => !isEvent(task)) &&
    subject !== "meetings" &&
    subject !== "trips";
  const [enState, viState] =
    (about && entries.length === 1 ? undefined : STATES[only ?? (isPlain ? "open" : "won")]) ?? [];
  const isLateNow =
    only === "overdue" &&
    entries.length > 0 &&
    !!period &&
    entries.some(({ task }) => task.due && task.due < period.from);
  const when = isLateNow
    ? words.say("by now", "tính đến nay")
    : (words.period(period, part) ??
      (!about &&
        !isPlain &&
        (tense === "coming" || (!only && tense !== "past")) &&
        words.say("coming up", "sắp tới")));
  const names = Array.isArray(who) ? who.join(", ") : undefined;
  const count = entries.length > 0 ? amount(entries, words) : undefined;
  const isOne = entries.length === 1 && entries[0]?.times === 1;
  return words.headline(
    entries.length,
    [
      who === "me"
        ? "you have"
        : names
          ? `${names} ${who?.length === 1 ? "has" : "have"}`
          : isOne
            ? "there is"
            : "there are",
      count ?? `no ${enNoun}s`,
      enState,
      about && `matching “${wordsOf(about)}”`,
      projects && `in ${projects.join(", ")}`,
      when,
    ],
    [
      when,
      projects && !who && `dự án ${projects.join(", ")}`,
      who === "me" ? "bạn" : names,
      count ? `có ${count}` : `không có ${viNoun} nào`,
      viState,
      about && `khớp với “${wordsOf(about)}”`,
      projects && who && `trong dự án ${projects.join(", ")}`,
    ],
  );
}
