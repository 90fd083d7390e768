import { pointOf } from "@nhip/shared/places/coordinates";
import type { Place } from "@nhip/shared/places/records";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { openLink } from "./links";

const configured: unknown = Constants.expoConfig?.extra?.mapsKey;

/** Without one no map may be drawn: on Android it would crash the app. */
export const mapsKey = typeof configured === "string" && configured ? configured : undefined;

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
