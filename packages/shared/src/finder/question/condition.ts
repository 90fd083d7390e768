import type { Bilingual } from "../../locale";
import type { Profile } from "../reading/profile";
import type { Range } from "../reading/spans";

export interface Condition {
  /** A follow-up replaces an earlier condition of the same kind. Exclusions add up. */
  kind: "place" | "employer" | "closeness" | "contact" | "exclusion";
  label: Bilingual;
  /** The words that show it holds (often none), or `undefined` if it does not. */
  check: (profile: Profile) => Range[] | undefined;
  /** A wider reading, for when nobody meets the condition as it was put. */
  orElse?: Condition;
}

export function holdsIf(test: (profile: Profile) => boolean): Condition["check"] {
  return (profile) => (test(profile) ? [] : undefined);
}
