import { parsePhoneNumberFromString } from "libphonenumber-js";

/** The international form of a number, so that `0912…` and `+84 912…` are one. */
export function normalizePhone(typed: string): string | undefined {
  const phone = parsePhoneNumberFromString(typed.trim(), { defaultCountry: "VN", extract: false });
  return phone?.isPossible() ? phone.number : undefined;
}
