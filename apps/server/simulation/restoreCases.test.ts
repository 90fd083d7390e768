import { afterEach, beforeEach, expect, setSystemTime, test } from "bun:test";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { persons } from "@nhip/shared/people/records";
import { pullCompany } from "@nhip/sync/company/pull";
import { sendAgain } from "@nhip/sync/company/sentEdits";
import { findEarlierAccount, takeOver } from "@nhip/sync/session/earlierAccounts";
import { backUp } from "../src/backup/backup";
import { restore } from "../src/backup/restore";
import { Office, PASSWORD } from "./office";
import { Phone } from "./phone";

const HOUR = 3_600_000;
let office, companyId, folder, phone;

const tasks = (of = phone) => of.store.records("tasks");
const onServer = (type = "tasks") => office.list(office.admin, type, companyId);
const restoreFrom = (name) => restore(office.server.services.db, join(folder, name));
const listed = async (of = phone) =>
  (await of.store.refused.load()).map(({ kind, label }) => `${kind} ${label}`).sort();

async function phoneOf(name, { login }) {
  const made = new Phone(name, office);
  await made.launch();
  await made.signIn(login);
  await made.sync();
  return made;
}

async function backUpAs(name) {
  setSystemTime((office.now += HOUR));
  await backUp(office.server.services.db, join(folder, name));
  setSystemTime();
  office.now += HOUR;
}

async function resendAll(of = phone) {
  await sendAgain(
    of.store,
    (await of.store.refused.load()).map(({ id }) => id),
  );
  await of.sync();
}

beforeEach(async () => {
  office = await Office.open();
  [companyId] = office.companyIds;
  folder = await mkdtemp(join(tmpdir(), "nhip-"));
  phone = await phoneOf("a", office.admin);
});

afterEach(async () => {
  await office.close();
  await rm(folder, { recursive: true });
});

test("what a restore lost of the user's work is listed, and can be sent again", async () => {
  const [edited, deleted, overtaken] = await tasks().createMany(
    ["Edited", "Deleted", "Overtaken"].map((title) => ({ companyId, title })),
  );
  await tasks().update(overtaken.id, { location: "Mine" });
  await phone.sync();
  office.now += HOUR;
  await office.ask(office.admin, "PATCH", `/tasks/${overtaken.id}`, { location: "Theirs" });
  await backUpAs("backup");

  const [added, passing] = await tasks().createMany(
    ["Added", "Passing"].map((title) => ({ companyId, title })),
  );
  await phone.store.records("comments").create({ companyId, taskId: added.id, text: "Note" });
  await tasks().update(edited.id, { status: "done" });
  await tasks().removeMany([deleted.id, passing.id]);
  await phone.sync();
  await tasks().update(edited.id, { description: "Unsent" });
  await tasks().update(added.id, { important: true });
  const typed = (all) =>
    all
      .map((task) => ({ ...task, revision: 0, updatedAt: "" }))
      .sort((one, other) => one.title.localeCompare(other.title));
  const before = typed(await tasks().load());

  await restoreFrom("backup");
  office.now += HOUR;
  await phone.launch();
  expect(await phone.sync()).toBe(true);
  expect(await listed()).toEqual([
    "create Added",
    "create Note",
    "remove Deleted",
    "update Added",
    "update Edited",
  ]);

  await Promise.all([resendAll(), resendAll()]);
  await phone.sync();
  expect(await listed()).toEqual([]);
  expect(typed(await onServer())).toEqual(before);
  expect(await onServer("comments")).toMatchObject([{ text: "Note" }]);
});

test("a lost file is sent again with the rest, even if the reload broke off", async () => {
  await backUpAs("backup");
  const task = await tasks().create({ companyId, title: "Móng" });
  const photo = (name) => ({ name, type: "text/plain", size: name.length, uri: name });
  const [, evicted] = await phone.files.attach(task, [photo("kept"), photo("evicted")]);
  await phone.sync();
  phone.fileContents.delete(`${phone.store.userId}/${evicted.id}`);

  await restoreFrom("backup");
  await phone.session.current.syncer.refreshMe();
  await pullCompany(phone.store, phone.session.current.syncer.api, companyId, () => {});
  await phone.files.catchUp();
  await phone.sync();
  await resendAll();
  expect(await onServer("attachments")).toMatchObject([{ name: "kept" }]);
  expect(await phone.store.refused.load()).toMatchObject([{ label: "evicted", mayResend: false }]);
});

