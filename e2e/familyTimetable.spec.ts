import { readFile } from "node:fs/promises";
import { button, field, fieldError, signIn, text } from "./support/app";
import { addMember, chip, saveForm, startAdding } from "./support/family";
import { expect, test } from "./support/fixtures";

const WEEK = {
  "Mon, 4 Jan": "Assembly, Maths, Maths, Literature, English",
  "Tue, 5 Jan": "Literature, Literature, Science, History, Music",
  "Wed, 6 Jan": "Maths, English, Geography, Science, IT",
  "Thu, 7 Jan": "Science, Maths, Literature, Civics, PE",
  "Fri, 8 Jan": "English, Technology, History, Art, Science",
  "Sat, 9 Jan": "PE, Geography, Physics, Biology, Homeroom",
};

test.beforeEach(async ({ page, admin }) => {
  await page.clock.install({ time: new Date("2027-01-04T06:00+07:00") });
  await signIn(page, admin.login);
  await page.goto("/family?page=timetable");
  await addMember(page, "An");
});

function block(page, words) {
  return page.getByRole("button", { name: new RegExp(words) });
}

async function fillClass(page, member, subject, days, place) {
  await startAdding(page, "Add class");
  await chip(page, member).click();
  await field(page, "Subject").first().fill(subject);
  for (const day of days) await chip(page, day).click();
  await field(page, "Place").fill(place);
  await button(page, "Mum").click();
}

/** With a finger, since a browser has its own uses for a sideways touch. */
/** Touch is on for the swipe alone: with it, two quick clicks on one spot count as a double tap. */
async function swipeLeft(page) {
  const device = await page.context().newCDPSession(page);
  await device.send("Emulation.setTouchEmulationEnabled", { enabled: true });
  for (let x = 340; x >= 80; x -= 20) {
    const type = x === 340 ? "touchStart" : "touchMove";
    await device.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y: 320 }] });
  }
  await device.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await device.send("Emulation.setTouchEmulationEnabled", { enabled: false });
}

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, label).click()]);
  return readFile(await file.path());
}

test("a 30-lesson week takes at most 50 taps, and is copied to a new term", async ({ page }) => {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });
  await button(page, "Fill in school timetable").click();
  for (const subject of Object.values(WEEK).join(", ").split(", "))
    await button(page, subject).click();
  await saveForm(page);
  expect(await page.evaluate(() => window.taps)).toBe(32);
  for (const [day, subjects] of Object.entries(WEEK)) {
    await expect(button(page, `An · ${day} · 07:00–11:15 · ${subjects}`)).toBeVisible();
  }

  await button(page, "Members").click();
  await button(page, "An").click();
  await button(page, "Copy to a new term").click();
  await field(page, "Term starts").fill("2027-01-11");
  await button(page, "Copy").click();
  await button(page, "Chemistry").click();
  await button(page, "Period times").click();
  await field(page, "Morning, period 1 starts").fill("07:15");
  await button(page, "Done").click();
  await saveForm(page);
  await page.goto("/family?page=timetable");
  await block(page, "Mon, 4 Jan · 07:00–11:15 · Assembly, Maths").click();
  await button(page, "Cancel all these lessons").click();
  await block(page, "Mon, 4 Jan(.*Cancelled){5}").click();
  await button(page, "Hold them as usual").click();
  await expect(block(page, `Mon, 4 Jan.*${WEEK["Mon, 4 Jan"]}`)).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await swipeLeft(page);
  await expect(block(page, "Mon, 11 Jan · 07:15–11:30 · Chemistry, Maths")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.clock.setSystemTime(new Date("2027-01-13T06:00+07:00"));
  await page.goto("/family?page=timetable");
  await startAdding(page, "Fill in school timetable");
  await button(page, "Period times").click();
  await field(page, "Morning, period 1 starts").fill("07:30");
  await button(page, "Done").click();
  await saveForm(page);
  await expect(block(page, "Wed, 13 Jan · 07:30")).toBeVisible();
  await expect(block(page, "Tue, 12 Jan · 07:15")).toBeVisible();
});

