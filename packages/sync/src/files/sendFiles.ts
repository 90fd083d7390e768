import type { Attachment } from "@nhip/shared/records/attachment";
import type { ApiClient } from "../api/client";
import { ApiError } from "../api/errors";
import { answer, isRecord } from "../company/answers";
import type { CompanyStore } from "../company/companyStore";
import type { Edit, RefusedEdit } from "../company/edit";
import { confirm, refuse, sendEdit } from "../company/send";
import { exchangeLock } from "../company/syncer";
import { LocalError } from "../errors";
import type { FileStore } from "./fileStore";
import { transfer } from "./transfers";

/**
 * An attachment waits in the outbox like any other edit, but is sent from here, outside the lock that
 * edits and pulls share: a large file on a poor connection holds up nothing but later files.
 */

export interface FileLane {
  store: CompanyStore;
  api: ApiClient;
  files: FileStore;
  /** From 0 to 1 while a file is on its way, and without a fraction once it no longer is. */
  onProgress(id: string, fraction?: number): void;
  onRefused(edit: RefusedEdit): void;
}

/** A file that fails stays for the next time. It rejects if the server cannot be reached at all. */
export async function sendFiles(lane: FileLane): Promise<void> {
  const { store } = lane;
  for (const edit of store.outbox.list()) {
    if (edit.type !== "attachments" || mustWait(store, edit)) continue;
    if (!(await store.outbox.isWaiting(edit))) continue;
    try {
      await send(lane, edit);
    } catch (error) {
      const isLost = error instanceof LocalError && error.code === "fileGone";
      if (isLost || (error instanceof ApiError && error.isRefusal)) {
        await refuse(store, isLost ? { ...edit, mayResend: false } : edit, error.message);
        lane.onRefused({ ...edit, reason: error.message });
      } else {
        // One file that a proxy keeps cutting off must not keep the others back.
        await lane.api.get("/me", { quiet: true });
      }
    }
  }
}

/** The server must first have its task and its comment, and its own upload before a removal. */
function mustWait({ outbox }: CompanyStore, edit: Edit): boolean {
  return [edit.fields.taskId, edit.fields.commentId, edit.recordId].some((id) =>
    outbox.editsOf(String(id)).some((other) => other.kind === "create" && other.id !== edit.id),
  );
}

async function send(lane: FileLane, edit: Edit): Promise<void> {
  const { store, api, files } = lane;
  if (edit.kind !== "create") return exchangeLock(store, () => sendEdit(store, api, edit));

  // If only the reply to an earlier try was lost, a pull has brought the record since.
  const isThere = Boolean((await store.records("attachments").find(edit.recordId))?.revision);
  if (!isThere && isWanted(store, edit)) await upload(lane, edit);
  if (!isWanted(store, edit)) return store.disk.write([store.outbox.erase(edit)]);
  // The upload's own reply may be older than a pull by now, so the record is read again in turn.
  await exchangeLock(store, async () => {
    const reading = api.get<Attachment>(`/attachments/${edit.recordId}`);
    await confirm(
      store,
      edit,
      await answer(store, reading, isRecord(edit.recordId)).catch(ignore("not_found")),
    );
  });
  await files.markSent(edit.recordId).catch(() => {});
}

/** Not once the user has removed it, or its comment or task. */
function isWanted({ outbox }: CompanyStore, edit: Edit): boolean {
  return outbox.editsOf(edit.recordId).at(-1)?.id === edit.id;
}

async function upload({ store, api, files, onProgress }: FileLane, edit: Edit): Promise<void> {
  const id = edit.recordId;
  const { taskId, commentId, name, type } = edit.fields as Attachment;
  if (!(await files.uriOf(id))) throw new LocalError("fileGone", store.disk.device.locale());
  const controller = new AbortController();
  const stopWatching = store.outbox.changes.add(() => isWanted(store, edit) || controller.abort());
  try {
    const sending = transfer(
      api,
      "/attachments",
      (call) => files.upload(id, { ...call, headers: { ...call.headers, "Content-Type": type } }),
      {
        params: { id, taskId, commentId, name, updatedAt: edit.stamp },
        onProgress: (fraction) => onProgress(id, fraction),
        controller,
      },
    );
    // A conflict means that it arrived on an earlier try, and has been deleted since.
    await answer(store, sending, isRecord(id)).catch(ignore("conflict"));
  } catch (error) {
    if (isWanted(store, edit)) throw error;
  } finally {
    stopWatching();
    onProgress(id);
  }
}

function ignore(code: ApiError["code"]): (error: unknown) => undefined {
  return (error) => {
    if (error instanceof ApiError && error.code === code) return undefined;
    throw error;
  };
}
