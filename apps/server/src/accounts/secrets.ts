import { randomBytes } from "node:crypto";
import { createQueue } from "@nhip/shared/queue";

/** Each hash takes 19 MB and a whole core, so a morning's sign-ins take turns. */
const inTurn = createQueue();

export function randomSecret(): string {
  return randomBytes(24).toString("base64url");
}

/** Tokens and codes are stored as this, so that a copy of the database signs nobody in. */
export function digest(secret: string): string {
  return Bun.SHA256.hash(secret, "base64url");
}

export function hashPassword(password: string, isFast = false): Promise<string> {
  const cost = isFast ? { memoryCost: 8, timeCost: 1 } : { memoryCost: 19_456, timeCost: 2 };
  return inTurn(() => Bun.password.hash(password, { algorithm: "argon2id", ...cost }));
}

export function isPassword(password: string, hash: string): Promise<boolean> {
  return inTurn(() => Bun.password.verify(password, hash));
}
