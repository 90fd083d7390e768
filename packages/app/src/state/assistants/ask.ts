import {
  type AiStatus,
  type ChatReply,
  type ChatRequest,
  MAX_MODEL_SECONDS,
} from "@nhip/shared/assistants/chat";
import { covers, widened } from "@nhip/shared/assistants/consent";
import { maskedRecords } from "@nhip/shared/assistants/contactDetails";
import type { Domain } from "@nhip/shared/assistants/records";
import { kindsIn, type RecordKind } from "@nhip/shared/assistants/sentRecords";
import { currentLocale } from "../preferences";
import { api, ApiError } from "../session";
import { consents, readAssistant } from "./settings";

export type Outgoing = ChatRequest & AiStatus;
export type Asked = Pick<ChatRequest, "domain" | "messages" | "records" | "today" | "timeZone">;

const STATUS_MS = 8000;
const ANSWER_MS = (MAX_MODEL_SECONDS + 10) * 1000;

/** Whether these kinds can be sent without asking, to wherever the user last allowed. */
export async function consentStands(domain: Domain, kinds: RecordKind[]): Promise<boolean> {
  const given = await consents[domain].read();
  if (!given || (await readAssistant(domain)).askEveryTime) return false;
  return covers(given, { destination: given.destination, kinds });
}

/**
 * The one way that anything reaches an assistant. It resolves to nothing if the user does not
 * allow it, and never queues: a message that fails stays unsent.
 */
export async function ask(
  asked: Asked,
  isAllowed: (outgoing: Outgoing) => Promise<boolean>,
  signal: AbortSignal,
): Promise<ChatReply | undefined> {
  const { domain } = asked;
  const records = maskedRecords(asked.records);
  const { replyStyle } = await readAssistant(domain);
  const given = await consents[domain].read();
  const kinds = kindsIn(records);
  const to = (destination: string): Outgoing => ({
    ...asked,
    records,
    style: replyStyle,
    locale: currentLocale(),
    destination,
  });
  const post = (outgoing: Outgoing): Promise<ChatReply> =>
    api().post<ChatReply>("/ai/chat", outgoing, { quiet: true, timeoutMs: ANSWER_MS, signal });

  if (given && (await consentStands(domain, kinds))) {
    try {
      return await post(to(given.destination));
    } catch (error) {
      // A 409 is the server declining to pass it on to a destination that was not allowed.
      if (!(error instanceof ApiError && error.code === "conflict")) throw error;
    }
  }
  const options = { quiet: true, timeoutMs: STATUS_MS, signal };
  const { destination } = await api().get<AiStatus>("/ai/status", options);
  if (!(await isAllowed(to(destination)))) return undefined;
  await consents[domain].set(widened(given, { destination, kinds }));
  return post(to(destination));
}
