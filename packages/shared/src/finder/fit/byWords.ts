import { type Chunk, type Echo, echoOf } from "../question/leftovers";
import type { Profile } from "../reading/profile";
import type { Fit } from "./fit";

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
      (mustBeWhole && echo.run < Math.min(3, chunk.words.length))
    )
      continue;
    fit ??= { profile, score: 0, ranges: [] };
    fit.score += echo.share * echo.weight;
    fit.ranges.push(...echo.ranges);
  }
  return fit;
}

/** A problem told at length may share a phrase with the note of whoever solves it. */
export function storyFit(chunks: readonly Chunk[], profile: Profile): Fit | undefined {
  const echoes = chunks
    .flatMap((chunk) => echoOf(chunk, profile) ?? [])
    .filter(({ run }) => run > 1);
  if (echoes.length === 0) return undefined;
  const score = echoes.reduce((sum, { run, weight }) => sum + run * weight * 0.12, 0);
  return { profile, score, ranges: echoes.flatMap(({ ranges }) => ranges) };
}

function isTelling({ share, run }: Echo, { words }: Chunk, isAllThatWasAsked: boolean): boolean {
  if (run > 1) return share >= 0.5;
  const isLong = words.every((word) => word.spelling.plain.length > 4);
  return share > 0.99 && (isLong || (isAllThatWasAsked && words.length === 1));
}
