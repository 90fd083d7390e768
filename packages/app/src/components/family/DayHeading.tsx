import { type Day, daysBetween } from "@nhip/shared/days";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useToday } from "../../state/clock";
import { common } from "../../strings/common";
import { formatLunarOf } from "../../ui/countdown";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";
import { AppText } from "../kit/AppText";
import { Column } from "../kit/Layout";

/** `timeless` leaves out "Today", for a picture that is read later. */
export function DayHeading({ date, timeless }: { date: Day; timeless?: boolean }): ReactNode {
  const today = useToday();
  const near = timeless ? undefined : (["today", "tomorrow"] as const)[daysBetween(today, date)];
  return (
    <Column gap={0} style={styles.heading}>
      <AppText role="heading" variant="strong" tone={near === "today" ? "accent" : "text"}>
        {joinFacts(near && common(near), formatDay(date, "withWeekday"))}
      </AppText>
      <AppText variant="caption" tone="muted">
        {formatLunarOf(date)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 8 } });
