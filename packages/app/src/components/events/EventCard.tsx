import { firstDate, nextEventDate } from "@nhip/shared/events/dates";
import type { LifeEvent } from "@nhip/shared/events/records";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useToday } from "../../state/clock";
import { t } from "../../strings/events";
import { formatCountdown, formatLunarOf } from "../../ui/countdown";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";
import { AppText } from "../kit/AppText";
import { Badge } from "../kit/Badge";
import { Card } from "../kit/Card";
import { Icon } from "../kit/Icon";
import { Column, Row } from "../kit/Layout";
import { EVENT_ICONS } from "./eventIcons";
import { formatYears } from "./wording";

export function EventCard({ event }: { event: LifeEvent }): ReactNode {
  const today = useToday();
  const next = nextEventDate(event, today);
  const date = next ?? firstDate(event);
  return (
    <Card onPress={() => router.push(`/events/${event.id}`)}>
      <Row gap={12}>
        <Icon name={EVENT_ICONS[event.kind]} size={26} tone={next ? "accent" : "muted"} />
        <Column gap={0} grow>
          <Row wrap style={styles.headline}>
            <AppText variant="strong" tone={next ? "text" : "muted"}>
              {event.personName}
            </AppText>
            {date && (
              <Badge label={formatCountdown(date, today)} tone={next ? "accent" : "muted"} />
            )}
          </Row>
          <AppText variant="small" tone="muted">
            {joinFacts(t(event.kind), next && formatYears(event, next))}
          </AppText>
          {date && (
            <AppText variant="small" tone="muted">
              {joinFacts(formatDay(date), formatLunarOf(date))}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { justifyContent: "space-between", rowGap: 0 } });
