import { TRADES } from "../knowledge/trades";
import { type Chunk, type Echo, echoOf } from "../question/leftovers";
import { meaningOf } from "../reading/meaning";
import type { Profile } from "../reading/profile";
import { isWithin, lengthOf, overlaps, type Range } from "../reading/spans";
import type { Spelling } from "../reading/words";
import type { Fit } from "./fit";

const RARE_SHARE = 0.02;

/** For what the tables do not know: the record must have most of a chunk, not a stray syllable of it. */
export function wordFit(
  chunks: readonly Chunk[],
  profile: Profile,
  mustBeWhole = false,
): Fit | undefined {
  let fit: Fit | undefined;
  for (const chunk of chunks) {
    const echo = echoOf(chunk, profile);
    if (
      !echo ||
      !isTelling(echo, chunk, chunks.length === 1) ||
      (mustBeWhole && echo.run < 3 && echo.share < 0.99)
    )
      continue;
    fit ??= { profile, score: 0, ranges: [] };
    fit.score += echo.share * echo.weight;
    fit.ranges.push(...echo.ranges);
  }
  return fit;
}

/**
 * A problem told at length may share words with the note of whoever solves it. A phrase counts, and
 * so does a lone word that few records have.
 */
export function storyFits(chunks: readonly Chunk[], profiles: readonly Profile[]): Fit[] {
  const echoes = profiles.map((profile) => chunks.flatMap((chunk) => echoOf(chunk, profile) ?? []));
  const wordAt = (index: number, { from }: Range): Spelling =>
    profiles[index]!.words[from]!.spelling;
  const counts = new Map<string, number>();
  echoes.forEach((found, index) => {
    const used = found.flatMap(({ ranges }) => ranges.map((range) => wordAt(index, range).exact));
    for (const word of new Set(used)) counts.set(word, (counts.get(word) ?? 0) + 1);
  });
  const few = Math.max(2, profiles.length * RARE_SHARE);
  return echoes.flatMap((found, index) => {
    const fit: Fit = { profile: profiles[index]!, score: 0, ranges: [] };
    for (const range of found.flatMap(({ ranges }) => ranges)) {
      const { exact, isSyllable } = wordAt(index, range);
      if (isTie(range, fit.profile) || isMereLabel(range, fit.profile)) continue;
      if (lengthOf(range) === 1 && counts.get(exact)! > few) continue;
      fit.score += lengthOf(range) > 1 ? lengthOf(range) * 0.13 : isSyllable ? 0.1 : 0.2;
      fit.ranges.push(range);
    }
    return fit.score > 0.25 ? [{ ...fit, score: Math.min(fit.score, 0.6) }] : [];
  });
}

/** A neighbour in a story is no reason to call one's own neighbours. */
function isTie(range: Range, profile: Profile): boolean {
  return meaningOf(profile).skills.some(
    ({ hit }) => TRADES[hit.cue.trade]?.kind === "tie" && isWithin(range, hit.spans),
  );
}

/** A label has few words. Those that were understood, or that lack accents, echo a story by chance. */
function isMereLabel(range: Range, profile: Profile): boolean {
  const { text, isBare } = profile.words[range.from]!;
  const { skills, places } = meaningOf(profile);
  const understood = [...places, ...skills.flatMap(({ hit }) => hit.spans)];
  return text === 0 && (isBare || understood.some((span) => overlaps(span, range)));
}

function isTelling(
  { share, run, weight }: Echo,
  { words, isObject }: Chunk,
  isAllThatWasAsked: boolean,
): boolean {
  if (run > 1) return share >= 0.5;
  const isLong = words.every((word) => word.spelling.plain.length > 4);
  return (
    share > 0.99 &&
    (isLong ||
      (isAllThatWasAsked &&
        words.length === 1 &&
        (weight === 1 || isObject || !words[0]!.spelling.isSyllable)))
  );
}
