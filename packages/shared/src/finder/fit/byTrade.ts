import { lineageOf } from "../reading/hierarchy";
import { lexicon } from "../reading/lexicon";
import { meaningOf } from "../reading/meaning";
import type { Profile } from "../reading/profile";
import type { Fit } from "./fit";

export function tradeFit(weights: ReadonlyMap<string, number>, profile: Profile): Fit | undefined {
  let fit: Fit | undefined;
  for (const { hit, weight } of meaningOf(profile).skills) {
    let wanted = 0;
    // Curing what a doctor cures does not make someone a doctor.
    for (const trade of hit.cue.kind === "needs" ? [hit.cue.trade] : lineageOf(hit.cue.trade)) {
      if (weights.get(trade) === 0) break;
      wanted = Math.max(wanted, weights.get(trade) ?? 0);
    }
    if (wanted === 0) continue;
    fit ??= { profile, score: 0, ranges: [] };
    if (wanted * weight > fit.score) fit.ranges.unshift(...hit.spans);
    else fit.ranges.push(...hit.spans);
    fit.score = Math.max(fit.score, wanted * weight);
  }
  return fit;
}

/** A quick test that spares reading most records: has it the opening of any phrase of these trades? */
export function mayFit(weights: ReadonlyMap<string, number>): (profile: Profile) => boolean {
  const openings = new Map<string, Set<string | undefined>>();
  for (const [trade, phrases] of lexicon().subjects) {
    if (![...lineageOf(trade)].some((broader) => weights.has(broader))) continue;
    for (const { spellings } of phrases) {
      const { plain } = spellings[0]!;
      openings.set(plain, (openings.get(plain) ?? new Set()).add(spellings[1]?.plain));
    }
  }
  return ({ words }) =>
    words.some(({ spelling }, index) => {
      const next = openings.get(spelling.plain);
      return (
        next !== undefined && (next.has(undefined) || next.has(words[index + 1]?.spelling.plain))
      );
    });
}
