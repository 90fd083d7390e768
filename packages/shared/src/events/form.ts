import { z } from "zod";
import { hasLunarDate, toLunar } from "../lunar/convert";
import { problem } from "../problems";
import { firstDate, lacksYear } from "./dates";
import {
  checkEventDate,
  type EventDate,
  type EventKind,
  type LifeEvent,
  lifeEventFields,
  lunarDateOf,
  NEEDS_YEAR,
} from "./records";

export function defaultsOf(kind: EventKind): Pick<EventDate, "lunar" | "repeatYearly"> {
  return { lunar: kind === "memorial", repeatYearly: kind !== "wedding" && kind !== "funeral" };
}

const typedLunarDate = z.object({
  day: z.string().trim(),
  month: z.string().trim(),
  year: z.string().trim(),
  leap: z.boolean(),
});

type TypedLunarDate = z.output<typeof typedLunarDate>;

function isWhole(typed: string, min: number, max: number): boolean {
  return /^\d+$/.test(typed) && Number(typed) >= min && Number(typed) <= max;
}

function isReadable({ day, month, year }: TypedLunarDate): boolean {
  return isWhole(day, 1, 30) && isWhole(month, 1, 12) && (year === "" || isWhole(year, 1000, 9999));
}

const typedDate = lifeEventFields
  .pick({ date: true, lunar: true, repeatYearly: true })
  .extend({ lunarDate: typedLunarDate });

/** Only the calendar that is chosen keeps its date. */
export function readEventDate(typed: z.input<typeof typedDate>): EventDate {
  const { date, lunar, repeatYearly, lunarDate } = typedDate.parse(typed);
  if (!lunar) return { date, lunar, repeatYearly, lunarDate: null };
  const { day, month, year, leap } = lunarDate;
  const read = { day: Number(day), month: Number(month), year: Number(year) || null, leap };
  return { date: null, lunar, repeatYearly, lunarDate: isReadable(lunarDate) ? read : null };
}

export const eventFormSchema = lifeEventFields
  .omit({ id: true })
  .extend({ lunarDate: typedLunarDate })
  .refine(
    ({ lunar, lunarDate }) => !lunar || isReadable(lunarDate),
    problem(
      {
        en: "Enter a day from 1 to 30, a month from 1 to 12, and any year in four digits",
        vi: "Hãy nhập ngày từ 1 đến 30, tháng từ 1 đến 12 và năm (nếu có) đủ bốn chữ số",
      },
      "lunarDate",
    ),
  )
  .transform((typed) => ({ ...typed, ...readEventDate(typed) }))
  .refine(
    ({ date, repeatYearly }) => repeatYearly || !date || !lacksYear(date),
    problem(NEEDS_YEAR, "date"),
  )
  .superRefine(checkEventDate);

export type TypedEvent = z.input<typeof eventFormSchema>;

function typedLunar(lunar: EventDate["lunarDate"] | undefined): TypedLunarDate {
  const [day = "", month = "", year = ""] = [lunar?.day, lunar?.month, lunar?.year].map((part) =>
    part?.toString(),
  );
  return { day, month, year, leap: lunar?.leap ?? false };
}

export function typedEvent(event: LifeEvent | undefined): TypedEvent {
  return {
    kind: "birthday",
    personName: "",
    date: null,
    remindDays: 3,
    note: null,
    ...defaultsOf("birthday"),
    ...event,
    lunarDate: typedLunar(event && lunarDateOf(event)),
  };
}

export type BothDates = Pick<TypedEvent, "date" | "lunarDate">;

/**
 * On a change of calendar, the date that was typed last is converted, as for a death known by its
 * solar day. `before` is both dates as the form opened, or as the last change left them.
 */
export function carriedOver(typed: TypedEvent, before: BothDates): BothDates {
  const { lunar, date = null, lunarDate } = typed;
  if (!lunar) {
    const isCurrent = date && JSON.stringify(lunarDate) === JSON.stringify(before.lunarDate);
    const converted = firstDate(readEventDate({ ...typed, lunar: true }));
    return { date: isCurrent ? date : (converted ?? null), lunarDate };
  }
  if (!date || (lunarDate.day && date === before.date)) return { date, lunarDate };
  return { date, lunarDate: typedLunar(hasLunarDate(date) ? toLunar(date) : null) };
}
