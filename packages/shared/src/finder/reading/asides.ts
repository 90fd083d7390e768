import type { EvidenceField } from "../types";
import { isA, type Range, type Span, standsAlone } from "./spans";
import type { Word } from "./words";

/**
 * The words of a record that do not describe its person's own work: a relative's job, something
 * they need or lack, and how the user came to know them. An aside runs to the end of its clause.
 */
export function asidesOf(
  words: readonly Word[],
  spans: readonly Span[],
  fields: readonly EvidenceField[],
): Range[] {
  return spans.flatMap((span) => {
    const { text, clause } = words[span.from]!;
    const field = fields[text];
    if (field !== "note" && field !== "log" && field !== "tags") return [];
    if (!opensAside(span, spans, words)) return [];
    if (
      !standsAlone(
        span,
        spans.filter(({ from }) => from <= span.from),
      )
    )
      return [];
    const turn = spans.find((other) => other.from > span.to && isA(other, "@but"));
    let to = span.to;
    while (words[to]?.clause === clause && to !== turn?.from) to++;
    return [{ from: span.to, to }];
  });
}

function opensAside(span: Span, spans: readonly Span[], words: readonly Word[]): boolean {
  const { clause } = words[span.from]!;
  if (span.phrase.terms.length === 1 || words[span.to]?.clause !== clause) return false;
  const opensClause = words[span.from - 1]?.clause !== clause;
  if (isA(span, "@relative")) {
    const isFollowedByVerb = spans.some(
      (other) => other.from === span.to && isA(other, "@relativeDoes"),
    );
    if (isFollowedByVerb || (opensClause && isA(span, "@plainRelative"))) return true;
  }
  return isA(span, "@aside") || (opensClause && isA(span, "@openingAside"));
}
