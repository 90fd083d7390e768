import { expect, test } from "bun:test";
import { outcome } from "../testing/client";
import { PASSWORD, startWorld } from "../testing/world";

const PNG =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";

test("only admins change members, and another company's are not found", async () => {
  const world = await startWorld();
  const child = await world.addCompany("Child");
  const path = `/members/${await world.memberId(await world.join("staff"))}`;
  const [manager, childAdmin] = [await world.join("manager"), await world.join("admin", child)];
  for (const [method, suffix] of [
    ["PATCH", ""],
    ["DELETE", ""],
    ["POST", "/reset-link"],
  ]) {
    expect(await outcome(manager.send(method, path + suffix, {}))).toBe("403 forbidden");
    expect(await outcome(childAdmin.send(method, path + suffix, {}))).toBe("404 not_found");
  }
  const add = (who, parentGroupId) =>
    outcome(who.send("POST", "/companies", { name: "X", parentGroupId }));
  expect(await add(manager, world.companyId)).toBe("403 forbidden");
  expect(await add(childAdmin, child)).toBe("403 forbidden");
  expect(await add(world.admin, child)).toBe("400 invalid parentGroupId");
});

test("the last admin cannot be removed, demoted or deleted, even by two at once", async () => {
  const { admin, join, memberId } = await startWorld();
  const path = `/members/${await memberId(admin)}`;
  expect(await outcome(admin.send("DELETE", path))).toBe("409 last_admin");
  expect(await outcome(admin.send("PATCH", path, { role: "staff" }))).toBe("409 last_admin");
  expect(await outcome(admin.send("DELETE", "/me"))).toBe("409 last_admin");

  const second = await join("admin");
  const secondPath = `/members/${await memberId(second)}`;
  const raced = await Promise.all([
    outcome(admin.send("PATCH", secondPath, { role: "staff" })),
    outcome(second.send("PATCH", path, { role: "staff" })),
  ]);
  expect(raced.sort()).toEqual(["200", "403 forbidden"]);
});

test("removal ends access at once, hands over open tasks and keeps the sign-in", async () => {
  const { admin, companyId, join, memberId, addTask } = await startWorld();
  const [leaver, heir] = [await join("staff"), await join("staff")];
  const open = await addTask(leaver);
  const done = await addTask(leaver, { status: "done" });

  await admin.delete(`/members/${await memberId(leaver)}?reassignTo=${heir.id}`);
  expect((await heir.get(`/tasks/${open.id}`)).assignedById).toBe(admin.id);
  expect((await admin.get(`/tasks/${done.id}`)).assigneeId).toBe(leaver.id);
  expect(await outcome(leaver.send("GET", `/tasks/${done.id}`))).toBe("404 not_found");
  expect(await outcome(leaver.send("GET", `/sync?companyId=${companyId}`))).toBe("403 forbidden");
  expect(await leaver.get("/me")).toMatchObject({
    memberships: [],
    companies: [],
    formerMembers: [],
  });
  expect((await admin.get("/me")).formerMembers).toEqual([
    { companyId, userId: leaver.id, name: "staff" },
  ]);
  await expect(addTask(admin, { assigneeId: leaver.id })).rejects.toThrow("assigneeId");
  await admin.patch(`/tasks/${done.id}`, { title: "Still editable" });
});

test("deleting a team takes its members out of it", async () => {
  const { admin, companyId, memberId } = await startWorld();
  const team = await admin.post("/teams", { companyId, name: "Kế toán" });
  const member = await admin.patch(`/members/${await memberId(admin)}`, { teamId: team.id });
  expect(member).toMatchObject({ role: "admin", teamId: team.id });
  await admin.delete(`/teams/${team.id}`);
  expect((await admin.get("/me")).memberships).toEqual([
    { companyId, role: "admin", teamId: null },
  ]);
});

test("replacing a login needs the password, and it must be free", async () => {
  const { admin, join, signIn } = await startWorld();
  const staff = await join("staff");
  const change = (body) => outcome(staff.send("PATCH", "/me", body));
  expect(await change({ name: "Lan", phone: "0912 345 678", email: staff.email })).toBe("200");
  expect(await change({ email: "new@example.test" })).toBe("400 invalid password");
  expect(await change({ email: admin.email, password: PASSWORD })).toBe("409 conflict email");
  expect(await change({ email: null, phone: null, password: PASSWORD })).toBe("400 invalid email");
  expect(await change({ email: "New@example.test", password: PASSWORD })).toBe("200");
  expect((await (await signIn("new@example.test")).get("/me")).user.name).toBe("Lan");
});

test("a deleted account leaves its tasks but not its name, avatar or login", async () => {
  const { admin, anonymous, join, signIn, addTask } = await startWorld();
  const staff = await join("staff");
  const task = await addTask(staff);
  const { avatarUrl } = (await staff.send("PUT", "/me/avatar", { image: PNG })).body.user;
  await staff.delete("/me");
  expect(await outcome(staff.send("GET", "/me"))).toBe("401 unauthorized");
  await expect(signIn(staff.email)).rejects.toThrow("401");
  expect(await outcome(anonymous.send("GET", avatarUrl.slice(4)))).toBe("404 not_found");
  expect((await admin.get(`/tasks/${task.id}/history`)).items[0].userName).toBe("");
});

test("an avatar is a real image, stored as its pixels alone", async () => {
  const { admin, anonymous } = await startWorld();
  const upload = (bytes) =>
    admin.send("PUT", "/me/avatar", {
      image: `data:image/png;base64,${Buffer.from(bytes).toString("base64")}`,
    });
  const png = Buffer.from(PNG.split(",")[1], "base64");

  const { avatarUrl } = (await upload(Buffer.concat([png, Buffer.from("<script>")]))).body.user;
  const served = await anonymous.send("GET", avatarUrl.slice(4));
  expect(served.headers.get("content-type")).toBe("image/webp");
  expect(Buffer.from(served.body).includes("ALPH")).toBe(true);
  expect(Buffer.from(served.body).includes("<script>")).toBe(false);

  const photo = (await upload(await new Bun.Image(png).jpeg().bytes())).body.user;
  const opaque = await anonymous.send("GET", photo.avatarUrl.slice(4));
  expect(opaque.headers.get("content-type")).toBe("image/jpeg");

  const clear = (await upload(await new Bun.Image(png).webp().bytes())).body.user;
  const kept = await anonymous.send("GET", clear.avatarUrl.slice(4));
  expect(kept.headers.get("content-type")).toBe("image/webp");
  expect(Buffer.from(kept.body).includes("ALPH")).toBe(true);

  expect(await outcome(upload("<svg onload=alert(1)>"))).toBe("400 invalid image");
  expect(await outcome(upload(png.subarray(0, 40)))).toBe("400 invalid image");
  expect(await outcome(upload(await new Bun.Image(png).resize(2100, 2100).png().bytes()))).toBe(
    "400 invalid image",
  );
  expect(await outcome(upload(Buffer.alloc(600_000)))).toBe("413 too_large image");
});

test("a member company with no time zone takes its parent's", async () => {
  const { admin, companyId } = await startWorld();
  await admin.patch(`/companies/${companyId}`, { timeZone: "Asia/Tokyo" });
  const body = { name: "Branch", parentGroupId: companyId, timeZone: null };
  expect((await admin.post("/companies", body)).timeZone).toBe("Asia/Tokyo");
});