test("a bad class is explained and kept, and conflicts are warned of", async ({ page }) => {
  await addMember(page, "Huy");
  await startAdding(page, "Add class");
  await field(page, "Subject").fill("Piano");
  await chip(page, "Mon").click();
  await field(page, "Ends").fill("17:00");
  await button(page, "Save").click();
  await expect(fieldError(page, "Member: Choose who this is for")).toBeVisible();
  await expect(page.getByText("The end must be after the start")).toBeVisible();
  await expect(field(page, "Subject")).toHaveValue("Piano");
  await chip(page, "An").click();
  await field(page, "Ends").fill("19:00");
  await button(page, "Mum").click();
  await saveForm(page);

  await fillClass(page, "Huy", "Swimming", ["Mon"], "Pool");
  const pickup = /Mum must collect (An|Huy) \(19:00\) and (An|Huy) \(19:00\)/;
  await expect(page.getByText(pickup)).toBeVisible();
  await saveForm(page);
  await fillClass(page, "An", "Chess", ["Mon"], "");
  await expect(page.getByText(/An has .*Chess.* at the same time/)).toBeVisible();
  await saveForm(page);

  const [piano, chess] = await Promise.all(
    ["Piano", "Chess"].map((name) => block(page, name).boundingBox()),
  );
  expect(piano.y).toBe(chess.y);
  expect(Math.abs(piano.x - chess.x)).toBeGreaterThan(piano.width);
  await expect(page.getByText(pickup).first()).toBeVisible();
});

test("lessons are cancelled, moved, made up, paused and shared", async ({ page }) => {
  await fillClass(page, "An", "Piano", ["Mon", "Wed"], "Studio");
  await saveForm(page);
  await block(page, "Mon, 4 Jan").click();
  await button(page, "Cancel this lesson").click();
  await button(page, "Add a make-up class").click();
  await field(page, "Date").fill("2027-01-09");
  await saveForm(page);
  await button(page, "Back").click();
  await block(page, "Wed, 6 Jan").click();
  await button(page, "Move this lesson").click();
  await field(page, "Date").fill("2027-01-05");
  await field(page, "Starts").fill("15:00");
  await saveForm(page);
  await button(page, "Back").click();
  await expect(block(page, "Mon, 4 Jan.*Cancelled")).toBeVisible();
  await expect(block(page, "Tue, 5 Jan · 15:00–16:30 · Piano · Moved here")).toBeVisible();
  await expect(block(page, "Sat, 9 Jan.*One-off")).toBeVisible();

  await startAdding(page, "Add break");
  await button(page, "Tết").click();
  await field(page, "First day").fill("2027-01-11");
  await field(page, "Last day").fill("2027-01-12");
  await saveForm(page);
  await button(page, "Next week").click();
  await expect(block(page, "Wed, 13 Jan")).toBeVisible();
  await expect(block(page, "Mon, 11 Jan")).toBeHidden();
  await expect(text(page, "Tết")).toHaveCount(2);

  await button(page, "Today").click();
  await expect(text(page, "Finishes 16:30")).toBeVisible();
  await button(page, "Timetable").click();
  await button(page, "Previous week").click();
  await button(page, "Share this week").click();
  const calendar = String(await download(page, "Calendar file"));
  expect(calendar.match(/^DTSTART;.*/gm).sort()).toEqual(
    ["20270105T150000", "20270109T173000", "20270113T173000", "20270118T173000"].map(
      (start) => `DTSTART;TZID=Asia/Ho_Chi_Minh:${start}`,
    ),
  );
  const picture = await download(page, "Picture");
  expect([picture.toString("latin1", 1, 4), picture.readUInt32BE(16)]).toEqual(["PNG", 390]);
});
