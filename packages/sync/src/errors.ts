import type { Bilingual, Locale } from "@nhip/shared/locale";
import type { Problem } from "@nhip/shared/problems";

const MESSAGES = {
  unreadable: {
    en: "Could not read the data on this device. Nothing was changed. Try again.",
    vi: "Không đọc được dữ liệu trên máy. Dữ liệu vẫn còn nguyên, hãy thử lại.",
  },
  unwritable: {
    en: "Could not save on this device. Free some space and try again.",
    vi: "Không lưu được vào máy. Hãy giải phóng dung lượng rồi thử lại.",
  },
  newerData: {
    en: "The data on this device was saved by a newer version of Nhịp. Update the app to open it.",
    vi: "Dữ liệu trên máy được lưu bằng phiên bản Nhịp mới hơn. Hãy cập nhật ứng dụng để mở.",
  },
  gone: { en: "This item no longer exists.", vi: "Mục này không còn nữa." },
  signedOut: { en: "Sign in first.", vi: "Bạn cần đăng nhập trước." },
} satisfies Record<string, Bilingual>;

/** Something that went wrong on the device itself. Its message is fit to show. */
export class LocalError extends Error {
  constructor(
    readonly code: keyof typeof MESSAGES,
    locale: Locale,
    cause?: unknown,
  ) {
    super(MESSAGES[code][locale], { cause });
  }
}

/** A record that its schema refuses. */
export class InvalidRecordError extends Error {
  readonly field: string;

  constructor(readonly problems: [Problem, ...Problem[]]) {
    const [{ field, message }] = problems;
    super(field ? `${field}: ${message}` : message);
    this.field = field;
  }
}
