import type { EvidenceField, FinderPerson } from "../types";
import { writtenOut } from "./shorthand";
import { readWords, type Speller, type Word } from "./words";

/** A record's words. Reading them for meaning costs more, so that waits until a question needs it. */
export interface Profile {
  person: FinderPerson;
  texts: string[];
  fields: EvidenceField[];
  words: Word[];
}

const profiles = new WeakMap<FinderPerson, Profile>();

export function profileOf(person: FinderPerson, speller: Speller): Profile {
  let profile = profiles.get(person);
  if (!profile) {
    const { texts, fields } = textsOf(person);
    const words = readWords(texts, speller, (own, text) =>
      // A note is quoted by the clause, so its words stay as they were written.
      fields[text] === "note" || fields[text] === "log" ? own : writtenOut(own, speller),
    );
    profiles.set(person, (profile = { person, texts, fields, words }));
  }
  return profile;
}

export function fieldAt(
  { fields, words }: Pick<Profile, "fields" | "words">,
  index: number,
): EvidenceField {
  return fields[words[index]!.text]!;
}

export function labelWordsOf({ words, fields }: Profile): Word[] {
  return fields[0] === "name" ? words.filter(({ text }) => text === 0) : [];
}

function textsOf(person: FinderPerson): Pick<Profile, "texts" | "fields"> {
  const texts: string[] = [];
  const fields: EvidenceField[] = [];
  function add(field: EvidenceField, text: string | null | undefined): void {
    if (!text) return;
    texts.push(text);
    fields.push(field);
  }
  add("name", person.name);
  add("title", person.title);
  add("organization", person.organization);
  for (const tag of person.tags) add("tags", tag);
  add("city", person.city);
  add("note", person.note);
  for (const entry of person.log ?? []) add("log", entry.note);
  return { texts, fields };
}
