import { expect, test } from "bun:test";
import { clientOf, outcome } from "../testing/client";
import { PASSWORD, SETUP, startServer, startWorld } from "../testing/world";

const DAY = 86_400_000;

test("set-up needs its code and works once, even when raced", async () => {
  const anyone = clientOf((await startServer()).fetch);
  expect((await anyone.get("/health")).needsSetup).toBe(true);
  expect(await outcome(anyone.send("POST", "/setup", { ...SETUP, code: "guess" }))).toBe(
    "403 invalid_code code",
  );
  expect(await outcome(anyone.send("POST", "/setup", { ...SETUP, password: "short" }))).toBe(
    "400 invalid password",
  );
  const raced = await Promise.all([1, 2, 3].map(() => anyone.send("POST", "/setup", SETUP)));
  expect(raced.map(({ status }) => status).sort()).toEqual([201, 403, 403]);
  expect((await anyone.get("/health")).needsSetup).toBe(false);
});

test("a phone number, an email and a password are the same however they are typed", async () => {
  const { admin, anonymous, companyId, signIn } = await startWorld();
  const invitation = { companyId, name: "Lan", phone: "0912 345 678", role: "staff" };
  const { code } = await admin.post("/invitations", invitation);
  await anonymous.post("/auth/accept", { code, password: PASSWORD.normalize("NFD") });
  for (const login of ["0912345678", "+84 912 345 678", " 0912.345.678 ", "(+84) 912 345 678"]) {
    expect((await (await signIn(login)).get("/me")).user.phone).toBe("+84912345678");
  }
  expect((await (await signIn(" ADMIN@Example.test\u200b")).get("/me")).user.id).toBe(admin.id);
});

test("attempts are limited, and say nothing of who has an account", async () => {
  const { anonymous, clock, signIn } = await startWorld();
  const guess = (login) =>
    Promise.all(
      Array.from({ length: 14 }, async () => {
        const reply = await anonymous.send("POST", "/auth/sign-in", { login, password: "wrong" });
        return JSON.stringify([reply.status, reply.body]);
      }),
    );
  const known = (await guess(SETUP.email)).sort();
  expect((await guess("nobody@example.test")).sort()).toEqual(known);
  expect(known.filter((reply) => reply.startsWith("[401"))).toHaveLength(10);
  expect(known.filter((reply) => reply.startsWith("[429"))).toHaveLength(4);
  await expect(signIn(SETUP.email)).rejects.toThrow("429");
  clock.now += 15 * 60_000 + 1;
  await signIn(SETUP.email);
});

test("one address cannot try a password on every login", async () => {
  const { anonymous } = await startWorld();
  const guess = (index) =>
    outcome(anonymous.send("POST", "/auth/sign-in", { login: `${index}@x.test`, password: "123" }));
  await Promise.all(Array.from({ length: 200 }, (_, index) => guess(index)));
  expect(await guess(200)).toBe("429 rate_limited");
});

test("a token lasts while it is used, and ends when unused or signed out", async () => {
  const { admin, clock, signIn } = await startWorld();
  const idle = await signIn(SETUP.email);
  for (let month = 0; month < 4; month++) {
    clock.now += 30 * DAY;
    await admin.get("/me");
  }
  expect(await outcome(idle.send("GET", "/me"))).toBe("401 unauthorized");
  await admin.post("/auth/sign-out");
  expect(await outcome(admin.send("GET", "/me"))).toBe("401 unauthorized");
});

test("changing the password needs the current one and ends the other sign-ins", async () => {
  const { admin, signIn } = await startWorld();
  const other = await signIn(SETUP.email);
  const change = (current) =>
    admin.send("POST", "/auth/password", { current, password: "a new password" });
  expect(await outcome(change("wrong"))).toBe("403 wrong_password current");
  expect(await outcome(change(PASSWORD))).toBe("200");
  await admin.get("/me");
  expect(await outcome(other.send("GET", "/me"))).toBe("401 unauthorized");
  await expect(signIn(SETUP.email)).rejects.toThrow("401");
  await signIn(SETUP.email, "a new password");
});
