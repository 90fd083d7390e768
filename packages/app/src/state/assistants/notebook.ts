import { type AiStatus, BUILT_IN, type ChatReply } from "@nhip/shared/assistants/chat";
import { answerFromNotes, isToKeep } from "@nhip/shared/assistants/notebook";
import type { ChatMessage } from "@nhip/shared/assistants/records";
import { inStyle } from "@nhip/shared/assistants/replyStyles";
import { type Day, deviceDay } from "@nhip/shared/days";
import { currentLocale } from "../preferences";
import { api } from "../session";
import { consents, readAssistant } from "./settings";

const STATUS_MS = 3000;

/** With no connection, what the user last allowed tells. */
async function hasModel(): Promise<boolean> {
  const status = await api()
    .get<AiStatus>("/ai/status", { quiet: true, timeoutMs: STATUS_MS })
    .catch(() => consents.private.read());
  return (status?.destination ?? BUILT_IN) !== BUILT_IN;
}

/** Private's answer from its own chat, on the device. Undefined where a model should answer. */
export async function answerOnDevice(
  text: string,
  chat: ChatMessage[],
  today: Day,
): Promise<ChatReply | undefined> {
  const locale = currentLocale();
  const notes = chat
    .filter(({ role }) => role === "user")
    .map((one) => ({ text: one.text, day: deviceDay(one.createdAt) }));
  const answer = answerFromNotes(text, notes, { today, locale });
  const isSettled = isToKeep(text) || (answer.items.length > 0 && !answer.isUnsure);
  if (!isSettled && (await hasModel())) return undefined;
  const { replyStyle } = await readAssistant("private");
  return {
    ...inStyle(answer, replyStyle, locale),
    source: "builtIn",
    understood: !answer.isUnsure,
  };
}
