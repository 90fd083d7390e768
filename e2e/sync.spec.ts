import { PASSWORD } from "./support/api";
import { answer, button, field, signIn, text, waitForOfflineCopy } from "./support/app";
import { expect, test } from "./support/fixtures";
import { storedRows } from "./support/storage";

test.use({ serviceWorkers: "allow" });

async function addTask(page, title) {
  await button(page, "Add task").first().click();
  await field(page, "Title").fill(title);
  await button(page, "Save").click();
  await expect(text(page, title)).toBeVisible();
}

async function openWork(page, login) {
  await signIn(page, login);
  await button(page, "Work").click();
}

async function titlesOnServer(account) {
  const { items } = await account.get(`/tasks?companyId=${account.companyId}`);
  return items.map(({ title }) => title).sort();
}

function unsentMarks(page) {
  return page.getByRole("img", { name: "Not sent yet" });
}

test("a task added offline survives an offline launch, and reaches a second browser once", async ({
  page,
  context,
  browser,
  admin,
}) => {
  await openWork(page, admin.login);
  await waitForOfflineCopy(page);
  await context.setOffline(true);
  await addTask(page, "Quote for client");
  await expect(unsentMarks(page)).toHaveCount(1);

  await page.goto("/");
  await button(page, "1 waiting to send").click();
  await expect(text(page, "Quote for client")).toBeVisible();
  expect(await titlesOnServer(admin)).toEqual([]);

  // The first try reaches the server, and its reply is lost.
  await context.route("**/api/tasks", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await context.setOffline(false);
  await expect(text(page, "Everything is sent")).toBeVisible();
  expect(await titlesOnServer(admin)).toEqual(["Quote for client"]);

  const second = await browser.newPage();
  await openWork(second, admin.login);
  await expect(text(second, "Quote for client")).toHaveCount(1);
  await second.close();
});

test("two tabs share one outbox, and each edit is sent once", async ({ page, context, admin }) => {
  await openWork(page, admin.login);
  const tab = await context.newPage();
  await tab.goto("/work");
  await context.route("**/api/**", (route) => route.abort());
  await addTask(page, "From the first tab");
  await addTask(tab, "From the second tab");
  for (const each of [page, tab]) await expect(unsentMarks(each)).toHaveCount(2);

  const sent = [];
  await context.route("**/api/**", (route) => {
    if (route.request().method() === "POST") sent.push(route.request().postDataJSON().title);
    return route.continue();
  });
  await Promise.all(
    [page, tab].map((each) => each.evaluate(() => dispatchEvent(new Event("online")))),
  );
  for (const each of [page, tab]) await expect(unsentMarks(each)).toHaveCount(0);
  expect(sent).toEqual(["From the first tab", "From the second tab"]);
});

test("a 401 returns to Sign-in, and the unsent task is sent afterwards", async ({
  page,
  admin,
}) => {
  await openWork(page, admin.login);
  await page.route("**/api/**", (route) => route.abort());
  await addTask(page, "Kept through a sign-out");
  await admin.post("/auth/password", { current: PASSWORD, password: "another password" });
  await page.unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event("online")));

  await expect(page.getByText("You were signed out.")).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem("nhip.credential"))).toBeNull();
  await signIn(page, admin.login, "another password");
  await expect.poll(() => titlesOnServer(admin)).toEqual(["Kept through a sign-out"]);
});

test("a 403 shows a message, changes nothing, and keeps the text", async ({ page, admin }) => {
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  await openWork(page, lan.login);
  await page.route("**/api/**", (route) => route.abort());
  await addTask(page, "Written too late");
  const { items } = await admin.get(`/members?companyId=${admin.companyId}`);
  await admin.delete(`/members/${items.find(({ userId }) => userId === lan.userId).id}`);
  await page.unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event("online")));

  await expect(page.getByText("“Written too late” was not saved.")).toBeVisible();
  await expect(text(page, "Written too late")).toHaveCount(0);
  expect(await titlesOnServer(admin)).toEqual([]);

  await page.goto("/");
  await button(page, "1 change was not saved").click();
  await expect(text(page, "Written too late")).toBeVisible();
  await button(page, "Dismiss").click();
  await answer(page, "Dismiss");
  await expect(text(page, "Written too late")).toHaveCount(0);
});

test("a slow call shows a spinner, then a toast after 15 seconds", async ({ page, admin }) => {
  await page.clock.install();
  await signIn(page, admin.login);
  await page.goto("/sync");
  await expect(page.getByText("Last synced")).toBeVisible();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.route("**/api/me", () => {});
  await Promise.all([
    page.waitForRequest("**/api/me"),
    page.evaluate(() => dispatchEvent(new Event("online"))),
  ]);

  const toast = page.getByText("The server is taking a long time.");
  await page.clock.runFor(14_000);
  await expect(page.getByLabel("Waiting for the server").filter({ visible: true })).toBeVisible();
  await expect(toast).toHaveCount(0);
  await page.clock.runFor(1500);
  await expect(toast).toBeVisible();
});

test("data saved by a newer version is refused by name", async ({ page, admin }) => {
  await signIn(page, admin.login);
  await page.goto("/icon.svg");
  await storedRows(page, { "device:format": "999" });
  await page.goto("/");
  await expect(page.getByText("saved by a newer version of Nhịp")).toBeVisible();
});
