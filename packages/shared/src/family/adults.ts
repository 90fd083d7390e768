import type { Locale } from "../locale";
import type { Family } from "./memberDay";
import { distinctNames, isSameName } from "./names";
import type { Appointment } from "./records";

/** Everyone who is named to collect or to go along. */
export function adultsOf({ classes, members, appointments = [] }: Family): string[] {
  return distinctNames([
    ...classes.map(({ collector }) => collector),
    ...members.flatMap(({ handovers = [] }) => handovers.map(({ collector }) => collector)),
    ...appointments.map(({ adult }) => adult),
  ]).sort((a, b) => a.localeCompare(b, "vi"));
}

const USUAL_ADULTS = { en: ["Mum", "Dad", "Grandma", "Grandpa"], vi: ["Mẹ", "Bố", "Bà", "Ông"] };

/** The usual adults, in the language that the family calls them by, and any others it has named. */
export function adultChoices(family: Family, locale: Locale): string[] {
  const named = adultsOf(family);
  const usual = [USUAL_ADULTS[locale], USUAL_ADULTS.vi, USUAL_ADULTS.en].find((names) =>
    names.some((name) => named.includes(name)),
  );
  const choices = usual ?? USUAL_ADULTS[locale];
  return distinctNames([...named.filter((name) => !choices.includes(name)), ...choices]);
}

/** Whom to ask in the place of `busy`: first those who already collect or go along. */
export function standIns(family: Family, busy: string | null, locale: Locale): string[] {
  const named = adultsOf(family);
  return adultChoices(family, locale)
    .filter((adult) => !isSameName(adult, busy))
    .sort((a, b) => Number(named.includes(b)) - Number(named.includes(a)));
}

/** Whoever is named to go, else the member themselves if they are one of the adults. */
export function whoGoes(
  family: Family,
  appointment: Appointment,
  me: string | null,
): string | null {
  if (appointment.adult) return appointment.adult;
  const member = family.members.find(({ id }) => id === appointment.memberId);
  const isMember = (adult: string): boolean =>
    [member?.name, member?.relation].some((name) => !!name && isSameName(name, adult));
  return distinctNames([me, ...adultsOf(family)]).find(isMember) ?? null;
}

/** An appointment to which nobody is named to go is on everyone's day. */
export function isMyAppointment(
  family: Family,
  appointment: Appointment,
  me: string | null,
): boolean {
  const adult = whoGoes(family, appointment, me);
  return !adult || !me || isSameName(adult, me);
}
