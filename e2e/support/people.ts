import { expect } from "@playwright/test";
import { button, text } from "./app";
import { chooseFile } from "./personal";

/** Collects the body of every question sent to an assistant. */
export function watchQuestions(page) {
  const sent = [];
  page.on("request", (request) => {
    if (request.url().endsWith("/api/ai/chat")) sent.push(request.postDataJSON());
  });
  return sent;
}

export async function sendMessage(page, message) {
  await page.getByRole("textbox", { name: "Message" }).fill(message);
  await button(page, "Send").click();
}

export async function decide(page, name) {
  await button(page.getByRole("dialog"), name).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

/** From the network's list. `fields` maps labels to what is typed. */
export async function addPerson(page, fields) {
  await button(page, "Add person").click();
  for (const [label, value] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await button(page, "Save").click();
  await expect(button(page, "Add person")).toBeVisible();
  await expect(text(page, fields.Name)).toBeVisible();
}

export const vcf = (...cards) => ({
  name: "contacts.vcf",
  mimeType: "text/vcard",
  buffer: Buffer.from(
    cards.map((lines) => `BEGIN:VCARD\nVERSION:3.0\n${lines}\nEND:VCARD\n`).join(""),
  ),
});

/** Stands in for the browser's voice. What it says collects in `window.spoken`. */
export async function fakeVoice(page) {
  await page.addInitScript(() => {
    window.spoken = [];
    speechSynthesis.speak = (utterance) => {
      window.spoken.push(utterance.text);
      setTimeout(() => utterance.dispatchEvent(new Event("end")), window.speakingMs ?? 50);
    };
  });
}

/** Collects every number handed to the dialler. */
export async function watchDialler(page) {
  const dialled = [];
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.enable");
  browser.on(
    "Page.frameRequestedNavigation",
    ({ url }) => url.startsWith("tel:") && dialled.push(url),
  );
  return dialled;
}

/** Imports the cards, then allows the Personal assistant with a typed question. Ends on Home. */
export async function startNetwork(page, file) {
  await page.goto("/people/import");
  await chooseFile(page, /^From a vCard file/, file);
  await button(page, /^Import \d+ (people|person)$/).click();
  await expect(text(page, /imported$/)).toBeVisible();
  await page.goto("/find");
  await sendMessage(page, "xin chào");
  await decide(page, "Allow");
  await page.goto("/");
}
