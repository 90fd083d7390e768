import { addDays, addMonths, type Day } from "@nhip/shared/days";
import { type AgendaEntry, monthAround, weekAround } from "@nhip/shared/work/agenda";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../../strings/workPages";
import { formatDay } from "../../../ui/format";
import { TOUCH_TARGET } from "../../../ui/theme";
import { AppText } from "../../kit/AppText";
import { Card } from "../../kit/Card";
import { Icon } from "../../kit/Icon";
import { IconButton } from "../../kit/IconButton";
import { Column, Row } from "../../kit/Layout";
import { Tap } from "../../kit/Tap";
import { DayCell } from "./DayCell";

interface Props {
  day: Day;
  today: Day;
  agenda: Map<Day, AgendaEntry[]>;
  onChoose: (day: Day) => void;
}

/** A week that opens to its month. */
export function DayPicker({ day, today, agenda, onChoose }: Props): ReactNode {
  const [isMonth, setIsMonth] = useState(false);
  const mondays = (isMonth ? monthAround(day) : weekAround(day)).filter((_, at) => at % 7 === 0);
  const step = (count: number): void =>
    onChoose(isMonth ? addMonths(day, count) : addDays(day, 7 * count));
  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <Tap aria-expanded={isMonth} onPress={() => setIsMonth(!isMonth)} style={styles.month}>
          <AppText variant="strong">{formatDay(day, "month")}</AppText>
          <Icon name={isMonth ? "chevron-up" : "chevron-down"} size={18} tone="accent" />
        </Tap>
        {day !== today && (
          <IconButton
            icon="today-outline"
            tone="accent"
            label={t("goToToday")}
            onPress={() => onChoose(today)}
          />
        )}
        <IconButton
          repeatable
          icon="chevron-back"
          label={t(isMonth ? "previousMonth" : "previousWeek")}
          onPress={() => step(-1)}
        />
        <IconButton
          repeatable
          icon="chevron-forward"
          label={t(isMonth ? "nextMonth" : "nextWeek")}
          onPress={() => step(1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {weekAround(day).map((one) => (
          <AppText key={one} variant="caption" tone="muted" center grow>
            {formatDay(one, "weekdayNarrow")}
          </AppText>
        ))}
      </Row>
      <Column gap={0} role="radiogroup" aria-label={formatDay(day, "month")}>
        {mondays.map((monday) => (
          <Row key={monday} gap={0}>
            {weekAround(monday).map((one) => (
              <DayCell
                key={one}
                day={one}
                entries={agenda.get(one) ?? []}
                chosen={one === day}
                isToday={one === today}
                faint={isMonth && one.slice(0, 7) !== day.slice(0, 7)}
                onPress={() => onChoose(one)}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4, paddingBottom: 8, gap: 0 },
  month: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingLeft: 10,
    gap: 4,
    flexDirection: "row",
    alignItems: "center",
  },
});
