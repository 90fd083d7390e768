import { expect } from "@playwright/test";
import { button, field, signIn } from "./app";

export function chip(page, name) {
  return page.getByRole("checkbox", { name, exact: true });
}

/** Saves the open form, and waits until it has closed. */
export async function saveForm(page) {
  await button(page, "Save").click();
  await expect(button(page, "Save")).toBeHidden();
}

/** Chooses from the Family calendar's add menu. */
export async function startAdding(page, choice) {
  await button(page, "Add").click();
  await page.getByRole("dialog").getByText(choice, { exact: true }).click();
}

export async function addMember(page, name) {
  await startAdding(page, "Add member");
  await field(page, "Name").fill(name);
  await saveForm(page);
}

export async function addExam(page, member, subject, date) {
  await startAdding(page, "Add exam");
  await chip(page, member).click();
  await button(page, subject).click();
  if (date) await field(page, "Date").fill(date);
  await saveForm(page);
}

export async function openExams(page, admin, time) {
  await page.clock.install({ time: new Date(time) });
  await signIn(page, admin.login);
  await page.goto("/family?page=exams");
  await addMember(page, "An");
}
