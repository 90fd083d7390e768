import { expect, test } from "bun:test";
import { pino } from "pino";
import { execute } from "../db/migrations";
import { outcome } from "../testing/client";
import { PASSWORD, startWorld } from "../testing/world";

test("bodies that are broken, huge, deep or long are refused", async () => {
  const { admin } = await startWorld();
  const send = (body, headers) => outcome(admin.send("POST", "/tasks", body, headers));
  expect(await send('{"title": ')).toBe("400 invalid body");
  expect(await send("null")).toBe("400 invalid");
  const huge = JSON.stringify({ title: "x".repeat(1_100_000) });
  expect(await send(huge)).toBe("413 too_large");
  expect(await send(huge, { "Content-Length": String(huge.length) })).toBe("413 too_large");
  expect(await send(`{"a":${"[".repeat(200_000)}${"]".repeat(200_000)}}`)).toStartWith(
    "400 invalid",
  );
  expect(await send({ participantIds: Array(100_000).fill(1) })).toBe("400 invalid participantIds");
});

test("bad queries and unknown routes get the same kind of error", async () => {
  const { admin, companyId } = await startWorld();
  const get = (path) => outcome(admin.send("GET", path));
  expect(await get("/tasks")).toBe("400 invalid companyId");
  for (const bad of [
    "limit=5001",
    "limit=ten",
    "cursor=x",
    "status=open",
    "from=2027-13-01",
    "overdue=1",
  ]) {
    expect(await get(`/tasks?companyId=${companyId}&${bad}`)).toBe(
      `400 invalid ${bad.split("=")[0]}`,
    );
  }
  for (const path of ["/tasks/nonsense", "/tasks/%00", "/nothing"])
    expect(await get(path)).toBe("404 not_found");
});

test("the rate limit is per user, and says when to come back", async () => {
  const { admin, join, clock } = await startWorld({ rateLimit: 5 });
  const staff = await join("staff");
  clock.now += 60_000;
  for (let request = 0; request < 5; request++) await admin.get("/me");
  const refused = await admin.send("GET", "/me");
  expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, "60"]);
  expect((await staff.send("GET", "/me")).headers.has("retry-after")).toBe(false);
  clock.now += 60_000;
  await admin.get("/me");
});

test("replies carry security headers and are not cached", async () => {
  const { admin, anonymous } = await startWorld();
  for (const { headers } of [await admin.send("GET", "/me"), await anonymous.send("GET", "/me")]) {
    expect(Object.fromEntries(headers)).toMatchObject({
      "x-content-type-options": "nosniff",
      "x-frame-options": "DENY",
      "cache-control": "no-store",
    });
  }
});

test("a failure is logged without the token or what was written", async () => {
  const lines = [];
  const log = pino({}, { write: (line) => lines.push(line) });
  const { admin, server, addTask } = await startWorld({ log });
  await execute(server.services.db, "drop table readers");
  await expect(addTask(admin, { title: "Lương tháng 13" })).rejects.toThrow("500");
  expect(lines).toHaveLength(1);
  for (const secret of [admin.token, admin.email, PASSWORD, "Lương"])
    expect(lines[0]).not.toContain(secret);
});

test("OpenAPI describes each route from its schemas", async () => {
  const { paths } = await (await startWorld()).anonymous.get("/openapi.json");
  const { schema } = paths["/tasks"].post.requestBody.content["application/json"];
  expect(schema.required).toEqual(["companyId", "title"]);
  expect(schema.properties.title.maxLength).toBe(200);
  expect(paths["/health"].get.security).toEqual([]);
});