test("reading a notice is never listed, as lost or as refused", async () => {
  const lan = await office.hire("lan@example.com", "staff");
  const { id: taskId } = await office.ask(lan, "POST", "/tasks", {
    companyId,
    title: "Báo giá",
    participantIds: [office.admin.userId],
  });
  await backUpAs("backup");
  const { id } = await office.ask(lan, "POST", "/comments", { companyId, taskId, text: "Nhầm" });
  await phone.sync();
  const notices = phone.store.records("notices");
  expect(await notices.load()).toHaveLength(2);
  for (const notice of notices.all()) await notices.update(notice.id, { read: true });
  await office.ask(lan, "DELETE", `/comments/${id}`);
  await phone.sync();
  await restoreFrom("backup");
  await phone.sync();
  expect([await listed(), phone.store.outbox.list()]).toEqual([[], []]);
});

test("a restore that lost nothing, as in a move, lists nothing", async () => {
  const { id } = await tasks().create({ companyId, title: "Kept" });
  await tasks().update(id, { status: "done" });
  await phone.sync();
  setSystemTime(office.now);
  await backUp(office.server.services.db, join(folder, "move"));
  setSystemTime();
  await restoreFrom("move");
  await phone.sync();
  expect(await listed()).toEqual([]);
});

test("an edit to a colleague's lost task can be sent again until that task is back", async () => {
  const lan = await office.hire("lan@example.com", "staff");
  const hers = await phoneOf("b", lan);
  await backUpAs("backup");
  const { id } = await tasks().create({ companyId, title: "Báo giá", assigneeId: lan.userId });
  for (const one of [phone, hers]) await one.sync();
  await tasks(hers).update(id, { status: "done" });
  await hers.sync();

  await restoreFrom("backup");
  for (const one of [phone, hers]) await one.sync();
  await resendAll(hers);
  expect(await listed(hers)).toEqual(["update Báo giá"]);
  await resendAll();
  await resendAll(hers);
  expect([await listed(hers), await onServer()]).toMatchObject([[], [{ id, status: "done" }]]);
});

test("someone who joined after the backup gets their earlier data, for its password", async () => {
  await backUpAs("backup");
  const hers = await phoneOf("b", await office.hire("lan@example.com", "staff"));
  const people = () => hers.session.current.personal.collection(persons);
  const person = { closeness: 3, reminderDays: 0, createdAt: "2027-01-06" };
  await people().create({ ...person, name: "Earlier" });
  await tasks(hers).create({ companyId, title: "Sent", assigneeId: hers.store.userId });
  await hers.sync();
  await tasks(hers).create({ companyId, title: "Unsent" });
  const formerId = hers.store.userId;

  await restoreFrom("backup");
  await hers.sync();
  await hers.signIn(office.admin.login);
  await hers.sync();
  expect(await findEarlierAccount(hers.session)).toBeUndefined();

  const lan = await office.hire("lan@example.com", "staff");
  await hers.signIn(lan.login);
  await hers.sync();
  await people().create({ ...person, name: "Later" });
  const earlier = await findEarlierAccount(hers.session);
  await expect(takeOver(hers.session, earlier, "a wrong one")).rejects.toThrow("not the password");
  expect(await people().load()).toHaveLength(1);

  await takeOver(hers.session, earlier, PASSWORD);
  expect(
    people()
      .all()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(["Earlier", "Later"]);
  await resendAll(hers);
  expect((await onServer()).map((task) => [task.title, task.assigneeId]).sort()).toEqual([
    ["Sent", lan.userId],
    ["Unsent", lan.userId],
  ]);
  expect([...hers.entries.keys()].join()).not.toContain(formerId);
  expect(await findEarlierAccount(hers.session)).toBeUndefined();
});
