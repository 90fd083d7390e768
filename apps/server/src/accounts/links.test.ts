import { expect, test } from "bun:test";
import { outcome } from "../testing/client";
import { PASSWORD, startWorld } from "../testing/world";

const lan = { name: "Lan", email: "lan@example.test", role: "staff" };
const accept = (world, code, password = PASSWORD) =>
  outcome(world.anonymous.send("POST", "/auth/accept", { code, password }));

test("an invitation names its company, carries the server's address and works once", async () => {
  const world = await startWorld();
  const { code, url } = await world.admin.post("/invitations", {
    companyId: world.companyId,
    ...lan,
  });
  expect(url).toBe(`http://nhip.test/accept?code=${code}`);
  expect(await world.anonymous.post("/auth/code", { code })).toEqual({
    kind: "invitation",
    name: "Lan",
    login: lan.email,
    companyName: "Parent",
    needsCurrentPassword: false,
  });
  const raced = await Promise.all([accept(world, code), accept(world, code)]);
  expect(raced.sort()).toEqual(["200", "403 invalid_code code"]);
});

test("an invitation ends when it expires, is withdrawn, or its issuer loses the right", async () => {
  const world = await startWorld({ publicUrl: "https://nhip.example" });
  const { admin, companyId } = world;
  const invite = (who = admin) => who.post("/invitations", { companyId, ...lan });

  const withdrawn = await invite();
  expect(withdrawn.url).toStartWith("https://nhip.example/accept");
  const [open] = await admin.all(`/invitations?companyId=${companyId}`);
  await admin.delete(`/invitations/${open.id}`);
  expect(await accept(world, withdrawn.code)).toStartWith("403");

  const second = await world.join("admin");
  const orphaned = await invite(second);
  await admin.patch(`/members/${await world.memberId(second)}`, { role: "manager" });
  expect(await accept(world, orphaned.code)).toStartWith("403");

  const expired = await invite();
  world.clock.now += 7 * 86_400_000;
  expect(await accept(world, expired.code)).toStartWith("403");
});

test("inviting an existing login needs its password and never changes it", async () => {
  const world = await startWorld();
  const child = await world.addCompany("Child");
  const childAdmin = await world.join("admin", child);
  const invitation = { ...lan, companyId: child, email: world.admin.email };
  const { code } = await childAdmin.post("/invitations", invitation);
  expect((await world.anonymous.post("/auth/code", { code })).needsCurrentPassword).toBe(true);
  expect(await accept(world, code, "someone else's")).toBe("403 wrong_password password");
  expect((await world.admin.get("/me")).memberships).toHaveLength(1);
  expect(await accept(world, code)).toBe("200");
  expect((await world.admin.get("/me")).memberships).toHaveLength(2);
});

test("a reset link sets the password once and ends every sign-in", async () => {
  const world = await startWorld();
  const staff = await world.join("staff");
  const { code } = await world.admin.post(`/members/${await world.memberId(staff)}/reset-link`);
  expect((await world.anonymous.post("/auth/code", { code })).kind).toBe("reset");
  expect(await accept(world, code, "a new password")).toBe("200");
  expect(await accept(world, code, "another password")).toStartWith("403");
  expect(await outcome(staff.send("GET", "/me"))).toBe("401 unauthorized");
  await world.signIn(staff.email, "a new password");
});

test("an admin resets only people all of whose companies they administer, then and later", async () => {
  const world = await startWorld();
  const child = await world.addCompany("Child");
  const childAdmin = await world.join("admin", child);
  const staff = await world.join("staff", child);
  const path = `/members/${await world.memberId(staff, child)}/reset-link`;
  const { code } = await childAdmin.post(path);
  await world.join("manager", world.companyId, staff.email);
  expect(await accept(world, code, "taken over")).toStartWith("403");
  expect(await outcome(childAdmin.send("POST", path))).toBe("403 forbidden");
});
