import { expect, test } from "bun:test";
import { DAY_MS } from "@nhip/shared/days";
import { forgetExpired } from "../housekeeping";
import { outcome } from "../testing/client";
import { startWorld } from "../testing/world";

async function cast() {
  const world = await startWorld();
  const people = {
    boss: world.admin,
    doer: await world.join("staff"),
    helper: await world.join("staff"),
    other: await world.join("manager"),
  };
  const seen = new Set();
  /** What each has been told since the last look, as "doer: assigned by boss". */
  async function news() {
    const lines = [];
    for (const [name, who] of Object.entries(people)) {
      for (const { id, kind, byId, count } of await who.all("/notices?limit=2")) {
        const by = Object.keys(people).find((key) => people[key].id === byId);
        if (!seen.has(id)) lines.push(`${name}: ${kind}${count > 1 ? ` ×${count}` : ""} by ${by}`);
        seen.add(id);
      }
    }
    return lines.join(", ");
  }
  const assign = (fields) =>
    world.addTask(people.boss, {
      assigneeId: people.doer.id,
      participantIds: [people.helper.id],
      ...fields,
    });
  return { ...world, ...people, news, assign };
}

test("each change tells the people that it concerns, once, and names who made it", async () => {
  const { boss, doer, helper, other, news, assign } = await cast();
  const { id } = await assign({ due: "2027-01-08" });
  expect(await news()).toBe("doer: assigned by boss, helper: added by boss");
  for (const [who, changes, told] of [
    [doer, { status: "doing", title: "Renamed" }, ""],
    [
      doer,
      { due: "2027-01-09", reason: "Mưa" },
      "boss: rescheduled by doer, helper: rescheduled by doer",
    ],
    [doer, { blockedReason: "Thiếu thép" }, "boss: blocked by doer"],
    [boss, { blockedReason: null }, "doer: unblocked by boss"],
    [doer, { status: "done" }, "boss: completed by doer"],
    [doer, { status: "done" }, ""],
    [
      boss,
      { status: "todo", due: "2027-01-10" },
      "doer: reopened by boss, helper: reopened by boss",
    ],
    [doer, { status: "cancelled" }, "boss: cancelled by doer, helper: cancelled by doer"],
    [
      boss,
      { status: "todo", needsReview: true, participantIds: [] },
      "doer: reopened by boss, helper: removed by boss",
    ],
    [doer, { requestedDue: "2027-01-12" }, "boss: time_requested by doer"],
    [boss, { requestedDue: null }, "doer: time_refused by boss"],
    [doer, { status: "done" }, "boss: submitted by doer"],
    [boss, { review: "returned", reason: "Thiếu ảnh" }, "doer: returned by boss"],
    [
      doer,
      { status: "done", participantIds: [helper.id] },
      "boss: submitted by doer, helper: added by doer",
    ],
    [other, { status: "done" }, "boss: accepted by other, doer: accepted by other"],
  ]) {
    await who.patch(`/tasks/${id}`, changes);
    expect([changes, await news()]).toEqual([changes, told]);
  }
});

test("a meeting's people hear of a skipped day and a new place", async () => {
  const { boss, news, assign } = await cast();
  const repeat = { every: "week", weekdays: [], until: null };
  const { id } = await assign({ calendarKind: "meeting", start: "2027-01-08", repeat });
  await news();
  await boss.patch(`/tasks/${id}`, { skips: { "2027-01-15": true } });
  expect(await news()).toBe("doer: skipped by boss, helper: skipped by boss");
  await boss.patch(`/tasks/${id}`, { location: "Tầng 3" });
  expect(await news()).toBe("doer: relocated by boss, helper: relocated by boss");
});

