import type { Locale } from "@nhip/shared/locale";

export function applySystemChrome(theme: string, locale: Locale): void {
  document.documentElement.dataset.theme = theme;
  document.documentElement.lang = locale;
}
