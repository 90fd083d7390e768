import type { Family } from "@nhip/shared/family/memberDay";
import { formText } from "../../../strings/familyForms";

function distinct(values: (string | null)[]): string[] {
  return [...new Set(values.filter((value) => value !== null))];
}

export function usual(list: "subjects" | "relations" | "collectors" | "breakNames"): string[] {
  return formText(list).split(", ");
}

/** The member's own subjects come first, then the usual ones. */
export function subjectsFor({ classes }: Family, memberId: string): string[] {
  const own = classes.filter((session) => session.memberId === memberId);
  return distinct([
    ...own.map(({ subject }) => subject).sort((a, b) => a.localeCompare(b, "vi")),
    ...usual("subjects"),
  ]);
}

export function placesOf({ classes }: Family): string[] {
  return distinct(classes.map(({ place }) => place));
}

export function collectorsOf({ classes }: Family): string[] {
  return distinct([...classes.map(({ collector }) => collector), ...usual("collectors")]);
}
