import { type Edit, isWork } from "@nhip/sync/company/edit";
import { sendAgain } from "@nhip/sync/company/sentEdits";
import { followedReadonly, followedSubscription } from "@nhip/sync/records/followed";
import { useSyncExternalStore } from "react";
import { session } from "./deviceSession";

export const syncStatus$ = session.reports.status$;

export const refusedEdits = followedReadonly(
  () => session.current?.company.refused,
  session.switches.add,
);

export const unreadableRows = followedReadonly(
  () => session.current?.unreadable,
  session.switches.add,
);

const onOutboxChange = followedSubscription(
  (listener) => session.current?.company.outbox.changes.add(() => listener()),
  session.switches.add,
);

/** Whether an edit to this record is still waiting for the server. */
export function useUnsent(id: string): boolean {
  return useSyncExternalStore(onOutboxChange, () =>
    Boolean(session.current?.company.outbox.editsOf(id).length),
  );
}

export function useWaitingCount(): number {
  return useSyncExternalStore(
    onOutboxChange,
    () => session.current?.company.outbox.list().filter(isWork).length ?? 0,
  );
}

export function useWaitingEdits(): readonly Edit[] {
  const edits = useSyncExternalStore(onOutboxChange, () => session.current?.company.outbox.list());
  return edits?.filter(isWork) ?? [];
}

export async function dismissRefused(ids: string[]): Promise<void> {
  await session.signedIn().company.dismissRefused(ids);
}

export function resend(edits: readonly Edit[]): Promise<void> {
  return sendAgain(
    session.signedIn().company,
    edits.map(({ id }) => id),
  );
}

export async function forgetUnreadable(): Promise<void> {
  const { unreadable } = session.signedIn();
  await session.disk.write(unreadable.all().map(({ id }) => unreadable.erase(id)));
}

/** Brings a task that is too old to be on the phone into the store, so that it can be edited. */
export async function adoptTask(id: string): Promise<void> {
  const { company, syncer } = session.signedIn();
  if (!(await company.records("tasks").find(id))) await syncer.adoptTask(id);
}
