import type { Locale } from "../locale";
import { accountGuides } from "./account";
import { companyGuides } from "./company";
import { familyGuides } from "./family";
import type { Guides } from "./guide";
import { homeGuides } from "./home";
import { householdGuides } from "./household";
import { peopleGuides } from "./people";
import { personalGuides } from "./personal";
import { reportGuides } from "./report";
import { workGuides } from "./work";

export const bundledGuides: Guides = {
  ...homeGuides,
  ...accountGuides,
  ...workGuides,
  ...reportGuides,
  ...familyGuides,
  ...householdGuides,
  ...peopleGuides,
  ...personalGuides,
  ...companyGuides,
};

export function bundledGuide(screenCode: string, locale: Locale): string | undefined {
  return Object.hasOwn(bundledGuides, screenCode) ? bundledGuides[screenCode]?.[locale] : undefined;
}
