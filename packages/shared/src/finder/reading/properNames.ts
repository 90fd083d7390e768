import { fieldAt, type Profile } from "./profile";
import { covers, isA, lengthOf, type Span } from "./spans";
import { isCapitalised, type Word } from "./words";

/** "Sơn" is paint in "Công ty Sơn Hải Âu", but a name in "Thép Trường Sơn". */
export function isProperName(span: Span, profile: Profile, spans: readonly Span[]): boolean {
  const field = fieldAt(profile, span.from);
  const word = profile.words[span.from]!;
  if (lengthOf(span) > 1 || !isCapitalised(word) || isAbbreviation(word)) return false;
  if (field === "title" || profile.words[span.from - 1]?.clause !== word.clause) return false;
  if (!word.spelling.isSyllable) return false;
  // Some people give every word of a label a capital: "Chú Tư Gas".
  if (field === "name" && profile.words.every((other) => other.text > 0 || isCapitalised(other)))
    return false;
  return !spans.some(
    (other) =>
      covers(other, span.from - 1) &&
      ["@business", "@teach", "@doctor", "@translate", "@fix", "@sell"].some((group) =>
        isA(other, group),
      ),
  );
}

function isAbbreviation({ written, spelling }: Word): boolean {
  return !/[aeiouy]/.test(spelling.plain) || (written.length > 1 && /^[A-Z]+$/.test(written));
}
