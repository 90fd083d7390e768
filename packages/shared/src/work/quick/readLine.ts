import { namesAt } from "../../reading/namesInText";
import { blanked, overlap, type Span } from "../../reading/phrases";
import { type Candidate, DATE_MARK, findCandidates } from "./assignee";
import { type Deadline, findDeadlines } from "./deadline";
import { remembered } from "./remembered";
import { readRepeat } from "./repeat";
import { type Cut, titleWithout } from "./title";
import type { Choices, Doubt, QuickContext, QuickTask, Reading } from "./types";

/** No reading could bring a longer line down to a title. */
export const LONGEST_LINE = 400;

const marked = (line: string, spans: Span[]): string =>
  spans.reduce((text, span) => blanked(text, span, DATE_MARK), line);

/** Everything in a line that may be its assignee or its deadline. */
const findParts = remembered(partsOf);

function partsOf(
  line: string,
  { today, members }: QuickContext,
): { people: Candidate[]; dates: Deadline[] } {
  // "Mai Đức Tiến" begins with a family name.
  const beginsName = ({ start, end }: Span): boolean =>
    (namesAt(line, start, members)[0]?.end ?? 0) > end;
  const firstDates = findDeadlines(line, today).filter(
    (date) => date.strength !== "doubtful" && !beginsName(date),
  );
  // "Mai" is a person unless another one is named, and tomorrow unless another day is.
  const mai = firstDates.find(({ start, end }) => /^mai$/i.test(line.slice(start, end)));
  const others = firstDates.filter((date) => date !== mai);
  const withMaiAsDay = findCandidates(marked(line, firstDates), members);
  const hasOtherPerson = withMaiAsDay.some(({ strength }) => strength !== "doubtful");
  let people =
    mai && !hasOtherPerson ? findCandidates(marked(line, others), members) : withMaiAsDay;
  const twoWays =
    mai &&
    others.length === 0 &&
    people.find(({ name }) => name.start === mai.start && name.end === mai.end);
  const isPlainlyName =
    twoWays && /^(?::| ơi| oi|\)| -|$)/.test(line.slice(mai.end)) && line[mai.start] === "M";
  if (twoWays && !isPlainlyName) {
    const isPlainlyDay = line[mai.start] === "m" && /\p{Lu}/u.test(line);
    people = isPlainlyDay ? [] : [{ ...twoWays, strength: "doubtful" }];
    return { people, dates: [{ ...mai, strength: isPlainlyDay ? "likely" : "doubtful" }] };
  }
  // A date right after the doer stands where a sentence begins.
  const names = people.filter(({ strength }) => strength !== "doubtful");
  const withoutNames = names.reduce(
    (text, { name, end }) =>
      blanked(
        text,
        { start: name.start, end: Math.max(end, name.end) },
        text[name.start] === "@" && name.start > 0 ? "@" : ",",
      ),
    line,
  );
  return { people, dates: findDeadlines(withoutNames.replace(/@(?= )/g, ","), today) };
}

const RANKS = ["labelled", "sure", "mentioned", "marked", "likely"];

function strongest<Part extends { strength: string }>(parts: Part[]): Part[] {
  const rank = RANKS.find((each) => parts.some(({ strength }) => strength === each));
  return parts.filter(({ strength }) => strength === rank);
}

function chooseAssignee(
  line: string,
  people: Candidate[],
  { onlyAssignee }: QuickContext,
  choice: Choices["assigneeId"],
): { chosen?: Candidate; doubts: Doubt[] } {
  const allowed = (userIds: string[]): string[] =>
    userIds.filter((id) => !onlyAssignee || [onlyAssignee].flat().includes(id));
  if (choice !== undefined) {
    return { chosen: people.find(({ userIds }) => choice && userIds.includes(choice)), doubts: [] };
  }
  const fits = ({ userIds }: Candidate): boolean =>
    userIds.length === 1 && allowed(userIds).length === 1;
  const best = strongest(people);
  // Of several @names any may be the one, but a second doer never stands in for the first.
  const chosen = (best[0]?.strength === "mentioned" ? best : best.slice(0, 1)).find(fits);
  const doubts = people
    .filter((one) => one !== chosen && !(chosen && line[one.name.start] !== "@"))
    .map((one): Doubt => {
      const words = line.slice(one.name.start, one.name.end);
      const userIds = allowed(one.userIds);
      if (one.userIds.length === 0) return { words, reason: "nobody" };
      if (userIds.length === 0) return { words, reason: "forbidden" };
      return {
        words,
        userIds,
        reason: one.userIds.length > 1 ? "several" : chosen ? "extra" : "maybePerson",
      };
    });
  return { chosen, doubts };
}

function chooseDeadline(
  line: string,
  dates: Deadline[],
  choice: Choices["due"],
): { chosen?: Deadline; doubts: Doubt[] } {
  if (choice !== undefined) return { chosen: dates.find(({ day }) => day === choice), doubts: [] };
  const best = strongest(dates);
  if (new Set(best.map(({ day }) => day)).size === 1) return { chosen: best.at(-1), doubts: [] };
  const doubts = dates.map(({ start, end, day }): Doubt => ({
    words: line.slice(start, end),
    reason: "maybeDate",
    day,
  }));
  return { doubts };
}

/** Reads one line. Its title is empty if it holds only a person or a date. */
export function readLine(line: string, context: QuickContext, choices: Choices = {}): Reading {
  if (line.length > LONGEST_LINE) return { task: { title: line }, doubts: [] };
  const { people, dates } = findParts(line, context);
  const who = chooseAssignee(line, people, context, choices.assigneeId);
  const when = chooseDeadline(
    line,
    dates.filter((date) => !(who.chosen && overlap(date, who.chosen.name))),
    choices.due,
  );
  const cuts: Cut[] = [];
  const task: QuickTask = {
    title: line,
    ...(choices.repeat !== null && readRepeat(line, context.today)),
  };
  if (who.chosen) {
    task.assigneeId = choices.assigneeId ?? who.chosen.userIds[0];
    cuts.push(who.chosen);
  }
  if (when.chosen) {
    const { day, time, timeWords, staysInTitle } = when.chosen;
    task.due = day;
    if (time && choices.time !== null) task.time = time;
    if (!staysInTitle) cuts.push({ ...when.chosen, kept: task.time ? undefined : timeWords });
  }
  if (choices.due === null) delete task.due;
  // Once "Mai" is a day, it is no longer a person.
  const doubts = [...who.doubts, ...when.doubts].filter(
    ({ words }) => !when.chosen || words !== line.slice(when.chosen.start, when.chosen.end),
  );
  return { task: { ...task, title: titleWithout(line, cuts) }, doubts };
}
