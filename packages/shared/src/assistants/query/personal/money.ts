import { daysBetween } from "../../../days";
import { monthOf, totalsOf } from "../../../money/totals";
import { type Period, periodFrom } from "../../../reading/periods";
import { counted, type Item, MOST_ITEMS } from "../../replyStyles";
import { highest } from "../matching";
import { sortedBy } from "../measure";
import type { Answer, Query } from "../query";
import { shifted } from "../when";
import { sentence, unique } from "../wording";
import { type Entry, Ledger, sumOf } from "./ledger";
import type { PersonalIndex } from "./personalIndex";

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
