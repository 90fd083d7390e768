import type { Day } from "../days";
import { email } from "../fields";
import { normalizePhone } from "../phone";
import { fold } from "../text";
import { type Person, PERSON_LIMITS } from "./records";
import type { ContactCard } from "./vcards";

type Imported = Omit<Person, "id"> & { id?: string };

export interface ImportRow {
  /** The person as they would be saved. With an `id`, someone already in the network. */
  person: Imported;
  /** The place of its first card in the file, and how many cards it was made from. */
  position: number;
  cards: number;
  isShortened: boolean;
}

export interface SkippedCard {
  /** Its place in the file, from 1. */
  position: number;
  label: string | null;
  reason: "nameless" | "unreadable" | "known";
}

export interface ImportPlan {
  rows: ImportRow[];
  skipped: SkippedCard[];
}

const IMPORTED_CLOSENESS = 2;
const MOBILE = /^\+84[35789]\d{8}$/;
const DETAILS = ["title", "organization", "city"] as const;

/** Works out what an import would do, a card at a time, and changes nothing. */
export class ImportPlanner {
  readonly plan: ImportPlan = { rows: [], skipped: [] };
  private readonly byKey = new Map<string, ImportRow>();
  private readonly numbers = new Map<string, string>();
  private position = 0;

  constructor(private readonly today: Day) {}

  know(person: Person): void {
    this.index({ person, position: 0, cards: 0, isShortened: false });
  }

  add(card: ContactCard): void {
    const name = clean(card.name) || clean(card.organization);
    const skip = (reason: SkippedCard["reason"], label: string | undefined): void =>
      void this.plan.skipped.push({ position: this.position, label: label ?? null, reason });
    this.position++;
    if (!name) return skip("nameless", card.phones[0] ?? card.emails[0]);
    if (name.includes("\ufffd")) return skip("unreadable", name);

    const phones = this.mobilesFirst(card.phones.map(clean).filter(Boolean));
    const row = this.sameAs(name, phones) ?? this.blankRow();
    const before = row.person;
    this.merge(row, { ...card, name, phones });
    if (row.cards === 0 && JSON.stringify(before) === JSON.stringify(row.person))
      return skip("known", name);
    if (row.cards++ === 0) this.plan.rows.push(Object.assign(row, { position: this.position }));
    this.index(row);
  }

  /** Colleagues share a switchboard, so a number must be someone's main one unless names agree. */
  private sameAs(name: string, phones: string[]): ImportRow | undefined {
    const numbers = phones.map((phone) => this.numberOf(phone));
    const keys = [
      ...numbers.flatMap((number) => [`main ${number}`, `named ${number} ${fold(name)}`]),
      numbers[0] ? `any ${numbers[0]}` : `no number ${name}`,
    ];
    return keys.map((key) => this.byKey.get(key)).find(Boolean);
  }

  private index(row: ImportRow): void {
    const { name, phone, otherPhones } = row.person;
    this.byKey.set(phone ? `main ${this.numberOf(phone)}` : `no number ${name}`, row);
    for (const number of [phone ?? [], otherPhones].flat().map((one) => this.numberOf(one))) {
      this.byKey.set(`any ${number}`, row).set(`named ${number} ${fold(name)}`, row);
    }
  }

  /** Fills what is empty and adds to lists. Nothing that the person already has is replaced. */
  private merge(row: ImportRow, card: ContactCard & { name: string }): void {
    const fit = <T extends string | string[]>(value: T, max: number): T => {
      row.isShortened ||= value.length > max;
      const kept = value.slice(0, max);
      return (typeof kept === "string" ? clean(kept) : kept) as T;
    };
    const person = { ...row.person };
    person.name ||= fit(card.name, PERSON_LIMITS.text);
    for (const key of DETAILS) person[key] ??= fit(clean(card[key]), PERSON_LIMITS.text) || null;
    person.email ??= card.emails.find((one) => email.safeParse(one).success) ?? null;

    const had = [person.phone ?? [], person.otherPhones].flat();
    const phones = card.phones.map((phone) => fit(phone, PERSON_LIMITS.phone));
    const [main, ...others] = added(had, phones, (phone) => this.numberOf(phone));
    person.phone = main ?? null;
    person.otherPhones = fit(others, PERSON_LIMITS.otherPhones);
    const tags = card.tags.map((tag) => fit(clean(tag), PERSON_LIMITS.tag)).filter(Boolean);
    person.tags = fit(added(person.tags, tags, fold), PERSON_LIMITS.tags);

    // A second name is often the useful one: "Hùng thợ điện".
    const otherName = fold(person.name).includes(fold(card.name)) ? "" : card.name;
    const notes = [otherName, clean(card.note)].filter((note) => !person.note?.includes(note));
    const note = [person.note, ...notes].filter(Boolean).join("\n");
    person.note = fit(note, PERSON_LIMITS.note) || null;
    row.person = person;
  }

  private blankRow(): ImportRow {
    const person: Imported = {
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
      createdAt: this.today,
      log: [],
    };
    return { person, position: 0, cards: 0, isShortened: false };
  }

  private mobilesFirst(phones: string[]): string[] {
    const rank = (phone: string): number => (MOBILE.test(this.numberOf(phone)) ? 0 : 1);
    return phones.sort((a, b) => rank(a) - rank(b));
  }

  private numberOf(phone: string): string {
    let number = this.numbers.get(phone);
    if (number === undefined) {
      number = normalizePhone(phone) ?? phone.replace(/[\s.()-]/g, "");
      this.numbers.set(phone, number);
    }
    return number;
  }
}

function clean(text: string | null): string {
  return (text ?? "")
    .replace(/[\0\p{Surrogate}]/gu, "")
    .trim()
    .normalize("NFC");
}

function added(list: string[], more: string[], keyOf: (item: string) => string): string[] {
  const seen = new Set(list.map(keyOf));
  return [...list, ...more.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)))];
}
