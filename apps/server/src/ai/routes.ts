import { LIMITS } from "@nhip/shared/api/limits";
import { aiStatus, chatReply, chatRequest } from "@nhip/shared/assistants/chat";
import { type Call, route } from "../http/route";
import { destinationOf, type ModelSettings } from "./model/settings";
import { answerOnThread } from "./thread";

/** The model is the company's, so someone who was removed keeps only the built-in answers. */
function modelFor({ services, caller }: Call): ModelSettings | undefined {
  return caller.memberships.length > 0 ? services.options.model : undefined;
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
    takesBytes: true,
    handle(call: Call) {
      const { services, caller, locale, now, request } = call;
      const job = {
        body: call.body as ArrayBuffer,
        locale,
        isLocaleAsked: !!request.headers.get("accept-language")?.includes(locale),
        now,
        userId: caller.user.id,
        model: modelFor(call),
      };
      return answerOnThread(job, request.signal, (cause) =>
        services.log.warn({ cause }, "The language model gave no answer"),
      );
    },
  }),
];
