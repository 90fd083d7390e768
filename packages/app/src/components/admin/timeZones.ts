import { DEFAULT_TIME_ZONE } from "@nhip/shared/work/when";
import zones from "@vvo/tzdb/raw-time-zones.json";
import { joinFacts } from "../../ui/joinFacts";
import type { PickerOption } from "../kit/PickerSheet";

const VIETNAM_OFFSET_MINUTES = 420;

/** The current zone and Vietnam's, then Asia's, nearest first. Hermes cannot list zones itself. */
export function timeZoneOptions(current: string): PickerOption<string>[] {
  const distance = (zone: (typeof zones)[number]): number =>
    Math.abs(zone.rawOffsetInMinutes - VIETNAM_OFFSET_MINUTES) +
    (zone.name.startsWith("Asia/") ? 0 : 24 * 60);
  const nearest = [...zones].sort((a, b) => distance(a) - distance(b));
  const hints = new Map(
    nearest.map(({ name, countryName, mainCities }) => [
      name,
      joinFacts(countryName, mainCities.slice(0, 2).join(", ")),
    ]),
  );
  return [...new Set([current, DEFAULT_TIME_ZONE, ...hints.keys()])].map((value) => ({
    value,
    label: value.replaceAll("_", " "),
    hint: hints.get(value),
  }));
}
