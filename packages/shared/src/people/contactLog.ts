import { type LogEntry, type Person, PERSON_LIMITS } from "./records";

type Logged = Pick<Person, "log" | "lastContactAt">;

/** An older contact never moves `lastContactAt` back. */
export function withContact(person: Logged, entry: LogEntry): Logged {
  const last = person.lastContactAt;
  // A last contact that was typed into the form joins the log, so that undoing this entry returns to it.
  const typed = last !== null && last < entry.date && person.log.every(({ date }) => date !== last);
  const earlier = typed ? [{ date: last, note: null }, ...person.log] : person.log;
  // A bare date says nothing once its day has another entry.
  const others = earlier.filter(({ date, note }) => date !== entry.date || note !== null);
  const isNew = entry.note !== null || others.every(({ date }) => date !== entry.date);
  const log = [...(isNew ? [entry] : []), ...others].sort((a, b) => b.date.localeCompare(a.date));
  // A full log gives up its oldest bare date. Notes are never dropped: the schema refuses instead.
  for (let at = log.length - 1; at >= 0 && log.length > PERSON_LIMITS.log; at--)
    if (log[at]!.note === null) log.splice(at, 1);
  return { log, lastContactAt: last !== null && last > entry.date ? last : entry.date };
}

/** Removing the entry that set `lastContactAt` returns it to the one before. */
export function withoutContact(person: Logged, entry: LogEntry): Logged {
  const log = person.log.filter((other) => other !== entry);
  const wasLast = person.lastContactAt === entry.date;
  return { log, lastContactAt: wasLast ? (log[0]?.date ?? null) : person.lastContactAt };
}
