import { type Day, daysBetween } from "@nhip/shared/days";
import type { EnteredLunarDate } from "@nhip/shared/events/records";
import { hasLunarDate, toLunar } from "@nhip/shared/lunar/convert";
import { common } from "../strings/common";
import { countdownText } from "../strings/countdown";

export function formatCountdown(date: Day, today: Day): string {
  const days = daysBetween(today, date);
  if (days === 0) return common("today");
  return countdownText(days > 0 ? "daysLeft" : "daysAgo", { count: Math.abs(days) });
}

/** Lunar dates are written day first in both languages. */
export function formatLunar({ day, month, leap, year }: EnteredLunarDate): string {
  const date = [day, month, year].filter(Boolean).join("/");
  return countdownText("lunar", { date: leap ? countdownText("leap", { date }) : date });
}

/** "28/11 âm lịch"; short, "28/11 ÂL"; bare, "28/11". Empty outside the lunar table. */
export function formatLunarOf(date: Day, style: "full" | "short" | "bare" = "full"): string {
  if (!hasLunarDate(date)) return "";
  const lunar = toLunar(date);
  if (style === "full") return formatLunar({ ...lunar, year: null });
  const bare = `${lunar.day}/${lunar.month}`;
  return style === "bare" ? bare : countdownText("lunarShort", { date: bare });
}
