import { getDistance } from "geolib";
import type { Locale } from "../locale";
import { createSearch } from "../search";
import { type Point, pointOf } from "./coordinates";
import type { Place } from "./records";

const alphabet = new Intl.Collator("vi");

/** In a straight line. */
export function metresTo(place: Place, here: Point | undefined): number | undefined {
  const there = pointOf(place);
  return here && there && getDistance(here, there);
}

/** Nearest first. Places whose distance is unknown follow, by name. */
export function sortPlaces(places: readonly Place[], here: Point | undefined): Place[] {
  return places
    .map((place) => ({ place, metres: metresTo(place, here) ?? Number.MAX_VALUE }))
    .sort((a, b) => a.metres - b.metres || alphabet.compare(a.place.name, b.place.name))
    .map(({ place }) => place);
}

export function formatDistance(metres: number, locale: Locale): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) return `${rounded} m`;
  const km = (metres / 1000).toFixed(metres < 99_950 ? 1 : 0);
  return `${locale === "vi" ? km.replace(".", ",") : km} km`;
}

export const searchPlaces = createSearch((place: Place) => [place.name, place.address, place.note]);
