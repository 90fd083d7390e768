import { ABROAD, ENGLISH_PLACE_NAMES } from "../knowledge/places";
import { lexicon, liesIn, wasMergedInto } from "../reading/lexicon";
import { meaningOf } from "../reading/meaning";
import { fieldAt, type Profile } from "../reading/profile";
import { lengthOf, type Span, standsAlone } from "../reading/spans";
import { hasAccent, isCapitalised } from "../reading/words";
import type { Condition } from "./condition";
import { type Draft, follows, isOpen, spansOf, take } from "./draft";

export interface PlaceReading {
  conditions: Condition[];
  required: string[];
  /** Places that are mentioned but not required: "chở hàng đi Huế". They only raise a rank. */
  mentioned: string[];
}

export function placeSpansOf(draft: Draft): Span[] {
  return draft.spans.filter((span) => {
    if (!span.phrase.place || !isOpen(draft, span) || !standsAlone(span, draft.spans)) return false;
    const isIntroduced = follows(draft, span.from, "@at") || follows(draft, span.from, "@towards");
    if (isIntroduced) return true;
    const word = draft.words[span.from]!;
    // Among accented words, "hai phòng" is two rooms.
    const isDoubtful =
      span.likeness === "slip" ||
      (span.likeness === "guess" &&
        !isCapitalised(word) &&
        draft.words.slice(span.from, span.to).some(({ spelling }) => hasAccent(spelling)));
    if (isDoubtful) return draft.words.length === span.to;
    if (follows(draft, span.from, "@honorific")) return false;
    if (lengthOf(span) > 1) return true;
    // "Vinh" and "Mỹ" are also names, and "hàn" and "pháp" everyday words.
    if (!word.spelling.isSyllable || span.phrase.place === "Huế") return true;
    const opensRequest = span.from === 0 || follows(draft, span.from, "@request");
    return isCapitalised(word) && !opensRequest && liesIn(span.phrase.place, ABROAD);
  });
}

/** `isAboutTravel`: a foreign place is then where to go, not where the person is. */
export function takePlaces(
  draft: Draft,
  isAboutTravel: boolean,
  isOnlyMentioned: (span: Span) => boolean,
): PlaceReading {
  const required: string[] = [];
  const mentioned: string[] = [];
  let isHometown = false;
  for (const span of placeSpansOf(draft)) {
    const place = span.phrase.place!;
    if (isOnlyMentioned(span)) {
      mentioned.push(place);
      continue;
    }
    const isRequired = liesIn(place, ABROAD)
      ? follows(draft, span.from, "@at") && !isAboutTravel
      : !isDestination(draft, span);
    isHometown ||= follows(draft, span.from, "@hometown");
    (isRequired ? required : mentioned).push(place);
    take(draft, span);
  }
  const narrowest = required.filter(
    (place) => !required.some((other) => other !== place && liesIn(other, place)),
  );
  return {
    conditions: narrowest.length > 0 ? [inPlaces([...new Set(narrowest)], isHometown)] : [],
    required: narrowest,
    mentioned,
  };
}

/** "Đi Huế", or "to a hospital in Huế". */
function isDestination(draft: Draft, { from }: Span): boolean {
  return (
    follows(draft, from, "@towards") ||
    spansOf(draft, "@scene").some(
      (scene) =>
        scene.to === from - 1 &&
        [scene.from, scene.from - 1].some((at) => follows(draft, at, "@towards")),
    )
  );
}

export function inPlaces(places: readonly string[], anywhereInRecord = false): Condition {
  const [first = ""] = places;
  const area = lexicon().areaOf.get(first) ?? "";
  const isPartOfProvince =
    places.length === 1 &&
    !area.startsWith("miền") &&
    liesIn(area, "Việt Nam") &&
    !first.startsWith("miền");
  return {
    kind: "place",
    label: {
      vi: `ở ${places.join(" hoặc ")}`,
      en: `in ${places.map((place) => ENGLISH_PLACE_NAMES[place] ?? place).join(" or ")}`,
    },
    check: (profile) => {
      const spans =
        anywhereInRecord || liesIn(first, ABROAD)
          ? meaningOf(profile).places
          : whereabouts(profile);
      const found = spans.find(({ phrase }) =>
        places.some((place) => liesIn(phrase.place!, place) || wasMergedInto(phrase.place!, place)),
      );
      return found && [found];
    },
    orElse: isPartOfProvince ? somewhereIn(area) : undefined,
  };
}

/** People known to be in a city, but not in which part of it. */
function somewhereIn(city: string): Condition {
  const { check, ...condition } = inPlaces([city]);
  return {
    ...condition,
    orElse: undefined,
    check: (profile) =>
      whereabouts(profile).every((span) => span.phrase.place === city) ? check(profile) : undefined,
  };
}

/** The city decides; other fields may narrow it, or stand in where it is missing. */
function whereabouts(profile: Profile): Span[] {
  const cities = meaningOf(profile).places.filter((span) => fieldAt(profile, span.from) === "city");
  if (!profile.person.city) return meaningOf(profile).places;
  const within = meaningOf(profile).places.filter((span) =>
    cities.some(
      (city) =>
        span.phrase.place !== city.phrase.place && liesIn(span.phrase.place!, city.phrase.place!),
    ),
  );
  return [...cities, ...within];
}
