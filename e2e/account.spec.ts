import { call, PASSWORD } from "./support/api";
import { answer, button, field, fieldError, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { SETUP_CODE } from "./support/server";

function home(page) {
  return button(page, "Settings").first();
}

test("set up a company, invite a colleague, and accept in another browser", async ({
  page,
  browser,
  server,
}) => {
  await page.goto("/");
  await expect(text(page, "This server is new. Set up your company first.")).toBeVisible();
  await page.goto(`/setup?code=${SETUP_CODE}`);
  await field(page, "Company name").fill("An Phát");
  await field(page, "Your name").fill("Lê Quang Minh");
  await field(page, "Email").fill("minh@example.com");
  await field(page, "Password").fill("short");
  await button(page, "Create company").click();
  await expect(fieldError(page, "Password: At least 8 characters")).toBeVisible();
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Create company").click();
  await expect(home(page)).toBeVisible();

  const login = { login: "minh@example.com", password: PASSWORD };
  const { token } = await call(server.url, "POST", "/auth/sign-in", login);
  const [{ id: companyId }] = (await call(server.url, "GET", "/me", undefined, token)).companies;
  const invitation = { companyId, name: "Nguyễn Thị Lan", phone: "0912 345 678", role: "staff" };
  const { url } = await call(server.url, "POST", "/invitations", invitation, token);

  const other = await browser.newPage();
  await other.goto("/");
  await button(other, "I have an invitation link").click();
  await field(other, "Link").fill(`Mời chị: ${url}`);
  await button(other, "Continue").click();
  await expect(text(other, "Join An Phát")).toBeVisible();
  await field(other, "Password").fill("mật khẩu của Lan");
  await field(other, "Password").press("Enter");
  await expect(home(other)).toBeVisible();

  await other.goto(url);
  await expect(text(other, "This link did not open")).toBeVisible();
  await other.goto(`/setup?code=${SETUP_CODE}`);
  await expect(text(other, "This server is already set up")).toBeVisible();
  await other.close();

  const third = await browser.newPage();
  await signIn(third, "+84 912 345 678", "mật khẩu của Lan".normalize("NFD"));
  await third.close();
});

test("a wrong password is said so, and the form keeps what was typed", async ({ page, admin }) => {
  await page.goto("/sign-in");
  await field(page, "Email or phone").fill(admin.login);
  await field(page, "Password").fill("not the password");
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText(/password/i);
  await expect(field(page, "Email or phone")).toHaveValue(admin.login);
});

test("a reset link, opened while someone else is signed in, signs its own user in", async ({
  page,
  admin,
}) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  const { items } = await admin.get(`/members?companyId=${admin.companyId}`);
  const { url } = await admin.post(
    `/members/${items.find(({ userId }) => userId === lan.userId).id}/reset-link`,
    {},
  );
  await signIn(page, admin.login);
  await page.goto(url);
  await field(page, "New password").fill("a new password");
  await button(page, "Save password").click();
  await answer(page, "Switch account");
  await expect(page.getByRole("heading", { name: /Lan/ })).toBeVisible();
});

test("a sign-in that ends in one tab ends in the other", async ({ page, context, admin }) => {
  await signIn(page, admin.login);
  const tab = await context.newPage();
  await tab.route("**/api/**", (route) => route.abort());
  await tab.goto("/");
  await expect(home(tab)).toBeVisible();

  await admin.post("/auth/password", { current: PASSWORD, password: "another password" });
  await page.reload();
  await expect(button(page, "Sign in")).toBeVisible();
  await expect(button(tab, "Sign in")).toBeVisible();
});
