import VCard from "vcf";
import type { Day } from "../days";
import { foldedWords } from "../text";
import { birthdayOf } from "./birthdays";
import { cardLines, decodeLine } from "./vcardLines";

/** One entry of an address book, as its owner wrote it. */
export interface ContactCard {
  name: string | null;
  /** Nicknames, and the name with its prefix, middle name and suffix. */
  otherNames?: string[];
  birthday?: Day | null;
  phones: string[];
  emails: string[];
  title: string | null;
  organization: string | null;
  city: string | null;
  note: string | null;
  tags: string[];
}

/** Photos and the like are most of a file, and are never parsed. */
const WANTED =
  /^(?:[\w-]+\.)?(?:FN|N|NICKNAME|X-ANDROID-CUSTOM|BDAY|TEL|EMAIL|TITLE|ROLE|ORG|ADR|NOTE|CATEGORIES)[;:]/i;
/** Groups that address books put everyone in. */
const SYSTEM_GROUP = /^(?:my ?contacts|starred(?: in android)?|imported .*|đã nhập .*)$/i;

const BIRTHDAY = /^(\d{4}|--)-?(\d\d)-?(\d\d)/;

/** Throws a `VCardError` on any other text. */
export function readContactCards(text: string): ContactCard[] {
  return cardLines(text).map((lines) => {
    const wanted = lines.filter((line) => WANTED.test(line)).map(decodeLine);
    return toContact(
      new VCard().parse(
        ["BEGIN:VCARD", "VERSION:4.0", ...wanted.map(oneLine), "END:VCARD"].join("\r\n"),
      ),
    );
  });
}

export function readVCards(text: string): Pick<ContactCard, "name" | "phones">[] {
  return readContactCards(text).map(({ name, phones }) => ({ name, phones }));
}

/** A bare "Hùng" gives way to "Hùng điện nước". Names that add no word are dropped. */
export function namesOf(
  shown: string | null | undefined,
  others: readonly string[],
): Pick<ContactCard, "name" | "otherNames"> {
  const words = foldedWords(shown ?? "");
  const fuller = others.filter((other) => foldedWords(other).some((word) => !words.includes(word)));
  const better =
    words.length < 2 &&
    fuller.find((other) => words.every((word) => foldedWords(other).includes(word)));
  const name = better || shown || null;
  return { name, otherNames: fuller.filter((other) => other !== name) };
}

function oneLine(line: string): string {
  return line.replace(/\r\n|\r|\n/g, "\\n");
}

function toContact({ data }: VCard): ContactCard {
  const raw = (key: string): string[] => [data[key] ?? []].flat().map((one) => one.valueOf() ?? "");
  const texts = (key: string): string[] => raw(key).map(unescape).filter(Boolean);
  const parts = (key: string): string[] => split(raw(key)[0] ?? "", ";");
  const [family, given, middle, prefix, suffix] = parts("n");
  const wholeName = [prefix, family, middle, given, suffix].filter(Boolean).join(" ");
  const nicknames = [
    ...raw("nickname").flatMap((list) => split(list, ",")),
    ...raw("xAndroidCustom").flatMap((row) =>
      row.includes("/nickname;") ? (split(row, ";")[1] ?? []) : [],
    ),
  ];
  const [, year, month, day] = BIRTHDAY.exec(texts("bday")[0] ?? "") ?? [];
  return {
    ...namesOf(texts("fn")[0], [wholeName, ...nicknames]),
    birthday: birthdayOf(Number(year), Number(month), Number(day)),
    phones: texts("tel").map((phone) => phone.replace(/^tel:/i, "")),
    emails: texts("email"),
    title: texts("title")[0] ?? texts("role")[0] ?? null,
    organization: parts("org").filter(Boolean).join(", ") || null,
    city: parts("adr")[3] || parts("adr")[4] || null,
    note: [...new Set(texts("note"))].join("\n") || null,
    tags: raw("categories")
      .flatMap((list) => split(list, ","))
      .filter((tag) => tag && !SYSTEM_GROUP.test(tag)),
  };
}

function split(value: string, separator: ";" | ","): string[] {
  return value
    .replace(/\\.|[;,]/g, (mark) => (mark === separator ? "\0" : mark))
    .split("\0")
    .map(unescape);
}

function unescape(value: string): string {
  return value
    .replace(/\\([\\,;:"nN])/g, (_, mark: string) => (/n/i.test(mark) ? "\n" : mark))
    .trim()
    .normalize("NFC");
}
