import type { Locale } from "@nhip/shared/locale";
import { localValue, useLocalValue } from "./localValues";
import { currentLocale } from "./preferences";

/** What the user speaks in every dictation. Null follows the app's language. */
export const speechLanguage = localValue<Locale | null>("speechLanguage", null);

export async function readSpeechLanguage(): Promise<Locale> {
  return (await speechLanguage.read()) ?? currentLocale();
}

export function useSpeechLanguage(): Locale {
  return useLocalValue(speechLanguage).value ?? currentLocale();
}

export async function switchSpeechLanguage(): Promise<void> {
  await speechLanguage.set((await readSpeechLanguage()) === "vi" ? "en" : "vi");
}
