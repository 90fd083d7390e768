import { type DueTime, dueTimes } from "@nhip/shared/inbox/dueTimes";
import { isMine } from "@nhip/shared/work/groups";
import { isEvent } from "@nhip/shared/work/rules";
import { isPlainDay } from "@nhip/shared/work/when";
import { obtain } from "@nhip/sync/maps";
import {
  MAX_SCHEDULED,
  type Reminder,
  type ReminderSource,
} from "../../services/reminders/reminder";
import { t } from "../../strings/inbox";
import { formatTime } from "../../ui/format";
import { companyRecords } from "../records";
import { clockOffset } from "../serverClock";
import { currentMe } from "../session";
import { timeZoneOf } from "../work/time";

const MAX_TITLES = 5;
const MINUTE_MS = 60_000;
const tasks = companyRecords("tasks");

function single({ task, when, at }: DueTime): Reminder {
  const timing = isPlainDay(when)
    ? t(isEvent(task) ? "startsToday" : "dueToday")
    : t(isEvent(task) ? "startsAt" : "dueAt", { time: formatTime(when) });
  const body = task.location ? `${timing} · ${task.location}` : timing;
  return { id: `work/${task.id}/${at}`, at, title: task.title, body, href: `/work/${task.id}` };
}

function reminderOf(group: [DueTime, ...DueTime[]]): Reminder {
  if (group.length === 1) return single(group[0]);
  const { at } = group[0];
  const titles = group.slice(0, MAX_TITLES).map(({ task }) => task.title);
  const title = t("manyToday", { count: group.length });
  return { id: `work/${at}`, at, title, body: titles.join("\n"), href: "/work/today" };
}

/** My deadlines, meetings and trips. Those without a time share one reminder each morning. */
export const workReminders: ReminderSource = {
  async collect(now) {
    const held = await tasks.load();
    const { companies, user } = currentMe();
    // The device shows a reminder by its own clock.
    const offset = Math.round(clockOffset() / MINUTE_MS) * MINUTE_MS;
    const times = held
      .filter((task) => isMine(task, user.id) || task.participantIds.includes(user.id))
      .flatMap((task) => dueTimes(task, now + offset, timeZoneOf(companies, task.companyId)))
      .sort((a, b) => a.at - b.at || (a.task.id < b.task.id ? -1 : 1));
    const groups = new Map<number | DueTime, DueTime[]>();
    for (const time of times)
      obtain(groups, isPlainDay(time.when) ? time.at : time, () => []).push(time);
    return [...groups.values()]
      .slice(0, MAX_SCHEDULED)
      .map((group) => reminderOf(group as [DueTime]))
      .map((reminder) => ({ ...reminder, at: reminder.at - offset }));
  },
  watch: (onChange) => tasks.subscribe(onChange),
};
