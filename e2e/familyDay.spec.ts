import { answer, button, field, signIn, text } from "./support/app";
import { addExam, addMember, chip, saveForm, startAdding } from "./support/family";
import { expect, test } from "./support/fixtures";

const MESSAGE = `Kính gửi quý phụ huynh, cô gửi thời khóa biểu ạ:
Thứ 2: Chào cờ - Toán - Văn - Tiếng Anh - Tin học
Thứ 3: KHTN x2, Toán, Sử, GDCD. Chiều: Thể dục x2
Thứ 4: Văn (2 tiết), Lịch sử, Toán, Nhạc
Thứ 5: Toán, Địa lí, Tiếng Anh, Văn
Thứ 6: Tiếng Anh, Mĩ thuật, Toán, KHTN
Thứ 7: Công nghệ, HĐTN, Sinh hoạt lớp
Cô cảm ơn!`;

const block = (page, words) => page.getByRole("button", { name: new RegExp(words) });
const shown = (page, words) => page.getByText(words).filter({ visible: true });

async function paste(page, label, content) {
  await expect(page.getByRole("textbox", { name: label })).toBeFocused();
  await page.keyboard.insertText(content);
}

test.beforeEach(async ({ page, admin }) => {
  await page.clock.install({ time: new Date("2027-01-04T06:00+07:00") });
  await signIn(page, admin.login);
  await page.goto("/family?page=timetable");
  await addMember(page, "An");
  await addMember(page, "Huy");
});

test("a timetable and an exam list are pasted, and a second timetable leaves earlier weeks", async ({
  page,
}) => {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });
  await startAdding(page, "Paste a timetable");
  await button(page, "An").click();
  await paste(page, "Paste a timetable", MESSAGE);
  await expect(shown(page, "An · 28 lessons")).toBeVisible();
  await saveForm(page);
  expect(await page.evaluate(() => window.taps)).toBe(4);
  await expect(block(page, "Tue, 5 Jan · 13:30–15:05 · Thể dục, Thể dục")).toBeVisible();

  await startAdding(page, "Paste a timetable");
  await button(page, "An").click();
  await paste(page, "Paste a timetable", "Cô sẽ gửi lịch học sau nhé");
  await expect(shown(page, "Nothing in this text could be read")).toBeVisible();
  await paste(page, "Paste a timetable", "\nÁp dụng từ 11/1\nTiết\tThứ 2\tThứ 3\n1\tHóa\tLý");
  await expect(shown(page, "A new timetable from Mon, 11 Jan")).toBeVisible();
  await saveForm(page);
  await expect(block(page, "Mon, 4 Jan.*Chào cờ")).toBeVisible();
  await button(page, "Next week").click();
  await expect(block(page, "Mon, 11 Jan · 07:00–07:45 · Hóa")).toBeVisible();

  await button(page, "Members").click();
  await button(page, "An").click();
  await block(page, "^2 lessons").click();
  await button(page, "Chemistry").click();
  await button(page, "Delete this timetable").click();
  await answer(page, "Delete");
  await expect(block(page, "^28 lessons From")).toBeVisible();

  await page.goto("/family?page=exams");
  for (const time of ["7h30", "8h"]) {
    await startAdding(page, "Add exam week");
    await chip(page, "An").click();
    await button(page, "Paste an exam list").click();
    await paste(page, "Paste an exam list", `Thứ 2 (11/1): Toán ${time}\nThứ 3 (12/1): Ngữ văn`);
    await expect(shown(page, "2 exams read")).toBeVisible();
    await saveForm(page);
  }
  await expect(shown(page, "7 days left")).toHaveCount(1);
  await expect(shown(page, "08:00")).toBeVisible();
});

test("a meeting that runs into my pick-up is flagged, and one tap hands it over", async ({
  page,
  admin,
}) => {
  await startAdding(page, "Paste a timetable");
  await button(page, "An").click();
  await paste(page, "Paste a timetable", MESSAGE);
  await button(page, "Dad").click();
  await saveForm(page);
  await block(page, "Tue, 5 Jan · 07:00").click();
  await expect(text(page, "Who collects at 15:05")).toBeVisible();
  await page.getByRole("switch", { name: "Lunch at school" }).click();
  await expect(text(page, "Who collects at 11:15")).toBeVisible();
  await page.getByRole("radio", { name: "Every Tue" }).click();
  await chip(page, "Grandma").click();
  await expect(chip(page, "Grandma")).toBeChecked();

  const { companyId } = admin;
  const meeting = {
    companyId,
    title: "Họp",
    calendarKind: "meeting",
    start: "2027-01-04T11:00:00+07:00",
  };
  const { id } = await admin.post("/tasks", meeting);
  const sent = [];
  page.on("request", (request) => sent.push(request.postData() ?? ""));
  await page.goto("/");
  await chip(page, "Dad").click();
  await expect(shown(page, "Today: Họp 11:00 clashes with collecting An at 11:15")).toBeVisible();
  await button(page, "Mum collects").click();
  await expect(shown(page, "clashes with")).toBeHidden();

  await page.goto(`/work/${id}/edit`);
  await page.locator("input[type=date]").first().fill("2027-01-11");
  await expect(shown(page, "Meeting 11:00 clashes with collecting An at 11:15")).toBeVisible();
  await button(page, "Grandma collects").click();
  await expect(shown(page, "clashes with")).toBeHidden();
  await saveForm(page);

  await page.goto("/family/day");
  await button(page, "Add appointment").click();
  await chip(page, "Huy").click();
  await button(page, "Dentist").click();
  await field(page, "Date").fill("2027-01-05");
  await field(page, "Starts").fill("14:30");
  await expect(
    shown(page, "Tomorrow: Dentist (Huy) 14:30 clashes with collecting An at 15:05"),
  ).toBeVisible();
  await saveForm(page);
  await expect(block(page, "Dentist .Huy")).toBeVisible();
  await page.goto("/family");
  await expect(shown(page, "Mum collects at 11:15").first()).toBeVisible();
  await expect(shown(page, "Grandma collects at 11:15")).toBeVisible();
  expect(sent.join()).not.toMatch(/Dad|Mum|Grandma|Dentist/);
});

test("the solar date typed last is converted, and Home puts the nearest countdown first", async ({
  page,
}) => {
  await addExam(page, "An", "Maths", "2027-03-01");
  await page.goto("/events/edit");
  await field(page, "Person").fill("Ông");
  for (const [date, lunarDay] of [
    ["2020-01-26", "2"],
    ["1950-01-01", ""],
    ["2020-01-25", "1"],
  ]) {
    await chip(page, "Solar").click();
    await field(page, "Date").fill(date);
    await chip(page, "Lunar").click();
    await expect(field(page, "Day")).toHaveValue(lunarDay);
    await expect(shown(page, "cannot be converted")).toHaveCount(lunarDay ? 0 : 1);
  }
  await saveForm(page);
  await page.goto("/");
  const [event, exam] = [
    await shown(page, "33 days left").boundingBox(),
    await shown(page, "56 days left").boundingBox(),
  ];
  expect(event.x).toBeLessThan(exam.x);
});
