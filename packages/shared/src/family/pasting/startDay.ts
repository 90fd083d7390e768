import type { Day } from "../../days";
import { findDates } from "../../reading/dates";
import { ending, tidy } from "../../reading/phrases";

const FROM = ending("từ|áp dụng|thực hiện|bắt đầu|from|starting|effective");

/** The day from which a pasted timetable says that it applies: "áp dụng từ 11/1". */
export function readStartDay(pasted: string, today: Day): Day | undefined {
  const text = tidy(pasted);
  return findDates(text, today, "recent").find(
    ({ start, form }) =>
      !["weekday", "short", "mai"].includes(form) &&
      FROM.test(text.slice(Math.max(0, start - 20), start).replace(/[: ]+$/, "")),
  )?.day;
}
