import { expect, test } from "bun:test";
import { utils, write } from "@e965/xlsx";
import { readDays, readPhones, readStatus } from "./cells";
import { previewOf } from "./preview";

const today = "2027-01-06";
const colleagues = ["Vũ Thị Lan", "Trần Văn Minh", "Ngô Đức Thắng", "Đỗ Hải Yến"].map((name) => ({
  name,
  userId: name.split(" ").at(-1),
  logins: [],
  isAssignable: true,
}));
const FIELDS = {
  tasks: ["title", "assigneeId", "project", "due", "status"],
  members: ["name", "phone", "email", "position", "team"],
};

/** Rows are lines and cells end in |. Sheets are parted by ===, and may end in their merged ranges. */
function workbook(drawing) {
  const book = utils.book_new();
  for (const part of drawing.split("\n===\n")) {
    const [table, merges] = part.split("\n@");
    const cell = (text) => (/^[1-9]\d*(\.\d)?$/.test(text) ? Number(text) : text || null);
    const sheet = utils.aoa_to_sheet(table.split("\n").map((line) => line.split("|").map(cell)));
    sheet["!merges"] = merges?.split(" ").map(utils.decode_range);
    utils.book_append_sheet(book, sheet);
  }
  return write(book, { type: "buffer" });
}

function read(kind, bytes) {
  const { rows } = previewOf({ kind, bytes, today, colleagues, locale: "en", companyId: "" });
  return rows.map((row) => FIELDS[kind].map((field) => row[field] ?? "").join("|")).join("\n");
}

const cases = (await Bun.file(`${import.meta.dir}/layouts.fixture.txt`).text())
  .split(/^# /m)
  .slice(1)
  .map((block) => {
    const [, kind, name, drawing, expected] = /^(\w+): (.*)\n([^]*)\n--->\n([^]*)/.exec(block);
    return [name, kind, drawing, expected.trim()];
  });

test.each(cases)("%s", (_name, kind, drawing, expected) => {
  expect(read(kind, workbook(drawing))).toBe(expected);
  if (drawing.includes("\n===\n")) return;
  const pasted = drawing.split("\n@")[0].replaceAll("|", "\t");
  expect(read(kind, Buffer.from(pasted.normalize("NFD")))).toBe(expected);
});

test.each([
  ["17h00 thứ 6 (8/1)", "2027-01-08"],
  ["Trước ngày 15/01", "2027-01-15"],
  ["5-10/1", "2027-01-10"],
  ["28/12 - 08/01/2027", "2027-01-08"],
  ["Từ 05/01/2027 đến 20/01/2027", "2027-01-20"],
  ["10/1 dời sang 18/1", "2027-01-18"],
  ["15/1 (dự kiến)", "2027-01-15"],
  ["15-Jan", "2027-01-15"],
  ["15-01-27", "2027-01-15"],
  ["Jan 15, 2027", "2027-01-15"],
  ["2027-01-15 00:00:00", "2027-01-15"],
  ["Ngày 15 tháng 1 năm 2027", "2027-01-15"],
  ["T6 15/1", "2027-01-15"],
  ["46402", "2027-01-15"],
  ["Cuối tháng 1", "2027-01-31"],
  ["Trong tuần này", "2027-01-10"],
  ["Tháng 2/2027", "2027-02-28"],
  ["T2/2027", "2027-02-28"],
  ["02/2027", "2027-02-28"],
  ["Quý I/2027", "2027-03-31"],
  ["31/2/2027", undefined],
  ["31/2", undefined],
  ["Hàng tuần", undefined],
  ["Sau Tết", undefined],
  ["3", undefined],
  ["3 ngày", undefined],
])("the deadline %s", (cell, due) => expect(readDays(cell, today).due).toBe(due));

test.each([
  ["todo", "Chưa bắt đầu|chua lam|Mới giao|Chờ xử lý|Tạm hoãn|Pending|To do|0|0%|FALSE|Chưa"],
  [
    "doing",
    "Đang xử lý|dang lam|Chưa xong|Chờ duyệt|Trễ hạn|Đã xong 80%|WIP|Đang chờ khách duyệt|50",
  ],
  ["done", "HOÀN THÀNH|Hoàn thành trễ hạn|Đã gửi|x|✓|TRUE|OK|100|Đã thực hiện|da xong|✅ Xong"],
  ["cancelled", "Huỷ|Đã hủy|huy|Hủy bỏ|Không làm nữa|Canceled|Dừng"],
])("statuses that mean %s", (status, cells) => {
  expect(cells.split("|").filter((cell) => readStatus(cell) !== status)).toEqual([]);
});

test.each([
  ["912345678", "+84912345678"],
  ["'0912345678", "+84912345678"],
  ["O912 345 678", "+84912345678"],
  ["912,345,678", "+84912345678"],
  ["912345678.0", "+84912345678"],
  ["+84 (0) 912 345 678", "+84912345678"],
  ["0084912345678", "+84912345678"],
  ["842345678", "+84842345678"],
  ["0842 345 678", "+84842345678"],
  ["0912345678 - 0987654321", "+84912345678"],
  ["0912.345.678 (Zalo)", "+84912345678"],
  ["0168 234 5678", "+84382345678"],
  ["(024) 3825 1234 máy lẻ 12", "+842438251234"],
  ["+82 10 1234 5678", "+821012345678"],
  ["9.12346E+08", undefined],
  ["091234567", undefined],
  ["031078000101", undefined],
])("the phone %s", (cell, phone) => expect(readPhones(cell)[0]).toBe(phone));
