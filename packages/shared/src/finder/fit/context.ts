import { echoOf } from "../question/leftovers";
import type { Subject } from "../question/readQuestion";
import { liesIn } from "../reading/lexicon";
import { meaningOf } from "../reading/meaning";
import type { Profile } from "../reading/profile";
import { lengthOf } from "../reading/spans";
import { isCapitalised } from "../reading/words";
import { nameFit } from "./byName";
import { tradeFit } from "./byTrade";
import { type Fit, joined } from "./fit";

/** The rest of the question ranks those who fit: the lawyer whose note says "ly hôn" comes first. */
export function withContext(fit: Fit, subject: Subject): Fit {
  const { profile } = fit;
  const context = tradeFit(
    new Map(subject.wants.context.map(({ cue }) => [cue.trade, 0.3])),
    profile,
  );
  let result = joined(fit, context) ?? fit;
  result = joined(result, placeFit(subject, profile)) ?? result;
  for (const chunk of subject.leftovers) {
    const echo = echoOf(chunk, profile);
    if (
      echo &&
      (echo.run > 1 ||
        chunk.words.length === 1 ||
        (chunk.words[0]!.isBare === false && echo.share >= 0.5))
    ) {
      result = joined(result, {
        profile,
        score: Math.min(echo.run, 3) * 0.12,
        ranges: echo.ranges,
      })!;
    }
    const named = nameFit(chunk, profile);
    if (named && named.score > 0.75)
      result = joined(result, { ...named, score: isCapitalised(chunk.words[0]!) ? 0.6 : 0.25 })!;
  }
  // Of two brands within a trade, the one that was said comes first.
  const isEchoed = subject.wants.main.some(
    ({ subject: said, cue }) =>
      (subject.wants.isStory
        ? cue.parts.length > 1 && lengthOf(said) > 1
        : cue.kind !== "names" || cue.parts.length > 1) &&
      meaningOf(profile).skills.some(({ hit }) => hit.subject.phrase === said.phrase),
  );
  const bonus = result.score - fit.score + (isEchoed ? 0.5 : 0);
  return { ...result, score: fit.score + bonus * Math.min(1, fit.score + 0.15) };
}

export function placeFit({ mentionedPlaces }: Subject, profile: Profile): Fit | undefined {
  const span = meaningOf(profile).places.find(({ phrase }) =>
    mentionedPlaces.some((place) => liesIn(phrase.place!, place)),
  );
  return span && { profile, score: 0.2, ranges: [span] };
}
