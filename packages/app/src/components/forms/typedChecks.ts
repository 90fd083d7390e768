import { isDialable } from "@nhip/shared/dialling";
import { REAL_DATE } from "@nhip/shared/problems";
import { currentLocale } from "../../state/preferences";
import { common } from "../../strings/common";

/**
 * Slips of the finger that a record's schema must let through, since older records and other
 * programs hold such values. `useRecordForm` applies them to what the user has changed.
 */
export type TypedCheck = (typed: string) => string | undefined;

export const phoneCheck: TypedCheck = (typed) =>
  !typed.trim() || isDialable(typed) ? undefined : common("notAPhone");

/** A browser takes "27" for the year 0027. */
export const dayCheck: TypedCheck = (typed) =>
  typed.startsWith("0") ? REAL_DATE[currentLocale()] : undefined;
