import type { ChatReply } from "@nhip/shared/assistants/chat";
import { sentPerson } from "@nhip/shared/assistants/sentPerson";
import { byCloseness } from "@nhip/shared/people/listing";
import { readAssistant } from "../assistants/settings";
import type { Asking } from "../assistants/useAsking";
import { today$ } from "../clock";
import { currentLocale } from "../preferences";
import { UnreachableError } from "../session";
import { people } from "./records";

export interface Search extends Pick<ChatReply, "text" | "refs"> {
  /** This search's questions, oldest first. A later one may narrow an earlier one. */
  questions: string[];
  /** Found on the phone, because the server could not be reached. */
  isLocal: boolean;
}

const REMEMBERED_QUESTIONS = 6;
const HINTED_NAMES = 100;

/** Sends persons alone, and no chat but this search's own questions. */
export async function search(
  asking: Asking,
  earlier: string[],
  question: string,
): Promise<Search | undefined> {
  const questions = [...earlier.filter((one) => one !== question), question].slice(
    -REMEMBERED_QUESTIONS,
  );
  const today = today$.peek();
  const persons = (await people.load()).map(sentPerson);
  const messages = questions.map((text) => ({ role: "user" as const, text }));
  try {
    const asked = { domain: "personal" as const, messages, records: { persons }, today };
    const reply = await asking.send(async () => asked);
    return reply && { ...reply, questions, isLocal: false };
  } catch (error) {
    if (!(error instanceof UnreachableError)) throw error;
    const { findSomeone } = await import("@nhip/shared/assistants/findSomeone");
    const { replyStyle } = await readAssistant("personal");
    const { text, refs } = findSomeone(
      { people: persons, questions, today },
      replyStyle,
      currentLocale(),
    );
    return { text, refs, questions, isLocal: true };
  }
}

/** The closest people's names, for the recogniser. */
export async function nameHints(): Promise<string[]> {
  const closest = byCloseness(await people.load()).slice(0, HINTED_NAMES);
  return closest.map(({ name }) => name);
}
