import { expect, test } from "bun:test";
import { outcome } from "../testing/client";
import { START, startWorld } from "../testing/world";

const at = (minutes) => new Date(START + minutes * 60_000).toISOString();

test("a task needs only a company and a title", async () => {
  const { admin, addTask } = await startWorld();
  expect(
    await addTask(admin, { title: "  Báo giá ".normalize("NFD"), creatorId: "someone" }),
  ).toMatchObject({
    title: "Báo giá",
    status: "todo",
    calendarKind: "task",
    assigneeId: admin.id,
    creatorId: admin.id,
    assignedById: admin.id,
    createdAt: at(0),
    due: null,
  });
});

test("bad input is refused with its field, in the request's language", async () => {
  const { admin, companyId, addCompany, join } = await startWorld();
  const child = await addCompany("Child");
  const elsewhere = await admin.post("/projects", { companyId: child, name: "P" });
  const create = (fields, headers) =>
    admin.send("POST", "/tasks", { companyId, title: "T", ...fields }, headers);
  for (const [field, fields] of [
    ["title", { title: " " }],
    ["title", { title: "x".repeat(201) }],
    ["title", { title: "a\0b" }],
    ["projectId", { projectId: crypto.randomUUID() }],
    ["projectId", { projectId: elsewhere.id }],
    ["assigneeId", { assigneeId: (await join("staff", child)).id }],
    ["participantIds", { participantIds: [crypto.randomUUID()] }],
    ["due", { due: "2027-02-30" }],
    ["due", { due: "06/01/2027" }],
    ["due", { due: "2027-01-06T10:00:00" }],
    ["due", { start: "2027-01-07", due: "2027-01-06T23:59:00+07:00" }],
    ["status", { status: "finished" }],
  ]) {
    expect(await outcome(create(fields))).toBe(`400 invalid ${field}`);
  }
  expect(await outcome(create({ start: "2027-01-06T22:00:00+07:00", due: "2027-01-06" }))).toBe(
    "201",
  );
  const vietnamese = await create(
    { title: "" },
    { "Accept-Language": "fr, vi-VN;q=0.9, en;q=0.8" },
  );
  expect(vietnamese.body.error.message).toBe("Không được để trống");
});

test("the latest edit of each field wins, whatever the order of arrival", async () => {
  const { admin, addTask } = await startWorld();
  const edits = [
    { status: "done", updatedAt: at(-30) },
    { title: "Old", start: "2027-02-01", due: "2027-02-02", updatedAt: at(-40) },
    { title: "New", updatedAt: at(-20) },
    { start: null, due: "2027-01-20", updatedAt: at(-10) },
  ];
  for (const order of [edits, edits.toReversed()]) {
    const { id } = await addTask(admin, { updatedAt: at(-60) });
    for (const edit of order) await admin.patch(`/tasks/${id}`, edit);
    expect(await admin.get(`/tasks/${id}`)).toMatchObject({
      title: "New",
      status: "done",
      completedAt: at(-30),
      start: null,
      due: "2027-01-20",
      updatedAt: at(-10),
    });
  }
});

test("a future stamp counts as now, a tie goes to the later arrival, and reopening clears", async () => {
  const { admin, addTask, clock } = await startWorld();
  const { id, companyId } = await addTask(admin, { important: true, start: "2027-01-10" });
  const patch = (changes) => admin.patch(`/tasks/${id}`, changes);
  const fast = await patch({ status: "done", completedAt: at(999), updatedAt: at(999) });
  expect(fast).toMatchObject({ completedAt: at(0), updatedAt: at(0) });
  expect(
    await patch({ status: "doing", companyId: crypto.randomUUID(), updatedAt: at(0) }),
  ).toMatchObject({
    status: "doing",
    completedAt: null,
    important: true,
    companyId,
  });
  await expect(patch({ due: "2027-01-09" })).rejects.toThrow("400");
  clock.now -= 60_000;
  expect((await patch({ status: "todo" })).status).toBe("todo");
});

test("a retry applies once, and a deleted record stays deleted", async () => {
  const { admin, companyId } = await startWorld();
  const send = (key, ...request) =>
    admin.send(request[0], request[1], request[2], { "Idempotency-Key": key });
  const create = () => send("a", "POST", "/tasks", { companyId, title: "Once" });
  const [first, second] = await Promise.all([create(), create()]);
  expect(second.body).toEqual(first.body);
  const { id } = first.body;
  expect((await admin.post("/tasks", { id, companyId, title: "Once" })).revision).toBe(1);
  expect(await admin.all(`/tasks?companyId=${companyId}`)).toHaveLength(1);

  await send("b", "PATCH", `/tasks/${id}`, { title: "First" });
  await admin.patch(`/tasks/${id}`, { title: "Second" });
  expect((await send("b", "PATCH", `/tasks/${id}`, { title: "First" })).body.title).toBe("Second");
  expect(await outcome(send("b", "PATCH", `/tasks/${id}`, { title: "Other" }))).toStartWith("409");

  for (const _ of [1, 2]) expect(await outcome(send("c", "DELETE", `/tasks/${id}`))).toBe("204");
  expect(await outcome(admin.send("PATCH", `/tasks/${id}`, { title: "Late" }))).toBe(
    "404 not_found",
  );
  expect(await outcome(admin.send("POST", "/tasks", { id, companyId, title: "T" }))).toBe(
    "409 conflict id",
  );
});

