import { parsePhoneNumberFromString } from "libphonenumber-js";
import { withoutInvisible } from "./text";

/** The international form of a number, so that `0912…` and `+84 912…` are one. */
export function normalizePhone(typed: string): string | undefined {
  const bare = withoutInvisible(typed).replace(/[\s()]/g, "");
  const phone = parsePhoneNumberFromString(bare, { defaultCountry: "VN", extract: false });
  return phone?.isPossible() ? phone.number : undefined;
}
