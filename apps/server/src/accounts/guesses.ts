import { LIMITS } from "@nhip/shared/api/limits";
import { DAY_MS } from "@nhip/shared/days";
import ipaddr from "ipaddr.js";
import { findOnce, runOnce } from "../db/statement";
import type { Tables, UserRow } from "../db/tables";
import type { Transaction } from "../db/writer";
import { Refusal, tooOften } from "../http/refusal";
import type { PublicCall } from "../http/route";
import { digest, hashPassword, isPassword } from "./secrets";

type Row = Tables["attempts"];

/** Counts a guess at a secret against the caller's address, unless `attempt` resolves. */
export async function limitGuess<T>(call: PublicCall, attempt: () => Promise<T>): Promise<T> {
  const address = networkOf(call);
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
  await call.db.write((tx) => countAttempt(tx, call, login));
  if (!user?.passwordHash) {
    await hashPassword(password, call.services.options.fastPasswords);
    return false;
  }
  if (!(await isPassword(password, user.passwordHash))) return false;
  await call.db.write((tx) => trustAddress(tx, call, login));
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

/** Forgets the wrong passwords from the caller's address, and knows it as the owner's from now on. */
export async function trustAddress(
  tx: Transaction,
  call: PublicCall,
  login: string,
): Promise<void> {
  const { here, known } = keysOf(call, login);
  await runOnce(tx, (db) => db.deleteFrom("attempts").where("key", "=", here));
  await saveRow(tx, {
    key: known,
    count: 0,
    expiresAt: call.now + LIMITS.knownAddressDays * DAY_MS,
  });
}

/** One IPv6 customer has a whole /64 network. */
function networkOf(call: PublicCall): string {
  const address = call.address();
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join();
}

function keysOf(call: PublicCall, login: string): Record<"here" | "known" | "anywhere", string> {
  const here = digest(JSON.stringify([login, networkOf(call)]));
  return { here, known: `known ${here}`, anywhere: digest(JSON.stringify([login])) };
}

/**
 * Each address has its own allowance, so a stranger uses up only theirs. Those at which the owner
 * has not signed in also share one, so that having many is of little help.
 */
async function countAttempt(tx: Transaction, call: PublicCall, login: string): Promise<void> {
  const { here, known, anywhere } = keysOf(call, login);
  await countAgainst(tx, here, LIMITS.signInAttempts, call.now);
  if (await liveRow(tx, known, call.now)) return;
  await countAgainst(tx, anywhere, LIMITS.signInAttemptsFromNewAddresses, call.now);
}

async function countAgainst(
  tx: Transaction,
  key: string,
  limit: number,
  now: number,
): Promise<void> {
  const earlier = await liveRow(tx, key, now);
  if (earlier && earlier.count >= limit) throw tooOften(earlier.expiresAt - now);
  await saveRow(tx, {
    key,
    count: (earlier?.count ?? 0) + 1,
    expiresAt: earlier?.expiresAt ?? now + LIMITS.signInWindowMinutes * 60_000,
  });
}

function liveRow(tx: Transaction, key: string, now: number): Promise<Row | undefined> {
  return findOnce(tx, (db) =>
    db.selectFrom("attempts").selectAll().where("key", "=", key).where("expiresAt", ">", now),
  );
}

async function saveRow(tx: Transaction, row: Row): Promise<void> {
  await runOnce(tx, (db) =>
    db
      .insertInto("attempts")
      .values(row)
      .onConflict((conflict) => conflict.column("key").doUpdateSet(row)),
  );
}
