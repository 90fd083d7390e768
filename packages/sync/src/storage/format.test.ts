import { expect, test } from "vitest";
import { z } from "zod";
import { Session } from "../session/session";
import { MemoryKeyValues } from "../testing/memoryKeyValues";
import { testDisk } from "../testing/testDisk";
import { FORMAT_VERSION } from "./format";
import format1 from "./format1.json";

const notes = { name: "notes", schema: z.any(), shelf: (note) => note.month };

async function launch(changes = {}) {
  const keyValues = new MemoryKeyValues(
    new Map(Object.entries({ ...format1.asyncStorage, ...changes })),
  );
  const session = new Session({
    device: testDisk(keyValues).device,
    secrets: { get: async (key) => format1.keychain[key] },
    adapter: () => Promise.reject(new Error("offline")),
  });
  await session.start();
  return { session, keyValues };
}

test("a phone of format 1, killed in the middle of a merge, opens whole and offline", async () => {
  const { session } = await launch();
  const { company, personal, values } = session.current;
  expect(session.state$.me.user.email.peek()).toBe("lan@example.com");

  const tasks = await company.records("tasks").load("mine");
  expect(tasks.map(({ title, status }) => `${title}: ${status}`).sort()).toEqual([
    "Gửi báo giá: doing",
    "Việc 1: todo",
    "Việc 2: todo",
  ]);
  const { id, companyId } = tasks.find(({ status }) => status === "doing");
  expect(await company.records("comments").load(id)).toMatchObject([{ text: "Đã gọi khách" }]);
  expect(await company.records("tasks").load("closed")).toHaveLength(2);
  expect(company.outbox.size).toBe(3);
  expect(await company.refused.load()).toMatchObject([{ label: "Dự án bị từ chối" }]);
  expect(await company.cursors.position(companyId)).toMatchObject({ isFull: false });
  expect(await values.find("consent")).toMatchObject({ value: true });

  expect(await personal.collection(notes).load("2027-01")).toMatchObject([
    { text: "Sau khi khôi phục" },
  ]);
  await personal.undoReplace();
  expect(await personal.collection(notes).load()).toMatchObject([{ text: "Trước khi khôi phục" }]);
});

test("data from a newer app is refused and left as it is", async () => {
  const root = JSON.parse(format1.asyncStorage["nhip/root"]);
  const rows = root.tables.device.value.pages[0].rows.value;
  rows.find(([, id]) => id === "format")[2] = FORMAT_VERSION + 1;
  const newer = { "nhip/root": JSON.stringify(root) };
  const { session, keyValues } = await launch(newer);
  expect(session.state$.peek()).toMatchObject({
    status: "signedOut",
    failure: expect.stringContaining("newer version"),
  });
  await expect(session.enter("https://nhip.test", "/auth/sign-in", {})).rejects.toThrow(
    "newer version",
  );
  expect(Object.fromEntries(keyValues.entries)).toEqual({ ...format1.asyncStorage, ...newer });
});
