// A phone's label holds a name and whatever told its bearer apart, in any order: "A Hùng điện nước",
// "Sửa tủ lạnh Hưng", "Vợ bs Tuấn". Many given names are also things (Sơn, Hoa, Ngân), so the name is
// found first, and only the rest is read for a trade.
import { isNuisance, labelAsidesOf } from "./labelAsides";
import { endsAt, isTelling, type LabelText } from "./labelText";
import { isAddress, isGivenName, isSurname } from "./nameWords";
import { covers, isA, lengthOf, type Range, type Span } from "./spans";
import { isCapitalised, type Word } from "./words";

export interface Label {
  /** For each word, whether it is the person's name or a way to address them. */
  isName: boolean[];
  /** The words about someone or something else. */
  asides: Range[];
  isNuisance: boolean;
}

const LONGEST_NAME = 4;

/** The words and spans are those of the label alone. */
export function readLabel(words: readonly Word[], all: readonly Span[]): Label {
  const spans = all.filter((span) => !straddlesName(span, words, all));
  const text = { words, spans, hasCapitals: words.some(isCapitalised) };
  const isName = words.map(() => false).fill(true, 0, fullNameLength(text));
  for (let at = 0; at < words.length; at++) {
    if (isName[at] || isInPhrase(text, at, isName)) continue;
    isName[at] = opensName(text, at) || isNameWord(text, at, isName);
  }
  return {
    isName,
    asides: labelAsidesOf(text, isName),
    isNuisance: isNuisance(spans),
  };
}

/** "Nguyễn Công An" and "Phan Văn Luật", but not "Lâm Long Biên". */
function fullNameLength(text: LabelText): number {
  const { words, spans, hasCapitals } = text;
  if (!isSurname(text.words[0])) return 0;
  const isOnlySurname = !spans.some(
    (span) => span.to === 1 && span.likeness === "exact" && isA(span, "@givenName"),
  );
  let length = 1;
  for (; length < LONGEST_NAME && words[length]?.clause === words[0]!.clause; length++) {
    const word = words[length]!;
    const opensPhrase = spans.some(
      (span) =>
        span.from === length && lengthOf(span) > 1 && isTelling(span) && !isMadeOfNames(text, span),
    );
    const isGiven = isGivenName(text.words[length]);
    const looksLikeName = hasCapitals ? isCapitalised(word) && word.spelling.isSyllable : isGiven;
    if (!looksLikeName || (opensPhrase && !(isOnlySurname && isGiven && length < 3))) break;
  }
  const isOpeningPhrase = spans.some(
    (span) => span.from === 0 && lengthOf(span) > 1 && span.to >= length && isTelling(span),
  );
  return length > 1 && !isOpeningPhrase ? length : 0;
}

/** The "Kim Cương" of "Lý Kim Cương". */
function isMadeOfNames(text: LabelText, { from, to, phrase }: Span): boolean {
  const isEnd = to === text.words.length && to - from === 2;
  const isAlike = isCapitalised(text.words[from]!) === isCapitalised(text.words[to - 1]!);
  const isThing =
    !(phrase.place ?? phrase.employer) && phrase.cues.every(({ kind }) => kind !== "names");
  return isEnd && isAlike && isThing && [from, from + 1].every((at) => isGivenName(text.words[at]));
}

/** The "xe Công" of "Lái xe Công" takes one word from a trade and one from a name. */
function straddlesName(span: Span, words: readonly Word[], spans: readonly Span[]): boolean {
  const last = words[span.to - 1]!;
  const endsOnName =
    isGivenName(last) &&
    (isCapitalised(last) ||
      (last.isBare && span.to === words.length && !isAddress(words[0]) && !isGivenName(words[0])));
  return (
    endsOnName &&
    lengthOf(span) === 2 &&
    words[span.from]!.spelling.plain !== "tieng" &&
    !isCapitalised(words[span.from]!) &&
    spans.some((trade) => trade.from < span.from && trade.to === span.to - 1 && isTelling(trade))
  );
}

function isInPhrase(text: LabelText, at: number, isName: readonly boolean[]): boolean {
  return text.spans.some((span) => {
    if (!covers(span, at) || lengthOf(span) < 2 || !isTelling(span) || isName[span.from])
      return false;
    if (isAddressedName(text, span)) return false;
    const isNamesPlace = span.from === 0 || isName[span.from - 1] || followsTitle(text, span.from);
    if (!isNamesPlace || !isGivenName(text.words[span.from])) return true;
    return !isContested(text, span) && !isOnlyName(text, span) && !isDoubleName(text, span, isName);
  });
}

