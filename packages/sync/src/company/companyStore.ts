import type { Me, Member } from "@nhip/shared/api/accounts";
import type { SyncType } from "@nhip/shared/api/sync";
import { RESOURCE_NAMES, resourceOf, type ResourceName } from "@nhip/shared/records/resources";
import { workCompanies } from "@nhip/shared/records/viewer";
import { obtain } from "../maps";
import { Table } from "../records/table";
import type { Change, Disk } from "../storage/disk";
import { Cache } from "./cache";
import { CompanyCollection } from "./companyCollection";
import { Cursors, type RecordKey } from "./cursors";
import type { RefusedEdit } from "./edit";
import { Outbox } from "./outbox";
import { ProfileStore } from "./profileStore";
import { type SentEdit, SentEdits } from "./sentEdits";

export interface RecordInCompany {
  id: string;
  companyId: string | null;
}

const SYNC_TYPES: SyncType[] = [...RESOURCE_NAMES, "members"];

/** All that one user's phone holds of the server's. */
export class CompanyStore {
  readonly profileStore: ProfileStore;
  readonly outbox: Outbox;
  readonly cache: Cache;
  readonly cursors: Cursors;
  readonly members: Table<Member>;
  readonly refused: Table<RefusedEdit>;
  readonly sent: SentEdits;
  private readonly collections = new Map<ResourceName, unknown>();

  /** Reads the profile, the outbox and the records that it edits. The rest waits to be asked for. */
  static async open(disk: Disk, userId: string): Promise<CompanyStore> {
    const store = new CompanyStore(disk, userId);
    await Promise.all([store.profileStore.load(), store.outbox.load()]);
    const edits = store.outbox.list();
    for (const type of new Set(edits.map((edit) => edit.type))) {
      const ids = edits.filter((edit) => edit.type === type).map((edit) => edit.recordId);
      await store.records(type).reread(ids);
    }
    return store;
  }

  private constructor(
    readonly disk: Disk,
    readonly userId: string,
  ) {
    this.profileStore = new ProfileStore(disk, userId);
    this.outbox = new Outbox(disk, userId);
    this.cache = new Cache(disk, userId);
    this.cursors = new Cursors(disk, userId);
    this.members = new Table(disk, `${this.cache.folder}records/members`);
    this.refused = new Table(disk, `${userId}/refused`);
    this.sent = new SentEdits(disk, userId);
    for (const type of RESOURCE_NAMES) this.records(type);
  }

  records<R extends ResourceName>(type: R): CompanyCollection<R> {
    const make = () => new CompanyCollection(type, this);
    return obtain(this.collections, type, make) as CompanyCollection<R>;
  }

  table(type: SyncType): Table<RecordInCompany> {
    return (type === "members"
      ? this.members
      : this.records(type)) as unknown as Table<RecordInCompany>;
  }

  /** The change that stores a record as the server has it, or removes it. */
  confirm({ type, id }: RecordKey, record: RecordInCompany | null): Change {
    return record ? this.table(type).put(record) : this.table(type).erase(id);
  }

  /** Every stored record that passes the test. It reads them all, so it is for rare events. */
  async keysWhere(
    test: (type: SyncType, record: RecordInCompany) => boolean,
  ): Promise<RecordKey[]> {
    const keys: RecordKey[] = [];
    for (const type of SYNC_TYPES) {
      for (const record of await this.table(type).readStored()) {
        if (test(type, record)) keys.push({ type, id: record.id });
      }
    }
    return keys;
  }

  /** Stores a reply of `/me`, and in the same write drops the companies that the user has left. */
  async receiveMe(me: Me): Promise<void> {
    const changes = this.profileStore.changesFor(me);
    const kept = workCompanies(me).map(({ id }) => id);
    const left = this.profileStore.companyIds().filter((id) => !kept.includes(id));
    const lost = left.length === 0 ? [] : await this.removalsOutside(kept);
    const cursors = await Promise.all(left.map((id) => this.cursors.forget(id)));
    const isLeft = ({ companyId }: SentEdit): boolean => !kept.includes(companyId ?? "");
    const sent = left.length === 0 ? [] : await this.sent.forgetting(isLeft);
    await this.cache.write([...cursors.flat(), ...lost, ...sent, ...changes]);
  }

  /** Does what a removal from every company does. The outbox stays, for the next sign-in. */
  async dropCompanies(): Promise<void> {
    const { profile } = this.profileStore;
    const now = new Date(this.profileStore.now()).toISOString();
    if (profile)
      await this.receiveMe({
        user: profile.user,
        memberships: [],
        companies: [],
        formerMembers: [],
        now,
      });
  }

  /** A damaged cache is pulled anew. What is left of it shows meanwhile, and the outbox stays. */
  mendCache(): Promise<void> {
    return this.cache.check(async () => {
      await this.cursors.forgetAll();
      await this.disk.write(await this.removalsOutside(this.profileStore.companyIds()));
    });
  }

  dismissRefused(ids: string[]): Promise<void> {
    return this.disk.write(ids.map((id) => this.refused.erase(id)));
  }

  private async removalsOutside(companyIds: string[]): Promise<Change[]> {
    const keys = await this.keysWhere((type, one) => !isPulledBy(companyIds, type, one));
    return keys.map((key) => this.confirm(key, null));
  }
}

/** Each company's pull carries its own records and those of the whole group. */
export function isPulledBy(
  companyIds: string[],
  type: SyncType,
  { companyId }: RecordInCompany,
): boolean {
  const isGroupWide = type !== "members" && resourceOf(type).rights.read === "group";
  return companyId === null || isGroupWide ? companyIds.length > 0 : companyIds.includes(companyId);
}
