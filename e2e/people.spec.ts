import { answer, button, fakeSpeech, field, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { decide, fakeVoice, sendMessage, vcf, watchQuestions } from "./support/people";
import { chooseFile } from "./support/personal";

const CONTACTS = vcf(
  "FN:Phạm Thu Hà\nTEL:0912 345 678\nEMAIL:ha@example.com\nTITLE:Bác sĩ nhi\nADR:;;;Hà Nội\nNOTE:số khác 0988 111 222",
  "FN:Phạm Thu Hà\nTEL:+84912345678",
  "FN:Võ Thành Tâm\nTEL:0903 000 111\nTITLE:Bác sĩ nhi\nADR:;;;Đà Nẵng",
  "FN:Ngô Minh Châu\nTEL:0903 000 222\nTITLE:Kiến trúc sư\nNOTE:vợ là bác sĩ nhi",
  "TEL:0903 000 333",
);
const FROM_FILE = /^From a vCard file/;

async function importContacts(page) {
  await button(page, "Network").click();
  await button(page, "Import contacts").click();
  await chooseFile(page, FROM_FILE, CONTACTS);
  await button(page, "Import 3 people").click();
  await expect(text(page, "Võ Thành Tâm")).toBeVisible();
}

test("from speech to consent to the right card to Log contact", async ({ page, admin }) => {
  await fakeSpeech(page, [
    "con tôi bị sốt quen ai không",
    "ở Hà Nội thôi",
    "thôi",
    "nuôi ong lấy mật",
  ]);
  await fakeVoice(page);
  const sent = watchQuestions(page);
  await signIn(page, admin.login);
  await importContacts(page);
  await button(page, "Find someone by voice").click();
  await answer(page, "Continue");

  await button(page.getByRole("dialog"), /^People/).click();
  await expect(page.getByRole("dialog")).toContainText("Note: số khác …");
  await button(page.getByRole("dialog"), "Back").click();
  expect(sent).toEqual([]);
  await decide(page, "Allow");
  await expect(text(page, "ở Hà Nội thôi")).toBeVisible();
  await expect(button(page, "Stop hands-free")).toBeHidden();
  await expect(text(page, "Ngô Minh Châu")).toBeHidden();
  expect(Object.keys(sent[0].records)).toEqual(["persons"]);
  expect(JSON.stringify(sent)).not.toMatch(/0912 |0988 |0903 |example\.com/);

  await expect(button(page, "Call")).toHaveCount(1);
  await expect(text(page, "Job title: “Bác sĩ nhi”")).toBeVisible();
  await button(page.getByRole("group", { name: "Phạm Thu Hà" }), "Log contact").click();

  await button(page, "Add note").click();
  await button(page.getByRole("dialog"), "Dictate").click();
  await expect(field(page, "Note")).toHaveValue("nuôi ong lấy mật");
  await field(page, "Note").press("End");
  await field(page, "Note").pressSequentially(", 30 hives on the hill");
  await expect(field(page, "Note")).toHaveValue("nuôi ong lấy mật, 30 hives on the hill");
  await decide(page, "Save");
  await sendMessage(page, "ai biết nuôi ong");
  await expect(text(page, /^Contact log: “nuôi ong/)).toBeVisible();
});

test("with no microphone and no connection, typing finds people on the device", async ({
  page,
  admin,
}) => {
  await fakeSpeech(page, [{ error: "not-allowed" }]);
  await signIn(page, admin.login);
  await importContacts(page);
  await page.route("**/api/**", (route) => route.abort());
  await button(page, "Find someone by voice").click();
  await answer(page, "Continue");
  await expect(text(page, /The microphone is not allowed/)).toBeVisible();
  await sendMessage(page, "an architect");
  await expect(text(page, /^Needs connection.*found on this device/)).toBeVisible();
  await expect(page.getByRole("group", { name: "Ngô Minh Châu" })).toBeVisible();

  await button(page, "Call").click();
  await expect(page.getByRole("dialog", { name: "Contact with Ngô Minh Châu" })).toBeVisible();
});

test("an import merges duplicates, names what it skips, and refuses other files", async ({
  page,
  admin,
}) => {
  await signIn(page, admin.login);
  await button(page, "Network").click();
  await button(page, "Import contacts").click();
  await chooseFile(page, FROM_FILE, { ...CONTACTS, buffer: Buffer.from("name,phone\nAn,0912") });
  await expect(page.getByRole("alert")).toContainText("not a vCard file");

  await chooseFile(page, FROM_FILE, CONTACTS);
  await expect(page.getByRole("switch", { name: "Merge these 2 contacts" })).toBeChecked();
  await page.getByRole("checkbox", { name: /Võ Thành Tâm/ }).click();
  await page.getByRole("checkbox", { name: "Skipped 1" }).click();
  await expect(text(page, "0903 000 333")).toBeVisible();
  await button(page, "Import 2 people").click();

  await page.getByRole("textbox", { name: "Search" }).fill("chau");
  await expect(text(page, "Phạm Thu Hà")).toBeHidden();
  await text(page, "Ngô Minh Châu").click();
  await button(page, "Delete").click();
  await answer(page, "Delete");
  await button(page, "Clear").click();
  await expect(text(page, "Phạm Thu Hà")).toBeVisible();
  await expect(text(page, /Ngô Minh Châu|Võ Thành Tâm/)).toHaveCount(0);
});

test("a merge can be declined, and a second import brings only the birthdays left out", async ({
  page,
  admin,
}) => {
  const cards = vcf(
    "FN:Trần Văn Hùng\nTEL:0381234567\nBDAY:--0308",
    "FN:Hùng thợ điện\nTEL:01681234567",
  );
  await signIn(page, admin.login);
  await button(page, "Network").click();
  await button(page, "Import contacts").click();
  await chooseFile(page, FROM_FILE, cards);
  await page.getByRole("switch", { name: "Merge these 2 contacts" }).click();
  await button(page, "Import 2 people").click();
  await expect(text(page, "Hùng thợ điện")).toBeVisible();

  await button(page, "Import contacts").click();
  await chooseFile(page, FROM_FILE, cards);
  await expect(text(page, "Nobody new to import")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Already there 2" })).toBeVisible();
  await page.getByRole("switch", { name: "Add 1 birthday to Events" }).click();
  await button(page, "Save").click();
  await expect(text(page, "Birthdays added to Events")).toBeVisible();
  await page.goto("/events");
  await expect(text(page, /Trần Văn Hùng/).first()).toBeVisible();
  await expect(text(page, /turns/i)).toHaveCount(0);
});

test("a long list scrolls to its end, and a search then starts from the top", async ({
  page,
  admin,
}) => {
  const names = [..."ABCDEGHK"].flatMap((initial) =>
    Array.from({ length: 25 }, (_, n) => `${initial}an Số ${10 + n}`),
  );
  await signIn(page, admin.login);
  await button(page, "Network").click();
  await button(page, "Import contacts").click();
  await chooseFile(
    page,
    FROM_FILE,
    vcf(...names.map((name, n) => `FN:${name}\nTEL:0903000${100 + n}`)),
  );
  await button(page, "Import 200 people").click();
  await text(page, names[0]).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(text(page, names.at(-1))).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await page.getByRole("textbox", { name: "Search" }).fill("so 1");
  await expect(text(page, names[0])).toBeInViewport();
});
