import { button, fakeSpeech, field, signIn, text, usePreferences } from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  decide,
  fakeVoice,
  sendMessage,
  startNetwork,
  vcf,
  watchDialler,
  watchQuestions,
} from "./support/people";

const PHONE_BOOK = vcf(
  "FN:A Hùng điện nước 🔧\nTEL:0912 345 678",
  "FN:Chú Bảy sửa ống nước\nTEL:0168 123 4567",
  "FN:Khách hỏi sửa ống nước\nTEL:0903 000 111",
  "FN:Chú Tư\nTEL:0903 000 222",
);

test.beforeEach(async ({ page }) => {
  await usePreferences(page, { dictationNoticeSeen: true });
  await fakeVoice(page);
});

test("with one tap, a need becomes a dialled number", async ({ page, admin }) => {
  await fakeSpeech(page, ["vòi nước bếp rỉ suốt đêm qua", "người khác", "gọi đi"]);
  await signIn(page, admin.login);
  await startNetwork(page, PHONE_BOOK);
  const [sent, dialled] = [watchQuestions(page), await watchDialler(page)];

  await button(page, "Find someone by voice").click();

  await expect.poll(() => dialled).toHaveLength(1);
  const offers = await page.evaluate(() => window.spoken);
  expect([...offers].sort()).toEqual([
    "Anh Hùng điện nước. Call, or someone else?",
    "Chú Bảy sửa ống nước. Call, or someone else?",
  ]);
  expect(dialled).toEqual([offers[1].includes("Bảy") ? "tel:0381234567" : "tel:0912345678"]);
  expect(sent).toHaveLength(1);
});

test("naming the person just offered calls them, and the chat saves a person unsent", async ({
  page,
  admin,
}) => {
  await fakeSpeech(page, ["chú Tư", "gọi cho chú Tư"]);
  await signIn(page, admin.login);
  await startNetwork(page, PHONE_BOOK);
  const [sent, dialled] = [watchQuestions(page), await watchDialler(page)];
  await page.goto("/assistant/personal");
  await sendMessage(page, "Lưu anh Nam làm nhôm kính 0912345678");
  await expect(field(page, "Phone")).toHaveValue("0912345678");
  expect(sent).toEqual([]);

  await page.goto("/");
  await button(page, "Find someone by voice").click();
  await expect.poll(() => dialled).toEqual(["tel:0903000222"]);
});

test("the shortcut still asks when set to, and Cancel keeps the words unsent", async ({
  page,
  admin,
}) => {
  await fakeSpeech(page, ["thợ ống nước"]);
  await signIn(page, admin.login);
  await startNetwork(page, PHONE_BOOK);
  await page.goto("/assistant/personal");
  await button(page, "AI settings").click();
  await page.getByRole("switch", { name: /every/i }).click();
  await expect(page.getByRole("switch", { name: /every/i })).toBeChecked();
  const sent = watchQuestions(page);
  const { shortcuts } = await (await page.request.get("/manifest.json")).json();

  await page.goto(shortcuts[0].url);
  await decide(page, "Cancel");

  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("thợ ống nước");
  await expect(button(page, "Call")).toHaveCount(0);
  expect(sent).toEqual([]);
});

test("colleagues and sales contacts are found but not sent, and people are saved and tagged", async ({
  page,
  admin,
}) => {
  const { companyId } = admin;
  await admin.post("/directory-entries", {
    companyId,
    name: "Đỗ Thu Hằng",
    position: "Kế toán trưởng",
    phone: "0904000111",
  });
  await admin.post("/prospect-contacts", { companyId, name: "Vũ Minh Khoa", title: "Kế toán" });
  await fakeSpeech(page, ["Lưu anh Nam, làm nhôm kính ở Hà Đông, 0987 654 321"]);
  await signIn(page, admin.login);
  await startNetwork(page, PHONE_BOOK);
  const sent = watchQuestions(page);

  await button(page, "Find someone by voice").click();
  await expect(field(page, "Name")).toHaveValue("Anh Nam");
  await expect(field(page, "Phone")).toHaveValue("0987 654 321");
  await button(page, "Save").click();
  await sendMessage(page, "thợ nhôm kính ở Hà Nội");
  await expect(page.getByRole("group", { name: "Anh Nam" })).toBeVisible();

  await sendMessage(page, "tìm kế toán");
  for (const shown of [/^Colleagues$/i, "Đỗ Thu Hằng", /^My sales contacts$/i, "Vũ Minh Khoa"])
    await expect(text(page, shown)).toBeVisible();
  await button(page, "Point to the right person").click();
  await text(page.getByRole("dialog"), "Chú Tư").click();
  await expect(page.getByRole("group", { name: "Chú Tư" })).toBeVisible();
  expect(JSON.stringify(sent)).toContain("tìm kế toán");
  expect(JSON.stringify(sent)).not.toMatch(/Hằng|Khoa|0987|Lưu anh/);
});
