import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { type Locale, LOCALES } from "@nhip/shared/locale";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { z } from "zod";

/** These belong to the device, not to a user: Sign-in needs them too. */
export const preferencesSchema = z.object({
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  language: z.enum(["system", ...LOCALES]).catch("system"),
  textSize: z.enum(["normal", "large", "largest"]).catch("normal"),
  dictationNoticeSeen: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

// public/theme.js reads this key too, before the app has loaded.
const KEY = "nhip.preferences.v1";
const deviceLocale: Locale = getLocales()[0]?.languageCode === "vi" ? "vi" : "en";

export const preferences$ = observable<Preferences>(preferencesSchema.parse({}));

export async function loadPreferences(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY);
  if (stored) preferences$.set(preferencesSchema.parse(JSON.parse(stored)));
}

export async function changePreferences(change: Partial<Preferences>): Promise<void> {
  const next = { ...preferences$.peek(), ...change };
  preferences$.set(next);
  await AsyncStorage.setItem(KEY, JSON.stringify(next));
}

function localeOf(language: Preferences["language"]): Locale {
  return language === "system" ? deviceLocale : language;
}

export function currentLocale(): Locale {
  return localeOf(preferences$.language.peek());
}

export function useLocale(): Locale {
  return localeOf(useValue(preferences$.language));
}
