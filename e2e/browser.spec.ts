import { once } from "node:events";
import { createServer, request } from "node:http";
import { text as readText } from "node:stream/consumers";
import { devices } from "@playwright/test";
import { setUpCompany } from "./support/api";
import { button, field, signIn, text, waitForOfflineCopy } from "./support/app";
import { backUp, restore } from "./support/backup";
import { expect, test } from "./support/fixtures";
import { addEntry } from "./support/personal";

const banner = (page, words) => page.getByRole("button", { name: words });
const ANY_RISK = /personal data|last backup/;

async function spend(page, category) {
  await button(page, "Income/expense").click();
  await addEntry(page, "50k", category);
  await button(page, "Home").click();
}

test("Home says when the browser may erase personal data, and when it has", async ({
  page,
  admin,
  server,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => window.keeps === true));
  await signIn(page, admin.login);
  await expect(banner(page, ANY_RISK)).toBeHidden();
  await spend(page, "Cà phê");
  await banner(page, /may erase your personal data/).click();
  await button(page, "Install").click();
  await expect(page.getByText("Add to Home Screen")).toBeVisible();
  await button(page, "Back up").click();
  const file = await backUp(page);
  await expect(page.getByText("was made")).toBeVisible();

  await page.goto("/");
  await expect(banner(page, /may erase/)).toBeVisible();
  await page.evaluate(() => (window.keeps = true));
  await spend(page, "Phở");
  await expect(banner(page, ANY_RISK)).toBeHidden();

  // What Safari does: everything goes but the server's cookies.
  await page.goto("/api/health");
  const browser = await page.context().newCDPSession(page);
  const storageTypes = "indexeddb,local_storage,service_workers,cache_storage";
  await browser.send("Storage.clearDataForOrigin", { origin: server.url, storageTypes });
  await page.goto("/");
  await expect(page.getByText("This browser erased Nhịp's data")).toBeVisible();
  await signIn(page, admin.login);
  await banner(page, /erased your personal data/).click();
  await expect(button(page, "I have no backup")).toBeVisible();
  await restore(page, file);
  await button(page, "Home").click();
  await expect(banner(page, /may erase/)).toBeVisible();
  await expect(banner(page, ANY_RISK)).toHaveCount(1);
});

test("after 30 days, changed data asks for a backup until one is really saved", async ({
  page,
  admin,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => true));
  const start = Date.now();
  async function openHomeOnDay(day) {
    await page.clock.setSystemTime(start + day * 86_400_000);
    await page.goto("/");
    await expect(button(page, "Income/expense")).toBeVisible();
  }
  await signIn(page, admin.login);
  await spend(page, "Cà phê");
  await openHomeOnDay(29);
  await expect(banner(page, ANY_RISK)).toBeHidden();
  await openHomeOnDay(30);
  await banner(page, /no backup yet/).click();
  await backUp(page, "Not yet");
  await expect(page.getByText("No backup was saved")).toBeVisible();
  await openHomeOnDay(30);
  await banner(page, /no backup yet/).click();
  await backUp(page);
  await expect(page.getByText("was made")).toBeVisible();

  await openHomeOnDay(70);
  await expect(banner(page, ANY_RISK)).toBeHidden();
  await spend(page, "Phở");
  await expect(banner(page, /last backup was 40 days ago/)).toBeVisible();
});

/** The server behind a proxy that, once `deploy` is called, has a new page and lacks an old screen. */
async function withDeployments(server) {
  const OLD_SCREEN = /\{url:"[^"]*\/password-\w+\.js"[^}]*\},/;
  let isDeployed = false;
  const proxy = createServer((asked, answer) => {
    const headers = { ...asked.headers, "accept-encoding": "", "if-none-match": "" };
    if (isDeployed && asked.url.includes("/password-")) return answer.writeHead(404).end();
    const forward = request(
      server.url + asked.url,
      { method: asked.method, headers },
      async (got) => {
        if (!isDeployed || !/^\/(sw\.js|index\.html)/.test(asked.url))
          return got.pipe(answer.writeHead(got.statusCode, got.headers));
        const changed = (await readText(got))
          .replace(OLD_SCREEN, "")
          .replace('url:"index.html",revision:"', "$&next")
          .replace("<html", '<html data-build="next"');
        answer.writeHead(200, { "Content-Type": got.headers["content-type"] }).end(changed);
      },
    );
    asked.pipe(forward.on("error", () => answer.destroy()));
  });
  await once(proxy.listen(0, "127.0.0.1").unref(), "listening");
  return { url: `http://127.0.0.1:${proxy.address().port}`, deploy: () => (isDeployed = true) };
}

const deployed = test.extend({
  site: async ({ server }, provide) => provide(await withDeployments(server)),
  baseURL: ({ site }, provide) => provide(site.url),
  serviceWorkers: "allow",
});

