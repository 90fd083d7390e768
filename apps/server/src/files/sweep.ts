import type { Database } from "../db/database";
import { lookup, statement, type Placeholders } from "../db/statement";

/**
 * A file with no attachment is one that is still arriving, or one that nobody wants any more. Those
 * are deleted here a few chunks at a time, so that deleting a task of 50 files holds nobody up.
 */

/** An upload that is not whole after this long is given up. */
export const UPLOAD_MS = 6 * 3_600_000;
const CHUNKS_A_STEP = 8;

/** Frees a file's share of the quota at once, and leaves its bytes to the next sweep. */
export const detachFile = statement((db, p: Placeholders<{ id: string }>) =>
  db
    .updateTable("files")
    .set({ attachmentId: null, expiresAt: 0 })
    .where("attachmentId", "=", p.id),
);

export const abandonUpload = statement((db, p: Placeholders<{ id: string }>) =>
  db
    .updateTable("files")
    .set({ expiresAt: 0 })
    .where("id", "=", p.id)
    .where("attachmentId", "is", null),
);

const nextExpired = lookup((db, p: Placeholders<{ now: number }>) =>
  db
    .selectFrom("files")
    .select("id")
    .where("attachmentId", "is", null)
    .where("expiresAt", "<", p.now)
    .limit(1),
);

const deleteSomeChunks = statement((db, p: Placeholders<{ id: string }>) =>
  db
    .deleteFrom("chunks")
    .where("fileId", "=", p.id)
    .where("position", "in", (eb) =>
      eb.selectFrom("chunks").select("position").where("fileId", "=", p.id).limit(CHUNKS_A_STEP),
    )
    .returning("position"),
);

const deleteFile = statement((db, p: Placeholders<{ id: string }>) =>
  db.deleteFrom("files").where("id", "=", p.id),
);

export async function sweepFiles(database: Database, now: number): Promise<void> {
  while (await nextExpired(database, { now })) {
    await database.write(async (tx) => {
      const file = await nextExpired(tx, { now });
      if (file && (await deleteSomeChunks(tx, file)).length < CHUNKS_A_STEP)
        await deleteFile(tx, file);
    });
  }
}
