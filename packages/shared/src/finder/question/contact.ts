import { addDays, addMonths, type Day, endOfMonth, startOfMonth, startOfWeek } from "../../days";
import type { Bilingual } from "../../locale";
import type { Range } from "../reading/spans";
import type { IsAsked } from "./asking";
import { type Condition, holdsIf } from "./condition";
import { type Draft, spansOf, take } from "./draft";

const NUMBERS: Record<string, number> = {
  mot: 1,
  hai: 2,
  ba: 3,
  bon: 4,
  nam: 5,
  sau: 6,
  bay: 7,
  tam: 8,
  chin: 9,
  muoi: 10,
  "muoi hai": 12,
  "muoi tam": 18,
  vai: 2,
  may: 2,
  ca: 1,
  nua: 0.5,
  a: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  eighteen: 18,
  few: 2,
  "couple of": 2,
  several: 3,
  "half a": 0.5,
};

const UNITS = [
  { vi: "ngày", en: "day", words: ["ngay", "day"], days: 1 },
  { vi: "tuần", en: "week", words: ["tuan", "week"], days: 7 },
  { vi: "tháng", en: "month", words: ["thang", "month"], months: 1 },
  { vi: "năm", en: "year", words: ["nam", "year"], months: 12 },
];

// The patterns read the question's words without accents or plurals, one space apart.
const pattern = (source: string): RegExp => new RegExp(`\\b(?:${source})\\b`);
const VERB =
  "lien lac|lien he|gap mat|gap lai|gap|goi dien|goi|noi chuyen|hoi tham|nhan tin|trao doi|tuong tac|contacted|in contact|contact|talked|talk|spoken|spoke|speak|called|call|seen|saw|met|in touch|heard from|caught up|reached out";
const CONTACT = pattern(VERB);
const SILENCE = pattern(
  `(?:chua|khong|ko|chang|haven t|havent|have not|hasn t|didn t|not|no|never|without)(?: (?:he|tung|bao gio|co|duoc|thay|toi|minh|been|had|any))* (?:${VERB})|mat lien lac|lost touch|out of touch`,
);
const NEVER = pattern("chua tung|chua bao gio|lan nao|never");
const LONG_AGO = pattern(
  "(?:da )?lau(?: lam| qua| ngay| nay)?(?: roi)?|a (?:long )?while|a long time|age|lost touch",
);
const LATELY = pattern(
  `gan day|moi day|dao nay|recently|lately|(?:vua moi|moi|vua|just) (?:${VERB})`,
);
const WISH = pattern("muon|can|want|need");
const OLDER = pattern("hon|tren|qua|over|more than|at least");
const DUE = pattern(
  "(?:den han|qua han|toi han) (?:lien lac|hoi tham|goi)|(?:overdue|due) for a (?:call|catch up)",
);
const AMOUNT = pattern(
  `(\\d{1,3}|${Object.keys(NUMBERS)
    .sort((a, b) => b.length - a.length)
    .join("|")}|last|past|hon) (${UNITS.flatMap((unit) => unit.words).join("|")})( ruoi)?`,
);

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const SINCE_MONTH = pattern(
  `(?:tu|hoi) thang (1[0-2]|[1-9]|muoi hai|mot|hai|ba|tu|nam|sau|bay|tam|chin|muoi)|since (${MONTHS.join("|")})`,
);

interface Period {
  start: Day;
  /** The last day of the month that it starts in: "not since May" allows a call in May. */
  end?: Day;
  label: Bilingual;
}

/** Reads "6 tháng chưa liên lạc", "lâu rồi không gặp" or "met this month". */
export function takeContact(draft: Draft, today: Day, isAsked: IsAsked): Condition[] {
  const text = draft.words.map((word) => word.spelling.plain).join(" ");
  const due = DUE.exec(text);
  if (due) {
    take(draft, rangeOf(due));
    return [dueCondition(today)];
  }
  const silence = SILENCE.exec(text);
  const contact = silence ?? CONTACT.exec(text);
  if (!contact || !(silence ?? isAsked(rangeOf(contact)))) return [];
  const [found, period] = periodIn(text, today) ?? [];
  const vague = (silence ? LONG_AGO.exec(text) : null) ?? LATELY.exec(text);
  const never = silence && NEVER.exec(text);
  // "Dạo này buồn, muốn có người nói chuyện" wishes for a talk and recalls none.
  if (!silence && vague && WISH.test(text.slice(vague.index, contact.index))) return [];
  // "Sốt 3 ngày rồi, gọi ai" counts no days since a call.
  const isPast = silence !== null || vague !== null || spansOf(draft, "@past").length > 0;
  if (!isPast || !(found ?? vague ?? never)) return [];
  for (const match of [contact, found, vague, never]) if (match) take(draft, rangeOf(match));
  for (const span of spansOf(draft, "@timeWord")) take(draft, span);

  if (period) {
    const isOlder =
      silence !== null || OLDER.test(text.slice(Math.max(0, found!.index - 10), found!.index + 4));
    return [isOlder ? silentSince(period) : contactedSince(period)];
  }
  if (never) {
    const label = { vi: "chưa từng liên lạc", en: "never contacted" };
    return [{ kind: "contact", label, check: holdsIf(({ person }) => !person.lastContactAt) }];
  }
  const [oneMonth, threeMonths] = [1, 3].map((count) => periodOf(count, UNITS[2]!, today)) as [
    Period,
    Period,
  ];
  return [
    silence
      ? silentSince(threeMonths)
      : { ...contactedSince(oneMonth), orElse: contactedSince(threeMonths) },
  ];
}

