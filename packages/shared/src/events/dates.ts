import { addDays, type Day } from "../days";
import { hasLunarDate, toLunar, toSolar } from "../lunar/convert";
import { nextOccurrence } from "./nextOccurrence";
import { type EventDate, type LifeEvent, lunarDateOf } from "./records";

/** The solar day on which it first happened, where that is known. */
export function firstDate(event: EventDate): Day | undefined {
  const lunar = lunarDateOf(event);
  if (!lunar) return event.date ?? undefined;
  return lunar.year === null ? undefined : toSolar({ ...lunar, year: lunar.year });
}

/** Today counts. Undefined once an event that does not repeat has passed. */
export function nextEventDate(event: EventDate, today: Day): Day | undefined {
  const first = firstDate(event);
  if (first && first >= today) return first;
  if (!event.repeatYearly) return undefined;
  const lunar = lunarDateOf(event);
  if (lunar)
    return hasLunarDate(today) ? nextOccurrence({ ...lunar, lunar: true }, today) : undefined;
  if (!first) return undefined;
  const [day, month] = [Number(first.slice(8)), Number(first.slice(5, 7))];
  return nextOccurrence({ day, month, lunar: false }, today);
}

export interface DatedEvent<Event> {
  event: Event;
  date: Day;
}

const nextDates = new WeakMap<EventDate, { today: Day; date: Day | undefined }>();

/** The events still to come, soonest first. */
export function upcomingEvents<Event extends EventDate>(
  events: readonly Event[],
  today: Day,
): DatedEvent<Event>[] {
  return events
    .flatMap((event) => {
      let next = nextDates.get(event);
      if (next?.today !== today) {
        nextDates.set(event, (next = { today, date: nextEventDate(event, today) }));
      }
      return next.date ? [{ event, date: next.date }] : [];
    })
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

/** Stands for a year that an address book left out, as it does on an iPhone. It is a leap year. */
export const UNKNOWN_YEAR = 1604;

export const withoutYear = (date: Day): Day => `${UNKNOWN_YEAR}${date.slice(4)}`;
export const lacksYear = (date: Day): boolean => date === withoutYear(date);

/** How many years have passed on that date, where the first year is known. */
export function yearsOn(event: EventDate, date: Day): number | undefined {
  const lunar = lunarDateOf(event);
  const firstYear = lunar ? lunar.year : Number(event.date?.slice(0, 4));
  if (!firstYear || firstYear === UNKNOWN_YEAR) return undefined;
  const years = (lunar ? toLunar(date).year : Number(date.slice(0, 4))) - firstYear;
  return years > 0 ? years : undefined;
}

/** The days on which to remind: ahead, and again on the day. */
export function eventNotices(
  events: readonly LifeEvent[],
  today: Day,
): (DatedEvent<LifeEvent> & { on: Day })[] {
  return upcomingEvents(events, today).flatMap(({ event, date }) =>
    event.remindDays === null
      ? []
      : [...new Set([addDays(date, -event.remindDays), date])]
          .filter((on) => on >= today)
          .map((on) => ({ event, date, on })),
  );
}
