import { addDays, startOfWeek } from "../../days";
import { capitalised } from "../../reading/phrases";
import { CELL_COUNT, cellAt, type PeriodGrid } from "../periodGrid";
import { hasBegun, isFresh, type OpenTerm } from "../termEdits";
import { readTimetable } from "./readTimetable";
import { readStartDay } from "./startDay";

type Filled = Pick<PeriodGrid, "subjects" | "termStart" | "termEnd">;

/**
 * The grid with a pasted timetable in it, or nothing where the text holds no lesson. It starts on
 * the day that the text names, or else on a Monday: the coming one, if another timetable is running.
 * Afternoons sent by themselves leave the mornings as they are.
 */
export function pastedGrid(open: OpenTerm, grid: Filled, pasted: string): Filled | undefined {
  const lessons = readTimetable(pasted);
  if (lessons.length === 0) return undefined;
  const keepsMornings = lessons.every(({ part }) => part === "afternoon");
  const subjects = Array.from({ length: CELL_COUNT }, (_, index) => {
    const { weekday, part, period } = cellAt(index);
    if (keepsMornings && part === "morning") return grid.subjects[index] ?? null;
    const lesson = lessons.find(
      (each) => each.weekday === weekday && each.part === part && each.period === period + 1,
    );
    // Otherwise "văn" and "Văn" would be two subjects.
    return lesson ? capitalised(lesson.subject) : null;
  });

  const { today, term } = open;
  const stated = readStartDay(pasted, today);
  const replaces = hasBegun(open) && !isFresh(open);
  const isUntouched = grid.termStart === term.termStart;
  const usual =
    replaces && isUntouched
      ? startOfWeek(addDays(today, 6))
      : (grid.termStart ?? startOfWeek(today));
  const termStart = stated && !(replaces && stated < (term.termStart ?? "")) ? stated : usual;
  return {
    subjects,
    termStart,
    termEnd: grid.termEnd && grid.termEnd >= termStart ? grid.termEnd : null,
  };
}
