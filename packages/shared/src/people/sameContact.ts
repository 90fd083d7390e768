import { dialable } from "../dialling";
import { accentedWords, fold } from "../text";

/** What tells one contact from another. A missing name is empty. */
export interface Identity {
  name: string;
  phones: readonly string[];
  emails: readonly string[];
  /** Such as the job title and the city, in a fixed order. */
  details: readonly (string | null)[];
}

const MOBILE = /^0[35789]\d{8}$/;
const ADDRESS = /^(?:a|anh|c|chi|e|em|co|chu|bac|ong|ba|di|cau|mo|thim|thay|mr|mrs|ms)$/;
const SURNAME =
  /^(?:nguyen|tran|le|pham|hoang|huynh|phan|vu|vo|dang|bui|do|ho|ngo|duong|ly|dinh|trinh|truong)$/;
/** "Vợ anh Hùng" is not Hùng, though she may answer his number. */
const RELATIVE = new Set(["vợ", "chồng", "mẹ", "bố", "con", "má"].flatMap(accentedWords));

/** One form for every way to write a number, whichever side of 2018 it was saved on. */
export function numberOf(phone: string): string {
  return dialable(phone).replace(/^(?:\+|00)84/, "0") || phone;
}

/** A foreign number may be either kind. It counts as a mobile, since names must agree as well. */
export function isMobile(phone: string): boolean {
  const number = numberOf(phone);
  return MOBILE.test(number) || /^\+\d{9,}$/.test(number);
}

/**
 * Two contacts are one person when their names agree and they share a mobile number or an email, or
 * when nothing in them disagrees. A shared landline, or a name alone, joins no people who differ.
 */
export function isSameContact(a: Identity, b: Identity): boolean {
  const [mobilesOfA, mobilesOfB] = [mobilesOf(a), mobilesOf(b)];
  const [emailsOfA, emailsOfB] = [a.emails.map(fold), b.emails.map(fold)];
  if (share(mobilesOfA, mobilesOfB) || share(emailsOfA, emailsOfB))
    return !a.name || !b.name || namesAgree(a.name, b.name);
  const [wordsOfA, wordsOfB] = [accentedWords(a.name), accentedWords(b.name)];
  return (
    a.name !== "" &&
    (a.name === b.name || (wordsOfA.length > 0 && isSameRun(wordsOfA, wordsOfB))) &&
    !differ(a.phones.map(numberOf), b.phones.map(numberOf)) &&
    !differ(mobilesOfA, mobilesOfB) &&
    !differ(emailsOfA, emailsOfB) &&
    a.details.every((own, at) => !own || !b.details[at] || holdsOther(own, b.details[at]))
  );
}

function mobilesOf({ phones }: Identity): string[] {
  return phones.filter(isMobile).map(numberOf);
}

function share(a: readonly string[], b: readonly string[]): boolean {
  return a.some((item) => b.includes(item));
}

function differ(a: readonly string[], b: readonly string[]): boolean {
  return a.length > 0 && b.length > 0 && !share(a, b);
}

function holdsOther(a: string, b: string): boolean {
  return fold(a).includes(fold(b)) || fold(b).includes(fold(a));
}

/** "Hung" may be Hùng or Hưng, but Hùng is not Hưng. */
function isSameWord(a: string, b: string): boolean {
  return a === b || a === fold(b) || b === fold(a);
}

function isSameRun(a: readonly string[], b: readonly string[]): boolean {
  return a.length === b.length && a.every((word, at) => isSameWord(word, b[at]!));
}

/** "Trần Văn Hùng" agrees with "Hùng" and with "A Hùng thợ điện", but not with "Lê Văn Hùng". */
function namesAgree(first: string, second: string): boolean {
  const [a, b] = [nameWordsOf(first), nameWordsOf(second)];
  if (a.length === 0 || b.length === 0) return first === second;
  if (a.some((word) => RELATIVE.has(word)) !== b.some((word) => RELATIVE.has(word))) return false;
  const holds = (words: string[], word: string): boolean =>
    words.some((own) => isSameWord(own, word));
  if (a.every((word) => holds(b, word)) || b.every((word) => holds(a, word))) return true;
  if (isFullName(a) && isFullName(b)) return false;
  return isSameWord(givenNameOf(first), givenNameOf(second)) && !RELATIVE.has(a[0]!);
}

/** The last word of a name, which ends where its capitals do: Hùng in "Trần Văn Hùng" and "A Hùng thợ điện". */
function givenNameOf(label: string): string {
  const words = nameWordsOf(label.match(/^\S+(?: \p{Lu}\p{Ll}+(?!\S))*/u)?.[0] ?? label);
  const all = nameWordsOf(label);
  return (
    (label === label.toLowerCase() ? all[isFullName(all) ? all.length - 1 : 0] : words.at(-1)) ?? ""
  );
}

function nameWordsOf(name: string): string[] {
  const words = accentedWords(name);
  return words.length > 1 && ADDRESS.test(fold(words[0]!)) ? words.slice(1) : words;
}

function isFullName(words: readonly string[]): boolean {
  return words.length > 1 && SURNAME.test(fold(words[0]!));
}
