import { covers, lengthOf } from "../reading/spans";
import { isCapitalised } from "../reading/words";
import type { IsAsked } from "./asking";
import type { Condition } from "./condition";
import { type Draft, follows, spansOf, take, writtenOf } from "./draft";
import { echoOf } from "./leftovers";

/** A village or a company that the tables lack, as in "ở Kiến An", must be in the record itself. */
export function takeUnlistedPlace(draft: Draft, isAsked: IsAsked): Condition[] {
  for (const { to: from } of spansOf(draft, "@locatedAt")) {
    let to = from;
    while (to < draft.words.length && !draft.isTaken[to] && isCapitalised(draft.words[to]!)) to++;
    const isTrade = draft.spans.some(
      (span) =>
        covers(span, from) && span.phrase.cues.length > 0 && (lengthOf(span) > 1 || span.to === to),
    );
    if (to === from || isTrade || !isAsked({ from, to })) continue;
    const words = draft.words.slice(from, to);
    take(draft, { from, to });
    const check: Condition["check"] = (profile) => {
      const echo = echoOf({ words }, profile);
      return echo?.run === words.length ? echo.ranges : undefined;
    };
    return [
      {
        kind: follows(draft, from, "@worksAt") ? "employer" : "place",
        label: { vi: `ở ${writtenOf(words)}`, en: `at ${writtenOf(words)}` },
        check,
      },
    ];
  }
  return [];
}
