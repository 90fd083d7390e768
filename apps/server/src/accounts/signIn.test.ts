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

/** Signs the admin in from an address, and gives the status. */
async function signInFrom({ server }, address, password = PASSWORD) {
  const anyone = clientOf((request) => server.fetch(request, { peerAddress: () => address }));
  return (await anyone.send("POST", "/auth/sign-in", { login: SETUP.email, password })).status;
}

async function guessFrom(world, addressOf, count) {
  const statuses = [];
  for (let n = 0; n < count; n++) statuses.push(await signInFrom(world, addressOf(n), "wrong"));
  return statuses.filter((status) => status === 401).length;
}

test("a stranger's guesses stop only the stranger, whose IPv6 network is one address", async () => {
  const world = await startWorld();
  expect(await guessFrom(world, () => "::ffff:203.0.113.9", 60)).toBe(10);
  expect(await guessFrom(world, (n) => `2001:db8::${n + 1}`, 60)).toBe(10);
  expect(await signInFrom(world, "::ffff:198.51.100.1")).toBe(200);
  expect(await signInFrom(world, "203.0.113.9")).toBe(429);
});

test("guesses from many addresses are limited together, and spare the owner's own", async () => {
  const world = await startWorld();
  await signInFrom(world, "198.51.100.1");
  world.clock.now += 30 * DAY;
  expect(await guessFrom(world, (n) => `203.0.113.${n}`, 60)).toBe(50);
  expect(await signInFrom(world, "198.51.100.2")).toBe(429);
  expect(await signInFrom(world, "198.51.100.1")).toBe(200);
  expect(await guessFrom(world, () => "198.51.100.1", 20)).toBe(10);
});

test("a reset link lifts the wait where it is used", async () => {
  const world = await startWorld();
  await guessFrom(world, () => "", 10);
  await guessFrom(world, (n) => `203.0.113.${n}`, 50);
  const memberId = await world.memberId(world.admin);
  const { code } = await world.admin.post(`/members/${memberId}/reset-link`);
  await world.anonymous.post("/auth/accept", { code, password: "a new password" });
  expect(await signInFrom(world, "", "a new password")).toBe(200);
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
