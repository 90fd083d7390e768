import { menuDefinition } from "@nhip/shared/settings/menu";
import { useSyncExternalStore } from "react";
import { session } from "../deviceSession";
import { changePreferences, preferences$, preferencesSchema } from "../preferences";
import { localValue, personalRecords, personalStore } from "../records";

const backedUp = preferencesSchema.pick({ theme: true, language: true, textSize: true });
const replacedSettings = localValue<Record<string, string> | null>("settingsBeforeRestore", null);
// Every personal collection reports a restore and its undo; this is the smallest.
const { subscribe } = personalRecords(menuDefinition);

export function currentSettings(): Record<string, string> {
  return backedUp.parse(preferences$.peek());
}

export async function restoreSettings(settings: Record<string, string>): Promise<void> {
  await replacedSettings.set(currentSettings());
  await changePreferences(backedUp.parse(settings));
}

export function useCanUndoRestore(): boolean {
  return useSyncExternalStore(subscribe, () => session.current?.personal.canUndoReplace() ?? false);
}

export async function undoRestore(): Promise<void> {
  const settings = await replacedSettings.read();
  await personalStore().undoReplace();
  if (settings) await changePreferences(backedUp.parse(settings));
}
