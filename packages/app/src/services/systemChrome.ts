import type { Locale } from "@nhip/shared/locale";
import { Appearance } from "react-native";

type ThemeChoice = "system" | "light" | "dark";

let applied: ThemeChoice = "system";

/** Makes what the system draws (keyboard, pickers, share sheet) match the app. */
export function applySystemChrome(theme: ThemeChoice, _locale: Locale): void {
  if (theme === applied) return;
  applied = theme;
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}
