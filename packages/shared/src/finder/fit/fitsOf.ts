import { TRADES } from "../knowledge/trades";
import { echoOf } from "../question/leftovers";
import type { Name } from "../question/names";
import type { Subject } from "../question/readQuestion";
import { areKindred, lineageOf } from "../reading/hierarchy";
import { listOf } from "../reading/lexicon";
import { meaningOf } from "../reading/meaning";
import type { Profile } from "../reading/profile";
import { isWithin } from "../reading/spans";
import { isCapitalised } from "../reading/words";
import { fragmentFits } from "./byFragments";
import { chunkAsName, fullNameFit, nameFit } from "./byName";
import { mayFit, tradeFit } from "./byTrade";
import { storyFits, wordFit } from "./byWords";
import { placeFit, withContext } from "./context";
import { bestOf, type Fit, joined } from "./fit";

type Profiles = readonly Profile[];

/** The most that a name scores when it only sounds like the one asked for. */
const SOUND_ALIKE = 0.5;

/** Everyone who fits a subject, each once. */
export function fitsOf(subject: Subject, profiles: Profiles): Fit[] {
  const best = new Map<Profile, Fit>();
  const [trade] = subject.wants.trades;
  const found = search(subject, profiles);
  const isUnanswered = found.length === 0 && trade && !subject.name && !subject.speciality;
  for (const fit of isUnanswered ? fragmentFits(trade, profiles) : found) {
    if (fit.score > (best.get(fit.profile)?.score ?? 0)) best.set(fit.profile, fit);
  }
  const fits = [...best.values()].map((fit) => withContext(fit, subject));
  return subject.wants.isStory ? bestOf(fits, 0.35) : fits;
}

function search(subject: Subject, profiles: Profiles): Fit[] {
  const { name, wants, speciality, chunks } = subject;
  if (name) {
    const fits = named(name, subject, profiles);
    if (fits.some(({ score }) => score > SOUND_ALIKE) || !mayBeInStory(name, subject)) return fits;
  }
  if (wants.isStory) {
    return [
      ...ofTrade(subject, profiles),
      ...storyFits(chunks, profiles),
      ...each(
        profiles,
        (profile) =>
          fullNameFit(chunks, profile) ??
          (wants.trades.length === 0
            ? wordFit(chunks, profile)
            : chunks.length === 1
              ? halved(wordFit(chunks, profile, true))
              : undefined),
      ),
    ];
  }
  if (speciality) {
    // The word after "bác sĩ" is a speciality that the tables lack, or a name.
    return [
      ...ofTrade(subject, profiles).flatMap(
        (fit) => joined(fit, nameFit(speciality, fit.profile)) ?? [],
      ),
      ...bestOf(each(profiles, (profile) => wordFit([speciality], profile))).map(
        (fit) => joined(fit, tradeFit(wants.weights, fit.profile)) ?? fit,
      ),
    ];
  }
  if (wants.trades.length > 0) return ofTradeOrWords(subject, profiles);
  if (chunks.length === 0) return each(profiles, (profile) => placeFit(subject, profile));
  return bestOf([
    ...each(profiles, (profile) => chunkAsName(chunks, profile)),
    ...each(profiles, (profile) => wordFit(chunks, profile)),
  ]);
}

/** "Sinh nhật bé Na mà chưa có bánh" does not ask for Na, and "bé ăn ít quá" names nobody. */
function mayBeInStory({ words: [first] }: Name, { wants, chunks }: Subject): boolean {
  const opensStory = (chunks[0]?.words[0]!.offset ?? Infinity) > first!.offset;
  return wants.isStory && (!opensStory || (!first!.isBare && !isCapitalised(first!)));
}

function halved<Found extends Fit | undefined>(fit: Found): Found {
  return fit && { ...fit, score: fit.score / 2 };
}

function each(profiles: Profiles, fitOf: (profile: Profile) => Fit | undefined): Fit[] {
  return profiles.flatMap((profile) => fitOf(profile) ?? []);
}

function ofTrade({ wants: { weights } }: Subject, profiles: Profiles): Fit[] {
  return each(profiles.filter(mayFit(weights)), (profile) => tradeFit(weights, profile));
}

/** A trade asked for by name has no stand-in from another field: a cleaner is no nanny. */
function ofNamedTrade(subject: Subject, profiles: Profiles): Fit[] {
  const fits = ofTrade(subject, profiles);
  const { trades, weights } = subject.wants;
  const kindred = new Map(
    [...weights].filter(([trade]) => trades.some((asked) => isAsGoodAs(trade, asked))),
  );
  return fits.some(({ profile }) => tradeFit(kindred, profile)) ? fits : [];
}

/** The trade itself, a broader one, a lawyer, or one for which it can stand in too. */
function isAsGoodAs(trade: string, asked: string): boolean {
  const { isOneProfession, or } = TRADES[trade]!;
  return lineageOf(asked).has(trade) || isOneProfession === true || listOf(or).includes(asked);
}

function ofTradeOrWords(subject: Subject, profiles: Profiles): Fit[] {
  const { cue } = subject.wants.main[0]!;
  const literal = subject.chunks.filter(
    ({ words }) => words.length > 1 || isCapitalised(words[0]!),
  );
  const fits = [
    ...(cue.kind === "names" && cue.parts.length === 1
      ? ofNamedTrade(subject, profiles)
      : ofTrade(subject, profiles)),
    ...each(profiles, (profile) => fullNameFit(literal, profile)),
  ];
  if (cue.kind === "names" && !TRADES[cue.trade]?.kind) return fits;
  // A weak cue may be a misreading, and the record's own words know better.
  const asked =
    fits.length > 0 ? subject.leftovers.filter(({ words }) => words.length > 1) : literal;
  const echoes = each(profiles, (profile) => wordFit(asked, profile, true));
  return [...fits, ...echoes.filter((fit) => fits.length > 0 || !isOtherTrade(fit)).map(halved)];
}

/** The words were understood in the record too, as something else: "cho thuê xe máy" sells none. */
function isOtherTrade({ profile, ranges }: Fit): boolean {
  return meaningOf(profile).skills.some(
    ({ hit }) =>
      (hit.spans.length > 1 || profile.words[hit.subject.from]!.text === 0) &&
      ranges.every((range) => isWithin(range, hit.spans)),
  );
}

function named(name: Name, subject: Subject, profiles: Profiles): Fit[] {
  const { wants, chunks } = subject;
  const namesakes = each(profiles, (profile) => nameFit(name, profile));
  const fits = bestOf(namesakes);
  const cue = wants.main[0]?.cue;
  if (!cue) return fits;
  const withTrade = namesakes.flatMap(
    (fit) => joined(fit, tradeFit(wants.weights, fit.profile)) ?? [],
  );
  if (withTrade.length > 0) return bestOf(withTrade, 0.8);
  // In "bé Na bị sốt" the name is the patient's.
  if (cue.kind === "needs") return ofTrade(subject, profiles);
  // A namesake known to do something else is not who was meant, nor is a name that only sounds alike.
  return fits.filter(
    ({ profile, score }) =>
      TRADES[cue.trade]?.kind ||
      chunks.some((chunk) => echoOf(chunk, profile)) ||
      (score > SOUND_ALIKE &&
        meaningOf(profile).skills.every(
          ({ hit }) => TRADES[hit.cue.trade]?.kind || areKindred(hit.cue.trade, cue.trade),
        )),
  );
}
