import { useValue } from "@legendapp/state/react";
import type { Company } from "@nhip/shared/api/accounts";
import type { Day } from "@nhip/shared/days";
import { type Moment, momentIn } from "@nhip/shared/work/placement";
import { dayIn, DEFAULT_TIME_ZONE } from "@nhip/shared/work/when";
import { serverNow$, useServerNow } from "../serverClock";
import { useMe } from "../session";

export function timeZoneOf(companies: readonly Company[], companyId: string): string {
  return companies.find(({ id }) => id === companyId)?.timeZone ?? DEFAULT_TIME_ZONE;
}

/** Work is dated by the company's clocks, wherever the phone is. */
export function useCompanyDay(companyId: string): { today: Day; timeZone: string } {
  const timeZone = timeZoneOf(useMe().companies, companyId);
  return { today: useValue(() => dayIn(serverNow$.get(), timeZone)), timeZone };
}

/** Changes every minute. */
export function useMoment(companyId: string): Moment {
  // Hooks first: the compiler cannot keep the result of a call that has one among its arguments.
  const now = useServerNow();
  const { companies } = useMe();
  return momentIn(now, timeZoneOf(companies, companyId));
}
