import { type Day, daysBetween } from "@nhip/shared/days";
import { CLOSENESS_LEVELS, type Person } from "@nhip/shared/people/records";
import { t } from "../../strings/people";

const DAYS_IN_MONTH = 30.44;

export function closenessText({ closeness }: Person): string {
  return t(`closeness${CLOSENESS_LEVELS.find((level) => level === closeness) ?? 1}`);
}

export function roleText({ title, organization, city, tags }: Person): string {
  const unbrokenCity = city?.replaceAll(" ", "\u00a0");
  return [title ?? tags.join(", "), organization, unbrokenCity].filter(Boolean).join(" · ");
}

export function lastContactText({ lastContactAt }: Person, today: Day): string {
  if (!lastContactAt) return t("neverContacted");
  const count = daysBetween(lastContactAt, today);
  if (count <= 0) return t("contactedToday");
  const months = Math.floor(count / DAYS_IN_MONTH);
  return months < 2 ? t("daysAgo", { count }) : t("monthsAgo", { count: months });
}
