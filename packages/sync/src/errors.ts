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
  olderTab: {
    en: "An older version of Nhịp is open in another tab. Close that tab, then try again.",
    vi: "Phiên bản Nhịp cũ đang mở ở một thẻ khác. Hãy đóng thẻ đó rồi thử lại.",
  },
  gone: { en: "This item no longer exists.", vi: "Mục này không còn nữa." },
  fileGone: {
    en: "The file is no longer on this device. Attach it again.",
    vi: "Tệp không còn trên máy. Hãy đính kèm lại.",
  },
  notFetched: {
    en: "The download broke off. Check that this device has free space, and try again.",
    vi: "Tải tệp bị gián đoạn. Hãy kiểm tra dung lượng trống của máy rồi thử lại.",
  },
  otherServer: {
    en: "This account was used on this device with another server address. Open “Back up my personal data” with the password that you last used here, then sign in again.",
    vi: "Tài khoản này từng dùng trên máy với một địa chỉ máy chủ khác. Hãy mở “Sao lưu dữ liệu cá nhân” bằng mật khẩu dùng lần cuối trên máy này, rồi đăng nhập lại.",
  },
  locked: {
    en: "That is not the email, phone or password last used on this device.",
    vi: "Email, số điện thoại hoặc mật khẩu không khớp với lần đăng nhập gần nhất trên máy này.",
  },
  earlierPassword: {
    en: "That is not the password that the earlier account last used on this device.",
    vi: "Mật khẩu không khớp với lần gần nhất tài khoản cũ đăng nhập trên máy này.",
  },
  needsLink: {
    en: "This device needs a new link. Ask someone in your family for one, under “Link another device”.",
    vi: "Máy này cần link mới. Hãy nhờ người nhà gửi link ở mục “Kết nối thêm máy”.",
  },
  full: {
    en: "The shared calendar is full, so your changes stay on this device. Delete old terms to make room.",
    vi: "Lịch chung đã đầy nên thay đổi của bạn chỉ nằm trên máy này. Hãy xóa bớt các học kỳ cũ.",
  },
  newerCalendar: {
    en: "Your family uses a newer version of Nhịp. Update the app to keep sharing.",
    vi: "Người nhà đang dùng phiên bản Nhịp mới hơn. Hãy cập nhật ứng dụng để tiếp tục dùng chung.",
  },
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