test("a batch is all or none, and does not spoil the writes that share its flush", async () => {
  const { admin, companyId, addTask } = await startWorld();
  const good = { companyId, title: "Batched" };
  const batch = (items) => outcome(admin.send("POST", "/tasks/batch", { items }));
  const [, refused] = await Promise.all([
    addTask(admin, { title: "Before" }),
    batch([good, { ...good, projectId: crypto.randomUUID() }]),
    addTask(admin, { title: "After" }),
  ]);
  expect(refused).toBe("400 invalid items.1.projectId");
  const titles = (await admin.all(`/tasks?companyId=${companyId}`)).map(({ title }) => title);
  expect(titles.sort()).toEqual(["After", "Before"]);
  expect(await batch(Array(501).fill(good))).toBe("400 invalid items");
  expect(await batch(Array(500).fill(good))).toBe("201");
});

test("a project with tasks cannot be deleted", async () => {
  const { admin, companyId, addTask } = await startWorld();
  const project = await admin.post("/projects", { companyId, name: "P" });
  const task = await addTask(admin, { projectId: project.id });
  expect(await outcome(admin.send("DELETE", `/projects/${project.id}`))).toBe("409 in_use");
  await admin.delete(`/tasks/${task.id}`);
  await admin.delete(`/projects/${project.id}`);
});

test("contacts and needs follow their prospect's owner, and its deletion unlinks contacts", async () => {
  const { admin, companyId, join } = await startWorld();
  const [first, second] = [await join("sales"), await join("sales")];
  const prospect = await first.post("/prospect-companies", { companyId, name: "P" });
  const contact = await admin.post("/prospect-contacts", {
    companyId,
    name: "C",
    prospectCompanyId: prospect.id,
  });
  const need = (ownerType, ownerId) =>
    first.post("/needs", { companyId, description: "N", ownerType, ownerId });
  await need("company", prospect.id);
  const contactsNeed = await need("contact", contact.id);
  await expect(need("contact", prospect.id)).rejects.toThrow("400");
  const giveAway = (who) => who.patch(`/prospect-companies/${prospect.id}`, { ownerId: second.id });
  await expect(giveAway(first)).rejects.toThrow("403");

  await giveAway(admin);
  expect(await first.all(`/needs?companyId=${companyId}`)).toEqual([]);
  expect(await second.all(`/needs?companyId=${companyId}&limit=1`)).toHaveLength(2);
  await second.delete(`/prospect-companies/${prospect.id}`);
  expect(await second.all(`/prospect-contacts?companyId=${companyId}`)).toMatchObject([
    { id: contact.id, prospectCompanyId: null, salesOwnerId: second.id },
  ]);
  expect(await second.all(`/needs?companyId=${companyId}`)).toMatchObject([
    { id: contactsNeed.id },
  ]);
  await second.delete(`/prospect-contacts/${contact.id}`);
  expect(await admin.all(`/needs?companyId=${companyId}`)).toEqual([]);
});

test("a leaver's vehicle is freed, and a manager hands over their stand-alone contact", async () => {
  const { admin, companyId, join } = await startWorld();
  const [first, second] = [await join("sales"), await join("sales")];
  const contact = await first.post("/prospect-contacts", { companyId, name: "C" });
  const owner = { ownerType: "contact", ownerId: contact.id };
  await first.post("/needs", { companyId, description: "N", ...owner });
  const prospect = await first.post("/prospect-companies", { companyId, name: "P" });
  for (const { id } of [first, second])
    await admin.post("/vehicles", { companyId, plate: id, model: "Vios", assignedTo: id });
  const giveTo = (who, { id }) =>
    who.patch(`/prospect-contacts/${contact.id}`, { salesOwnerId: id });
  await expect(giveTo(first, second)).rejects.toThrow("403");

  const members = await admin.all(`/members?companyId=${companyId}`);
  await admin.delete(`/members/${members.find(({ userId }) => userId === first.id).id}`);
  expect(await admin.all(`/vehicles?companyId=${companyId}`)).toMatchObject([
    { assignedTo: null },
    { assignedTo: second.id },
  ]);
  await giveTo(admin, second);
  expect(await second.all(`/needs?companyId=${companyId}`)).toHaveLength(1);
  await expect(giveTo(admin, first)).rejects.toThrow("400");
  const linked = { companyId, name: "D", prospectCompanyId: prospect.id, salesOwnerId: second.id };
  expect(await admin.post("/prospect-contacts", linked)).toMatchObject({ salesOwnerId: first.id });
});
