import { expect, test } from "bun:test";
import { randomBytes, randomUUID } from "node:crypto";
import { join } from "node:path";
import { LIMITS, MB } from "@nhip/shared/api/limits";
import { backUp } from "../backup/backup";
import { restore } from "../backup/restore";
import { execute } from "../db/migrations";
import { drawSitePhoto } from "../demo/sitePhoto";
import { clientOf, outcome } from "../testing/client";
import { upload } from "../testing/files";
import { scratchFolder } from "../testing/scratch";
import { startServer, startWorld } from "../testing/world";
import { CHUNK_BYTES } from "./chunks";
import { sweepFiles, UPLOAD_MS } from "./sweep";

async function withTask(options) {
  const world = await startWorld(options);
  const { id: taskId } = await world.addTask(world.admin);
  const { db } = world.server.services;
  const count = async (table) =>
    Number((await execute(db, `select count(*) as n from ${table}`))[0].n);
  async function stored() {
    await sweepFiles(db, world.clock.now);
    return { files: await count("files"), chunks: await count("chunks") };
  }
  return { ...world, taskId, db, stored };
}

const contentOf = async (who, { id }) => Buffer.from(await who.get(`/attachments/${id}/content`));

/** A body that the test feeds by hand. */
function openBody() {
  let controller;
  const body = new ReadableStream({ start: (given) => void (controller = given) });
  return { body, controller };
}

test.each([1, CHUNK_BYTES - 1, CHUNK_BYTES, 3 * CHUNK_BYTES + 7])(
  "a file of %i bytes comes back as it was sent",
  async (size) => {
    const { admin, taskId } = await withTask();
    const bytes = randomBytes(size);
    const { status, body } = await upload(admin, { taskId, name: "Bản vẽ tầng 2.pdf" }, bytes);
    expect(status).toBe(201);
    expect(body).toMatchObject({
      taskId,
      name: "Bản vẽ tầng 2.pdf",
      type: "application/pdf",
      size,
    });
    expect((await contentOf(admin, body)).equals(bytes)).toBe(true);
  },
);

test.each(["text/html", "image/svg+xml", "application/xhtml+xml", "text/javascript"])(
  "%s is served as a download that cannot run",
  async (type) => {
    const { admin, taskId } = await withTask();
    const name = `a"\r\nSet-Cookie: it's (ả).html`;
    const file = await upload(admin, { taskId, name }, "<script>", { "Content-Type": type });
    const { headers } = await admin.send("GET", `/attachments/${file.body.id}/content`);
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "application/octet-stream",
      "content-disposition": expect.stringMatching(/^attachment; filename\*=UTF-8''[\w%.-]+$/),
      "content-security-policy": expect.stringContaining("sandbox"),
      "x-content-type-options": "nosniff",
    });
  },
);

test("bad uploads are refused by name, and leave nothing behind", async () => {
  const { admin, taskId, companyId, join, addTask, stored } = await withTask();
  const other = await admin.post("/comments", {
    companyId,
    taskId: (await addTask(admin)).id,
    text: "C",
  });
  const tooLong = new Blob([new Uint8Array(LIMITS.fileBytes + 1)]).stream();
  expect([
    await outcome(upload(admin, { taskId }, "")),
    await outcome(upload(admin, { taskId, name: " " })),
    await outcome(upload(admin, {})),
    await outcome(upload(admin, { taskId, commentId: other.id })),
    await outcome(upload(admin, { taskId, id: taskId })),
    await outcome(
      upload(admin, { taskId }, "--", { "Content-Type": "multipart/form-data; boundary=-" }),
    ),
    await outcome(
      upload(admin, { taskId }, openBody().body, { "Content-Length": String(26 * MB) }),
    ),
    await outcome(upload(admin, { taskId }, tooLong)),
    await outcome(upload(await join("staff"), { taskId })),
  ]).toEqual([
    "400 invalid body",
    "400 invalid name",
    "400 invalid taskId",
    "400 invalid commentId",
    "409 conflict id",
    "400 invalid body",
    "413 too_large",
    "413 too_large",
    "404 not_found",
  ]);
  expect(await stored()).toEqual({ files: 0, chunks: 0 });
});

test("a retry stores one file, even at once and with the quota full", async () => {
  const { admin, taskId, stored } = await withTask({ fileQuotaMb: 2 });
  const bytes = randomBytes(MB);
  const id = randomUUID();
  const byId = () => upload(admin, { taskId, id }, bytes);
  const byKey = () => upload(admin, { taskId }, bytes, { "Idempotency-Key": "one" });
  const replies = await Promise.all([byId(), byId(), byKey(), byKey()]);
  replies.push(await byId(), await byKey());
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(201));
  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(2);
  expect(await stored()).toEqual({ files: 2, chunks: 8 });
});

