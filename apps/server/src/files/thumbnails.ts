import { createQueue } from "@nhip/shared/queue";
import type { Database } from "../db/database";
import { lookup, type Placeholders } from "../db/statement";
import type { Tables } from "../db/tables";
import { findChunk, readFile, saveChunk, THUMBNAIL } from "./chunks";

const SIDE = 400;
const MAX_PIXELS = 25_000_000;

type StoredFile = Pick<Tables["files"], "id" | "size">;

export const fileOf = lookup((db, p: Placeholders<{ id: string }>) =>
  db.selectFrom("files").select(["id", "size"]).where("attachmentId", "=", p.id),
);

/** A decoded photo takes many megabytes, so one is reduced at a time. */
const inTurn = createQueue();

/** A small WebP of a photo, made when first asked for. Empty if the photo cannot be read. */
export async function thumbnailOf(
  db: Database,
  attachmentId: string,
  file: StoredFile,
): Promise<Uint8Array> {
  const place = { fileId: file.id, position: THUMBNAIL };
  const stored = await findChunk(db, place);
  if (stored) return stored.bytes;
  return inTurn(async () => {
    const bytes = (await findChunk(db, place))?.bytes ?? (await reduce(db, file));
    await db.write(async (tx) => {
      if (await fileOf(tx, { id: attachmentId })) await saveChunk(tx, { ...place, bytes });
    });
    return bytes;
  });
}

async function reduce(db: Database, file: StoredFile): Promise<Uint8Array> {
  const photo = await new Response(readFile(db, file)).bytes();
  return new Bun.Image(photo, { maxPixels: MAX_PIXELS })
    .resize(SIDE, SIDE, { fit: "inside", withoutEnlargement: true })
    .webp({ quality: 70 })
    .buffer()
    .catch(() => Buffer.alloc(0));
}
