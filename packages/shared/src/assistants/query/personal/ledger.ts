import { formatVnd } from "../../../money/format";
import { monthOf } from "../../../money/totals";
import type { Period } from "../../../reading/periods";
import type { Item } from "../../replyStyles";
import type { Sent } from "../../sentRecords";
import { isIn, matching, type Term, wordsOf } from "../matching";
import { groupBy, sortedBy } from "../measure";
import type { Query } from "../query";
import { isWithin } from "../when";
import { facts, NOTE_LENGTH, refTo, sentence, unique, Wording } from "../wording";
import type { PersonalIndex } from "./personalIndex";

export type Entry = Sent<"transactions">;

export const sumOf = (entries: Entry[]): number =>
  entries.reduce((sum, { amountMinor }) => sum + amountMinor, 0);

/** A category's name means the whole category; other words mean the entries that say them. */
function named(
  about: Term[] | undefined,
  { money }: PersonalIndex,
): { entries: Entry[]; label?: string } {
  if (!about) return { entries: matching(about, money) };
  const things = groupBy(about, ({ thing }) => String(thing)).map(([, terms]) => {
    const typed = terms.flatMap(({ spellings }) => spellings[0] ?? []);
    const spellings = terms.length === 1 ? (terms[0]?.spellings ?? []) : [typed];
    const whole = money
      .filter(({ rest }) => spellings.some((words) => rest.is(words)))
      .map(({ item }) => item);
    const inNotes = money.filter(({ name }) => terms.every((term) => isIn(name, term)));
    if (whole.length > 0)
      return { entries: whole, label: unique(whole.map(({ category }) => category)).join(", ") };
    return {
      entries: matching(terms, inNotes.length > 0 ? inNotes : money),
      label: `“${wordsOf(terms)}”`,
    };
  });
  return {
    entries: [...new Set(things.flatMap(({ entries }) => entries))],
    label: things.map(({ label }) => label).join(", "),
  };
}

/** Says sums of one kind of entry, in one language. */
export class Ledger {
  readonly words: Wording;
  readonly label?: string;
  readonly without?: string;
  private readonly entries: Entry[];
  private readonly isIncome: boolean;

  constructor(query: Query, index: PersonalIndex) {
    const { entries, label } = named(query.about, index);
    const { above = 0, below = Infinity, subject } = query;
    this.words = new Wording(index);
    this.label = label;
    this.isIncome = subject === "income";
    const left = query.except && named(query.except, index);
    this.without =
      left?.label && this.words.say(`apart from ${left.label}`, `không tính ${left.label}`);
    const leftOut = new Set(left?.entries);
    this.entries = entries
      .filter((entry) => !leftOut.has(entry))
      .filter(
        ({ kind, amountMinor }) =>
          (subject === "balance" || (kind === "income") === this.isIncome) &&
          amountMinor >= above &&
          amountMinor <= below,
      );
  }

  within(period: Period | undefined): Entry[] {
    return period ? this.entries.filter(({ date }) => isWithin(period, date)) : this.entries;
  }

  vnd(amount: number): string {
    return formatVnd(amount, this.words.locale);
  }

  when(period: Period | undefined): string {
    return this.words.period(period) ?? this.words.say("in all", "từ trước đến nay");
  }

  /** "Tháng này bạn chi 1.500.000 ₫ cho Ăn uống". */
  total(amount: number, period: Period | undefined): string {
    const { words, label, isIncome } = this;
    return words.say(
      sentence(
        "you",
        isIncome ? "received" : "spent",
        this.vnd(amount),
        label && `${isIncome ? "from" : "on"} ${label}`,
        this.when(period),
      ),
      sentence(
        this.when(period),
        "bạn",
        isIncome ? "thu" : "chi",
        this.vnd(amount),
        label && `${isIncome ? "từ" : "cho"} ${label}`,
      ),
    );
  }

  line({ id, date, category, note, amountMinor }: Entry): Item {
    const title = note?.replace(/\s+/g, " ").slice(0, NOTE_LENGTH) ?? category;
    return {
      text: `${title}: ${facts(this.vnd(amountMinor), this.words.day(date), note && category)}`,
      ref: refTo("transactions", id, "note", title),
    };
  }

  /** Sums by category, day or month, the largest first. */
  groups(entries: Entry[], by: Query["by"]): { name: string; sum: number; entries: Entry[] }[] {
    const groups = groupBy(entries, ({ date, category }) =>
      by === "day" ? date : by === "month" ? monthOf(date) : category,
    );
    const nameOf = (key: string): string =>
      by === "day"
        ? this.words.day(key)
        : by === "month"
          ? this.words.say(
              `${key.slice(5)}/${key.slice(0, 4)}`,
              `tháng ${Number(key.slice(5))}/${key.slice(0, 4)}`,
            )
          : key;
    return sortedBy(
      groups.map(([key, own]) => ({ name: sentence(nameOf(key)), sum: sumOf(own), entries: own })),
      ({ sum }) => -sum,
    );
  }
}
