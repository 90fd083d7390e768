import { setImmediate } from "node:timers/promises";
import { prepareFinder } from "@nhip/shared/finder/prepare";
import type { FinderPerson } from "@nhip/shared/finder/types";

/** Up to this many characters, the finder is quicker reading only what the question needs. */
const QUICK_TO_READ = 200_000;

/** Reads a large network in short turns, so that other users' requests do not wait for it. */
export function readAhead(people: FinderPerson[]): Promise<void> {
  return prepareFinder(JSON.stringify(people).length > QUICK_TO_READ ? people : [], setImmediate);
}
