/* Private without a model: whatever the user says is a note, and a question looks through them. */
import type { Day } from "../days";
import { beginning, pattern, phrase } from "../reading/phrases";
import { COMMON_CUES } from "./query/commonCues";
import { documentOf, matching, termsHeld, termsOf, wordsOf } from "./query/matching";
import type { Answer, Setting } from "./query/query";
import { Question, vocabulary } from "./query/question";
import { isWithin, takeWhen } from "./query/when";
import { Wording } from "./query/wording";
import { counted } from "./replyStyles";

export interface Note {
  text: string;
  day?: Day;
}

const KEEPS = pattern(
  "^(?:hãy )?(?:ghi nhớ|ghi chú|ghi lại|ghi|lưu lại|lưu|nhớ|remember|note)(?: (?:giúp|giùm|hộ)(?: tôi| mình| anh| chị)?)?(?: là| rằng| that)?[:,]? ",
);
const ASKS = phrase(
  "\\p{L}+(?= ?\\?)|(?:gì|j|nào|đâu|ai|mấy|bao nhiêu|bn|bao giờ|không|ko|chưa|sao)(?: (?:nhỉ|vậy|thế|ta|rồi|ấy|nhỉ|ạ|em))*\\W*$|nhỉ\\W*$|^(?:tìm|xem|cho (?:tôi|mình) (?:xem|biết)|nhắc lại|liệt kê|khi nào|bao giờ|ai|what|where|when|who|which|how|find|show|list)",
);
const WANTS_TALK = beginning(
  "chào|xin chào|hi|hello|viết|soạn|dịch|kể|tư vấn|làm sao|làm thế nào|write|draft|translate|tell me a|how (?:do|can|should) i",
);
const WORDS = vocabulary<string>(COMMON_CUES, {
  filler:
    "dặn,lưu,ghi nhớ,cất,sổ,sổ tay | noted,say,said,told,write down,wrote,remember,put,keep,kept",
});

/** Whether the user asked in so many words that this be kept. */
export const isToKeep = (text: string): boolean => KEEPS.test(text) && !text.endsWith("?");

const isNote = (text: string): boolean =>
  isToKeep(text) || !(ASKS.test(text) || WANTS_TALK.test(text));

/** `earlier` is all that the user has written, oldest first. Unsure where no note helps. */
export function answerFromNotes(
  message: string,
  earlier: readonly Note[],
  setting: Pick<Setting, "today" | "locale">,
): Answer {
  const words = new Wording(setting);
  if (isNote(message)) {
    return {
      headline: words.say(
        "Noted. Ask me for it whenever you need it.",
        "Tôi đã ghi lại. Khi cần, bạn cứ hỏi.",
      ),
      items: [],
    };
  }
  const limits = words.say(
    "I am a notebook: I keep what you tell me and find it again. Conversation, advice and drafting need a language model, which your admin can connect.",
    "Tôi là một cuốn sổ tay: ghi nhớ điều bạn kể và tìm lại khi cần. Muốn trò chuyện, xin lời khuyên hay nhờ soạn thảo thì cần quản trị viên kết nối một mô hình ngôn ngữ.",
  );
  if (WANTS_TALK.test(message)) return { headline: limits, items: [], isUnsure: true };

  const question = new Question(message.slice(0, 300));
  const { period } = takeWhen(question, setting.today, "past");
  question.takeCues(WORDS);
  const terms = termsOf(question);
  const notes = earlier
    .filter(({ text }) => isNote(text))
    .map((note) => documentOf(note, note.text))
    .reverse();
  const held = termsHeld(terms, notes);
  const isFound = held.length * 2 >= terms.length;
  const found = isFound
    ? matching(held, notes).filter(
        ({ day }) => terms.length > 0 || !period || !day || isWithin(period, day),
      )
    : [];
  if (found.length === 0) {
    const what =
      terms.length > 0 ? words.say(` about “${wordsOf(terms)}”`, ` về “${wordsOf(terms)}”`) : "";
    return {
      headline: `${words.say(`I have no note${what}.`, `Tôi chưa có ghi chú nào${what}.`)} ${limits}`,
      items: [],
      isUnsure: true,
    };
  }
  const isNear = held.length < terms.length;
  return {
    headline: isNear
      ? words.say("The nearest that you have noted:", "Ghi chú gần với câu hỏi nhất:")
      : words.say(
          `You have ${counted(found.length, "note")}, latest first:`,
          `Bạn có ${found.length} ghi chú, mới nhất ở trên:`,
        ),
    items: found.map(({ text, day }) => ({
      text: text.replace(KEEPS, "").replace(/\s+/g, " ") + (day ? ` (${words.date(day)})` : ""),
    })),
    isUnsure: isNear || terms.length === 0,
  };
}
