import type { Observable } from "@legendapp/state";
import type { Me } from "@nhip/shared/api/accounts";
import { DAY_MS } from "@nhip/shared/days";
import type { ApiClient } from "../api/client";
import { ApiError } from "../api/errors";
import type { Listeners } from "../listeners";
import type { RowAddress } from "../storage/disk";
import { answer, listing } from "./answers";
import type { CompanyStore } from "./companyStore";
import type { RefusedEdit } from "./edit";
import { adoptTask, pruneTasks } from "./olderTasks";
import { pullCompany, type Pulled } from "./pull";
import { sendOutbox } from "./send";
import { listLostEdits } from "./sentEdits";

export interface SyncStatus {
  isSyncing: boolean;
  /** By the device's clock. Null until the first sync on this device has ended. */
  lastSyncedAt: number | null;
  /** How many records a full pull has brought so far; null outside one. */
  received: number | null;
  /** Why the last attempt failed, if it did. */
  problem: string | null;
}

export const NEVER_SYNCED: SyncStatus = {
  isSyncing: false,
  lastSyncedAt: null,
  received: null,
  problem: null,
};

export interface SyncReports {
  status$: Observable<SyncStatus>;
  pulls: Listeners<Pulled>;
  refusals: Listeners<RefusedEdit>;
}

interface Times {
  syncedAt: number;
  prunedAt: number;
  /** By the server's clock. */
  heardAt: number;
}

const PRUNE_EVERY_MS = DAY_MS;
/** So that a pull with nothing new usually writes nothing. */
const SAVE_TIME_EVERY_MS = 300_000;

/** Exchanges with the server, one at a time across tabs, so that no reply overtakes a newer one. */
export class Syncer {
  private readonly place: RowAddress;
  private next?: Promise<boolean>;

  constructor(
    private readonly store: CompanyStore,
    readonly api: ApiClient,
    private readonly reports: SyncReports,
    private readonly syncHousehold: () => Promise<void>,
  ) {
    this.place = { table: `${store.userId}/times`, id: "sync" };
  }

  async loadStatus(): Promise<void> {
    const times = await this.store.disk.get<Times>(this.place.table, this.place.id);
    this.store.profileStore.heardAt ||= times?.heardAt ?? 0;
    this.reports.status$.set({ ...NEVER_SYNCED, lastSyncedAt: times?.syncedAt ?? null });
  }

  /** Sends the outbox, then pulls. It never rejects: false means that it should be tried again. */
  sync(): Promise<boolean> {
    // Calls share the run that has yet to start, which will see all that was done before them.
    this.next ??= this.exclusively(async () => {
      this.next = undefined;
      this.report({ isSyncing: true });
      const problem = await this.exchange().then(
        () => null,
        (error: Error) => error.message,
      );
      this.report({ isSyncing: false, received: null, problem });
      return problem === null;
    });
    return this.next;
  }

  refreshMe(): Promise<void> {
    return this.exclusively(() => this.fetchMe());
  }

  adoptTask(id: string): Promise<void> {
    return this.exclusively(() => adoptTask(this.store, this.api, id));
  }

  private async exchange(): Promise<void> {
    let stuck: ApiError | undefined;
    await sendOutbox(this.store, this.api, this.reports.refusals.emit).catch((error) => {
      // An edit that the server keeps failing on must not keep colleagues' changes away.
      if (error instanceof ApiError && error.status >= 500) stuck = error;
      else throw error;
    });
    await this.fetchMe();
    await this.store.mendCache();
    let received = 0;
    for (const companyId of this.store.profileStore.companyIds()) {
      await pullCompany(this.store, this.api, companyId, (page) => {
        if (page.isFull) this.report({ received: (received += page.changes.length) });
        this.reports.pulls.emit(page);
      });
    }
    await listLostEdits(this.store);
    await this.syncHousehold();
    if (stuck) throw stuck;
    await this.finish();
  }

  private async fetchMe(): Promise<void> {
    await this.store.receiveMe(
      await answer(this.store, this.api.get<Me>("/me"), listing("memberships")),
    );
  }

  private async finish(): Promise<void> {
    const { disk, profileStore } = this.store;
    const now = disk.device.now();
    const stored = await disk.get<Times>(this.place.table, this.place.id);
    const { prunedAt = now, syncedAt = 0 } = stored ?? {};
    const mustPrune = Math.abs(now - prunedAt) > PRUNE_EVERY_MS;
    if (mustPrune) {
      await pruneTasks(this.store);
      await disk.write(await this.store.sent.forgettingOld(profileStore.now()));
    }
    if (mustPrune || Math.abs(now - syncedAt) > SAVE_TIME_EVERY_MS) {
      const value: Times = {
        syncedAt: now,
        prunedAt: mustPrune ? now : prunedAt,
        heardAt: profileStore.heardAt,
      };
      await disk.write([{ ...this.place, value }]);
    }
    this.report({ lastSyncedAt: now });
  }

  private report(change: Partial<SyncStatus>): void {
    if (!this.api.isClosed) this.reports.status$.assign(change);
  }

  private exclusively<T>(job: () => Promise<T>): Promise<T> {
    return exchangeLock(this.store, job);
  }
}

export function exchangeLock<T>({ disk, userId }: CompanyStore, job: () => Promise<T>): Promise<T> {
  return disk.exclusively(`sync/${userId}`, job);
}
