import { expect, test } from "bun:test";
import { outcome } from "../testing/client";
import { startWorld } from "../testing/world";

test("colleagues learn when someone is taken, and nothing of what takes them", async () => {
  const { admin, companyId, join, addTask, addCompany } = await startWorld();
  const childId = await addCompany("Child");
  const [asker, lan, outsider] = [
    await join("staff"),
    await join("staff"),
    await join("staff", childId),
  ];
  const times = { start: "2026-12-31T09:00:00+07:00", due: "2026-12-31T10:00:00+07:00" };
  const repeat = { every: "week", weekdays: [], until: null };
  const meeting = { calendarKind: "meeting", title: "Cắt giảm nhân sự", ...times, repeat };
  await addTask(admin, { ...meeting, assigneeId: lan.id });
  await addTask(admin, { ...meeting, assigneeId: asker.id });
  await addTask(admin, { ...meeting, companyId: childId, assigneeId: outsider.id });
  await addTask(admin, { assigneeId: lan.id, due: "2027-01-07" });
  await addTask(admin, { calendarKind: "trip", start: "2027-01-07", status: "cancelled" });
  await addTask(admin, { calendarKind: "trip", start: "2027-01-08", companyId: childId });

  const path = `/busy?companyId=${companyId}&from=2027-01-04`;
  const { items } = await asker.get(`${path}&to=2027-01-10`);
  expect(items.sort((a, b) => a.start.localeCompare(b.start))).toEqual([
    { userId: lan.id, start: "2027-01-07T02:00:00.000Z", end: "2027-01-07T03:00:00.000Z" },
    { userId: admin.id, start: "2027-01-07T17:00:00.000Z", end: "2027-01-08T17:00:00.000Z" },
  ]);
  expect((await admin.get(`${path}&to=2027-01-10`)).items).toEqual([]);
  expect(await outcome(outsider.send("GET", `${path}&to=2027-01-10`))).toMatch(/^40[34]/);
  for (const to of ["2027-01-03", "2027-04-01"]) {
    expect(await outcome(asker.send("GET", `${path}&to=${to}`))).toBe("400 invalid to");
  }
});
