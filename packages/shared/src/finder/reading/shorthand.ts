import { SHORTHAND } from "../knowledge/labels";
import { lexicon, listOf } from "./lexicon";
import { isGivenName } from "./nameWords";
import { findSpans, isWithin, lengthOf, type Range } from "./spans";
import {
  createSpeller,
  hasAccent,
  isCapitalised,
  opensWith,
  type Speller,
  type Spelling,
  type Word,
} from "./words";

type Bearer = keyof typeof SHORTHAND;

interface Form {
  short: Spelling[];
  needsCapitals: boolean;
  long: string[];
  bearer: Bearer;
}

const DOCTOR = /\b(?:bs|bsck\w*|dr|bac si|pk|phong kham)\b/;
const TEACHER = /^(?:co|thay|gv|gs|lop|gia su|ms|mr|teacher)\b/;
const LONGEST_TITLE = /^(?:bac si|phong kham|co giao|thay giao|gia su)\b/;

let forms: Map<string, Form[]> | undefined;

/** Writes out the abbreviations in one short text: "Sở XD" becomes "Sở xây dựng". */
export function writtenOut(
  words: readonly Word[],
  speller: Speller,
  source: "record" | "question" = "record",
): Word[] {
  forms ??= indexForms();
  const result: Word[] = [];
  for (let from = 0; from < words.length;) {
    const word = words[from]!;
    const form = forms
      .get(word.spelling.plain)
      ?.find(
        (known) => (source === "record" || known.bearer === "anyone") && holds(known, words, from),
      );
    const long = form?.long ?? completionOf(result, word);
    if (!long) result.push(word);
    for (const written of long ?? (isUnlistedBank(word) ? ["bank"] : []))
      result.push({ ...word, written, spelling: speller(written), isBare: false });
    from += form?.short.length ?? 1;
  }
  return result;
}

/** Initials that finish a known phrase: the LĐ of "Sở LĐ", the SK of "tổ chức SK". */
function completionOf(before: readonly Word[], word: Word): string[] | undefined {
  const previous = before.at(-1);
  if (!previous || !/^\p{Lu}{2,4}$/u.test(word.written) || word.spelling.isSyllable)
    return undefined;
  if (isGivenName(previous) && isCapitalised(previous)) return undefined;
  const { vocabulary } = lexicon();
  const isKnown = vocabulary
    .get(word.spelling.plain)
    ?.some(
      ({ spellings }) =>
        spellings[1]?.plain === word.spelling.plain &&
        spellings[0]!.plain === previous.spelling.plain,
    );
  if (isKnown) return undefined;
  const initials = Array.from(word.spelling.plain);
  for (const { text, spellings, cues } of vocabulary.get(previous.spelling.plain) ?? []) {
    const cut = spellings.length - initials.length;
    if (cut < 1 || !cues.some(({ kind, parts }) => kind !== "needs" && parts.length === 1))
      continue;
    const isFinished = initials.every((letter, at) => spellings[cut + at]!.plain[0] === letter);
    if (isFinished && opensWith(before.slice(-cut), spellings.slice(0, cut)))
      return text.split(" ").slice(-initials.length);
  }
  return undefined;
}

function isUnlistedBank({ spelling: { plain } }: Word): boolean {
  return plain.endsWith("bank") && !lexicon().vocabulary.has(plain);
}

function holds(
  { short, needsCapitals, bearer }: Form,
  words: readonly Word[],
  from: number,
): boolean {
  const isWritten = short.every((wanted, at) => {
    const word = words[from + at];
    if (word?.spelling.plain !== wanted.plain) return false;
    if (needsCapitals && word.written !== word.written.toUpperCase()) return false;
    // "Do Thi Lan" and "Co Thu Van" are names, not "đô thị" and "văn".
    const isSure =
      bearer === "anyone" || bearer === "doctor" || words[0]!.spelling.plain === "thay";
    const mayLackAccents = (word.isBare && isSure) || !word.spelling.isSyllable;
    return word.spelling.exact === wanted.exact || (mayLackAccents && !hasAccent(word.spelling));
  });
  return (
    isWritten &&
    isBorneBy(bearer, words, from) &&
    !isInPhrase({ from, to: from + short.length }, words)
  );
}

/** The word right after the title is a name if it can be one: "Cô Lý", but "Cô Hoa lý". */
function isBorneBy(bearer: Bearer, words: readonly Word[], at: number): boolean {
  if (bearer === "anyone") return true;
  if (bearer === "label" || bearer === "opening")
    return words[at]!.text === 0 && (bearer === "label" || (at === 0 && words.length > 1));
  const opening = words
    .slice(0, at)
    .map(({ spelling }) => spelling.plain)
    .join(" ");
  if (!(bearer === "doctor" ? DOCTOR : TEACHER).test(opening)) return false;
  const [previous, word, next] = [words[at - 1]!, words[at]!, words[at + 1]];
  if (!word.spelling.isSyllable) return true;
  const namePlace = LONGEST_TITLE.test(opening) ? 2 : 1;
  const isBeforeName = next !== undefined && next.spelling.isSyllable && isCapitalised(next);
  if (at === namePlace)
    return !isCapitalised(word) ? isBeforeName : bearer === "doctor" && isBeforeName;
  // The second word of three is a middle name: "Thầy Lê Văn Tám".
  if (at === namePlace + 1)
    return !(isBeforeName && word.spelling.plain === "van" && isCapitalised(word));
  return !previous.spelling.isSyllable || !isCapitalised(word) || !isCapitalised(previous);
}

function isInPhrase(range: Range, words: readonly Word[]): boolean {
  return findSpans(words, false).some(
    (span) => span.phrase.isCompound && lengthOf(span) > lengthOf(range) && isWithin(range, [span]),
  );
}

function indexForms(): Map<string, Form[]> {
  const speller = createSpeller();
  const index = new Map<string, Form[]>();
  for (const bearer of ["doctor", "teacher", "opening", "label", "anyone"] as const) {
    for (const entry of listOf(SHORTHAND[bearer])) {
      const [shorts = "", long = ""] = entry.split("=");
      for (const text of shorts.split("/")) {
        const short = text.split(" ").map(speller);
        const form = {
          short,
          needsCapitals: text !== text.toLowerCase(),
          long: long.split(" "),
          bearer,
        };
        index.set(short[0]!.plain, [...(index.get(short[0]!.plain) ?? []), form]);
      }
    }
  }
  return index;
}
