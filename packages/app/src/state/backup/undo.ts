import { followedSubscription } from "@nhip/sync/records/followed";
import { useSyncExternalStore } from "react";
import { session } from "../deviceSession";
import { changePreferences, preferences$, preferencesSchema } from "../preferences";
import { localValue, personalStore } from "../records";

const backedUp = preferencesSchema.pick({ theme: true, language: true, textSize: true });
type Settings = Record<string, string>;
/** What each restore replaced, latest first. Version 0.1.0 stored only one, with no list. */
const replacedSettings = localValue<Settings | Settings[]>("settingsBeforeRestore", []);
const readReplaced = async (): Promise<Settings[]> => [await replacedSettings.read()].flat();
const subscribe = followedSubscription(
  (listener) => session.current?.personal.watchReplaced(() => listener()),
  session.switches.add,
);

export function currentSettings(): Settings {
  return backedUp.parse(preferences$.peek());
}

export async function restoreSettings(settings: Settings): Promise<void> {
  await replacedSettings.set([currentSettings(), ...(await readReplaced())]);
  await changePreferences(backedUp.parse(settings));
}

export function useCanUndoRestore(): boolean {
  return useSyncExternalStore(subscribe, () => session.current?.personal.canUndoReplace() ?? false);
}

export async function undoRestore(): Promise<void> {
  const [settings, ...earlier] = await readReplaced();
  await personalStore().undoReplace();
  await replacedSettings.set(earlier);
  if (settings) await changePreferences(backedUp.parse(settings));
}

export async function eraseReplaced(): Promise<void> {
  await personalStore().eraseReplaced();
  await replacedSettings.set([]);
}
