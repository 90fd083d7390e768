import { type Day, daysBetween } from "@nhip/shared/days";
import { isDue } from "@nhip/shared/people/keepInTouch";
import { CLOSENESS_LEVELS, type Person } from "@nhip/shared/people/records";
import { t } from "../../strings/people";
import { joinFacts } from "../../ui/joinFacts";

const DAYS_IN_MONTH = 30.44;

export const CLOSENESS_OPTIONS = [...CLOSENESS_LEVELS]
  .reverse()
  .map((value) => ({ value, label: `${value}` }));

export function closenessText({ closeness }: Person): string {
  return t(`closeness${CLOSENESS_LEVELS.find((level) => level === closeness) ?? 1}`);
}

export function roleText({ title, organization, city, tags }: Person): string {
  const unbrokenCity = city?.replaceAll(" ", "\u00a0");
  return joinFacts(title ?? tags.join(", "), organization, unbrokenCity);
}

/** An address book adds the trade to the name, as in "Chị Lan thuế". */
export function bareName({ name }: Person): string {
  return name.match(/^(?:[ACEace]|B[sS]|LS)\.? \S+|^(?:\p{Lu}\S* )+(?=\p{Ll})/u)?.[0] ?? name;
}

export function lastContactText(person: Person, today: Day): string {
  const { lastContactAt } = person;
  const due = isDue(person, today);
  if (!lastContactAt) return joinFacts(due && t("due"), t("neverContacted"));
  const count = daysBetween(lastContactAt, today);
  if (count <= 0) return t("contactedToday");
  const months = Math.floor(count / DAYS_IN_MONTH);
  if (months < 2) return t(due ? "silentDays" : "daysAgo", { count });
  return t(due ? "silentMonths" : "monthsAgo", { count: months });
}
