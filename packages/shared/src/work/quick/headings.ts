import { addDays, type Day, startOfWeek } from "../../days";
import { ANY_WEEKDAY } from "../../reading/calendarWords";
import { beginning, hasWords, pattern, phrase } from "../../reading/phrases";
import { beginsWithVerb } from "../../reading/verbs";
import { DEADLINE_WORD, namesMeeting } from "./asides";
import type { Line } from "./lines";
import { readLine } from "./readLine";
import type { Choices, QuickContext, QuickTask, Reading } from "./types";

/** What a heading gives to the lines below it. `title` is its instruction, if it has one. */
interface Open {
  gives: QuickTask;
  namesSomeone: boolean;
  level: string;
  childLevel?: string;
  /** Under "Tuần sau:", a weekday is next week's. */
  isNextWeek: boolean;
}

const WHOSE = pattern(
  "^(?:(?:các |phần |công |nhiệm )?(?:việc|vụ|phần)(?: của| cho| giao)?(?: cho)?|đối với|về phía|bên|với|for) (?=\\S)",
);
const NO_INSTRUCTION = beginning(
  "(?:làm|thực hiện|triển khai|xử lý|lo|hoàn thành|phụ trách|nhận|giao)(?: giúp \\S+| ngay| gấp)?(?: (?:các|những|mấy|một số|\\d+))?(?: đầu| công)?(?: việc| nội dung| nhiệm vụ| mục|$)|đề nghị|phân công",
);
const NEXT_WEEK = phrase("tuần (?:sau|tới)|next week");
const BARE_WEEKDAY = phrase(`(?:${ANY_WEEKDAY})(?! (?:này|tuần)|,? \\(?(?:ngày )?\\d)`);
const FOLLOWING = pattern(" (?:như )?(?:sau đây|dưới đây|sau)(?= |$)");

export function readHeading(text: string, context: QuickContext, choices: Choices): Reading {
  const words = text.replace(/ ?:$/, "");
  const asOwner = WHOSE.test(words)
    ? readLine(`Giao ${words.replace(WHOSE, "")}`, context, choices)
    : undefined;
  const isOwner =
    asOwner && (asOwner.task.assigneeId || asOwner.doubts.some(({ userIds }) => userIds));
  const { task, doubts } = isOwner ? asOwner : readLine(`${words}:`, context, choices);
  const title = task.title.replace(/:$/, "");
  const isInstruction =
    beginsWithVerb(title) && !NO_INSTRUCTION.test(title) && !isOwner && !namesMeeting(title);
  const { due: _due, time: _time, ...undated } = task;
  const isMeetingDay = namesMeeting(words) && !DEADLINE_WORD.test(words);
  return {
    task: { ...(isMeetingDay ? undated : task), title: isInstruction ? title : "" },
    doubts,
  };
}

/** Whether a line holds only a person, a date or both. */
export function isBare({ task, doubts }: Reading): boolean {
  return !hasWords(doubts.reduce((title, { words }) => title.replace(words, ""), task.title));
}

/** The headings above the current line. A list's end, or a heading on its level, closes one. */
export class Outline {
  private open: Open[] = [];

  constructor(private readonly today: Day) {}

  private closeFor({ level, followsGap }: Line, isHeading: boolean): void {
    const sibling = this.open
      .map(
        (one) =>
          one.childLevel !== undefined &&
          (one.level === level
            ? isHeading || one.childLevel !== level || followsGap
            : !level && one.childLevel !== level),
      )
      .lastIndexOf(true);
    if (sibling >= 0) this.open.length = sibling;
    const parent = this.open.at(-1);
    if (parent) parent.childLevel ??= level;
  }

  /** Whether the line continues a list of things to which an instruction applies. */
  takes({ level, followsGap }: Line): boolean {
    const { gives, namesSomeone, childLevel = level } = this.open.at(-1) ?? {};
    return (!!gives?.title || !!namesSomeone) && childLevel === level && !followsGap;
  }

  addHeading(line: Line, { task, doubts }: Reading): void {
    this.closeFor(line, true);
    const namesSomeone = !!task.assigneeId || doubts.some(({ reason }) => reason !== "maybeDate");
    this.open.push({
      gives: task,
      namesSomeone,
      level: line.level,
      isNextWeek: NEXT_WEEK.test(line.text),
    });
  }

  /** The task, with what its headings give and it does not say itself. */
  complete(line: Line, { task, doubts }: Reading, choices: Choices): QuickTask {
    this.closeFor(line, false);
    const above = [...this.open].reverse();
    const assigneeId = above.find(({ namesSomeone }) => namesSomeone)?.gives.assigneeId;
    const { due, time } = above.find(({ gives }) => gives.due)?.gives ?? {};
    const instruction = above[0]?.gives.title ?? "";
    const namesNobody =
      !task.assigneeId && doubts.every(({ reason }) => reason.startsWith("maybe"));
    const isItem =
      (FOLLOWING.test(instruction) && !task.assigneeId) ||
      !beginsWithVerb(task.title) ||
      /^\S+ \p{Lu}\p{Ll}/u.test(task.title);
    const isWeekEarly =
      above.some(({ isNextWeek }) => isNextWeek) &&
      BARE_WEEKDAY.test(line.text) &&
      task.due &&
      startOfWeek(task.due) === startOfWeek(this.today);
    return {
      ...task,
      ...(isWeekEarly && task.due && { due: addDays(task.due, 7) }),
      ...(instruction &&
        isItem && { title: `${instruction.replace(FOLLOWING, "")}: ${task.title}` }),
      ...(assigneeId && namesNobody && choices.assigneeId !== null && { assigneeId }),
      ...(due &&
        !task.due &&
        choices.due !== null && { due, ...(time && choices.time !== null && { time }) }),
    };
  }
}
