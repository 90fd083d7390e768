import type { Day } from "@nhip/shared/days";
import { yearsOn } from "@nhip/shared/events/dates";
import type { LifeEvent } from "@nhip/shared/events/records";
import { t } from "../../strings/events";

export function formatYears(event: LifeEvent, date: Day): string | undefined {
  const count = yearsOn(event, date);
  return count === undefined
    ? undefined
    : t(event.kind === "birthday" ? "turns" : "years", { count });
}

export function formatReminder(count: number | null): string {
  if (count === null) return t("noReminder");
  return count === 0 ? t("onTheDay") : t("daysBefore", { count });
}
