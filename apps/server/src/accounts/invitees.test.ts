import { expect, test } from "bun:test";
import { clientOf, outcome } from "../testing/client";
import { scratchSqlite } from "../testing/scratch";
import { PASSWORD, START, startServer, startWorld } from "../testing/world";

const lan = { name: "Lan", email: "lan@example.test", role: "staff" };

async function inviting() {
  const world = await startWorld();
  const { admin, anonymous, companyId, server } = world;
  const accept = (code, password = PASSWORD) =>
    anonymous.send("POST", "/auth/accept", { code, password });
  return {
    ...world,
    accept,
    enter: async (code) => clientOf(server.fetch, (await accept(code)).body.token),
    invite: (fields = {}, who = admin) =>
      who.post("/invitations", { companyId, ...lan, ...fields }),
    list: (type, id = companyId) => admin.all(`/${type}?companyId=${id}`),
  };
}

test("an invited person has work, a team and a directory entry before joining", async () => {
  const { admin, companyId, invite, list, addTask, enter, signIn } = await inviting();
  const team = await admin.post("/teams", { companyId, name: "Kế toán" });
  const { userId, code } = await invite({ teamId: team.id, phone: "0912345678" });
  const task = await addTask(admin, { assigneeId: userId });
  expect((await list("members"))[1]).toMatchObject({
    userId,
    joined: false,
    teamId: team.id,
    loginHint: "…678",
  });
  expect(await list("directory-entries")).toMatchObject([{ name: "Lan", phone: "0912 345 678" }]);
  await expect(signIn(lan.email)).rejects.toThrow("401");

  const joined = await enter(code);
  expect((await joined.get(`/tasks/${task.id}`)).assigneeId).toBe(userId);
  expect((await joined.get("/me")).memberships).toEqual([
    { companyId, role: "staff", teamId: team.id },
  ]);
  expect((await list("members"))[1].joined).toBe(true);
  expect(await list("invitations")).toEqual([]);
  await joined.delete("/me");
  expect(await list("directory-entries")).toEqual([]);
});

test("an existing account gets nothing, and shows nothing, until it accepts", async () => {
  const { admin, companyId, addCompany, join, invite, list, addTask } = await inviting();
  const outsider = await join("staff", await addCompany("Child"));
  await invite({ email: outsider.email, role: "admin" });
  const task = await addTask(admin, { assigneeId: outsider.id });
  expect((await list("members"))[1].name).toBe("Lan");
  expect(await outcome(outsider.send("GET", `/tasks/${task.id}`))).toBe("404 not_found");
  expect(await outcome(outsider.send("GET", `/sync?companyId=${companyId}`))).toBe("403 forbidden");
  expect(await outcome(outsider.send("GET", `/tasks?companyId=${companyId}`))).toBe(
    "403 forbidden",
  );
  expect(await outcome(admin.send("DELETE", "/me"))).toBe("409 last_admin");
});

test("a second invitation replaces the first, and a member cannot be invited", async () => {
  const { admin, companyId, invite, list, accept, enter } = await inviting();
  const [first, second] = [await invite(), await invite({ role: "manager" })];
  expect(second.userId).toBe(first.userId);
  expect(await list("invitations")).toMatchObject([{ role: "manager", userId: first.userId }]);
  expect(await list("directory-entries")).toHaveLength(1);
  expect(await outcome(accept(first.code))).toStartWith("403");
  expect((await (await enter(second.code)).get("/me")).memberships[0].role).toBe("manager");
  expect(await outcome(admin.send("POST", "/invitations", { companyId, ...lan }))).toBe(
    "409 conflict email",
  );
});

test("a dead link is not listed, and new links all work until one is used", async () => {
  const { admin, join, changeMember, invite, list, accept, memberId } = await inviting();
  const other = await join("admin");
  const { userId } = await invite({}, other);
  await changeMember(other, { role: "staff" });
  expect(await list("invitations")).toEqual([]);

  const path = `/members/${await memberId({ id: userId })}`;
  expect(await admin.patch(path, { role: "sales" })).toMatchObject({
    role: "sales",
    joined: false,
  });
  const links = [
    await admin.post(`${path}/invitation-link`),
    await admin.post(`${path}/invitation-link`),
  ];
  expect(await list("invitations")).toHaveLength(1);
  expect(await outcome(accept(links[0].code))).toBe("200");
  expect(await outcome(accept(links[1].code))).toStartWith("403");
  expect(await outcome(admin.send("POST", `${path}/invitation-link`))).toBe("409 conflict");
  expect(
    await outcome(
      other.send("GET", `/member-logins?companyId=${(await list("members"))[0].companyId}`),
    ),
  ).toBe("403 forbidden");
});

