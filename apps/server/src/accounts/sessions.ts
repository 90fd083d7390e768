import type { TokenReply } from "@nhip/shared/api/accounts";
import type { Session } from "../db/driver";
import { runOnce } from "../db/statement";
import type { Transaction } from "../db/writer";
import { accountsChanged } from "./caller";
import { digest, randomSecret } from "./secrets";

export async function startSession(tx: Session, userId: string, now: number): Promise<TokenReply> {
  const token = randomSecret();
  await runOnce(tx, (db) =>
    db.insertInto("sessions").values({ tokenHash: digest(token), userId, usedAt: now }),
  );
  return { token };
}

/** Sets or clears the password, which voids reset links and every sign-in but `keptTokenHash`. */
export async function setPassword(
  tx: Transaction,
  userId: string,
  passwordHash: string | null,
  keptTokenHash = "",
): Promise<void> {
  await runOnce(tx, (db) => db.updateTable("users").set({ passwordHash }).where("id", "=", userId));
  await runOnce(tx, (db) => db.deleteFrom("codes").where("userId", "=", userId));
  await runOnce(tx, (db) =>
    db.deleteFrom("sessions").where("userId", "=", userId).where("tokenHash", "!=", keptTokenHash),
  );
  accountsChanged(tx);
}
