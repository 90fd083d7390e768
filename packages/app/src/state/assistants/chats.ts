import type { ChatReply } from "@nhip/shared/assistants/chat";
import {
  ANSWER_LENGTH,
  type ChatMessage,
  chatMessages,
  type Domain,
} from "@nhip/shared/assistants/records";
import { dayIn } from "@nhip/shared/work/when";
import { today$ } from "../clock";
import { personalRecords } from "../records";
import { serverNow$ } from "../serverClock";
import { GATHER } from "./gather";
import type { Asking } from "./useAsking";

export const messages = personalRecords(chatMessages);

/** How many earlier messages go with a question. */
const HISTORY = 10;

export function oldestFirst(chat: readonly ChatMessage[]): ChatMessage[] {
  return [...chat].sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
}

interface Question {
  domain: Domain;
  text: string;
  /** The company's, by which its tasks fall due. */
  timeZone: string | undefined;
}

/** Tells whether it was answered. Only then does the question join the chat. */
export async function sendMessage(asking: Asking, question: Question): Promise<boolean> {
  const { domain, text } = question;
  const timeZone = domain === "work" ? question.timeZone : undefined;
  const today = timeZone ? dayIn(serverNow$.peek(), timeZone) : today$.peek();
  let leftOut: string | undefined;
  const reply = await asking.send(async () => {
    const gathered = await GATHER[domain](today);
    leftOut = gathered.leftOut;
    const earlier = oldestFirst(
      (await messages.load()).filter((one) => one.domain === domain),
    ).slice(-HISTORY);
    const turns = [...earlier, { role: "user" as const, text }];
    return {
      domain,
      messages: turns.map((turn) => ({ role: turn.role, text: turn.text })),
      records: gathered.records,
      today,
      timeZone,
    };
  });
  if (reply) await keep(question, reply, leftOut);
  return reply !== undefined;
}

async function keep(
  { domain, text }: Question,
  reply: ChatReply,
  leftOut: string | undefined,
): Promise<void> {
  // Later than the last message even if the clock was set back, since the time is also the order.
  const last = oldestFirst(messages.all()).at(-1);
  const time = Math.max(Date.now(), last ? Date.parse(last.createdAt) + 1 : 0);
  await messages.createMany([
    { domain, role: "user", text, createdAt: new Date(time).toISOString() },
    {
      ...reply,
      domain,
      role: "assistant",
      text: reply.text.slice(0, ANSWER_LENGTH),
      createdAt: new Date(time + 1).toISOString(),
      // The built-in answers never look so far back that it matters.
      leftOut: (reply.source === "model" && leftOut) || null,
    },
  ]);
}
