import { adultsOf } from "@nhip/shared/family/adults";
import type { Family } from "@nhip/shared/family/memberDay";
import { distinctNames } from "@nhip/shared/family/names";
import { t } from "../../strings/family";

/** Those whom the family has named, then the usual ones. */
export function adultChoices(family: Family): string[] {
  return distinctNames([...adultsOf(family), ...t("adults").split(", ")]);
}
