import { type Day, weekdayOf } from "../../../days";
import { withoutYear } from "../../../events/dates";
import { addMinutes, type ClockTime } from "../../../family/clock";
import { toLunar } from "../../../lunar/convert";
import { PART_OF_DAY } from "../../../reading/calendarWords";
import { findDates } from "../../../reading/dates";
import { blanked, pattern, phrase, type Span, tidy } from "../../../reading/phrases";
import { clockTime, findTimes, partOfDay } from "../../../reading/times";
import { filled } from "../filledForm";
import type { Answer, Setting } from "../query";
import { Question } from "../question";
import { clock, facts, sentence, unique, Wording } from "../wording";
import { indexFamily } from "./familyIndex";
import { readFamily } from "./read";

/** Stands where a date, a time or a member was, so that the words around it can be told apart. */
const GAP = "¦";
const LINKS = `vào|lúc|từ|đến|tới|và|ngày|buổi|${PART_OF_DAY}|on|at|from|to|and|this|morning|afternoon|evening|[-–,]`;
const GAPS = pattern(
  `(?:(?<!\\p{L})(?:${LINKS}) ?)*${GAP}+(?: ?(?:${PART_OF_DAY})(?!\\p{L}))?`,
  "g",
);
const WEEKLY = phrase("(?:hàng|hằng|mỗi) tuần|mỗi(?= thứ)|every(?: week)?|weekly");
const FOR = pattern("(?<!\\p{L})(?:cho|của|for) (?:(?:bé|con|cháu) )?$");
const PLACE = pattern(`(?<!\\p{L})(?:ở|tại|at) ([^${GAP}]+)`);
const LUNAR = phrase("âm lịch|âm(?! nhạc)|âl|chạp|giêng|tết|lunar");
const EXAM_WORDS = phrase(
  "(?:bài |kỳ )?(?:thi|kiểm tra)|môn|(?:giữa |cuối )?(?:học )?k[ỳì](?: [12]| ii?)?|hk[12]?|15 phút|1 tiết|chuyển cấp|(?:final |term )?(?:exam|test)",
  "g",
);
const CLASS_WORDS = pattern("^(?:(?:lớp|học thêm|học|môn) )+| class(?:es)?$");
const USUAL_TIMES = { morning: "08:00", noon: "12:00", afternoon: "14:00", evening: "19:00" };

interface Said {
  days: Day[];
  namesYear: boolean;
  times: ClockTime[];
  /** The usual time for its part of the day, where it names no other. */
  usualTime?: ClockTime;
  place?: string;
  /** The words that are left. */
  title: string;
}

function takeApart(question: Question, today: Day): Said {
  const { text, words } = question;
  const names = words.filter(({ role }) => role === "name");
  const dates = findDates(text, today).filter(
    (date) => !question.within(date).every((word) => names.includes(word)),
  );
  const times = findTimes(dates.reduce((rest, date) => blanked(rest, date), text));
  const owners = names.flatMap((word, at): Span[] => {
    const start = FOR.exec(text.slice(0, word.start))?.index;
    if (start !== undefined) return [{ start, end: word.end }];
    return names[at - 1]?.end === word.start - 1 && FOR.test(text.slice(0, names[at - 1]?.start))
      ? [{ start: word.start - 1, end: word.end }]
      : [];
  });
  const rest = [...dates, ...times, ...owners]
    .reduce((left, span) => blanked(left, span, GAP), text)
    .replace(WEEKLY, GAP);
  const part = partOfDay(rest.match(GAPS)?.join(" ") ?? "") ?? times.find((one) => one.part)?.part;
  const bare = rest.replace(GAPS, GAP);
  return {
    days: dates.map(({ day }) => day),
    namesYear: dates.some(({ start, end }) => /\d{4}|\d\/\d\d?\/\d/.test(text.slice(start, end))),
    // Nobody takes a child anywhere at three in the morning.
    times: times.flatMap((one) => clockTime(one, part) ?? clockTime(one, "afternoon") ?? []),
    usualTime: part && USUAL_TIMES[part],
    place: PLACE.exec(bare)?.[1]?.trim(),
    title: sentence(tidy(bare.replace(PLACE, "").replaceAll(GAP, " "))),
  };
}

/** The words of "giỗ bà ngoại" or "sinh nhật chị Lan" that say whose day it is. */
function personIn({ words }: Question): string {
  return sentence(
    ...words
      .filter(({ role, folded }) => !role || role === "name" || /^(?:anh|chi|em)$/.test(folded))
      .filter(({ folded }) => !/^\d/.test(folded))
      .map(({ text }) => text),
  );
}

/** Fills the form of an exam, an event, a weekly class or, failing those, an appointment. */
export function newFamilyEntry(text: string, setting: Setting): Answer {
  const words = new Wording(setting);
  const index = indexFamily(setting);
  const question = new Question(text);
  const { subject, only, who } = readFamily(question, index).query;
  const member = index.members.find(
    ({ name }) => Array.isArray(who) && who.length === 1 && who[0] === name,
  );
  const memberId = member?.id;
  const { days, namesYear, times, usualTime, place, title } = takeApart(question, setting.today);
  const [[date], [time]] = [days, times];
  const summary = (when = date && words.day(date)): string =>
    facts(title, subject !== "events" && member?.name, time && clock(time), when, place);

  if (subject === "exams" && !phrase("sức khỏe|răng|mắt|biểu diễn").test(text)) {
    const examKind = only === "term" || only === "transfer" ? only : undefined;
    const own = sentence(tidy(title.replace(EXAM_WORDS, "")));
    const values = { memberId, subject: own, examKind, date, time, room: place };
    return filled("exam", summary(), values, words);
  }
  if (subject === "events" && only) {
    const lunar = date && LUNAR.test(text) ? toLunar(date) : undefined;
    // The year of the next birthday is no year of birth.
    const isYearless = !namesYear && only !== "wedding" && only !== "funeral";
    const when = lunar
      ? { lunarDay: String(lunar.day), lunarMonth: String(lunar.month) }
      : { date: date && isYearless ? withoutYear(date) : date };
    const values = { kind: only, personName: personIn(question), note: place, ...when };
    return filled("event", summary(), values, words);
  }
  const startTime = time ?? usualTime;
  const endTime = startTime && (times.find((one) => one > startTime) ?? addMinutes(startTime, 60));
  const shared = { memberId, startTime, endTime, place };
  if (WEEKLY.test(text) || (subject === "classes" && CLASS_WORDS.test(title))) {
    const weekdays = unique(days.map((day) => String(weekdayOf(day)))).sort();
    const values = {
      ...shared,
      subject: sentence(title.replace(CLASS_WORDS, "")),
      weekdays: weekdays.join(""),
    };
    return filled(
      "class",
      summary(facts(...weekdays.map((one) => words.weekday(Number(one))))),
      values,
      words,
    );
  }
  return filled("appointment", summary(), { ...shared, title, date }, words);
}
