import type { BackupCrypto } from "@nhip/shared/backup/file";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import type { Calendar } from "./calendar";
import type { DeviceKeys } from "./state";

type Bytes = Uint8Array<ArrayBuffer>;

const CURVE = { name: "ECDH", namedCurve: "P-256" };
const IV_BYTES = 12;

/**
 * AES-256-GCM for the calendar, and ECDH to hand its key to one device. Keys are base64. A `label`
 * names the household and the key's number, so a ciphertext opens nowhere else.
 */
export class Cipher {
  constructor(private readonly crypto: BackupCrypto) {}

  newKey(): string {
    return this.crypto.toBase64(this.crypto.randomBytes(32));
  }

  async newDeviceKeys(): Promise<DeviceKeys> {
    const subtle = this.crypto.subtle();
    const { publicKey, privateKey } = await subtle.generateKey(CURVE, true, ["deriveBits"]);
    return {
      publicKey: this.text(await subtle.exportKey("raw", publicKey)),
      privateKey: this.text(await subtle.exportKey("pkcs8", privateKey)),
    };
  }

  seal(calendar: Calendar, key: string, label: string): Promise<string> {
    return this.encrypt(deflateSync(strToU8(JSON.stringify(calendar))), this.bytes(key), label);
  }

  /** Undefined if that is not its key. */
  async open(ciphertext: string, key: string, label: string): Promise<Calendar | undefined> {
    const plain = await this.decrypt(ciphertext, this.bytes(key), label).catch(() => undefined);
    return plain && JSON.parse(strFromU8(inflateSync(new Uint8Array(plain))));
  }

  async wrap(key: string, recipient: string, label: string): Promise<string> {
    const once = await this.newDeviceKeys();
    const secret = await this.agree(once.privateKey, recipient, recipient);
    return `${once.publicKey}.${await this.encrypt(this.bytes(key), secret, label)}`;
  }

  /** Undefined if it was wrapped for another device. */
  unwrap(wrapped: string, own: DeviceKeys, label: string): Promise<string | undefined> {
    const [sender = "", ciphertext = ""] = wrapped.split(".");
    return this.agree(own.privateKey, sender, own.publicKey)
      .then(async (secret) => this.text(await this.decrypt(ciphertext, secret, label)))
      .catch(() => undefined);
  }

  /** The recipient's public key is part of the secret, and the server never sees it. */
  private async agree(privateKey: string, publicKey: string, recipient: string): Promise<Bytes> {
    const subtle = this.crypto.subtle();
    const shared = await subtle.deriveBits(
      {
        name: "ECDH",
        public: await subtle.importKey("raw", this.bytes(publicKey), CURVE, true, []),
      },
      await subtle.importKey("pkcs8", this.bytes(privateKey), CURVE, false, ["deriveBits"]),
      256,
    );
    const both = Uint8Array.from([...new Uint8Array(shared), ...this.bytes(recipient)]);
    return new Uint8Array(await subtle.digest("SHA-256", both));
  }

  private async encrypt(plain: Uint8Array, key: Bytes, label: string): Promise<string> {
    const iv = this.crypto.randomBytes(IV_BYTES) as Bytes;
    const sealed = await this.run("encrypt", iv, plain as Bytes, key, label);
    return `${this.crypto.toBase64(iv)}:${this.text(sealed)}`;
  }

  private async decrypt(ciphertext: string, key: Bytes, label: string): Promise<ArrayBuffer> {
    const [iv = "", sealed = ""] = ciphertext.split(":");
    return this.run("decrypt", this.bytes(iv), this.bytes(sealed), key, label);
  }

  private async run(
    way: "encrypt" | "decrypt",
    iv: Bytes,
    data: Bytes,
    key: Bytes,
    label: string,
  ): Promise<ArrayBuffer> {
    const subtle = this.crypto.subtle();
    const cipher = { name: "AES-GCM", iv, additionalData: strToU8(label) as Bytes };
    return subtle[way](cipher, await subtle.importKey("raw", key, "AES-GCM", false, [way]), data);
  }

  private bytes(text: string): Bytes {
    return this.crypto.fromBase64(text) as Bytes;
  }

  private text(bytes: ArrayBuffer): string {
    return this.crypto.toBase64(new Uint8Array(bytes));
  }
}
