import type { Session } from "../db/driver";
import { lookup, pick, statement, type Placeholders } from "../db/statement";
import type { Tables } from "../db/tables";
import { countGarbage } from "../garbage";

/**
 * A file is rows of one chunk each. Every chunk is a write or a read of its own, so a slow sender
 * or receiver holds neither the database nor more than a chunk of memory.
 */

export const CHUNK_BYTES = 256 * 1024;
/** The position at which a photo's thumbnail is kept, so that it goes wherever its file goes. */
export const THUMBNAIL = -1;

type Chunk = Tables["chunks"];

export const saveChunk = statement((db, p: Placeholders<Chunk>) =>
  db
    .insertInto("chunks")
    .values(pick(p, ["fileId", "position", "bytes"]))
    .onConflict((conflict) => conflict.doNothing()),
);

export const findChunk = lookup((db, p: Placeholders<Omit<Chunk, "bytes">>) =>
  db
    .selectFrom("chunks")
    .select("bytes")
    .where("fileId", "=", p.fileId)
    .where("position", "=", p.position),
);

/** Cuts pieces of any size into chunks. Each is overwritten by the next. */
export async function* inChunks(pieces: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const chunk = Buffer.allocUnsafe(CHUNK_BYTES);
  let filled = 0;
  for await (let piece of pieces) {
    while (piece.length > 0) {
      const part = piece.subarray(0, CHUNK_BYTES - filled);
      chunk.set(part, filled);
      filled += part.length;
      piece = piece.subarray(part.length);
      if (filled < CHUNK_BYTES) continue;
      yield chunk;
      countGarbage(CHUNK_BYTES);
      filled = 0;
    }
  }
  if (filled > 0) yield chunk.subarray(0, filled);
}

export function readFile(
  db: Session,
  { id: fileId, size }: Pick<Tables["files"], "id" | "size">,
): ReadableStream<Uint8Array> {
  let position = 0;
  return new ReadableStream({
    async pull(controller) {
      // SQLite answers at once, so without this a quick receiver would keep other requests out.
      await new Promise(setImmediate);
      const chunk = await findChunk(db, { fileId, position });
      if (!chunk) return controller.error(new Error("A file was deleted while it was being read"));
      controller.enqueue(chunk.bytes);
      if (++position * CHUNK_BYTES >= size) controller.close();
    },
  });
}
