import { TRADES } from "../knowledge/trades";
import { lineageOf } from "../reading/hierarchy";
import { lexicon, type Phrase } from "../reading/lexicon";
import { meaningOf } from "../reading/meaning";
import type { Profile } from "../reading/profile";
import { covers, isWithin, type Range } from "../reading/spans";
import { usageOf } from "../reading/usage";
import type { Spelling } from "../reading/words";
import type { Fit } from "./fit";

/** A fragment that more trades use says nothing of any one. */
const MOST_TRADES = 4;
const SCORE = 0.4;

/**
 * The last resort, for records whose trade the tables could not read: "lắp giàn năng lượng" has no
 * phrase of a solar installer, but it has a part of one.
 */
export function fragmentFits(trade: string, profiles: readonly Profile[]): Fit[] {
  const telling = new Set(
    fragmentsOf(trade)
      .filter((fragment) => usageOf(fragment, false).size <= MOST_TRADES)
      .map(textOf),
  );
  return profiles.flatMap((profile) => {
    const { words } = profile;
    const ranges = words.flatMap((word, from): Range[] => {
      const next = words[from + 1]?.clause === word.clause ? words[from + 1] : undefined;
      if (next && telling.has(textOf([word.spelling, next.spelling])))
        return [{ from, to: from + 2 }];
      return telling.has(word.spelling.exact) ? [{ from, to: from + 1 }] : [];
    });
    if (ranges.length === 0) return [];
    const { isAside, isName, skills, places } = meaningOf(profile);
    // "Hùng cầu lông" was read, as a player.
    if (
      skills.some(
        ({ hit }) =>
          words[hit.subject.from]!.text === 0 &&
          ranges.every((range) => isWithin(range, hit.spans)),
      )
    )
      return [];
    const own = ranges.filter(
      // Without its accents, a part of a phrase could be anything.
      ({ from }) =>
        !isAside[from] &&
        !isName[from] &&
        !places.some((place) => covers(place, from)) &&
        !words[from]!.isBare,
    );
    return own.length > 0 && isUnread(profile, trade) ? { profile, score: SCORE, ranges: own } : [];
  });
}

function isUnread(profile: Profile, trade: string): boolean {
  return meaningOf(profile).skills.every(
    ({ hit: { cue } }) => TRADES[cue.trade]?.kind === "tie" || lineageOf(trade).has(cue.trade),
  );
}

function fragmentsOf(trade: string): Spelling[][] {
  const isOwn = ({ cues }: Phrase): boolean =>
    cues.some((cue) => cue.trade === trade && cue.kind !== "needs" && cue.parts.length === 1);
  return lexicon()
    .subjects.get(trade)!
    .filter(isOwn)
    .flatMap(({ spellings }) =>
      spellings.flatMap((spelling, at) => [
        // One Vietnamese syllable has too many meanings.
        ...(spelling.isSyllable || spelling.plain.length < 6 ? [] : [[spelling]]),
        ...(at > 0 ? [[spellings[at - 1]!, spelling]] : []),
      ]),
    );
}

function textOf(fragment: readonly Spelling[]): string {
  return fragment.map(({ exact }) => exact).join(" ");
}
