import { expect, test } from "bun:test";
import { chatRequest } from "@nhip/shared/assistants/chat";
import { SUGGESTIONS } from "@nhip/shared/assistants/suggestions";
import { fold } from "@nhip/shared/text";
import { START } from "../testing/world";
import { answer } from "./answer";
import { toInquiry } from "./inquiry";

const spend = (id, amountMinor, category, date, kind = "expense") => ({
  id,
  kind,
  amountMinor,
  category,
  date,
});
const lesson = { kind: "regular", weekday: 3, startTime: "07:00", endTime: "07:45" };

const RECORDS = {
  work: {
    tasks: [
      {
        id: "late",
        title: "Báo giá",
        project: "Cầu Giấy",
        due: "2027-01-05",
        assignee: "Lê Quang Minh",
      },
      {
        id: "hers",
        title: "Tờ khai",
        due: "2027-01-06T07:00:00Z",
        assignee: "Nguyễn Thị Lan",
        mine: false,
      },
      { id: "today", title: "Gọi khách", due: "2027-01-06" },
      {
        id: "hermeeting",
        title: "Phỏng vấn",
        calendarKind: "meeting",
        start: "2027-01-20",
        assignee: "Đỗ Thị Mai",
        mine: false,
      },
      { id: "held", title: "Họp thầu", calendarKind: "meeting", start: "2027-01-05", mine: false },
      {
        id: "yearly",
        title: "Đại hội cổ đông",
        calendarKind: "meeting",
        start: "2023-04-20",
        repeat: { every: "year" },
        mine: false,
      },
      {
        id: "fortnightly",
        title: "Rà soát công nợ",
        calendarKind: "meeting",
        start: "2026-12-15",
        repeat: { every: "week", interval: 2, skipped: ["2027-01-12"] },
        mine: false,
      },
      { id: "done", title: "Xong", due: "2027-01-01", status: "done" },
      {
        id: "weekly",
        title: "Giao ban",
        calendarKind: "meeting",
        start: "2026-12-07T01:00:00Z",
        repeat: { every: "week" },
      },
    ],
    prospects: [{ id: "p", name: "Thép Việt", needs: [{ description: "Kho", status: "open" }] }],
  },
  family: {
    members: [
      {
        id: "an",
        name: "An",
        breaks: [
          { id: crypto.randomUUID(), name: "Nghỉ Tết", from: "2027-02-01", to: "2027-02-14" },
        ],
      },
      { id: "mai", name: "Mai" },
    ],
    appointments: [
      {
        id: "teeth",
        memberId: "mai",
        title: "Khám răng",
        date: "2027-01-09",
        startTime: "09:00",
        endTime: "10:00",
        adult: "Mẹ",
      },
    ],
    classes: [
      { ...lesson, id: "maths", memberId: "an", subject: "Toán", collector: "Bà" },
      { ...lesson, id: "art", memberId: "mai", subject: "Vẽ", weekday: 4 },
      {
        ...lesson,
        id: "off",
        memberId: "an",
        subject: "Sử",
        changes: [{ date: "2027-01-06", movedTo: null }],
      },
    ],
    exams: [
      { id: "past", memberId: "an", subject: "Lý", examKind: "test", date: "2027-01-05" },
      { id: "later", memberId: "mai", subject: "Văn", examKind: "term", date: "2027-02-01" },
      { id: "soon", memberId: "an", subject: "Toán", examKind: "term", date: "2027-01-16" },
    ],
    events: [
      {
        id: "gio",
        kind: "memorial",
        personName: "Ông nội",
        date: "1990-06-15",
        lunar: true,
        repeatYearly: true,
      },
    ],
  },
  personal: {
    transactions: [
      spend("1", 1_500_000, "Ăn uống", "2027-01-02"),
      spend("2", 250_000, "Đi lại", "2027-01-06"),
      spend("3", 9_000_000, "Ăn uống", "2026-12-31"),
      spend("4", 30_000_000, "Lương", "2026-12-01", "income"),
    ],
    places: [{ id: "r", category: "restaurant", name: "Bếp Than" }],
    persons: [
      {
        id: "d",
        name: "Dũng",
        closeness: 3,
        reminderDays: 7,
        tags: ["luật sư"],
        lastContactAt: "2026-12-29",
      },
    ],
  },
};

function ask(domain, texts, locale = "vi", style = "brief", records = RECORDS[domain]) {
  const messages = [texts].flat().map((text) => ({ role: "user", text }));
  const request = chatRequest.parse({ domain, style, messages, records });
  return answer(toInquiry(request, locale, START), {});
}

