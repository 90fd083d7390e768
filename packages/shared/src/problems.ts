import type { z } from "zod";
import type { Bilingual, Locale } from "./locale";

/** Options for a zod `refine` whose message exists in both languages. */
export function problem(
  message: Bilingual,
  field?: string,
): { error: string; params: Bilingual; path?: string[] } {
  return { error: message.en, params: message, ...(field && { path: [field] }) };
}

const REQUIRED: Bilingual = { en: "This is required", vi: "Không được để trống" };
const INVALID: Bilingual = { en: "This value is not valid", vi: "Giá trị không hợp lệ" };
export const REAL_DATE: Bilingual = { en: "Enter a real date", vi: "Ngày không hợp lệ" };

const FORMATS: Record<string, Bilingual> = {
  date: REAL_DATE,
  datetime: {
    en: "Enter a date and time like 2027-01-15T09:00:00+07:00",
    vi: "Hãy nhập ngày giờ dạng 2027-01-15T09:00:00+07:00",
  },
  guid: { en: "This must be a UUID", vi: "Mã phải có dạng UUID" },
  time: { en: "Enter a time like 07:30", vi: "Hãy nhập giờ dạng 07:30" },
  email: { en: "Enter an address like name@example.com", vi: "Hãy nhập dạng ten@congty.vn" },
};

const UNITS: Record<string, Bilingual> = {
  string: { en: " characters", vi: " ký tự" },
  array: { en: " items", vi: " mục" },
};

function describe(issue: z.core.$ZodRawIssue): Bilingual {
  const isBlank = issue.input === undefined || issue.input === null || issue.input === "";
  if (isBlank) return REQUIRED;
  switch (issue.code) {
    case "too_big": {
      const unit = UNITS[issue.origin];
      return {
        en: `${issue.inclusive ? "At most" : "Must be less than"} ${issue.maximum}${unit?.en ?? ""}`,
        vi: `${issue.inclusive ? "Tối đa" : "Phải nhỏ hơn"} ${issue.maximum}${unit?.vi ?? ""}`,
      };
    }
    case "too_small": {
      const unit = UNITS[issue.origin];
      if (unit && issue.minimum === 1) return REQUIRED;
      return {
        en: `${issue.inclusive ? "At least" : "Must be more than"} ${issue.minimum}${unit?.en ?? ""}`,
        vi: `${issue.inclusive ? "Tối thiểu" : "Phải lớn hơn"} ${issue.minimum}${unit?.vi ?? ""}`,
      };
    }
    case "invalid_format":
      return FORMATS[issue.format] ?? INVALID;
    case "invalid_value":
      return {
        en: `Choose one of: ${issue.values.join(", ")}`,
        vi: `Hãy chọn một trong: ${issue.values.join(", ")}`,
      };
    case "invalid_type":
      return { en: `Expected a value of type ${issue.expected}`, vi: INVALID.vi };
    default:
      return INVALID;
  }
}

export interface Problem {
  /** The path of the field, joined with dots; empty for the value as a whole. */
  field: string;
  message: string;
}

export type Checked<T> = { ok: true; value: T } | { ok: false; problems: [Problem, ...Problem[]] };

/** Validates a value, with problems worded for people. Forms and the server both use it. */
export function check<T>(schema: z.ZodType<T>, value: unknown, locale: Locale): Checked<T> {
  const result = schema.safeParse(value, { error: (issue) => describe(issue)[locale] });
  if (result.success) return { ok: true, value: result.data };
  const problems = result.error.issues.map((issue) => ({
    field: issue.path.join("."),
    message: (issue.code === "custom" && issue.params?.[locale]) || issue.message,
  }));
  return { ok: false, problems: problems as [Problem, ...Problem[]] };
}
