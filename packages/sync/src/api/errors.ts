import type { ErrorBody, ErrorCode } from "@nhip/shared/api/errors";
import type { Bilingual, Locale } from "@nhip/shared/locale";

/** The server's own answer. Its message is already in the user's language. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly field?: string;
  readonly revoked?: true;

  constructor(
    readonly status: number,
    { code, message, field, revoked }: ErrorBody["error"],
  ) {
    super(message);
    this.code = code;
    this.field = field;
    this.revoked = revoked;
  }

  /** The request itself is turned down, so sending it again would not help. */
  get isRefusal(): boolean {
    return this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

const UNREACHABLE: Bilingual = {
  en: "Cannot reach the server. This needs a connection.",
  vi: "Không kết nối được máy chủ. Thao tác này cần có mạng.",
};

const PLAIN_HTTP: Bilingual = {
  en: "An http:// address is not encrypted, so the app will not use it. Ask your admin for an https:// one.",
  vi: "Địa chỉ http:// không được mã hóa nên ứng dụng không kết nối. Hãy xin quản trị viên địa chỉ https://.",
};

/** No answer from the server. The request may or may not have arrived. */
export class UnreachableError extends Error {
  constructor(locale: Locale, cause?: unknown) {
    super(UNREACHABLE[locale], { cause });
  }
}

/** Nothing was sent. Like any unreachable server, it refuses no edit. */
export class PlainHttpError extends UnreachableError {
  constructor(locale: Locale) {
    super(locale);
    this.message = PLAIN_HTTP[locale];
  }
}
