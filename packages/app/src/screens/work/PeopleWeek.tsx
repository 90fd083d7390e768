import type { Company } from "@nhip/shared/api/accounts";
import { addDays, type Day } from "@nhip/shared/days";
import { rangeAround } from "@nhip/shared/report/periods";
import { heaviestFirst } from "@nhip/shared/report/workload";
import { weekAround } from "@nhip/shared/work/agenda";
import { peopleByDays, type PersonDay } from "@nhip/shared/work/peopleWeek";
import { WINDOW_DAYS } from "@nhip/shared/work/window";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Restricted } from "../../components/admin/Restricted";
import { AppText } from "../../components/kit/AppText";
import { Banner } from "../../components/kit/Banner";
import { IconButton } from "../../components/kit/IconButton";
import { Column, Row } from "../../components/kit/Layout";
import { RecordList } from "../../components/records/RecordList";
import { Screen } from "../../components/shell/Screen";
import { PersonDaySheet } from "../../components/work/week/PersonDaySheet";
import { DAYS_INSET, Mark, MARKS, PersonWeek } from "../../components/work/week/PersonWeek";
import { useManagedCompanies } from "../../state/work/allCompanies";
import { useCompanyDay } from "../../state/work/time";
import { useBusy } from "../../state/work/useBusy";
import { useManagedPeople } from "../../state/work/useManagedPeople";
import { usePhoneTasks } from "../../state/work/usePhoneTasks";
import { t } from "../../strings/busy";
import { t as panel } from "../../strings/reportPanel";
import { t as pages } from "../../strings/workPages";
import { formatDay, formatRange } from "../../ui/format";

/** Who is free: the user's people by the days of one week. */
export function PeopleWeek(): ReactNode {
  const companies = useManagedCompanies();
  return companies.length > 0 ? <Week companies={companies} /> : <Restricted to="managers" />;
}

function Week({ companies }: { companies: Company[] }): ReactNode {
  const companyIds = companies.map(({ id }) => id);
  const { today, timeZone } = useCompanyDay(companyIds[0] ?? "");
  const [chosenDay, setDay] = useState<Day>();
  const [opened, setOpened] = useState<{ name: string; shown: PersonDay }>();
  const range = rangeAround(chosenDay ?? today, "week");
  const days = weekAround(range.from);
  const people = useManagedPeople(companies, null);
  const { times, status } = useBusy(companyIds, range);
  const { tasks, ...source } = usePhoneTasks({ companyId: companyIds });
  const userIds = people.map(({ userId }) => userId);
  const weeks = peopleByDays(userIds, days, { busy: times, tasks }, timeZone);
  const rows = [...people].sort(heaviestFirst).map((person) => ({
    id: person.userId,
    person,
    days: weeks.get(person.userId) ?? [],
    onOpen: (shown: PersonDay) => setOpened({ name: person.name, shown }),
  }));

  const header = (
    <Column gap={0}>
      <Row>
        <IconButton
          repeatable
          icon="chevron-back"
          label={pages("previousWeek")}
          disabled={addDays(range.from, -7) <= addDays(today, -WINDOW_DAYS)}
          onPress={() => setDay(addDays(range.from, -7))}
        />
        <AppText variant="strong" center grow>
          {formatRange(range)}
        </AppText>
        <IconButton
          repeatable
          icon="chevron-forward"
          label={pages("nextWeek")}
          onPress={() => setDay(addDays(range.from, 7))}
        />
      </Row>
      <Row gap={1} aria-hidden style={styles.dates}>
        {days.map((day) => (
          <AppText
            key={day}
            variant={day === today ? "label" : "caption"}
            tone={day === today ? "accent" : "muted"}
            center
            grow
          >
            {`${formatDay(day, "weekdayNarrow")}\n${Number(day.slice(8))}`}
          </AppText>
        ))}
      </Row>
    </Column>
  );
  return (
    <Screen
      compact
      title={panel("whoIsFree")}
      subtitle={companies.length > 1 ? pages("allCompanies") : companies[0]?.name}
      guide="report"
      header={header}
    >
      <RecordList
        source={source}
        items={rows}
        rowHeight={96}
        renderRow={(row) => <PersonWeek {...row} />}
        header={
          <Column>
            <Row wrap gap={12} aria-hidden style={styles.key}>
              {(Object.keys(MARKS) as (keyof typeof MARKS)[]).map((mark) => (
                <Mark key={mark} {...MARKS[mark]} text={t(mark)} />
              ))}
            </Row>
            {status === "failed" && <Banner icon="cloud-offline-outline" text={t("unchecked")} />}
          </Column>
        }
        empty={{ icon: "people-outline", title: t("nobody") }}
      />
      {opened && (
        <PersonDaySheet
          {...opened}
          today={today}
          timeZone={timeZone}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dates: { paddingHorizontal: DAYS_INSET },
  key: { rowGap: 0, justifyContent: "center" },
});
