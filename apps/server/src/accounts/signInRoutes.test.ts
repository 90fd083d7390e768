import { expect, test } from "bun:test";
import { DAY_MS } from "@nhip/shared/days";
import { clientOf, outcome } from "../testing/client";
import { PASSWORD, START, startWorld } from "../testing/world";
import { deviceOf } from "./devices";

const errorOf = async (client) => (await client.send("GET", "/me")).body.error;

test("a user lists and ends their own sign-ins, and nobody else's", async () => {
  const { admin, anonymous, server, clock, join } = await startWorld();
  const staff = await join("staff");
  const signIn = { login: staff.email, password: PASSWORD };
  const { body } = await anonymous.send("POST", "/auth/sign-in", signIn, {
    "User-Agent": "okhttp/4.12.0",
  });
  const phone = clientOf(server.fetch, body.token);
  clock.now += DAY_MS / 4;
  await phone.get("/me");
  clock.now += 1000;

  const { items } = await staff.get("/sign-ins");
  expect(items).toMatchObject([
    { current: true, lastUsedAt: new Date(clock.now).toISOString() },
    {
      current: false,
      lastUsedAt: new Date(START + DAY_MS / 4).toISOString(),
      device: "Android · Nhịp",
    },
  ]);
  const end = (who) => outcome(who.send("DELETE", `/sign-ins/${items[1].id}`));
  expect([await end(admin), await end(staff), await end(staff)]).toEqual([
    "404 not_found",
    "204",
    "404 not_found",
  ]);
  expect(await errorOf(phone)).toMatchObject({ code: "unauthorized", revoked: true });
  expect((await staff.get("/sign-ins")).items).toHaveLength(1);
});

test("a sign-in that has lapsed is not listed, and is not said to be revoked", async () => {
  const { admin, clock, signIn } = await startWorld();
  clock.now += 91 * DAY_MS;
  expect((await (await signIn(admin.email)).get("/sign-ins")).items).toHaveLength(1);
  expect(await errorOf(admin)).toEqual({ code: "unauthorized", message: expect.any(String) });
});

test("only a member's admin signs them out everywhere, and they can sign in again", async () => {
  const { admin, join, memberId, signIn, addCompany } = await startWorld();
  const [staff, manager] = [await join("staff"), await join("manager")];
  const outsider = await join("admin", await addCompany("Other"));
  const laptop = await signIn(staff.email);
  const path = `/members/${await memberId(staff)}/sign-ins`;
  const end = (who) => outcome(who.send("DELETE", path));
  expect([await end(manager), await end(outsider), await end(admin)]).toEqual([
    "403 forbidden",
    "404 not_found",
    "204",
  ]);
  for (const device of [staff, laptop]) expect((await errorOf(device)).revoked).toBe(true);
  await (await signIn(staff.email)).get("/me");
});

test("a removed member's reset link does not work when they rejoin", async () => {
  const { admin, anonymous, companyId, join, memberId } = await startWorld();
  const staff = await join("staff");
  const id = await memberId(staff);
  const { code } = await admin.post(`/members/${id}/reset-link`);
  await admin.delete(`/members/${id}`);
  await join("staff", companyId, staff.email);
  const reset = anonymous.send("POST", "/auth/accept", { code, password: "someone else's" });
  expect(await outcome(reset)).toBe("403 invalid_code code");
});

test.each([
  ["Nhip/1 CFNetwork/3826.500.111 Darwin/24.4.0", "iPhone · Nhịp"],
  [
    "Mozilla/5.0 (Windows NT 10.0) AppleWebKit/537.36 Chrome/140.0 Safari/537.36 Edg/140.0",
    "Windows · Edge",
  ],
  [
    "Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 Chrome/140.0 Mobile Safari/537.36",
    "Android · Chrome",
  ],
  ["curl/8.5.0", null],
])("%s is %s", (userAgent, device) => expect(deviceOf(userAgent)).toBe(device));
