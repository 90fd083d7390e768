import { afterEach, beforeEach, expect, test } from "bun:test";
import { definePersonal } from "@nhip/shared/personal/define";
import { unlockPersonal } from "@nhip/sync/session/rescue";
import { z } from "zod";
import { settle } from "./network";
import { Office, PASSWORD } from "./office";
import { Phone } from "./phone";

const diary = definePersonal({
  name: "diary",
  schema: z.object({ id: z.string(), text: z.string() }),
});
const UNAVAILABLE = { status: 503, text: '{"error":{"code":"unavailable"}}' };
let office, companyId, lan, hung, phone;

const tasks = () => phone.store.records("tasks");
const entries = () => phone.session.current.personal.collection(diary);
const state = () => phone.session.state$.peek();
const onServer = () => office.list(office.admin, "tasks", companyId);

/** Lan is signed in, with a personal record, a synced task and an unsent one. */
beforeEach(async () => {
  office = await Office.open();
  [companyId] = office.companyIds;
  lan = await office.hire("lan@example.com", "staff");
  hung = await office.hire("hung@example.com", "staff");
  phone = new Phone("shared", office);
  await phone.launch();
  await phone.signIn(lan.login);
  await entries().create({ text: "Private" });
  await tasks().create({ companyId, title: "Synced" });
  await phone.sync();
  await tasks().create({ companyId, title: "Unsent" });
});

afterEach(() => office.close());

test("A signs out and B signs in: nothing of A's is shown to B or sent as B", async () => {
  await phone.session.current.values.set("consent", true);
  await phone.session.signOut();
  expect(state()).toMatchObject({ status: "signedOut", me: null, hasExpired: false });
  await phone.signIn(hung.login);
  await phone.sync();
  expect([await tasks().load(), await entries().load()]).toEqual([[], []]);
  expect(await phone.session.current.values.find("consent")).toBeUndefined();
  expect(await onServer()).toHaveLength(1);

  await phone.signIn(lan.login);
  await phone.sync();
  expect(await entries().load()).toHaveLength(1);
  expect((await onServer()).map(({ creatorId }) => creatorId)).toEqual([lan.userId, lan.userId]);
});

test("a 401 signs out, and the unsent edit goes after the next sign-in", async () => {
  await office.ask(phone.session.current.credential, "POST", "/auth/sign-out", {});
  await phone.sync();
  await settle();
  expect(state()).toMatchObject({ status: "signedOut", hasExpired: true });
  await phone.launch();
  expect(state().status).toBe("signedOut");
  await phone.signIn(lan.login);
  await phone.sync();
  expect(await onServer()).toHaveLength(2);
});

const isStored = (text) => [...phone.entries.values()].some((value) => value.includes(text));

test("a sign-in ended from elsewhere drops the company's records, and keeps what is the user's", async () => {
  const [synced] = (await tasks().load()).filter(({ title }) => title === "Synced");
  await tasks().update(synced.id, { status: "doing" });
  await office.ask(office.admin, "POST", "/tasks", {
    companyId,
    title: "Secret",
    assigneeId: lan.userId,
  });
  phone.carry = (call) =>
    call.method === "GET" ? office.serve(call) : Promise.resolve(UNAVAILABLE);
  await phone.sync();
  expect(isStored("Secret")).toBe(true);

  phone.carry = (call) => office.serve(call);
  const { items } = await office.ask(lan, "GET", "/sign-ins");
  await office.ask(lan, "DELETE", `/sign-ins/${items.find(({ current }) => !current).id}`);
  await phone.sync();
  await settle();
  expect(state()).toMatchObject({ status: "signedOut", hasExpired: true });
  expect(isStored("Secret")).toBe(false);
  expect(
    await (await unlockPersonal(phone.session, lan.login, PASSWORD)).collection(diary).load(),
  ).toHaveLength(1);

  await phone.signIn(lan.login);
  await phone.sync();
  const states = (list) => list.map(({ title, status }) => `${title} ${status}`).sort();
  expect(states(await onServer())).toEqual(["Secret todo", "Synced doing", "Unsent todo"]);
  expect(states(await tasks().load())).toEqual(states(await onServer()));
});

