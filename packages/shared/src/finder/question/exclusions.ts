import type { Bilingual } from "../../locale";
import { lineageOf } from "../reading/hierarchy";
import { hitCovers, startOf } from "../reading/hits";
import { meaningOf } from "../reading/meaning";
import type { Profile } from "../reading/profile";
import { covers, lengthOf, type Range } from "../reading/spans";
import { isCapitalised, type Word } from "../reading/words";
import { type Condition, holdsIf } from "./condition";
import { hitsOf } from "./cues";
import { type Draft, follows, isOpen, spansOf, take, writtenOf } from "./draft";
import { atEmployers, employerSpansOf } from "./employers";
import { chunksOf, echoOf } from "./leftovers";
import { matchName, takeName } from "./names";
import { inPlaces, placeSpansOf } from "./places";

/** Reads "không phải ở Hà Nội", "trừ anh Tuấn" and "not at Vietcombank". */
export function takeExclusions(draft: Draft, isKnownName: (word: Word) => boolean): Condition[] {
  return markersOf(draft).flatMap((marker) => {
    if (!isOpen(draft, marker)) return [];
    const scope = scopeAfter(draft, marker);
    const inner = {
      ...draft,
      isTaken: draft.isTaken.map((isTaken, index) => isTaken || !covers(scope, index)),
    };
    const condition =
      employerExclusion(inner) ??
      placeExclusion(inner, scope) ??
      otherExclusion(inner, scope, isKnownName, followsARequest(draft, marker));
    if (condition) take(draft, { from: marker.from, to: scope.to });
    return condition ? [condition] : [];
  });
}

/** In "tủ lạnh không làm đá" nobody is excluded: someone must have been asked for first. */
function followsARequest(draft: Draft, marker: Range): boolean {
  const isRequest =
    spansOf(draft, "@request").length > 0 || follows(draft, marker.from, "@scopeEnd");
  return (
    marker.from < 2 ||
    hitsOf(draft).some(
      ({ cue, subject }) =>
        subject.to <= marker.from && (cue.kind === "names" || (cue.kind === "topics" && isRequest)),
    )
  );
}

function markersOf(draft: Draft): Range[] {
  // "Ngoài Hà Nội" is how the south says "in Hà Nội"; "ngoài Hà Nội ra" and "ngoài Sài Gòn" exclude.
  const besides = spansOf(draft, "@besides").filter(({ to }) => {
    const rest = draft.words
      .slice(to, to + 6)
      .map((word) => word.spelling.plain)
      .join(" ");
    return /\bra\b|^(?:anh|chi|ong|sai gon|sg|tp|hcm|tphcm|thanh pho)\b/.test(rest);
  });
  const negations = spansOf(draft, "@not").filter(
    // A bare "not" after a subject tells a problem: "the printer is not working".
    (span) => !spansOf(draft, "@notExclusion").some((other) => covers(other, span.from)),
  );
  return [...negations, ...besides].sort((a, b) => a.from - b.from || lengthOf(b) - lengthOf(a));
}

function scopeAfter(draft: Draft, marker: Range): Range {
  const { clause } = draft.words[marker.from]!;
  const stops = [...spansOf(draft, "@request"), ...spansOf(draft, "@scopeEnd")];
  const places = placeSpansOf(draft).filter((span) => span.from >= marker.to);
  let to = marker.to;
  while (draft.words[to]?.clause === clause && !draft.isTaken[to]) {
    const next = to;
    if (next > marker.to && stops.some((span) => span.from === next)) break;
    // A place is excluded only if it comes first: "không phải anh Nam ở Huế" still wants Huế.
    if (places[0]?.from === next && next - marker.to > 2) break;
    to++;
  }
  return { from: marker.to, to };
}

function employerExclusion(draft: Draft): Condition | undefined {
  const spans = employerSpansOf(draft);
  if (spans.length === 0) return undefined;
  return opposite(atEmployers(spans));
}

function opposite({ label, check }: Condition): Condition {
  return exclusion(
    { vi: `không ${label.vi}`, en: `not ${label.en}` },
    (profile) => check(profile) !== undefined,
  );
}

function placeExclusion(draft: Draft, scope: Range): Condition | undefined {
  const places = placeSpansOf(draft);
  const [first] = places;
  if (
    !first ||
    first.from - scope.from > 2 ||
    hitsOf(draft).some((hit) => startOf(hit) < first.from)
  )
    return undefined;
  scope.to = places.at(-1)!.to;
  return opposite(inPlaces(places.map((span) => span.phrase.place!)));
}

function otherExclusion(
  draft: Draft,
  scope: Range,
  isKnownName: (word: Word) => boolean,
  isAskedFor: boolean,
): Condition | undefined {
  const words = draft.words.slice(scope.from, scope.to);
  const test = isAskedFor || words.some(isCapitalised) ? testOf(draft, isKnownName) : undefined;
  const written = writtenOf(words).replace(/ (?:ở|tại|in|at)$/, "");
  return test && exclusion({ vi: `không phải ${written}`, en: `not ${written}` }, test);
}

function exclusion(label: Bilingual, isExcluded: (profile: Profile) => boolean): Condition {
  return { kind: "exclusion", label, check: holdsIf((profile) => !isExcluded(profile)) };
}

function testOf(
  draft: Draft,
  isKnownName: (word: Word) => boolean,
): ((profile: Profile) => boolean) | undefined {
  const name = takeName(draft, isKnownName);
  if (name) return (profile) => (matchName(name, profile)?.fit ?? 0) > 0.7;
  const hits = hitsOf(draft);
  // A brand is excluded as it is written: "not Vietcombank" leaves the other banks in.
  const trades = hits.filter(
    (hit) => !isCapitalised(draft.words[hit.subject.from]!) || hit.cue.kind === "names",
  );
  const chunks = chunksOf(draft, (index) => trades.some((hit) => hitCovers(hit, index)));
  const proper = chunks.filter((chunk) => trades.length === 0 || isCapitalised(chunk.words[0]!));
  if (proper.length > 0) {
    return (profile) =>
      proper.some(
        (chunk) =>
          (echoOf(chunk, profile)?.share ?? 0) > 0.99 ||
          (matchName(chunk, profile)?.fit ?? 0) > 0.7,
      );
  }
  if (trades.length === 0) return undefined;
  return (profile) =>
    meaningOf(profile).skills.some(({ hit }) =>
      trades.some(({ cue }) => lineageOf(hit.cue.trade).has(cue.trade)),
    );
}
