import { expect, test } from "vitest";
import { readDate } from "./dates";
import { peopleCalled } from "./names";
import { findPeriods } from "./periods";
import { readTime } from "./times";

/** A Wednesday. */
const today = "2027-01-06";

test.each([
  ["2027-01-15", ["15/1", "15.01.2027", "15-1", "15.01.27", "2027-01-15", "15-Jan-27", "Jan 15"]],
  ["2027-01-15", ["Thứ 6, 15/1", "T6 (15/01)", "trước 17h ngày 15/1", "thứ sáu tuần sau"]],
  ["2027-01-15", ["ngày mười lăm tháng một", "ngay 15", "15 / 1 / 2027", "9 ngày nữa"]],
  ["2027-01-13", ["thứ 4 tới", "next Wednesday"]],
  ["2027-01-30", ["23 tháng chạp", "23/12 âm lịch"]],
  ["2027-02-06", ["mùng 1 Tết", "ngày 6 tháng sau"]],
  ["2026-12-31", ["31/12"]],
  [undefined, ["31/2", "29/2/2027", "1/13", "", "gấp", "15/1 - 20/1", "đường 3/2"]],
])("reads the day %s from %j", (day, cells) => {
  for (const cell of cells) expect(readDate(cell, today, "recent"), cell).toBe(day);
});

test("leans ahead or back where the year or the week is left out", () => {
  expect(readDate("31/12", today, "ahead")).toBe("2027-12-31");
  expect(readDate("20/1", today, "past")).toBe("2026-01-20");
  expect(readDate("thứ 2", today, "past")).toBe("2027-01-04");
});

test.each([
  ["tuần sau", "ahead", "2027-01-11", "2027-01-17"],
  ["cuối tuần này", "ahead", "2027-01-09", "2027-01-10"],
  ["từ giờ đến thứ sáu", "ahead", today, "2027-01-08"],
  ["in the next two weeks", "ahead", today, "2027-01-20"],
  ["từ 10/1 đến 15/1", "ahead", "2027-01-10", "2027-01-15"],
  ["cuối tháng", "ahead", "2027-01-22", "2027-01-31"],
  ["thang 12", "past", "2026-12-01", "2026-12-31"],
  ["quý 4 năm ngoái", "past", "2026-10-01", "2026-12-31"],
  ["tu dau thang toi gio", "past", "2027-01-01", today],
  ["7 ngày qua", "past", "2026-12-31", today],
])("reads the period %s", (text, lean, from, to) => {
  expect(findPeriods(text, today, lean)).toMatchObject([{ from, to }]);
});

test.each([
  ["07:30", ["7h30", "7g30", "7:30", "7 giờ rưỡi sáng", "bảy giờ rưỡi", "7.30am"]],
  ["15:00", ["15h", "3h chiều", "chiều 3 giờ", "3pm"]],
  [undefined, ["2h", "25h", "12h tối"]],
])("reads the time %s from %j", (time, cells) => {
  for (const cell of cells) expect(readTime(cell), cell).toBe(time);
});

const people = [
  { name: "Đặng Quốc Hùng" },
  { name: "Bùi Mạnh Hùng" },
  { name: "Dương Quang Hưng" },
  { name: "Vũ Thị Lan", about: "Phòng Kế toán" },
  { name: "Phạm Ngọc Lan", about: "Kinh doanh" },
  { name: "Phạm Tuấn Anh" },
  { name: "Hoàng Anh Tuấn" },
];

test.each([
  ["A. Hùng", [0, 1]],
  ["hung", [0, 1, 2]],
  ["Q. Hùng", [0]],
  ["đ/c Bùi Mạnh Hùng", [1]],
  ["HùngBM", [1]],
  ["Mr Hưng (xưởng)", [2]],
  ["Lan KT", [3]],
  ["chị Lan (kinh doanh)", [4]],
  ["tuấn anh", [5]],
  ["Anh Tuấn", [6]],
  ["Hưng, Tuấn", [2, 6]],
  ["Bác Toàn", []],
])("knows whom %s can name", (cell, found) => {
  expect(peopleCalled(cell, people).map((person) => people.indexOf(person))).toEqual(found);
});