test("every suggestion finds the same records in both languages, with or without accents", async () => {
  for (const domain of ["work", "family", "personal"]) {
    for (const { en, vi } of SUGGESTIONS[domain]) {
      const { refs, text, understood } = await ask(domain, en);
      expect([en, understood, text.includes("•")]).toEqual([en, true, true]);
      for (const typed of [vi, fold(vi)])
        expect(await ask(domain, typed), typed).toMatchObject({ refs, understood });
    }
  }
});

test.each([
  ["work", "What is overdue?", ["late", "hers"]],
  ["work", "Việc của mình có gì quá hạn không?", ["late"]],
  ["work", "Anh Minh có việc gì quá hạn?", ["late"]],
  ["work", "Tuần này ai đang trễ việc?", ["late", "hers"]],
  ["work", "Việc nào chưa quá hạn?", ["today"]],
  ["work", "What do I have today?", ["late", "today"]],
  ["work", "Mai tôi có họp không?", []],
  ["work", "Mai có họp hôm nào?", ["hermeeting"]],
  ["work", "Tuần trước tôi đã làm bao nhiêu việc?", ["done"]],
  ["work", ["Lan có việc gì trễ hạn?", "Còn Minh?"], ["late"]],
  ["work", "Hôm qua có cuộc họp nào?", ["held"]],
  ["work", "Hôm qua có cuộc họp nào chưa xong?", []],
  ["family", "When is the next exam?", ["soon"]],
  ["family", "Khi nào Mai thi?", ["later"]],
  ["family", "Ngày mai Mai học gì?", ["art"]],
  ["family", "What classes are there today?", ["maths"]],
  ["family", "Thứ 2 tuần trước An học gì?", []],
  ["family", "thu 5 co hoc khong", ["art"]],
  ["family", "Ai đưa Mai đi khám răng?", ["teeth"]],
  ["personal", "Who should I contact?", ["d"]],
  ["personal", "Hôm nay tôi đã liên hệ với ai?", []],
  ["personal", "Năm 2019 tôi chi bao nhiêu?", []],
])("%s: %s", async (domain, text, ids) => {
  expect(await ask(domain, text)).toMatchObject({
    refs: ids.map((id) => ({ id })),
    understood: true,
  });
});

test.each([
  ["family", "Hôm nay các con học gì?", "Hôm nay An học Toán."],
  ["work", "Khi nào họp rà soát công nợ?", "26/1 (còn 20 ngày), 2 tuần một lần"],
  ["work", "Lần cuối họp đại hội cổ đông là khi nào?", "20/4/2026"],
  ["personal", ["Có những nhà hàng nào?", "tìm luật sư"], "Dũng"],
  ["family", "Giỗ ông nội là ngày nào?", "18/7"],
  ["family", "Mấy giờ tan học?", "7:45, Bà đón"],
  ["family", "Ngày mai ai đón con?", "chưa ghi người đón"],
  ["family", "Hôm nay An có học Sử không?", "được nghỉ"],
  ["personal", "Tháng trước chi bao nhiêu cho ăn uống?", "Tháng trước bạn chi 9.000.000"],
])("%s: %s says %s", async (domain, text, expected) => {
  expect((await ask(domain, text)).text).toContain(expected);
});

test.each([
  ["personal", "How much did I spend on golf?"],
  ["personal", "Tháng này tôi chi tiền nhà bao nhiêu?"],
  ["personal", "Tháng này tôi chi cho con bao nhiêu?"],
  ["work", "Write an email about the overdue tasks"],
  ["work", "Hùng có việc gì quá hạn?"],
  ["family", "Khi nào nghỉ hè?"],
  ["family", "How can An do better in exams?"],
])("%s does not answer something else for “%s”", async (domain, text) => {
  const reply = await ask(domain, text);
  expect(reply).toMatchObject({ refs: [], understood: false });
  expect(reply.text).not.toMatch(/\d|mô hình|máy chủ/);
});

