import { Appearance } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import { applySystemChrome } from "../services/systemChrome";
import { currentLocale, preferences$ } from "../state/preferences";
import { createTheme } from "./theme";

function applyAppearance(): void {
  const { theme, textSize } = preferences$.peek();
  applySystemChrome(theme, currentLocale());
  const system = Appearance.getColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? system : theme;
  const next = createTheme(scheme, textSize);
  UnistylesRuntime.updateTheme(scheme, () => next);
  UnistylesRuntime.setTheme(scheme);
  UnistylesRuntime.setRootViewBackgroundColor(next.colors.canvas);
}

/** Keeps the theme in step with the user's preferences and the system's dark mode. */
export function followAppearance(): void {
  applyAppearance();
  preferences$.onChange(applyAppearance);
  Appearance.addChangeListener(applyAppearance);
}
