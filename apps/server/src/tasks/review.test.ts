import { expect, test } from "bun:test";
import { DAY_MS } from "@nhip/shared/days";
import { outcome } from "../testing/client";
import { START, startWorld } from "../testing/world";

const at = (ms) => new Date(START + ms).toISOString();

async function reviewed(role = "staff", fields = {}) {
  const world = await startWorld();
  const doer = await world.join(role);
  const draft = { assigneeId: doer.id, needsReview: true, due: "2027-01-07", ...fields };
  const path = `/tasks/${(await world.addTask(world.admin, draft)).id}`;
  const total = async () =>
    (await world.admin.get(`/reports/progress?companyId=${world.companyId}`)).total;
  return { ...world, doer, path, total };
}

test("work waits without being late, and is done as of its last hand-in", async () => {
  const { admin, doer, path, clock, companyId, total } = await reviewed();
  const waiting = { status: "doing", review: "waiting", completedAt: null };
  expect(await doer.patch(path, { status: "done", reason: "Đã đổ" })).toMatchObject({
    ...waiting,
    reviewNote: "Đã đổ",
  });
  const unexplained = await admin.send("PATCH", path, { review: "returned", reason: " " });
  expect(unexplained).toMatchObject({ status: 400, body: { error: { field: "reason" } } });
  const returned = await admin.patch(path, { review: "returned", reason: "Thiếu ảnh" });
  expect(returned).toMatchObject({ status: "doing", review: "returned", reviewNote: "Thiếu ảnh" });
  expect(returned).not.toHaveProperty("reason");

  // Handed in on time with no network, sent late, and then once more.
  clock.now += 3 * DAY_MS;
  expect(await total()).toMatchObject({ overdue: 1 });
  await doer.patch(path, { status: "done", updatedAt: at(1000) });
  expect(await doer.patch(path, { status: "done" })).toMatchObject(waiting);
  expect(await total()).toMatchObject({ doing: 1, overdue: 0 });
  expect(await admin.all(`/tasks?companyId=${companyId}&overdue=true`)).toEqual([]);

  const done = { status: "done", review: null, completedAt: at(1000) };
  expect(await admin.patch(path, { status: "done" })).toMatchObject(done);
  expect(await doer.patch(path, { status: "done", completedAt: at(-DAY_MS) })).toMatchObject(done);
  expect(await admin.patch(path, { status: "done" })).toMatchObject(done);
  expect(await total()).toMatchObject({ done: 1, doneLate: 0 });
  const { items } = await doer.get(`${path}/history`);
  expect(items.map(({ reason }) => reason)).toEqual([null, "Đã đổ", "Thiếu ảnh", null, null]);
});

test.each(["staff", "manager", "admin"])(
  "an assignee who is %s cannot get round the review",
  async (role) => {
    const { admin, doer, path } = await reviewed(role);
    await doer.patch(path, { status: "done" });
    for (const changes of [
      { status: "cancelled" },
      { due: "2027-02-01" },
      { due: null },
      { needsReview: false },
      { needsReview: false, status: "done" },
      { assigneeId: admin.id },
      { calendarKind: "meeting" },
      { review: "returned", reason: "Tự trả" },
    ]) {
      expect([changes, (await doer.send("PATCH", path, changes)).status]).toEqual([changes, 403]);
    }
    expect(await outcome(doer.send("DELETE", path))).toBe("403 forbidden");
    const whole = await doer.get(path);
    expect(await doer.patch(path, { ...whole, title: "New" })).toMatchObject({ review: "waiting" });
    expect(await doer.patch(path, { review: null })).toMatchObject({
      status: "doing",
      handedInAt: null,
    });
    const early = await admin.send("PATCH", path, { review: "returned", reason: "Sớm" });
    expect(early.status).toBe(400);
  },
);

test("the later of a verdict and a hand-in stands, whichever arrives last", async () => {
  const { admin, doer, path, clock } = await reviewed();
  clock.now += 10_000;
  await doer.patch(path, { status: "done", updatedAt: at(1000) });
  await admin.patch(path, { review: "returned", reason: "Lại", updatedAt: at(3000) });
  expect(await doer.patch(path, { status: "done", updatedAt: at(2000) })).toMatchObject({
    review: "returned",
  });
  await admin.patch(path, { status: "done", updatedAt: at(5000) });
  const late = await admin.patch(path, { review: "returned", reason: "Cũ", updatedAt: at(4000) });
  expect(late).toMatchObject({ status: "done", review: null });
});

test("a request for more time ends with its answer, and a block with the hand-in", async () => {
  const { admin, doer, path } = await reviewed();
  const asked = { requestedDue: "2027-01-11", reason: "Mưa", blockedReason: "Thiếu thép" };
  expect(await doer.patch(path, asked)).toMatchObject({ due: "2027-01-07", requestNote: "Mưa" });
  const granted = await admin.patch(path, { due: "2027-01-11" });
  expect(granted).toMatchObject({
    requestedDue: null,
    requestNote: null,
    blockedReason: "Thiếu thép",
  });
  expect(await doer.patch(path, { status: "done" })).toMatchObject({ blockedReason: null });
});

test("a repeat goes on once it is accepted, and one's own task needs nobody", async () => {
  const repeat = { every: "week", weekdays: [], until: null };
  const { admin, doer, path, companyId, addTask } = await reviewed("staff", { repeat });
  await doer.patch(path, { status: "done" });
  expect(await doer.all(`/tasks?companyId=${companyId}`)).toHaveLength(1);
  await admin.patch(path, { status: "done" });
  const [next] = await doer.all(`/tasks?companyId=${companyId}`);
  expect(next).toMatchObject({ due: "2027-01-14", needsReview: true, review: null });

  const own = `/tasks/${(await addTask(doer, { needsReview: true })).id}`;
  expect(await doer.patch(own, { status: "done" })).toMatchObject({ status: "done" });
  await doer.patch(own, { status: "todo", needsReview: false });
  await admin.patch(own, { needsReview: true });
  expect(await doer.patch(own, { status: "done" })).toMatchObject({ review: "waiting" });
});
