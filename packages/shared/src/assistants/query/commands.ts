/* A command only fills in a form. Its reply links to that form, and the user saves it. */
import { formatVnd } from "../../money/format";
import { findAmounts } from "../../reading/amounts";
import { findDates } from "../../reading/dates";
import { beginning, blanked, pattern, phrase, tidy } from "../../reading/phrases";
import { fold } from "../../text";
import { listLines } from "../../work/quick/lines";
import { previewLines } from "../../work/quick/preview";
import { newFamilyEntry } from "./family/command";
import { filled } from "./filledForm";
import { highest, isIn, type Term, termsOf } from "./matching";
import { groupBy } from "./measure";
import { PERSONAL_WORDS } from "./personal/cues";
import { indexPersonal } from "./personal/personalIndex";
import type { Answer, AnsweringDomain, Setting } from "./query";
import { Question } from "./question";
import { clock, facts, sentence, unique, Wording } from "./wording";

const PLEASE = "(?:(?:em ơi|em|hãy|nhờ em|làm ơn|please|pls),? )*";
const FOR_ME = "(?: (?:giúp|giùm|dùm|hộ|cho) (?:tôi|mình|anh|chị|tui)(?! \\p{Lu}))?";
const ADDS = pattern(
  `^${PLEASE}(?:thêm(?! thông tin| chi tiết)|tạo|ghi(?! chú)|nhập|lưu|đặt(?= lịch)|lên(?= lịch)|xếp(?= lịch)|nhắc(?= (?:tôi|mình|anh|chị|tui) )|add|create|log|record|schedule|remind me(?: to)?|book)(?: lại| thêm| vào sổ)?${FOR_ME}(?: (?:tôi|mình|tui))?:? `,
);
const ASSIGNS = beginning(
  `${PLEASE}(?:giao(?: việc)?(?: cho)?(?! ban| hàng)|phân công|nhờ|assign|ask|tell(?! me))`,
);
const ASKS = pattern(
  "\\?|(?<![\\p{L}])(?:ai|gì|j|nào|đâu|bao nhiêu|bn|mấy|chưa|không|ko|sao|what|who|when|where|which|how|for (?:today|tomorrow|(?:this|next) week))(?![\\p{L}])",
);
const FORM_WORD = pattern(
  "^(?:(?:một|1|an?|new) )*(?:lịch hẹn|lịch(?! sử)|công việc|việc|task|nhiệm vụ|khoản(?: chi| thu)?|chi|thu(?! )|expense|income|appointment)(?: mới)?:? (?:to |for |of )?",
);

function newTask(text: string, setting: Setting): Answer {
  const words = new Wording(setting);
  const members = unique((setting.records.tasks ?? []).map(({ assignee }) => assignee)).map(
    (name) => ({ name, userId: name }),
  );
  const kind = beginning("(?:cuộc |buổi )?họp|gặp|meeting|meet").test(text)
    ? "meeting"
    : beginning("(?:đi |chuyến )?công tác|(?:business )?trip").test(text)
      ? "trip"
      : "task";
  const line = sentence(text);
  const { title, assigneeId, due, time } = previewLines(listLines(line), {
    today: setting.today,
    members,
  })[0]?.task ?? { title: line };
  return filled(
    "task",
    facts(title, assigneeId, time && clock(time), due && words.day(due)),
    { text: line, kind },
    words,
  );
}

type Indexed = ReturnType<typeof indexPersonal>["money"][number];

function termsOfNote(note: string): Term[] {
  const question = new Question(note);
  question.takeCues(PERSONAL_WORDS);
  return termsOf(question);
}

/** A syllable that only begins a longer word does not count: "tiền nhà" is no "nhà thầu". */
function noteSays({ name, item }: Indexed, term: Term): boolean {
  if (!isIn(name, term)) return false;
  if (term.to - term.from > 1 || term.pairs.some((pair) => name.has(pair))) return true;
  return !termsOfNote(item.note ?? "").some(
    (own, index, all) => fold(own.text) === fold(term.text) && all[index + 1]?.from === own.to,
  );
}

function newTransaction(typed: string, setting: Setting): Answer | undefined {
  const words = new Wording(setting);
  const [amount] = findAmounts(typed);
  if (!amount) return undefined;
  const date = findDates(blanked(typed, amount), setting.today, "past").find(
    ({ form }) => form !== "short",
  );
  const rest = [amount, date].reduce<string>(
    (text, span) => (span ? blanked(text, span) : text),
    typed,
  );
  const note = sentence(
    tidy(rest).replace(
      pattern(
        "^(?:(?:sáng|trưa|chiều|tối|tôi|mình|i|vừa|mới|đã|khoản|chi|tiêu|xài|thu|nhận|được|hết|cho|spent|paid|got|received|on|for) )+|(?: (?:hết|mất|được|nhé|nha|sáng|trưa|chiều|tối))+$",
        "g",
      ),
      "",
    ),
  );
  const terms = termsOfNote(note);
  // The category is the one that entries with such words have had most often.
  const fit = (entry: Indexed): number =>
    terms.filter((term) => isIn(entry.rest, term) || noteSays(entry, term)).length;
  const alike = highest(
    indexPersonal(setting).money.filter((one) => fit(one) * 2 >= Math.max(1, terms.length)),
    fit,
  ).map(({ item }) => item);
  const [usual] =
    highest(
      groupBy(alike, ({ category }) => category),
      ([, own]) => own.length,
    )[0]?.[1] ?? [];
  const isIncome =
    phrase("thu(?! )|^thu|nhận|lương|thưởng|income|received|salary").test(typed) &&
    !phrase("chi|trả|paid|spent").test(typed);
  const kind = isIncome ? "income" : "expense";
  const category = usual?.kind === kind ? usual.category : undefined;
  const day = date?.day ?? setting.today;
  const summary = facts(
    `${isIncome ? words.say("Income", "Thu") : words.say("Expense", "Chi")} ${formatVnd(amount.amount, setting.locale)}`,
    note,
    category,
    words.day(day),
  );
  return filled(
    "transaction",
    summary,
    { kind, amount: String(amount.amount), note, category, date: day },
    words,
  );
}

/** Undefined if the message is a question. */
export function answerCommand(
  domain: AnsweringDomain,
  message: string,
  setting: Setting,
): Answer | undefined {
  const text = tidy(message);
  if (ASKS.test(text)) return undefined;
  const opening = ADDS.exec(text)?.[0];
  const rest = text.slice(opening?.length);
  if (domain === "personal") {
    return opening ||
      !phrase("trên|dưới|hơn|over|under|above|below|than|các khoản|những khoản").test(text)
      ? newTransaction(rest, setting)
      : undefined;
  }
  if (domain === "work" && ASSIGNS.test(text)) return newTask(text, setting);
  if (!opening) return undefined;
  return (domain === "work" ? newTask : newFamilyEntry)(rest.replace(FORM_WORD, ""), setting);
}
