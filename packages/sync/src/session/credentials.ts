import type { Disk } from "../storage/disk";
import { DEVICE_TABLE } from "../storage/format";
import type { SecretStore } from "./secretStore";

/** A token is kept in one piece with its user and the server that issued it. */
export interface Credential {
  userId: string;
  address: string;
  token: string;
}

/** The last server's address outlives a sign-in, to fill the next one's form. */
interface Marker {
  address: string;
  userId: string | null;
}

const SECRET = "nhip.credential";
const MARKER = { table: DEVICE_TABLE, id: "session" };

/** Who is signed in. The token is in the keychain, and counts only while the disk names its user. */
export class Credentials {
  constructor(
    private readonly disk: Disk,
    private readonly secrets: SecretStore,
  ) {}

  async read(): Promise<{ address: string | null; credential?: Credential }> {
    const marker = await this.disk.get<Marker>(MARKER.table, MARKER.id);
    const secret = marker?.userId ? await this.secrets.get(SECRET) : null;
    const credential: Credential | undefined = secret ? JSON.parse(secret) : undefined;
    return {
      address: marker?.address ?? null,
      credential: credential?.userId === marker?.userId ? credential : undefined,
    };
  }

  async save(credential: Credential): Promise<void> {
    const { address, userId } = credential;
    await this.secrets.set(SECRET, JSON.stringify(credential));
    await this.disk.write([{ ...MARKER, value: { address, userId } }]);
  }

  /** Either half is enough to sign out, so it succeeds on a full disk too. */
  async clear(address: string): Promise<void> {
    const unmark = (): Promise<void> =>
      this.disk.write([{ ...MARKER, value: { address, userId: null } }]);
    await this.forgetToken().then(() => unmark().catch(() => {}), unmark);
  }

  forgetToken(): Promise<void> {
    return this.secrets.remove(SECRET);
  }

  /** Told of sign-ins and sign-outs, in any tab. */
  onChange(listener: () => void): void {
    this.disk.watch(MARKER.table, (changes) => {
      if (changes.some(({ id }) => id === MARKER.id)) listener();
    });
  }
}
