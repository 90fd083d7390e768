/*
 * A server that is restored from a backup forgets edits that it had confirmed. So the phone keeps
 * them for a while. `/me` tells of a restore and of when its backup was made; the edits sent since
 * then that the reloaded records lack are listed, to be sent again.
 */
import { DAY_MS } from "@nhip/shared/days";
import type { Bilingual } from "@nhip/shared/locale";
import { obtain } from "../maps";
import { isSame, Table } from "../records/table";
import type { Change, Disk, RowAddress } from "../storage/disk";
import type { CompanyStore } from "./companyStore";
import { type Edit, needs, type RefusedEdit, withEdits } from "./edit";
import { byOrder } from "./outbox";

export interface SentEdit extends Edit {
  companyId: string | null;
  /** A delete gets none. */
  revision?: number;
  /** By the server's clock. */
  sentAt: number;
}

const KEPT_MS = 90 * DAY_MS;
/** The phone knows the server's clock only roughly. */
const MARGIN_MS = 10_000;

const LOST: Bilingual = {
  en: "The server was restored from a backup made before this.",
  vi: "Máy chủ đã được khôi phục từ bản sao lưu có trước thay đổi này.",
};

export class SentEdits extends Table<SentEdit> {
  constructor(disk: Disk, userId: string) {
    super(disk, `${userId}/sent`);
  }

  /** The changes that forget those which pass the test. */
  async forgetting(test: (edit: SentEdit) => boolean): Promise<Change[]> {
    return (await this.readStored()).filter(test).map(({ id }) => this.erase(id));
  }

  forgettingOld(now: number): Promise<Change[]> {
    return this.forgetting(({ sentAt }) => now - sentAt > KEPT_MS);
  }
}

function checkedRestore({ userId }: CompanyStore): RowAddress {
  return { table: `${userId}/times`, id: "restore" };
}

/** Whether the server was restored, and what it lost is not listed yet. */
export async function mayHaveLostEdits(store: CompanyStore): Promise<boolean> {
  const restore = store.profileStore.profile?.restore;
  const { table, id } = checkedRestore(store);
  return Boolean(restore) && restore?.id !== (await store.disk.get(table, id));
}

/** Call it once every company has been pulled. */
export async function listLostEdits(store: CompanyStore): Promise<void> {
  const { disk, sent, refused } = store;
  const restore = store.profileStore.profile?.restore;
  if (!restore || !(await mayHaveLostEdits(store))) return;

  const lost = await lostAmong(store, await sent.readStored(), Date.parse(restore.backupAt));
  const missing = new Set(lost.filter(({ kind }) => kind === "create").map((one) => one.recordId));
  // Edits that were still unsent have been refused meanwhile, if their record was lost.
  const stranded = (await refused.load()).filter((edit) => needs(edit, missing));
  await disk.write([
    ...stranded.map((edit) => refused.put(asLost(store, edit))),
    ...lost.flatMap((edit) => [refused.put(asLost(store, edit)), sent.erase(edit.id)]),
    { ...checkedRestore(store), value: restore.id },
  ]);
}

/** Those sent since that moment whose effect the phone's records do not show. */
export async function lostAmong(
  store: CompanyStore,
  edits: readonly SentEdit[],
  since: number,
): Promise<SentEdit[]> {
  const byRecord = new Map<string, SentEdit[]>();
  for (const edit of [...edits].sort(byOrder)) obtain(byRecord, edit.recordId, () => []).push(edit);
  const lost: SentEdit[] = [];
  for (const [id, own] of byRecord) {
    const { type, kind: lastKind } = own.at(-1) as SentEdit;
    const record = await store.records(type).find(id);
    // The revision also tells of an earlier restore, which this phone may never have heard of.
    const later = own.filter(
      ({ sentAt, revision = 0 }) =>
        sentAt > since - MARGIN_MS || revision > (record?.revision ?? Infinity),
    );
    if (!record) {
      if (lastKind !== "remove") lost.push(...later);
      continue;
    }
    let redone: typeof record | undefined = record;
    const effective = later.filter((edit) => {
      const before = redone;
      redone = withEdits(before, [edit], store.userId);
      return !isAlike(before, redone);
    });
    if (!isAlike(record, redone)) lost.push(...effective);
  }
  return lost;
}

/** Apart from stamps, which the server may have corrected. */
function isAlike(one: object | undefined, other: object | undefined): boolean {
  const unstamped = (record?: object) =>
    record && Object.entries(record).filter(([field]) => !field.endsWith("At"));
  return isSame(unstamped(one), unstamped(other));
}

export function asLost({ disk }: CompanyStore, edit: Edit): RefusedEdit {
  return { ...edit, reason: LOST[disk.device.locale()], mayResend: true };
}

/** They keep their stamps, so that they undo nothing which was done after them. */
export function sendAgain(store: CompanyStore, ids: readonly string[]): Promise<void> {
  return store.disk.exclusively("outbox", async () => {
    const edits = (await store.refused.readStored())
      .filter(({ id, mayResend }) => mayResend && ids.includes(id))
      .sort(byOrder);
    await store.outbox.add(edits, (edit) => store.refused.erase(edit.id));
  });
}
