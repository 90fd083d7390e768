import type { ChatReply } from "@nhip/shared/assistants/chat";
import { findSomeone, type Found } from "@nhip/shared/assistants/findSomeone";
import { answerFromNotes } from "@nhip/shared/assistants/notebook";
import { answerCommand } from "@nhip/shared/assistants/query/commands";
import { answerConversation, LONGEST_QUESTION } from "@nhip/shared/assistants/query/conversation";
import type { Answer, AnsweringDomain } from "@nhip/shared/assistants/query/query";
import { SKILLS } from "@nhip/shared/assistants/query/skills";
import { inStyle } from "@nhip/shared/assistants/replyStyles";
import { SUGGESTIONS } from "@nhip/shared/assistants/suggestions";
import type { Bilingual } from "@nhip/shared/locale";
import { type Inquiry, isFindSomeone } from "./inquiry";
import { chatPrompt, type SelectivePrompt } from "./model/chatPrompt";
import { complete } from "./model/client";
import { peoplePrompt, readPicks } from "./model/peoplePrompt";
import { queryPrompt, readQuery } from "./model/queryPrompt";
import type { ModelSettings } from "./model/settings";

export interface Asking {
  model: ModelSettings | undefined;
  signal: AbortSignal;
  onModelFailure(error: unknown): void;
}

type Model = Asking & { model: ModelSettings };

const MODEL_FAILED: Bilingual = {
  en: "The language model did not answer. Please try again later.",
  vi: "Mô hình ngôn ngữ không trả lời. Bạn hãy thử lại sau.",
};
const BUILT_IN_INSTEAD: Bilingual = {
  en: "(The language model did not answer, so this is the built-in answer.)",
  vi: "(Mô hình ngôn ngữ không trả lời nên đây là câu trả lời của Nhịp.)",
};
const CUT_SHORT: Bilingual = {
  en: "… (The reply reached its length limit and is incomplete.)",
  vi: "… (Câu trả lời dài quá giới hạn nên bị cắt, chưa đầy đủ.)",
};

const questionsOf = ({ messages }: Inquiry): string[] =>
  messages.filter(({ role }) => role === "user").map(({ text }) => text);

function styled(found: Answer, { style, locale }: Inquiry, source: ChatReply["source"]): ChatReply {
  return { ...inStyle(found, style, locale), source, understood: !found.isUnsure };
}

/** Our own rules are immediate and cannot invent, so a model is asked only where they are unsure. */
export async function answer(inquiry: Inquiry, asking: Asking): Promise<ChatReply> {
  const { domain, locale } = inquiry;
  const { builtIn, better } =
    domain === "private"
      ? aboutAnything(inquiry)
      : isFindSomeone(inquiry)
        ? aboutPeople(inquiry)
        : aboutRecords(domain, inquiry);
  if (!asking.model || !better) return builtIn;
  try {
    return await better({ ...asking, model: asking.model });
  } catch (error) {
    asking.onModelFailure(error);
    const text =
      domain === "private" ? MODEL_FAILED[locale] : `${builtIn.text}\n${BUILT_IN_INSTEAD[locale]}`;
    return { ...builtIn, text, source: "fallback" };
  }
}

interface Attempt {
  builtIn: ChatReply;
  /** How a model could do better. */
  better?: (model: Model) => Promise<ChatReply>;
}

function aboutAnything(inquiry: Inquiry): Attempt {
  const notes = questionsOf(inquiry)
    .slice(0, -1)
    .map((text) => ({ text }));
  return {
    builtIn: styled(answerFromNotes(inquiry.question, notes, inquiry), inquiry, "builtIn"),
    better: (model) => inOwnWords(inquiry, [], model),
  };
}

function aboutRecords(domain: AnsweringDomain, inquiry: Inquiry): Attempt {
  const { question } = inquiry;
  const skill = SKILLS[domain](inquiry);
  const command =
    question.length <= LONGEST_QUESTION ? answerCommand(domain, question, inquiry) : undefined;
  const found = command ?? answerConversation(domain, questionsOf(inquiry), skill, inquiry);
  async function better(asking: Model): Promise<ChatReply> {
    const { text, isCut } = await complete(
      asking.model,
      () => queryPrompt(domain, inquiry),
      asking.signal,
    );
    const query = isCut ? undefined : readQuery(text, domain, skill);
    const worked = query && skill.answer(query);
    if (worked) return styled(worked, inquiry, "model");
    const everyday = SUGGESTIONS[domain].map((each) =>
      answerConversation(domain, [each[inquiry.locale]], skill, inquiry),
    );
    return inOwnWords(
      inquiry,
      [found, ...everyday].filter(({ items, isUnsure }) => items.length > 0 || !isUnsure),
      asking,
    );
  }
  return { builtIn: styled(found, inquiry, "builtIn"), ...(found.isUnsure && { better }) };
}

async function inOwnWords(
  inquiry: Inquiry,
  figures: Answer[],
  { model, signal }: Model,
): Promise<ChatReply> {
  const { text, prompt, isCut } = await complete(model, chatPrompt(inquiry, figures), signal);
  // A figure cut in the middle would read as a smaller one.
  const whole = isCut ? text.replace(/[\d.,\s]*\S*$/, "") + CUT_SHORT[inquiry.locale] : text;
  return { text: whole + trimNote(prompt, inquiry), refs: [], source: "model", understood: true };
}

function aboutPeople(inquiry: Inquiry): Attempt {
  const { records, today, style, locale } = inquiry;
  const { text, refs, result }: Found = findSomeone(
    { people: records.persons ?? [], questions: questionsOf(inquiry), today },
    style,
    locale,
  );
  const { trades, conditions, words } = result.understood;
  const builtIn: ChatReply = {
    text,
    refs,
    source: "builtIn",
    understood: refs.length + trades.length + conditions.length > 0 || !!words,
  };
  /** The model only picks. The words stay ours, so that they can name nobody else. */
  async function better({ model, signal }: Model): Promise<ChatReply> {
    const { text: picked, prompt } = await complete(model, peoplePrompt(inquiry), signal);
    const picks = readPicks(picked, prompt);
    if (picks.length === 0) return { ...builtIn, source: "model" };
    const headline = {
      en: "Nobody is a sure match. The language model suggests these people.",
      vi: "Không có ai thật sự phù hợp. Mô hình ngôn ngữ gợi ý những người sau.",
    }[locale];
    const reply = styled({ headline, items: [] }, inquiry, "model");
    return { ...reply, text: reply.text + trimNote(prompt, inquiry), refs: picks };
  }
  return { builtIn, ...(result.matches.length + result.ruledOut === 0 && { better }) };
}

function trimNote({ read, total }: SelectivePrompt, { locale }: Inquiry): string {
  if (read === total) return "";
  return {
    en: `\n(The model read only the ${read} most relevant of your ${total} records.)`,
    vi: `\n(Mô hình chỉ đọc ${read} mục liên quan nhất trong số ${total} mục của bạn.)`,
  }[locale];
}
