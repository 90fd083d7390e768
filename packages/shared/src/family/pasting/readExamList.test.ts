import { expect, test } from "vitest";
import { readExamList } from "./readExamList";
import { readStartDay } from "./startDay";

const TODAY = "2027-01-06";

test.each([
  [
    "Kính gửi anh chị lịch thi học kỳ 1 (từ 11/1 đến 13/1):\nThứ 2 (11/1): Toán 7h30, Ngữ văn 9h30\nThứ 3 12/1: sáng thi Anh, chiều thi Lịch sử và Địa lí\nHọc sinh có mặt trước 15 phút. Cô cảm ơn!",
    ["11 Toán 07:30", "11 Ngữ văn 09:30", "12 Anh", "12 Lịch sử và Địa lí"],
  ],
  [
    "Ngày\tBuổi\tMôn thi\tThời gian\tGiờ làm bài\tPhòng\n11/01/2027\tSáng\tToán\t90 phút\t7h30 - 9h00\t12\n\tChiều\tKHTN\t60 phút\t2h\tA3\n13/01/2027\tSáng\tTiếng Anh\t45'\t07:30\t",
    ["11 Toán 07:30 12", "11 KHTN 14:00 A3", "13 Tiếng Anh 07:30"],
  ],
  [
    "- Môn Toán: 8h ngày 15/1, phòng 204\n- Văn – thứ 7 16/01 – P.105\n- Hùng biện: 18/1",
    ["15 Toán 08:00 204", "16 Văn P.105", "18 Hùng biện"],
  ],
  [
    "LỊCH KIỂM TRA\nThứ Hai, ngày 11 tháng 1\n7h30: Toán (90 phút)\n9h30: GDCD\nThứ Ba, ngày 12 tháng 1\nLý + Hóa\nLưu ý: 14/1 trả bài Toán",
    ["11 Toán 07:30", "11 GDCD 09:30", "12 Lý", "12 Hóa"],
  ],
  ["thứ 6 các con kiểm tra toán và tiếng việt nhé", ["08 Toán", "08 Tiếng việt"]],
  ["Toán 11/1, Văn 12/1, Anh 13/1", ["11 Toán", "12 Văn", "13 Anh"]],
  [
    "Maths exam on 11 Jan at 9am, room B2\nScience: Tue 12 Jan",
    ["11 Maths 09:00 B2", "12 Science"],
  ],
  ["Ngày 11/1 họp phụ huynh lúc 8h\nAnh chị nhớ đến nhé", []],
])("%j", (text, papers) => {
  const read = readExamList(text, TODAY).map(({ date, subject, time, room }) =>
    [date.replace("2027-01-", ""), subject, time, room].filter(Boolean).join(" "),
  );
  expect(read).toEqual(papers);
});

test.each([
  ["TKB lớp 2C (áp dụng từ 11/1)", "2027-01-11"],
  ["Thực hiện từ ngày 04/01/2027", "2027-01-04"],
  ["Lịch mới từ thứ 2 tuần sau", "2027-01-11"],
  ["Học từ thứ 2 đến thứ 6\nThứ 2 (11/1): Toán", undefined],
])("%j starts on %s", (text, day) => {
  expect(readStartDay(text, TODAY)).toBe(day);
});
