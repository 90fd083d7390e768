import { hasWords, pattern, type Span } from "../../reading/phrases";
import { COURTESY } from "./deadline";

export interface Cut extends Span {
  /** Words that go back, at the end of the title. */
  kept?: string;
}

const CLOSING = pattern(
  `(?:[ ,]+${COURTESY}){0,3}(?:[ .,;:!|>→=–—-]|\\p{Extended_Pictographic}|\\p{Emoji_Modifier}|\\ufe0f){0,20}$`,
);
const OPENING = pattern("^(?:[ .,;:!|–—-]|(?:thì|nhớ|sẽ|phải|hãy) )+");

/** Joins what stood around a cut, without the punctuation that set it apart. */
function joined(before: string, after: string): string {
  const left = before.replace(/[ ,;:|>→=/–—-]{1,8}$/, "");
  const right = after.replace(/^[ ,;:|/–—-]+/, "");
  if (/[([]$/.test(left)) {
    return /^[)\]]/.test(right) ? joined(left.slice(0, -1), right.slice(1)) : left + right;
  }
  if (/^[.)\]!]/.test(right)) return left.replace(/\.$/, "") + right;
  const pause = /^ ?([,;:])/.exec(after)?.[1] ?? /([,;:]) ?$/.exec(before)?.[1] ?? "";
  return `${left}${hasWords(left) && right && !left.endsWith(".") ? pause : ""} ${right}`.trim();
}

/** A line without the words that were read. It may be left empty. */
export function titleWithout(line: string, cuts: Cut[]): string {
  if (cuts.length === 0) return line;
  const ordered = [...cuts].sort((a, b) => a.start - b.start);
  let from = 0;
  const pieces = [...ordered, { start: line.length, end: line.length }].map(({ start, end }) => {
    const piece = line.slice(from, Math.max(from, start));
    from = Math.max(from, end);
    return piece;
  });
  const title = pieces.reduce(joined).replace(CLOSING, "");
  const opened = hasWords(pieces[0] ?? "")
    ? title
    : title.replace(OPENING, "").replace(/^./u, (first) => first.toUpperCase());
  const kept = ordered.flatMap(
    (cut) => cut.kept?.replace(/^./, (first) => first.toLowerCase()) ?? [],
  );
  return hasWords(opened) ? [opened, ...kept].join(" ") : "";
}
