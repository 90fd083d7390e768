import { expect, test } from "bun:test";
import { clientOf, outcome } from "../testing/client";
import { PASSWORD, startWorld } from "../testing/world";

/** Pulls as a phone does, and gives the texts of the tasks and comments that it then holds. */
function phoneOf(who, companyId) {
  const held = new Map();
  let cursor;
  return async () => {
    for (let page = { more: true }; page.more;) {
      page = await who.get(
        `/sync?companyId=${companyId}&limit=2${cursor ? `&cursor=${cursor}` : ""}`,
      );
      if (page.reset) held.clear();
      for (const { type, id, record } of page.changes) {
        if (type === "tasks" || type === "comments") held.set(id, record?.title ?? record?.text);
      }
      cursor = page.cursor;
    }
    return [...held.values()].filter(Boolean).sort();
  };
}

test("a head's phone follows a task, a member and the head in and out of the team", async () => {
  const { admin, companyId, join, addTask, addDepartment, changeMember } = await startWorld();
  const { teamId, head, member } = await addDepartment();
  const outsider = await join("staff");
  const pull = phoneOf(head, companyId);
  const task = await addTask(admin, { title: "A", assigneeId: member.id });
  await admin.post("/comments", { companyId, taskId: task.id, text: "a" });
  await addTask(outsider, { title: "B" });
  const change = (changes) => admin.patch(`/tasks/${task.id}`, changes);

  for (const [step, held] of [
    [() => {}, "Aa"],
    [() => change({ assigneeId: outsider.id, participantIds: [member.id] }), ""],
    [() => change({ assigneeId: member.id, participantIds: [outsider.id, head.id] }), "Aa"],
    [() => change({ participantIds: [] }), "Aa"],
    [() => changeMember(outsider, { teamId }), "ABa"],
    [() => changeMember(member, { teamId: null }), "B"],
    [() => changeMember(head, { teamId: null }), ""],
    [() => changeMember(head, { scope: "company" }), "ABa"],
    [() => changeMember(head, { scope: "team", teamId }), "B"],
    [() => change({ assigneeId: outsider.id }), "ABa"],
    [() => admin.delete(`/tasks/${task.id}`), "B"],
    [() => admin.delete(`/teams/${teamId}`), ""],
  ]) {
    await step();
    expect([String(step), (await pull()).join("")]).toEqual([String(step), held]);
    expect((await phoneOf(head, companyId)()).join("")).toBe(held);
    const listed = await head.all(`/tasks?companyId=${companyId}&sort=due`);
    expect(listed.map(({ title }) => title).join("")).toBe(held.replace("a", ""));
  }
});

test("a head who was away for thousands of changes catches up", async () => {
  const { admin, companyId, addTask, addDepartment } = await startWorld();
  const { head, member } = await addDepartment();
  const pull = phoneOf(head, companyId);
  await pull();
  const items = Array.from({ length: 400 }, () => ({ companyId, title: "Other" }));
  for (const title of ["A", "B", "C"]) {
    await admin.post("/tasks/batch", { items });
    await addTask(admin, { title, assigneeId: member.id });
  }
  expect(await pull()).toEqual(["A", "B", "C"]);
});

test("a head assigns within the team, and is staff for the rest", async () => {
  const { admin, companyId, join, addTask, addDepartment } = await startWorld();
  const { head, member } = await addDepartment();
  const outsider = await join("sales");
  const { id } = await addTask(head, { assigneeId: member.id });
  const directors = await addTask(admin, { participantIds: [head.id] });
  const prospect = await head.post("/prospect-companies", { companyId, name: "P" });
  for (const request of [
    ["POST", "/tasks", { companyId, title: "T", assigneeId: outsider.id }],
    ["PATCH", `/tasks/${id}`, { assigneeId: outsider.id }],
    ["PATCH", `/tasks/${directors.id}`, { title: "Mine" }],
    ["DELETE", `/tasks/${directors.id}`],
    ["PATCH", `/prospect-companies/${prospect.id}`, { ownerId: outsider.id }],
  ]) {
    expect(await outcome(head.send(...request))).toBe("403 forbidden");
  }
});

test("an invitation makes a head, who holds no role in a member company", async () => {
  const { admin, anonymous, server, companyId, addCompany, addDepartment } = await startWorld();
  const { teamId } = await addDepartment();
  const invited = {
    companyId,
    name: "H",
    email: "h@x.test",
    role: "manager",
    teamId,
    scope: "team",
  };
  const { code } = await admin.post("/invitations", invited);
  expect(await admin.all(`/invitations?companyId=${companyId}`)).toMatchObject([{ scope: "team" }]);
  const { token } = await anonymous.post("/auth/accept", { code, password: PASSWORD });
  const head = clientOf(server.fetch, token);
  const members = await head.all(`/members?companyId=${companyId}`);
  expect(members.map(({ scope }) => scope)).toEqual(["company", "team", "company", "team"]);
  const child = await addCompany("Child");
  expect(await outcome(head.send("GET", `/tasks?companyId=${child}`))).toBe("403 forbidden");
});

test("the report and the list go by team, and a head's report is their team's", async () => {
  const { admin, companyId, addTask, addDepartment } = await startWorld();
  const [ours, theirs] = [await addDepartment(), await addDepartment()];
  await addTask(admin, { assigneeId: ours.member.id, status: "done" });
  await addTask(admin, { assigneeId: ours.head.id });
  await addTask(admin, { assigneeId: theirs.member.id, participantIds: [ours.head.id] });
  await addTask(admin);
  const report = (who, filter = "") => who.get(`/reports/progress?companyId=${companyId}${filter}`);

  const { byTeam } = await report(admin);
  expect(byTeam).toMatchObject([
    { teamId: ours.teamId, todo: 1, done: 1, percent: 50 },
    { teamId: theirs.teamId, todo: 1, done: 0 },
    { teamId: null, todo: 1, done: 0 },
  ]);
  for (const { teamId, ...counts } of byTeam) {
    const filter = `&teamId=${teamId ?? "none"}`;
    expect((await report(admin, filter)).total).toEqual(counts);
    const listed = await admin.all(`/tasks?companyId=${companyId}${filter}`);
    expect(listed).toHaveLength(counts.todo + counts.done);
  }
  expect(await report(ours.head)).toEqual(await report(admin, `&teamId=${ours.teamId}`));
  expect((await report(ours.head, `&teamId=${theirs.teamId}`)).byPerson).toEqual([]);
});
