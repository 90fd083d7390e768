import type { TokenReply } from "@nhip/shared/api/accounts";
import type { Session } from "../db/driver";
import { runOnce } from "../db/statement";
import type { Tables } from "../db/tables";
import type { Transaction } from "../db/writer";
import type { PublicCall } from "../http/route";
import { accountsChanged } from "./caller";
import { deviceOf } from "./devices";
import { digest, randomSecret } from "./secrets";

export async function startSession(
  tx: Session,
  userId: string,
  { now, request }: PublicCall,
): Promise<TokenReply> {
  const token = randomSecret();
  const device = deviceOf(request.headers.get("user-agent") ?? "");
  await runOnce(tx, (db) =>
    db.insertInto("sessions").values({ tokenHash: digest(token), userId, usedAt: now, device }),
  );
  return { token };
}

/** Ends those of a user's sign-ins whose token's hash passes `test`, and says how many. */
export async function endSessions(
  tx: Transaction,
  userId: string,
  test: (tokenHash: string) => boolean,
): Promise<number> {
  const all = await sessionsOf(tx, userId);
  const ended = all.filter(({ tokenHash }) => test(tokenHash));
  for (const { tokenHash } of ended) {
    await runOnce(tx, (db) => db.deleteFrom("sessions").where("tokenHash", "=", tokenHash));
    await runOnce(tx, (db) => db.insertInto("revocations").values({ tokenHash }));
  }
  accountsChanged(tx);
  return ended.length;
}

/** The latest used first. */
export function sessionsOf(session: Session, userId: string): Promise<Tables["sessions"][]> {
  return runOnce(session, (db) =>
    db.selectFrom("sessions").selectAll().where("userId", "=", userId).orderBy("usedAt", "desc"),
  );
}

export async function voidResetLinks(tx: Session, userId: string): Promise<void> {
  await runOnce(tx, (db) => db.deleteFrom("codes").where("userId", "=", userId));
}

/** Sets or clears the password, which voids reset links and every sign-in but `keptTokenHash`. */
export async function setPassword(
  tx: Transaction,
  userId: string,
  passwordHash: string | null,
  keptTokenHash = "",
): Promise<void> {
  await runOnce(tx, (db) =>
    db
      .updateTable("users")
      .set((eb) => ({ passwordHash, passwordVersion: eb("passwordVersion", "+", 1) }))
      .where("id", "=", userId),
  );
  await voidResetLinks(tx, userId);
  await endSessions(tx, userId, (tokenHash) => tokenHash !== keptTokenHash);
}
