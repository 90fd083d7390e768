import { type ChatMessage, chatMessages } from "@nhip/shared/assistants/records";
import { personalRecords } from "../records";

export const messages = personalRecords(chatMessages);

export function oldestFirst(chat: readonly ChatMessage[]): ChatMessage[] {
  return [...chat].sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
}
