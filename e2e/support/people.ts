import { expect } from "@playwright/test";
import { button, text } from "./app";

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
