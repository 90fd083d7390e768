import { pointOf } from "@nhip/shared/places/coordinates";
import type { Place } from "@nhip/shared/places/records";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { openLink } from "./links";

const { mapsKey: configured, hasMap: generated } = Constants.expoConfig?.extra ?? {};

/** The web build's. A phone's key is in its native project. */
export const mapsKey = typeof configured === "string" && configured ? configured : undefined;

/** Without a key no map may be drawn: on a phone it would crash the app. */
export const hasMap: boolean = Platform.select({
  web: mapsKey !== undefined,
  default: generated?.[Platform.OS] === true,
});

/** The system hands these links to its map app. */
const DIRECTIONS = Platform.select({
  ios: "https://maps.apple.com/?daddr=",
  default: "https://www.google.com/maps/dir/?api=1&destination=",
});

export function openDirections(place: Place): Promise<void> {
  const point = pointOf(place);
  const destination = point ? `${point.lat},${point.lng}` : (place.address ?? place.name);
  return openLink(DIRECTIONS + encodeURIComponent(destination));
}
