import { LIMITS, MB } from "@nhip/shared/api/limits";
import type { Session } from "../db/driver";
import { lookup } from "../db/statement";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";

const usedBytes = lookup((db) =>
  db
    .selectFrom("files")
    .select((eb) => eb.fn.sum("size").as("total"))
    .where("attachmentId", "is not", null),
);

export function requireFileSize(size: number): void {
  if (size <= LIMITS.fileBytes) return;
  const most = `${LIMITS.fileBytes / MB} MB`;
  throw new Refusal("too_large", {
    en: `A file can be at most ${most}`,
    vi: `Mỗi tệp tối đa ${most}`,
  });
}

export async function requireRoom(
  session: Session,
  { options }: Services,
  size: number,
): Promise<void> {
  const quotaMb = options.fileQuotaMb ?? LIMITS.fileQuotaMb;
  if (Number((await usedBytes(session))!.total) + size <= quotaMb * MB) return;
  throw new Refusal("too_large", {
    en: `The server's ${quotaMb} MB for files is used up. Delete some, or ask its administrator for more`,
    vi: `Máy chủ đã dùng hết ${quotaMb} MB dành cho tệp. Hãy xóa bớt tệp hoặc nhờ quản trị viên tăng dung lượng`,
  });
}
