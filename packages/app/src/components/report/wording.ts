import { countOf, type Counts, type Report } from "@nhip/shared/api/report";
import { deviceDay } from "@nhip/shared/days";
import { type Period, quarterOf } from "@nhip/shared/report/periods";
import { t } from "../../strings/report";
import { formatCount, formatDay, formatRange, formatTime } from "../../ui/format";

export function periodText(period: Period): string {
  if (!period) return t("allTime");
  const { unit, from } = period;
  if (unit === "quarter")
    return t("quarterOf", { quarter: quarterOf(from), year: from.slice(0, 4) });
  return unit === "month" ? formatDay(from, "month") : formatRange(period);
}

export function percentText({ percent }: Counts): string {
  return percent === null ? t("noData") : `${percent}%`;
}

export function doneOfText(counts: Counts): string {
  return t("doneOf", {
    done: formatCount(counts.done),
    counted: formatCount(countOf(counts, "counted")),
  });
}

/** With its full date, since it may be read on another day. */
export function asOfText({ generatedAt }: Report): string {
  return t("asOf", { time: `${formatTime(generatedAt)}, ${formatDay(deviceDay(generatedAt))}` });
}

export function progressText(counts: Counts): string {
  return counts.percent === null ? t("noData") : `${percentText(counts)} (${doneOfText(counts)})`;
}

export function changeText(change: number, inPoints: boolean): string {
  if (change === 0) return t("unchanged");
  const signed = `${change > 0 ? "+" : "−"}${formatCount(Math.abs(change))}`;
  return inPoints ? t("points", { change: signed }) : signed;
}
