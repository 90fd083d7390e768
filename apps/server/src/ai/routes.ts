import { LIMITS } from "@nhip/shared/api/limits";
import { aiStatus, chatReply, type ChatRequest, chatRequest } from "@nhip/shared/assistants/chat";
import { MAX_SENT_RECORDS } from "@nhip/shared/assistants/sentRecords";
import type { Locale } from "@nhip/shared/locale";
import { fold } from "@nhip/shared/text";
import { Refusal } from "../http/refusal";
import { type Call, route } from "../http/route";
import { toInquiry } from "./inquiry";
import { ModelError } from "./model/client";
import { destinationOf, type ModelSettings } from "./model/settings";

const DESTINATION_CHANGED = {
  en: "This server now sends questions somewhere else, so your permission is needed again",
  vi: "Máy chủ đã đổi nơi xử lý câu hỏi nên cần bạn cho phép lại",
};

/** The model is the company's, so someone who was removed keeps only the built-in answers. */
function modelFor({ services, caller }: Call): ModelSettings | undefined {
  return caller.memberships.length > 0 ? services.options.model : undefined;
}

/** A client that names no language gets that of its question, where accents in a name don't count. */
function defaultLocale({ request, locale }: Call, { messages }: ChatRequest): Locale {
  if (request.headers.get("accept-language")?.includes(locale)) return locale;
  const words = messages.at(-1)!.text.split(/\s+/);
  const accented = words.filter((word) => fold(word) !== word.toLowerCase());
  const isVietnamese =
    accented.length * 3 >= words.length && accented.some((word) => /^\p{Ll}/u.test(word));
  return isVietnamese ? "vi" : locale;
}

export const aiRoutes = [
  route({
    method: "GET",
    path: "/ai/status",
    summary: "Where questions to an assistant go",
    reply: aiStatus,
    handle: (call) => ({ destination: destinationOf(modelFor(call)) }),
  }),
  route({
    method: "POST",
    path: "/ai/chat",
    summary: "Ask an assistant. Neither messages nor records are stored or logged",
    body: chatRequest,
    reply: chatReply,
    maxBytes: LIMITS.aiBodyBytes,
    maxItems: MAX_SENT_RECORDS,
    async handle(call) {
      const { services, caller, body, now, request } = call;
      const model = modelFor(call);
      if (body.destination !== undefined && body.destination !== destinationOf(model))
        throw new Refusal("conflict", DESTINATION_CHANGED, "destination");
      // The finder's knowledge takes memory, so it is loaded by the first question.
      const { answer } = await import("./answer");
      return answer(toInquiry(body, defaultLocale(call, body), now, caller.user.id), {
        model,
        signal: request.signal,
        onModelFailure(error) {
          // Other errors' messages may quote the model's reply.
          const cause = error instanceof ModelError ? error.message : (error as Error).name;
          services.log.warn({ cause }, "The language model gave no answer");
        },
      });
    },
  }),
];
