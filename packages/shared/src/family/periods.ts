import { addMinutes, type ClockTime, minutesOf, type TimeSpan } from "./clock";
import type { FamilyMember, Periods, Term } from "./records";

export const PARTS = ["morning", "afternoon"] as const;
export type Part = (typeof PARTS)[number];

function bells(starts: string): TimeSpan[] {
  return starts.split(" ").map((startTime) => ({ startTime, endTime: addMinutes(startTime, 45) }));
}

export const USUAL_PERIODS: Periods = {
  morning: bells("07:00 07:50 08:50 09:40 10:30"),
  afternoon: bells("13:30 14:20 15:20 16:10 17:00"),
};

/** A term with no bells of its own keeps those of the one before it. */
export function periodsOf(member: FamilyMember, { termStart }: Term): Periods {
  const upToThen = member.bells.filter((each) => (each.termStart ?? "") <= (termStart ?? ""));
  return upToThen.at(-1)?.periods ?? USUAL_PERIODS;
}

/** Moves one bell, and every later one by as much, so that lengths and recesses are kept. */
export function moveBell(
  spans: readonly TimeSpan[],
  index: number,
  bell: keyof TimeSpan,
  time: ClockTime,
): TimeSpan[] {
  const shift = minutesOf(time) - minutesOf(spans[index]?.[bell] ?? time);
  return spans.map((span, at) =>
    at < index
      ? span
      : {
          startTime: addMinutes(span.startTime, at === index && bell === "endTime" ? 0 : shift),
          endTime: addMinutes(span.endTime, shift),
        },
  );
}

/** Gives every period this length, and keeps the first bell and the recesses. */
export function resizePeriods(spans: readonly TimeSpan[], minutes: number): TimeSpan[] {
  return spans.reduce<TimeSpan[]>(
    (resized, span, index) =>
      moveBell(resized, index, "endTime", addMinutes((resized[index] ?? span).startTime, minutes)),
    [...spans],
  );
}
