import type { ChatReply } from "@nhip/shared/assistants/chat";
import { findSomeone, type Found } from "@nhip/shared/assistants/findSomeone";
import { inStyle } from "@nhip/shared/assistants/replyStyles";
import type { Bilingual } from "@nhip/shared/locale";
import { everydayFinding } from "./builtIn/everyday";
import { Question } from "./builtIn/question";
import { type Inquiry, isFindSomeone } from "./inquiry";
import { chatPrompt, type SelectivePrompt } from "./model/chatPrompt";
import { complete } from "./model/client";
import { peoplePrompt, readPicks } from "./model/peoplePrompt";
import type { ModelSettings } from "./model/settings";
import { readAhead } from "./readAhead";

type Answer = Omit<ChatReply, "source">;

export interface Asking {
  model: ModelSettings | undefined;
  signal: AbortSignal;
  onModelFailure(error: unknown): void;
}

const NO_MODEL: Bilingual = {
  en: "No language model is connected to this server, so I cannot answer that.",
  vi: "Tôi chưa trả lời được câu này vì máy chủ của công ty chưa kết nối mô hình ngôn ngữ.",
};
const MODEL_FAILED: Bilingual = {
  en: "The language model did not answer. Please try again later.",
  vi: "Mô hình ngôn ngữ không trả lời. Bạn hãy thử lại sau.",
};
const TRY_SUGGESTIONS: Bilingual = {
  en: "The suggested questions are answered straight from your records.",
  vi: "Bạn hãy thử các câu hỏi gợi ý bên dưới.",
};
const BUILT_IN_INSTEAD: Bilingual = {
  en: "(The language model did not answer, so this is the built-in answer.)",
  vi: "(Mô hình ngôn ngữ không trả lời nên đây là kết quả của bộ trả lời có sẵn.)",
};
const ASKS_WHO = "ai,quen,tìm người,who,anyone,anybody,someone,somebody,find";

export async function answer(inquiry: Inquiry, asking: Asking): Promise<ChatReply> {
  const { domain, question, style, locale } = inquiry;
  const { model, signal } = asking;
  const finding = isFindSomeone(inquiry) ? undefined : everydayFinding(question, inquiry);
  const found = finding ? undefined : await findPeopleAskedFor(inquiry);
  const builtIn = finding ? inStyle(finding, style, locale) : found;
  const unanswered = (reason: Bilingual): Answer => ({
    text: domain === "private" ? reason[locale] : `${reason[locale]} ${TRY_SUGGESTIONS[locale]}`,
    refs: [],
  });

  // The finder is immediate and cannot invent, so a model is asked only when it finds nobody.
  const isSettled = found && found.result.matches.length + found.result.ruledOut > 0;
  if (!model || isSettled) return reply(builtIn ?? unanswered(NO_MODEL), "builtIn");
  try {
    if (found && isFindSomeone(inquiry))
      return reply(await askForPeople(inquiry, found, model, signal), "model");
    const { text, prompt } = await complete(model, chatPrompt(inquiry), signal);
    return reply({ text: text + trimNote(prompt, inquiry), refs: builtIn?.refs ?? [] }, "model");
  } catch (error) {
    asking.onModelFailure(error);
    if (!builtIn) return reply(unanswered(MODEL_FAILED), "fallback");
    return reply({ ...builtIn, text: `${builtIn.text}\n${BUILT_IN_INSTEAD[locale]}` }, "fallback");
  }
}

function reply({ text, refs }: Answer, source: ChatReply["source"]): ChatReply {
  return { text, refs, source };
}

/** In general Personal chat, a question is for the finder only if it asks for someone. */
async function findPeopleAskedFor(inquiry: Inquiry): Promise<Found | undefined> {
  const { records, messages, question, today, style, locale } = inquiry;
  const isGeneral = !isFindSomeone(inquiry);
  if (!records.persons || (isGeneral && !new Question(question).take(ASKS_WHO))) return undefined;
  const questions = isGeneral
    ? [question]
    : messages.filter(({ role }) => role === "user").map(({ text }) => text);
  await readAhead(records.persons);
  const found = findSomeone({ people: records.persons, questions, today }, style, locale);
  const { matches, understood } = found.result;
  return isGeneral && matches.length + understood.trades.length === 0 ? undefined : found;
}

/** The model only picks. The words stay ours, so that they can name nobody else. */
async function askForPeople(
  inquiry: Inquiry,
  nobody: Answer,
  model: ModelSettings,
  signal: AbortSignal,
): Promise<Answer> {
  const { text, prompt } = await complete(model, peoplePrompt(inquiry), signal);
  const refs = readPicks(text, prompt);
  if (refs.length === 0) return nobody;
  const headline = {
    en: "Nobody is a sure match. The language model suggests these people.",
    vi: "Không có ai khớp hẳn. Mô hình ngôn ngữ gợi ý những người sau.",
  }[inquiry.locale];
  const styled = inStyle({ headline, items: [] }, inquiry.style, inquiry.locale);
  return { text: styled.text + trimNote(prompt, inquiry), refs };
}

function trimNote({ read, total }: SelectivePrompt, { locale }: Inquiry): string {
  if (read === total) return "";
  return {
    en: `\n(The model read only the ${read} most relevant of your ${total} records.)`,
    vi: `\n(Mô hình chỉ đọc ${read} mục liên quan nhất trong số ${total} mục của bạn.)`,
  }[locale];
}
