import { observable } from "@legendapp/state";
import type { Me, TokenReply } from "@nhip/shared/api/accounts";
import { createQueue } from "@nhip/shared/queue";
import { ApiClient, type ClientOptions } from "../api/client";
import { answer, listing } from "../company/answers";
import type { Profile } from "../company/profileStore";
import { exchangeLock, NEVER_SYNCED, Syncer, type SyncReports } from "../company/syncer";
import type { Device } from "../device";
import { LocalError } from "../errors";
import { Listeners } from "../listeners";
import { obtain } from "../maps";
import { Disk } from "../storage/disk";
import { openFormat } from "../storage/format";
import { type Account, openAccount } from "./account";
import { type Credential, Credentials } from "./credentials";
import { type HashPassword, KnownUsers } from "./knownUsers";
import type { SecretStore } from "./secretStore";
import { SignOuts } from "./signOuts";

export interface SessionOptions extends Pick<ClientOptions, "adapter" | "watch" | "httpsOnly"> {
  device: Device;
  secrets: SecretStore;
  hashPassword: HashPassword;
  /** Reads what the first screen needs, before the status turns to "signedIn". */
  prepare?(account: Account): Promise<unknown>;
  /** The family's part of each sync. */
  syncHousehold?(user: SignedIn): Promise<void>;
}

export interface SessionState {
  status: "starting" | "signedOut" | "signedIn";
  me: Profile | null;
  /** The server signed in to, or the last one. */
  address: string | null;
  /** The server ended the last sign-in. */
  hasExpired: boolean;
  /** Why the device's data could not be opened. Nobody can sign in until `start` succeeds. */
  failure: string | null;
}

export interface SignedIn extends Account {
  credential: Credential;
  syncer: Syncer;
}

type Entrance = "/auth/sign-in" | "/auth/accept" | "/setup" | "/household/accounts";

/** Who is using the app, and their data. */
export class Session {
  readonly state$ = observable<SessionState>({
    status: "starting",
    me: null,
    address: null,
    hasExpired: false,
    failure: null,
  });
  readonly reports: SyncReports = {
    status$: observable({ ...NEVER_SYNCED }),
    pulls: new Listeners(),
    refusals: new Listeners(),
  };
  /** Told whenever `current` changes. */
  readonly switches = new Listeners();
  readonly disk: Disk;
  readonly knownUsers: KnownUsers;
  readonly signOuts: SignOuts;
  current?: SignedIn;
  private readonly credentials: Credentials;
  private readonly accounts = new Map<string, Promise<Account>>();
  private readonly inTurn = createQueue();

  constructor(private readonly options: SessionOptions) {
    this.disk = new Disk(options.device);
    this.knownUsers = new KnownUsers(this.disk, options.hashPassword);
    this.credentials = new Credentials(this.disk, options.secrets);
    this.signOuts = new SignOuts(this.disk, options.secrets, this.client.bind(this));
    this.credentials.onChange(() => void this.start());
    this.knownUsers.onForget((userId) => this.accounts.delete(userId));
  }

  /** Takes up the stored sign-in, with no network. It never rejects: see `failure`. */
  start(): Promise<void> {
    return this.inTurn(async () => {
      try {
        await this.checkFormat();
        const { address, credential } = await this.credentials.read();
        this.state$.assign({ address, failure: null });
        if (!credential) this.switchTo(undefined);
        else if (credential.token !== this.current?.credential.token) await this.resume(credential);
      } catch (error) {
        this.state$.failure.set((error as Error).message);
        this.switchTo(undefined);
      }
    });
  }

  /** For calls that need no token, or with the one that this address issued. */
  client(
    address: string,
    token?: string,
    onUnauthorized?: ClientOptions["onUnauthorized"],
  ): ApiClient {
    const { device, adapter, watch, httpsOnly } = this.options;
    const transport = { adapter, watch, httpsOnly };
    return new ApiClient({ address, token, onUnauthorized, locale: device.locale, ...transport });
  }

