import { meaningOf } from "../reading/meaning";
import { type Span, standsAlone } from "../reading/spans";
import type { IsAsked } from "./asking";
import type { Condition } from "./condition";
import { type Draft, follows, isOpen, take } from "./draft";

export function employerSpansOf(draft: Draft): Span[] {
  return draft.spans.filter(
    (span) =>
      span.phrase.employer &&
      isOpen(draft, span) &&
      standsAlone(span, draft.spans) &&
      !follows(draft, span.from, "@honorific"),
  );
}

/** "Ai làm ở Vietcombank" asks for that bank's people, not for any banker. */
export function takeEmployers(draft: Draft, isAsked: IsAsked): Condition[] {
  const spans = employerSpansOf(draft).filter(isAsked);
  for (const span of spans) take(draft, span);
  return spans.length > 0 ? [atEmployers(spans)] : [];
}

export function atEmployers(spans: readonly Span[]): Condition {
  const names = [...new Set(spans.map(({ phrase }) => phrase.employer!))];
  return {
    kind: "employer",
    label: { vi: `ở ${names.join(" hoặc ")}`, en: `at ${names.join(" or ")}` },
    check: (profile) => {
      const found = meaningOf(profile).employers.find(({ phrase }) =>
        names.includes(phrase.employer!),
      );
      return found && [found];
    },
  };
}
