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

/** "28/11 lunar", or just "28/11" where room is short. Empty outside the lunar table. */
export function formatLunarOf(date: Day, style: "named" | "bare" = "named"): string {
  if (!hasLunarDate(date)) return "";
  const lunar = toLunar(date);
  return style === "bare" ? `${lunar.day}/${lunar.month}` : formatLunar({ ...lunar, year: null });
}
