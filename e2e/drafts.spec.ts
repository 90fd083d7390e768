import { PASSWORD } from "./support/api";
import { button, field, reconnect, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { addPerson } from "./support/people";
import { chooseFile } from "./support/personal";
import { drawPicture } from "./support/pictures";
import { add, day, openWork, saved, sheet, tasksOf } from "./support/work";

test("a form keeps its text through an ended sign-in, and through a colleague's delete", async ({
  page,
  admin,
}) => {
  const task = await add(admin, "Báo giá");
  await signIn(page, admin.login);
  await page.goto(`/work/${task.id}/edit`);
  await field(page, "Title").fill("Báo giá đang gõ dở");
  await admin.post("/auth/password", { current: PASSWORD, password: "another password" });
  await admin.patch(`/tasks/${task.id}`, { important: true });
  await reconnect(page);
  await expect(page.getByText("You were signed out.")).toBeVisible();

  await page.reload();
  await page.getByRole("textbox", { name: /^Email/ }).fill(admin.login);
  await field(page, "Password").fill("another password");
  await button(page, "Sign in").click();
  await expect(field(page, "Title")).toHaveValue("Báo giá đang gõ dở");
  await button(page, "Save").click();
  await saved(admin, task).toMatchObject({ title: "Báo giá đang gõ dở", important: true });

  const vehicle = await admin.post("/vehicles", {
    companyId: admin.companyId,
    plate: "30A-123.45",
    model: "Ford",
  });
  await page.goto(`/records/vehicles/form?id=${vehicle.id}`);
  await field(page, "Model").fill("Ford Ranger");
  await admin.delete(`/vehicles/${vehicle.id}`);
  const pulled = page.waitForResponse(
    async (reply) => reply.url().includes("/api/sync") && (await reply.text()).includes(vehicle.id),
  );
  await reconnect(page);
  await pulled;
  await button(page, "Save").click();
  await expect(text(page, "This item no longer exists.")).toBeVisible();
  await expect(field(page, "Model")).toHaveValue("Ford Ranger");

  await page.goto(`/work/${task.id}`);
  const comment = page.getByRole("textbox").last();
  await comment.fill("Em gửi anh chiều nay");
  await admin.delete(`/tasks/${task.id}`);
  await reconnect(page);
  await expect(page.getByText("no longer").filter({ visible: true })).toBeVisible();
  await expect(comment).toHaveValue("Em gửi anh chiều nay");
});

test("a hand-in waits for its photos, and keeps them and its note on a bad day", async ({
  page,
  admin,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  const task = await add(admin, "Lắp điện", { assigneeId: lan.userId, needsReview: true });
  await signIn(page, lan.login);
  await page.goto(`/work/${task.id}`);
  await button(page, "Hand in").click();
  await field(page, "Note").fill("Đã lắp xong tầng 2");
  const buffer = await drawPicture(page, "image/jpeg", 4000, 3000);
  const addPhoto = (name) =>
    chooseFile(page, "Choose photos", { name, mimeType: "image/jpeg", buffer }, sheet(page));
  await addPhoto("a.jpg");
  await expect(button(page, "Leave out a.jpg")).toBeVisible();

  const { items } = await admin.get(`/members?companyId=${admin.companyId}`);
  await admin.delete(`/members/${items.find(({ userId }) => userId === lan.userId).id}/sign-ins`);
  await reconnect(page);
  await page.getByRole("textbox", { name: /^Email/ }).fill(lan.login);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Sign in").click();
  await expect(field(page, "Note")).toHaveValue("Đã lắp xong tầng 2");
  await expect(button(page, "Leave out a.jpg")).toBeVisible();
  await addPhoto("b.jpg");
  await button(sheet(page), "Hand in").click();
  await expect
    .poll(async () => (await admin.get(`/attachments?companyId=${admin.companyId}`)).items)
    .toHaveLength(2);

  await button(page, "Take it back").click();
  await expect(text(page, "Took the hand-in back")).toBeVisible();
  await button(page, "I'm stuck").click();
  await field(page, "What is in the way").fill("Thiếu dây 2,5");
  await admin.delete(`/tasks/${task.id}`);
  await reconnect(page);
  await expect(page.getByText("no longer").filter({ visible: true })).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
  await expect(text(page, "Thiếu dây 2,5")).toBeVisible();
});

test("two tabs that edit different fields of one contact keep both", async ({
  page,
  context,
  admin,
}) => {
  await signIn(page, admin.login);
  await button(page, "Network").click();
  await addPerson(page, { Name: "Anh Tuấn" });
  await text(page, "Anh Tuấn").click();
  await button(page, "Edit").click();
  await field(page, "City").fill("Đà Nẵng");
  const other = await context.newPage();
  await other.goto(page.url());
  await field(other, "Note").fill("Thích cà phê");
  await button(other, "Save").click();
  await expect(page.getByText("Thích cà phê")).toBeAttached();
  await button(page, "Save").click();
  await expect(text(page, "Thích cà phê")).toBeVisible();
  await expect(page.getByText("Đà Nẵng").filter({ visible: true })).toBeVisible();
});

test("with the device's clock a year wrong, tomorrow is still the server's", async ({
  page,
  admin,
}) => {
  await page.clock.install({ time: Date.now() - 365 * 86_400_000 });
  await add(admin, "Hôm nay", { due: day(0) });
  await openWork(page, admin);
  await page.goto("/");
  await expect(text(page, "Hôm nay")).toBeVisible();
  await page.goto("/work/quick");
  await page.getByRole("textbox").first().fill("Gửi báo giá ngày mai");
  await button(page, "Save").click();
  await expect
    .poll(() => tasksOf(admin))
    .toContainEqual(expect.objectContaining({ title: "Gửi báo giá", due: day(1) }));
});
