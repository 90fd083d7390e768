import type { AnyRecord } from "@nhip/shared/records/define";
import type { ApiClient } from "../api/client";
import { ApiError } from "../api/errors";
import { answer, isEmpty, isRecord } from "./answers";
import { type CompanyStore, type RecordInCompany, isPulledBy } from "./companyStore";
import { type Edit, isWork, type RefusedEdit, withDependents } from "./edit";

/**
 * Sends the waiting edits in order, and stops at the first that must be tried again. An edit leaves
 * the outbox in the same write that stores its confirmed record, or lists it as refused. Files go
 * their own way, in `files/sendFiles.ts`.
 */
export async function sendOutbox(
  store: CompanyStore,
  api: ApiClient,
  onRefused: (edit: RefusedEdit) => void,
): Promise<void> {
  for (const edit of store.outbox.list()) {
    if (edit.type === "attachments" || !(await store.outbox.isWaiting(edit))) continue;
    try {
      await sendEdit(store, api, edit);
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) throw error;
      if (!isWork(edit)) {
        await store.disk.write([store.outbox.erase(edit)]);
        continue;
      }
      await refuse(store, edit, error.message);
      onRefused({ ...edit, reason: error.message });
    }
  }
}

export async function sendEdit(store: CompanyStore, api: ApiClient, edit: Edit): Promise<void> {
  await confirm(store, edit, await answer(store, request(api, edit), confirms(edit)));
}

/** An edit is confirmed only by its own record, and a delete only by an empty reply. */
function confirms(edit: Edit): typeof isEmpty {
  const { kind, recordId } = edit;
  if (mayBeGone(edit)) return (reply) => isEmpty(reply) || isRecord(recordId)(reply);
  return kind === "remove" ? isEmpty : isRecord(recordId);
}

/** Then nothing is lost if the server has no such record. The pull tells what it has instead. */
function mayBeGone({ kind, type, isExpected }: Edit): boolean {
  return Boolean(isExpected) || (kind === "update" && type === "notices");
}

function request(api: ApiClient, edit: Edit): Promise<RecordInCompany | undefined> {
  return call(api, edit).catch((error: unknown) => {
    const isGone = error instanceof ApiError && error.code === "not_found";
    if (isGone && (edit.kind === "remove" || mayBeGone(edit))) return undefined;
    throw error;
  });
}

function call(api: ApiClient, edit: Edit): Promise<RecordInCompany | undefined> {
  const { kind, type, recordId } = edit;
  const options = { idempotencyKey: edit.id };
  const body = { ...edit.fields, updatedAt: edit.stamp };
  if (edit.isExpected) return api.get(`/${type}/${recordId}`);
  if (kind === "create") return api.post(`/${type}`, { ...body, id: recordId }, options);
  if (kind === "update") return api.patch(`/${type}/${recordId}`, body, options);
  return api.delete<undefined>(`/${type}/${recordId}`, options);
}

export function confirm(store: CompanyStore, edit: Edit, record?: RecordInCompany): Promise<void> {
  // A record that no pull follows would stay on the phone for ever.
  const isFollowed = record && isPulledBy(store.profileStore.companyIds(), edit.type, record);
  const { companyId = null, revision } = (record ?? {}) as Partial<AnyRecord>;
  const sent = { ...edit, companyId, revision, sentAt: store.profileStore.now() };
  return store.cache.write([
    ...(edit.isExpected || !isWork(edit) ? [] : [store.sent.put(sent)]),
    store.confirm({ type: edit.type, id: edit.recordId }, isFollowed ? record : null),
    ...[edit, ...filesLeftBy(store, edit)].map((done) => store.outbox.erase(done)),
  ]);
}

/** Files that were still waiting when the user deleted their task or comment. */
function filesLeftBy({ outbox }: CompanyStore, { kind, recordId }: Edit): Edit[] {
  if (kind !== "remove") return [];
  return outbox
    .list()
    .filter(
      ({ type, fields }) =>
        type === "attachments" && [fields.taskId, fields.commentId].includes(recordId),
    );
}

export function refuse(store: CompanyStore, refused: Edit, reason: string): Promise<void> {
  const others = store.outbox.list().filter(({ id }) => id !== refused.id);
  return store.disk.write(
    withDependents(refused, others).flatMap((edit) => [
      store.refused.put({ ...edit, reason }),
      store.outbox.erase(edit),
    ]),
  );
}