  /** Signs in through any of the routes that answer with a token. */
  async enter<Body extends { password: string }>(
    address: string,
    entrance: Entrance,
    body: Body,
  ): Promise<void> {
    await this.checkFormat();
    const { token } = await this.client(address).post<TokenReply>(entrance, body);
    const me = await answer(
      this,
      this.client(address, token).get<Me>("/me"),
      listing("memberships"),
    );
    const userId = me.user.id;
    if (!(await this.knownUsers.admits(userId, address, body.password))) {
      throw new LocalError("otherServer", this.disk.device.locale());
    }
    if (this.current) await this.signOut();
    const { company } = await this.open(userId);
    await exchangeLock(company, () => company.receiveMe(me));
    await this.knownUsers.remember(userId, address, body.password);
    await this.credentials.save({ userId, address, token });
    await this.start();
  }

  /** Works offline too. The user's personal data and unsent edits stay for their next sign-in. */
  async signOut(): Promise<void> {
    const { credential } = this.signedIn();
    const signOut = await this.signOuts.note(credential);
    await this.leave(credential.address).finally(() => void this.signOuts.end(signOut));
  }

  /** For a shared computer: nothing of the user's stays on it. */
  async signOutAndErase(): Promise<void> {
    const account = this.signedIn();
    await this.signOut();
    await this.erase(account);
  }

  async changePassword(current: string, password: string): Promise<void> {
    const { syncer, userId, credential } = this.signedIn();
    await syncer.api.post("/auth/password", { current, password });
    await this.knownUsers.remember(userId, credential.address, password);
  }

  /** Deletes the account on the server, and then all that this device keeps for it. */
  async deleteAccount(): Promise<void> {
    const account = this.signedIn();
    await account.syncer.api.delete("/me");
    await this.leave(account.credential.address);
    this.state$.hasExpired.set(false);
    await this.erase(account);
  }

  signedIn(): SignedIn {
    if (!this.current) throw new LocalError("signedOut", this.disk.device.locale());
    return this.current;
  }

  open(userId: string): Promise<Account> {
    return obtain(this.accounts, userId, async () => {
      const account = await openAccount(this.disk, userId).catch((error) => {
        this.accounts.delete(userId);
        throw error;
      });
      account.company.profileStore.changes.add(() => this.state$.me.set(this.profile()));
      return account;
    });
  }

  /** iOS keeps the keychain through a reinstall, so a first run clears the old token. */
  private checkFormat(): Promise<void> {
    return openFormat(this.disk, () => this.credentials.forgetToken());
  }

  private async resume(credential: Credential): Promise<void> {
    const { userId, address, token } = credential;
    if (this.current) this.switchTo(undefined);
    const account = await this.open(userId);
    const api = this.client(address, token, ({ revoked }) => {
      if (api.isClosed) return;
      api.isClosed = true;
      this.expire(account, credential, revoked).catch(() => this.switchTo(undefined));
    });
    const syncer = new Syncer(account.company, api, this.reports, async () =>
      this.options.syncHousehold?.(user),
    );
    const user: SignedIn = { ...account, credential, syncer };
    await Promise.all([syncer.loadStatus(), this.options.prepare?.(account)]);
    this.state$.hasExpired.set(false);
    this.switchTo(user);
  }

  /** The records go first: if the app is killed in between, its next call is refused again. */
  private async expire(
    { company }: Account,
    { address, token }: Credential,
    isRevoked = false,
  ): Promise<void> {
    this.state$.hasExpired.set(true);
    if (isRevoked) await exchangeLock(company, () => company.dropCompanies()).catch(() => {});
    if (this.current && this.current.credential.token !== token) return;
    await this.leave(address);
  }

  private async erase({ userId, company }: Account): Promise<void> {
    await exchangeLock(company, () => this.disk.purge(`${userId}/`));
    await this.knownUsers.forget(userId);
  }

  private async leave(address: string): Promise<void> {
    await this.credentials.clear(address);
    await this.start();
  }

  private switchTo(next: SignedIn | undefined): void {
    const former = this.current;
    if (former) former.syncer.api.isClosed = true;
    this.current = next;
    this.state$.assign({ status: next ? "signedIn" : "signedOut", me: this.profile() });
    if (former !== next) this.switches.emit();
  }

  private profile(): Profile | null {
    return this.current?.company.profileStore.profile ?? null;
  }
}
