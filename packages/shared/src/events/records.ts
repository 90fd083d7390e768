import { z } from "zod";
import { day, id, optionalText, text } from "../fields";
import type { Bilingual } from "../locale";
import { findMonth } from "../lunar/convert";
import { FIRST_YEAR, LAST_YEAR } from "../lunar/table";
import { definePersonal } from "../personal/define";
import { problem } from "../problems";

export const EVENT_KINDS = ["birthday", "anniversary", "memorial", "wedding", "funeral"] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

const lunarDate = z.object({
  day: z.int().min(1).max(30),
  month: z.int().min(1).max(12),
  leap: z.boolean().default(false),
  year: z.int().min(1000).max(9999).nullable().default(null),
});

export type EnteredLunarDate = z.output<typeof lunarDate>;

export const lifeEventFields = z.object({
  id,
  kind: z.enum(EVENT_KINDS),
  personName: text(120),
  date: day.nullable().default(null),
  lunar: z.boolean().default(false),
  /** A lunar date can lack its year or be 30/2, which `date` cannot hold. */
  lunarDate: lunarDate.nullable().default(null),
  repeatYearly: z.boolean().default(false),
  /** Days ahead; null for no reminder. */
  remindDays: z.int().min(0).max(30).nullable().default(3),
  note: optionalText(2000).default(null),
});

export type LifeEvent = z.output<typeof lifeEventFields>;
export type EventDate = Pick<LifeEvent, "date" | "lunar" | "lunarDate" | "repeatYearly">;

/** Without `lunarDate`, the numbers of `date` are the lunar ones. */
export function lunarDateOf({ date, lunar, lunarDate }: EventDate): EnteredLunarDate | null {
  if (!lunar) return null;
  if (lunarDate || !date) return lunarDate;
  const [year = 0, month = 0, day = 0] = date.split("-").map(Number);
  return { year, month, day, leap: false };
}

export const NEEDS_YEAR: Bilingual = {
  en: "An event that happens once needs its year",
  vi: "Sự kiện diễn ra một lần cần có năm",
};

/** Only an event that happens once needs converting, so a yearly one takes any year. */
function eventDateProblem(event: EventDate): Bilingual | undefined {
  const entered = lunarDateOf(event);
  if (!entered) return event.date ? undefined : { en: "Choose a date", vi: "Hãy chọn ngày" };
  if (event.repeatYearly) return undefined;
  const { year, month, day, leap } = entered;
  if (year === null) return NEEDS_YEAR;
  if (year < FIRST_YEAR || year > LAST_YEAR) {
    return {
      en: `Lunar dates can be converted only for ${FIRST_YEAR} to ${LAST_YEAR}`,
      vi: `Chỉ đổi được ngày âm lịch từ năm ${FIRST_YEAR} đến ${LAST_YEAR}`,
    };
  }
  const found = findMonth(year, month, leap);
  if (!found) {
    return {
      en: `The lunar year ${year} has no leap month ${month}`,
      vi: `Năm ${year} không có tháng ${month} nhuận`,
    };
  }
  if (day <= found.length) return undefined;
  return {
    en: `Lunar month ${month} of ${year} has only ${found.length} days`,
    vi: `Tháng ${month} âm lịch năm ${year} chỉ có ${found.length} ngày`,
  };
}

export function checkEventDate(event: EventDate, context: z.RefinementCtx): void {
  const message = eventDateProblem(event);
  if (!message) return;
  const { error, ...issue } = problem(message, event.lunar ? "lunarDate" : "date");
  context.addIssue({ code: "custom", message: error, ...issue });
}

export const lifeEventSchema = lifeEventFields.superRefine(checkEventDate);
export const lifeEventDefinition = definePersonal({ name: "events", schema: lifeEventSchema });