test.each([
  [
    "work",
    "Giao cho Lan làm báo cáo thuế trước thứ 6",
    "task",
    "Làm báo cáo thuế, Nguyễn Thị Lan, thứ Sáu 8/1",
    { kind: "task" },
  ],
  ["work", "Thêm lịch họp giao ban 8h sáng mai", "task", "Họp giao ban, 8:00", { kind: "meeting" }],
  [
    "personal",
    "Ghi 500 nghìn tiền xăng",
    "transaction",
    "500.000",
    { amount: "500000", note: "Tiền xăng", kind: "expense" },
  ],
  [
    "personal",
    "hôm qua nhận lương 30tr",
    "transaction",
    "Thu 30.000.000",
    { category: "Lương", date: "2027-01-05" },
  ],
  [
    "family",
    "Thêm lịch họp phụ huynh sáng thứ 7",
    "appointment",
    "9/1",
    { title: "Họp phụ huynh", date: "2027-01-09" },
  ],
  [
    "family",
    "Thêm lịch thi Hoá cho An ngày 20/1",
    "exam",
    "20/1",
    { memberId: "an", subject: "Hoá", date: "2027-01-20" },
  ],
  [
    "family",
    "Thêm giỗ bà nội 10/3 âm lịch",
    "event",
    "bà nội",
    { kind: "memorial", personName: "Bà nội", lunarDay: "10", lunarMonth: "3" },
  ],
  [
    "family",
    "Thêm sinh nhật chị Lan 8/3",
    "event",
    "Sinh nhật chị Lan, thứ Hai 8/3",
    { personName: "Chị Lan", date: "1604-03-08" },
  ],
  ["family", "Thêm sinh nhật chị Lan 8/3/1990", "event", "1990", { date: "1990-03-08" }],
  [
    "family",
    "thêm đám cưới em Hà ngày 20/2",
    "event",
    "20/2",
    { personName: "Em Hà", date: "2027-02-20" },
  ],
  [
    "family",
    "Thêm lịch thi cuối kỳ tiếng Anh cho Mai 7h30 thứ 5 tuần sau",
    "exam",
    "14/1",
    { memberId: "mai", subject: "Tiếng Anh", examKind: "term", time: "07:30" },
  ],
  [
    "family",
    "Thêm lịch khám răng cho An 3h chiều mai ở nha khoa Kim",
    "appointment",
    "Khám răng, An, 15:00",
    { title: "Khám răng", place: "nha khoa Kim", date: "2027-01-07", startTime: "15:00" },
  ],
  [
    "family",
    "them lich tiem phong cho Mai tu 8h den 10h30 ngay 20/1",
    "appointment",
    "20/1",
    { title: "Tiem phong", memberId: "mai", startTime: "08:00", endTime: "10:30" },
  ],
  [
    "family",
    "thêm lớp bơi cho An tối thứ 3 và thứ 5 hàng tuần 18h",
    "class",
    "thứ Ba, thứ Năm",
    { subject: "Bơi", memberId: "an", weekdays: "24", startTime: "18:00" },
  ],
])("%s: “%s” fills in a form", async (domain, command, form, summary, values) => {
  const { text, refs } = await ask(domain, command);
  expect(text).toContain(summary);
  expect(refs).toMatchObject([{ type: "form", id: form }]);
  expect(Object.fromEntries(refs[0].evidence.map((one) => [one.field, one.text]))).toMatchObject(
    values,
  );
});

test.each([
  ["Thêm chi 15000000 tiền nhà", undefined],
  ["Thêm chi 3 triệu sửa nhà", undefined],
  ["Thêm chi 2 triệu mời nhà thầu", "Tiếp khách"],
  ["Ghi 500 nghìn tiền xăng", "Đi lại"],
  ["Log 200k taxi", "Đi lại"],
])("“%s” takes the category %s from earlier notes", async (command, category) => {
  const transactions = [
    ["Tiếp khách", "Ăn trưa với nhà thầu"],
    ["Đi lại", "Đổ xăng"],
    ["Đi lại", "Taxi to the airport"],
  ].map(([name, note]) => ({ ...spend(note, 1000, name, "2027-01-02"), note }));
  const { refs } = await ask("personal", command, "vi", "brief", { transactions });
  expect(refs[0].evidence.find(({ field }) => field === "category")?.text).toBe(category);
});

test.each(["0912345678", "0912.345.678", "+84912345678"])("%s is no expense", async (phone) => {
  const { refs } = await ask("personal", `Ghi số anh Nam ${phone}`);
  expect(refs.filter(({ type }) => type === "form")).toEqual([]);
});

test("Private keeps what it is told and finds it again", async () => {
  const told = [
    "Nhớ là hộ chiếu để ở ngăn kéo thứ hai",
    "Mã cửa nhà bà ngoại là 4821",
    "Mai đi đâu nhỉ?",
  ];
  const reply = async (question) => (await ask("private", [...told, question])).text;
  expect(await reply("hộ chiếu để đâu nhỉ")).toMatch(/• hộ chiếu để ở ngăn kéo thứ hai$/);
  expect(await reply("ma cua la gi")).toContain("4821");
  expect(await reply("Số tài khoản của tôi là gì?")).toContain("chưa có ghi chú");
  expect(await reply("Tôi dị ứng tôm")).toContain("đã ghi lại");
});

test("the four styles word the same figure differently", async () => {
  const styles = ["brief", "detailed", "formal", "friendly"];
  const replies = await Promise.all(
    styles.map((style) => ask("work", "Việc nào quá hạn", "vi", style)),
  );
  expect(new Set(replies.map(({ text }) => text)).size).toBe(4);
  for (const { text } of replies) expect(text).toContain("2 việc quá hạn");
});