test("a batch, a phone's bulk change and a leaver's handover are each one notice", async () => {
  const { boss, doer, helper, companyId, memberId, news } = await cast();
  const draft = { companyId, title: "T", assigneeId: helper.id };
  const { items } = await boss.post("/tasks/batch", { items: [draft, draft, draft] });
  expect(await news()).toBe("helper: assigned ×3 by boss");
  const bulkId = crypto.randomUUID();
  for (const { id } of items) await boss.patch(`/tasks/${id}`, { assigneeId: doer.id, bulkId });
  expect(await news()).toBe("doer: assigned ×3 by boss, helper: reassigned ×3 by boss");
  await boss.delete(`/members/${await memberId(doer)}?reassignTo=${helper.id}`);
  expect(await news()).toBe("helper: assigned ×3 by boss");
  expect(await doer.all("/notices")).toEqual([]);
});

test("a comment tells the task's people and earlier commenters, and its notice goes with it", async () => {
  const { boss, doer, other, companyId, news, assign } = await cast();
  const { id: taskId } = await assign({ participantIds: [] });
  await news();
  await other.post("/comments", { companyId, taskId, text: "Sao rồi?" });
  expect(await news()).toBe("boss: commented by other, doer: commented by other");
  const { id } = await doer.post("/comments", { companyId, taskId, text: "Sắp xong" });
  expect(await news()).toBe("boss: commented by doer, other: commented by doer");
  await doer.delete(`/comments/${id}`);
  expect(await other.all("/notices")).toEqual([]);
  await boss.delete(`/tasks/${taskId}`);
  expect(await doer.all("/notices")).toMatchObject([{ kind: "deleted" }]);
});

test("those who lose a task hear of it, under the title that they knew", async () => {
  const { boss, doer, helper, other, companyId, news, assign } = await cast();
  const { id } = await assign({ title: "Đặt thép" });
  await news();
  await other.patch(`/tasks/${id}`, { assigneeId: other.id, participantIds: [], title: "Mật" });
  expect(await news()).toBe(
    "boss: reassigned by other, doer: reassigned by other, helper: removed by other",
  );
  for (const who of [doer, helper]) {
    expect(await who.all("/notices")).toMatchObject([{ titles: { [id]: "Đặt thép" } }]);
    expect(JSON.stringify(await who.get(`/sync?companyId=${companyId}`))).not.toContain("Mật");
  }

  const [open, done, held] = [
    await assign(),
    await assign({ status: "done" }),
    await assign({ calendarKind: "meeting", start: "2020-01-06" }),
  ];
  await news();
  for (const task of [done, held]) await other.delete(`/tasks/${task.id}`);
  expect(await news()).toBe("");
  await other.delete(`/tasks/${open.id}`);
  expect(await news()).toBe(
    "boss: deleted by other, doer: deleted by other, helper: deleted by other",
  );
  expect((await boss.all("/notices"))[0].titles).toEqual({ [open.id]: open.title });
});

test("an @name brings a colleague in only when the author may add participants", async () => {
  const { doer, helper, other, companyId, join, assign } = await cast();
  const [lan, namesake] = [await join("staff"), await join("staff")];
  await lan.patch("/me", { name: "Nguyễn Thị Lan" });
  await namesake.patch("/me", { name: "Phạm Lan" });
  await other.patch("/me", { name: "Trần Hùng" });
  const { id: taskId } = await assign();
  const say = (who, text) => who.post("/comments", { companyId, taskId, text });

  await say(helper, "@Nguyễn Thị Lan @Hùng xem giúp");
  await say(doer, "@Lan ơi, gửi về lan@nguyen.vn");
  expect(await outcome(lan.send("GET", `/tasks/${taskId}`))).toBe("404 not_found");
  expect(await lan.all("/notices")).toEqual([]);
  expect(await other.all("/notices")).toMatchObject([{ kind: "commented", byId: helper.id }]);

  await say(doer, "Nhờ @Nguyễn Thị Lan xem giúp");
  expect((await lan.get(`/tasks/${taskId}`)).participantIds).toEqual([helper.id, lan.id]);
  expect(await lan.all("/notices")).toMatchObject([{ kind: "added", byId: doer.id }]);
});

