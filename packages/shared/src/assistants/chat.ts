import { z } from "zod";
import { timeZone } from "../api/accounts";
import { day, omissible, text } from "../fields";
import { LOCALES } from "../locale";
import { problem } from "../problems";
import {
  ANSWER_LENGTH,
  ANSWER_SOURCES,
  DOMAINS,
  QUESTION_LENGTH,
  reference,
  REPLY_STYLES,
} from "./records";
import { DOMAIN_KINDS, kindsIn, SENT, type SentRecords } from "./sentRecords";

export const MAX_MESSAGES = 100;
/** The destination of a server that has no language model. */
export const BUILT_IN = "built-in";
export const MAX_MODEL_SECONDS = 60;

const NOT_THIS_DOMAIN = {
  en: "An assistant takes only the kinds of record of its own domain",
  vi: "Mỗi trợ lý chỉ nhận các loại dữ liệu thuộc lĩnh vực của mình",
};
const NO_QUESTION = {
  en: `The last message must be the user’s, of at most ${QUESTION_LENGTH} characters`,
  vi: `Tin nhắn cuối phải là câu hỏi của người dùng, tối đa ${QUESTION_LENGTH} ký tự`,
};
const OTHER_CENTURY = {
  en: "Enter a date from 2000 to 2098",
  vi: "Hãy nhập ngày trong khoảng năm 2000 đến 2098",
};

const message = z.object({ role: z.enum(["user", "assistant"]), text: text(ANSWER_LENGTH) });
export type Message = z.output<typeof message>;

/** A task as the API gives it names its assignee by id, from which the server works out `mine`. */
const received = { ...SENT, tasks: SENT.tasks.extend({ assigneeId: z.string().nullish() }) };
type ReceivedRecords = Omit<SentRecords, "tasks"> & { tasks?: z.output<typeof received.tasks>[] };

// Loose, so that a key of no domain is refused below instead of being dropped.
const records = z.looseObject(
  Object.fromEntries(
    Object.entries(received).map(([kind, one]) => [kind, z.array(one).optional()]),
  ),
) as z.ZodType<ReceivedRecords>;

export const chatRequest = z
  .object({
    domain: z.enum(DOMAINS),
    style: z.enum(REPLY_STYLES).default("brief"),
    messages: z.array(message).min(1).max(MAX_MESSAGES),
    records: records.default({}),
    today: omissible(
      day.refine((value) => value >= "2000" && value < "2099", problem(OTHER_CENTURY)),
    ),
    locale: omissible(z.enum(LOCALES)),
    timeZone: omissible(timeZone),
    /** The one that the user consented to. */
    destination: omissible(z.string().max(500)),
  })
  .refine(
    ({ domain, records: sent }) =>
      kindsIn(sent).every((kind) => DOMAIN_KINDS[domain].some((own) => own === kind)),
    problem(NOT_THIS_DOMAIN, "records"),
  )
  .refine(
    ({ messages }) => {
      const last = messages.at(-1);
      return last?.role === "user" && last.text.length <= QUESTION_LENGTH;
    },
    problem(NO_QUESTION, "messages"),
  );
export type ChatRequest = z.output<typeof chatRequest>;

export const chatReply = z.object({
  text: z.string(),
  /** Best first. */
  refs: z.array(reference),
  source: z.enum(ANSWER_SOURCES),
  /** False when the question was not answered, or only by the nearest records. */
  understood: z.boolean(),
});
export type ChatReply = z.output<typeof chatReply>;

export const aiStatus = z.object({ destination: z.string() });
export type AiStatus = z.output<typeof aiStatus>;
