import { Appearance } from "react-native";
import type { Preferences } from "../state/preferences";

let applied: Preferences["theme"] = "system";

/** Makes what the system draws (keyboard, pickers, share sheet) match the app. */
export function applySystemChrome(theme: Preferences["theme"]): void {
  if (theme === applied) return;
  applied = theme;
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}
