import { expect, it } from "vitest";
import { listLines } from "./lines";
import { previewLines } from "./preview";

const members = [
  { userId: "lan", name: "Nguyễn Thị Lan" },
  { userId: "hung", name: "Trần Văn Hùng" },
];
/** A Wednesday. */
const context = { today: "2027-01-06", members };
const tasksOf = (text, undone = {}) =>
  previewLines(listLines(text), context, (line) => undone[line] ?? {})
    .filter(({ role }) => role === "task")
    .map(({ task }) => task);

it.each([
  ["trước 17h thứ 6 nhé", "2027-01-08", "17:00"],
  ["8h30 sáng mai", "2027-01-07", "08:30"],
  ["lúc 3h chiều mai", "2027-01-07", "15:00"],
  ["chiều mai 3h", "2027-01-07", "15:00"],
  ["thứ 6 lúc 15:00", "2027-01-08", "15:00"],
  ["thứ 6, trước 5 giờ chiều", "2027-01-08", "17:00"],
  ["9g30 thu 6", "2027-01-08", "09:30"],
  ["1h trưa mai", "2027-01-07", "13:00"],
  ["12h trưa mai", "2027-01-07", "12:00"],
  ["8h tối nay", "2027-01-06", "20:00"],
  ["hạn 16h ngày 15/1", "2027-01-15", "16:00"],
  ["tomorrow at 3pm", "2027-01-07", "15:00"],
  ["by 9:30 am Friday", "2027-01-08", "09:30"],
  ["trước 20/1 nha 🙏", "2027-01-20"],
  ["thứ 2 tuần sau giúp chị nhé em!", "2027-01-11"],
  ["- xong trong hôm nay", "2027-01-06"],
  ["trước cuối tuần", "2027-01-10"],
  ["xong trong tháng này", "2027-01-31"],
])("reads the deadline %s", (ending, due, time) => {
  expect(tasksOf(`Gửi báo giá ${ending}`)).toEqual([{ title: "Gửi báo giá", due, time }]);
});

it.each([
  ["Họp 2h thứ 6", "Họp 2h"],
  ["Họp thứ 6 lúc 2h", "Họp lúc 2h"],
  ["Họp 9h - 11h thứ 6", "Họp 9h - 11h"],
  ["Họp 9h-11h thứ 6", "Họp 9h-11h"],
  ["Làm thêm 8h thứ 6", "Làm thêm 8h"],
  ["Giao hàng 48h thứ 6", "Giao hàng 48h"],
  ["Mua trà gói 20g thứ 6", "Mua trà gói 20g"],
  ["Làm cho xong thứ 6", "Làm cho xong"],
])("keeps what may not be a time in %s", (line, title) => {
  expect(tasksOf(line)).toEqual([{ title, due: "2027-01-08" }]);
});

it.each(["Tổng kết cuối năm", "Gọi lại giúp chị nhé", "Họp lúc 15h", "Ghi chú:"])(
  "leaves %s as it is",
  (title) => expect(tasksOf(title)).toEqual([{ title }]),
);

it("puts an undone time back, with its part of the day", () => {
  for (const line of ["Họp 3h chiều mai", "Họp chiều mai 3h"]) {
    expect(tasksOf(line, { [line]: { time: null } })).toEqual([
      { title: "Họp 3h chiều", due: "2027-01-07" },
    ]);
  }
});

