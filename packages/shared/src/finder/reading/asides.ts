import type { EvidenceField } from "../types";
import { isA, type Span, standsAlone } from "./spans";
import type { Word } from "./words";

/**
 * Marks the words of a record that do not describe its person's own work: a relative's job, something
 * they need or lack, and how the user came to know them. An aside runs to the end of its clause.
 */
export function asidesOf(
  words: readonly Word[],
  spans: readonly Span[],
  fields: readonly EvidenceField[],
): boolean[] {
  const isAside = words.map(() => false);
  for (const span of spans) {
    const { text, clause } = words[span.from]!;
    const field = fields[text];
    if (field === "organization" || field === "city" || field === "title") continue;
    const start = asideStart(span, spans, words, field === "name");
    if (
      start === undefined ||
      !standsAlone(
        span,
        spans.filter(({ from }) => from <= span.from),
      )
    )
      continue;
    for (let index = start; words[index]?.clause === clause; index++) {
      if (index > span.to && spans.some((other) => other.from === index && isA(other, "@but")))
        break;
      isAside[index] = true;
    }
  }
  return isAside;
}

function asideStart(
  span: Span,
  spans: readonly Span[],
  words: readonly Word[],
  isName: boolean,
): number | undefined {
  const { clause } = words[span.from]!;
  if (span.phrase.terms.length === 1 || words[span.to]?.clause !== clause) return undefined;
  const opensClause = words[span.from - 1]?.clause !== clause;
  if (isA(span, "@relative")) {
    const isFollowedByVerb = spans.some(
      (other) => other.from === span.to && isA(other, "@relativeDoes"),
    );
    if (isFollowedByVerb || ((opensClause || isName) && isA(span, "@plainRelative")))
      return span.to;
  }
  if (isName) return undefined;
  if (isA(span, "@aside") || (opensClause && isA(span, "@openingAside"))) return span.to;
  return undefined;
}
