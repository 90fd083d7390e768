import { deviceDay } from "@nhip/shared/days";
import { eventNotices } from "@nhip/shared/events/dates";
import { parseISO } from "date-fns/parseISO";
import { lifeEvents } from "../../state/events/records";
import { t } from "../../strings/events";
import { formatCountdown, formatLunarOf } from "../../ui/countdown";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";
import type { ReminderSource } from "./reminder";

const TIME = "08:00";

export const eventReminders: ReminderSource = {
  async collect(now) {
    return eventNotices(await lifeEvents.load(), deviceDay(now)).map(({ event, date, on }) => ({
      id: `event:${event.id}:${on}`,
      at: parseISO(`${on}T${TIME}`).getTime(),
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
