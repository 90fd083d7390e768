import { observable } from "@legendapp/state";
import { readSpokenPerson, type SpokenPerson } from "@nhip/shared/people/spokenPerson";
import { router } from "expo-router";

/** Waits here for the form, and not in its address, which a browser would keep in its history. */
export const spokenPerson$ = observable<SpokenPerson | undefined>();

/** Opens the person form, filled in, if the words ask to remember someone. */
export function rememberFrom(said: string): boolean {
  const person = readSpokenPerson(said);
  if (!person) return false;
  spokenPerson$.set(person);
  router.push("/people/form");
  return true;
}
