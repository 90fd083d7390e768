import { setImmediate } from "node:timers/promises";
import { createReader, type FinderPerson } from "@nhip/shared/finder/findPeople";

/** Up to this many characters, the finder is quicker reading only what the question needs. */
const QUICK_TO_READ = 1_000_000;
const TURN_MS = 10;

/** Reads a wordy network in short turns, so that other users' requests do not wait for it. */
export async function readAhead(people: FinderPerson[]): Promise<void> {
  if (JSON.stringify(people).length <= QUICK_TO_READ) return;
  const read = createReader();
  let turnStart = performance.now();
  for (const person of people) {
    read(person);
    if (performance.now() - turnStart < TURN_MS) continue;
    await setImmediate();
    turnStart = performance.now();
  }
}
