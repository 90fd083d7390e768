import { daysBetween } from "../../../days";
import { formatVnd } from "../../../money/format";
import { monthOf, totalsOf } from "../../../money/totals";
import { type Period, periodFrom } from "../../../reading/periods";
import { counted, type Item, MOST_ITEMS } from "../../replyStyles";
import type { Sent } from "../../sentRecords";
import { highest, isIn, matching, type Term, wordsOf } from "../matching";
import { groupBy, sortedBy } from "../measure";
import type { Answer, Query } from "../query";
import { isWithin, shifted } from "../when";
import { facts, NOTE_LENGTH, refTo, sentence, unique, Wording } from "../wording";
import type { PersonalIndex } from "./personalIndex";

type Entry = Sent<"transactions">;

const sumOf = (entries: Entry[]): number =>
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
class Ledger {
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

function balance(ledger: Ledger, period: Period): string {
  const { income, expense, balance: left } = totalsOf(ledger.within(period));
  const [when, taken, spent, rest] = [
    ledger.when(period),
    ledger.vnd(income),
    ledger.vnd(expense),
    ledger.vnd(Math.abs(left)),
  ];
  return ledger.words.say(
    sentence(
      `${when} you received ${taken} and spent ${spent}:`,
      rest,
      left < 0 ? "short" : "left",
    ),
    sentence(`${when} bạn thu ${taken}, chi ${spent},`, left < 0 ? "thiếu" : "còn dư", rest),
  );
}

function comparison(query: Query, ledger: Ledger, thisMonth: Period, index: PersonalIndex): Answer {
  const { period = thisMonth, subject } = query;
  const current = period.unit === "days" ? period : periodFrom(index.today, period.unit);
  const other = query.versus ?? (period.from === current.from ? shifted(period, -1) : current);
  const [earlier, later] = sortedBy([period, other], ({ from }) => from) as [Period, Period];
  const figure = (one: Period): number =>
    subject === "balance" ? totalsOf(ledger.within(one)).balance : sumOf(ledger.within(one));
  const gap = figure(later) - figure(earlier);
  const { words } = ledger;
  const change =
    gap === 0
      ? words.say("the same as", "bằng")
      : gap > 0
        ? words.say(`${ledger.vnd(gap)} more than`, `nhiều hơn ${ledger.vnd(gap)} so với`)
        : words.say(`${ledger.vnd(-gap)} less than`, `ít hơn ${ledger.vnd(-gap)} so với`);
  return {
    headline: `${sentence(ledger.when(later), words.say("it is", ""), change, ledger.when(earlier))}:`,
    items: [earlier, later].map((one) => ({
      text: subject === "balance" ? balance(ledger, one) : ledger.total(figure(one), one),
    })),
  };
}

function extreme(
  { measure, by, about, limit = 1 }: Query,
  entries: Entry[],
  ledger: Ledger,
  period: Period | undefined,
): Answer {
  const { words } = ledger;
  const sign = measure === "least" ? -1 : 1;
  const [top] = highest(ledger.groups(entries, by), ({ sum }) => sign * sum);
  const largest = (some: Entry[]): Item[] =>
    sortedBy(some, ({ amountMinor }) => -sign * amountMinor)
      .slice(0, limit)
      .map((entry) => ledger.line(entry));
  const single =
    sign > 0
      ? words.say("the largest single entry", "khoản lớn nhất")
      : words.say("the smallest single entry", "khoản nhỏ nhất");
  if (!top || by === "entry" || limit > 1 || (about && !by))
    return {
      headline: `${sentence(single, ledger.label && `(${ledger.label})`, ledger.when(period))}:`,
      items: largest(entries),
    };
  const most =
    sign > 0
      ? words.say("the most was", "nhiều nhất là")
      : words.say("the least was", "ít nhất là");
  return {
    headline: `${sentence(ledger.when(period), most, top.name)}: ${ledger.vnd(top.sum)}. ${sentence(single)}:`,
    items: largest(by ? top.entries : entries),
  };
}

export function answerMoney(query: Query, index: PersonalIndex): Answer {
  const { subject, measure, by, about, above, below } = query;
  const ledger = new Ledger(query, index);
  const { words } = ledger;
  const thisMonth = periodFrom(index.today, "month");
  if (measure === "compare") return comparison(query, ledger, thisMonth, index);
  const isAllTime =
    query.tense === "ever" || about || above || below || by === "month" || measure === "last";
  const period = query.period ?? (isAllTime ? undefined : thisMonth);
  if (subject === "balance" && by === "month") {
    const months = unique(ledger.within(period).map(({ date }) => `${monthOf(date)}-01`))
      .sort()
      .reverse();
    const items = months.map((month) => ({ text: balance(ledger, periodFrom(month, "month")) }));
    return { headline: words.say("Month by month:", "Thu chi từng tháng:"), items };
  }
  if (subject === "balance")
    return { headline: `${balance(ledger, period ?? thisMonth)}.`, items: [] };

  const entries = sortedBy(ledger.within(period), ({ date }) => date).reverse();
  const [latest] = entries;
  if (latest && (measure === "most" || measure === "least"))
    return extreme(query, entries, ledger, period);
  if (latest && measure === "last") {
    return {
      headline: `${sentence(words.say("the latest entry", "lần gần nhất"), ledger.label && `(${ledger.label})`)}:`,
      items: [ledger.line(latest)],
    };
  }
  const edge =
    above === below
      ? words.say("of", "đúng")
      : above
        ? words.say("from", "từ")
        : words.say("up to", "không quá");
  const bound = (above || below) && `${edge} ${ledger.vnd(above ?? below ?? 0)}`;
  const count = entries.length
    ? words.say(counted(entries.length, "entry", "entries"), `${entries.length} khoản`)
    : words.say("no entries", "chưa ghi khoản nào");
  const total = `${ledger.total(sumOf(entries), period)} (${[count, bound, ledger.without].filter(Boolean).join(" ")})`;
  if (latest && measure === "average") {
    const from = period?.from ?? entries.at(-1)!.date;
    const to = period && period.to < index.today ? period.to : index.today;
    const shares =
      by === "month"
        ? ledger.groups(entries, "month").length
        : by === "day" || !about
          ? daysBetween(from, to) + 1
          : entries.length;
    const each =
      by === "month"
        ? words.say("a month", "mỗi tháng")
        : by === "day" || !about
          ? words.say("a day", "mỗi ngày")
          : words.say("each time", "mỗi lần");
    return {
      headline: `${total}, ${words.say("on average", "trung bình")} ${ledger.vnd(Math.round(sumOf(entries) / shares))} ${each}.`,
      items: [],
    };
  }
  const isItemised = by
    ? by === "entry"
    : about || bound || period?.unit === "day" || subject === "income" || entries.length <= 12;
  const items = isItemised
    ? entries.slice(0, MOST_ITEMS).map((entry) => ledger.line(entry))
    : ledger.groups(entries, by).map(({ name, sum }) => ({ text: `${name}: ${ledger.vnd(sum)}` }));
  return {
    headline: total + (latest ? ":" : "."),
    items,
    total: isItemised ? entries.length : undefined,
  };
}
