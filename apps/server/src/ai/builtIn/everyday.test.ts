import { expect, test } from "bun:test";
import { chatRequest } from "@nhip/shared/assistants/chat";
import { inStyle } from "@nhip/shared/assistants/replyStyles";
import { SUGGESTIONS } from "@nhip/shared/assistants/suggestions";
import { fold } from "@nhip/shared/text";
import { START } from "../../testing/world";
import { toInquiry } from "../inquiry";
import { everydayFinding } from "./everyday";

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
      { id: "late", title: "Báo giá", due: "2027-01-05", assignee: "Lê Quang Minh" },
      {
        id: "hers",
        title: "Tờ khai",
        due: "2027-01-06T07:00:00Z",
        assignee: "Nguyễn Thị Lan",
        mine: false,
      },
      { id: "today", title: "Gọi khách", due: "2027-01-06" },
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
        tags: [],
        lastContactAt: "2026-12-29",
      },
    ],
  },
};

function ask(domain, text, locale = "en", style = "brief") {
  const request = chatRequest.parse({
    domain,
    messages: [{ role: "user", text }],
    records: RECORDS[domain],
  });
  const finding = everydayFinding(text, toInquiry(request, locale, START));
  return finding && inStyle(finding, style, locale);
}

test("every suggestion has the same answer in both languages, with or without accents", () => {
  for (const domain of ["work", "family", "personal"]) {
    for (const { en, vi } of SUGGESTIONS[domain]) {
      expect(ask(domain, en)?.text).toContain("•");
      expect([vi, ask(domain, vi), ask(domain, fold(vi))]).toEqual([
        vi,
        ask(domain, en),
        ask(domain, en),
      ]);
    }
  }
});

test.each([
  ["work", "What is overdue?", ["late", "hers"]],
  ["work", "Việc của mình có gì quá hạn không?", ["late"]],
  ["work", "Lan có việc gì trễ hạn?", ["hers"]],
  ["work", "What do I have today?", ["today"]],
  ["work", "Tuần sau có cuộc họp nào?", ["weekly"]],
  ["family", "When is the next exam?", ["soon", "later"]],
  ["family", "Khi nào Mai thi?", ["later"]],
  ["family", "Ngày mai Mai học gì?", ["art"]],
  ["family", "What classes are there today?", ["maths"]],
  ["family", "Thứ 5 có học không?", ["art"]],
  ["family", "Thứ 4 tuần sau An học gì?", ["maths"]],
  ["family", "Chiều mai An có học không?", []],
  ["family", "thu 5 co hoc khong", ["art"]],
  ["personal", "Who should I contact?", ["d"]],
])("%s: %s", (domain, text, ids) => {
  expect(ask(domain, text).refs.map(({ id }) => id)).toEqual(ids);
});

test.each([
  ["work", "When is my next meeting?", "Giao ban: 08:00 11 Jan 2027 (5 days left)"],
  ["work", "What do I have today?", "Still overdue from before: 1."],
  ["family", "When is the next exam?", "An: Toán, 16 Jan 2027 (10 days left)"],
  ["family", "Giỗ ông nội là ngày nào?", "18 Jul 2027"],
  ["family", "Mấy giờ tan học?", "An: 07:45, Bà collects"],
  ["family", "Ngày mai ai đón con?", "Mai: 07:45, nobody is named"],
  ["family", "Tết con được nghỉ từ ngày nào?", "An: 1 Feb 2027 (26 days left) – 14 Feb 2027"],
  ["personal", "Tiền ăn uống tháng này", "Spent this month: 1,500,000"],
  ["personal", "How much did I spend this month?", "1,750,000"],
  ["personal", "Tháng trước chi bao nhiêu cho ăn uống?", "9,000,000"],
])("%s: %s gives %s", (domain, text, expected) => {
  expect(ask(domain, text).text).toContain(expected);
});

test.each([
  ["personal", "How much did I spend on golf?"],
  ["personal", "Năm 2019 tôi chi bao nhiêu?"],
  ["personal", "Tháng ba tôi chi bao nhiêu?"],
  ["personal", "How much should I spend next month?"],
  ["work", "Write an email about the overdue tasks"],
  ["work", "Which tasks are not overdue?"],
  ["work", "Việc nào chưa quá hạn?"],
  ["work", "Việc nào không quá hạn?"],
  ["work", "Hùng có việc gì quá hạn?"],
  ["family", "Khi nào nghỉ hè?"],
  ["family", "How can An do better in exams?"],
])("%s does not answer something else for “%s”", (domain, text) => {
  expect(ask(domain, text)).toBeUndefined();
});

test("the four styles word the same figure differently", () => {
  const texts = ["brief", "detailed", "formal", "friendly"].map(
    (style) => ask("personal", "Tháng này chi bao nhiêu", "vi", style).text,
  );
  expect(new Set(texts).size).toBe(4);
  for (const text of texts) expect(text).toContain("1.750.000");
});
