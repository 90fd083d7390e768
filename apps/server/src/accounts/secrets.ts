import { randomBytes } from "node:crypto";

export function randomSecret(): string {
  return randomBytes(24).toString("base64url");
}

/** Tokens and codes are stored as this, so that a copy of the database signs nobody in. */
export function digest(secret: string): string {
  return Bun.SHA256.hash(secret, "base64url");
}

export function hashPassword(password: string, isFast = false): Promise<string> {
  const cost = isFast ? { memoryCost: 8, timeCost: 1 } : { memoryCost: 19_456, timeCost: 2 };
  return Bun.password.hash(password, { algorithm: "argon2id", ...cost });
}
