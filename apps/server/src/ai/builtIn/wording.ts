import type { Reference } from "@nhip/shared/assistants/records";
import { counted, type Finding } from "@nhip/shared/assistants/replyStyles";
import type { RecordKind } from "@nhip/shared/assistants/sentRecords";
import { type Day, daysBetween } from "@nhip/shared/days";
import type { Locale } from "@nhip/shared/locale";
import { isPlainDay, type When } from "@nhip/shared/work/when";
import type { Inquiry } from "../inquiry";
import type { Question } from "./question";

/** Gives nothing if the question is not about its subject. */
export type Topic = (question: Question, inquiry: Inquiry) => Finding | undefined;

const DATES = {
  en: new Intl.DateTimeFormat("en-GB", { dateStyle: "medium", timeZone: "UTC" }),
  vi: new Intl.DateTimeFormat("en-GB", { timeZone: "UTC" }),
};

export function dayText(day: Day, locale: Locale): string {
  return DATES[locale].format(new Date(day));
}

const clocks = new Map<string, Intl.DateTimeFormat>();

export function timeText(value: When | null, timeZone: string): string | undefined {
  if (!value || isPlainDay(value)) return undefined;
  const zone = timeZone.toLowerCase();
  if (!clocks.has(zone))
    clocks.set(zone, new Intl.DateTimeFormat("en-GB", { timeStyle: "short", timeZone }));
  return clocks.get(zone)?.format(new Date(value));
}

/** The date with its distance from today. */
export function countdown(day: Day, { today, locale }: Inquiry): string {
  const left = daysBetween(today, day);
  if (left === 0) return { en: "today", vi: "hôm nay" }[locale];
  const distance =
    left > 0
      ? { en: `${counted(left, "day")} left`, vi: `còn ${left} ngày` }
      : { en: `${counted(-left, "day")} ago`, vi: `${-left} ngày trước` };
  return `${dayText(day, locale)} (${distance[locale]})`;
}

/** What narrowed the answer, for the end of its headline. */
export function scope(...parts: (string | undefined | false)[]): string {
  const given = parts.filter(Boolean);
  return given.length > 0 ? ` (${given.join(", ")})` : "";
}

export function refTo(type: RecordKind, id: string, field: string, text: string): Reference {
  return { type, id, evidence: [{ field, text }] };
}
