import type { EvidenceField, FinderPerson } from "../types";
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
    profiles.set(person, (profile = { person, texts, fields, words: readWords(texts, speller) }));
  }
  return profile;
}

export function fieldAt(
  { fields, words }: Pick<Profile, "fields" | "words">,
  index: number,
): EvidenceField {
  return fields[words[index]!.text]!;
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
