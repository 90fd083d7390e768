import type { Family } from "@nhip/shared/family/memberDay";
import { formText } from "../../../strings/familyForms";

function distinct(values: (string | null)[]): string[] {
  return [...new Set(values.filter((value) => value !== null))];
}

export function usual(
  list: "subjects" | "gatherings" | "relations" | "appointments" | "breakNames",
): string[] {
  return formText(list).split(", ");
}

/** The member's own subjects, then the other usual ones. Maths leads, and nobody sits Assembly. */
export function subjectsFor({ classes }: Family, memberId: string): string[] {
  const own = classes.flatMap((session) => (session.memberId === memberId ? session.subject : []));
  const known = usual("subjects");
  const gatherings = usual("gatherings");
  return distinct([
    ...known.filter((subject) => own.includes(subject)),
    ...own.sort((a, b) => a.localeCompare(b, "vi")),
    ...known,
  ]).filter((subject) => !gatherings.includes(subject));
}

export function placesOf({ classes }: Family): string[] {
  return distinct(classes.map(({ place }) => place));
}
