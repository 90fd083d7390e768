import { lengthOf, overlaps } from "../reading/spans";
import type { IsAsked } from "./asking";
import { type Condition, holdsIf } from "./condition";
import { type Draft, isOpen, spansOf, take } from "./draft";

const CLOSE_FROM = 4;

export function takeCloseness(draft: Draft, isAsked: IsAsked): Condition[] {
  const level = spansOf(draft, "@closenessLevel").find((span) =>
    /^[1-5]$/.test(draft.words[span.to]?.written ?? ""),
  );
  if (level) {
    const wanted = Number(draft.words[level.to]!.written);
    const orMore = spansOf(draft, "@orMore").filter((span) => span.from > level.to);
    for (const range of [{ from: level.from, to: level.to + 1 }, ...orMore]) take(draft, range);
    return orMore.length > 0
      ? [between(wanted, 5, `thân từ mức ${wanted}`, `with closeness ${wanted} or more`)]
      : [between(wanted, wanted, `thân mức ${wanted}`, `with closeness ${wanted}`)];
  }
  const unrelated = spansOf(draft, "@notCloseness");
  const [distant, close] = ["@distant", "@close"].map((group) =>
    spansOf(draft, group)
      .filter(
        (span) =>
          isOpen(draft, span) && isAsked(span) && !unrelated.some((other) => overlaps(span, other)),
      )
      .sort((a, b) => lengthOf(b) - lengthOf(a)),
  );
  for (const span of [...distant!, ...close!]) take(draft, span);
  if (distant![0]) return [between(1, CLOSE_FROM - 1, "không thân lắm", "not close to you")];
  return close![0] ? [between(CLOSE_FROM, 5, "thân với bạn", "close to you")] : [];
}

function between(least: number, most: number, vi: string, en: string): Condition {
  return {
    kind: "closeness",
    label: { vi, en },
    check: holdsIf(({ person }) => person.closeness >= least && person.closeness <= most),
  };
}
