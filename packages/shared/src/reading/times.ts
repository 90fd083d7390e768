import type { ClockTime } from "../family/clock";
import { PART_OF_DAY } from "./calendarWords";
import { readNumber, SPOKEN } from "./numbers";
import { finder, phrase, type Span, tidy } from "./phrases";

export type PartOfDay = "morning" | "noon" | "afternoon" | "evening";

/** The hours that each word covers in everyday speech. They overlap, as "chiều" and "tối" do. */
export const HOURS: Record<PartOfDay, [from: ClockTime, to: ClockTime]> = {
  morning: ["00:00", "12:00"],
  noon: ["10:30", "14:00"],
  afternoon: ["12:00", "18:00"],
  evening: ["17:00", "24:00"],
};

const PART_WORDS = [
  ["morning", phrase("sáng|morning")],
  ["noon", phrase("trưa|noon|lunchtime")],
  ["afternoon", phrase("chiều|afternoon")],
  ["evening", phrase("tối|đêm|evening|tonight|night")],
] as const;

/** The first part of the day that these words name. Without accents, "tôi" would be one. */
export function partOfDay(words: string): PartOfDay | undefined {
  return PART_WORDS.find(([, named]) => named.test(words))?.[0];
}

/** A time as written, before its half of the day is settled. */
export interface FoundTime extends Span {
  hour: number;
  minute: number;
  part?: PartOfDay;
  /** "05:00" and "5am" need no part of the day. */
  isExact: boolean;
}

type Written = Omit<FoundTime, keyof Span>;

function written([hours = "", minutes = "", suffix = ""]: string[]): Written | undefined {
  const hour = readNumber(hours) ?? 24;
  const minute = /^r/i.test(minutes) ? 30 : (readNumber(minutes) ?? 60);
  if (hour > 23 || minute > 59) return undefined;
  if (/^[ap]\.?m/i.test(suffix)) {
    return { hour: (hour % 12) + (/^p/i.test(suffix) ? 12 : 0), minute, isExact: true };
  }
  return { hour, minute, part: partOfDay(suffix), isExact: hours.startsWith("0") };
}

const SUFFIX = `(?: ?([ap]\\.?m|(?<= )(?:${PART_OF_DAY})))?`;
const find = finder<undefined, Written>([
  [
    `(?<![\\d][.,/:])(\\d\\d?)(?:h|[g:](?=\\d\\d))([0-5]\\d|(?: )rưỡi)?(?:p|ph|'| phút|:00)?${SUFFIX}`,
    ([hours = "", minutes = "", suffix = ""]) => written([hours, minutes.trim(), suffix]),
  ],
  [
    `(\\d\\d?|${SPOKEN}) ?giờ(?: (rưỡi|[0-5]\\d(?![/.-]\\d)|(?:${SPOKEN})(?= phút))(?: phút)?)?${SUFFIX}`,
    written,
  ],
  [`(\\d\\d?|${SPOKEN}) (rưỡi) (${PART_OF_DAY})`, written],
  [`(\\d\\d?)g() (${PART_OF_DAY})`, written],
  ["(\\d\\d?)(?:\\.([0-5]\\d))? ?([ap]\\.?m)", written],
]);

/** "17h", "7g30", "3 giờ rưỡi chiều", "15:00", "3pm". "8h" may also be a length of time. */
export function findTimes(text: string): FoundTime[] {
  return find(text, undefined);
}

/** Undefined where the half of the day is unclear: "2h" alone, or "12h tối". */
export function clockTime(found: FoundTime, partNearby?: PartOfDay): ClockTime | undefined {
  const { hour, minute, isExact, part = partNearby } = found;
  const isLate =
    !isExact && (part === "afternoon" || part === "evening" || (part === "noon" && hour < 3));
  const isUnclear = hour === 12 ? part === "morning" || part === "evening" : hour <= 6 && !part;
  if (isUnclear && !isExact) return undefined;
  return [isLate && hour < 12 ? hour + 12 : hour, minute]
    .map((n) => String(n).padStart(2, "0"))
    .join(":");
}

/** The time in a cell or field, if it holds exactly one. */
export function readTime(cell: string): ClockTime | undefined {
  const [found, other] = findTimes(tidy(cell));
  return found && !other ? clockTime(found, partOfDay(cell)) : undefined;
}
