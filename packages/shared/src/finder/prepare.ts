import { findPeople } from "./findPeople";
import { baseFormOf } from "./reading/inflection";
import { lexiconSteps } from "./reading/lexicon";
import { meaningOf } from "./reading/meaning";
import { profileOf } from "./reading/profile";
import { createSpeller } from "./reading/words";
import type { FinderPerson } from "./types";

const TURN_MS = 10;

/** Builds the tables and reads the people ahead of a question, in short turns with `pause` between. */
export async function prepareFinder(
  people: readonly FinderPerson[],
  pause: () => Promise<unknown>,
): Promise<void> {
  const steps = stepsOf(people);
  for (let turnStart = Date.now(); !steps.next().done;) {
    if (Date.now() - turnStart < TURN_MS) continue;
    await pause();
    turnStart = Date.now();
  }
}

function* stepsOf(people: readonly FinderPerson[]): Generator<void> {
  yield* lexiconSteps();
  // Any question builds the smaller indexes.
  findPeople({ people: [], questions: ["tìm thợ khóa"], today: "2000-01-01" });
  const speller = createSpeller(baseFormOf);
  for (const person of people) yield void meaningOf(profileOf(person, speller));
}
