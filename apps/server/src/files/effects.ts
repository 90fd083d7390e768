import { type Placeholders, statement } from "../db/statement";
import { tellOfActivity } from "../notices/activity";
import type { Effects } from "../records/effects";
import { findEntry } from "../records/rows";
import { storeDeleted } from "../records/store";
import { detachFile } from "./sweep";

const filesOfComment = statement((db, p: Placeholders<{ id: string }>) =>
  db.selectFrom("files").select("attachmentId").where("commentId", "=", p.id),
);

/** The files that someone adds to a task within one such span make one notice. */
const NOTICE_SPAN_MS = 600_000;

export const attachmentEffects: Effects = {
  async edited(writing, { record }, { stamp }) {
    const task = (await findEntry(writing.tx, "tasks", record.taskId as string))!;
    // A comment, a hand-in and a completion have each been told already.
    if (record.commentId || task.record.review === "waiting" || task.record.status === "done")
      return;
    const bulkId = `${task.row.id} ${Math.floor(Date.parse(stamp) / NOTICE_SPAN_MS)}`;
    await tellOfActivity(writing, task, { bulkId });
  },
  deleted: async ({ tx }, { record }) => void (await detachFile(tx, record)),
};

export const deleteFilesOfComment: NonNullable<Effects["deleted"]> = async (
  writing,
  { record },
) => {
  for (const { attachmentId } of await filesOfComment(writing.tx, record)) {
    const attachment = attachmentId && (await findEntry(writing.tx, "attachments", attachmentId));
    if (attachment) await storeDeleted(writing, attachment);
  }
};
