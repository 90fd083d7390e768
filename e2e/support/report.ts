import { button } from "./app";

export const figure = (page, name) => page.getByRole("button", { name });

export async function addProject(admin, name, tasks, companyId = admin.companyId) {
  const { id: projectId } = await admin.post("/projects", { companyId, name });
  const items = tasks.map((task, index) => ({
    companyId,
    projectId,
    title: `${name} ${index + 1}`,
    ...task,
  }));
  await admin.post("/tasks/batch", { items });
}

export const times = (count, status) => Array.from({ length: count }, () => ({ status }));

export async function openPanel(page) {
  await button(page, "Management panel").click();
  return page.getByRole("dialog", { name: "Management panel" });
}
