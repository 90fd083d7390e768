import { deviceDay } from "@nhip/shared/days";
import { eventNotices } from "@nhip/shared/events/dates";
import { parseISO } from "date-fns/parseISO";
import { type ReminderSource, soonestReminders } from "../../services/reminders/reminder";
import { t } from "../../strings/events";
import { formatCountdown, formatLunarOf } from "../../ui/countdown";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";
import { lifeEvents } from "../events/records";

const TIME = "08:00";

export const eventReminders: ReminderSource = {
  async collect(now) {
    const notices = eventNotices(await lifeEvents.load(), deviceDay(now)).map((notice) => ({
      ...notice,
      at: parseISO(`${notice.on}T${TIME}`).getTime(),
    }));
    // Wording is the slow part, so it is done only for those that can be scheduled.
    return soonestReminders(notices, now).map(({ event, date, on, at }) => ({
      id: `event:${event.id}:${on}`,
      at,
      title: `${t(event.kind)}: ${event.personName}`,
      body: joinFacts(
        formatCountdown(date, on),
        formatDay(date, "withWeekday"),
        formatLunarOf(date),
      ),
      href: `/events/${event.id}`,
    }));
  },
  watch: (onChange) => lifeEvents.subscribe(onChange),
};
