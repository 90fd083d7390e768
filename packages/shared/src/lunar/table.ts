import { addDays, type Day } from "../days";

export const FIRST_YEAR = 1968;
export const LAST_YEAR = 2100;
export const FIRST_DAY: Day = "1968-01-29";
export const LAST_DAY: Day = "2101-01-28";

/**
 * The Vietnamese lunar years, computed from new moons and solar terms at UTC+7 with Don Cross's
 * astronomy-engine; months.fixture.csv lists them month by month. Each is a number in base 36: bit
 * n is set when its nth month has 30 days, and the bits from 13 up hold the month that repeats.
 */
const YEARS = [
  "19az 012j 0295 107m 028i 0279 0uh7 0219 1inf 00j1 014d 146i 02p5 02oi 0v1h 02lh 021h 0gq5 00xi",
  "19dh 01cl 02x5 11n6 02vm 02li 0l06 021j 1is6 012i 028l 103t 01ft 01ar 0tgr 010r 021n 0guy 012i",
  "1ahx 02at 02mh 10ut 0239 010t 0re5 0245 1p62 015e 02p1 17pm 02tm 02hi 0u9a 011y 0245 0gxe 01ci",
  "14th 01et 018r 0y3b 00x7 0123 0l3u 0296 224y 02aa 0279 174b 0219 00x9 0xgb 014d 02ay 0i1e 02oi",
  "1e05 02lh 021h 0zot 00xi 01bp 0lnu 02x6 1hg2 02vn 02li 13yu 021n 0122 0rf9 028l 01fu 0lub 0237",
  "1cff 010r 023f 0ztm 012i 0291 0tvu 02mi 1jth 02hh 01t9 1419 0245 014a 0rl1 02w5 02mi 0oph 02hi",
  "1d92 011y 0245 0zw4 01ck 02w5 0s5m 01aj 1imv 00x7 01uj 142i 0296 01g4 0tut 0285 022z 0gtn 00x9",
].join(" ");

export interface LunarMonth {
  year: number;
  month: number;
  leap: boolean;
  start: Day;
  length: number;
}

const codes = YEARS.split(" ").map((code) => parseInt(code, 36));
const decoded = new Map<number, LunarMonth[]>();

function monthLengths(code: number): number[] {
  return Array.from({ length: code >> 13 ? 13 : 12 }, (_, index) => 29 + ((code >> index) & 1));
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

/** Empty for a year outside the table. */
export function monthsOf(year: number): LunarMonth[] {
  const code = codes[year - FIRST_YEAR];
  if (code === undefined) return [];
  let months = decoded.get(year);
  if (!months) {
    const newYear = sum(codes.slice(0, year - FIRST_YEAR).flatMap(monthLengths));
    const repeated = code >> 13 || Infinity;
    months = monthLengths(code).map((length, index, lengths) => ({
      year,
      month: index < repeated ? index + 1 : index,
      leap: index === repeated,
      start: addDays(FIRST_DAY, newYear + sum(lengths.slice(0, index))),
      length,
    }));
    decoded.set(year, months);
  }
  return months;
}
