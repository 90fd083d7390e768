import type { ChatReply } from "@nhip/shared/assistants/chat";
import { withoutContactDetails } from "@nhip/shared/assistants/contactDetails";
import { sentPerson } from "@nhip/shared/assistants/sentPerson";
import { byCloseness } from "@nhip/shared/people/listing";
import type { Person } from "@nhip/shared/people/records";
import type { Asked } from "../assistants/ask";
import { readAssistant } from "../assistants/settings";
import { today$ } from "../clock";
import { currentLocale } from "../preferences";
import { people } from "./records";
import { loadWorkContacts, type WorkContact, type WorkContactType } from "./workContacts";

export interface Search extends Pick<ChatReply, "text" | "refs"> {
  /** This search's questions, oldest first. A later one may narrow an earlier one. */
  questions: string[];
  atWork: Record<WorkContactType, WorkContact[]>;
  /** The server gave no answer, so this one is the device's alone. */
  isLocal?: boolean;
}

const HINTED_NAMES = 100;
const MOST_AT_WORK = 5;

/** Its tables are large, so it loads only when someone searches. */
const loadFinder = () => import("./finder");

/** Gets the finder ready while the user is still speaking. */
export async function prepareSearch(): Promise<void> {
  const [finder, network, atWork] = await Promise.all([
    loadFinder(),
    people.load(),
    loadWorkContacts(),
  ]);
  await finder.prepareFinder(
    [...network.map(sentPerson), ...Object.values(atWork).flat()],
    () => new Promise((resolve) => setTimeout(resolve)),
  );
}

/** The answer that the server's own finder would give, with colleagues and sales contacts. */
export async function searchDevice(questions: string[]): Promise<Search> {
  const [{ findPeople, findSomeone }, network, contacts, { replyStyle }] = await Promise.all([
    loadFinder(),
    people.load(),
    loadWorkContacts(),
    readAssistant("personal"),
  ]);
  const asked = { questions, today: today$.peek() };
  const { text, refs } = findSomeone(
    { ...asked, people: network.map(sentPerson) },
    replyStyle,
    currentLocale(),
  );
  const among = (type: WorkContactType): WorkContact[] =>
    findPeople({ ...asked, people: contacts[type] })
      .matches.slice(0, MOST_AT_WORK)
      .flatMap(({ id }) => contacts[type].find((contact) => contact.id === id) ?? []);
  const atWork = {
    "directory-entries": among("directory-entries"),
    "prospect-contacts": among("prospect-contacts"),
  };
  return { text, refs, questions, atWork };
}

/** Persons alone, and no chat but this search's own questions. */
export async function requestFor(questions: string[]): Promise<Asked> {
  return {
    domain: "personal",
    messages: questions.map((text) => ({ role: "user", text: withoutContactDetails(text) })),
    records: { persons: (await people.load()).map(sentPerson) },
    today: today$.peek(),
  };
}

export type Candidate = Pick<WorkContact, "id" | "name" | "phone" | "title">;

/** Everyone found, in the order shown. */
export function candidatesOf({ refs, atWork }: Search): Candidate[] {
  return [...refs.flatMap(({ id }) => people.get(id) ?? []), ...Object.values(atWork).flat()];
}

/** Tags the person whom a search should have found. Returns the tag. */
export async function pointTo(person: Person, questions: string[]): Promise<string> {
  const { tagFor } = await loadFinder();
  const tag = tagFor(sentPerson(person), { questions, today: today$.peek() }, currentLocale());
  await people.update(person.id, { tags: [...new Set([...person.tags, tag])] });
  return tag;
}

/** The closest people's names, for the recogniser. */
export async function nameHints(): Promise<string[]> {
  const closest = byCloseness(await people.load()).slice(0, HINTED_NAMES);
  return closest.map(({ name }) => name);
}
