import type { HouseholdView } from "@nhip/shared/api/household";
import { isSame } from "../records/table";
import { type Cells, merged } from "./entries";

export const CALENDAR_FORMAT = 1;

/** The public keys of each seat's devices. Null marks for good a seat that has gone. */
export type Devices = Record<string, string[] | null>;

/** What the ciphertext holds. Entries go by `kind/id`, and those of unknown kinds are passed on. */
export interface Calendar {
  format: number;
  devices: Devices;
  entries: Record<string, Cells>;
}

export const EMPTY_CALENDAR: Calendar = { format: CALENDAR_FORMAT, devices: {}, entries: {} };

export function mergedDevices(one: Devices, other: Devices): Devices {
  const seatIds = Object.keys({ ...one, ...other }).sort();
  return Object.fromEntries(
    seatIds.map((id) => {
      const [mine = [], theirs = []] = [one[id], other[id]];
      return [id, mine && theirs && [...new Set([...mine, ...theirs])].sort()];
    }),
  );
}

/** The known devices, with the seats that the server has added and without those that it has lost. */
export function seatsOf({ seats }: HouseholdView, known: Devices): Devices {
  const lost = Object.keys(known).map((id) => [id, null]);
  return mergedDevices(known, Object.fromEntries([...lost, ...seats.map(({ id }) => [id, []])]));
}

export function mergedEntries(
  one: Calendar["entries"],
  other: Calendar["entries"],
): Calendar["entries"] {
  const all = { ...one };
  for (const [name, cells] of Object.entries(other)) {
    if (!isSame(one[name], cells)) all[name] = merged(one[name], cells);
  }
  return all;
}

/** Whether `theirs` lacks nothing of `mine`, into which it has been merged. */
export function isCovered(mine: Calendar, theirs: Calendar): boolean {
  return (
    isSame(mine.devices, theirs.devices) &&
    Object.entries(mine.entries).every(([name, cells]) => isSame(cells, theirs.entries[name]))
  );
}
