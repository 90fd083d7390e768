import { endsAt, isTelling, type LabelText } from "./labelText";
import { isAddress } from "./nameWords";
import { isA, lengthOf, overlaps, type Range, type Span } from "./spans";

/** The words of a label that are about someone or something else: "Khách cần vay NH", "Vợ bs Tuấn". */
export function labelAsidesOf(text: LabelText, isName: readonly boolean[]): Range[] {
  return text.spans.flatMap((span) => asideAfter(span, text, isName) ?? []);
}

export function isNuisance(spans: readonly Span[]): boolean {
  return spans.some((span) => isA(span, "@nuisance") && isWhole(span, spans));
}

/** No longer phrase holds it, as "khách sạn" and "xe khách" hold "khách". */
function isWhole(span: Span, spans: readonly Span[]): boolean {
  return !spans.some(
    (other) => overlaps(other, span) && lengthOf(other) > lengthOf(span) && isTelling(other),
  );
}

function asideAfter(span: Span, text: LabelText, isName: readonly boolean[]): Range | undefined {
  const { words, spans } = text;
  // "Học lái xe a Trung" teaches driving, but "Thịnh học lái xe" only learns.
  const isLearner = span.from > 0 && span.phrase.text === "học";
  const phrases = spans.filter(({ from }) => !isName[from] && !(isLearner && from === span.from));
  if (span.to === words.length || !isWhole(span, phrases)) return undefined;
  // Without accents these are too many other words: "cong" is "công" more often than "cổng".
  const isSure =
    span.likeness === "exact" ||
    lengthOf(span) > 1 ||
    span.phrase.text.length > 4 ||
    span.from === 0;
  const opensAside = isA(span, "@relativeOf")
    ? !endsAt(text, span.from, "@linkTo") && !isAddress(words[span.from - 1])
    : isA(span, "@linkTo")
      ? isOtherPerson(span, text, isName)
      : isA(span, "@labelAside") || isA(span, "@aside");
  if (!opensAside || !isSure || (isName[span.from] && !isA(span, "@linkTo"))) return undefined;
  if (span.from === 0 && isA(span, "@customerMark")) return { from: 1, to: words.length };
  let to = span.to + 1;
  while (words[to]?.clause === words[span.to]!.clause) to++;
  return words[span.to]!.clause === words[span.from]!.clause
    ? { from: span.from + 1, to }
    : undefined;
}

/** "Bố cô Nga" and "Hoa bạn bs Thảo", but not "Anh bs Tuấn" or "Mẹ bé Na". */
function isOtherPerson(link: Span, text: LabelText, isName: readonly boolean[]): boolean {
  if (text.words[link.to]!.written.normalize() === "của") return true;
  if (isName[link.from] && isA(link, "@givenName")) return false;
  if (text.words[link.from - 1] && isA(link, "@parent") && isName[link.from]) return false;
  return text.spans.some(
    (lead) =>
      lead.from === link.to &&
      lead.phrase.text !== "bé" &&
      (isA(lead, "@address") ||
        (isA(lead, "@titleOfName") && !(link.from === 0 && isA(link, "@address")))) &&
      isName[lead.to] === true,
  );
}
