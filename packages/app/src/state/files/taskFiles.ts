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

/** For a user whose data is erased from this device. */
export async function forgetFiles(userId: string): Promise<void> {
  const files = fileStoreOf(userId);
  for (const key of await files.keys()) await files.remove(key);
}
