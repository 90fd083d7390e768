import { addDays } from "@nhip/shared/days";
import { type DatedEvent, upcomingEvents } from "@nhip/shared/events/dates";
import type { LifeEvent } from "@nhip/shared/events/records";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useToday } from "../../state/clock";
import { lifeEvents } from "../../state/events/records";
import { useRecords } from "../../state/records";
import { t } from "../../strings/events";
import { formatCountdown } from "../../ui/countdown";
import { AppText } from "../kit/AppText";
import { CountdownCard } from "../kit/CountdownCard";
import { Icon } from "../kit/Icon";
import { Row } from "../kit/Layout";
import { EVENT_ICONS } from "./eventIcons";

const DAYS_AHEAD = 60;
const MAX_CARDS = 5;

export function useComingEvents(): DatedEvent<LifeEvent>[] {
  const today = useToday();
  const last = addDays(today, DAYS_AHEAD);
  return upcomingEvents(useRecords(lifeEvents).records, today)
    .slice(0, MAX_CARDS)
    .filter(({ date }) => date <= last);
}

export function EventCountdown({ event, date }: DatedEvent<LifeEvent>): ReactNode {
  const today = useToday();
  return (
    <CountdownCard
      heading={
        <Row gap={4}>
          <Icon name={EVENT_ICONS[event.kind]} size={20} tone="accent" />
          <AppText variant="label" tone="muted" numberOfLines={1}>
            {t(event.kind)}
          </AppText>
        </Row>
      }
      countdown={formatCountdown(date, today)}
      caption={event.personName}
      onPress={() => router.push(`/events/${event.id}`)}
    />
  );
}