test("the quota holds for uploads at once, and a deletion frees it", async () => {
  const { admin, taskId } = await withTask({ fileQuotaMb: 1 });
  const send = () => upload(admin, { taskId }, randomBytes(600_000));
  const replies = (await Promise.all([send(), send()])).sort((a, b) => a.status - b.status);
  expect(replies.map(({ status }) => status)).toEqual([201, 413]);
  expect(replies[1].body.error.message).toContain("1 MB");
  await admin.delete(`/attachments/${replies[0].body.id}`);
  expect(await outcome(send())).toBe("201");
});

test("a slow upload holds nobody up, shows to nobody, and is judged when it ends", async () => {
  const { admin, companyId, join, addTask, stored } = await withTask();
  const staff = await join("staff");
  const task = await addTask(admin, { assigneeId: staff.id });
  const { body, controller } = openBody();
  const sending = outcome(upload(staff, { taskId: task.id }, body));
  controller.enqueue(randomBytes(CHUNK_BYTES));
  while ((await stored()).chunks === 0) await Bun.sleep(1);
  await admin.patch(`/tasks/${task.id}`, { assigneeId: admin.id });
  expect(await admin.all(`/attachments?companyId=${companyId}`)).toEqual([]);
  controller.close();
  expect(await sending).toBe("404 not_found taskId");
  expect(await stored()).toEqual({ files: 0, chunks: 0 });
});

test("an upload that is cut off, or never ends, is swept away", async () => {
  const { admin, taskId, clock, stored } = await withTask();
  const [cut, endless] = [openBody(), openBody()];
  const sendings = [cut, endless].map(({ body }) => outcome(upload(admin, { taskId }, body)));
  for (const { controller } of [cut, endless]) controller.enqueue(randomBytes(CHUNK_BYTES));
  while ((await stored()).chunks < 2) await Bun.sleep(1);
  cut.controller.error(new Error("Connection closed"));
  expect(await sendings[0]).toBe("503 unavailable");
  expect(await stored()).toEqual({ files: 1, chunks: 1 });
  clock.now += UPLOAD_MS + 1;
  expect(await stored()).toEqual({ files: 0, chunks: 0 });
  endless.controller.close();
  expect(await sendings[1]).toBe("503 unavailable");
});

test("files go with their comment or task, but outlive a comment deleted on their way", async () => {
  const { admin, taskId, companyId, stored } = await withTask();
  const comment = () => admin.post("/comments", { companyId, taskId, text: "Ảnh hiện trường" });
  const [first, second] = [await comment(), await comment()];
  const gone = (await upload(admin, { taskId, commentId: first.id })).body;
  await upload(admin, { taskId, commentId: second.id }, randomBytes(10 * CHUNK_BYTES));
  await admin.delete(`/comments/${first.id}`);
  expect(await outcome(admin.send("GET", `/attachments/${gone.id}/content`))).toBe("404 not_found");
  expect((await upload(admin, { taskId, commentId: first.id })).body.commentId).toBeNull();
  expect(await stored()).toEqual({ files: 2, chunks: 11 });
  await admin.delete(`/tasks/${taskId}`);
  expect(await stored()).toEqual({ files: 0, chunks: 0 });
});

test("a photo has a thumbnail, and a file that only claims to be one has none", async () => {
  const { admin, taskId } = await withTask();
  const thumbnail = async (name, bytes) =>
    admin.send(
      "GET",
      `/attachments/${(await upload(admin, { taskId, name }, bytes)).body.id}/thumbnail`,
    );
  const { body } = await thumbnail("site.jpg", await (await drawSitePhoto(3)).bytes());
  expect(await new Bun.Image(body).metadata()).toMatchObject({ width: 400, height: 300 });
  expect(await outcome(thumbnail("fake.png", "<html>"))).toBe("404 not_found");
  expect(await outcome(thumbnail("a.pdf", "%PDF"))).toBe("404 not_found");
});

test("a backup restores every file byte for byte", async () => {
  const { admin, taskId, db } = await withTask();
  const bytes = randomBytes(5 * CHUNK_BYTES + 1);
  const file = (await upload(admin, { taskId }, bytes)).body;
  const path = join(scratchFolder(), "files.nhip");
  await backUp(db, path);
  const other = await startServer({ now: () => Date.parse(file.createdAt) });
  await restore(other.services.db, path);
  expect((await contentOf(clientOf(other.fetch, admin.token), file)).equals(bytes)).toBe(true);
});

test("files sent together are one notice, and those of a hand-in are none of their own", async () => {
  const { admin, join, addTask, clock } = await startWorld();
  const staff = await join("staff");
  const { id: taskId } = await addTask(admin, { assigneeId: staff.id, needsReview: true });
  for (const name of ["a.jpg", "b.jpg"]) await upload(staff, { taskId, name });
  clock.now += 3_600_000;
  await staff.patch(`/tasks/${taskId}`, { status: "done" });
  await upload(staff, { taskId });
  const { items } = await admin.get("/notices");
  expect(items.map(({ kind }) => kind)).toEqual(["submitted", "commented"]);
});
