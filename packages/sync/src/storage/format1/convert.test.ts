import { transactionDefinition } from "@nhip/shared/money/records";
import { persons } from "@nhip/shared/people/records";
import { expect, test } from "vitest";
import { z } from "zod";
import { Session } from "../../session/session";
import { MemoryKeyValues } from "../../testing/memoryKeyValues";
import { testDisk } from "../../testing/testDisk";
import { FORMAT_VERSION } from "../format";
// Stored by version 0.2.0, and never made again.
import format2 from "../format2.json";
import { PhoneStorage } from "../phoneStorage";
// Both were stored by version 0.1.0, and are never made again.
import midMerge from "./midMerge.json";
import unsentEdits from "./unsentEdits.json";

const notes = { name: "notes", schema: z.any() };

function phoneWith(keys, keychain = unsentEdits.localStorage) {
  const former = new MemoryKeyValues(new Map(Object.entries(keys)));
  const store = new MemoryKeyValues();
  async function launch() {
    const session = new Session({
      device: testDisk(store, { storage: new PhoneStorage(store, former, 50) }).device,
      secrets: { get: async (key) => keychain[key] },
      adapter: () => Promise.reject(new Error("offline")),
    });
    await session.start();
    return session;
  }
  return { former, store, launch };
}

const states = (tasks) => tasks.map(({ title, status }) => `${title}: ${status}`).sort();

async function contentsOf({ current: { company, personal, unreadable } }) {
  return {
    tasks: states(await company.records("tasks").load()),
    unsent: company.outbox.list().map(({ label }) => label),
    people: (await personal.collection(persons).load()).length,
    entries: (await personal.collection(transactionDefinition).load()).length,
    unreadable: (await unreadable.load()).length,
  };
}

const WHOLE = {
  tasks: [
    "Gửi báo giá: todo",
    "Ký hợp đồng: todo",
    "Nộp thuế: done",
    "Việc thêm khi mất mạng: todo",
    "Đặt phòng họp: todo",
  ],
  unsent: ["Việc thêm khi mất mạng", "Nộp thuế"],
  people: 120,
  entries: 2,
  unreadable: 0,
};

test("a phone of format 1, killed in the middle of a merge, opens whole and offline", async () => {
  const session = await phoneWith(midMerge.asyncStorage, midMerge.keychain).launch();
  const { company, personal, values } = session.current;
  expect(session.state$.me.user.email.peek()).toBe("lan@example.com");

  const tasks = await company.records("tasks").load();
  expect(tasks).toHaveLength(5);
  expect(states(tasks)).toEqual(
    expect.arrayContaining(["Gửi báo giá: doing", "Việc 1: todo", "Việc 2: todo"]),
  );
  expect(await company.records("comments").load()).toMatchObject([{ text: "Đã gọi khách" }]);
  expect(company.outbox.size).toBe(3);
  expect(await company.refused.load()).toMatchObject([{ label: "Dự án bị từ chối" }]);
  expect(await company.cursors.position(tasks[0].companyId)).toMatchObject({ isFull: false });
  expect(await values.find("consent")).toMatchObject({ value: true });

  expect(await personal.collection(notes).load()).toMatchObject([{ text: "Sau khi khôi phục" }]);
  await personal.undoReplace();
  expect(await personal.collection(notes).load()).toMatchObject([{ text: "Trước khi khôi phục" }]);
});

test("a conversion that is killed at any key is finished by the next launch", async () => {
  for (let limit = 0, isKilled = true; isKilled; limit += limit < 130 ? 13 : 1) {
    const { former, store, launch } = phoneWith({ ...unsentEdits.keys, "nhip.preferences": "x" });
    let left = limit;
    store.beforeWrite = former.beforeWrite = () => {
      if (left-- <= 0) throw new Error("killed");
    };
    await launch();
    isKilled = left < 0;
    left = Infinity;
    expect(await contentsOf(await launch())).toEqual(WHOLE);
    expect([...former.entries.keys()]).toEqual(["nhip.preferences"]);
  }
});

test("a missing page is reported, and the rest converts and can be saved to", async () => {
  const page = Object.keys(unsentEdits.keys).find((key) =>
    unsentEdits.keys[key].includes("Khách 1"),
  );
  const { [page]: _, ...keys } = unsentEdits.keys;
  const session = await phoneWith(keys).launch();
  const contents = await contentsOf(session);
  expect(contents).toEqual({ ...WHOLE, people: expect.any(Number), unreadable: 1 });
  expect(contents.people).toBeGreaterThan(0);
  const people = session.current.personal.collection(persons);
  await people.create({ name: "Lan", closeness: 3, reminderDays: 0, createdAt: "2027-01-06" });
  expect(people.all()).toHaveLength(contents.people + 1);
});

test("a missing log entry is reported, and hides none of the later ones", async () => {
  const entry = Object.keys(unsentEdits.keys).find((key) =>
    unsentEdits.keys[key].includes("Cà phê"),
  );
  const { [entry]: _, ...keys } = unsentEdits.keys;
  expect(await contentsOf(await phoneWith(keys).launch())).toEqual({
    ...WHOLE,
    entries: 1,
    unreadable: 1,
  });
});

test("a phone of format 2 opens whole and offline", async () => {
  const { store, launch } = phoneWith({});
  for (const entry of Object.entries(format2)) store.entries.set(...entry);
  expect(await contentsOf(await launch())).toEqual(WHOLE);
});

test("data from a newer app is refused and left as it is", async () => {
  const { store, launch } = phoneWith({});
  const newer = [["device:format", String(FORMAT_VERSION + 1)]];
  store.entries.set(...newer[0]);
  const session = await launch();
  expect(session.state$.peek()).toMatchObject({
    status: "signedOut",
    failure: expect.stringContaining("newer version"),
  });
  await expect(session.enter("https://nhip.test", "/auth/sign-in", {})).rejects.toThrow(
    "newer version",
  );
  expect([...store.entries]).toEqual(newer);
});
