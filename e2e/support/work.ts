import { button, signIn } from "./app";
import { expect } from "./fixtures";

export const card = (page, title) => page.getByRole("button", { name: new RegExp(`^${title}`) });

export const choice = (scope, name) => scope.getByRole("checkbox", { name, exact: true });

export const sheet = (page) => page.getByRole("dialog");

/** A day counted from today, in Vietnam. */
export const day = (offset) =>
  new Date(Date.now() + (offset * 24 + 7) * 3_600_000).toISOString().slice(0, 10);

export const add = (who, title, fields) =>
  who.post("/tasks", { companyId: who.companyId, title, ...fields });

export const saved = (who, task) => expect.poll(() => who.get(`/tasks/${task.id}`));

export const tasksOf = async (who) => (await who.get(`/tasks?companyId=${who.companyId}`)).items;

export async function openWork(page, who) {
  await signIn(page, who.login);
  await button(page, "Work").click();
}
