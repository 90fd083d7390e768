import { namesAt, wordStarts } from "../../reading/namesInText";
import { pattern } from "../../reading/phrases";
import { beginsWithVerb, canFollowPerson } from "../../reading/verbs";
import { DATE_MARK, findCandidates } from "./assignee";
import { findDeadlines } from "./deadline";
import { LONGEST_LINE, readLine } from "./readLine";
import { remembered } from "./remembered";
import type { QuickContext } from "./types";

const PAUSE = pattern(
  "(?<!(?:^|[ (])(?:\\p{L}|mr|ms|mrs|tp|ts|bs))[.;!] |, |(?= (?:còn|tiếp theo|ngoài ra|cuối cùng) )|(?<= (?:nhé|nha|nhá)) ",
  "g",
);
const LINK = pattern("^ ?(?:(?:còn|và|rồi|riêng) )?");
const SECOND_ROLE = pattern(
  "^(?:phối hợp|hỗ trợ|giám sát|phụ|duyệt|kiểm tra lại|ký)(?: \\S+)?$|^(?:phối hợp|hỗ trợ)",
);
const OBJECT_NEXT = pattern(
  "(?:^| )(?:cho|với|của|để|và|gặp|gọi|hỏi|báo|mời|nhờ|giao|cầu|nghị|phiền|nhắc|bảo|gửi|cùng|khi|nếu|vì)[ ,]*$",
);
/** A paragraph is read in this many characters. */
const LONGEST_PARAGRAPH = 2000;
const MOST_BREAKS = 60;

/** Whether these words give someone work of their own. */
function beginsTask(words: string, context: QuickContext): boolean {
  const text = words.slice(0, LONGEST_LINE);
  const dated = findDeadlines(text, context.today).reduce(
    (marked, { start, end }) =>
      marked.slice(0, start) + DATE_MARK.repeat(end - start) + marked.slice(end),
    text,
  );
  const [first] = findCandidates(dated, context.members);
  if (!first || first.start > 0 || first.strength === "doubtful") return false;
  const work =
    dated
      .slice(Math.max(first.end, first.name.end))
      .replace(/^[ ,:·]+/, "")
      .split(/[,.;·]/)[0]
      ?.trim() ?? "";
  const isBare =
    /^(?:ph. tr.ch|th.c hi.n|ch. tr.|l.m|lo|x. l.|theo d.i)(?: nh.+| ch.nh| vi.c n.y)?$/i.test(
      work,
    );
  return canFollowPerson(work) && work.includes(" ") && !isBare && !SECOND_ROLE.test(work);
}

/** Dictation has no full stops, so a new task may begin right after a deadline. */
function breaksIn(
  line: string,
  context: QuickContext,
): { end: number; start: number; isFullStop: boolean }[] {
  const pauses = Array.from(line.matchAll(PAUSE), ({ 0: pause, index }) => ({
    end: index,
    start: index + pause.length,
    isFullStop: /[.;!]/.test(pause),
  }));
  const starts = new Set(wordStarts(line));
  const afterDates = findDeadlines(line, context.today)
    .filter(({ end }) => starts.has(end + 1))
    .map(({ end }) => ({ end, start: end + 1, isFullStop: false }));
  let nameEnd = 0;
  const doers = [...starts].filter((start) => {
    const [name] = start >= nameEnd ? namesAt(line, start, context.members) : [];
    if (!name) return false;
    nameEnd = name.end;
    const isName = name.isMarked || /^\p{Lu}/u.test(name.words);
    return start > 0 && isName && canFollowPerson(line.slice(name.end + 1));
  });
  // One more name may be whom the work is for; a string of them is a briefing in one breath.
  const isOneBreath = !/[.,;]/.test(line) && doers.length > 1;
  const beforeNames = doers.flatMap((start) => {
    const link = /(?: (?:xong|rồi|và))+ $/.exec(line.slice(0, start))?.[0];
    return link || isOneBreath
      ? [{ end: start - (link?.length ?? 1), start, isFullStop: false }]
      : [];
  });
  return [...pauses, ...afterDates, ...beforeNames].sort((a, b) => a.end - b.end);
}

/** Splits a line that gives work to several people, or several dated sentences. */
export const tasksIn = remembered(split);

function split(line: string, context: QuickContext): string[] {
  if (line.length > LONGEST_PARAGRAPH || line.split(" ").length < 7) return [line];
  const parts: string[] = [];
  let from = 0;
  for (const { end, start, isFullStop } of breaksIn(line, context).slice(0, MOST_BREAKS)) {
    const done = line.slice(from, end);
    const next = line.slice(start).replace(LINK, "");
    if (end <= from || OBJECT_NEXT.test(done) || done.lastIndexOf("(") > done.lastIndexOf(")"))
      continue;
    const isOwnSentence = isFullStop && beginsWithVerb(next) && next.split(/[.;]/)[0]!.length > 12;
    if (!isOwnSentence && !beginsTask(next, context)) continue;
    const { task, doubts } = readLine(done, context);
    const hasPerson =
      task.assigneeId !== undefined || doubts.some(({ reason }) => !reason.startsWith("maybe"));
    const following = isOwnSentence
      ? readLine(next.split(/[.;] /)[0] ?? "", context).task
      : undefined;
    const isWhole = following
      ? following.title.includes(" ") &&
        ((task.due && following.due) || (hasPerson && following.assigneeId))
      : hasPerson || isFullStop;
    if (!isWhole || !task.title.includes(" ")) continue;
    parts.push(done);
    from = line.length - next.length;
  }
  return [...parts, line.slice(from)];
}
