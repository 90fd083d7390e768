import type { Change as ServerChange, SyncPage } from "@nhip/shared/api/sync";
import type { ApiClient } from "../api/client";
import type { Change } from "../storage/disk";
import { answer, listing } from "./answers";
import { type CompanyStore, isPulledBy } from "./companyStore";
import { nameOf, type RecordKey } from "./cursors";

export interface Pulled {
  companyId: string;
  changes: ServerChange[];
  /** Part of a first pull or a reload, so the records are not news. */
  isFull: boolean;
}

/** Brings one company up to date. Each page is one write with its cursor, so it can resume. */
export async function pullCompany(
  store: CompanyStore,
  api: ApiClient,
  companyId: string,
  onPage: (page: Pulled) => void,
): Promise<void> {
  const { cursors } = store;
  let { cursor, isFull = false } = (await cursors.position(companyId)) ?? {};
  const stale = new Map<string, RecordKey>();
  if (isFull) for (const key of await cursors.stale(companyId)) stale.set(nameOf(key), key);

  function fetchPage(from: string | undefined): Promise<SyncPage> {
    const call = api.get<SyncPage>("/sync", { params: { companyId, cursor: from } });
    return answer(store, call, listing("changes"));
  }

  for (let next: Promise<SyncPage> | undefined = fetchPage(cursor); next;) {
    const page: SyncPage = await next;
    // It travels while this page is stored, and is never awaited if that fails.
    next = page.more ? fetchPage(page.cursor) : undefined;
    next?.catch(() => {});
    const writes: Change[] = [];

    if (cursor === undefined || page.reset) {
      isFull = true;
      for (const key of await store.keysWhere((...held) => isPulledBy([companyId], ...held))) {
        stale.set(nameOf(key), key);
        writes.push(cursors.markStale(companyId, key, true));
      }
    }
    const receive = (key: RecordKey, record: ServerChange["record"]): void => {
      writes.push(store.confirm(key, record));
      if (stale.delete(nameOf(key))) writes.push(cursors.markStale(companyId, key, false));
    };
    for (const change of page.changes) receive(change, change.record);
    if (!page.more) for (const key of stale.values()) receive(key, null);

    if (writes.length > 0 || isFull || page.cursor !== cursor) {
      writes.push(cursors.move(companyId, { cursor: page.cursor, isFull: isFull && page.more }));
      await store.cache.write(writes);
    }
    if (page.changes.length > 0) onPage({ companyId, changes: page.changes, isFull });
    ({ cursor } = page);
  }
}
