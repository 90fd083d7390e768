import type { BackupCrypto } from "@nhip/shared/backup/file";
import type { CompanyStore } from "@nhip/sync/company/companyStore";
import { ONLY_TAB } from "@nhip/sync/device";
import { TaskFiles } from "@nhip/sync/files/taskFiles";
import { Household } from "@nhip/sync/household/household";
import { Session } from "@nhip/sync/session/session";
import { PhoneStorage } from "@nhip/sync/storage/phoneStorage";
import { MemoryKeyValues } from "@nhip/sync/testing/memoryKeyValues";
import axios from "axios";
import { ADDRESS, type Office, PASSWORD } from "./office";
import { memoryFiles } from "./phoneFiles";
import { Random } from "./random";

export interface Call {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export interface Reply {
  status: number;
  text: string;
}

/** Carries a call to the server and its reply back, or rejects. */
export type Carrier = (call: Call) => Promise<Reply>;

export const CRYPTO: BackupCrypto = {
  subtle: () => crypto.subtle,
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  toBase64: (bytes) => Buffer.from(bytes).toString("base64"),
  fromBase64: (text) => new Uint8Array(Buffer.from(text, "base64")),
};

/** The real sync package, over storage, a clock and a network that can be made to fail. */
export class Phone {
  session!: Session;
  /** Those of whoever is signed in. */
  files!: TaskFiles;
  household!: Household;
  clockSkew = 0;
  isStorageFull = false;
  /** The most rows that storage writes as one. */
  maxEntries = 900;
  /** The app is killed just before this many more keys have been written. */
  writesUntilKill = Infinity;
  /** Every id that the phone has made, in order. */
  readonly ids: string[] = [];
  readonly entries = new Map<string, string>();
  readonly fileContents = new Map<string, string>();
  readonly keychain = new Map<string, string>();
  private readonly random: Random;
  private run = { isKilled: false };

  constructor(
    readonly name: string,
    private readonly office: Office,
    public carry: Carrier = (call) => office.serve(call),
  ) {
    this.random = new Random(name);
  }

  get isKilled(): boolean {
    return this.run.isKilled;
  }

  get store(): CompanyStore {
    return this.session.signedIn().company;
  }

  /** Kills the app if it runs, and starts it with nothing but what is stored. */
  async launch(): Promise<void> {
    this.run.isKilled = true;
    this.run = { isKilled: false };
    const { run } = this;
    const whileAlive = <T>(act: () => T): T => {
      if (run.isKilled) throw new Error("The app was killed");
      return act();
    };
    const keyValues = new MemoryKeyValues(this.entries);
    const beforeWrite = (isAdding: boolean): void => {
      if (!run.isKilled && --this.writesUntilKill <= 0) run.isKilled = true;
      whileAlive(() => {
        if (this.isStorageFull && isAdding) throw new Error("The disk is full");
      });
    };
    keyValues.beforeWrite = (_key, value) => beforeWrite(value !== null);
    const carry: Carrier = async (call) => {
      const reply = await whileAlive(() => this.carry(call));
      return whileAlive(() => reply);
    };
    this.writesUntilKill = Infinity;

    this.session = new Session({
      device: {
        storage: new PhoneStorage(keyValues, keyValues, this.maxEntries),
        tabs: ONLY_TAB,
        newId: () => this.ids[this.ids.push(this.random.id()) - 1] as string,
        now: () => this.office.now + this.clockSkew,
        locale: () => "en",
      },
      secrets: {
        get: async (key) => this.keychain.get(key) ?? null,
        set: async (key, value) => void whileAlive(() => this.keychain.set(key, value)),
        remove: async (key) => void whileAlive(() => this.keychain.delete(key)),
      },
      hashPassword: async (password, salt) => String(Bun.hash(salt + password)),
      syncHousehold: async () => (run.isKilled ? undefined : this.household.exchange()),
      adapter: async (config) => {
        const { status, text } = await carry({
          method: String(config.method).toUpperCase(),
          url: axios.getUri(config),
          headers: config.headers.toJSON(true),
          body: config.data,
        });
        return { status, data: text, statusText: "", headers: {}, config };
      },
    });
    const { session } = this;
    session.switches.add(() => {
      if (!session.current || run.isKilled) return;
      const { company: store, syncer, userId } = session.current;
      this.household = new Household(session.current, CRYPTO);
      const files = memoryFiles(this.fileContents, userId, carry, beforeWrite);
      this.files = new TaskFiles({
        store,
        api: syncer.api,
        files,
        onProgress: () => {},
        onRefused: () => {},
      });
    });
    await session.start();
  }

  signIn(login: string, password = PASSWORD, address = ADDRESS): Promise<void> {
    return this.session.enter(address, "/auth/sign-in", { login, password });
  }

  async sync(): Promise<boolean> {
    const { files } = this;
    const hasSynced = (await this.session.current?.syncer.sync()) ?? false;
    await files?.catchUp();
    return hasSynced;
  }
}
