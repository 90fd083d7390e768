import { createQueue } from "@nhip/shared/queue";
import type { Attachment } from "@nhip/shared/records/attachment";
import type { Task } from "@nhip/shared/records/task";
import { UnreachableError } from "../api/errors";
import { answer, isRecord } from "../company/answers";
import type { RefusedEdit } from "../company/edit";
import { mayHaveLostEdits } from "../company/sentEdits";
import { LocalError } from "../errors";
import { obtain } from "../maps";
import { type FileLane, sendFiles } from "./sendFiles";
import { transfer } from "./transfers";

export interface ChosenFile extends Pick<Attachment, "name" | "type" | "size"> {
  /** Temporary: it may not outlast the app. */
  uri: string;
}

/** The files of one user's tasks on this device: those to send, and copies of those seen. */
export class TaskFiles {
  private readonly fetching = new Map<string, Promise<string>>();
  /** Browsers open six connections to a server, and edits must find one free. */
  private readonly thumbnailQueues = [createQueue(), createQueue(), createQueue()];
  private thumbnailCount = 0;

  private nextSending?: Promise<void>;
  private mustSweep = true;

  constructor(private readonly lane: FileLane) {
    const { disk, userId, cache } = lane.store;
    for (const table of [`${cache.folder}records/attachments`, `${userId}/refused`]) {
      disk.watch(table, (changes) => (this.mustSweep ||= changes.some(({ value }) => !value)));
    }
  }

  /** Resolves once all of them would survive a restart. All or none. */
  attach(
    { id: taskId, companyId }: Pick<Task, "id" | "companyId">,
    chosen: readonly ChosenFile[],
    commentId: string | null = null,
  ): Promise<Attachment[]> {
    const { store, files } = this.lane;
    return this.exclusively("files", async () => {
      const drafts = [];
      for (const { uri, ...facts } of chosen) {
        const id = store.disk.device.newId();
        await files.keep(id, uri);
        drafts.push({ ...facts, id, companyId, taskId, commentId });
      }
      return store.records("attachments").createMany(drafts);
    });
  }

  /** Puts a refused file back in the outbox. */
  retry({ id, recordId, fields }: RefusedEdit): Promise<void> {
    const { store } = this.lane;
    return this.exclusively("files", async () => {
      await store.records("attachments").create({ ...(fields as Attachment), id: recordId });
      await store.dismissRefused([id]);
    });
  }

  /** Deletes what is no longer wanted and sends what waits. What fails is left for the next call. */
  async catchUp(): Promise<void> {
    // The copy of a file that a restore lost may be the only one.
    await mayHaveLostEdits(this.lane.store)
      .then((mayHave) => (mayHave ? undefined : this.sweep()))
      .catch(() => (this.mustSweep = true));
    if (!this.lane.store.outbox.list().some(({ type }) => type === "attachments")) return;
    // Calls share the run that has yet to start.
    this.nextSending ??= this.exclusively("uploads", () => {
      this.nextSending = undefined;
      return sendFiles(this.lane).catch(() => {});
    });
    await this.nextSending;
  }

  /** Where the whole file is on this device, fetching it if it is not here yet. */
  content({ id, size }: Pick<Attachment, "id" | "size">): Promise<string> {
    const { onProgress } = this.lane;
    return this.copyOf(id, () =>
      this.download(id, `/attachments/${id}/content`, size, (fraction) => onProgress(id, fraction))
        .catch((error) => this.explain(id, error))
        .finally(() => onProgress(id)),
    );
  }

  /** A photo that the server does not have yet, or cannot give just now, stands for its thumbnail. */
  async thumbnail(id: string): Promise<string> {
    const { files, store } = this.lane;
    const key = `${id}.small`;
    const isUnsent = store.outbox.editsOf(id).length > 0;
    const own = isUnsent ? await files.uriOf(id) : undefined;
    if (own) return own;
    const inTurn = this.thumbnailQueues[this.thumbnailCount++ % this.thumbnailQueues.length]!;
    return this.copyOf(key, () =>
      inTurn(() => this.download(key, `/attachments/${id}/thumbnail`)),
    ).catch(async (error) => (await files.uriOf(id)) ?? Promise.reject(error));
  }

  /** Deletes the files that were removed or dismissed, or that the user may no longer see. */
  async sweep(): Promise<void> {
    if (!this.mustSweep) return;
    this.mustSweep = false;
    const { store, files } = this.lane;
    await this.exclusively("files", async () => {
      const keys = await files.keys();
      if (keys.length === 0) return;
      // From the disk, and in the order in which a file moves, since another tab may be moving one.
      await store.outbox.load();
      const wanted = new Set(store.outbox.list().map(({ recordId }) => recordId));
      for (const { recordId } of await store.refused.readStored()) wanted.add(recordId);
      for (const { id } of await store.records("attachments").readStored()) wanted.add(id);
      for (const key of keys) if (!wanted.has(key.split(".")[0]!)) await files.remove(key);
    });
  }

  /** A phone's downloader gives no reply of the server's, so the record is asked for instead. */
  private async explain(id: string, error: unknown): Promise<never> {
    if (!(error instanceof UnreachableError)) throw error;
    const { api, store } = this.lane;
    await answer(store, api.get(`/attachments/${id}`, { quiet: true }), isRecord(id));
    throw new LocalError("notFetched", store.disk.device.locale(), error);
  }

  private copyOf(key: string, fetch: () => Promise<void>): Promise<string> {
    const { files } = this.lane;
    const find = async (): Promise<string> =>
      (await files.uriOf(key)) ?? fetch().then(async () => (await files.uriOf(key))!);
    return obtain(this.fetching, key, () => find().finally(() => this.fetching.delete(key)));
  }

  private download(
    key: string,
    path: string,
    size?: number,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const { api, files } = this.lane;
    return transfer(api, path, (call) => files.download(key, call, size), { onProgress });
  }

  private exclusively<T>(name: string, job: () => Promise<T>): Promise<T> {
    const { disk, userId } = this.lane.store;
    return disk.exclusively(`${name}/${userId}`, job);
  }
}
