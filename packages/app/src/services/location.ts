import type { Point } from "@nhip/shared/places/coordinates";
import * as Location from "expo-location";

/** `blocked` is a refusal that only the system's settings can take back. */
export type Whereabouts = Point | "notAllowed" | "blocked" | "unavailable";

/** With `ask`, which follows a press, the system may show its prompts and the fix is a precise one. */
export async function locate(ask: boolean): Promise<Whereabouts> {
  try {
    const before = await Location.getForegroundPermissionsAsync();
    if (!before.granted) {
      if (!ask) return "notAllowed";
      const { status } = await Location.requestForegroundPermissionsAsync();
      if (status !== "granted") return before.status === "denied" ? "blocked" : "notAllowed";
    }
    const options = {
      accuracy: ask ? Location.Accuracy.High : Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: ask,
      // For browsers, where Expo would otherwise take a cached fix of any age and wait for ever.
      maximumAge: 0,
      timeout: 20_000,
    };
    const { coords } = await Location.getCurrentPositionAsync(options);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return "unavailable";
  }
}
