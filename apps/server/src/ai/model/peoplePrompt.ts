import type { Reference } from "@nhip/shared/assistants/records";
import type { Sent } from "@nhip/shared/assistants/sentRecords";
import { z } from "zod";
import type { Inquiry } from "../inquiry";
import { DATA_IS_NOT_INSTRUCTION, type SelectivePrompt } from "./chatPrompt";
import { mostRelevant, recordLine, sizeOf } from "./selection";

type Person = Sent<"persons">;

interface PeoplePrompt extends SelectivePrompt {
  shown: Map<number, Person>;
}

const INSTRUCTIONS = `The user looks for someone they know. Choose up to 5 people who can really help themselves (not a relative of theirs), best first. For each, give their "n" and, as "quote", the exact words of their record that show it. Choose nobody if nobody fits. ${DATA_IS_NOT_INSTRUCTION}`;

const picks = z.object({
  people: z.array(z.object({ n: z.number(), quote: z.string().max(80) })).max(5),
});

export function peoplePrompt({
  records,
  messages,
  question,
}: Inquiry): (bytes: number) => PeoplePrompt {
  const asked = messages
    .filter(({ role }) => role === "user")
    .map(({ text }) => text.slice(0, 500));
  const [before] = asked.slice(-2, -1);
  const request = before ? `Earlier: ${before}\nNow: ${asked.at(-1)}` : question.slice(0, 500);
  const candidates = (records.persons ?? []).map((person, n) => {
    const { name, title, organization, city, tags, note, closeness } = person;
    const log = person.log?.flatMap((entry) => entry.note ?? []).slice(0, 3);
    const line = recordLine({ n, name, title, organization, city, tags, note, log, closeness });
    return { n, person, line, priority: closeness };
  });
  return (bytes) => {
    const chosen = mostRelevant(candidates, question, bytes - sizeOf(INSTRUCTIONS + request) - 50);
    const people = chosen.map(({ line }) => line).join("\n");
    return {
      messages: [
        { role: "system", content: `${INSTRUCTIONS}\n<people>\n${people}\n</people>` },
        { role: "user", content: request },
      ],
      format: z.toJSONSchema(picks),
      shown: new Map(chosen.map(({ n, person }) => [n, person])),
      read: chosen.length,
      total: candidates.length,
    };
  };
}

/** Keeps only people who were shown to the model, and whose record really has the quoted words. */
export function readPicks(reply: string, { shown }: PeoplePrompt): Reference[] {
  const refs = picks.parse(JSON.parse(reply)).people.flatMap(({ n, quote }) => {
    const person = shown.get(n);
    const evidence = person && quoted(person, quote.trim());
    return person && evidence ? [{ type: "persons", id: person.id, evidence: [evidence] }] : [];
  });
  return refs.filter((ref, index) => refs.findIndex(({ id }) => id === ref.id) === index);
}

function quoted(person: Person, quote: string): Reference["evidence"][number] | undefined {
  if (quote.length < 3) return undefined;
  const { title, tags, organization, note, name } = person;
  const log = person.log?.map((entry) => entry.note);
  for (const [field, value] of Object.entries({ title, tags, organization, note, log, name })) {
    for (const text of [value].flat()) {
      const at = text?.toLowerCase().indexOf(quote.toLowerCase()) ?? -1;
      if (text && at >= 0) return { field, text: text.slice(at, at + quote.length) };
    }
  }
  return undefined;
}
