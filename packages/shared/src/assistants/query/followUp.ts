import { addDays, startOfWeek, weekdayOf } from "../../days";
import { phrase } from "../../reading/phrases";
import type { Query, Reading } from "./query";
import type { Question } from "./question";
import { shifted } from "./when";

const OPENS_FOLLOW_UP = phrase(
  "^(?:(?:à|ok|thế|vậy|rồi),? )*(?:còn(?! (?:bao|mấy|những|việc gì|việc nào|gì|ai|lại))|thế|vậy)|^(?:and|also|then)",
);
const AFTER =
  "(?:the )?(?:day|week|month|one) after(?: that)?|(?:the )?following (?:day|week|month)|(?:hôm|ngày|tuần|tháng) (?:sau đó|kế đó|tiếp theo)|hôm sau";
const BEFORE =
  "(?:the )?(?:day|week|month|one) before(?: that)?|(?:hôm|ngày|tuần|tháng) trước (?:đó|nữa)";
const STEP = phrase(`(${AFTER})(?! (?:tomorrow|next))|(?:${BEFORE})(?! yesterday)`);

/** Takes "the week after" and "tháng trước đó", which count from the period asked about before. */
export function takeStep(question: Question, { period }: Query): Query {
  const step = period && STEP.exec(question.text);
  if (!step) return {};
  question.mark({ start: step.index, end: step.index + step[0].length }, "time");
  return { period: shifted(period, step[1] ? 1 : -1) };
}

export const given = (query: Query): Query =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== undefined));

const KINDRED = [
  ["spending", "income", "balance"],
  ["people", "contacted", "contactsDue"],
  ["classes", "pickups", "day"],
  ["tasks", "agenda", "meetings", "trips", "projects"],
];

/** The query that a message means after an earlier one. `focus` is what that answer was about. */
export function following(
  question: Question,
  { query: own, cues, unknown }: Reading,
  earlier: Query,
  focus: () => Query | undefined,
): Query {
  const query = given(own);
  const { subject, about, who, period, projects, only } = query;
  const isKindred =
    !subject ||
    subject === earlier.subject ||
    KINDRED.some((group) => group.includes(subject) && group.includes(earlier.subject ?? ""));
  const isMarked = cues.has("follows") || OPENS_FOLLOW_UP.test(question.text);
  const refers = cues.has("refers") && !about;
  const namesNothing =
    !about && !period && !projects && !Array.isArray(who) && unknown.length === 0;
  const asksFact = [
    "where",
    "when",
    "clock",
    "who",
    "count",
    "most",
    "least",
    "howMuch",
    "teacher",
    "brings",
  ].some((cue) => cues.has(cue));
  const isFragment =
    question.words.every(({ role }) => role !== "cue") ||
    (!subject && !only && question.words.length <= 3);
  const asksMore =
    namesNothing && isKindred && (!subject || (asksFact && !only && question.words.length <= 6));
  if (
    !isMarked &&
    !refers &&
    !isFragment &&
    !asksMore &&
    !(query.measure === "compare" && !subject)
  ) {
    // After "Tuần sau có việc gì?", "Có họp không?" is still about next week.
    const keepsPeriod =
      namesNothing && isKindred && !only && !query.tense && !query.measure && earlier.period;
    return keepsPeriod ? { period: earlier.period, ...query } : query;
  }

  const base: Query = {
    ...earlier,
    ...((refers || (asksMore && !(earlier.about && earlier.by))) && focus()),
  };
  if (period) {
    base.versus = query.measure === "compare" ? earlier.period : undefined;
    base.part = undefined;
    // After "tuần sau", "còn thứ 6?" is that week's Friday.
    const isBareWeekday =
      period.unit === "day" &&
      earlier.period?.unit === "week" &&
      /th[ứu] \S+(?: th[ìi] sao)?\W*$|day\W*$/iu.test(question.text) &&
      !/today|yesterday/i.test(question.text);
    const day =
      isBareWeekday &&
      earlier.period &&
      addDays(startOfWeek(earlier.period.from), weekdayOf(period.from) - 1);
    if (day) query.period = { from: day, to: day, unit: "day" };
    if (base.measure === "next" || base.measure === "last") base.measure = undefined;
  }
  if (!isKindred || (subject && subject !== earlier.subject && isMarked && !refers)) {
    const { who: whose, period: when, projects: where, about: what } = base;
    return given({
      who: whose,
      period: about ? undefined : when,
      projects: where,
      about: refers ? what : undefined,
      ...query,
    });
  }
  // Another person has other records, and another record its own person.
  if (Array.isArray(who) && earlier.subject !== "exams" && earlier.subject !== "classes")
    base.about = undefined;
  if (about && isMarked && earlier.about && !cues.has("refers"))
    base.who = earlier.subject === "events" ? undefined : base.who;
  if (who === "me" && !isMarked) query.who = base.who;
  if (projects && earlier.projects) base.about = undefined;
  return given({
    ...base,
    ...query,
    ...(!isMarked &&
      subject &&
      earlier.subject !== "tasks" &&
      asksMore &&
      subject === "agenda" && { subject: earlier.subject }),
  });
}
