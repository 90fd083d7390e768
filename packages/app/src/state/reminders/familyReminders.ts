import { addDays, deviceDay } from "@nhip/shared/days";
import { myDays } from "@nhip/shared/family/myDay";
import { MY_ROLE_ID, NO_ROLE } from "@nhip/shared/family/records";
import { parseISO } from "date-fns/parseISO";
import type { ReminderSource } from "../../services/reminders/reminder";
import { deviceTimeZone } from "../../services/timeZone";
import { itemHref, itemPlace, itemTitle } from "../../ui/dayItems";
import { joinFacts } from "../../ui/joinFacts";
import {
  appointments,
  classes,
  familyMembers,
  handovers,
  loadFamily,
  myRole,
} from "../family/records";

const DAYS_AHEAD = 21;

/** The user's own pick-ups and appointments. */
export const familyReminders: ReminderSource = {
  async collect(now) {
    const { adult: me, remindMinutes } = (await myRole.find(MY_ROLE_ID)) ?? NO_ROLE;
    if (remindMinutes === null) return [];
    const family = await loadFamily();
    const today = deviceDay(now);
    const life = { family, me, work: [], events: [], timeZone: deviceTimeZone() };
    return myDays(life, today, addDays(today, DAYS_AHEAD)).map((item) => ({
      id: `family:${item.key}`,
      at: parseISO(`${item.date}T${item.time}`).getTime() - remindMinutes * 60_000,
      title: itemTitle(item, family),
      body: joinFacts(item.time, itemPlace(item)),
      href: itemHref(item),
    }));
  },
  watch(onChange) {
    const stops = [familyMembers, classes, handovers, appointments, myRole].map((each) =>
      each.subscribe(onChange),
    );
    return () => stops.forEach((stop) => stop());
  },
};
