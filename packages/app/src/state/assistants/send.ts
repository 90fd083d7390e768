import type { ChatReply } from "@nhip/shared/assistants/chat";
import { ANSWER_LENGTH, type Domain } from "@nhip/shared/assistants/records";
import { dayIn } from "@nhip/shared/work/when";
import { today$ } from "../clock";
import { serverNow$ } from "../serverClock";
import { messages, oldestFirst } from "./chats";
import { GATHER, type Gathered } from "./gather";
import { answerOnDevice } from "./notebook";
import type { Asking } from "./useAsking";

/** How many earlier messages go with a question. */
const HISTORY = 10;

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
  const chat = oldestFirst((await messages.load()).filter((one) => one.domain === domain));
  const turns = [...chat.slice(-HISTORY), { role: "user" as const, text }];
  let notes: Omit<Gathered, "records"> = {};
  const reply =
    (domain === "private" ? await answerOnDevice(text, chat, today) : undefined) ??
    (await asking.send(async () => {
      const questions = turns.filter(({ role }) => role === "user").map((turn) => turn.text);
      const { records, ...rest } = await GATHER[domain]({ today, questions, timeZone });
      notes = rest;
      return {
        domain,
        messages: turns.map((turn) => ({ role: turn.role, text: turn.text })),
        records,
        today,
        timeZone,
      };
    }));
  if (reply)
    await keep(
      question,
      reply,
      notes.isShort || reply.source === "model" ? notes.leftOut : undefined,
    );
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
      leftOut: leftOut ?? null,
    },
  ]);
}
