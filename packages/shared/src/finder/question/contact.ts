import { addDays, type Day } from "../../days";
import type { Bilingual } from "../../locale";
import { findLengths, type Length, lengthBefore } from "../../reading/lengths";
import { findSinglePeriods } from "../../reading/periods";
import { apart } from "../../reading/phrases";
import { fold } from "../../text";
import type { Range } from "../reading/spans";
import type { IsAsked } from "./asking";
import { type Condition, holdsIf } from "./condition";
import { type Draft, spansOf, take } from "./draft";

const UNITS = { day: "ngày", week: "tuần", month: "tháng", year: "năm" };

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
const SINCE = /\b(?:tu|hoi|since) $/;

interface Period {
  start: Day;
  /** The last day of the period that it starts in: "not since May" allows a call in May. */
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
  const [found, period] = periodIn(draft, today) ?? [];
  const vague = (silence ? LONG_AGO.exec(text) : null) ?? LATELY.exec(text);
  const never = silence && NEVER.exec(text);
  // "Dạo này buồn, muốn có người nói chuyện" wishes for a talk and recalls none.
  if (!silence && vague && WISH.test(text.slice(vague.index, contact.index))) return [];
  // "Sốt 3 ngày rồi, gọi ai" counts no days since a call.
  const isPast = silence !== null || vague !== null || spansOf(draft, "@past").length > 0;
  if (!isPast || !(found ?? vague ?? never)) return [];
  for (const match of [contact, vague, never]) if (match) take(draft, rangeOf(match));
  if (found) take(draft, found);
  for (const span of spansOf(draft, "@timeWord")) take(draft, span);

  if (found && period) {
    const lead = draft.words.slice(Math.max(0, found.from - 2), found.from + 1);
    const isOlder =
      silence !== null || OLDER.test(lead.map(({ spelling }) => spelling.plain).join(" "));
    return [isOlder ? silentSince(period) : contactedSince(period)];
  }
  if (never) {
    const label = { vi: "chưa từng liên lạc", en: "never contacted" };
    return [{ kind: "contact", label, check: holdsIf(({ person }) => !person.lastContactAt) }];
  }
  const oneMonth = lasting({ count: 1, unit: "month" }, today);
  const threeMonths = lasting({ count: 3, unit: "month" }, today);
  return [
    silence
      ? silentSince(threeMonths)
      : { ...contactedSince(oneMonth), orElse: contactedSince(threeMonths) },
  ];
}

/** The first length of time or past period in the question, with its words. */
function periodIn(draft: Draft, today: Day): [Range, Period] | undefined {
  const text = draft.words.map(({ written }) => written.normalize()).join(" ");
  const lengths = findLengths(text).map((length) => ({
    ...length,
    period: lasting(length, today),
  }));
  const named = findSinglePeriods(text, today, "past")
    .filter(
      ({ from, unit, form }) =>
        from <= today && unit !== "days" && (form ?? "relative") === "relative",
    )
    .map(({ start, end, from, to }) => {
      const lead = SINCE.exec(fold(text.slice(0, start)))?.[0];
      const period = { ...since(from), end: lead && to < today ? to : from };
      return { start: start - (lead?.length ?? 0), end, period };
    });
  const [first] = apart([...lengths, ...named]);
  return first && [wordsAt(text, first.start, first.end), first.period];
}

function since(start: Day): Period {
  const date = start.split("-").reverse().join("/");
  return { start, label: { vi: `từ ${date}`, en: `since ${date}` } };
}

function lasting(length: Length, today: Day): Period {
  const { count, unit } = length;
  const en = `in ${count} ${unit}${count === 1 ? "" : "s"}`;
  return {
    start: lengthBefore(today, length),
    label: { vi: `trong ${count} ${UNITS[unit]} qua`, en },
  };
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

function wordsAt(text: string, start: number, end: number): Range {
  const from = text.slice(0, start).split(" ").length - 1;
  return { from, to: from + text.slice(start, end).split(" ").length };
}

const rangeOf = ({ index, input, 0: found }: RegExpExecArray): Range =>
  wordsAt(input, index, index + found.length);
