import { beginning, only, pattern, phrase } from "../../reading/phrases";
import { fold } from "../../text";
import { CHATTER, isKnown, NO_LESSON, STARTS_KNOWN } from "./vocabulary";

const MAX_SUBJECT_WORDS = 7;
const MAX_ROW_WORDS = 60;

const TITLE =
  "(?:(?<!chào )cô|thầy|gv(?:bm|cn|nn)?|giáo viên|mrs?|ms|miss|teacher)(?![\\p{L}])|(?:c|t|th)\\.";
const TEACHER_OR_ROOM = pattern(`^(?:${TITLE}|phòng|room|sân|p\\.? ?[a-z]?\\d|[a-z]\\d{2,3}$)`);
const TITLED_END = pattern(`(?: với)? (?:${TITLE}|phòng |p\\. ?\\d).*$`);
/** Subjects that are written in two parts with a dash. */
const FIRST_HALF = only(
  "(?:lịch )?sử|ls|khtn|khxh|hđtn|tn|nghệ thuật|nt|gdqp|qp|(?:gd)?kt|hoạt động trải nghiệm|lsđl|ls&đl",
);
const FULL_NAME = beginning(
  "nguyễn|trần|lê|phạm|hoàng|huỳnh|phan|vũ|đặng|bùi|đỗ|hồ|ngô|dương|\\p{L}+ thị",
);
const ASIDE = beginning("kiểm tra|kt|thi|cả lớp");
const POLITE_END = pattern("(?: (?:nhé|nha|nhen|ạ|nhá))+(?: (?:các|cả|mọi|phụ|bố|ba|anh) .*)?$");
const LEAD_IN = pattern(
  "^(?:(?:các (?:con|em)|con|lớp mình|lớp) )?(?:(?:sẽ )?học(?: bù)?(?! vần| (?:kỳ|kì))|có|gồm|là|cả ngày)(?: cả ngày)?(?: các)?(?: môn)?:? |^môn:? ",
);

export function isTeacherOrRoom(text: string): boolean {
  return TEACHER_OR_ROOM.test(text) && !isKnown(text);
}

const isName = (text: string): boolean =>
  /^(?:\p{Lu}(?:\p{Ll}+|\.) ?)+\p{Lu}?\d?$/u.test(text) && !isKnown(text);

export const withoutLeadIn = (text: string): string => text.replace(LEAD_IN, "");

/** The subject of one cell or list item, without its teacher and room. Empty where it has none. */
export function subjectIn(cell: string): string {
  const lines = cell.trim().split(/\s*\n\s*/);
  const isWrapped =
    lines.length > 1 && !isKnown(lines[0] ?? "") && isKnown(lines.slice(0, 2).join(" "));
  let text = lines
    .slice(0, isWrapped ? 2 : 1)
    .join(" ")
    .replace(/ ?[([]([^()[\]]*)[)\]]/g, (whole, inner: string) =>
      /^[\s@amp-]*$/.test(inner) ||
      isTeacherOrRoom(inner) ||
      /^[ct] \p{L}/iu.test(inner) ||
      isName(inner) ||
      CHATTER.test(inner) ||
      ASIDE.test(inner)
        ? ""
        : whole,
    )
    .replace(/@[ap]m/g, "")
    .replace(/^[\s:.,;•*+>-]+|[\s:.,;!…-]+$/g, "")
    .replace(POLITE_END, "");
  if (!isKnown(text)) {
    const cuts = Array.from(text.matchAll(/ ?[-–_/:,] ?/g), ({ 0: mark, index }) => [
      text.slice(0, index),
      text.slice(index + mark.length),
    ]);
    const [head = "", tail = ""] =
      cuts.filter(([start = ""]) => isKnown(start)).at(-1) ?? cuts[0] ?? [];
    const isOneName = FIRST_HALF.test(head) && STARTS_KNOWN.test(tail);
    if (
      !isOneName &&
      (isKnown(head) || isTeacherOrRoom(tail) || (/ [-–] /.test(text) && isName(tail)))
    )
      text = head;
  }
  if (!isKnown(text)) text = text.replace(TITLED_END, "").replace(/[\s–-]+$/, "");
  return NO_LESSON.test(text) || !/\p{L}/u.test(text) ? "" : text;
}

/** Whether this could be a subject, and not a piece of the message around the timetable. */
export function isPlausible(subject: string): boolean {
  if (isKnown(subject)) return true;
  const isShort = subject.length <= 60 && subject.split(" ").length <= MAX_SUBJECT_WORDS;
  return (
    isShort &&
    !CHATTER.test(subject) &&
    !isTeacherOrRoom(subject) &&
    !FULL_NAME.test(subject) &&
    !/\d{4}|[:?]/.test(subject)
  );
}

