import { expect, test } from "bun:test";
import { outcome } from "../testing/client";
import { startWorld } from "../testing/world";

const person = (id, name, tags, more) => ({
  id,
  name,
  tags,
  closeness: 3,
  reminderDays: 0,
  ...more,
});
const persons = [
  person("1", "Hà", ["bác sĩ nhi"], { city: "Huế", phone: "0912345678" }),
  person("2", "Tâm", ["bác sĩ nhi"], { city: "Hà Nội" }),
  person("3", "Bảo", ["luật sư"]),
];
const chat = (domain, records, ...texts) => ({
  domain,
  style: "brief",
  records,
  messages: texts.map((text) => ({ role: "user", text })),
});

test("find someone answers from minimal records, with the words that matched", async () => {
  const { admin } = await startWorld();
  const find = (...texts) => admin.post("/ai/chat", chat("personal", { persons }, ...texts));
  const { refs } = await find("con tôi bị sốt, quen ai không");
  expect(refs.map(({ id }) => id).sort()).toEqual(["1", "2"]);
  expect(refs[0]).toMatchObject({ type: "persons", evidence: [{ text: "bác sĩ nhi" }] });
  expect((await find("con tôi bị sốt, quen ai không", "ở Hà Nội thôi")).refs).toMatchObject([
    { id: "2" },
  ]);
  expect(await find("thợ sửa ống nước")).toMatchObject({
    text: expect.stringContaining("chưa có ai phù hợp"),
    refs: [],
  });
});

test("general Personal chat finds people only when it is asked for someone", async () => {
  const { admin } = await startWorld();
  const records = { transactions: [], places: [], persons };
  const ask = (text) => admin.post("/ai/chat", chat("personal", records, text));
  expect((await ask("tôi có quen luật sư nào không")).refs).toMatchObject([{ id: "3" }]);
  expect(await ask("viết thư cảm ơn luật sư")).toMatchObject({ refs: [], understood: false });
});

test("with no model, Private says so in the user's language", async () => {
  const { admin } = await startWorld();
  expect(await admin.get("/ai/status")).toEqual({ destination: "built-in" });
  const { text } = await admin.post("/ai/chat", { ...chat("private", {}, "Chào"), locale: "vi" });
  expect(text).toContain("sổ tay");
});

test("another domain's records, a stale destination and a missing question are refused", async () => {
  const { admin, anonymous } = await startWorld();
  const send = (body) => outcome(admin.send("POST", "/ai/chat", body));
  expect(await send(chat("work", { persons }, "hi"))).toBe("400 invalid records");
  expect(await send(chat("private", { tasks: [] }, "hi"))).toBe("400 invalid records");
  expect(await send(chat("family", { articles: [] }, "hi"))).toBe("400 invalid records");
  expect(await send(chat("private", {}))).toBe("400 invalid messages");
  expect(await send(chat("private", {}, "x".repeat(4001)))).toBe("400 invalid messages");
  expect(await send({ ...chat("private", {}, "hi"), destination: "old" })).toBe(
    "409 conflict destination",
  );
  expect(await outcome(anonymous.send("GET", "/ai/status"))).toBe("401 unauthorized");
});

test("with no locale, a Vietnamese question is answered in Vietnamese", async () => {
  const { admin } = await startWorld();
  const ask = async (text, locale) =>
    (await admin.post("/ai/chat", { ...chat("work", {}, text), today: null, locale })).text;
  expect(await ask("Việc nào quá hạn?", null)).toBe("Không có việc nào quá hạn.");
  expect(await ask("Việc nào quá hạn?", "en")).toBe("There are no tasks overdue.");
  const english = { "Accept-Language": "en-US" };
  const { body } = await admin.send("POST", "/ai/chat", chat("work", {}, "Việc quá hạn"), english);
  expect(body.text).toBe("There are no tasks overdue.");
  expect(await ask("What is Trần Văn Hùng doing?")).toContain("I did not understand");
});

test("a colleague's task, sent as the API gives it, is not counted as mine", async () => {
  const { admin, join, addTask } = await startWorld();
  const due = "2027-01-01";
  const mine = await addTask(admin, { due });
  const tasks = [mine, await addTask(admin, { due, assigneeId: (await join("staff")).id })];
  const { refs } = await admin.post("/ai/chat", chat("work", { tasks }, "my overdue tasks"));
  expect(refs).toMatchObject([{ id: mine.id }]);
});
