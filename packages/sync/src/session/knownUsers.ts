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
  /** Those who have given their last password here, and not signed in since. */
  private readonly recognised = new Set<string>();

  constructor(
    private readonly disk: Disk,
    private readonly hashPassword: HashPassword,
  ) {}

  all(): Promise<KnownUser[]> {
    return this.disk.values(TABLE);
  }

  async remember(id: string, address: string, password: string): Promise<void> {
    this.recognised.delete(id);
    const salt = this.disk.device.newId();
    // A page on plain HTTP has no WebCrypto, and must still be able to sign in.
    const verifier = await this.hash(password, salt).then(
      (hash) => ({ salt, hash }),
      () => null,
    );
    await this.disk.write([{ table: TABLE, id, value: { id, address, verifier } }]);
  }

  async knows({ id, verifier }: KnownUser, password: string): Promise<boolean> {
    const isRight =
      verifier !== null && (await this.hash(password, verifier.salt)) === verifier.hash;
    if (isRight) this.recognised.add(id);
    return isRight;
  }

  /** Any server can claim any user's id, so a new address does not open their data by itself. */
  async admits(id: string, address: string, password: string): Promise<boolean> {
    const known = await this.disk.get<KnownUser>(TABLE, id);
    if (!known || known.address === address || this.recognised.has(id)) return true;
    return this.knows(known, password);
  }

  forget(id: string): Promise<void> {
    return this.disk.write([{ table: TABLE, id, value: null }]);
  }

  /** Told in every tab. */
  onForget(listener: (id: string) => void): void {
    this.disk.watch(TABLE, (changes) => {
      for (const { id, value } of changes) if (value === null) listener(id);
    });
  }

  private async hash(password: string, salt: string): Promise<string> {
    return this.hashPassword(password.normalize("NFC"), salt);
  }
}
