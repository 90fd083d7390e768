import { expect, test } from "vitest";
import { addDays } from "../days";
import { tasksNeeded, within } from "./needed";
import { answerConversation } from "./query/conversation";
import { SKILLS } from "./query/skills";
import { SENT } from "./sentRecords";

const today = "2027-01-06";
const tasks = Array.from({ length: 3000 }, (_, index) =>
  SENT.tasks.parse({
    id: String(index),
    title: index === 1234 ? "Bảo lãnh cầu Vĩnh Tuy" : `Hồ sơ ${index}`,
    status: index % 3 === 0 ? "done" : "todo",
    due: addDays(today, (index % 200) - 10),
    completedAt: index % 3 === 0 ? "2027-01-05T09:00:00Z" : null,
    assignee: ["Vũ Thị Lan", "Trần Văn Hùng"][index % 2],
    project: index % 7 === 0 ? "Cầu Giấy" : "Long Biên",
    mine: false,
  }),
);
const settingOf = (some) => ({
  records: { tasks: some },
  today,
  now: Date.parse(today),
  locale: "vi",
  timeZone: "Asia/Ho_Chi_Minh",
});
const headline = (questions, some) =>
  answerConversation("work", questions, SKILLS.work(settingOf(some)), settingOf(some)).headline;

test.each([
  [["Ai đang trễ nhiều việc nhất?"]],
  [["Dự án Cầu Giấy đến đâu rồi?"]],
  [["Vụ bảo lãnh Vĩnh Tuy ai làm?"]],
  [["Tuần sau Lan có việc gì?", "Còn Hùng?"]],
])("%j gets the same answer from a fraction of the tasks", (questions) => {
  const needed = tasksNeeded(questions, settingOf(tasks));
  expect(needed.length).toBeLessThan(tasks.length / 5);
  expect(headline(questions, needed)).toBe(headline(questions, tasks));
});

test("keeps a list within its bytes, accents counted", () => {
  expect(Buffer.byteLength(JSON.stringify(within(tasks, 10_000)))).toBeLessThanOrEqual(10_001);
});
