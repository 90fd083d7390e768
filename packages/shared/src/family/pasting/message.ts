/** A timetable written as lines: labels say when, and the subjects after them fill the periods in turn. */
import { readWeekday, WEEKDAY } from "../../reading/calendarWords";
import { pattern, phrase } from "../../reading/phrases";
import type { Part } from "../periods";
import {
  DAY,
  PART,
  partIn,
  partInTitle,
  type PastedLesson,
  PERIOD_WORD,
  PERIODS,
  periodsIn,
} from "./labels";
import { type Item, itemsIn } from "./lists";
import { respelled, withDaysFirst } from "./respelling";
import { withoutLeadIn } from "./subjects";
import { CHATTER, isKnown, NOTES } from "./vocabulary";

const END = "(?![\\p{L}\\p{N}])";
const MORE_DAYS = `(?: ?(?:[,&+/]|và) ?(?:${DAY}|[2-7](?! ?[.)]? ?\\p{L}))${END})*`;
const LEADING = {
  // Unless something is said of it, "CN" is Công nghệ and not Sunday.
  days: pattern(`^(?!cn ?(?:[,;(–-]|$))(?:ngày )?(?:${DAY})${END}${MORE_DAYS}`),
  part: pattern(`^(?:(?:${PART})${END}|(?:[sc]|am|pm)(?= ?[:)]))`),
  time: /^@[ap]m/,
  periods: pattern(`^(?:(?:${PERIOD_WORD}) ?${PERIODS}${END}|${PERIODS}(?= ?[.):/\\t|]|$))`),
};
const NEXT_LABEL = pattern(
  `(?<![\\p{L}\\p{N}])(?:(?:${WEEKDAY}|${PART}|(?:${PERIOD_WORD}) ?\\d+)${END}|(?:${DAY}|[sc]|[ap]m) ?:|(?<![x×*] ?)(?<= )\\d[.)] ?(?=\\p{L})|@[ap]m)(?![^()]*\\))`,
);
const PART_AND_DAY = `(?:(?:${PART}) )?(?:${WEEKDAY})`;
/** Where a timetable begins in the middle of a sentence. */
const FIRST_DAY = pattern(
  `(?<![\\p{L}\\p{N}])(?:(?:${PART_AND_DAY}|t[2-7]) ?:|(?<=: )${PART_AND_DAY}|${PART_AND_DAY} (?:(?:${PART}) )?học (?!sinh))`,
);
const BULLET = /^[\s:.,;|•·*+>=#~_–—()[\]→-]+/;
const HAS_DAY = phrase(WEEKDAY);

class MessageReader {
  readonly lessons: PastedLesson[] = [];
  private days: number[] = [];
  private part: Part = "morning";
  /** From a heading above several days. */
  private usualPart: Part = "morning";
  /** A part of the day that stood alone, and may head the days that follow. */
  private heading?: Part;
  private periods?: number[];
  private readonly lastPeriods = new Map<string, number>();
  /** The last label had its lessons on its own line, so a line without one is likely chatter. */
  private isListClosed = false;
  private isInNotes = false;

  read(raw: string): void {
    let line = respelled(raw.replace(BULLET, "").trimEnd());
    if (!line) return;
    if (NOTES.test(line) && this.lessons.length > 0) this.isInNotes = true;
    if (!Object.values(LEADING).some((label) => label.test(line))) {
      const start = this.isInNotes ? -1 : line.search(FIRST_DAY);
      if (start < 0) return this.readUnlabelled(line);
      this.heading = partInTitle(line.slice(0, start)) ?? this.heading;
      line = line.slice(start);
    }
    const count = this.lessons.length;
    const isAdvice = this.isInNotes || (CHATTER.test(line) && !line.includes(":"));
    this.readLabelled(line, isAdvice);
    this.isListClosed = this.lessons.length > count;
  }

  private readUnlabelled(line: string): void {
    const items = this.isInNotes || HAS_DAY.test(line) ? [] : itemsIn(line);
    const known = items.filter(({ subject }) => isKnown(subject)).length;
    const isLessons =
      this.days.length > 0 &&
      (this.isListClosed ? known * 2 > items.length || items[0]?.isLunch : items.length > 0);
    if (isLessons) return this.place(items);
    this.heading = partInTitle(line) ?? this.heading;
    if (items.length === 0 && CHATTER.test(line)) this.isListClosed = this.lessons.length > 0;
  }

  private readLabelled(line: string, isAdvice: boolean): void {
    /** Named on this line, and not yet used by any lesson. */
    let part: Part | undefined;
    for (let rest = line; (rest = rest.replace(BULLET, ""));) {
      const [day, named, time, periods] = Object.values(LEADING).map(
        (label) => label.exec(rest)?.[0],
      );
      const days = rest !== line && /^cn(?! ?:)/i.test(rest) ? undefined : day;
      let used = days ?? named ?? time ?? periods;
      if (days) this.startDays(days, part);
      else if (named)
        this.startPart(
          (part = partIn(named) ?? "morning"),
          used === line.replace(/[\s:.*)-]+$|[ (]*@[ap]m.*$/, ""),
        );
      else if (time) this.part = time === "@pm" ? "afternoon" : this.part;
      else if (periods) this.periods = periodsIn(periods);
      if (!used) {
        const end = rest.slice(1).search(NEXT_LABEL) + 1;
        used = end > 0 ? rest.slice(0, end) : rest;
        if (!(isAdvice && this.lastPeriods.has(this.key()))) this.place(itemsIn(used));
        if (NOTES.test(used) || (CHATTER.test(withoutLeadIn(used)) && !FIRST_DAY.test(rest)))
          return;
        part = undefined;
      }
      rest = rest.slice(used.length);
    }
  }

  private startDays(label: string, part?: Part): void {
    const days = label
      .replace(/^ng[àa]y /i, "")
      .split(/ ?(?:[,&+/]|v[àa] ) ?/)
      .flatMap((name) => readWeekday(name) ?? readWeekday(`thứ ${name}`) ?? []);
    const startsOver = (days[0] ?? 0) <= (this.days[0] ?? 7);
    if (this.heading && startsOver) this.usualPart = this.heading;
    this.days = days;
    this.part = part ?? this.usualPart;
    this.heading = this.periods = undefined;
  }

  private startPart(part: Part, standsAlone: boolean): void {
    this.part = part;
    this.periods = undefined;
    if (standsAlone) [this.heading, this.isInNotes] = [part, false];
  }

  private isTaken(period: number): boolean {
    return this.lessons.some(
      (each) => each.weekday === this.days[0] && each.part === this.part && each.period === period,
    );
  }

  private key(): string {
    return `${this.days[0]} ${this.part}`;
  }

  private place(items: readonly Item[]): void {
    if (items.length > 0) this.heading = undefined;
    const given = this.periods;
    // One period holds one lesson; what follows it on the line is its teacher or room.
    const wanted =
      given?.length === 1
        ? items.filter((item, index) => index === 0 || isKnown(item.subject))
        : items;
    for (const [index, { subject, count, periods: own, isLunch }] of wanted.entries()) {
      if (isLunch) this.part = "afternoon";
      const named =
        own ?? (index > 0 || !given ? undefined : wanted.length > 1 ? given.slice(0, 1) : given);
      const last = this.lastPeriods.get(this.key()) ?? 0;
      // Numbers that start again are the afternoon's.
      if (named?.[0] === 1 && !own && this.isTaken(1)) this.part = "afternoon";
      const first = named?.[0] ?? last + 1;
      const periods =
        named && named.length > 1 ? named : Array.from({ length: count }, (_, n) => first + n);
      for (const period of periods) {
        this.lastPeriods.set(this.key(), period);
        if (subject)
          this.lessons.push(
            ...this.days.map((weekday) => ({ weekday, part: this.part, period, subject })),
          );
      }
      this.periods = undefined;
    }
  }
}

export function readMessage(lines: readonly string[]): PastedLesson[] {
  const reader = new MessageReader();
  for (const line of withDaysFirst(lines)) reader.read(line);
  return reader.lessons;
}