test("a sign-out made offline ends the token once the server answers", async () => {
  const { token } = phone.session.current.credential;
  const statusOf = async () => (await office.attempt(token, "GET", "/me")).status;
  phone.carry = () => Promise.reject(new Error("offline"));
  await phone.session.signOut();
  await phone.launch();
  phone.carry = async () => ({ status: 200, text: '{"status":"maintenance"}' });
  await phone.session.signOuts.endAll();
  expect(await statusOf()).toBe(200);
  phone.carry = (call) => office.serve(call);
  await phone.session.signOuts.endAll();
  expect([await statusOf(), phone.keychain.size]).toEqual([401, 0]);
});

test("signing out and erasing leaves nothing of the user's, who can sign in again", async () => {
  await phone.session.signOutAndErase();
  expect([...phone.entries].filter((entry) => entry.join().includes(lan.userId))).toEqual([]);
  await phone.signIn(lan.login);
  await phone.sync();
  expect([(await tasks().load()).length, await entries().load()]).toEqual([1, []]);
});

test("signing out works with no server and a full disk", async () => {
  phone.carry = () => Promise.reject(new Error("offline"));
  phone.isStorageFull = true;
  await phone.session.signOut();
  await phone.launch();
  expect(state()).toMatchObject({ status: "signedOut", failure: null });
});

test("a removed member loses the company's records and keeps their own", async () => {
  await office.ask(
    office.admin,
    "DELETE",
    `/members/${(await office.membershipOf(lan, companyId)).id}`,
  );
  expect(await phone.sync()).toBe(true);
  expect([...phone.entries.values()].join()).not.toContain("Synced");
  expect([await tasks().load(), await phone.store.members.load()]).toEqual([[], []]);
  expect(await phone.store.refused.load()).toMatchObject([{ label: "Unsent" }]);
  expect(await entries().load()).toHaveLength(1);
});

test("the password last used here opens the personal data with no server, and no other does", async () => {
  await phone.session.changePassword(PASSWORD, "mật khẩu mới");
  await phone.session.signOut();
  phone.carry = () => Promise.reject(new Error("offline"));
  await phone.launch();

  await expect(unlockPersonal(phone.session, lan.login, PASSWORD)).rejects.toThrow("last used");
  await expect(unlockPersonal(phone.session, hung.login, "mật khẩu mới")).rejects.toThrow(
    "last used",
  );
  const store = await unlockPersonal(
    phone.session,
    " Lan@Example.com",
    "mật khẩu mới".normalize("NFD"),
  );
  expect(await store.readAll([diary])).toMatchObject({ diary: [{ text: "Private" }] });
});

test("another server that claims a user's id opens nothing without their password", async () => {
  const me = await office.ask(lan, "GET", "/me");
  await phone.session.signOut();
  phone.carry = async () => ({ status: 200, text: JSON.stringify({ ...me, token: "forged" }) });
  await expect(phone.signIn(lan.login, "a guess", "https://other.test")).rejects.toThrow(
    "another server",
  );
  expect(state().status).toBe("signedOut");

  phone.carry = (call) => office.serve(call);
  await phone.signIn(lan.login, PASSWORD, "https://moved.test");
  expect(await entries().load()).toHaveLength(1);
});

test("a reinstall, which keeps the keychain on iOS, starts signed out", async () => {
  phone.entries.clear();
  await phone.launch();
  expect(state().status).toBe("signedOut");
  expect(phone.keychain.size).toBe(0);
});

test("deleting the account leaves nothing of it on the phone", async () => {
  await phone.session.deleteAccount();
  expect(state().status).toBe("signedOut");
  expect([...phone.entries].join()).not.toContain(lan.userId);
});

test("with a new address and a new password, the old password lets the user in", async () => {
  await office.ask(lan, "POST", "/auth/password", {
    current: PASSWORD,
    password: "changed elsewhere",
  });
  await phone.session.signOut();
  const signIn = () => phone.signIn(lan.login, "changed elsewhere", "https://moved.test");
  await expect(signIn()).rejects.toThrow("Back up my personal data");
  await unlockPersonal(phone.session, lan.login, PASSWORD);
  await signIn();
  expect(await entries().load()).toHaveLength(1);
});