const startsUpper = (word: string): boolean => /^\p{Lu}/u.test(word);
/** With a capital on the second word, these are more often two subjects than one. */
const TWO_AT_HEART = phrase("anh văn|lịch sử địa|toán (?:đại|hình|tiếng anh|ta)");
const CLUB = beginning("clb|câu lạc bộ|chuyên đề|ôn|luyện|tiếng");

/** How unlikely it is that these words are exactly one subject. */
function costOf(words: string[], hasCapitals: boolean): number {
  const text = words.join(" ");
  if (NO_LESSON.test(text)) return 1;
  if (isKnown(text.replace(/ (?:x ?\d|\([^()]*\))$/i, ""))) {
    const mayBeTwo =
      TWO_AT_HEART.test(text) &&
      (!hasCapitals || (words.slice(1).some(startsUpper) && !/^\S+ tiếng/.test(text)));
    return mayBeTwo ? 2.2 : hasCapitals && !startsUpper(text) ? 4 : 1;
  }
  // A photo often gets an accent wrong.
  if (isKnown(fold(text)) && startsUpper(text)) return 1.6;
  if (words.some((word) => NO_LESSON.test(word))) return Infinity;
  const capitals = words.slice(CLUB.test(text) ? 2 : 1).filter(startsUpper).length;
  const hidden = words.slice(1).filter((word) => startsUpper(word) && isKnown(word)).length;
  return (
    1 +
    words.length * 1.5 +
    capitals * 0.5 +
    hidden +
    (hasCapitals && !startsUpper(text) ? 3 : 0) -
    (CLUB.test(text) && words.length > 1 ? 2.5 : 0)
  );
}

const TITLED_NAME = pattern(`(?: ?[-–])? (?:${TITLE}) ?\\p{L}+`, "g");

/** Subjects with only spaces between them, as a photo gives a row. `count` is how many it should hold. */
export function splitRow(row: string, count?: number): string[] {
  const words =
    row
      .replace(TITLED_NAME, (found) =>
        !/^ ?[-–]/.test(found) && isKnown(found.trim()) ? found : "",
      )
      .match(/\S+?(?: ?\([^()]*\)| x ?\d)*(?= |$)/g)
      ?.slice(0, MAX_ROW_WORDS)
      .map((word) => word.replace(/(?<=\p{L})[-_](\p{Lu}[\p{L}.]*\p{Ll})$/u, "")) ?? [];
  const hasCapitals = words.filter(startsUpper).length > 1;
  // The cheapest split of the first so many words into each number of subjects.
  const best: { cost: number; cells: string[] }[][] = [[{ cost: 0, cells: [] }]];
  for (let end = 1; end <= words.length; end++) {
    const splits: (typeof best)[number] = (best[end] = []);
    for (let start = Math.max(0, end - MAX_SUBJECT_WORDS); start < end; start++) {
      const piece = words.slice(start, end);
      const price = costOf(piece, hasCapitals);
      best[start]?.forEach(({ cost, cells }, size) => {
        if (cost + price < (splits[size + 1]?.cost ?? Infinity))
          splits[size + 1] = { cost: cost + price, cells: [...cells, piece.join(" ")] };
      });
    }
  }
  const handicap = ({ length }: string[]): number =>
    count === undefined || length === count ? 0 : length > count ? 50 : 1.5;
  const [cheapest] = (best[words.length] ?? [])
    .filter(Boolean)
    .sort((a, b) => a.cost + handicap(a.cells) - b.cost - handicap(b.cells));
  return cheapest?.cells ?? [];
}

function isOneSubject(before: string, after: string): boolean {
  const [ends, starts] = [before.trim().split(" "), after.trim().split(" ")];
  return [1, 2, 3].some((back) =>
    [1, 2, 3].some((ahead) => {
      const halves = [ends.slice(-back).join(" "), starts.slice(0, ahead).join(" ")];
      return isKnown(halves.join(" ")) && !halves.every(isKnown);
    }),
  );
}

/** Joins the lines between which a narrow cell or page broke a subject's name. */
export function unwrapped(lines: readonly string[]): string[] {
  const joined: string[] = [];
  for (const line of lines) {
    const last = joined.at(-1) ?? "";
    const continues =
      /^\p{Ll}/u.test(line) && !(last + line).includes("\t") && isOneSubject(last, line);
    joined.push(continues ? `${joined.pop()?.trimEnd()} ${line}` : line);
  }
  return joined;
}