deployed(
  "a new build is offered on Home, while another tab keeps its draft and screens",
  async ({ page, admin, site, context }) => {
    await signIn(page, admin.login);
    await waitForOfflineCopy(page);
    const other = await context.newPage();
    await other.goto("/settings");
    await other.getByRole("button", { name: /Profile/ }).click();
    await other.getByRole("textbox", { name: /name/i }).fill("Minh đang gõ");
    await expect(banner(page, /new version/)).toBeHidden();

    site.deploy();
    await page.reload();
    await banner(page, /new version/).click();
    await expect(page.locator("html")).toHaveAttribute("data-build", "next");
    await expect(banner(page, /new version/)).toBeHidden();

    await button(other, "Save").click();
    await expect(text(other, "Minh đang gõ")).toBeVisible();
    await button(other, "Change password").click();
    await expect(field(other, "New password")).toBeVisible();
    await button(other, "Cancel").click();
    await button(other, "Home").click();
    await expect(banner(other, /new version/)).toBeVisible();
  },
);

test.describe("with a service worker", () => {
  test.use({ serviceWorkers: "allow", permissions: ["notifications"] });

  test("a reminder comes through the worker, and a tap on it opens its screen", async ({
    page,
    admin,
    context,
  }) => {
    const start = new Date(Date.now() + 3 * 3_600_000).toISOString();
    const title = "Họp giao ban";
    const { companyId, userId: assigneeId } = admin;
    const { id } = await admin.post("/tasks", {
      companyId,
      assigneeId,
      calendarKind: "meeting",
      title,
      start,
    });
    await page.clock.install();
    await signIn(page, admin.login);
    await waitForOfflineCopy(page);
    const [worker] = context.serviceWorkers();
    const shownLater = async () => {
      await page.clock.fastForward("10:00");
      return worker.evaluate(async () =>
        (await registration.getNotifications()).map((one) => one.title + one.body).join(),
      );
    };
    await expect.poll(shownLater, { intervals: [400], timeout: 30_000 }).toContain(title);
    await worker.evaluate(async () => {
      const [notification] = await registration.getNotifications();
      const tap = new NotificationEvent("notificationclick", { notification });
      // A browser lets only its own events wait, or focus a window.
      dispatchEvent(Object.assign(tap, { waitUntil: (work) => work.catch(() => {}) }));
    });
    await expect(page).toHaveURL(new RegExp(`/work/${id}`));
  });
});

test.describe("on an iPhone", () => {
  const APP = "https://apps.example.com/nhip";
  test.use({ userAgent: devices["iPhone 15"].userAgent, serverEnv: { NHIP_IOS_APP_URL: APP } });

  test("an invitation leads with the app, and says where to get it", async ({ page, server }) => {
    const { post, companyId } = await setUpCompany(server.url);
    const invited = { companyId, name: "Lan", email: "lan@example.com", role: "staff" };
    await page.addInitScript(() => (window.open = (url) => (window.opened = url)));
    await page.goto((await post("/invitations", invited)).url);
    await button(page, "Get the app").click();
    await expect.poll(() => page.evaluate(() => window.opened)).toBe(APP);
    const open = button(page, "Open in the phone app");
    expect((await open.boundingBox()).y).toBeLessThan(
      (await field(page, "Password").boundingBox()).y,
    );
    await open.click();
    await expect
      .poll(() => page.evaluate(() => window.opened))
      .toMatch(/^nhip:\/\/accept\?server=/);
  });

  test("the installed app has PNG icons, and clears the notch and home bar", async ({
    page,
    admin,
  }) => {
    const insets = { top: 59, bottom: 34 };
    const browser = await page.context().newCDPSession(page);
    await browser.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await signIn(page, admin.login);
    await button(page, "Income/expense").click();
    const bottomOf = async (control) => {
      const { y, height } = await control.boundingBox();
      return y + height;
    };
    const floor = page.viewportSize().height - insets.bottom;
    expect((await button(page, "Home").boundingBox()).y).toBeGreaterThanOrEqual(insets.top);
    expect(await bottomOf(page.getByRole("navigation"))).toBeLessThanOrEqual(floor);
    await button(page.getByRole("navigation"), "Add entry").click();
    expect(await bottomOf(button(page, "Save"))).toBeLessThanOrEqual(floor);

    const widths = await page.evaluate(async () => {
      const { icons } = await (await fetch("/manifest.json")).json();
      const sources = icons.filter(({ type }) => type === "image/png").map(({ src }) => src);
      sources.unshift(document.querySelector("[rel=apple-touch-icon]").href);
      const widthOf = async (src) =>
        (await createImageBitmap(await (await fetch(src)).blob())).width;
      return Promise.all(sources.map(widthOf));
    });
    expect(widths).toEqual([180, 192, 512]);
  });
});
