import { currentLocale, type Preferences } from "../state/preferences";

export function applySystemChrome(theme: Preferences["theme"]): void {
  document.documentElement.dataset.theme = theme;
  document.documentElement.lang = currentLocale();
}
