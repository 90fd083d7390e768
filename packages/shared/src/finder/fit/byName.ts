import type { Chunk } from "../question/leftovers";
import { matchName, type Name } from "../question/names";
import type { Profile } from "../reading/profile";
import { isCapitalised } from "../reading/words";
import type { Fit } from "./fit";

export function nameFit(name: Name, profile: Profile): Fit | undefined {
  const match = matchName(name, profile);
  return match && { profile, score: match.fit, ranges: [match.range] };
}

/** Without an honorific, words are a name only if they look like one or are all that was said. */
export function chunkAsName(chunks: readonly Chunk[], profile: Profile): Fit | undefined {
  for (const chunk of chunks) {
    const isProper = chunk.from > 0 && isCapitalised(chunk.words[0]!);
    const fit =
      isProper || (!chunk.isObject && (chunks.length === 1 || chunk.words.length > 1))
        ? nameFit(chunk, profile)
        : undefined;
    if (fit && (isProper || fit.score > 0.55)) return fit;
  }
  return undefined;
}

/** "Phan Văn Luật" is a person, whatever the last word means. */
export function fullNameFit(chunks: readonly Chunk[], profile: Profile): Fit | undefined {
  const fit = chunkAsName(
    chunks.filter(
      ({ words }) => words.length > 2 || (words.every(isCapitalised) && words.length > 1),
    ),
    profile,
  );
  return fit && fit.score > 0.85 ? { ...fit, score: 2 } : undefined;
}
