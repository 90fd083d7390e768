import { addDays, addMonths, type Day } from "../days";
import { NUMBER, readNumber } from "./numbers";
import { finder, only, type Span } from "./phrases";

/** A stretch of time with no dates: "6 tháng", "một năm rưỡi", "a few weeks". */
export interface Length {
  count: number;
  unit: "day" | "week" | "month" | "year";
}

const UNITS = [
  ["day", "ngày|days?"],
  ["week", "tuần|weeks?"],
  ["month", "tháng|months?"],
  ["year", "năm|years?"],
] as const;
const ROUGH = [
  [0.5, "nửa|half an?"],
  [1, "cả|hơn|an?|the last|(?:the )?past"],
  [2, "vài|mấy|(?:a )?few|(?:a )?couple of"],
  [3, "several"],
  [18, "eighteen"],
] as const;
const anyOf = (table: readonly (readonly [unknown, string])[]): string =>
  table.map(([, words]) => words).join("|");

const find = finder<undefined, Length>([
  [
    `(${NUMBER}|${anyOf(ROUGH)}) (${anyOf(UNITS)})( rưỡi)?`,
    ([amount = "", word = "", half]) => {
      const whole = ROUGH.find(([, words]) => only(words).test(amount))?.[0] ?? readNumber(amount);
      const [unit] = UNITS.find(([, words]) => only(words).test(word)) ?? [];
      if (!whole || !unit) return undefined;
      const count = whole + (half ? 0.5 : 0);
      return unit === "year" && count % 1 ? { count: count * 12, unit: "month" } : { count, unit };
    },
  ],
]);

export const findLengths = (text: string): (Span & Length)[] => find(text, undefined);

export function lengthBefore(day: Day, { count, unit }: Length): Day {
  if (unit === "day" || unit === "week")
    return addDays(day, -Math.round(count * (unit === "week" ? 7 : 1)));
  const months = count * (unit === "year" ? 12 : 1);
  return addDays(addMonths(day, -Math.floor(months)), -Math.round((months % 1) * 30));
}
