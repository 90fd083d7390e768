import { deviceDay } from "@nhip/shared/days";
import { examNotices } from "@nhip/shared/family/exams";
import { parseISO } from "date-fns/parseISO";
import type { ReminderSource } from "../../services/reminders/reminder";
import { countdownText } from "../../strings/countdown";
import { formatCountdown } from "../../ui/countdown";
import { formatDay } from "../../ui/format";
import { exams, familyMembers } from "../family/records";

/** When the family is home, and there is still an evening to revise in. */
const TIME = "19:00";

export const examReminders: ReminderSource = {
  async collect(now) {
    const [papers] = await Promise.all([exams.load(), familyMembers.load()]);
    return examNotices(papers, deviceDay(now)).map(({ on, daysLeft, exams: sitting }) => {
      const [{ id, memberId, date }] = sitting;
      return {
        id: `exam:${memberId}:${date}:${daysLeft}`,
        at: parseISO(`${on}T${TIME}`).getTime(),
        title: countdownText("examReminder", {
          name: familyMembers.get(memberId)?.name ?? "",
          countdown: formatCountdown(date, on),
        }),
        body: `${sitting.map(({ subject }) => subject).join(", ")} · ${formatDay(date, "withWeekday")}`,
        href: sitting.length > 1 ? "/family?page=exams" : `/family/exam/${id}`,
      };
    });
  },
  watch(onChange) {
    const stops = [exams.subscribe(onChange), familyMembers.subscribe(onChange)];
    return () => stops.forEach((stop) => stop());
  },
};
