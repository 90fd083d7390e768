import { type RowProblemCode, SHEET_LIMITS, type SheetRow } from "@nhip/shared/api/imports";
import { MB } from "@nhip/shared/api/limits";
import type { Bilingual, Locale } from "@nhip/shared/locale";
import { Refusal } from "../http/refusal";

const { bytes, unpackedBytes, rows } = SHEET_LIMITS;
const SMALLER = {
  en: "Copy only the list into a new file, or paste it",
  vi: "Hãy chép riêng phần danh sách sang tệp mới, hoặc dán trực tiếp",
};

const REFUSALS = {
  large: {
    en: `The file is over ${bytes / MB} MB. ${SMALLER.en}`,
    vi: `Tệp lớn hơn ${bytes / MB} MB. ${SMALLER.vi}`,
  },
  largeUnpacked: {
    en: `The workbook is over ${unpackedBytes / MB} MB when unpacked. ${SMALLER.en}`,
    vi: `Tệp lớn hơn ${unpackedBytes / MB} MB sau khi giải nén. ${SMALLER.vi}`,
  },
  largeList: {
    en: `The list has over ${rows} rows. Split it, and import each part`,
    vi: `Danh sách dài hơn ${rows} dòng. Hãy chia nhỏ rồi nhập từng phần`,
  },
  largeWork: {
    en: `The file takes too long to read. ${SMALLER.en}`,
    vi: `Đọc tệp này mất quá nhiều thời gian. ${SMALLER.vi}`,
  },
  oldExcel: {
    en: "This is an old .xls file, or has a password. In Excel, save it as .xlsx with no password",
    vi: "Đây là tệp .xls đời cũ hoặc có đặt mật khẩu. Hãy mở bằng Excel và lưu thành .xlsx không có mật khẩu",
  },
  unreadable: {
    en: "This is damaged, or is not a spreadsheet. Save it as .xlsx or CSV, or paste the table",
    vi: "Tệp bị hỏng hoặc không phải bảng tính. Hãy lưu thành .xlsx hoặc CSV, hoặc dán bảng trực tiếp",
  },
  encoding: {
    en: "This is not UTF-8 text, so accents would be lost. Save it as .xlsx or as “CSV UTF-8”",
    vi: "Tệp không phải văn bản UTF-8 nên sẽ mất dấu. Hãy lưu thành .xlsx hoặc “CSV UTF-8”",
  },
  openQuote: {
    en: "A quotation mark is never closed, so rows run together. Save the file as .xlsx",
    vi: "Có dấu ngoặc kép chưa đóng nên các dòng bị dính vào nhau. Hãy lưu tệp thành .xlsx",
  },
  empty: { en: "The sheet is empty", vi: "Bảng không có dữ liệu" },
} satisfies Record<string, Bilingual>;

export type Unread = keyof typeof REFUSALS;

export function refusalOf(cause: Unread): Refusal {
  return new Refusal(cause.startsWith("large") ? "too_large" : "invalid", REFUSALS[cause], "file");
}

/** `%` stands for the cell. */
export const PROBLEMS: Record<RowProblemCode, Bilingual> = {
  imported: { en: "Already imported", vi: "Đã nhập trước đó" },
  same_task: {
    en: "An open task has this title. Add it only if this is another one",
    vi: "Đã có việc trùng tên chưa xong. Chỉ thêm nếu đây là việc khác",
  },
  no_assignee: { en: "Nobody is named", vi: "Chưa ghi người thực hiện" },
  unknown_assignee: { en: "No member is called “%”", vi: "Không có thành viên nào tên “%”" },
  several_assignees: { en: "“%” fits several people", vi: "“%” khớp với nhiều người" },
  not_in_team: { en: "“%” is not in your department", vi: "“%” không thuộc phòng của bạn" },
  bad_due: { en: "“%” is not a clear date", vi: "Không rõ “%” là ngày nào" },
  due_before_start: {
    en: "It starts after it is due, so the start is left out",
    vi: "Ngày bắt đầu sau hạn nên được bỏ qua",
  },
  bad_status: { en: "“%” is not a known status", vi: "Không hiểu trạng thái “%”" },
  no_title: { en: "The row names no task", vi: "Dòng này chưa có tên việc" },
  long_title: {
    en: "The title is cut; all of it is in the description",
    vi: "Tên việc quá dài; nội dung đầy đủ nằm ở phần mô tả",
  },
  member: { en: "Already in the company", vi: "Đã có trong công ty" },
  same_name: {
    en: "A member has this name. Add them only if this is someone else",
    vi: "Đã có thành viên trùng tên. Chỉ thêm nếu đây là người khác",
  },
  repeated: { en: "Listed twice: see row %", vi: "Trùng với dòng %" },
  left: { en: "Marked as “%”", vi: "Được ghi là “%”" },
  no_name: { en: "The row has no name", vi: "Dòng này chưa có họ tên" },
  no_login: {
    en: "Needs a phone number or an email to sign in",
    vi: "Cần số điện thoại hoặc email để đăng nhập",
  },
  bad_phone: { en: "“%” is not a whole phone number", vi: "“%” không phải số điện thoại đầy đủ" },
  bad_email: { en: "“%” is not an email address", vi: "“%” không phải địa chỉ email" },
  members_login: {
    en: "This phone or email belongs to %. Someone else needs their own",
    vi: "Số hoặc email này là của %. Nếu đây là người khác thì cần số hoặc email riêng",
  },
  shared_login: {
    en: "Someone else has “%” too. Each person needs their own",
    vi: "“%” trùng với người khác. Mỗi người cần số hoặc email riêng",
  },
};

export type Found = [code: RowProblemCode, cell?: string];

export function problemWords([code, cell = ""]: Found): Bilingual {
  const filled = (words: string): string => words.replace("%", () => cell.slice(0, 80));
  return { en: filled(PROBLEMS[code].en), vi: filled(PROBLEMS[code].vi) };
}

export function worded(found: Found[], locale: Locale): SheetRow["problems"] {
  return found.map((one) => ({ code: one[0], message: problemWords(one)[locale] }));
}
