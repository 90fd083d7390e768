import { LIMITS } from "@nhip/shared/api/limits";
import { DAY_MS } from "@nhip/shared/days";
import type { ApiClient } from "../api/client";
import { ApiError } from "../api/errors";
import type { Disk } from "../storage/disk";
import type { SecretStore } from "./secretStore";

interface SignOut {
  address: string;
  token: string;
  at: number;
}

const SECRET = "nhip.signOuts";

/** The tokens of those who have signed out here, kept in the keychain until their server has ended them. */
export class SignOuts {
  private readonly sending = new Set<string>();

  constructor(
    private readonly disk: Disk,
    private readonly secrets: SecretStore,
    private readonly client: (address: string, token: string) => ApiClient,
  ) {}

  /** Gives what `end` takes. A keychain that fails does not stop a sign-out. */
  async note({ address, token }: Omit<SignOut, "at">): Promise<SignOut> {
    const signOut = { address, token, at: this.disk.device.now() };
    await this.change((all) => [...all, signOut]).catch(() => {});
    return signOut;
  }

  /** It never rejects: what fails waits for the next call. */
  async endAll(): Promise<void> {
    const all = await this.read().catch(() => []);
    await Promise.all(all.map((signOut) => this.end(signOut)));
  }

  async end({ address, token, at }: SignOut): Promise<void> {
    if (this.sending.has(token)) return;
    this.sending.add(token);
    const hasLapsed = this.disk.device.now() - at > LIMITS.idleTokenDays * DAY_MS;
    const hasEnded = await this.client(address, token)
      .post<object>("/auth/sign-out", {}, { quiet: true })
      .then(
        // The server's answer is empty, unlike a proxy's notice.
        (reply) => Object.keys(reply ?? {}).length === 0,
        (error: unknown) => error instanceof ApiError && error.code === "unauthorized",
      );
    if (hasEnded || hasLapsed)
      await this.change((all) => all.filter((each) => each.token !== token)).catch(() => {});
    this.sending.delete(token);
  }

  private async read(): Promise<SignOut[]> {
    return JSON.parse((await this.secrets.get(SECRET)) ?? "[]");
  }

  private change(edit: (all: SignOut[]) => SignOut[]): Promise<void> {
    return this.disk.exclusively(SECRET, async () => {
      const all = edit(await this.read());
      await (all.length > 0
        ? this.secrets.set(SECRET, JSON.stringify(all))
        : this.secrets.remove(SECRET));
    });
  }
}
