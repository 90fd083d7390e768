import { afterEach, beforeEach, expect, test } from "bun:test";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { BACKUP_KINDS } from "@nhip/shared/backup/kinds";
import { myRoleDefinition } from "@nhip/shared/family/records";
import { Cipher } from "@nhip/sync/household/cipher";
import { readHouseholdLink } from "@nhip/sync/household/link";
import { backUp } from "../src/backup/backup";
import { readAccounts } from "../src/backup/laterAccounts";
import { restore } from "../src/backup/restore";
import { scratchPostgres } from "../src/testing/scratch";
import {
  familyOf,
  invitationFrom,
  partnerOf,
  sharedRecords,
  signedInPhone,
  syncAll,
} from "./family";
import { Office } from "./office";
import { CRYPTO } from "./phone";

let office, folder, database, traffic, mum, dad, child, swimming;

const account = (phone) => phone.session.signedIn();
const sharingOf = async (phone) => (await account(phone).household.sharing.readStored())[0];
const newsOf = (phone) => account(phone).household.news.readStored();
const as = (phone, ...call) => office.attempt(account(phone).credential.token, ...call);
const subjects = async (phone) => (await sharedRecords(phone)).exams.map((e) => e.subject).sort();
const addExam = (phone, subject) =>
  familyOf(phone).exams.create({
    memberId: child.id,
    subject,
    examKind: "term",
    date: "2027-03-01",
  });
const seatOf = async (phone) => (await sharingOf(phone)).seatId;

async function offline(phone, edit) {
  office.now += 1000;
  await edit(familyOf(phone));
  await phone.household.noteEdits();
}

async function expectEqual(...phones) {
  await syncAll(...phones);
  for (const phone of phones) expect(await sharedRecords(phone)).toEqual(await sharedRecords(mum));
}

/** Whether all that a device once held opens what the server has now. */
async function opens({ key, own }) {
  const { id, calendar } = JSON.parse((await as(mum, "GET", "/household")).text);
  const [cipher, label] = [new Cipher(CRYPTO), `nhip-household ${id} ${calendar.keyNumber}`];
  const keys = await Promise.all(calendar.wrappedKeys.map((one) => cipher.unwrap(one, own, label)));
  const tries = [key, ...keys].map((one) => one && cipher.open(calendar.ciphertext, one, label));
  return (await Promise.all(tries)).some(Boolean);
}

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), "nhip-"));
  database = (await scratchPostgres()) ?? join(folder, "nhip.db");
  office = await Office.open(database);
  traffic = [];
  office.onServed = (call, reply) => traffic.push(JSON.stringify(call), reply.text);
  mum = await signedInPhone(office, "mum", office.admin.login);
  child = await familyOf(mum).members.create({ name: "Minh Khuê", color: "#aa3366" });
  swimming = await familyOf(mum).classes.create({
    memberId: child.id,
    subject: "Swimming",
    kind: "extra",
    weekday: 2,
    startTime: "17:00",
    endTime: "18:00",
  });
  await mum.sync();
  expect(traffic.join()).not.toContain("/household");
  await mum.household.start();
  dad = await partnerOf(office, mum, "dad");
});

afterEach(async () => {
  await office.close();
  await rm(folder, { recursive: true });
});

test("edits merge by field and by list item, times move together, and a delete wins", async () => {
  const exam = await addExam(mum, "Algebra");
  await expectEqual(mum, dad);
  const off = (date) => ({ date, movedTo: null });
  await offline(dad, async ({ classes, exams }) => {
    await exams.remove(exam.id);
    const changes = [off("2027-01-19")];
    await classes.update(swimming.id, { teacher: "Lan", place: "Old", endTime: "17:30", changes });
  });
  await offline(mum, async ({ classes, exams }) => {
    await exams.update(exam.id, { room: "12" });
    const changes = [off("2027-01-12")];
    await classes.update(swimming.id, { place: "Pool", startTime: "17:45", changes });
  });
  await expectEqual(mum, dad);
  expect(await sharedRecords(dad)).toMatchObject({
    exams: [],
    classes: [
      {
        teacher: "Lan",
        place: "Pool",
        startTime: "17:45",
        endTime: "18:00",
        changes: [off("2027-01-12"), off("2027-01-19")],
      },
    ],
  });
});

test("a deleted child takes along what was added for them meanwhile", async () => {
  await addExam(dad, "Algebra");
  await familyOf(mum).members.remove(child.id);
  await expectEqual(dad, mum);
  expect(await sharedRecords(dad)).toMatchObject({ members: [], classes: [], exams: [] });
});

