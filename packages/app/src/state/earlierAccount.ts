import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { findEarlierAccount, takeOver } from "@nhip/sync/session/earlierAccounts";
import type { KnownUser } from "@nhip/sync/session/knownUsers";
import { session } from "./deviceSession";
import { takeFilesOf } from "./files/taskFiles";
import { localValue, useLocalValue } from "./localValues";

const found$ = observable<KnownUser | undefined>();
/** The id of one that the user wants no banner about. */
const declined = localValue<string | null>("declinedEarlierAccount", null);

/** Looks once the first sync has told who the server knows. Returns the way to stop. */
export function watchForEarlierAccount(): () => void {
  let isStopped = false;
  const stop = session.reports.status$.lastSyncedAt.onChange(({ value }) => {
    if (value === null) return;
    stop();
    findEarlierAccount(session).then((known) => isStopped || found$.set(known), console.warn);
  });
  return () => {
    isStopped = true;
    stop();
    found$.set(undefined);
  };
}

/** Whether this device holds data of the user's under an id that the server has forgotten. */
export function useEarlierAccount(): "none" | "offered" | "declined" {
  const id = useValue(() => found$.get()?.id);
  const declinedId = useLocalValue(declined).value;
  return !id ? "none" : id === declinedId ? "declined" : "offered";
}

export async function takeEarlierAccount(password: string): Promise<void> {
  const known = found$.peek();
  if (!known) return;
  await takeOver(session, known, password);
  found$.set(undefined);
  await takeFilesOf(known.id);
}

export function declineEarlierAccount(): Promise<void> {
  return declined.set(found$.peek()?.id ?? null);
}
