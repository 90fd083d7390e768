import { LIMITS } from "@nhip/shared/api/limits";
import { aiStatus, chatReply, chatRequest } from "@nhip/shared/assistants/chat";
import { MAX_SENT_RECORDS } from "@nhip/shared/assistants/sentRecords";
import { Refusal } from "../http/refusal";
import { route } from "../http/route";
import { toInquiry } from "./inquiry";
import { ModelError } from "./model/client";
import { destinationOf } from "./model/settings";

const DESTINATION_CHANGED = {
  en: "This server now sends questions somewhere else, so your permission is needed again",
  vi: "Máy chủ đã đổi nơi xử lý câu hỏi nên cần bạn cho phép lại",
};

export const aiRoutes = [
  route({
    method: "GET",
    path: "/ai/status",
    summary: "Where questions to an assistant go",
    reply: aiStatus,
    handle: ({ services }) => ({ destination: destinationOf(services.options.model) }),
  }),
  route({
    method: "POST",
    path: "/ai/chat",
    summary: "Ask an assistant. Neither messages nor records are stored or logged",
    body: chatRequest,
    reply: chatReply,
    maxBytes: LIMITS.aiBodyBytes,
    maxItems: MAX_SENT_RECORDS,
    async handle({ services, body, locale, now, request }) {
      const { model } = services.options;
      if (body.destination !== undefined && body.destination !== destinationOf(model))
        throw new Refusal("conflict", DESTINATION_CHANGED, "destination");
      // The finder's knowledge takes memory, so it is loaded by the first question.
      const { answer } = await import("./answer");
      return answer(toInquiry(body, locale, now), {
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
