import { observable } from "@legendapp/state";
import { TaskFiles } from "@nhip/sync/files/taskFiles";
import type { SignedIn } from "@nhip/sync/session/session";
import { fileStoreOf } from "../../services/fileStore";
import { session } from "../deviceSession";

/** How far each file that is being sent or fetched has come, from 0 to 1, by its id. */
export const fileProgress$ = observable<Record<string, number | undefined>>({});

const ofSignIn = new WeakMap<SignedIn, TaskFiles>();

/** The signed-in user's. */
export function taskFiles(signedIn = session.signedIn()): TaskFiles {
  const files =
    ofSignIn.get(signedIn) ??
    new TaskFiles({
      store: signedIn.company,
      api: signedIn.syncer.api,
      files: fileStoreOf(signedIn.userId),
      onProgress: (id, fraction) => fileProgress$[id]!.set(fraction),
      onRefused: session.reports.refusals.emit,
    });
  ofSignIn.set(signedIn, files);
  return files;
}

/** The files of an earlier account go with its work, to be sent again. */
export async function takeFilesOf(earlierId: string): Promise<void> {
  const [from, to] = [fileStoreOf(earlierId), fileStoreOf(session.signedIn().userId)];
  for (const key of await from.keys()) {
    await to.keep(key, (await from.uriOf(key))!);
    await from.remove(key);
  }
}

/** For a user whose data is erased from this device. */
export async function forgetFiles(userId: string): Promise<void> {
  const files = fileStoreOf(userId);
  for (const key of await files.keys()) await files.remove(key);
}
