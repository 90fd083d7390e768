// Whether the user's personal data, of which this device has the only copy, could be lost.
import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { assistants } from "@nhip/shared/assistants/records";
import { BACKUP_KINDS } from "@nhip/shared/backup/kinds";
import { type Day, daysBetween } from "@nhip/shared/days";
import { createQueue } from "@nhip/shared/queue";
import { menuDefinition } from "@nhip/shared/settings/menu";
import { browserStorage } from "../../services/browserStorage";
import { today$, useToday } from "../clock";
import { session } from "../deviceSession";
import { localValue, useLocalValue } from "../localValues";

interface Safety {
  holdsData: boolean;
  /** The day of the first change that no backup holds. */
  changedOn: Day | null;
  wasErased: boolean;
}

export type Risk = "erased" | "oldBackup" | "neverBackedUp" | "erasable";

const REMIND_AFTER_DAYS = 30;
const SETTINGS = new Set([menuDefinition.name, assistants.name]);

export const lastBackup = localValue<Day | null>("lastBackup", null);
const safety = localValue<Safety | null>("personalDataSafety", null);
const isErasable$ = observable(false);
const inTurn = createQueue();

function collections() {
  const { personal } = session.signedIn();
  const kinds = BACKUP_KINDS.filter(({ name }) => !SETTINGS.has(name));
  return kinds.map((kind) => personal.collection(kind));
}

/** For storage that is new, erased, or from a version that kept no such note. */
async function survey(userId: string): Promise<Safety> {
  for (const collection of collections()) {
    if ((await collection.load()).length > 0)
      return { holdsData: true, changedOn: today$.peek(), wasErased: false };
  }
  return { holdsData: false, changedOn: null, wasErased: !!browserStorage?.hasMark(userId) };
}

function note(change: (before: Safety) => Partial<Safety>): Promise<void> {
  const account = session.signedIn();
  return inTurn(async () => {
    if (session.current !== account) return;
    const stored = await safety.read();
    const before = stored ?? (await survey(account.userId));
    const after = { ...before, ...change(before) };
    if (session.current !== account) return;
    if (JSON.stringify(after) !== JSON.stringify(stored)) await safety.set(after);
    if (after.holdsData) protect().catch(() => {});
  });
}

/** A browser that refused may agree later, as the site is used more or installed. */
async function protect(): Promise<void> {
  if (!browserStorage) return;
  const { userId, syncer } = session.signedIn();
  void browserStorage.askToKeep().then((isKept) => isErasable$.set(!isKept));
  if (!browserStorage.hasMark(userId))
    await syncer.api.put("/me/browser-mark", {}, { quiet: true });
}

/** Follows the signed-in user's personal writes, until it is stopped. */
export function watchPersonalData(): () => void {
  const noteChange = (): Promise<void> =>
    note(({ changedOn }) => ({ holdsData: true, changedOn: changedOn ?? today$.peek() }));
  note(() => ({})).catch(console.warn);
  const stops = collections().map((collection) =>
    collection.subscribe((cause) => cause === "load" || noteChange().catch(console.warn)),
  );
  return () => stops.forEach((stop) => stop());
}

export async function noteBackup(): Promise<void> {
  await lastBackup.set(today$.peek());
  await note(() => ({ changedOn: null }));
}

export function noteRestore(): Promise<void> {
  return note(() => ({ changedOn: null, wasErased: false }));
}

export function acceptErasure(): Promise<void> {
  return note(() => ({ wasErased: false }));
}

export function askBrowserAgain(): Promise<void> {
  return note(() => ({}));
}

/** The gravest one. */
export function useRisk(): Risk | undefined {
  const { value: state } = useLocalValue(safety);
  const last = useLocalValue(lastBackup);
  const isErasable = useValue(isErasable$);
  const today = useToday();
  if (!state || last.status !== "ready") return undefined;
  if (state.wasErased) return "erased";
  if (state.changedOn && daysBetween(last.value ?? state.changedOn, today) >= REMIND_AFTER_DAYS)
    return last.value ? "oldBackup" : "neverBackedUp";
  return state.holdsData && isErasable ? "erasable" : undefined;
}
