import { type Day, daysBetween, startOfMonth } from "@nhip/shared/days";
import { type AgendaEntry, type Calendar, inDayOrder, nextAfter } from "@nhip/shared/work/agenda";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useCompanyDay } from "../../../state/work/time";
import { t } from "../../../strings/workPages";
import { formatDay } from "../../../ui/format";
import { AppText } from "../../kit/AppText";
import { Column } from "../../kit/Layout";
import { List } from "../../kit/List";
import { SectionLabel } from "../../kit/SectionLabel";
import { Skeleton } from "../../kit/Skeleton";
import { LoadFailure } from "../../records/LoadFailure";
import { TaskRow } from "../list/TaskRow";
import { OlderTasksNotice } from "../OlderTasksNotice";
import { DayPicker } from "./DayPicker";
import { useAgenda } from "./useAgenda";

interface Props {
  companyId: string;
  calendar: Calendar;
  day: Day;
  onDay: (day: Day) => void;
}

const COMING_UP = 3;

export function TaskCalendar({ companyId, calendar, day, onDay }: Props): ReactNode {
  const { today, timeZone } = useCompanyDay(companyId);
  const { agenda, source, older } = useAgenda(companyId, calendar, startOfMonth(day));
  const entries = inDayOrder(agenda.get(day) ?? [], timeZone).map((entry) => ({ ...entry, day }));
  const looksAhead = calendar !== "work" && day >= today;
  const comingUp = looksAhead ? nextAfter(source.tasks, day, timeZone).slice(0, COMING_UP) : [];

  const free = (
    <AppText tone="muted" style={styles.spaced}>
      {t(`${calendar}Free`)}
    </AppText>
  );
  const isLoading = source.status === "loading" || older.status === "loading";
  return (
    <List
      items={entries}
      keyOf={({ id }) => id}
      renderRow={(entry) => <TaskRow {...entry} note={tripDay(entry)} />}
      header={
        <Column gap={12}>
          <DayPicker day={day} today={today} agenda={agenda} onChoose={onDay} />
          <OlderTasksNotice older={older} />
          {source.status === "failed" && <LoadFailure retry={source.retry} />}
          <SectionLabel>{formatDay(day, "long")}</SectionLabel>
        </Column>
      }
      empty={isLoading ? <Skeleton cards={1} /> : free}
      footer={
        <Column style={styles.spaced}>
          {comingUp.length > 0 && <SectionLabel>{t("comingUp")}</SectionLabel>}
          {comingUp.map((entry) => (
            <TaskRow key={entry.id} {...entry} />
          ))}
        </Column>
      }
    />
  );
}

function tripDay({ task, occurrence, day }: AgendaEntry & { day: Day }): string | undefined {
  const days = daysBetween(occurrence.firstDay, occurrence.lastDay) + 1;
  if (task.calendarKind !== "trip" || days === 1) return undefined;
  return t("tripDay", { day: daysBetween(occurrence.firstDay, day) + 1, days });
}

const styles = StyleSheet.create({ spaced: { paddingVertical: 8 } });
