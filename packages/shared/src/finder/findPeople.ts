// The people finder. `reading/` turns a record or a question into the cues of `knowledge/`,
// `question/` works out who is asked for and on what conditions, and `fit/` scores each person.
// It uses no model and no I/O, so the server and the phone give the same answer. See docs/finder.md.
import { evidenceOf } from "./evidence";
import { labelFits } from "./fit/byLabel";
import { bestOf, type Fit, joined } from "./fit/fit";
import { fitsOf } from "./fit/fitsOf";
import { TRADES } from "./knowledge/trades";
import type { Condition } from "./question/condition";
import { writtenOf } from "./question/draft";
import { readRequest, type Request } from "./question/readQuestion";
import type { Wants } from "./question/wants";
import { lineageOf } from "./reading/hierarchy";
import { baseFormOf } from "./reading/inflection";
import { meaningOf } from "./reading/meaning";
import { type Profile, profileOf } from "./reading/profile";
import { createSpeller, isSameWord, type Word } from "./reading/words";
import type { FinderInput, FinderResult, Match, Understood } from "./types";

export type * from "./types";

/** How far back a chain of follow-ups is read. */
const MOST_QUESTIONS = 8;

/** Answers "find someone who…" from the records alone. People must not be changed in place. */
export function findPeople({ people, questions, today }: FinderInput): FinderResult {
  const speller = createSpeller(baseFormOf);
  const profiles = people.map((person) => profileOf(person, speller));
  const isUsed = (asked: Word, counts: (profile: Profile, at: number) => boolean): boolean =>
    profiles.some((profile) =>
      profile.words.some((word, at) => isSameWord(word, asked) && counts(profile, at)),
    );
  const request = readRequest(questions.slice(-MOST_QUESTIONS), {
    today,
    speller,
    isKnownName: (asked) => isUsed(asked, (profile, at) => meaningOf(profile).isName[at] === true),
    isInRecords: (asked) => isUsed(asked, () => true),
  });

  const labelled = request.label ? labelFits(request.label, profiles) : [];
  if (
    request.label?.relative &&
    (labelled.length > 0 || request.label.words.length === request.label.relative.length)
  ) {
    const words = writtenOf(request.label.words);
    const understood = { trades: [], words, conditions: [], isFollowUp: false };
    return { matches: matchesOf(labelled), understood, ruledOut: 0 };
  }

  const candidates = candidatesOf(request, profiles);
  let fits = candidates;
  const conditions = request.conditions.map((condition) => {
    const wider =
      condition.orElse && meeting(condition, fits).length === 0 ? condition.orElse : undefined;
    const applied = wider && meeting(wider, fits).length > 0 ? wider : condition;
    fits = meeting(applied, fits);
    return applied;
  });
  const others = fits.filter((fit) => !labelled.some(({ profile }) => profile === fit.profile));
  fits = [...labelled, ...others].sort(byRank);
  return {
    matches: matchesOf(fits),
    understood: understoodOf({ ...request, conditions }, fits[0]),
    ruledOut: request.subjects.length > 0 ? Math.max(0, candidates.length - fits.length) : 0,
  };
}

function candidatesOf({ subjects, conditions }: Request, profiles: readonly Profile[]): Fit[] {
  if (subjects.length + conditions.length === 0) return [];
  let fits = profiles.map((profile): Fit => ({ profile, score: 0, ranges: [] }));
  for (const subject of subjects) {
    const earlier = new Map(fits.map((fit) => [fit.profile, fit]));
    const found = fitsOf(subject, [...earlier.keys()]);
    // A follow-up that adds a speciality has no use for stand-ins.
    fits = (subject === subjects[0] ? found : bestOf(found, 0.7)).map((fit) =>
      joined(earlier.get(fit.profile)!, fit)!,
    );
  }
  return fits;
}

function matchesOf(fits: Fit[]): Match[] {
  return fits.sort(byRank).map(({ profile, ranges }) => ({
    id: profile.person.id,
    evidence: evidenceOf(profile, ranges),
  }));
}

function meeting({ check }: Condition, fits: readonly Fit[]): Fit[] {
  return fits.flatMap((fit) => {
    const ranges = check(fit.profile);
    return ranges ? [{ ...fit, ranges: [...fit.ranges, ...ranges] }] : [];
  });
}

/** Scores within a tenth are one fit, which closeness and then the latest contact order. */
function byRank(a: Fit, b: Fit): number {
  const [first, second] = [a.profile.person, b.profile.person];
  const [firstDay, secondDay] = [first.lastContactAt ?? "", second.lastContactAt ?? ""];
  return (
    Math.round(b.score * 10) - Math.round(a.score * 10) ||
    second.closeness - first.closeness ||
    Number(secondDay > firstDay) - Number(secondDay < firstDay)
  );
}

function understoodOf(
  { subjects, conditions, isFollowUp }: Request,
  best: Fit | undefined,
): Understood {
  const trades = subjects
    .flatMap(({ wants }) => tradesToName(wants, best))
    .map((id) => TRADES[id]!);
  const literal = subjects.flatMap(({ name, speciality, wants, chunks }): { words: Word[] }[] =>
    name ? [name] : speciality ? [speciality] : wants.trades.length === 0 ? chunks : [],
  );
  return {
    trades: [...new Set(trades)].map(({ vi, en }) => ({ vi, en })),
    words: literal.map(({ words }) => writtenOf(words)).join(" ") || null,
    conditions: conditions.map(({ label }) => label),
    isFollowUp,
  };
}

/** A problem may point to several trades: the reply names the one that the best match has. */
function tradesToName({ trades, isStory }: Wants, best: Fit | undefined): string[] {
  if (!isStory) return trades.slice(0, 3);
  const own = trades.find(
    (trade) =>
      best && meaningOf(best.profile).skills.some(({ hit }) => lineageOf(hit.cue.trade).has(trade)),
  );
  return own ? [own] : trades.slice(0, 1);
}
