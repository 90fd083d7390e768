import { isEvent } from "../../../work/rules";
import { dayIn } from "../../../work/when";
import { counted, MOST_ITEMS } from "../../replyStyles";
import { highest, wordsOf } from "../matching";
import { groupBy, sortedBy } from "../measure";
import type { Answer, Only, Query } from "../query";
import { Wording } from "../wording";
import { linesOf } from "./lines";
import { progress } from "./progress";
import { answerProspects } from "./prospects";
import { type Entry, selectEntries } from "./select";
import type { WorkIndex } from "./workIndex";

const STATES: Partial<Record<Only, [en: string, vi: string]>> = {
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
function headline(query: Query, entries: Entry[], words: Wording): string {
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

function ranking(query: Query, entries: Entry[], index: WorkIndex): Answer {
  const words = new Wording(index);
  const { by = "person", measure } = query;
  const keyOf = ({ task, occurrence }: Entry): string =>
    (by === "project"
      ? task.project
      : by === "day"
        ? (occurrence?.firstDay ?? (task.due && dayIn(task.due, index.timeZone)))
        : task.assignee) ?? "";
  const groups = groupBy(entries, keyOf).filter(([key]) => key);
  const idle =
    measure === "least" && by === "person" && !query.who
      ? index.assignees.filter(({ name }) => !groups.some(([key]) => key === name))
      : [];
  const top = highest(
    [...groups, ...idle.map(({ name }): [string, Entry[]] => [name, []])],
    ([, group]) => (measure === "least" ? -group.length : group.length),
  );
  const [first] = top;
  if (!first) return { headline: headline(query, [], words), items: [] };
  const keys = top.map(([key]) => key);
  const names = keys.map((key) => (by === "day" ? words.day(key) : key)).join(", ");
  const [enState, viState] = STATES[query.only ?? "open"] ?? [];
  const count = first[1].length;
  const when = query.only === "overdue" ? undefined : words.period(query.period);
  const focus = by === "person" ? { who: keys } : by === "project" ? { projects: keys } : {};
  return {
    headline: words.headline(
      count,
      [
        names,
        top.length > 1 ? "each have" : "has",
        measure === "least" ? "the fewest" : "the most",
        enState,
        when,
        `(${count})`,
      ],
      [
        when,
        names,
        top.length > 1 ? "cùng có" : "có",
        measure === "least" ? "ít việc" : "nhiều việc",
        viState,
        `nhất (${count} việc)`,
      ],
    ),
    ...linesOf(
      top.flatMap(([, group]) => group),
      { ...query, ...focus },
      index,
    ),
    focus: { ...focus, measure: undefined, by: undefined, subject: "tasks" },
  };
}

const isRanking = ({ measure, about }: Query): boolean =>
  (measure === "most" || measure === "least") && !about;

/** Whether the answer is a standing, which counts finished work too. */
export function isOverview(query: Query): boolean {
  const { about, measure, subject, only } = query;
  return (
    !about && !isRanking(query) && (measure === "progress" || (subject === "projects" && !only))
  );
}

export function answerWork(query: Query, index: WorkIndex): Answer | undefined {
  const { subject, measure, about, by, only, who, projects, period, part, tense } = query;
  if (subject === "prospects") return answerProspects(query, index);
  if (
    !subject &&
    !about &&
    !only &&
    !who &&
    !projects &&
    !period &&
    !part &&
    !tense &&
    (!measure || measure === "count")
  )
    return undefined;
  if (isOverview(query)) return progress(query, index);
  const words = new Wording(index);
  const all = selectEntries(query, index).filter(
    ({ task }) => subject !== "projects" || task.project,
  );
  if (isRanking(query) && (by || !only || only === "open")) return ranking(query, all, index);
  if (
    all.length > 1 &&
    (measure === "next" || measure === "last" || measure === "oldest" || isRanking(query))
  ) {
    const chosen =
      measure === "last"
        ? all.slice(-1)
        : all.slice(0, measure === "oldest" && only !== "overdue" ? 3 : 1);
    const name =
      measure === "last"
        ? words.say("The last", "Sau cùng")
        : measure === "next"
          ? words.say("The next", "Sớm nhất")
          : words.say("The most pressing", "Gấp nhất");
    return {
      headline: `${headline(query, all, words).slice(0, -1)}. ${name}:`,
      ...linesOf(chosen, query, index),
    };
  }
  const groups =
    by === "person" || by === "project"
      ? groupBy(all, ({ task }) => (by === "person" ? task.assignee : task.project) ?? "").filter(
          ([key]) => key,
        )
      : [];
  const shares = sortedBy(groups, ([, group]) => -group.length)
    .slice(0, MOST_ITEMS)
    .map(([name, group]) => `${name} (${group.length})`);
  // "Minh Phát thế nào?" is about the customer as well as the work for it.
  const customers =
    about && !subject && !only && (!measure || measure === "progress") && !by
      ? answerProspects({ about }, index).items
      : [];
  const lines = linesOf(all, query, index);
  const opening = headline(query, all, words);
  const owner = all.length === 1 ? all[0]?.task.assignee : undefined;
  return {
    headline:
      shares.length > 0 && !about ? `${opening.slice(0, -1)}: ${shares.join(", ")}.` : opening,
    items: [...lines.items, ...customers],
    total: all.length + customers.length,
    isUnsure:
      (subject === "meetings" || subject === "trips") && all.some(({ task }) => !isEvent(task)),
    // After "Ai phụ trách…?", "anh ấy" is that person.
    focus: owner && by === "person" ? { who: [owner], about: undefined, by: undefined } : undefined,
  };
}
