import { fieldAt, type Profile } from "./profile";
import { covers, isA, lengthOf, type Span } from "./spans";
import { isCapitalised, type Word } from "./words";

/** Part of a full name such as "Nguyễn Công An". */
export function isOwnName(span: Span, profile: Profile, spans: readonly Span[]): boolean {
  if (fieldAt(profile, span.from) !== "name" || span.from > 3) return false;
  const word = profile.words[span.from]!;
  if (!isCapitalised(word) || isAbbreviation(word) || word.clause !== 1) return false;
  return lengthOf(span) === 1
    ? word.written.length < 6
    : span.to <= 4 &&
        isCapitalised(profile.words[span.to - 1]!) &&
        spans.some((other) => other.from === 0 && isA(other, "@surname"));
}

/** "Sơn" is paint in "Công ty Sơn Hải Âu", but a name in "Thép Trường Sơn" and "Anh Sơn". */
export function isProperName(span: Span, profile: Profile, spans: readonly Span[]): boolean {
  const field = fieldAt(profile, span.from);
  if (field === "name") return isOwnName(span, profile, spans);
  const word = profile.words[span.from]!;
  if (lengthOf(span) > 1 || !isCapitalised(word) || isAbbreviation(word)) return false;
  if (field === "title" || profile.words[span.from - 1]?.clause !== word.clause) return false;
  if (!word.spelling.isSyllable) return false;
  return !spans.some(
    (other) =>
      covers(other, span.from - 1) &&
      (isA(other, "@business") || isA(other, "@teach") || isA(other, "@doctor")),
  );
}

function isAbbreviation({ written, spelling }: Word): boolean {
  return !/[aeiouy]/.test(spelling.plain) || (written.length > 1 && /^[A-Z]+$/.test(written));
}
