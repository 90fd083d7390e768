import type { Profile } from "../reading/profile";
import type { Range } from "../reading/spans";

export interface Fit {
  profile: Profile;
  score: number;
  /** The record's words that show it. */
  ranges: Range[];
}

export function joined(a: Fit, b: Fit | undefined): Fit | undefined {
  return b && { profile: a.profile, score: a.score + b.score, ranges: [...a.ranges, ...b.ranges] };
}

/** Drops those far behind the best: a sound-alike name is no match beside the name itself. */
export function bestOf(fits: Fit[], share = 0.55): Fit[] {
  const top = fits.reduce((most, fit) => Math.max(most, fit.score), 0);
  return fits.filter((fit) => fit.score > top * share);
}
