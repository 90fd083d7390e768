import type { Day } from "../../days";
import { readDeadline } from "./deadline";
import { listLines } from "./lines";
import { findMentions, type Mention, type Mentionable } from "./mentions";

export interface QuickContext {
  today: Day;
  members: readonly Mentionable[];
  /** The one person that the user may assign, if not everyone. */
  onlyAssignee?: string;
}

export interface QuickTask {
  title: string;
  assigneeId?: string;
  due?: Day;
  /** `HH:mm` on the due day. */
  time?: string;
}

/** An `@name` that stays in the title, and why. */
export interface NameFlag {
  name: string;
  reason: "nobody" | "several" | "forbidden" | "extra";
}

/** A reading that the user has undone, so that its words stay in the title. */
export type Reading = "assigneeId" | "due" | "time" | "heading";

function obstacleTo({ userIds }: Mention, onlyAssignee?: string): NameFlag["reason"] | undefined {
  if (userIds.length !== 1) return userIds.length === 0 ? "nobody" : "several";
  return onlyAssignee && userIds[0] !== onlyAssignee ? "forbidden" : undefined;
}

/** No reading could bring a longer line down to a title. */
const LONGEST_LINE = 400;

const hasWords = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);

/** Joins what stood around a reading, without the punctuation that set it apart. */
function joined(before: string, after: string): string {
  const isBracketed = before.endsWith("(") && after.startsWith(")");
  const left = (isBracketed ? before.slice(0, -1) : before).replace(/[ ,;:|>→–—-]{1,8}$/, "");
  const right = (isBracketed ? after.slice(1) : after).replace(/^[ ,;:–—-]+/, "");
  return hasWords(right) ? `${left} ${right}`.trim() : left;
}

/** Reads one of `listLines`. Nothing is read that would leave the title empty. */
export function readQuickLine(
  line: string,
  { today, members, onlyAssignee }: QuickContext,
  undone: readonly Reading[] = [],
): { task: QuickTask; flags: NameFlag[] } {
  const task: QuickTask = { title: line };
  if (line.length > LONGEST_LINE) return { task, flags: [] };
  const mentions = findMentions(line, members);
  const assignee = mentions.find((mention) => !obstacleTo(mention, onlyAssignee));
  if (assignee && !undone.includes("assigneeId")) {
    const { index, text, userIds } = assignee;
    const title = joined(line.slice(0, index), line.slice(index + text.length));
    if (hasWords(title)) Object.assign(task, { title, assigneeId: userIds[0] });
  }

  let beforeNames = task.title;
  for (const { text } of [...mentions].reverse()) {
    if (beforeNames.endsWith(text)) beforeNames = beforeNames.slice(0, -text.length).trimEnd();
  }
  const dated = undone.includes("due")
    ? undefined
    : readDeadline(beforeNames, today, !undone.includes("time"));
  if (dated && hasWords(dated.rest)) {
    task.title = joined(dated.rest, task.title.slice(beforeNames.length));
    task.due = dated.due;
    if (dated.time) task.time = dated.time;
  }

  const flags = mentions
    .filter((mention) => mention !== assignee)
    .map((mention): NameFlag => ({
      name: mention.text,
      reason: obstacleTo(mention, onlyAssignee) ?? "extra",
    }));
  return { task, flags };
}

/** One task for each line of a list as people write it in a chat. Times stay in the titles. */
export function readQuickLines(text: string, context: QuickContext): QuickTask[] {
  return listLines(text).map((line) => readQuickLine(line, context, ["time"]).task);
}
