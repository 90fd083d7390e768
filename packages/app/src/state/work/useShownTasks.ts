import type { Task } from "@nhip/shared/records/task";
import { useHeldWhileCovered } from "../../hooks/useHeldWhileCovered";
import type { Loading } from "../../hooks/useRecords";
import { companyRecords, useRecords } from "../records";

/** All tasks, as of when this screen last showed: Home must not go through them at each edit. */
export function useShownTasks(): Loading & { records: readonly Task[] } {
  return useHeldWhileCovered(useRecords(companyRecords("tasks")));
}
