import { LIMITS } from "@nhip/shared/api/limits";
import { findOnce, runOnce } from "../db/statement";
import type { UserRow } from "../db/tables";
import type { Transaction } from "../db/writer";
import { Refusal, tooOften } from "../http/refusal";
import type { PublicCall } from "../http/route";
import { digest, hashPassword } from "./secrets";

/** Counts a guess at a secret against the caller's address, unless `attempt` resolves. */
export async function limitGuess<T>(call: PublicCall, attempt: () => Promise<T>): Promise<T> {
  const address = call.address();
  call.services.guessLimiter.take(address, call.now);
  try {
    const result = await attempt();
    call.services.guessLimiter.giveBack(address);
    return result;
  } catch (error) {
    if (!(error instanceof Refusal)) call.services.guessLimiter.giveBack(address);
    throw error;
  }
}

/**
 * Whether the password is the user's. Attempts are counted before they are tried, and a login that
 * nobody has is counted and takes as long, so that neither haste nor the answer reveals anything.
 */
export async function tryPassword(
  call: PublicCall,
  login: string,
  user: UserRow | undefined,
  password: string,
): Promise<boolean> {
  await call.db.write((tx) => countAttempt(tx, digest(login), call.now));
  if (!user?.passwordHash) {
    await hashPassword(password, call.services.options.fastPasswords);
    return false;
  }
  if (!(await Bun.password.verify(password, user.passwordHash))) return false;
  await call.db.write((tx) => forgetAttempts(tx, [login]));
  return true;
}

export async function requirePassword(
  call: PublicCall,
  user: UserRow,
  password: string,
  field: string,
): Promise<void> {
  if (await tryPassword(call, (user.email ?? user.phone)!, user, password)) return;
  const words = { en: "That is not the current password", vi: "Mật khẩu hiện tại không đúng" };
  throw new Refusal("wrong_password", words, field);
}

export async function forgetAttempts(tx: Transaction, logins: (string | null)[]): Promise<void> {
  const keys = logins.map((login) => digest(login ?? ""));
  await runOnce(tx, (db) => db.deleteFrom("attempts").where("key", "in", keys));
}

async function countAttempt(tx: Transaction, key: string, now: number): Promise<void> {
  const earlier = await findOnce(tx, (db) =>
    db.selectFrom("attempts").selectAll().where("key", "=", key).where("expiresAt", ">", now),
  );
  if (earlier && earlier.count >= LIMITS.signInAttempts) throw tooOften(earlier.expiresAt - now);
  const row = {
    key,
    count: (earlier?.count ?? 0) + 1,
    expiresAt: earlier?.expiresAt ?? now + LIMITS.signInWindowMinutes * 60_000,
  };
  await runOnce(tx, (db) =>
    db
      .insertInto("attempts")
      .values(row)
      .onConflict((conflict) => conflict.column("key").doUpdateSet(row)),
  );
}
