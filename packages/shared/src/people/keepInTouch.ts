import { addDays, type Day } from "../days";

interface Rhythm {
  reminderDays: number;
  lastContactAt: Day | null;
  createdAt: Day | null;
}

/** The first day on which it is time to get in touch, or null with no reminder. */
export function dueDay({ reminderDays, lastContactAt, createdAt }: Rhythm): Day | null {
  const since = lastContactAt ?? createdAt;
  return reminderDays > 0 && since ? addDays(since, reminderDays) : null;
}

export function isDue(person: Rhythm, today: Day): boolean {
  const due = dueDay(person);
  return due !== null && due <= today;
}

/** Those whose day has come, the longest waiting first. */
export function duePeople<T extends Rhythm>(people: readonly T[], today: Day): T[] {
  return people
    .map((person) => ({ person, due: dueDay(person) }))
    .filter(({ due }) => due !== null && due <= today)
    .sort((a, b) => (a.due === b.due ? 0 : a.due! < b.due! ? -1 : 1))
    .map(({ person }) => person);
}
