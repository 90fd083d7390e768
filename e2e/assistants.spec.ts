import { DEMO, button, field, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { decide, sendMessage, watchQuestions } from "./support/people";
import { cameraPhoto, chooseFile, shownImage } from "./support/personal";

test("a message waits for the user when offline, and a new destination asks again", async ({
  page,
  admin,
}) => {
  const sent = watchQuestions(page);
  await signIn(page, admin.login);
  await page.goto("/assistant/family");
  await sendMessage(page, "One");
  await decide(page, "Allow");
  await expect(text(page, /I did not understand/)).toBeVisible();

  await page.route("**/api/ai/chat", (route) => route.abort());
  await sendMessage(page, "Two");
  await expect(text(page, /^Needs connection. No answer came/)).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("Two");

  const error = { code: "conflict", message: "Moved" };
  await page.route("**/api/ai/chat", (route) => route.fulfill({ status: 409, json: { error } }));
  await page.route("**/api/ai/status", (route) =>
    route.fulfill({ json: { destination: "big @ ai.test" } }),
  );
  await button(page, "Send").click();
  await expect(page.getByRole("dialog")).toContainText("big @ ai.test");
  await decide(page, "Cancel");
  expect(sent.map(({ destination }) => destination)).toEqual(["built-in", "built-in", "built-in"]);
});

test("an assistant's name, style and photo are its own, and consent can be withdrawn", async ({
  page,
  admin,
}) => {
  const uploads = [];
  page.on("request", (request) => uploads.push(request.postData() ?? ""));
  await signIn(page, admin.login);
  await page.goto("/assistants?page=settings");
  await button(page, "Family assistant").click();
  await field(page, "Name").fill("Bống");
  await page.getByRole("checkbox", { name: "Formal" }).click();
  await chooseFile(page, "Use my photo", await cameraPhoto(page, 900, 600));
  expect((await shownImage(page)).size).toEqual([256, 256]);

  await page.goto("/assistant/family");
  await button(page, "When is the next exam?").click();
  await expect(page.getByRole("dialog", { name: "Send this to Bống?" })).toBeVisible();
  await decide(page, "Allow");
  await expect(text(page, /^According to your records/)).toBeVisible();
  expect(uploads.join()).not.toContain("base64");

  await button(page, "AI settings").click();
  await button(page, "Withdraw permission").click();
  await expect(button(page, "Withdraw permission")).toBeHidden();
  await page.goBack();
  await sendMessage(page, "Which events are coming up?");
  await expect(page.getByRole("dialog")).toBeVisible();
});

async function checkExamsInWords(consent) {
  await button(consent, /^Exams/).click();
  await expect(consent).not.toContainText(/[0-9a-f]{8}-[0-9a-f]{4}/);
  await expect(consent).toContainText(/Member: \p{L}+/u);
  await button(consent, "Back").click();
}

async function checkAmountsGrouped(consent) {
  await button(consent, /^Transactions/).click();
  await expect(consent).toContainText(/Amount \(₫\): \d+,\d{3}/);
  await button(consent, "Back").click();
}

test.describe("with records of every kind", () => {
  test.use({ demo: true });

  test("each assistant sends only its own domain and chat, and only after Allow", async ({
    page,
  }) => {
    const sent = watchQuestions(page);
    await signIn(page, DEMO.director);
    await expect(button(page, /^Keep in touch: /)).toBeVisible();
    for (const [domain, question, kinds, reply] of [
      ["work", "What is overdue?", ["tasks", "prospects"], /tasks overdue/],
      [
        "family",
        "When is the next exam?",
        ["members", "classes", "exams", "events", "appointments"],
        /exams? next/,
      ],
      ["personal", "How much did I spend this month?", ["transactions", "places", "persons"], /₫/],
    ]) {
      await page.goto(`/assistant/${domain}`);
      await sendMessage(page, question);
      await expect(page.getByRole("dialog")).toBeVisible();
      expect(sent).toEqual([]);
      if (domain === "family") await checkExamsInWords(page.getByRole("dialog"));
      if (domain === "personal") await checkAmountsGrouped(page.getByRole("dialog"));
      await decide(page, "Allow");
      await expect(text(page, reply).first()).toBeVisible();

      const { records, messages } = sent.pop();
      expect(messages).toEqual([{ role: "user", text: question }]);
      expect(Object.keys(records).filter((kind) => records[kind].length > 0)).toEqual(kinds);
      expect(JSON.stringify(records)).not.toMatch(/"(phone|email|lat|photoUris)"/);
    }
  });
});
