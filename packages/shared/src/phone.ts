import { parsePhoneNumberFromString } from "libphonenumber-js";

/** The international form of a number, so that `0912…` and `+84 912…` are one. */
export function normalizePhone(typed: string): string | undefined {
  const phone = parsePhoneNumberFromString(typed.trim(), { defaultCountry: "VN", extract: false });
  return phone?.isPossible() ? phone.number : undefined;
}

/** A `tel:` link of digits alone, or nothing where the text is not a number to dial. */
export function phoneLink(typed: string): string | undefined {
  const digits = typed.replace(/[\s.()-]/g, "");
  return /^\+?\d{3,15}$/.test(digits) ? `tel:${digits}` : undefined;
}
