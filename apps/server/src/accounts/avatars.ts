import { LIMITS } from "@nhip/shared/api/limits";
import type { Session } from "../db/driver";
import { lookup, runOnce, type Placeholders } from "../db/statement";
import type { UserRow } from "../db/tables";
import { tooLarge } from "../http/body";
import { invalid, notFound } from "../http/refusal";
import { SAFE_HEADERS } from "../http/replies";
import { publicRoute } from "../http/route";
import { randomSecret } from "./secrets";

const DATA_URI = /^data:image\/(?:png|jpeg|webp);base64,(.+)$/s;
const STORED_SIDE = 512;

const isWebp = (bytes: Buffer): boolean => bytes.toString("latin1", 8, 12) === "WEBP";
const isJpeg = (bytes: Buffer): boolean => bytes.toString("hex", 0, 2) === "ffd8";

/** Decodes the upload and encodes it anew, so that only its pixels are kept. Gives base64. */
export async function cleanAvatar(dataUri: string): Promise<string> {
  const bytes = Buffer.from(DATA_URI.exec(dataUri)?.[1] ?? "", "base64");
  if (bytes.length > LIMITS.avatarBytes) throw tooLarge(LIMITS.avatarBytes, "image");
  const side = LIMITS.avatarSide;
  try {
    const image = new Bun.Image(bytes, { maxPixels: side * side }).resize(
      STORED_SIDE,
      STORED_SIDE,
      { fit: "inside", withoutEnlargement: true },
    );
    // Any other picture may have clear parts, which in a JPEG would turn black.
    return await (isJpeg(bytes) ? image.jpeg() : image.webp()).toBase64();
  } catch {
    throw invalid("image", {
      en: `Choose a PNG, JPEG or WebP picture of at most ${side} × ${side} pixels`,
      vi: `Hãy chọn ảnh PNG, JPEG hoặc WebP, tối đa ${side} × ${side} điểm ảnh`,
    });
  }
}

export async function replaceAvatar(
  tx: Session,
  user: UserRow,
  jpeg: string | null,
): Promise<Pick<UserRow, "avatarId">> {
  await runOnce(tx, (db) => db.deleteFrom("avatars").where("id", "=", user.avatarId ?? ""));
  if (jpeg === null) return { avatarId: null };
  const id = randomSecret();
  await runOnce(tx, (db) => db.insertInto("avatars").values({ id, jpeg }));
  return { avatarId: id };
}

const findAvatar = lookup((db, p: Placeholders<{ id: string }>) =>
  db.selectFrom("avatars").select("jpeg").where("id", "=", p.id),
);

export const avatarRoute = publicRoute({
  method: "GET",
  path: "/avatars/:code",
  summary: "An avatar. Its address cannot be guessed, and changes with the picture",
  mediaType: "image/*",
  async handle({ db, params }) {
    const avatar = await findAvatar(db, { id: params.code! });
    if (!avatar) throw notFound();
    const bytes = Buffer.from(avatar.jpeg, "base64");
    return new Response(bytes, {
      headers: {
        ...SAFE_HEADERS,
        "Content-Type": isWebp(bytes) ? "image/webp" : "image/jpeg",
        "Cache-Control": "private, max-age=31536000, immutable",
      },
    });
  },
});
