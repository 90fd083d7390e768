import type { Day } from "../days";
import { UNKNOWN_YEAR } from "../events/dates";
import type { LifeEvent } from "../events/records";
import { day as dayField } from "../fields";
import { fold } from "../text";

export interface Birthday {
  personName: string;
  date: Day;
}

const NAME_LENGTH = 120;

export function birthdayOf(
  year: number | null | undefined,
  month: number,
  day: number,
): Day | null {
  const date = [year || UNKNOWN_YEAR, month, day]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
  return dayField.safeParse(date).data ?? null;
}

/** Those that Events lacks, each once. */
export function newBirthdays(
  offered: readonly Birthday[],
  events: readonly LifeEvent[],
): Birthday[] {
  const keyOf = (name: string, date: Day | null): string => `${fold(name)} ${date?.slice(5)}`;
  const seen = new Set(
    events.flatMap(({ kind, personName, date }) =>
      kind === "birthday" ? keyOf(personName, date) : [],
    ),
  );
  return offered
    .map(({ personName, date }) => ({ personName: personName.slice(0, NAME_LENGTH).trim(), date }))
    .filter(
      ({ personName, date }) =>
        !seen.has(keyOf(personName, date)) && seen.add(keyOf(personName, date)),
    );
}
