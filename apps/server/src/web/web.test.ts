import { expect, test } from "bun:test";
import { join } from "node:path";
import { bundledGuide } from "@nhip/shared/guides/index";
import { outcome } from "../testing/client";
import { scratchFolder } from "../testing/scratch";
import { startServer, startWorld } from "../testing/world";

const page = (server, path, headers) =>
  server.fetch(new Request(`http://nhip.test${path}`, { headers }));

test("the web build is served compressed and cached, with its page for every route", async () => {
  const folder = scratchFolder();
  const bundle = "/_expo/entry-0123456789abcdef0123456789abcdef.js";
  const html = "<script>theme()</script>";
  const files = {
    "/index.html": html,
    "/sw.js": "worker",
    [bundle]: "plain",
    [`${bundle}.br`]: "packed",
    "/../secret.txt": "secret",
  };
  for (const [name, text] of Object.entries(files))
    await Bun.write(join(folder, "dist", name), text);
  const server = await startServer({ webRoot: join(folder, "dist") });

  const route = await page(server, "/work/task/1");
  expect([await route.text(), route.headers.get("cache-control")]).toEqual([html, "no-cache"]);
  expect(route.headers.get("content-security-policy")).toContain(
    Bun.SHA256.hash("theme()", "base64"),
  );
  expect((await page(server, "/", { "If-None-Match": route.headers.get("etag") })).status).toBe(
    304,
  );
  expect((await page(server, "/sw.js")).headers.get("cache-control")).toBe("no-cache");

  const packed = await page(server, bundle, { "Accept-Encoding": "gzip, br" });
  expect([await packed.text(), packed.headers.get("content-encoding")]).toEqual(["packed", "br"]);
  expect(packed.headers.get("cache-control")).toContain("immutable");
  expect(await (await page(server, bundle)).text()).toBe("plain");
  for (const path of [
    "/old.js",
    "/..%2fsecret.txt",
    "/%2e%2e/secret.txt",
    "/%5c..%5csecret.txt",
    "/a%00.js",
    "/api/x",
  ]) {
    expect((await page(server, path)).status).toBe(404);
  }
});

test("a guide is the admin's in that language, else the one for all, else not found", async () => {
  const { admin, anonymous } = await startWorld();
  const text = async (query) => (await anonymous.get(`/guides/home${query}`)).bodyMarkdown;
  expect(await outcome(anonymous.send("GET", "/guides/home"))).toBe("404 not_found");
  await admin.send("PUT", "/guides/home", { bodyMarkdown: "Việt", locale: "vi" });
  expect(await outcome(anonymous.send("GET", "/guides/home?locale=en"))).toBe("404 not_found");
  await admin.send("PUT", "/guides/home", { bodyMarkdown: "All" });
  expect([await text("?locale=vi"), await text("?locale=en"), await text("")]).toEqual([
    "Việt",
    "All",
    "All",
  ]);
  await admin.delete("/guides/home?locale=vi");
  expect(await text("?locale=vi")).toBe("All");
});

test("the web help shows bundled guides, and an admin's HTML and script links stay text", async () => {
  const { admin, server } = await startWorld();
  const html = async (path) => (await page(server, path, { "Accept-Language": "vi" })).text();
  const title = bundledGuide("sign-in", "vi").split("\n")[0].slice(2);
  expect(await html("/help/sign-in")).toContain(`<h1>${title}</h1>`);
  expect((await page(server, "/help/")).headers.get("location")).toBe("/help");
  expect((await page(server, "/help/nothing")).status).toBe(404);

  const bodyMarkdown =
    "# <script>x</script>\n\n**Bold** [a](javascript:alert(1)) <img src=x onerror=y> ![b](https://x.test/b.png)";
  await admin.send("PUT", "/guides/home", { bodyMarkdown });
  expect(await html("/help/home")).toContain("<strong>Bold</strong>");
  expect((await html("/help/home")) + (await html("/help"))).not.toMatch(
    /<script|<img|href="javascript/,
  );
});
