import {
  type NameFlag,
  type QuickContext,
  type QuickTask,
  type Reading,
  readQuickLine,
} from "./readQuickLines";

export interface PreviewLine {
  line: string;
  task: QuickTask;
  flags: NameFlag[];
  undone: Reading[];
  /** Makes no task, and gives its person and date to the lines below it. */
  isHeading: boolean;
}

/** Stands in for the title that a heading such as "@Lan:" lacks. */
const ANY_TITLE = "Task";

function readHeading(words: string, context: QuickContext): ReturnType<typeof readQuickLine> {
  // "Chị Lan:" names someone as clearly as "@Lan:".
  const asName = readQuickLine(`${ANY_TITLE} @${words}`, context);
  const isName = asName.task.assigneeId && asName.task.title === ANY_TITLE;
  return isName ? asName : readQuickLine(`${ANY_TITLE} ${words}`, context);
}

/** Reads `listLines` together. A heading ends in a colon, or is only a name, and has lines below. */
export function previewLines(
  lines: readonly string[],
  context: QuickContext,
  undoneOf: (line: string) => Reading[] = () => [],
): PreviewLine[] {
  let above: Partial<QuickTask> = {};
  return lines.map((line, index) => {
    const undone = undoneOf(line);
    const hasColon = line.endsWith(":");
    if (
      (hasColon || line.startsWith("@")) &&
      index < lines.length - 1 &&
      !undone.includes("heading")
    ) {
      const { task, flags } = readHeading(line.replace(/ ?:$/, ""), context);
      if (hasColon || task.title === [ANY_TITLE, ...flags.map(({ name }) => name)].join(" ")) {
        above = task;
        return { line, task: { title: line }, flags, undone, isHeading: true };
      }
    }
    const { task, flags } = readQuickLine(line, context, undone);
    const inherits = (reading: "assigneeId" | "due"): boolean =>
      !task[reading] && !!above[reading] && !undone.includes(reading);
    if (inherits("assigneeId") && flags.length === 0) task.assigneeId = above.assigneeId;
    if (inherits("due")) {
      task.due = above.due;
      if (above.time && !undone.includes("time")) task.time = above.time;
    }
    return { line, task, flags, undone, isHeading: false };
  });
}
