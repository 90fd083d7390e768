import type { Day } from "@nhip/shared/days";
import { localValue } from "../records";

export const lastBackup = localValue<Day | null>("lastBackup", null);
