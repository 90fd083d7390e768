import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readLine } from "./readLine";
import { readQuickLines } from "./readQuickLines";

const lan = { userId: "lan", name: "Nguyễn Thị Lan" };
const hung = { userId: "hung", name: "Trần Văn Hùng" };
/** A Wednesday. */
const context = { today: "2027-01-06", members: [lan, hung] };
const read = (line, more = {}) => readQuickLines(line, { ...context, ...more })[0];

describe("lines", () => {
  it.each([
    ["- Gửi báo giá @Lan thứ 6", "Gửi báo giá", "lan", "2027-01-08"],
    ["2. Họp nhà thầu @hung ngày mai", "Họp nhà thầu", "hung", "2027-01-07"],
    ["Nộp tờ khai thứ 2 tuần sau", "Nộp tờ khai", undefined, "2027-01-11"],
    ["Ký hợp đồng hạn 15/1", "Ký hợp đồng", undefined, "2027-01-15"],
    ["Call the bank tomorrow", "Call the bank", undefined, "2027-01-07"],
    ["Gửi báo giá thứ 6 @Lan", "Gửi báo giá", "lan", "2027-01-08"],
    ["@Lan: gửi báo giá, trước thứ Sáu.", "Gửi báo giá", "lan", "2027-01-08"],
    ["Gửi báo giá (@Lan) - hạn: 15/1", "Gửi báo giá", "lan", "2027-01-15"],
    ["Gửi báo giá (@Lan, thứ 6)", "Gửi báo giá", "lan", "2027-01-08"],
    ["Gửi báo giá thứ 6, @Lan.", "Gửi báo giá", "lan", "2027-01-08"],
    ["gui bao gia @lan thu 6", "gui bao gia", "lan", "2027-01-08"],
    ["GỬI BÁO GIÁ @LAN THỨ 6", "GỬI BÁO GIÁ", "lan", "2027-01-08"],
    ["Nhắc @Hùng về hồ sơ.", "Nhắc về hồ sơ", "hung", undefined],
    ["Lan gửi báo giá thứ 6", "Gửi báo giá", "lan", "2027-01-08"],
    ["Trước 15/1 anh Hùng nộp bản vẽ", "Nộp bản vẽ", "hung", "2027-01-15"],
    ["Nộp thuế cuối tháng", "Nộp thuế", undefined, "2027-01-31"],
    ["Nộp báo cáo thứ 4 tới", "Nộp báo cáo", undefined, "2027-01-13"],
    ["Nộp báo cáo hạn 5/1", "Nộp báo cáo", undefined, "2027-01-05"],
    ["15/1 nộp thuế", "Nộp thuế", undefined, "2027-01-15"],
  ])("reads %s", (line, title, assigneeId, due) => {
    expect(read(line)).toEqual({ title, assigneeId, due });
    expect(read(line.normalize("NFD"))).toEqual({ title, assigneeId, due });
  });

  it.each([
    "- ",
    "-",
    "– ",
    "• ",
    "* ",
    "+ ",
    "> ",
    "=> ",
    "→ ",
    "● ",
    "\uf0b7\t",
    "- [ ] ",
    "☐ ",
    "1. ",
    "1.",
    "12) ",
    "3/ ",
    "(4) ",
    "5 - ",
    "1.2. ",
    "a) ",
    "① ",
    "1️⃣ ",
    "🔟 ",
    "✅ ",
    "👉🏽",
    "✔️ ",
    "👨‍💻 ",
    "🇻🇳 ",
    "\ufeff  \u00a0",
    "📌 1. ",
  ])("drops the bullet %j", (bullet) => {
    expect(read(`${bullet}Gửi báo giá`)).toEqual({ title: "Gửi báo giá" });
  });

  it("drops blank lines and rules, with any line ending", () => {
    const tasks = readQuickLines("A\r\n\r\n  \n---\n-\n3.\rB\u2028C\n🎉", context);
    expect(tasks.map(({ title }) => title)).toEqual(["A", "B", "C"]);
  });

  it.each([
    "Gọi chị Mai",
    "goi chi mai",
    "Gửi tới Mai",
    "Hỏi trước Mai",
    "Chạy khuyen mai",
    "Mua 2 thùng giấy A4",
    "2 thùng giấy",
    "1.5 tấn thép",
    "10 - 20 bộ bàn",
    "+84 912 345 678",
    "A. Tuấn gọi lại",
    "*Gấp* gửi hồ sơ",
    "Gửi thư cho lan@congty.vn",
    "Mua thép @15k",
    "Gửi hợp đồng cho chị Lan",
    "Kiểm tra hoá đơn ngày 4/1",
    "Mua ống thép 3/4",
    "Giao hàng đến đường 3/2",
    "ngày mai",
    "@Lan",
    "Trực 24/7",
    "Báo cáo T6",
    "Nộp hồ sơ 31/2",
    "Nộp hồ sơ hạn 1/13",
    "Nộp hồ sơ 29/2/2027",
    "Báo cáo tháng 12/2026",
    "Thanh toán đợt thứ 2",
    "Sắp xếp thứ tự",
    "Gửi thư 2",
    "Nghiệm thu 3",
    "Làm việc với CN",
    "Giao hàng hẻm 12/3",
    "Plan Black Friday",
    "Review last Monday",
    "Nâng cấp lên 2.1",
    "sap xep thu tu",
    "Nghỉ phép từ 15/1",
  ])("leaves %s as it is", (title) => {
    expect(read(title)).toEqual({ title });
  });

  it("never throws, gives no blank title, and stores NFC", () => {
    const pieces = [
      "@",
      "Lan",
      "Hu\u0300ng",
      "thứ",
      "6",
      "15/1",
      "hạn",
      "(",
      ")",
      "-",
      "\n",
      " ",
      ".",
    ];
    const text = fc.array(fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: "grapheme" })));
    fc.assert(
      fc.property(text, fc.constantFrom("", " "), (parts, gap) => {
        for (const { title } of readQuickLines(parts.join(gap), context)) {
          expect(title).toMatch(/[\p{L}\p{N}]/u);
          expect(title).toBe(title.normalize("NFC").trim());
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("dates", () => {
  it.each([
    ["2027-01-06", ["hôm nay", "chiều nay", "trong hôm nay", "thứ 4", "thứ tư", "6/1", "today"]],
    ["2027-01-07", ["sáng mai", "hạn mai", "ngay mai", "Ngày Mai", "by tomorrow", "on Thu"]],
    ["2027-01-08", ["ngày kia", "ngày mốt", "chiều thứ 6", "thứ 6 tuần này", "hạn T6", "Fri"]],
    ["2027-01-08", ["this Friday", "due by friday", "the day after tomorrow", "thứ 6 này"]],
    ["2027-01-10", ["chủ nhật", "chu nhat", "Sunday"]],
    ["2027-01-11", ["thứ 2", "thu hai", "T2 tuần tới", "tuần sau thứ 2", "next Monday"]],
    ["2027-01-15", ["thứ 6 tuần sau", "Friday next week", "15/01", "15/1/27", "15-01-2027"]],
    ["2027-01-15", ["trước ngày 15/1", "(hạn 15/1)", "hạn chót 15.1", "thứ 6, 15/1", "2027-01-15"]],
    ["2027-01-15", ["ngày 15 tháng 1", "15 Jan", "by January 15th", "Jan 15, 2027"]],
    ["2027-01-17", ["chủ nhật tuần sau"]],
    ["2027-03-02", ["2/3"]],
    ["2027-07-24", ["hạn 24/7"]],
    ["2028-02-29", ["29/2"]],
    ["2026-12-30", ["30/12/2026"]],
  ])("reads %s from %j", (due, endings) => {
    for (const ending of endings) {
      expect(read(`Nộp hồ sơ ${ending}`), ending).toEqual({ title: "Nộp hồ sơ", due });
    }
  });

  it.each([
    ["Xin gia hạn 15/1", "Xin gia hạn"],
    ["gui bao gia han 15/1", "gui bao gia"],
    ["Gửi biên bản thứ 6", "Gửi biên bản"],
    ["Chốt doanh số 15/1", "Chốt doanh số"],
    ["Nộp chứng từ thứ 6", "Nộp chứng từ"],
    ["Ăn tối thứ 6", "Ăn tối"],
    ["doi chieu ngay mai", "doi chieu"],
    ["nghiem thu thu 6", "nghiem thu"],
    ["Hóa đơn đầu vào ngày mai", "Hóa đơn đầu vào"],
    ["Lương tháng trước thứ 6", "Lương tháng trước"],
    ["Gọi Hân 15/1", "Gọi Hân"],
    ["Họp 9h sáng mai", "Họp 9h sáng"],
    ["Gọi chị Mai ngày mai", "Gọi chị Mai"],
    ["Nộp thuế (quý 4, hạn 15/1)", "Nộp thuế (quý 4)"],
    ["Nộp thuế (quý 4) 15/1", "Nộp thuế (quý 4)"],
  ])("keeps the title of %s whole", (line, title) => {
    expect(read(line)).toEqual({ title, due: expect.any(String) });
  });

  it("counts next week from Monday, also on a Sunday", () => {
    expect(read("Họp thứ 2 tuần sau", { today: "2027-01-10" }).due).toBe("2027-01-11");
    expect(read("Họp thứ 2 tuần sau", { today: "2027-01-11" }).due).toBe("2027-01-18");
  });
});

describe("names", () => {
  const members = [
    lan,
    hung,
    { userId: "lan2", name: "Phạm Ngọc Lan" },
    { userId: "hung2", name: "Đỗ Duy Hưng" },
    { userId: "lanAnh", name: "Vũ Lan Anh" },
    { userId: "john", name: "John Smith" },
  ];
  const flagsOf = (line, more = {}) => readLine(line, { ...context, members, ...more }).doubts;

  it.each([
    ["@Nguyễn Thị Lan", "lan"],
    ["@Ngọc Lan", "lan2"],
    ["@Lan Nguyễn", "lan"],
    ["@lan.pham", "lan2"],
    ["@nguyenthilan", "lan"],
    ["@Lan Anh", "lanAnh"],
    ["@Hùng", "hung"],
    ["@Hưng", "hung2"],
    ["@anh Hùng", "hung"],
    ["@John", "john"],
  ])("finds %s", (name, assigneeId) => {
    expect(read(`Gửi ${name} báo giá`, { members })).toEqual({ title: "Gửi báo giá", assigneeId });
  });

  it.each([
    ["@Lan", "several"],
    ["@hung", "several"],
    ["@Tuấn", "nobody"],
    ["@Văn", "nobody"],
    ["@Hứng", "nobody"],
  ])("keeps and flags %s, and still reads the date", (name, reason) => {
    const expected = { title: `Gửi báo giá ${name}`, due: "2027-01-08" };
    expect(read(`Gửi báo giá ${name} thứ 6`, { members })).toEqual(expected);
    expect(read(`Gửi báo giá ${name} Thứ 6`, { members })).toEqual(expected);
    expect(read(`Gửi báo giá thứ 6 ${name}`, { members })).toEqual(expected);
    expect(flagsOf(`Gửi báo giá ${name}`)).toMatchObject([{ words: name, reason }]);
  });

  it("flags someone whom the user may not assign, and a second person", () => {
    expect(read("Gửi @Hùng", { onlyAssignee: "lan" })).toEqual({ title: "Gửi @Hùng" });
    expect(flagsOf("Gửi @Hùng", { onlyAssignee: ["lan"] })[0].reason).toBe("forbidden");
    expect(read("Họp @Lan @Hùng")).toEqual({ title: "Họp @Hùng", assigneeId: "lan" });
    expect(flagsOf("Họp @John @Hùng")).toMatchObject([{ words: "@Hùng", reason: "extra" }]);
  });

  it("puts the words of an undone reading back", () => {
    const undo = (...readings) =>
      readLine("Gửi thứ 6 @Lan", context, Object.fromEntries(readings.map((each) => [each, null])))
        .task;
    expect(undo("due")).toEqual({ title: "Gửi thứ 6", assigneeId: "lan" });
    expect(undo("assigneeId")).toEqual({ title: "Gửi @Lan", due: "2027-01-08" });
    expect(undo("assigneeId", "due")).toEqual({ title: "Gửi thứ 6 @Lan" });
  });
});
