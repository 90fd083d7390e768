import type { Day } from "../days";
import { dialable } from "../dialling";
import { fold, foldedWords } from "../text";
import { blankPerson, clean, emailsOf, type Imported, phonesOf, withCard } from "./mergeCard";
import type { Person } from "./records";
import { type Identity, isMobile, isSameContact, numberOf } from "./sameContact";
import { type ContactCard, readContactCards } from "./vcards";

export interface ImportRow {
  /** The person as they would be saved. */
  person: Imported;
  /** The place of its first card in the file, from 1. */
  position: number;
  /** The cards that it was made from. */
  cards: ContactCard[];
  birthday?: Day | null;
  isShortened: boolean;
}

export interface SkippedCard {
  position: number;
  label: string | null;
  reason: "nameless" | "unreadable" | "known";
  /** Of someone known, whose birthday may still be new to Events. */
  birthday?: Day | null;
}

export interface ImportPlan {
  rows: ImportRow[];
  skipped: SkippedCard[];
}

/** A mailbox or a name that thousands of cards share must not make the import quadratic. */
const MOST_COMPARED = 50;

/** Works out what an import would do, a card at a time, and changes nothing. */
export class ImportPlanner {
  private readonly plan: ImportPlan = { rows: [], skipped: [] };
  private readonly byKey = new Map<string, ImportRow[]>();
  private readonly nameless: [card: ContactCard, position: number][] = [];
  private position = 0;

  constructor(private readonly today: Day) {}

  know(person: Person): void {
    this.index({ person, position: 0, cards: [], birthday: null, isShortened: false });
  }

  add(card: ContactCard): void {
    // A card without a name waits, since the one that names its person may come later.
    if (clean(card.name)) this.place(card, ++this.position);
    else this.nameless.push([card, ++this.position]);
  }

  finish(): ImportPlan {
    for (const [card, position] of this.nameless.splice(0)) this.place(card, position);
    for (const list of [this.plan.rows, this.plan.skipped])
      list.sort((a, b) => a.position - b.position);
    return this.plan;
  }

  private place(card: ContactCard, position: number): void {
    const skip = (why: Omit<SkippedCard, "position">): void =>
      void this.plan.skipped.push({ position, ...why });
    const own = withCard(blankPerson(this.today), card).person;
    if (own.name.includes("\ufffd")) return skip({ reason: "unreadable", label: own.name });

    const identity = identityOf({ person: own, cards: [card], birthday: card.birthday });
    const readings = clean(card.name) ? [identity] : [identity, { ...identity, name: "" }];
    const alike = keysOf(identity).flatMap(
      (key) => this.byKey.get(key)?.slice(-MOST_COMPARED) ?? [],
    );
    const same = alike.filter((row) => readings.some((one) => isSameContact(one, identityOf(row))));
    const known = same.find(
      (row) =>
        row.cards.length === 0 &&
        JSON.stringify(withCard(row.person, card).person) === JSON.stringify(row.person),
    );
    if (known) return skip({ reason: "known", label: known.person.name, birthday: card.birthday });
    if (!same[0] && !own.name)
      return skip({ reason: "nameless", label: card.phones[0] ?? card.emails[0] ?? null });

    const row = same[0] ?? {
      person: blankPerson(this.today),
      position,
      cards: [],
      birthday: null,
      isShortened: false,
    };
    const { person, isShortened } = withCard(row.person, card);
    if (row.cards.push(card) === 1) this.plan.rows.push(Object.assign(row, { position }));
    row.person = person;
    row.birthday ??= card.birthday;
    row.isShortened ||= isShortened;
    this.index(row);
  }

  private index(row: ImportRow): void {
    for (const key of keysOf(identityOf(row))) {
      const rows = this.byKey.get(key);
      if (!rows) this.byKey.set(key, [row]);
      else if (!rows.slice(-MOST_COMPARED).includes(row)) rows.push(row);
    }
  }
}

export function isMerge({ person, cards }: ImportRow): boolean {
  return cards.length > 1 || person.id !== undefined;
}

/** Who is saved when the user declines a row's merge: each of its named cards, as a new person. */
export function keptApart({ cards }: ImportRow, today: Day): Imported[] {
  return cards.map((card) => withCard(blankPerson(today), card).person).filter(({ name }) => name);
}

/** The people that a vCard file adds to an empty network, with their phones as they would be dialled. */
export function readContacts(vcardText: string): { name: string; phones: string[] }[] {
  const planner = new ImportPlanner("2000-01-01");
  for (const card of readContactCards(vcardText)) planner.add(card);
  return planner.finish().rows.map(({ person }) => ({
    name: person.name,
    phones: phonesOf(person).map(dialable).filter(Boolean),
  }));
}

function identityOf({
  person,
  cards,
  birthday,
}: Pick<ImportRow, "person" | "cards" | "birthday">): Identity {
  const { name, email, title, organization, city, note } = person;
  return {
    name,
    phones: phonesOf(person),
    emails: [email ?? [], ...cards.slice(0, MOST_COMPARED).map(emailsOf)].flat(),
    details: [title, organization, city, note, birthday?.slice(5) ?? null],
  };
}

/** Contacts that are one person share at least one of these. */
function keysOf({ name, phones, emails }: Identity): string[] {
  const nameKey = `name ${foldedWords(name).join(" ") || name}`;
  return [
    ...phones.map((phone) => (isMobile(phone) ? numberOf(phone) : `${nameKey} ${numberOf(phone)}`)),
    ...emails.map(fold),
    nameKey,
  ];
}
