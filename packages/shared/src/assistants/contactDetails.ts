import type { SentRecords } from "./sentRecords";

const EMAIL = /[^\s@]{1,64}@[^\s@]{1,190}\.\p{L}{2,}/gu;
const DIGITS =
  /\d{4}-\d\d-\d\d(?:T[\d:.]+|\b)|\d\d?[.-]\d\d?[.-]20\d\d\b|(\+?\(?\d(?:[\s.()-]{0,2}\d){7,})/g;

/** What has the digits of a phone number and is none: "15.000.000", "PO20260915", "120000000đ". */
const AMOUNT = /^(?!84|1[89]00)[1-9]\d{0,2}(?:[. ]?\d{3})*[. ]?000$/;
const CODE_PREFIX = /(?<!\p{L})(?!S?[ĐD]T$|TEL$)\p{Lu}{2,}$/u;
/** Fields that hold no words of the user's. */
const NOT_WORDS = /^(?:id|\w+Id|date|start|due)$/;

/** People write numbers and addresses in notes and even in names. Dates, amounts and codes are kept. */
export function withoutContactDetails(text: string): string {
  const masked = text.replace(DIGITS, (found, phone: string | undefined, at: number) => {
    const isCode = !/^[+(0]/.test(found) && CODE_PREFIX.test(text.slice(Math.max(0, at - 8), at));
    return phone && !AMOUNT.test(phone) && !isCode ? "…" : found;
  });
  return masked.includes("@") ? masked.replace(EMAIL, "…") : masked;
}

/** Every kind of record has somewhere to write a number. Persons were masked as they were gathered. */
export function maskedRecords(records: SentRecords): SentRecords {
  const { persons, ...others } = records;
  const masked: SentRecords = JSON.parse(JSON.stringify(others), (key, value: unknown) =>
    typeof value === "string" && !NOT_WORDS.test(key) ? withoutContactDetails(value) : value,
  );
  return persons ? { ...masked, persons } : masked;
}