test("withdrawing hands over the work, and frees the login", async () => {
  const { admin, invite, list, addTask, accept, memberId } = await inviting();
  const { userId, code } = await invite({ phone: "0912345678" });
  const task = await addTask(admin, { assigneeId: userId });
  await admin.delete(`/members/${await memberId({ id: userId })}?reassignTo=${admin.id}`);
  expect((await admin.get(`/tasks/${task.id}`)).assigneeId).toBe(admin.id);
  expect(await outcome(accept(code))).toStartWith("403");
  expect(await list("directory-entries")).toEqual([]);
  await admin.patch("/me", { phone: "0912345678" });
});

test("a rehired person who forgot their password gets in by a reset link", async () => {
  const { admin, addCompany, join, invite, list, accept, memberId, signIn } = await inviting();
  const leaver = await join("staff");
  const path = `/members/${await memberId(leaver)}`;
  await admin.delete(path);

  const child = await addCompany("Child");
  const childAdmin = await join("admin", child);
  await invite({ companyId: child, email: leaver.email }, childAdmin);
  const theirs = (await list("members", child)).find(({ userId }) => userId === leaver.id);
  expect(await outcome(childAdmin.send("POST", `/members/${theirs.id}/reset-link`))).toBe(
    "403 forbidden",
  );

  await invite({ email: leaver.email, role: "sales" });
  const { code } = await admin.post(`${path}/reset-link`);
  expect(await outcome(accept(code, "a new password"))).toBe("200");
  const { memberships } = await (await signIn(leaver.email, "a new password")).get("/me");
  expect(memberships).toMatchObject([{ role: "sales" }]);
});

test("a company's name is used once, and only an empty company can be deleted", async () => {
  const { admin, companyId, addCompany, addTask, join } = await inviting();
  const [empty, busy, staffed] = [
    await addCompany("Hòa Bình"),
    await addCompany("B"),
    await addCompany("C"),
  ];
  await expect(addCompany("hoà  bình")).rejects.toThrow("409");
  await addTask(admin, { companyId: busy });
  await join("staff", staffed);
  for (const id of [busy, staffed])
    expect(await outcome(admin.send("DELETE", `/companies/${id}`))).toBe("409 in_use");
  expect(await outcome(admin.send("DELETE", `/companies/${companyId}`))).toBe("403 forbidden");
  await admin.delete(`/companies/${empty}`);
  expect((await admin.get("/me")).companies).toHaveLength(3);
  await admin.patch("/me", { name: "Renamed" });
  await addCompany("Hòa Bình");
});

test("invitations that were open in format 1 still work", async () => {
  const codes = {
    lan: "HPSdfb9smmJcm1Uh3Jh_1hnvURovdHTS",
    hung: "uS19lONbvZdZJEtCyE45ZW7Hnqrg_ejF",
    member: "9fhuQdnQANB1aioO2TgepKSsPNyI2Cjk",
  };
  const database = scratchSqlite();
  const fixture = Bun.file(`${import.meta.dir}/fixtures/v1-invitations.sqlite.gz`);
  await Bun.write(database, Bun.gunzipSync(await fixture.bytes()));
  const { fetch } = await startServer({ database, now: () => START });
  const enter = async (path, body) =>
    clientOf(fetch, (await clientOf(fetch).post(path, { password: PASSWORD, ...body })).token);
  const admin = await enter("/auth/sign-in", { login: "admin@example.test" });
  const companyId = (await admin.get("/me")).companies[0].id;
  const open = await admin.all(`/invitations?companyId=${companyId}`);
  expect(open.map(({ name }) => name).sort()).toEqual(["Hùng", "Lan"]);

  const { user, memberships } = await (await enter("/auth/accept", { code: codes.lan })).get("/me");
  expect(user).toMatchObject({ name: "Lan", phone: "+84905550101" });
  expect(memberships).toEqual([{ companyId, role: "manager", teamId: expect.any(String) }]);
  await expect(
    enter("/auth/accept", { code: codes.hung, password: "not his own" }),
  ).rejects.toThrow("wrong_password");
  expect(
    (await (await enter("/auth/accept", { code: codes.hung })).get("/me")).memberships,
  ).toHaveLength(2);
  await expect(enter("/auth/accept", { code: codes.member })).rejects.toThrow("invalid_code");
});
