/* What falls on a date: exams, events, appointments and breaks. */
import { addDays, type Day, daysBetween } from "../../../days";
import { firstDate, nextEventDate, yearsOn } from "../../../events/dates";
import { lunarDateOf } from "../../../events/records";
import { foldedWords } from "../../../text";
import { counted, type Item } from "../../replyStyles";
import { matching, wordsOf } from "../matching";
import { groupBy, sortedBy } from "../measure";
import type { Answer, Only, Query } from "../query";
import { isInPart, isWithin } from "../when";
import { clock, facts, note, refTo, sentence, unique, Wording } from "../wording";
import { type FamilyIndex, theirs } from "./familyIndex";

export interface Dated extends Item {
  day: Day;
}

/** How far ahead "coming up" looks, unless nothing is so near. */
const COMING_DAYS = 60;

const KINDS: Partial<Record<Only, [en: string, vi: string]>> = {
  test: ["test", "bài kiểm tra"],
  term: ["term exam", "bài thi học kỳ"],
  transfer: ["entrance exam", "bài thi chuyển cấp"],
  birthday: ["birthday", "sinh nhật"],
  anniversary: ["anniversary", "kỷ niệm"],
  memorial: ["death anniversary", "giỗ"],
  wedding: ["wedding", "đám cưới"],
  funeral: ["funeral", "đám tang"],
};
const kindName = (kind: Only, words: Wording): string => words.say(...(KINDS[kind] ?? ["", ""]));

export function datedExams(query: Query, index: FamilyIndex): Dated[] {
  const words = new Wording(index);
  const all = matching(query.about, theirs(index.exams, query, index), true);
  return sortedBy(all, ({ time }) => time ?? "")
    .filter(
      ({ examKind, time }) =>
        examKind === (query.only ?? examKind) && (!time || isInPart(query.part, time)),
    )
    .map((exam) => ({
      day: exam.date,
      text: `${index.nameOf(exam)}, ${exam.subject}: ${facts(kindName(exam.examKind, words), words.countdown(exam.date), exam.time && `${words.say("at", "lúc")} ${clock(exam.time)}`, exam.room && `${words.say("room", "phòng")} ${exam.room}`, note(exam.note))}`,
      ref: refTo("exams", exam.id, "subject", exam.subject),
    }));
}

export function datedEvents(
  { about, only, who, period, tense }: Query,
  index: FamilyIndex,
): Dated[] {
  const words = new Wording(index);
  const names = Array.isArray(who) ? who.map((name) => foldedWords(name).at(-1)) : undefined;
  const documents = index.events.filter(
    ({ item }) =>
      item.kind === (only ?? item.kind) &&
      (!names || names.some((name) => foldedWords(item.personName).includes(name ?? ""))),
  );
  const from =
    period?.from ??
    (tense === "past" && !about && !names ? addDays(index.today, -COMING_DAYS) : index.today);
  return matching(about, documents, true).flatMap((event): Dated[] => {
    const day = nextEventDate(event, from) ?? firstDate(event);
    if (!day) return [];
    const [lunar, years] = [lunarDateOf(event), event.repeatYearly && yearsOn(event, day)];
    const count =
      years &&
      (event.kind === "birthday"
        ? words.say(`turning ${years}`, `tròn ${years} tuổi`)
        : words.say(counted(years, "year"), `${years} năm`));
    const since =
      (about || names) &&
      years &&
      !lunar &&
      `${words.say("since", "từ năm")} ${event.date?.slice(0, 4)}`;
    const title = `${sentence(kindName(event.kind, words))}${words.say(",", "")} ${event.personName}`;
    return [
      {
        day,
        text: `${title}: ${facts(words.countdown(day), lunar && `${lunar.day}/${lunar.month} ${words.say("lunar", "âm lịch")}`, count, since, note(event.note))}`,
        ref: refTo("events", event.id, "personName", event.personName),
      },
    ];
  });
}

export function datedAppointments(query: Query, index: FamilyIndex): Dated[] {
  const words = new Wording(index);
  return sortedBy(
    matching(query.about, theirs(index.appointments, query, index), true),
    ({ startTime }) => startTime,
  )
    .filter(({ startTime, endTime }) => isInPart(query.part, startTime, endTime))
    .map((one) => ({
      day: one.date,
      text: `${index.nameOf(one)}, ${one.title}: ${facts(`${clock(one.startTime)}–${clock(one.endTime)} ${words.countdown(one.date)}`, one.place && `${words.say("at", "tại")} ${one.place}`, one.adult && words.say(`${one.adult} goes along`, `${one.adult} đưa đi`), note(one.note))}`,
      ref: refTo("appointments", one.id, "title", one.title),
    }));
}

