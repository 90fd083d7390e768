import type { ErrorCode } from "@nhip/shared/api/errors";
import type { Bilingual } from "@nhip/shared/locale";
import type { Checked } from "@nhip/shared/problems";

/** An answer of "no", thrown from anywhere and worded in the request's language. */
export class Refusal extends Error {
  field?: string;
  retryAfterSeconds?: number;
  revoked?: true;

  constructor(
    readonly code: ErrorCode,
    readonly words: Bilingual,
    field?: string,
  ) {
    super(words.en);
    this.field = field || undefined;
  }
}

export function forbidden(): Refusal {
  return new Refusal("forbidden", {
    en: "You do not have permission to do this",
    vi: "Bạn không có quyền thực hiện việc này",
  });
}

export function notFound(field?: string): Refusal {
  return new Refusal(
    "not_found",
    {
      en: "Not found: it may have been deleted, or is not shared with you",
      vi: "Không tìm thấy: mục này có thể đã bị xóa hoặc bạn không có quyền xem",
    },
    field,
  );
}

export function invalid(field: string, words: Bilingual): Refusal {
  return new Refusal("invalid", words, field);
}

export function tooOften(waitMs: number): Refusal {
  const minutes = Math.ceil(waitMs / 60_000);
  const refusal = new Refusal("rate_limited", {
    en: `Too many attempts. Try again in ${minutes} min`,
    vi: `Bạn đã thử quá nhiều lần. Hãy thử lại sau ${minutes} phút`,
  });
  refusal.retryAfterSeconds = Math.ceil(waitMs / 1000);
  return refusal;
}

/** The checked value, or a refusal of its first problem. */
export function accepted<T>(checked: Checked<T>): T {
  if (checked.ok) return checked.value;
  const [{ field, message }] = checked.problems;
  throw invalid(field, { en: message, vi: message });
}
