import type { Day } from "../../days";
import { PART_OF_DAY } from "../../reading/calendarWords";
import { findDates } from "../../reading/dates";
import { capitalised, blanked, pattern, phrase, type Span, tidy } from "../../reading/phrases";
import { clockTime, findTimes, partOfDay } from "../../reading/times";
import type { Exam } from "../records";
import { itemsIn } from "./lists";
import { CHATTER, isKnown, NOTES } from "./vocabulary";

export type Paper = Pick<Exam, "subject" | "date" | "time" | "room">;
type Found = Span & { value: string };

const ROOM = phrase(
  "(?:phòng(?: thi)?|room):? ((?:số )?[a-z]{0,2}[.-]?\\d[a-z\\d.]*(?<!\\.))|(p\\.? ?[a-z]?\\d+)",
  "g",
);
const ROOM_HEADING = pattern("^(?:phòng|room)(?: thi)?$");
const LENGTH = phrase("\\d{2,3} ?(?:phút|ph|p|mins?|minutes)|\\d{2,3}(?=['’])", "g");
const FILLER = phrase(
  `(?:buổi )?(?:${PART_OF_DAY})|(?:các )?(?:con|em) (?:sẽ )?(?=thi|kiểm)|(?:bài )?(?:thi|kiểm tra)(?: (?:cuối |giữa )?(?:học )?(?:kỳ|kì)(?: (?:[12]|i{1,2}))?)?|(?:các )?môn|ngày|vào|lúc|tại|từ|đến|exams?|tests?|on|at`,
  "g",
);
const PIECE = /[^|,;:()[\]\s](?:(?! [-–+] )[^|,;:()[\]])*/g;
const PARTS_OF_DAY = phrase(PART_OF_DAY, "g");
const RANGE_DASH = /^ ?(?:[-–—~]|đến|to) ?$/;

const matchesOf = (text: string, expression: RegExp): Found[] =>
  Array.from(text.matchAll(expression), ({ 0: whole, 1: first, 2: second, index }) => ({
    start: index,
    end: index + whole.length,
    value: first ?? second ?? whole,
  }));

/** A line's dates, starting times and rooms, and its subjects in what they leave. */
function partsOf(
  line: string,
  today: Day,
): Record<"dates" | "times" | "rooms" | "subjects", Found[]> {
  const rooms = matchesOf(line, ROOM);
  const without = (text: string, spans: Span[]): string =>
    spans.reduce((rest, span) => blanked(rest, span, "|"), text);
  const days = findDates(without(line, rooms), today, "recent").filter(
    ({ form }) => form !== "mai",
  );
  const calendarDays = days.filter(({ form }) => form !== "weekday" && form !== "short");
  const clocks = findTimes(line);
  const times = clocks
    .filter(
      ({ start }, index) =>
        index === 0 || !RANGE_DASH.test(line.slice(clocks[index - 1]?.end, start)),
    )
    .flatMap((found) => {
      const lastPart = matchesOf(line.slice(0, found.start), PARTS_OF_DAY).at(-1)?.value;
      const value = clockTime(
        found,
        partOfDay(lastPart ?? "") ?? (found.hour < 6 ? "afternoon" : "morning"),
      );
      return value ? { ...found, value } : [];
    });
  const rest = without(line, [...rooms, ...days, ...clocks]);
  const words = without(rest, [...matchesOf(rest, LENGTH), ...matchesOf(rest, FILLER)]);
  const subjects = matchesOf(words, PIECE).flatMap((piece) =>
    itemsIn(piece.value.replace(/^[^\p{L}]+/u, "")).flatMap(({ subject }) =>
      subject ? { ...piece, value: capitalised(subject) } : [],
    ),
  );
  const dates = (calendarDays.length > 0 ? calendarDays : days).map((each) => ({
    ...each,
    value: each.day,
  }));
  return { dates, times, rooms, subjects };
}

/** A line puts its details either before their subjects or after them. */
function detailOf(details: Found[], subject: Found, subjects: Found[]): string | undefined {
  const comeFirst = (details[0]?.start ?? 0) < (subjects[0]?.start ?? 0);
  if (comeFirst) return details.filter(({ start }) => start < subject.start).at(-1)?.value;
  return details.find(({ start }) => start > subject.start)?.value;
}

/** The papers of a pasted exam list. A date holds for the lines under it, until the next. */
export function readExamList(pasted: string, today: Day): Paper[] {
  const papers: Paper[] = [];
  let date: Day | undefined;
  let roomColumn = -1;
  for (const raw of pasted.split(/[\r\n]+/)) {
    const cells = raw.split(/[\t|]/).map(tidy);
    const line = cells.join(" | ");
    if (papers.length > 0 && NOTES.test(line)) break;
    if (cells.some((cell) => ROOM_HEADING.test(cell)))
      roomColumn = cells.findIndex((cell) => ROOM_HEADING.test(cell));
    const { dates, times, rooms, subjects: named } = partsOf(line, today);
    const known = named.filter(({ value }) => isKnown(value));
    // A subject that no list has counts where it is all that stands beside a date or a time.
    const isEntry =
      named.length === 1 &&
      dates.length + times.length > 0 &&
      dates.length < 2 &&
      !CHATTER.test(line) &&
      !/l[ịi]ch/i.test(line);
    const subjects =
      known.length > 0 ? known : named.filter(({ value }) => isEntry && /^\p{Lu}/u.test(value));
    for (const subject of subjects) {
      const day = detailOf(dates, subject, subjects) ?? date;
      const room = detailOf(rooms, subject, subjects) ?? (cells[roomColumn] || null);
      if (day && !papers.some((each) => each.date === day && each.subject === subject.value))
        papers.push({
          subject: subject.value,
          date: day,
          time: detailOf(times, subject, subjects) ?? null,
          room,
        });
    }
    date = dates.at(-1)?.value ?? date;
  }
  return papers;
}