test("a hand-over is announced to the other, once", async () => {
  const handover = { id: crypto.randomUUID(), memberId: child.id, date: "2027-01-12", stay: "a" };
  const heard = [];
  for (const phone of [mum, dad]) phone.household.handovers.add(() => heard.push(phone.name));
  await familyOf(mum).handovers.create({ ...handover, collector: "Bố" });
  await expectEqual(mum, dad);
  await offline(dad, ({ handovers }) => handovers.create({ ...handover, collector: "Bà" }));
  await expectEqual(mum, dad);
  expect(heard).toEqual(["dad", "mum"]);
  expect(await newsOf(mum)).toMatchObject([{ handover: { collector: "Bà" } }]);
});

test("no request, table or backup holds a name, subject, id, kind or key", async () => {
  const gran = await partnerOf(office, mum, "gran");
  const first = await sharingOf(mum);
  await addExam(dad, "Trigonometry");
  await mum.household.remove(await seatOf(gran));
  await expectEqual(mum, dad);
  await backUp(office.server.services.db, join(folder, "backup"));
  const backup = Buffer.from(Bun.gunzipSync(await Bun.file(join(folder, "backup")).bytes()));
  const blobs = [...backup.toString().matchAll(/"base64":"(.*?)"/g)].map(([, text]) => atob(text));
  const files = await Array.fromAsync(new Bun.Glob("nhip.db*").scan(folder), (name) =>
    Bun.file(join(folder, name)).text(),
  );
  const seen = [...traffic, backup, ...blobs, ...files].join();
  expect(blobs.join()).toContain("ciphertext");

  const keys = [first, await sharingOf(dad)].flatMap(({ key, own }) => [
    key,
    ...Object.values(own),
  ]);
  const words = ["Khuê", "Swimming", "Trigonometry", "classes", "exams", child.id, swimming.id];
  for (const secret of [
    ...words,
    ...keys.flatMap((key) => [key, key.replace(/[+/=].*/, "").padEnd(9, "~")]),
  ])
    expect(seen.includes(secret), secret).toBe(false);
});

test("a removed partner keeps their copy and cannot read later changes; the others can", async () => {
  const gran = await partnerOf(office, mum, "gran");
  const [held, unused] = [await sharingOf(dad), await invitationFrom(mum)];
  expect(await opens(held)).toBe(true);
  expect((await as(gran, "DELETE", `/household/seats/${held.seatId}`)).status).toBe(403);
  await offline(gran, () => addExam(gran, "Before"));
  await mum.household.remove(held.seatId);
  await addExam(mum, "After");
  await expectEqual(mum, gran);

  expect(await subjects(gran)).toEqual(["After", "Before"]);
  expect(await opens(held)).toBe(false);
  expect((await as(dad, "GET", "/household")).status).toBe(404);
  await expect(dad.household.join(unused)).rejects.toThrow("expired");
  await dad.sync();
  expect(await sharedRecords(dad)).toMatchObject({ members: [child], exams: [] });
  expect([await sharingOf(dad), await newsOf(dad)]).toEqual([undefined, [{ id: held.seatId }]]);

  // What they cleared while apart is not deleted for everyone when they are invited back.
  await familyOf(dad).members.remove(child.id);
  await dad.household.join(await invitationFrom(mum));
  await expectEqual(mum, dad, gran);
  expect(await subjects(dad)).toEqual(["After", "Before"]);
});

test("leaving, or deleting the account, changes the key too", async () => {
  const gran = await partnerOf(office, mum, "gran");
  const held = [await sharingOf(dad), await sharingOf(gran)];
  await dad.household.remove(held[0].seatId);
  await gran.session.deleteAccount();
  await mum.sync();
  expect(await Promise.all(held.map(opens))).toEqual([false, false]);
  expect((await sharedRecords(dad)).classes).toEqual([swimming]);
});

test("a colleague with a family calendar of their own loses nothing, and keeps their role", async () => {
  const aunt = await signedInPhone(
    office,
    "aunt",
    (await office.hire("aunt@x.test", "staff")).login,
  );
  await familyOf(aunt).members.create({ name: "Bin", color: "#112233" });
  await account(aunt).personal.collection(myRoleDefinition).create({ id: "me", adult: "Dì" });
  await aunt.household.start();
  await aunt.household.join(await invitationFrom(mum));
  await expectEqual(mum, dad, aunt);
  expect((await sharedRecords(dad)).members).toHaveLength(2);
  expect(await account(dad).personal.collection(myRoleDefinition).load()).toEqual([]);
});