/** What follows has the better claim to its second word: "Bác Ngân hàng xóm", "Cháu Nam học luật". */
function isContested({ words, spans }: LabelText, span: Span): boolean {
  return spans.some(
    (next) =>
      next.from === span.from + 1 &&
      (next.to > span.to
        ? isTelling(next)
        : span.from > 0 && isA(next, "@labelAside") && next.to < words.length),
  );
}

/** Without accents, "a Dung moi" sells no solvent. "Hai san Tu" has a name to spare. */
function isOnlyName({ words }: LabelText, { from, to, likeness }: Span): boolean {
  if (likeness === "exact") return false;
  return from === 0
    ? !words.slice(to).some(({ spelling }) => spelling.isSyllable)
    : words.slice(0, from).every(isAddress);
}

/** "Ông Mai" is no matchmaker, and "Cau Long" may be Uncle Long. */
function isAddressedName({ words, hasCapitals }: LabelText, span: Span): boolean {
  const name = words[1]!;
  const looksLikeName = isCapitalised(name) || (!hasCapitals && name.isBare);
  const isTitle = isA(span, "@titleOfName") && words[2]?.clause === name.clause;
  return (
    span.from === 0 &&
    span.to === 2 &&
    !isTitle &&
    isAddress(words[0]) &&
    isGivenName(name) &&
    looksLikeName
  );
}

/** "Thu Ngân" is no cashier, and "Cô Thanh Xuân" may live anywhere. */
function isDoubleName(text: LabelText, span: Span, isName: readonly boolean[]): boolean {
  const hasName = text.words.some(
    (_, at) => at < span.from && isName[at] && !isAddress(text.words[at]),
  );
  const last = text.words[span.to - 1]!;
  return (
    !hasName &&
    !span.phrase.employer &&
    lengthOf(span) === 2 &&
    isGivenName(text.words[span.from + 1]) &&
    (isCapitalised(last) || (!text.hasCapitals && span.from > 0 && span.to === text.words.length))
  );
}

function followsTitle(text: LabelText, at: number): boolean {
  return endsAt(text, at, "@titleOfName") || (at === 1 && endsAt(text, at, "@parent"));
}

function opensName(text: LabelText, at: number): boolean {
  const next = text.words[at + 1];
  if (!next || !isAddress(text.words[at])) return false;
  return at === 0 || isCapitalised(next) || isGivenName(text.words[at + 1]);
}

function isNameWord(text: LabelText, at: number, isName: readonly boolean[]): boolean {
  const word = text.words[at]!;
  const isGiven = isGivenName(text.words[at]);
  const hasMeaning = text.spans.some((span) => span.from === at && span.phrase.cues.length > 0);
  const isIntroduced =
    followsTitle(text, at) ||
    (isName[at - 1] === true && opensName(text, at - 1) && !isName[at - 2]) ||
    (isName[at - 1] === true && isAddress(text.words[at - 1]) && !isGivenName(text.words[at - 1]));
  if (isAbbreviation(word, text)) return false;
  if (text.hasCapitals && !isCapitalised(word))
    return (isIntroduced || at === 0) && isGiven && !hasMeaning;
  // "Thầy Toán Hùng" teaches maths, but "A Toán tennis" is called Toán.
  if (hasMeaning && !isGiven && isGivenName(text.words[at + 1]) && followsTitle(text, at))
    return false;
  if (isIntroduced) return isGiven || (text.hasCapitals && word.spelling.isSyllable) || !hasMeaning;
  // Once the name is over, capitals belong to a place or a firm: "Bs Nghị tim mạch Việt Tiệp".
  if (!isName[at - 1] && isName.some((is, before) => is && !isAddress(text.words[before])))
    return false;
  // A trade has been given already in "tho dien dao", so the guess at "đào" is not needed.
  const followsTrade =
    word.isBare &&
    !isName.includes(true) &&
    text.spans.some((span) => span.to === at && isTelling(span) && !isA(span, "@doctor"));
  if (isGiven) return text.hasCapitals || at === 0 || !hasMeaning || followsTrade;
  // A rare or foreign name: nothing else is known of the word.
  return at === 0 && !text.spans.some((span) => span.from === 0);
}

function isAbbreviation({ written, spelling }: Word, { words }: LabelText): boolean {
  const isShouted = words.every((word) => word.written === word.written.toUpperCase());
  if (!/[aeiouy]/.test(spelling.plain)) return true;
  return !isShouted && written.length > 1 && written === written.toUpperCase();
}
