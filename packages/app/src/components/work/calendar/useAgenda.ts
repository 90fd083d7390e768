import { addDays, type Day } from "@nhip/shared/days";
import {
  type AgendaEntry,
  agendaOf,
  type Calendar,
  CALENDARS,
  monthAround,
} from "@nhip/shared/work/agenda";
import { WINDOW_DAYS } from "@nhip/shared/work/window";
import { useMe } from "../../../state/session";
import { useScope } from "../../../state/work/scope";
import { timeZoneOf, useMoment } from "../../../state/work/time";
import { useOlderTasks } from "../../../state/work/useOlderTasks";
import { type PhoneTasks, usePhoneTasks } from "../../../state/work/usePhoneTasks";
import type { TaskPages } from "../../../state/work/useTaskPages";

interface Agenda {
  agenda: Map<Day, AgendaEntry[]>;
  source: PhoneTasks;
  older: TaskPages;
}

/** A month's entries. One that reaches back past what the phone keeps is completed by the server. */
export function useAgenda(companyId: string, calendar: Calendar, month: Day): Agenda {
  const moment = useMoment(companyId);
  const { today } = moment;
  const { companies } = useMe();
  const scope = useScope(companyId, CALENDARS[calendar]);
  const days = monthAround(month);
  const from = days[0] ?? month;
  const to = days.at(-1) ?? month;
  const source = usePhoneTasks(scope);
  const isOld = from <= addDays(today, -WINDOW_DAYS);
  const older = useOlderTasks(isOld ? { ...scope, occursFrom: from, occursTo: to } : undefined, {
    wanted: Infinity,
    held: source.held,
    moment,
  });
  const agenda = agendaOf([...source.tasks, ...older.tasks], from, to, (task) =>
    timeZoneOf(companies, task.companyId),
  );
  return { agenda, source, older };
}