function periodIn(text: string, today: Day): [RegExpExecArray, Period] | undefined {
  const starts: [string, Day][] = [
    ["hom nay|today", today],
    ["hom qua|yesterday", addDays(today, -1)],
    ["tuan nay|this week", startOfWeek(today)],
    ["tuan truoc|tuan roi|(?<!the )last week", addDays(startOfWeek(today), -7)],
    ["thang nay|this month", startOfMonth(today)],
    ["thang truoc|thang roi|(?<!the )last month", addMonths(startOfMonth(today), -1)],
    ["nam nay|dau nam|this year", `${today.slice(0, 4)}-01-01`],
    ["tuan qua|tuan vua roi", addDays(today, -7)],
    ["thang qua|thang vua roi", addMonths(today, -1)],
    ["nam ngoai|(?<!the )last year", addDays(`${today.slice(0, 4)}-01-01`, -1)],
  ];
  const month = SINCE_MONTH.exec(text);
  if (month) {
    const number =
      Number(month[1]) || NUMBERS[month[1] ?? ""] || MONTHS.indexOf(month[2] ?? "") + 1 || 4;
    const monthsAgo = (Number(today.slice(5, 7)) - number + 12) % 12;
    const first = addMonths(startOfMonth(today), -monthsAgo);
    return [month, { ...since(first), end: endOfMonth(first) }];
  }
  const amount = AMOUNT.exec(text);
  if (amount && !amount[0].startsWith("last")) return [amount, countedPeriod(amount, today)];
  for (const [source, start] of starts) {
    const found = pattern(source).exec(text);
    if (found) return [found, since(start)];
  }
  return amount ? [amount, countedPeriod(amount, today)] : undefined;
}

function since(start: Day): Period {
  const date = start.split("-").reverse().join("/");
  return { start, label: { vi: `từ ${date}`, en: `since ${date}` } };
}

function countedPeriod([, number = "", word = "", half]: RegExpExecArray, today: Day): Period {
  const count = (NUMBERS[number] ?? (Number(number) || 1)) + (half ? 0.5 : 0);
  return periodOf(
    count,
    UNITS.find((unit) => unit.words.includes(word))!,
    today,
  );
}

function periodOf(count: number, unit: (typeof UNITS)[number], today: Day): Period {
  const months = count * (unit.months ?? 0);
  const days = Math.round(count * (unit.days ?? 0) + (months % 1) * 30);
  const start = addDays(addMonths(today, -Math.floor(months)), -days);
  if (unit.months === 12 && count % 1 !== 0) return periodOf(months, UNITS[2]!, today);
  const en = `in ${count} ${unit.en}${count === 1 ? "" : "s"}`;
  return { start, label: { vi: `trong ${count} ${unit.vi} qua`, en } };
}

/** Someone never contacted counts from the day they were added. */
function lastDayOf({
  lastContactAt,
  createdAt,
}: {
  lastContactAt?: string | null;
  createdAt?: string | null;
}): Day {
  return (lastContactAt ?? createdAt ?? "").slice(0, 10);
}

function silentSince({ start, end = start, label }: Period): Condition {
  return {
    kind: "contact",
    label: { vi: `chưa liên lạc ${label.vi}`, en: `not contacted ${label.en}` },
    check: holdsIf(({ person }) => lastDayOf(person) <= end),
  };
}

function contactedSince({ start, label }: Period): Condition {
  return {
    kind: "contact",
    label: { vi: `có liên lạc ${label.vi}`, en: `contacted ${label.en.replace(/^in/, "within")}` },
    check: holdsIf(({ person }) => (person.lastContactAt ?? "") >= start),
  };
}

function dueCondition(today: Day): Condition {
  return {
    kind: "contact",
    label: { vi: "đến hạn liên lạc", en: "due for a call" },
    check: holdsIf(
      ({ person }) =>
        person.reminderDays > 0 && lastDayOf(person) <= addDays(today, -person.reminderDays),
    ),
  };
}

function rangeOf({ index, input, 0: found }: RegExpExecArray): Range {
  const from = input.slice(0, index).split(" ").length - 1;
  return { from, to: from + found.split(" ").length };
}
