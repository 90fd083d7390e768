import type { Day } from "../days";
import { dialable } from "../dialling";
import { email } from "../fields";
import { fold, withoutInvisible } from "../text";
import { type Person, PERSON_LIMITS } from "./records";
import { isMobile, numberOf } from "./sameContact";
import type { ContactCard } from "./vcards";

/** With an `id`, someone already in the network. */
export type Imported = Omit<Person, "id"> & { id?: string };

const IMPORTED_CLOSENESS = 2;
const DETAILS = ["title", "organization", "city"] as const;

export function blankPerson(today: Day): Imported {
  return {
    name: "",
    phone: null,
    otherPhones: [],
    email: null,
    title: null,
    organization: null,
    city: null,
    note: null,
    tags: [],
    closeness: IMPORTED_CLOSENESS,
    reminderDays: 0,
    lastContactAt: null,
    createdAt: today,
    log: [],
  };
}

export function phonesOf({ phone, otherPhones }: Imported): string[] {
  return [phone ?? [], otherPhones].flat();
}

/** Fills what is empty and adds to lists. Nothing that the person already has is replaced. */
export function withCard(
  before: Imported,
  card: ContactCard,
): { person: Imported; isShortened: boolean } {
  let isShortened = false;
  const fit = <T extends string | string[]>(value: T, max: number): T => {
    isShortened ||= value.length > max;
    const kept = value.slice(0, max);
    return (typeof kept === "string" ? clean(kept) : kept) as T;
  };
  const person = { ...before };
  const name = clean(card.name);
  person.name ||= fit(name || clean(card.organization), PERSON_LIMITS.text);
  for (const key of DETAILS) person[key] ??= fit(clean(card[key]), PERSON_LIMITS.text) || null;
  person.email ??= emailsOf(card)[0] ?? null;

  const phones = card.phones
    .map((phone) => fit(current(clean(phone)), PERSON_LIMITS.phone))
    .filter(Boolean)
    .sort((a, b) => Number(isMobile(b)) - Number(isMobile(a)));
  const [main, ...others] = added(phonesOf(person), phones, numberOf);
  person.phone = main ?? null;
  person.otherPhones = fit(others, PERSON_LIMITS.otherPhones);
  const tags = card.tags.map((tag) => fit(clean(tag), PERSON_LIMITS.tag)).filter(Boolean);
  person.tags = fit(added(person.tags, tags, fold), PERSON_LIMITS.tags);

  // A second name is often the useful one: "Hùng thợ điện".
  const otherNames = [name, ...(card.otherNames ?? []).map(clean)].filter(
    (other) => !fold(person.name).includes(fold(other)),
  );
  const notes = [...new Set([...otherNames, clean(card.note)])].filter(
    (note) => !person.note?.includes(note),
  );
  person.note = fit([person.note, ...notes].filter(Boolean).join("\n"), PERSON_LIMITS.note) || null;
  return { person, isShortened };
}

export function emailsOf({ emails }: ContactCard): string[] {
  return emails.flatMap((typed) => email.safeParse(typed).data ?? []);
}

export function clean(text: string | null): string {
  return withoutInvisible(text ?? "")
    .replace(/[\0\p{Surrogate}]/gu, "")
    .trim()
    .normalize("NFC");
}

/** A number stays as it was written, unless its prefix no longer exists. */
function current(phone: string): string {
  return /^(?:0|84)1\d{9}$/.test(phone.replace(/[\s().+-]/g, "")) ? dialable(phone) : phone;
}

function added(list: string[], more: string[], keyOf: (item: string) => string): string[] {
  const seen = new Set(list.map(keyOf));
  return [...list, ...more.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)))];
}