/** Those in the period; with none, those to come, or the past ones if they are what is meant. */
export function inTime(
  all: Dated[],
  { period, tense, measure, about }: Query,
  today: Day,
): Dated[] {
  const sorted = sortedBy(all, ({ day }) => day);
  const [past, coming] = [
    sorted.filter(({ day }) => day < today),
    sorted.filter(({ day }) => day >= today),
  ];
  const looksBack =
    !period && past.length > 0 && (tense === "past" || (!!about && coming.length === 0));
  const found = period
    ? sorted.filter(({ day }) => isWithin(period, day))
    : looksBack
      ? past
      : coming;
  const one = measure === "next" ? found[0] : measure === "last" ? found.at(-1) : undefined;
  return one ? found.filter(({ day }) => day === one.day) : found;
}

const NOUNS = {
  exams: ["exam", "bài thi"],
  events: ["event", "sự kiện"],
  appointments: ["appointment", "lịch hẹn"],
} as const;
const DATED = { exams: datedExams, events: datedEvents, appointments: datedAppointments };

export function answerDated(subject: keyof typeof NOUNS, query: Query, index: FamilyIndex): Answer {
  const words = new Wording(index);
  const { who, about, only, period, part, tense, measure } = query;
  const all = inTime(DATED[subject](query, index), query, index.today);
  const near = all.filter(
    ({ day }, at) => at === 0 || daysBetween(index.today, day) <= COMING_DAYS,
  );
  const items =
    subject === "events" && !period && !about && (tense === "coming" || !only) ? near : all;
  const [en, vi] = (only && KINDS[only]) ?? NOUNS[subject];
  const names = Array.isArray(who) ? who.join(", ") : undefined;
  const isPast = items.some(({ day }) => day < index.today);
  const when =
    words.period(period, part) ??
    (isPast
      ? words.say("before today", "vừa qua")
      : measure === "next"
        ? words.say("next", "gần nhất")
        : words.say("coming up", "sắp tới"));
  const plural = en.replace(/y$/, (y) => (en.endsWith("day") ? y : "ie")) + "s";
  return {
    headline: words.headline(
      items.length,
      [
        items.length ? counted(items.length, en, plural) : `no ${plural}`,
        names && `for ${names}`,
        about && `matching “${wordsOf(about)}”`,
        when,
      ],
      [
        when,
        names,
        items.length ? `có ${items.length} ${vi}` : `không có ${vi} nào`,
        about && `khớp với “${wordsOf(about)}”`,
      ],
    ),
    items,
  };
}

export function answerBreaks(query: Query, index: FamilyIndex): Answer {
  const words = new Wording(index);
  const { about, period, measure } = query;
  const all = sortedBy(matching(about, theirs(index.breaks, query, index)), ({ from }) => from);
  const coming = all.filter(({ from, to }) =>
    period && !about ? from <= period.to && to >= period.from : to >= index.today,
  );
  const shared = groupBy(
    coming.length === 0 && about ? all : coming,
    ({ name, from, to }) => `${name} ${from} ${to}`,
  ).slice(0, measure === "next" ? 1 : undefined);
  const when = (!about && words.period(period)) || words.say("coming up", "sắp tới");
  return {
    headline: words.headline(
      shared.length,
      [shared.length ? "school breaks" : "no school break", !about && when],
      [shared.length ? "lịch nghỉ học" : "chưa ghi kỳ nghỉ nào", !about && when],
    ),
    items: shared.map(([, pauses]): Item => {
      const { name, from, to, keepsExtra } = pauses[0]!;
      const days = daysBetween(from, to) + 1;
      return {
        text: `${name} (${unique(pauses.map(index.nameOf)).join(", ")}): ${facts(
          words.say(
            `from ${words.countdown(from)} to ${words.day(to)}`,
            `từ ${words.countdown(from)} đến hết ${words.day(to)}`,
          ),
          words.say(counted(days, "day"), `${days} ngày`),
          `${words.say("back from", "học lại từ")} ${words.day(addDays(to, 1))}`,
          keepsExtra
            ? words.say("extra classes carry on", "vẫn đi học thêm")
            : words.say("extra classes stop too", "nghỉ cả học thêm"),
        )}`,
      };
    }),
  };
}
