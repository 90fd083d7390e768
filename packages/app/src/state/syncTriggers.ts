import { onConnectionChange, onReturnToApp } from "../services/network";
import { notificationGateway } from "../services/notificationGateway";
import { showError } from "../services/toast";
import { t } from "../strings/sync";
import { calls, session, sharedHousehold } from "./deviceSession";
import { taskFiles } from "./files/taskFiles";

/** After these, the gateway's timer keeps trying for as long as it takes. */
const RETRY_DELAYS_MS = [1000, 2000, 5000, 10_000];

let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;
let isWatching = false;

/** Sends the outbox, then pulls. Resolves to whether all of that succeeded, and never rejects. */
export async function syncNow(): Promise<boolean> {
  const syncer = session.current?.syncer;
  if (!syncer) return false;
  const hasSucceeded = await syncer.sync();
  clearTimeout(retry);
  if (session.current && calls.isOnline$.peek()) void taskFiles().catchUp();
  failures = hasSucceeded ? 0 : failures + 1;
  const delay = RETRY_DELAYS_MS[failures - 1];
  if (delay) retry = setTimeout(syncNow, delay);
  return hasSucceeded;
}

/** Syncs on sign-in, after each edit, on return to the app, on reconnecting and on the timer. */
export function keepInSync(): void {
  if (isWatching) return;
  isWatching = true;

  let stopWatchingEdits: (() => void) | undefined;
  let former = session.current;
  const endSignOuts = (): void => void session.signOuts.endAll();
  endSignOuts();
  session.switches.add(() => {
    // A sign-in that was ended from elsewhere has dropped its records, and their files go too.
    if (former && session.state$.hasExpired.peek()) taskFiles(former).sweep().catch(console.warn);
    former = session.current;
    if (former) endSignOuts();
    // Offline too, so that a family edit is stamped when it is made.
    if (former) sharedHousehold(former).catch(console.warn);
    stopWatchingEdits?.();
    stopWatchingEdits = session.current?.company.outbox.additions.add(syncNow);
    void syncNow();
  });
  onConnectionChange((isConnected) => {
    failures = 0;
    calls.isOnline$.set(isConnected);
    if (isConnected) endSignOuts();
    void syncNow();
  });
  onReturnToApp(syncNow);
  onReturnToApp(endSignOuts);
  session.disk.damage.add(syncNow);
  notificationGateway.onReceive(syncNow);
  notificationGateway.register();
  session.reports.refusals.add(({ label, reason, taskTitle }) =>
    showError(
      t(taskTitle ? "refusedInTask" : "refusedToast", { label, reason, task: taskTitle ?? "" }),
    ),
  );
}
