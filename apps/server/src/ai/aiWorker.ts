import { LIMITS } from "@nhip/shared/api/limits";
import { type ChatReply, chatRequest } from "@nhip/shared/assistants/chat";
import { Question } from "@nhip/shared/assistants/query/question";
import { MAX_SENT_RECORDS } from "@nhip/shared/assistants/sentRecords";
import type { Locale } from "@nhip/shared/locale";
import { check } from "@nhip/shared/problems";
import { parseBody } from "../http/parseBody";
import { accepted, Refusal } from "../http/refusal";
import { answer } from "./answer";
import { toInquiry } from "./inquiry";
import { ModelError } from "./model/client";
import { destinationOf, type ModelSettings } from "./model/settings";

export interface Job {
  body: ArrayBuffer;
  /** For refusals, and for the answer if the request asked for it. */
  locale: Locale;
  isLocaleAsked: boolean;
  now: number;
  userId: string;
  model: ModelSettings | undefined;
}

/** Without a job, it cancels the one of that id. */
export type ToThread = { id: number; job?: Job };

type Outcome =
  | { reply: ChatReply; modelFailure?: string }
  | { refusal: Pick<Refusal, "code" | "words" | "field"> }
  | { crash: string };
export type FromThread = Outcome & { id: number };

declare const self: Worker;

const DESTINATION_CHANGED = {
  en: "This server now sends questions somewhere else, so your permission is needed again",
  vi: "Máy chủ đã đổi nơi xử lý câu hỏi nên cần bạn cho phép lại",
};

async function work(
  { body, locale, isLocaleAsked, now, userId, model }: Job,
  signal: AbortSignal,
): Promise<Outcome> {
  const request = accepted(check(chatRequest, parseBody(body, MAX_SENT_RECORDS), locale));
  if (request.destination !== undefined && request.destination !== destinationOf(model)) {
    throw new Refusal("conflict", DESTINATION_CHANGED, "destination");
  }
  const isEnglish = request.messages.some(
    ({ role, text }) => role === "user" && new Question(text.slice(0, 300)).isEnglish,
  );
  let modelFailure: string | undefined;
  // Parsing leaves ten times the body's size as garbage, and answering makes as much again.
  if (body.byteLength > LIMITS.bodyBytes) Bun.gc(true);
  const reply = await answer(
    toInquiry(request, isLocaleAsked ? locale : isEnglish ? "en" : "vi", now, userId),
    {
      model,
      signal,
      // Other errors' messages may quote the model's reply.
      onModelFailure: (error) =>
        (modelFailure = error instanceof ModelError ? error.message : (error as Error).name),
    },
  );
  return { reply, modelFailure };
}

function failure(error: unknown): Outcome {
  if (error instanceof Refusal)
    return { refusal: { code: error.code, words: error.words, field: error.field } };
  // Its message could quote a record, and this goes to the log.
  const { name, stack = "" } = error as Error;
  return {
    crash: [name, ...stack.split("\n").filter((line) => line.startsWith("    at "))].join("\n"),
  };
}

const running = new Map<number, AbortController>();

self.onmessage = async ({ data: { id, job } }: MessageEvent<ToThread>) => {
  if (!job) return running.get(id)?.abort();
  const controller = new AbortController();
  running.set(id, controller);
  const outcome = await work(job, controller.signal).catch(failure);
  running.delete(id);
  self.postMessage({ id, ...outcome } satisfies FromThread);
};
