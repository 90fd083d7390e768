import { namesAt } from "../../reading/namesInText";
import { pattern } from "../../reading/phrases";
import {
  DEADLINE_WORD,
  isAside,
  isFormality,
  listsPeople,
  namesMeeting,
  SALUTATION,
} from "./asides";
import { isBare, Outline, readHeading } from "./headings";
import type { Line } from "./lines";
import { readLine } from "./readLine";
import { rowAsLine } from "./rows";
import { tasksIn } from "./sentences";
import type { Choices, QuickContext, Reading } from "./types";

export interface PreviewLine extends Reading {
  /** The words that it was read from, by which the user's choices are kept. */
  line: string;
  /** A heading gives its person, date and instruction to the lines below. An aside is left out. */
  role: "task" | "heading" | "aside";
}

interface Entry extends Line {
  description?: string;
  isAside?: boolean;
  /** Part of a list of those present, or of those who get a copy. */
  isPeople?: boolean;
}

/** A line such as "Hạn: 15/1" belongs to the task above it. */
const DETAIL = pattern(
  "^(?:(?:người )?(?:phụ trách|thực hiện)|người làm|pic|owner|(?:thời )?hạn(?: chót| hoàn thành)?|thời gian hoàn thành|deadline|due)(?: ?:| (?=\\d|thứ|ngày))(?!$)",
);

/** One entry for each task, whether it was written on part of a line or on several. */
function entriesOf(lines: Line[], context: QuickContext): Entry[] {
  const entries: Entry[] = [];
  for (const line of lines) {
    const last = entries.at(-1);
    const greeted = line.text.replace(SALUTATION, "");
    const text =
      greeted !== line.text && readLine(greeted, context).task.assigneeId ? greeted : line.text;
    const continuesPeople =
      last?.isPeople && line.level && (listsPeople(last.text) || line.level === last.level);
    if (listsPeople(text) || continuesPeople) {
      entries.push({ ...line, isAside: true, isPeople: true });
    } else if (line.cells) {
      const row = rowAsLine(line.cells, context);
      entries.push({ ...line, ...row, isAside: !row });
    } else if (last && DETAIL.test(text) && !text.endsWith(":") && !isFormality(last.text)) {
      last.text = `${last.text.replace(/[.:]$/, "")}. ${text}${last.text.endsWith(":") && isBareHeading(last, context) ? ":" : ""}`;
    } else {
      const parts = tasksIn(text, context);
      entries.push(
        ...parts.map((part, index) => ({
          ...line,
          text: part,
          followsGap: line.followsGap && index === 0,
        })),
      );
    }
  }
  return entries;
}

const isBareHeading = ({ text }: Line, context: QuickContext): boolean =>
  !readHeading(text, context, {}).task.title;

/** In a list whose other lines begin with a name, a line that begins with "Mai" does too. */
function amongOthers(
  entry: Entry,
  entries: Entry[],
  context: QuickContext,
  choices: Choices,
): Reading {
  const reading = readLine(entry.text, context, choices);
  const [assigneeId] =
    reading.doubts.find(({ words, reason }) => words === "Mai" && reason === "maybePerson")
      ?.userIds ?? [];
  const beginsWithName = (other: Entry): boolean =>
    other !== entry &&
    other.level === entry.level &&
    !other.text.startsWith("Mai") &&
    namesAt(other.text, 0, context.members).length > 0;
  return assigneeId && entries.some(beginsWithName)
    ? readLine(entry.text, context, { ...choices, assigneeId })
    : reading;
}

/** Reads a pasted or dictated text whole. */
export function previewLines(
  lines: Line[],
  context: QuickContext,
  choicesFor: (line: string) => Choices = () => ({}),
): PreviewLine[] {
  const entries = entriesOf(lines, context);
  const outline = new Outline(context.today);
  return entries.map((entry, index): PreviewLine => {
    const { text: line, description } = entry;
    const choices = choicesFor(line);
    const reading = amongOthers(entry, entries, context, choices);
    const aside: PreviewLine = { line, role: "aside", task: { title: line }, doubts: [] };
    if (choices.isTask === false) return aside;
    const next = entries[index + 1];
    if (!choices.isTask && (entries.length > 1 || entry.isAside)) {
      const isDated = reading.task.due && DEADLINE_WORD.test(line);
      if (entry.isAside || (isFormality(line) && !isDated)) return aside;
      const opensList = !!next?.level && next.level !== entry.level;
      const heading =
        next && (line.endsWith(":") || opensList || isBare(reading))
          ? readHeading(line, context, choices)
          : undefined;
      const isOnlyOwner =
        heading?.task.assigneeId &&
        !heading.task.title &&
        line.split(" ").length <= 8 &&
        !reading.task.due;
      if (heading && (line.endsWith(":") || isBare(reading) || isOnlyOwner)) {
        outline.addHeading(entry, heading);
        return { line, role: "heading", ...heading };
      }
      if (isBare(reading) && !reading.task.due) return aside;
      if (!outline.takes(entry) && isAside(entry, reading, entries)) {
        // "Các việc gấp hôm nay" still dates the lines below it.
        const due =
          index === 0 && !namesMeeting(line) && /^(?:c.c |c.ng )?vi.c/i.test(line)
            ? reading.task.due
            : undefined;
        outline.addHeading(entry, { task: { title: "", due }, doubts: [] });
        return aside;
      }
    }
    // Nothing is read that would leave a task without a title.
    const own = reading.task.title ? reading : { task: { title: line }, doubts: [] };
    const task = outline.complete(entry, own, choices);
    return {
      line,
      role: "task",
      task: { ...task, ...(description && { description }) },
      doubts: own.doubts,
    };
  });
}
