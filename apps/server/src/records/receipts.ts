import type { ResourceName } from "@nhip/shared/records/resources";
import { lookup, pick, type Placeholders, statement } from "../db/statement";
import type { Tables } from "../db/tables";
import { invalid, Refusal } from "../http/refusal";
import type { Call } from "../http/route";
import { reach, writeRecords, type Writing } from "./access";
import type { Entry } from "./rows";

const KEY = /^[\x20-\x7e]{1,200}$/;

const findReceipt = lookup((db, p: Placeholders<{ userId: string; key: string }>) =>
  db.selectFrom("receipts").selectAll().where("userId", "=", p.userId).where("key", "=", p.key),
);

const saveReceipt = statement((db, p: Placeholders<Tables["receipts"]>) =>
  db.insertInto("receipts").values(pick(p, ["userId", "key", "fingerprint", "ids", "at"])),
);

/**
 * Runs a write once for each `Idempotency-Key`, and gives the JSON of the records that it wrote. A
 * retry gives those records as they stand by then.
 */
export function writeOnce(
  call: Call,
  type: ResourceName,
  work: (writing: Writing) => Promise<Entry[]>,
): Promise<string[]> {
  const key = call.request.headers.get("idempotency-key");
  if (key !== null && !KEY.test(key)) {
    throw invalid("Idempotency-Key", {
      en: "At most 200 ASCII characters",
      vi: "Tối đa 200 ký tự ASCII",
    });
  }

  return writeRecords(call, async (writing) => {
    const { tx, caller, now } = writing;
    const userId = caller.user.id;
    const receipt = key === null ? undefined : await findReceipt(tx, { userId, key });
    const entries: Entry[] = receipt ? [] : await work(writing);
    if (receipt) {
      if (receipt.fingerprint !== fingerprintOf(call, type)) throw keyReused();
      for (const id of JSON.parse(receipt.ids))
        entries.push(await reach(tx, caller, "read", type, id));
    } else if (key !== null) {
      const ids = JSON.stringify(entries.map(({ row }) => row.id));
      await saveReceipt(tx, { userId, key, fingerprint: fingerprintOf(call, type), ids, at: now });
    }
    return entries.map(({ row }) => row.json!);
  });
}

/** Leaves out the stamps, which a phone may correct between tries. */
function fingerprintOf({ request, params, body }: Call, type: ResourceName): string {
  const text = JSON.stringify([request.method, type, params.id, body], (field, value) =>
    field === "updatedAt" || field === "completedAt" ? undefined : value,
  );
  return Bun.hash.wyhash(text).toString(36);
}

function keyReused(): Refusal {
  const words = {
    en: "This key was already used for a different request",
    vi: "Khóa này đã được dùng cho một yêu cầu khác",
  };
  return new Refusal("conflict", words, "Idempotency-Key");
}
