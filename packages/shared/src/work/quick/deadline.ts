import type { Day } from "../../days";
import { readClosingDate, withoutLeadIn } from "./dates";
import { ending, PART_OF_DAY, pattern } from "./patterns";

export interface Deadline {
  rest: string;
  due: Day;
  /** `HH:mm` */
  time?: string;
}

/** What a request in a chat ends with, after its date. */
const COURTESY = pattern(
  "(?:,? (?:nhé|nhá|nha|nhen|ạ|(?:giúp|giùm|dùm) (?:anh|chị|em|mình|tôi)|please|pls|thanks)" +
    "(?: (?:anh|chị|em|mọi người|cả nhà))?){1,3}$",
);
const CLOSING_MARKS = /(?:[ .,;!]|\p{Extended_Pictographic}|\p{Emoji_Modifier}|\ufe0f){1,20}$/u;

const CLOCK = ending(
  "(?:(?:lúc|at) )?(\\d\\d?)(?:(?:h| giờ ?|[g:](?=\\d))([0-5]\\d)?(?:p| phút)?|(?= ?[ap]m))" +
    `(?: ?([ap]m)| (?:${PART_OF_DAY}))?`,
);
/** After these, a time is one end of a span, or a length of time. */
const NOT_A_MOMENT = ending("(?:từ|mỗi|thêm|trong|from|for|\\d\\S*(?: giờ)? (?:-|–|đến|tới|to)) ");
const MORNING = pattern("(?:^| )sáng(?= |$)");
const NOON = pattern("(?:^| )trưa(?= |$)");
const AFTERNOON = pattern("(?:^| )(?:chiều|tối|tonight)(?= |$)");

/** `words` are the whole deadline's, which may name the part of the day. */
function timeOf([, hours = "", minutes = "00", half]: string[], words: string): string | undefined {
  const hour = Number(hours);
  const isLate = half ? /p/i.test(half) : AFTERNOON.test(words) || (NOON.test(words) && hour < 3);
  const isEarly = half ? !isLate : MORNING.test(words);
  // "2h" could be either half of the day, and "12h tối" either of two days.
  const isUnclear =
    hour === 12 ? isEarly || (isLate && !half) : /^[1-6]$/.test(hours) && !isLate && !isEarly;
  if (hour > 23 || isUnclear) return undefined;
  return `${String(isLate && hour < 12 ? hour + 12 : hour).padStart(2, "0")}:${minutes}`;
}

function closingClock(text: string): { before: string; parts: string[] } | undefined {
  const match = CLOCK.exec(text.replace(/[ ,]+$/, ""));
  const before = text.slice(0, match?.index);
  if (!match || NOT_A_MOMENT.test(before)) return undefined;
  return { before: withoutLeadIn(before), parts: match };
}

/** Splits off the date that ends a text, and with `readsTime` the time on either side of it. */
export function readDeadline(line: string, today: Day, readsTime: boolean): Deadline | undefined {
  const text = line.replace(CLOSING_MARKS, "").replace(COURTESY, "");
  const last = closingClock(text);
  const dated = readClosingDate(last?.before ?? text, today);
  if (!dated) return undefined;
  const clock = last ?? closingClock(dated.rest);
  const rest = last || !clock ? dated.rest : clock.before;
  const time = clock && readsTime ? timeOf(clock.parts, text.slice(rest.length)) : undefined;
  if (time) return { rest, due: dated.due, time };
  if (!last) return dated;
  // The time stays in the title, and needs its part of the day.
  const part = text.slice(rest.length, last.before.length).match(pattern(PART_OF_DAY)) ?? [];
  return {
    ...dated,
    rest: [rest.trim(), text.slice(last.before.length), ...part].join(" ").trim(),
  };
}