test("a notice reaches its recipient alone, by every route, and is read once for all devices", async () => {
  const {
    boss,
    doer,
    helper,
    other,
    companyId,
    addCompany,
    addDepartment,
    changeMember,
    join,
    assign,
  } = await cast();
  const { head, teamId } = await addDepartment();
  await changeMember(doer, { teamId });
  const child = await addCompany("Child");
  await join("staff", child, doer.email);
  const sync = `/sync?companyId=${companyId}`;
  const strangers = [boss, helper, other, head];
  const cursors = await Promise.all(strangers.map(async (who) => (await who.get(sync)).cursor));
  await assign();
  const [notice] = await doer.all("/notices");
  const path = `/notices/${notice.id}`;

  for (const [index, who] of strangers.entries()) {
    for (const list of ["/notices", sync, `${sync}&cursor=${cursors[index]}`]) {
      expect(JSON.stringify(await who.get(list))).not.toContain(notice.id);
    }
    for (const request of [
      ["GET", path],
      ["PATCH", path, { read: true }],
      ["DELETE", path],
    ]) {
      expect(await outcome(who.send(...request))).toBe("404 not_found");
    }
    const forged = { ...notice, id: undefined };
    expect(await outcome(who.send("POST", "/notices", forged))).toBe("403 forbidden");
  }
  expect(JSON.stringify(await doer.get(`/sync?companyId=${child}`))).not.toContain(notice.id);

  const { changes, cursor } = await doer.get(sync);
  expect(changes).toContainEqual({ type: "notices", id: notice.id, record: notice });
  await doer.patch(path, { read: true, kind: "nudged" });
  const read = { record: { read: true, kind: "assigned" } };
  expect((await doer.get(`${sync}&cursor=${cursor}`)).changes).toMatchObject([read]);
});

test("someone who can no longer read a task hears no more of it", async () => {
  const { admin, companyId, addTask, addDepartment, changeMember } = await startWorld();
  const { head, member } = await addDepartment();
  const { id: taskId } = await addTask(admin, { assigneeId: head.id });
  await head.patch(`/tasks/${taskId}`, { assigneeId: member.id });
  await head.post("/comments", { companyId, taskId, text: "Làm giúp chị" });
  await changeMember(member, { teamId: null });
  await member.post("/comments", { companyId, taskId, text: "Xong rồi" });
  await member.patch(`/tasks/${taskId}`, { status: "done" });
  expect(await head.all("/notices")).toEqual([]);
  expect(JSON.stringify(await head.get(`/sync?companyId=${companyId}`))).not.toMatch(
    /"(commented|completed)"/,
  );
  expect((await admin.all("/notices"))[0]).toMatchObject({ kind: "completed", taskId });
});

test("a nudge goes to whoever has the next move, once an hour", async () => {
  const { boss, doer, helper, clock, news, assign } = await cast();
  const { id } = await assign({ needsReview: true });
  const nudge = (who) => outcome(who.send("POST", `/tasks/${id}/nudge`));
  await news();
  expect([await nudge(boss), await nudge(boss), await nudge(helper)]).toEqual([
    "204",
    "409 conflict",
    "403 forbidden",
  ]);
  expect(await news()).toBe("doer: nudged by boss");
  clock.now += 3_600_000;
  await nudge(boss);
  expect(await news()).toBe("doer: nudged by boss");
  await doer.patch(`/tasks/${id}`, { status: "done" });
  await news();
  await nudge(doer);
  expect(await news()).toBe("boss: nudged by doer");
  await boss.patch(`/tasks/${id}`, { status: "done" });
  expect(await nudge(boss)).toBe("409 conflict");
});

test("notices are forgotten after 60 days", async () => {
  const { doer, clock, server, assign } = await cast();
  await assign();
  clock.now += 25 * DAY_MS;
  const recent = await assign();
  await doer.get("/me");
  await forgetExpired(server.services.db, clock.now + 36 * DAY_MS);
  expect(await doer.all("/notices")).toMatchObject([{ taskId: recent.id }]);
});
