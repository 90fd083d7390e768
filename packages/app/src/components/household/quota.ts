import { LIMITS, MB } from "@nhip/shared/api/limits";

export const QUOTA = { mb: LIMITS.householdBytes / MB, people: LIMITS.householdPeople };
