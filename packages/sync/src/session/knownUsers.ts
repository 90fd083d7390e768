import type { Disk } from "../storage/disk";

/** A slow, salted hash, as text. It rejects where the platform has none. */
export type HashPassword = (password: string, salt: string) => Promise<string>;

export interface KnownUser {
  id: string;
  /** The server that they last signed in to. */
  address: string;
  verifier: { salt: string; hash: string } | null;
}

const TABLE = "users";

/** Who has signed in on this device, with a way to recognise their password without a server. */
export class KnownUsers {
  constructor(
    private readonly disk: Disk,
    private readonly hashPassword: HashPassword,
  ) {}

  all(): Promise<KnownUser[]> {
    return this.disk.values(TABLE);
  }

  get(id: string): Promise<KnownUser | undefined> {
    return this.disk.get(TABLE, id);
  }

  async remember(id: string, address: string, password: string): Promise<void> {
    const salt = this.disk.device.newId();
    // A page on plain HTTP has no WebCrypto, and must still be able to sign in.
    const verifier = await this.hash(password, salt).then(
      (hash) => ({ salt, hash }),
      () => null,
    );
    await this.disk.write([{ table: TABLE, id, value: { id, address, verifier } }]);
  }

  async knows({ verifier }: KnownUser, password: string): Promise<boolean> {
    return verifier !== null && (await this.hash(password, verifier.salt)) === verifier.hash;
  }

  forget(id: string): Promise<void> {
    return this.disk.write([{ table: TABLE, id, value: null }]);
  }

  private async hash(password: string, salt: string): Promise<string> {
    return this.hashPassword(password.normalize("NFC"), salt);
  }
}