it("gives a heading's person and date to the lines below it", () => {
  const text = `Việc tuần này nhé cả nhà:
    - Dọn kho
    @Lan thứ 6:
    - Gửi báo giá
    - Nộp thuế 20/1
    - Gọi khách @Hùng
    @Tuấn
    - Kiểm kê
    @Hùng
    - Đặt vé
    @Lan gọi ngân hàng
    - Thu nợ
    Chị Lan:
    - Chốt lương`;
  expect(tasksOf(text)).toEqual([
    { title: "Dọn kho" },
    { title: "Gửi báo giá", assigneeId: "lan", due: "2027-01-08" },
    { title: "Nộp thuế", assigneeId: "lan", due: "2027-01-20" },
    { title: "Gọi khách", assigneeId: "hung", due: "2027-01-08" },
    { title: "Kiểm kê" },
    { title: "Đặt vé", assigneeId: "hung" },
    { title: "Gọi ngân hàng", assigneeId: "lan" },
    { title: "Thu nợ" },
    { title: "Chốt lương", assigneeId: "lan" },
  ]);
});

it("makes a task of a heading, and drops what it gave, when told to", () => {
  expect(tasksOf("Mua:\nGiấy", { "Mua:": { isTask: true } })).toEqual([
    { title: "Mua:" },
    { title: "Giấy" },
  ]);
  expect(tasksOf("@Lan:\nGiấy", { Giấy: { assigneeId: null } })).toEqual([{ title: "Giấy" }]);
});

it("keeps a heading's instruction in each of its items", () => {
  expect(tasksOf("@Lan gửi báo giá cho các khách sau trước thứ 6:\n- Hòa Phát")).toEqual([
    { title: "Gửi báo giá cho các khách: Hòa Phát", assigneeId: "lan", due: "2027-01-08" },
  ]);
});

it("does not put a heading's instruction before someone else's task", () => {
  const text = "@Lan gửi báo giá cho các khách sau:\n- Hòa Phát\n- Hùng dọn kho";
  expect(tasksOf(text)[1]).toEqual({ title: "Dọn kho", assigneeId: "hung" });
});

it("reads a pasted row by its cells, and leaves out a header and finished work", () => {
  const rows =
    'STT\tCông việc\tHạn\n1\t"Đặt bàn\ntiệc"\tTất niên\tChị Lan\t9/1\n2\tThuê loa\t4/1\tXong';
  expect(tasksOf(rows)).toEqual([
    { title: "Đặt bàn tiệc", assigneeId: "lan", due: "2027-01-09", description: "Tất niên" },
  ]);
});

it("reads a repeat, but not the goods in “giao hàng tuần sau”", () => {
  expect(tasksOf("Báo cáo quỹ thứ 6 hàng tuần\nHọp mỗi thứ 2\nGiao hàng tuần sau")).toEqual([
    {
      title: "Báo cáo quỹ thứ 6 hàng tuần",
      due: "2027-01-08",
      repeat: { every: "week", weekdays: [5] },
    },
    { title: "Họp mỗi thứ 2", due: "2027-01-11", repeat: { every: "week", weekdays: [1] } },
    { title: "Giao hàng tuần sau" },
  ]);
});

it("offers what is doubtful, and takes its words out of the title once chosen", () => {
  const more = [
    { userId: "mai", name: "Lê Thị Mai" },
    { userId: "hung2", name: "Bùi Mạnh Hùng" },
  ];
  const read = (line, choices = {}) =>
    previewLines(listLines(line), { ...context, members: [...members, ...more] }, () => choices)[0];
  expect(read("Mai gửi báo giá")).toMatchObject({
    task: { title: "Mai gửi báo giá" },
    doubts: [{ userIds: ["mai"] }, { day: "2027-01-07" }],
  });
  for (const choice of [{ assigneeId: "mai" }, { due: "2027-01-07" }]) {
    const { task, doubts } = read("Mai gửi báo giá", choice);
    expect([task, doubts]).toEqual([{ title: "Gửi báo giá", ...choice }, []]);
  }
  expect(read("Anh Hùng dọn kho").doubts).toEqual([
    { words: "Anh Hùng", reason: "several", userIds: ["hung", "hung2"] },
  ]);
  expect(read("Anh Hùng dọn kho", { assigneeId: "hung2" }).task).toEqual({
    title: "Dọn kho",
    assigneeId: "hung2",
  });
});
