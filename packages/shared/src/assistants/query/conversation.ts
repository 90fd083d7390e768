import { weekdayOf } from "../../days";
import { hasLunarDate, toLunar } from "../../lunar/convert";
import { pattern } from "../../reading/phrases";
import { following, given, takeStep } from "./followUp";
import { wordsOf } from "./matching";
import type { Answer, AnsweringDomain, Query, Reading, Setting, Skill } from "./query";
import { Question } from "./question";
import { sentence, Wording } from "./wording";

/** A follow-up reaches back this many questions. */
const REMEMBERED = 3;
export const LONGEST_QUESTION = 300;

const ASKS_DATE = pattern(
  "^(?:\\S+ ){1,4}(?:là )?(?:ngày|thứ|mùng) (?:mấy|bao nhiêu)(?: âm(?: lịch)?)?(?: \\S+)?\\W*$|^what (?:day|date) is (?:it )?(?:today|tomorrow)",
);

const CAN_DO: Record<AnsweringDomain, [en: string, vi: string]> = {
  work: [
    "I can tell you about tasks, deadlines, meetings, trips, projects and prospects, or fill in a new task.",
    "Bạn có thể hỏi về công việc, thời hạn, lịch họp, công tác, dự án, khách hàng, hoặc bảo tôi giao việc.",
  ],
  family: [
    "I can tell you about classes, pick-ups, exams, breaks, appointments and family events.",
    "Bạn có thể hỏi về lịch học, đưa đón, thi cử, kỳ nghỉ, lịch hẹn và các ngày giỗ, sinh nhật.",
  ],
  personal: [
    "I can tell you about spending, income, saved places and the people you know, or fill in an expense.",
    "Bạn có thể hỏi về thu chi, địa điểm đã lưu, người quen, hoặc bảo tôi ghi một khoản chi.",
  ],
};

/** The last message's query, with what the ones before it lend. */
export function readConversation(
  questions: readonly string[],
  skill: Pick<Skill, "read"> & Partial<Skill>,
): Reading {
  let last: Reading = { query: {}, unknown: [], cues: new Set() };
  for (const text of questions.slice(-REMEMBERED - 1)) {
    const question = new Question(text.length > LONGEST_QUESTION ? "" : text);
    const earlier = last.query;
    const step = takeStep(question, earlier);
    const reading = skill.read(question, earlier.subject);
    const own = { ...reading, query: { ...given(reading.query), ...step } };
    const isFirst =
      Object.keys(earlier).length === 0 || question.words.length === 0 || own.cues.has("greets");
    last = isFirst
      ? own
      : { ...own, query: following(question, own, earlier, () => skill.answer?.(earlier)?.focus) };
  }
  return last;
}

/** Whether showing the answer without these words would answer a different question. */
function isMisleading({ subject, about, who }: Query, { unknown }: Reading): boolean {
  const isMoney = subject === "spending" || subject === "income" || subject === "balance";
  return (
    !about && (isMoney || subject === "breaks" || (!who && unknown.some(({ isName }) => isName)))
  );
}

/** A record that is named, but not in the period or state asked about, is shown all the same. */
function withNearest(answer: Answer, query: Query, skill: Skill, words: Wording): Answer {
  const { about, period, part, only, subject } = query;
  const isMoney = subject === "spending" || subject === "income";
  if (answer.items.length > 0 || !about || isMoney || !(period ?? part ?? only)) return answer;
  const nearest = skill.answer({ ...query, period: undefined, part: undefined, only: undefined });
  if (!nearest?.items.length || nearest.items.length > 2) return answer;
  return {
    ...nearest,
    headline: `${answer.headline} ${words.say("The nearest is:", "Gần nhất là:")}`,
  };
}

/** The built-in answer. Where a word was not understood it says so, and is marked unsure. */
export function answerConversation(
  domain: AnsweringDomain,
  questions: readonly string[],
  skill: Skill,
  setting: Setting,
): Answer {
  const words = new Wording(setting);
  const reading = readConversation(questions, skill);
  const { query, unknown, cues } = reading;
  const answer = cues.has("beyond") && !query.about ? undefined : skill.answer(query);
  const offer = words.say(...CAN_DO[domain]);
  if (
    cues.has("greets") &&
    unknown.length === 0 &&
    !query.subject &&
    !query.about &&
    !query.period
  ) {
    return { headline: `${words.say("At your service.", "Tôi đây.")} ${offer}`, items: [] };
  }
  if (
    query.period?.unit === "day" &&
    ASKS_DATE.test(questions.at(-1) ?? "") &&
    !query.about &&
    !query.subject &&
    unknown.length === 0 &&
    hasLunarDate(query.period.from)
  ) {
    const { day, month } = toLunar(query.period.from);
    return {
      headline: `${sentence(words.day(query.period.from))}: ${words.weekday(weekdayOf(query.period.from))}, ${day}/${month} ${words.say("lunar", "âm lịch")}.`,
      items: [],
    };
  }
  const isBeyondRules = cues.has("relates") || (cues.has("excludes") && !query.except);
  if (
    answer &&
    unknown.length === 0 &&
    (isBeyondRules || (answer.isUnsure && answer.items.length > 0))
  ) {
    const doubt = words.say(
      "I may not have understood all of that, so this is the nearest I have.",
      "Có thể tôi chưa hiểu hết ý nên đây chỉ là kết quả gần nhất.",
    );
    return { ...answer, headline: `${doubt}\n${answer.headline}`, isUnsure: true };
  }
  if (answer && unknown.length === 0 && !cues.has("beyond"))
    return withNearest(answer, query, skill, words);
  const strange = `“${wordsOf(unknown)}”`;
  if (!answer || (cues.has("beyond") && unknown.length === 0)) {
    return {
      headline: `${words.say("I did not understand that.", "Tôi chưa hiểu câu này.")} ${offer}`,
      items: [],
      isUnsure: true,
    };
  }
  const notFound = words.say(
    `I found nothing about ${strange} in your records.`,
    `Tôi không thấy gì về ${strange} trong dữ liệu của bạn.`,
  );
  if (isMisleading(query, reading)) {
    return {
      headline: `${notFound} ${words.say("Could you put it another way?", "Bạn thử gọi theo cách khác được không?")}`,
      items: [],
      isUnsure: true,
    };
  }
  const doubt = words.say(
    `I am not sure what ${strange} means here, so this is the nearest I have.`,
    `Tôi chưa rõ ý ${strange} nên đây chỉ là kết quả gần nhất.`,
  );
  return { ...answer, headline: `${doubt}\n${answer.headline}`, isUnsure: true };
}
