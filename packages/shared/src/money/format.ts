import type { Locale } from "../locale";

export function groupDigits(amount: number, locale: Locale): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, locale === "vi" ? "." : ",");
}

/** "1.500.000 ₫" or "1,500,000 ₫". The space does not break. */
export function formatVnd(amount: number, locale: Locale): string {
  return `${amount < 0 ? "−" : ""}${groupDigits(Math.abs(amount), locale)}\u00a0₫`;
}
