import { withoutSkipped } from "@nhip/shared/records/repeat";
import type { Task } from "@nhip/shared/records/task";
import { currentOccurrence } from "@nhip/shared/work/placement";
import { type Occurrence, occurrences } from "@nhip/shared/work/repeats";
import { boundedDay } from "@nhip/shared/work/when";
import { useLocalSearchParams } from "expo-router";
import { useCompanyDay } from "../../../state/work/time";

/** The dates that a task's screen is about: those that were tapped in a calendar, else the next. */
export function useShownOccurrence(task: Task): Occurrence | undefined {
  const { today, timeZone } = useCompanyDay(task.companyId);
  const day = boundedDay.safeParse(useLocalSearchParams<{ day?: string }>().day).data;
  // A day that has just been skipped stays on the screen.
  const planned = { ...task, repeat: task.repeat && withoutSkipped(task.repeat) };
  const tapped = day ? occurrences(planned, day, day, timeZone).at(-1) : undefined;
  return tapped ?? currentOccurrence(task, today, timeZone);
}
