import { PASSWORD } from "./support/api";
import { answer, button, field, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { cameraPhoto, chooseFile } from "./support/personal";

const row = (page, title) => page.getByRole("button", { name: new RegExp(`^${title}`) });

test("dragging reorders the menu", async ({ page, admin }) => {
  await signIn(page, admin.login);
  await page.goto("/settings/menu");
  await page.getByTestId("drag-work").hover();
  const target = await page.getByTestId("drag-people").boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(target.x + 20, target.y + target.height - 8, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect(page.getByRole("switch").nth(2)).toHaveAccessibleName("Work");
});

test("profile, photo, password, display and sign-out", async ({ page, admin }) => {
  await signIn(page, admin.login);
  await button(page, "Settings").last().click();
  await page.getByRole("button", { name: /Profile$/ }).click();
  await chooseFile(page, "Change photo", await cameraPhoto(page, 900, 600));
  await expect(button(page, "Remove photo")).toBeVisible();
  await button(page, "Cancel").click();
  await answer(page, "Discard");
  expect((await admin.get("/me")).user.avatarUrl).toBeNull();
  await page.getByRole("button", { name: /Profile$/ }).click();
  await chooseFile(page, "Change photo", await cameraPhoto(page, 900, 600));
  await field(page, "Name").fill("Lê Minh");
  await field(page, "Phone").fill("0912 345 678");
  await expect(field(page, "Current password")).toBeHidden();
  await button(page, "Save").click();
  await expect(text(page, "Lê Minh")).toBeVisible();
  const { user } = await admin.get("/me");
  expect(user).toMatchObject({
    name: "Lê Minh",
    phone: "+84912345678",
    avatarUrl: expect.any(String),
  });

  await button(page, "Change password").click();
  await field(page, "Current password").fill("not my password");
  await field(page, "New password").fill("mật khẩu mới");
  await field(page, "Type it again").fill("mật khẩu mới");
  await button(page, "Save").click();
  await expect(page.getByRole("alert").filter({ hasText: /password/i })).toBeVisible();
  await field(page, "Current password").fill(PASSWORD);
  await button(page, "Save").click();
  await expect(text(page, "Password changed")).toBeVisible();

  for (const [title, choice] of [
    ["Dark mode", "On"],
    ["Text size", "Largest"],
    ["Language", "Tiếng Việt"],
  ]) {
    await row(page, title).click();
    await page.getByRole("checkbox", { name: choice, exact: true }).click();
  }
  const title = page.getByRole("heading", { name: "Cài đặt" });
  await expect(title).toHaveCSS("color", "rgb(236, 236, 241)");
  await expect(title).toHaveCSS("font-size", "35px");
  await button(page, "Đăng xuất").click();
  await answer(page, "Đăng xuất");
  await expect(button(page, "Đăng nhập")).toBeVisible();
  await signIn(page, "0912345678", "mật khẩu mới");
});

test("deleting an account offers a backup first, and asks", async ({ page, admin }) => {
  const staff = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  await signIn(page, staff.login);
  await expect(button(page, "Admin")).toBeHidden();
  await button(page, "Settings").last().click();
  await button(page, "Delete account").click();
  await button(page, "Back up first").click();
  await expect(field(page, "Backup password")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Delete account").click();
  await answer(page, "Delete");
  await expect(button(page, "Sign in")).toBeVisible();
  await expect(staff.get("/me")).rejects.toThrow("401");
});
