import { TRADES } from "./knowledge/trades";
import { type Chunk, type Echo, echoOf } from "./question/leftovers";
import { matchName } from "./question/names";
import type { Subject } from "./question/readQuestion";
import { liesIn, lineageOf } from "./reading/hierarchy";
import type { Profile } from "./reading/profile";
import type { Range } from "./reading/spans";
import { isCapitalised } from "./reading/words";

export interface Fit {
  profile: Profile;
  score: number;
  /** The record's words that show it. */
  ranges: Range[];
}

/** Everyone who fits a subject. Each way of fitting is tried only where the one before finds nobody. */
export function fitsOf(subject: Subject, profiles: readonly Profile[]): Fit[] {
  const { name, wants, speciality, chunks } = subject;
  const each = (fitOf: (profile: Profile) => Fit | undefined): Fit[] =>
    profiles.flatMap((profile) => fitOf(profile) ?? []);
  const byTrade = (): Fit[] => each((profile) => tradeFit(wants.weights, profile));
  const byWords = (asked: readonly Chunk[]): Fit[] =>
    bestOf(each((profile) => wordFit(asked, profile)));
  const [hit] = wants.main;
  let fits: Fit[];

  if (name) {
    const named = bestOf(each((profile) => nameFit(name, profile)));
    const withTrade = named.flatMap(
      (fit) => joined(fit, tradeFit(wants.weights, fit.profile)) ?? [],
    );
    // In "bé Na bị sốt" the name is the patient's.
    fits =
      withTrade.length > 0
        ? withTrade
        : wants.isStory && hit?.cue.kind === "needs"
          ? byTrade()
          : named;
  } else if (wants.isStory) {
    const retold = each((profile) => storyFit(chunks, profile));
    fits = [...byTrade(), ...retold, ...each((profile) => fullNameFit(chunks, profile))];
  } else if (!hit) {
    fits = bestOf([...each((profile) => chunkAsName(chunks, profile)), ...byWords(chunks)]);
    if (chunks.length === 0) fits = each((profile) => placeFit(subject, profile));
  } else if (speciality) {
    const echoes = byWords([speciality]);
    const named = byTrade().flatMap((fit) => joined(fit, nameFit(speciality, fit.profile)) ?? []);
    fits = [
      ...named,
      ...echoes.map((fit) => joined(fit, tradeFit(wants.weights, fit.profile)) ?? fit),
    ];
  } else {
    const literal = chunks.filter(
      (chunk) => chunk.words.length > 1 || isCapitalised(chunk.words[0]!),
    );
    fits = [...byTrade(), ...each((profile) => fullNameFit(literal, profile))];
    // A weak cue may be a misreading, and the record's own words know better.
    if (hit.cue.kind !== "names" || TRADES[hit.cue.trade]?.kind) {
      const asked =
        fits.length > 0 ? subject.leftovers.filter((chunk) => chunk.words.length > 1) : literal;
      fits.push(
        ...each((profile) => wordFit(asked, profile, true)).map((fit) => ({
          ...fit,
          score: fit.score * 0.5,
        })),
      );
    }
  }
  const best = new Map<Profile, Fit>();
  for (const fit of fits)
    if (fit.score > (best.get(fit.profile)?.score ?? 0)) best.set(fit.profile, fit);
  const ranked = [...best.values()].map((fit) => withContext(fit, subject));
  return wants.isStory ? bestOf(ranked, 0.35) : ranked;
}

export function joined(a: Fit, b: Fit | undefined): Fit | undefined {
  return b && { profile: a.profile, score: a.score + b.score, ranges: [...a.ranges, ...b.ranges] };
}

/** Drops those far behind the best: a sound-alike name is no match beside the name itself. */
function bestOf(fits: Fit[], share = 0.55): Fit[] {
  const top = fits.reduce((most, fit) => Math.max(most, fit.score), 0);
  return fits.filter((fit) => fit.score > top * share);
}

function tradeFit(weights: ReadonlyMap<string, number>, profile: Profile): Fit | undefined {
  let fit: Fit | undefined;
  for (const { hit, weight } of profile.skills) {
    let wanted = 0;
    for (const trade of lineageOf(hit.cue.trade))
      wanted = Math.max(wanted, weights.get(trade) ?? 0);
    if (wanted === 0) continue;
    fit ??= { profile, score: 0, ranges: [] };
    if (wanted * weight > fit.score) fit.ranges.unshift(...hit.spans);
    else fit.ranges.push(...hit.spans);
    fit.score = Math.max(fit.score, wanted * weight);
  }
  return fit;
}

function nameFit(name: Parameters<typeof matchName>[0], profile: Profile): Fit | undefined {
  const match = matchName(name, profile);
  return match && { profile, score: match.fit, ranges: [match.range] };
}

/** Without an honorific, words are a name only if they look like one or are all that was said. */
function chunkAsName(chunks: readonly Chunk[], profile: Profile): Fit | undefined {
  for (const chunk of chunks) {
    const isProper = chunk.from > 0 && isCapitalised(chunk.words[0]!);
    const fit =
      isProper || chunks.length === 1 || chunk.words.length > 1
        ? nameFit(chunk, profile)
        : undefined;
    if (fit && (isProper || fit.score > 0.55)) return fit;
  }
  return undefined;
}

/** "Phan Văn Luật" is a person, whatever the last word means. */
function fullNameFit(chunks: readonly Chunk[], profile: Profile): Fit | undefined {
  const fit = chunkAsName(
    chunks.filter(
      ({ words }) => words.length > 2 || (words.every(isCapitalised) && words.length > 1),
    ),
    profile,
  );
  return fit && fit.score > 0.85 ? { ...fit, score: 2 } : undefined;
}

/** For what the tables do not know: the record must have most of a chunk, not a stray syllable of it. */
function wordFit(chunks: readonly Chunk[], profile: Profile, mustBeWhole = false): Fit | undefined {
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
function storyFit(chunks: readonly Chunk[], profile: Profile): Fit | undefined {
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

function placeFit({ mentionedPlaces }: Subject, profile: Profile): Fit | undefined {
  const span = profile.places.find(({ phrase }) =>
    mentionedPlaces.some((place) => liesIn(phrase.place!, place)),
  );
  return span && { profile, score: 0.2, ranges: [span] };
}

/** The rest of the question ranks those who fit: the lawyer whose note says "ly hôn" comes first. */
function withContext(fit: Fit, subject: Subject): Fit {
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
  // Of two spellings of one trade, or two brands within it, the one that was said comes first.
  for (const { subject: said, cue } of subject.wants.main) {
    const isEchoed =
      cue.kind !== "names" && profile.skills.some(({ hit }) => hit.subject.phrase === said.phrase);
    if (isEchoed) return { ...result, score: result.score + fit.score * 0.2 };
  }
  return result;
}