test("a personal backup neither wipes nor turns back the calendar, here or on a new phone", async () => {
  const old = await account(mum).personal.readAll(BACKUP_KINDS);
  await addExam(dad, "Algebra");
  await familyOf(dad).classes.update(swimming.id, { place: "Pool" });
  await expectEqual(dad, mum);
  const before = await sharedRecords(dad);
  const spare = await signedInPhone(office, "spare", office.admin.login);

  for (const step of [
    () => account(mum).personal.replaceAll(BACKUP_KINDS, {}),
    () => account(mum).personal.replaceAll(BACKUP_KINDS, old),
    () => account(mum).personal.undoReplace(),
    () => account(spare).personal.replaceAll(BACKUP_KINDS, old),
    async () => spare.household.join(readHouseholdLink(await dad.household.deviceLink())),
  ]) {
    office.now += 1000;
    await step();
    await spare.sync();
    await expectEqual(mum, dad);
    expect(await sharedRecords(dad)).toEqual(before);
  }
  expect(await sharedRecords(spare)).toEqual(before);
});

test("a damaged row is not a deletion", async () => {
  const key = [...dad.entries.keys()].find((each) => each.endsWith(`/members:${child.id}`));
  dad.entries.set(key, "{");
  await dad.launch();
  await expectEqual(dad, mum);
  expect((await sharedRecords(mum)).members).toEqual([child]);
});

test.each([
  ["keeps later accounts", readAccounts],
  ["has only the backup", undefined],
])("a server restore that %s loses nothing and readmits nobody", async (_name, later) => {
  const gran = await partnerOf(office, mum, "gran");
  const held = await sharingOf(dad);
  const { db } = office.server.services;
  await backUp(db, join(folder, "backup"));
  await mum.household.remove(held.seatId);
  const newcomers = later ? [await partnerOf(office, mum, "uncle")] : [];
  await addExam(gran, "Since");
  await syncAll(gran, mum);

  await restore(db, join(folder, "backup"), later);
  if (later) expect((await as(dad, "GET", "/household")).status).toBe(404);
  await addExam(gran, "After");
  await expectEqual(gran, mum, ...newcomers);
  expect(await subjects(mum)).toEqual(["After", "Since"]);
  expect((await as(dad, "GET", "/household")).status).toBe(404);
  expect(await opens(held)).toBe(false);
});

test("a partner's account reaches the household and nothing of the company's", async () => {
  const query = `?companyId=${office.companyIds[0]}`;
  for (const path of ["/sync", "/tasks", "/members", "/projects", "/reports/progress"])
    expect([path, (await as(dad, "GET", path + query)).status]).toEqual([path, 403]);
  expect(JSON.parse((await as(dad, "GET", "/me")).text).companies).toEqual([]);
  await expect(dad.household.invite()).rejects.toThrow("Only a member of a company");
  expect((await as(dad, "PUT", "/household-settings", { allowed: false })).status).toBe(403);
});

test("while an admin has sharing off nothing travels, and nothing is lost", async () => {
  await as(mum, "PUT", "/household-settings", { allowed: false });
  await addExam(dad, "Algebra");
  await syncAll(dad, mum);
  expect(await subjects(mum)).toEqual([]);
  await expect(mum.household.invite()).rejects.toThrow("turned off");
  await as(mum, "PUT", "/household-settings", { allowed: true });
  await expectEqual(dad, mum);
  expect(await subjects(mum)).toEqual(["Algebra"]);
});

test("past the quota, edits wait on the device and others' still arrive", async () => {
  const noise = () => CRYPTO.toBase64(CRYPTO.randomBytes(1500));
  const event = () => ({ kind: "birthday", personName: "A", date: "2000-01-01", note: noise() });
  const events = await familyOf(dad).events.createMany(Array.from({ length: 560 }, event));
  await addExam(mum, "Algebra");
  await syncAll(mum, dad);
  expect([(await sharingOf(dad)).hitch, await subjects(dad)]).toEqual(["full", ["Algebra"]]);
  await familyOf(dad).events.removeMany(events.slice(1).map(({ id }) => id));
  await expectEqual(dad, mum);
  expect((await sharingOf(dad)).hitch).toBeNull();
});
