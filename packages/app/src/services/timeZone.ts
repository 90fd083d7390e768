import { DEFAULT_TIME_ZONE } from "@nhip/shared/work/when";

/** Many devices give Vietnam's zone by its older name. */
export function deviceTimeZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return timeZone === "Asia/Saigon" ? DEFAULT_TIME_ZONE : timeZone;
}
