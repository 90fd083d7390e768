import type { Bilingual, Locale } from "../locale";

const MESSAGES = {
  notABackup: {
    en: "This is not a Nhịp backup. Choose a file named like nhip-backup-2027-01-31.json.",
    vi: "Đây không phải bản sao lưu của Nhịp. Hãy chọn tệp có tên dạng nhip-backup-2027-01-31.json.",
  },
  damaged: {
    en: "Cannot decrypt: this backup is cut short or damaged. Copy it here again, or choose another.",
    vi: "Không giải mã được: bản sao lưu bị thiếu hoặc hỏng. Hãy chép lại tệp hoặc chọn bản khác.",
  },
  cannotDecrypt: {
    en: "Cannot decrypt: the password is wrong, or the file was changed.",
    vi: "Không giải mã được: sai mật khẩu hoặc tệp đã bị sửa đổi.",
  },
  newer: {
    en: "This backup was made by a newer Nhịp (#). Update the app to restore it.",
    vi: "Bản sao lưu này được tạo bằng phiên bản Nhịp mới hơn (#). Hãy cập nhật ứng dụng để khôi phục.",
  },
  invalid: {
    en: "This backup holds a record that is not valid (#), so nothing was restored.",
    vi: "Bản sao lưu có một mục không hợp lệ (#) nên chưa khôi phục gì.",
  },
  tooLarge: {
    en: "A backup file can be at most # MB.",
    vi: "Tệp sao lưu không được vượt quá # MB.",
  },
} satisfies Record<string, Bilingual>;

/** Its message is fit to show. */
export class BackupError extends Error {
  constructor(
    readonly code: keyof typeof MESSAGES,
    locale: Locale,
    detail: string | number = "",
  ) {
    super(MESSAGES[code][locale].split("#").join(String(detail)));
  }
}
