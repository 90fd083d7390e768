import { type Day, daysBetween, deviceDay } from "@nhip/shared/days";
import type { Locale } from "@nhip/shared/locale";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { vi } from "date-fns/locale/vi";
import { parseISO } from "date-fns/parseISO";
import { currentLocale } from "../state/preferences";
import { common } from "../strings/common";

const PATTERNS = {
  full: { vi: "dd/MM/yyyy", en: "d MMM yyyy" },
  short: { vi: "dd/MM", en: "d MMM" },
  withWeekday: { vi: "EEE, dd/MM", en: "EEE, d MMM" },
  long: { vi: "EEEE, dd/MM/yyyy", en: "EEEE, d MMMM yyyy" },
  month: { vi: "'Tháng' M/yyyy", en: "MMMM yyyy" },
  weekday: { vi: "EEE", en: "EEE" },
  weekdayNarrow: { vi: "EEEEE", en: "EEEEEE" },
};

export function formatDay(day: Day, style: keyof typeof PATTERNS = "full"): string {
  const locale = currentLocale();
  return format(parseISO(day), PATTERNS[style][locale], { locale: locale === "vi" ? vi : enUS });
}

/** 1 is Monday: "Thứ 2" or "Mon"; narrow, "T2" or "Mo". */
export function formatWeekday(weekday: number, narrow = false): string {
  // 1 January 2024 was a Monday.
  return formatDay(`2024-01-0${weekday}`, narrow ? "weekdayNarrow" : "weekday");
}

/** "Today", "Tomorrow", "Yesterday", or the date, with its year only when that is another one. */
export function formatNearDay(day: Day, today: Day): string {
  const near = (["yesterday", "today", "tomorrow"] as const)[daysBetween(today, day) + 1];
  if (near) return common(near);
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "withWeekday" : "full");
}

export function formatTime(instant: string | number | Date): string {
  return format(instant, "HH:mm");
}

export function formatInstant(instant: string | number, today: Day): string {
  return `${formatNearDay(deviceDay(instant), today)} ${formatTime(instant)}`;
}

// Kept, because Hermes builds a native formatter on every `toLocaleString`.
const countFormats: Partial<Record<Locale, Intl.NumberFormat>> = {};

export function formatCount(count: number): string {
  const locale = currentLocale();
  return (countFormats[locale] ??= new Intl.NumberFormat(locale)).format(count);
}

export function formatRange({ from, to }: { from: Day; to: Day }): string {
  if (from === to) return formatDay(from);
  return `${formatDay(from, from.slice(0, 4) === to.slice(0, 4) ? "short" : "full")} – ${formatDay(to)}`;
}
