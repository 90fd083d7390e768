import { addDays, addMonths, type Day } from "../days";
import { findMonth, outsideTable } from "../lunar/convert";

export interface YearlyDate {
  day: number;
  month: number;
  lunar: boolean;
  /** Changes nothing: a leap-month date is kept in the ordinary month of that number. */
  leap?: boolean;
}

/** Today counts. Where a month is too short for the day, its last day is taken. */
export function nextOccurrence(date: YearlyDate, today: Day): Day {
  if (!(date.day >= 1 && date.day <= 31 && date.month >= 1 && date.month <= 12))
    throw new RangeError(`There is no day ${date.day} of month ${date.month}`);
  const thisYear = Number(today.slice(0, 4));
  // Until Tết, the lunar year is still the one before.
  const next = [thisYear - 1, thisYear, thisYear + 1]
    .map((year) => dayInYear(date, year))
    .find((day) => day !== undefined && day >= today);
  if (!next) throw outsideTable(today);
  return next;
}

function dayInYear({ day, month, lunar }: YearlyDate, year: number): Day | undefined {
  if (!lunar) return addMonths(addDays(`${year}-01-01`, day - 1), month - 1);
  const found = findMonth(year, month, false);
  return found && addDays(found.start, Math.min(day, found.length) - 1);
}
