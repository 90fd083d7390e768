import { type Day, daysBetween, weekdayOf } from "../../days";
import type { Locale } from "../../locale";
import { type Period, periodFrom } from "../../reading/periods";
import { capitalised } from "../../reading/phrases";
import type { PartOfDay } from "../../reading/times";
import { quarterOf } from "../../report/periods";
import type { Reference } from "../records";
import { counted } from "../replyStyles";
import type { Setting } from "./query";

type Maybe = string | number | null | undefined | false;

export const sentence = (...parts: Maybe[]): string => capitalised(parts.filter(Boolean).join(" "));
export const facts = (...parts: Maybe[]): string => parts.filter(Boolean).join(", ");
export const unique = (texts: Maybe[]): string[] =>
  [...new Set(texts)].filter((text) => !!text) as string[];

/** "7:30" for "07:30". */
export const clock = (time: string): string => time.replace(/^0/, "");

export const NOTE_LENGTH = 200;
export const note = (text: string | null | undefined): string | null | undefined =>
  text && `“${text.replace(/\s+/g, " ").slice(0, NOTE_LENGTH)}”`;

export function refTo(type: string, id: string, field: string, text: string): Reference {
  return { type, id, evidence: [{ field, text }] };
}

const WEEKDAYS = {
  vi: ["thứ Hai", "thứ Ba", "thứ Tư", "thứ Năm", "thứ Sáu", "thứ Bảy", "Chủ nhật"],
  en: ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"],
};
const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );
const NEAR_DAYS = {
  vi: ["hôm qua", "hôm nay", "ngày mai"],
  en: ["yesterday", "today", "tomorrow"],
};
const PARTS = { morning: "sáng", noon: "trưa", afternoon: "chiều", evening: "tối" };
const UNITS = { weekend: "cuối tuần", week: "tuần", month: "tháng", quarter: "quý", year: "năm" };

/** Says dates and periods as a person would, in one language and as of one day. */
export class Wording {
  readonly locale: Locale;
  private readonly today: Day;

  constructor({ locale, today }: Pick<Setting, "locale" | "today">) {
    this.locale = locale;
    this.today = today;
  }

  say(en: string, vi: string): string {
    return this.locale === "vi" ? vi : en;
  }

  weekday(number: number): string {
    return WEEKDAYS[this.locale][number - 1] ?? "";
  }

  date(day: Day): string {
    const [year = 0, month = 0, date = 0] = day.split("-").map(Number);
    const isFar = Math.abs(daysBetween(this.today, day)) > 180;
    return this.say(
      `${date} ${MONTHS[month - 1]}${isFar ? ` ${year}` : ""}`,
      `${date}/${month}${isFar ? `/${year}` : ""}`,
    );
  }

  /** "ngày mai 7/1", "thứ Sáu 8/1". */
  day(day: Day): string {
    return `${NEAR_DAYS[this.locale][daysBetween(this.today, day) + 1] ?? this.weekday(weekdayOf(day))} ${this.date(day)}`;
  }

  /** The day with its distance from today. */
  countdown(day: Day): string {
    const left = daysBetween(this.today, day);
    if (left === 0) return this.day(day);
    const distance =
      left > 0
        ? this.say(`in ${counted(left, "day")}`, `còn ${left} ngày`)
        : this.say(`${counted(-left, "day")} ago`, `${-left} ngày trước`);
    return `${this.day(day)} (${distance})`;
  }

  period(period: Period | undefined, part?: PartOfDay): string | undefined {
    if (!period) return part && this.say(`in the ${part}`, `buổi ${PARTS[part]}`);
    const { unit, from, to } = period;
    if (unit === "day") return this.dayWithPart(from, part);
    const name =
      unit === "days"
        ? this.say(
            `from ${this.date(from)} to ${this.date(to)}`,
            `từ ${this.date(from)} đến ${this.date(to)}`,
          )
        : this.wholeUnit(period, unit);
    return facts(name, this.period(undefined, part));
  }

  private dayWithPart(day: Day, part?: PartOfDay): string {
    const near = daysBetween(this.today, day) + 1;
    const name = NEAR_DAYS[this.locale][near] ?? this.say(`on ${this.day(day)}`, this.day(day));
    if (!part) return name;
    return this.say(
      day === this.today ? `this ${part}` : `${name} ${part}`,
      `${PARTS[part]} ${["qua", "nay", "mai"][near] ?? name}`,
    );
  }

  private wholeUnit({ from, to }: Period, unit: keyof typeof UNITS): string {
    const whole = periodFrom(from, unit);
    if (whole.from !== from || whole.to !== to)
      return this.period({ from, to, unit: "days" }) ?? "";
    const near = [-1, 0, 1].findIndex((count) => periodFrom(this.today, unit, count).from === from);
    if (near >= 0)
      return this.say(
        `${["last", "this", "next"][near]} ${unit}`,
        `${UNITS[unit]} ${["trước", unit === "year" ? "nay" : "này", "sau"][near]}`,
      );
    const [year, month] = [from.slice(0, 4), Number(from.slice(5, 7))];
    if (unit === "month")
      return this.say(`in ${MONTHS[month - 1]} ${year}`, `tháng ${month}/${year}`);
    if (unit === "quarter")
      return this.say(`in Q${quarterOf(from)} ${year}`, `quý ${quarterOf(from)}/${year}`);
    return unit === "year"
      ? this.say(`in ${year}`, `năm ${year}`)
      : (this.period({ from, to, unit: "days" }) ?? "");
  }

  /** A colon before a list, and a full stop otherwise. */
  headline(count: number, en: Maybe[], vi: Maybe[]): string {
    return sentence(...(this.locale === "vi" ? vi : en)) + (count > 0 ? ":" : ".");
  }
}
