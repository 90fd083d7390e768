import { firstDate, lacksYear, nextEventDate } from "@nhip/shared/events/dates";
import { lunarDateOf } from "@nhip/shared/events/records";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { formatReminder, formatYears } from "../../components/events/wording";
import { Row } from "../../components/kit/Layout";
import { Tile } from "../../components/kit/Tile";
import { DetailScreen } from "../../components/records/DetailScreen";
import { Facts } from "../../components/records/Facts";
import { MissingRecord } from "../../components/records/MissingRecord";
import { useToday } from "../../state/clock";
import { lifeEvents } from "../../state/events/records";
import { useFoundRecord } from "../../state/records";
import { t } from "../../strings/events";
import { formatCountdown, formatLunar, formatLunarOf } from "../../ui/countdown";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";

export function EventDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const { record: event, ...loading } = useFoundRecord(lifeEvents, id);
  if (!event) return <MissingRecord {...loading} />;
  const next = nextEventDate(event, today);
  const first = firstDate(event);
  const lunar = lunarDateOf(event);
  return (
    <DetailScreen
      title={event.personName}
      subtitle={t(event.kind)}
      guide="events"
      onEdit={() => router.push(`/events/edit?id=${id}`)}
      onDelete={() => lifeEvents.remove(id)}
    >
      {next && (
        <Row>
          <Tile
            tinted
            label={formatDay(next, "long")}
            figure={formatCountdown(next, today)}
            hint={joinFacts(formatLunarOf(next), formatYears(event, next))}
          />
        </Row>
      )}
      <Facts
        facts={[
          [t("date"), first && !lacksYear(first) && formatDay(first)],
          [t("lunarDate"), lunar ? formatLunar(lunar) : first && formatLunarOf(first)],
          [t("repeats"), event.repeatYearly && `${t("yearly")} · ${t(lunar ? "lunar" : "solar")}`],
          [t("reminder"), formatReminder(event.remindDays)],
          [t("note"), event.note],
        ]}
      />
    </DetailScreen>
  );
}
