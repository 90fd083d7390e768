import { id, instant } from "@nhip/shared/fields";
import { createQueue } from "@nhip/shared/queue";
import { attachments } from "@nhip/shared/records/attachment";
import { z } from "zod";
import type { Session } from "../db/driver";
import { lookup, pick, statement, type Placeholders } from "../db/statement";
import type { Tables } from "../db/tables";
import { invalid, Refusal } from "../http/refusal";
import type { Call } from "../http/route";
import { reach } from "../records/access";
import { createRecord } from "../records/edit";
import { writeOnce } from "../records/receipts";
import { findEntry, findRow } from "../records/rows";
import { inChunks, saveChunk } from "./chunks";
import { requireFileSize, requireRoom } from "./quota";
import { abandonUpload, UPLOAD_MS } from "./sweep";

/**
 * The bytes arrive first, into a file that belongs to nothing. One last write checks the rights and
 * the quota again and makes the attachment, so nobody ever sees half a file.
 */

export const uploadQuery = z.object({
  taskId: id,
  name: attachments.fields.name,
  commentId: id.optional(),
  id: id.optional(),
  updatedAt: instant.optional(),
});

type Upload = Call<unknown, z.output<typeof uploadQuery>>;

/** However many files are arriving, another write shares its commit with one chunk at most. */
const inTurn = createQueue();
const MEDIA_TYPE = /^[\w.+-]{1,100}\/[\w.+-]{1,150}$/;
/** What a client says when it does not know. The second is curl's default. */
const UNKNOWN_TYPES = ["application/octet-stream", "application/x-www-form-urlencoded"];

const openFile = statement((db, p: Placeholders<{ id: string; expiresAt: number }>) =>
  db.insertInto("files").values({ ...pick(p, ["id", "expiresAt"]), size: 0 }),
);

const openUpload = lookup((db, p: Placeholders<{ id: string; now: number }>) =>
  db.selectFrom("files").select("id").where("id", "=", p.id).where("expiresAt", ">=", p.now),
);

const attachFile = statement((db, p: Placeholders<Omit<Tables["files"], "expiresAt">>) =>
  db
    .updateTable("files")
    .set(pick(p, ["attachmentId", "commentId", "size"]))
    .where("id", "=", p.id),
);

export async function receiveFile(call: Upload): Promise<string> {
  const { db, caller, query, request, services, now } = call;
  const type = typeOf(request, query.name);
  const task = await reach(db, caller, "read", "tasks", query.taskId);
  const declaredSize = Number(request.headers.get("content-length"));
  requireFileSize(declaredSize);
  // A retry takes no more room, even if its first try filled the last of it.
  const mayBeRetry = query.id
    ? await findRow(db, { id: query.id })
    : request.headers.has("idempotency-key");
  if (!mayBeRetry) await requireRoom(db, services, declaredSize);

  const fileId = Bun.randomUUIDv7();
  await db.write((tx) => openFile(tx, { id: fileId, expiresAt: now + UPLOAD_MS }));
  try {
    const size = await receiveBytes(call, fileId);
    const draft = { ...query, companyId: task.row.companyId, type, size };
    const [json] = await writeOnce({ ...call, body: draft }, "attachments", async (writing) => {
      const { tx } = writing;
      const isNew = !(query.id && (await findRow(tx, { id: query.id })));
      if (isNew) await requireRoom(tx, services, size);
      await requireOpen(tx, call, fileId);
      const commentId = await commentOf(tx, call);
      const entry = await createRecord(writing, "attachments", { ...draft, commentId });
      if (isNew) await attachFile(tx, { id: fileId, attachmentId: entry.row.id, commentId, size });
      return [entry];
    });
    return json!;
  } finally {
    await db.write((tx) => abandonUpload(tx, { id: fileId }));
  }
}

async function receiveBytes(call: Upload, fileId: string): Promise<number> {
  let size = 0;
  let position = 0;
  for await (const bytes of inChunks(piecesOf(call.request))) {
    requireFileSize((size += bytes.length));
    const chunk = { fileId, position: position++, bytes };
    await inTurn(() =>
      call.db.write(async (tx) => {
        await requireOpen(tx, call, fileId);
        await saveChunk(tx, chunk);
      }),
    );
  }
  if (size === 0) throw invalid("body", { en: "The file is empty", vi: "Tệp không có nội dung" });
  return size;
}

async function* piecesOf({ body }: Request): AsyncGenerator<Uint8Array> {
  try {
    if (body) yield* body;
  } catch {
    throw cutOff();
  }
}

async function requireOpen(tx: Session, { services }: Upload, id: string): Promise<void> {
  if (!(await openUpload(tx, { id, now: services.now() }))) throw cutOff();
}

function cutOff(): Refusal {
  return new Refusal("unavailable", {
    en: "The file did not arrive whole. Send it again",
    vi: "Tệp chưa được gửi trọn vẹn. Hãy gửi lại",
  });
}

/** A file whose comment was deleted while it was on its way stays on the task by itself. */
async function commentOf(tx: Session, { query, caller }: Upload): Promise<string | null> {
  const comment = query.commentId && (await findEntry(tx, "comments", query.commentId))?.record;
  if (!comment) return null;
  if (comment.taskId === query.taskId && comment.creatorId === caller.user.id) return comment.id;
  throw invalid("commentId", {
    en: "Must be your own comment on this task",
    vi: "Phải là bình luận của chính bạn trong công việc này",
  });
}

function typeOf(request: Request, name: string): string {
  const bare = (type: string): string => type.split(";")[0]!.trim().toLowerCase();
  const declared = bare(request.headers.get("content-type") ?? "");
  if (declared === "multipart/form-data") {
    throw invalid("body", {
      en: "Send the file itself as the body, not a form",
      vi: "Hãy gửi trực tiếp nội dung tệp, không dùng biểu mẫu",
    });
  }
  if (MEDIA_TYPE.test(declared) && !UNKNOWN_TYPES.includes(declared)) return declared;
  // Bun knows the type of an extension, and opens nothing to tell it.
  return bare(Bun.file(`file${/\.\w{1,10}$/.exec(name)?.[0] ?? ""}`).type);
}
