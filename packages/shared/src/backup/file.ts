import { z } from "zod";
import { instant } from "../fields";
import type { Locale } from "../locale";
import { BackupError } from "./errors";

const FORMAT = "nhip-backup";
const VERSION = 1;
const ITERATIONS = 600_000;

/** A phone holds the file in memory several times over while it encrypts or decrypts. */
export const MAX_FILE_MB = 64;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
const MAX_PLAIN_BYTES = MAX_FILE_BYTES * 0.75 - 1024;

type Bytes = Uint8Array<ArrayBuffer>;

/** What the platform does natively. */
export interface BackupCrypto {
  subtle(): SubtleCrypto;
  randomBytes(count: number): Uint8Array;
  toBase64(bytes: Uint8Array): string;
  fromBase64(text: string): Uint8Array;
}

const envelope = z.object({ format: z.literal(FORMAT), version: z.int() });

const backupFile = envelope.extend({
  version: z.literal(VERSION),
  createdAt: instant,
  kdf: z.object({
    name: z.literal("PBKDF2"),
    hash: z.literal("SHA-256"),
    // The ceiling keeps a changed file from freezing the phone.
    iterations: z.int().min(210_000).max(5_000_000),
  }),
  salt: z.base64().length(24),
  iv: z.base64().length(16),
  ciphertext: z.string(),
});

export type BackupFile = z.output<typeof backupFile>;
type Header = Omit<BackupFile, "ciphertext">;

/** Returns the text of the file. */
export async function encryptBackup(
  contents: unknown,
  password: string,
  { crypto, now, locale }: { crypto: BackupCrypto; now: Date; locale: Locale },
): Promise<string> {
  const plain = utf8(JSON.stringify(contents));
  if (plain.length > MAX_PLAIN_BYTES) throw new BackupError("tooLarge", locale, MAX_FILE_MB);
  const header: Header = {
    format: FORMAT,
    version: VERSION,
    createdAt: now.toISOString(),
    kdf: { name: "PBKDF2", hash: "SHA-256", iterations: ITERATIONS },
    salt: crypto.toBase64(crypto.randomBytes(16)),
    iv: crypto.toBase64(crypto.randomBytes(12)),
  };
  const { cipher, key } = await cipherFor(header, password, crypto);
  const sealed = await crypto.subtle().encrypt(cipher, key, plain);
  return JSON.stringify({ ...header, ciphertext: crypto.toBase64(new Uint8Array(sealed)) });
}

/** All that can be checked without the password. */
export function readBackupFile(text: string, locale: Locale): BackupFile {
  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch {
    const isOurs = text.slice(0, 100).includes(`"${FORMAT}"`);
    throw new BackupError(isOurs ? "damaged" : "notABackup", locale);
  }
  const version = envelope.safeParse(json).data?.version;
  if (version === undefined) throw new BackupError("notABackup", locale);
  if (version > VERSION) throw new BackupError("newer", locale, `version ${version}`);
  const file = backupFile.safeParse(json).data;
  if (!file) throw new BackupError("damaged", locale);
  return file;
}

export async function decryptBackup(
  file: BackupFile,
  password: string,
  { crypto, locale }: { crypto: BackupCrypto; locale: Locale },
): Promise<unknown> {
  const { cipher, key } = await cipherFor(file, password, crypto);
  try {
    const sealed = crypto.fromBase64(file.ciphertext) as Bytes;
    return JSON.parse(new TextDecoder().decode(await crypto.subtle().decrypt(cipher, key, sealed)));
  } catch {
    throw new BackupError("cannotDecrypt", locale);
  }
}

async function cipherFor(
  { format, version, createdAt, kdf, salt, iv }: Header,
  password: string,
  crypto: BackupCrypto,
): Promise<{ cipher: AesGcmParams; key: CryptoKey }> {
  const subtle = crypto.subtle();
  const secret = utf8(password.normalize("NFC"));
  const bits = await subtle.deriveBits(
    { ...kdf, salt: crypto.fromBase64(salt) as Bytes },
    await subtle.importKey("raw", secret, "PBKDF2", false, ["deriveBits"]),
    256,
  );
  const header = [format, version, createdAt, kdf.name, kdf.hash, kdf.iterations, salt, iv];
  return {
    key: await subtle.importKey("raw", bits, "AES-GCM", false, ["encrypt", "decrypt"]),
    cipher: {
      name: "AES-GCM",
      iv: crypto.fromBase64(iv) as Bytes,
      additionalData: utf8(header.join("\n")),
    },
  };
}

function utf8(text: string): Bytes {
  return new TextEncoder().encode(text) as Bytes;
}
