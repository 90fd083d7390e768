import type { TasksPreview } from "@nhip/shared/api/imports";
import { LIMITS } from "@nhip/shared/api/limits";
import type { Day } from "@nhip/shared/days";
import type { Locale } from "@nhip/shared/locale";
import { type Named, peopleCalled } from "@nhip/shared/reading/names";
import { isAccented, pattern } from "@nhip/shared/reading/phrases";
import type { TaskStatus } from "@nhip/shared/records/task";
import { accentedWords } from "@nhip/shared/text";
import { dayFirst, isMonthFirst, isNearDate, readDays, readStatus, TICK } from "./cells";
import type { Shape } from "./columns";
import { type Entry, textIn } from "./entry";
import type { Meaning } from "./headings";
import { type Found, worded } from "./wording";

export interface Colleague extends Named {
  userId: string;
  logins: string[];
  isAssignable: boolean;
}

export interface TaskContext {
  companyId: string;
  today: Day;
  locale: Locale;
  colleagues: Colleague[];
}

const TITLE_LENGTH = 200;
const BETWEEN_NAMES = pattern(" ?(?:[,;+&\\n]|(?<!đ)/| và | với | and | cùng )(?![^(]*\\)) ?");

export function taskLooks({ today, colleagues }: TaskContext): Shape["looks"] {
  const isDate = (cell: string): boolean =>
    /\D|\d{5}/.test(cell) &&
    !/^\d[.,]\d$/.test(cell) &&
    cell.length < 30 &&
    isNearDate(cell, today);
  const isText = (cell: string): boolean => /\p{L}{2}/u.test(cell);
  return {
    assignee: (cell) => cell.length < 60 && peopleCalled(cell, colleagues).length > 0,
    due: isDate,
    start: isDate,
    status: (cell) =>
      /\D/.test(cell) &&
      !/^[\d.,]+$/.test(cell) &&
      cell.split(" ").length < 5 &&
      readStatus(cell) !== undefined,
    title: isText,
  };
}

/** For each person that a cell names, everyone whom those words fit. */
function namesReader(
  colleagues: Colleague[],
  textHasAccents: boolean,
): (cell: string) => Colleague[][] {
  const called = (words: string): Colleague[] => {
    const byLogin = colleagues.filter(({ logins }) => logins.includes(words.toLowerCase()));
    return byLogin.length > 0
      ? byLogin
      : peopleCalled(words.replace(/^[-•] ?|\.$/g, ""), colleagues, { textHasAccents });
  };
  const known = new Map<string, Colleague[][]>();
  return (cell) => {
    if (!cell) return [];
    if (!known.has(cell)) {
      const whole = called(cell);
      const parts = cell.slice(0, 300).split(BETWEEN_NAMES).filter(Boolean).map(called);
      const isList = parts.slice(1).some((people) => people.length > 0);
      known.set(cell, isList || whole.length === 0 ? parts : [whole]);
    }
    return known.get(cell)!;
  };
}

function statusOf(entry: Entry, full: number, found: Found[]): TaskStatus {
  const cells = entry.cells.status ?? [];
  // Some sheets have a column for each status, and tick one.
  const read = ({ text, column }: (typeof cells)[number]): TaskStatus | undefined =>
    (TICK.test(text) && readStatus(column.heading)) || readStatus(text, full);
  const statuses = cells.map(read);
  const status = statuses[cells.findIndex(({ text }) => TICK.test(text))] ?? statuses.find(Boolean);
  if (!status && cells[0]) found.push(["bad_status", cells[0].text]);
  return status ?? "todo";
}

const keyOf = (text: string | null): string => accentedWords(text ?? "").join(" ");

export function taskRows(entries: Entry[], context: TaskContext): TasksPreview["rows"] {
  const { companyId, today, locale, colleagues } = context;
  const column = (meaning: Meaning): string[] => entries.map((entry) => textIn(entry, meaning));
  const namesIn = namesReader(
    colleagues,
    column("assignee").some(isAccented) || column("title").some(isAccented),
  );
  const turn = isMonthFirst([...column("due"), ...column("start")]) ? dayFirst : String;
  const figures = entries
    .flatMap(({ cells }) => cells.status ?? [])
    .map(({ text }) => Number(text));
  const full = figures.some((figure) => figure > 1) ? 100 : 1;
  const hasAssignees = column("assignee").some(Boolean);
  const repeats = new Map<string, number>();

  return entries.map((entry) => {
    const found: Found[] = [];
    const notes = (entry.cells.note ?? []).map(({ written }) => written);
    const whole = textIn(entry, "title").replace(/^[-+•*–] /, "");
    const title =
      whole.length > TITLE_LENGTH ? `${whole.slice(0, TITLE_LENGTH - 1).toWellFormed()}…` : whole;
    if (!title) found.push(["no_title"]);
    if (title !== whole) {
      found.push(["long_title"]);
      notes.unshift(entry.cells.title![0]!.written);
    }

    // Some lists have a section for each person.
    const owner = hasAssignees
      ? undefined
      : entry.sections.findLast((name) => namesIn(name)[0]?.length);
    const who = owner ?? entry.cells.assignee?.[0]?.written ?? "";
    const [fitting = [], ...others] = namesIn(who);
    const assignee = fitting.length === 1 ? fitting[0] : undefined;
    const assigneeText = (owner ?? textIn(entry, "assignee")).slice(0, LIMITS.name);
    if (!who) found.push(["no_assignee"]);
    else if (!assignee)
      found.push([fitting.length > 1 ? "several_assignees" : "unknown_assignee", assigneeText]);
    else if (!assignee.isAssignable) found.push(["not_in_team", assigneeText]);
    const helpers = [
      ...others,
      ...(entry.cells.helpers ?? []).flatMap(({ written }) => namesIn(written)),
    ];
    const participants = helpers.filter((people) => people.length === 1).flat();

    const dueText = textIn(entry, "due");
    const { due = null, start: from } = dueText ? readDays(turn(dueText), today) : {};
    let start = from ?? readDays(turn(textIn(entry, "start")), today).due ?? null;
    if (dueText && !due) {
      found.push(["bad_due", dueText]);
      notes.push(`${entry.cells.due![0]!.column.label}: ${dueText}`);
    }
    if (start && due && start > due) {
      found.push(["due_before_start"]);
      start = null;
    }

    const project =
      (textIn(entry, "project") || entry.sections.findLast((name) => name !== owner))?.slice(
        0,
        LIMITS.name,
      ) || null;
    // Words such as "thứ 6" mean another day when they are read again later.
    const key = JSON.stringify([
      companyId,
      keyOf(whole),
      keyOf(project),
      keyOf(who),
      /\d[/.-]\d/.test(dueText) ? due : dueText,
    ]);
    repeats.set(key, (repeats.get(key) ?? 0) + 1);
    return {
      id: Bun.randomUUIDv5(`${key} ${repeats.get(key)}`, "oid"),
      line: entry.line,
      title,
      description: notes.join("\n").slice(0, LIMITS.description) || null,
      assigneeId: assignee?.isAssignable ? assignee.userId : null,
      assigneeText: assigneeText || null,
      participantIds: [
        ...new Set(participants.filter((each) => each !== assignee).map(({ userId }) => userId)),
      ],
      project,
      start,
      due,
      status: statusOf(entry, full, found),
      skip: !title,
      problems: worded(found, locale),
    };
  });
}
