import type { Day } from "@nhip/shared/days";
import type { AgendaEntry } from "@nhip/shared/work/agenda";
import { isOpen } from "@nhip/shared/work/rules";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../../strings/workPages";
import { formatDay } from "../../../ui/format";
import { AppText } from "../../kit/AppText";
import { Tap } from "../../kit/Tap";

interface Props {
  day: Day;
  entries: readonly AgendaEntry[];
  chosen: boolean;
  isToday: boolean;
  /** Belongs to a neighbouring month. */
  faint: boolean;
  onPress: () => void;
}

const MAX_DOTS = 3;

/** A day with a dot for each entry. A trip that goes ahead is a bar that runs through its days. */
export function DayCell({ day, entries, chosen, isToday, faint, onPress }: Props): ReactNode {
  const trips = entries.filter(
    ({ task }) => task.calendarKind === "trip" && task.status !== "cancelled",
  );
  const starts = trips.every(({ occurrence }) => occurrence.firstDay === day);
  const ends = trips.every(({ occurrence }) => occurrence.lastDay === day);
  const dotted = entries.filter((entry) => !trips.includes(entry));
  const openCount = dotted.filter(({ task }) => isOpen(task)).length;
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      aria-label={t("dayEntries", { day: formatDay(day, "long"), count: entries.length })}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.number, isToday && styles.today, chosen && styles.chosen]}>
        <AppText
          variant={chosen || isToday ? "strong" : "body"}
          tone={chosen ? "onAccent" : isToday ? "accent" : faint ? "muted" : "text"}
          maxFontSizeMultiplier={1.15}
        >
          {Number(day.slice(8))}
        </AppText>
      </View>
      <View style={styles.marks}>
        {dotted.slice(0, MAX_DOTS).map(({ id }, index) => (
          <View key={id} style={[styles.dot, index >= openCount && styles.closedDot]} />
        ))}
      </View>
      <View style={styles.marks}>
        {trips.length > 0 && (
          <View style={[styles.bar, starts && styles.barStart, ends && styles.barEnd]} />
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: { flex: 1, minHeight: 48, gap: 2, alignItems: "center", justifyContent: "center" },
  number: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 18,
  },
  today: { backgroundColor: theme.colors.accentSoft },
  chosen: { backgroundColor: theme.colors.accent },
  marks: {
    alignSelf: "stretch",
    height: 5,
    gap: 3,
    flexDirection: "row",
    justifyContent: "center",
  },
  dot: { width: 5, borderRadius: 3, backgroundColor: theme.colors.accent },
  closedDot: { backgroundColor: theme.colors.muted, opacity: 0.5 },
  bar: { flex: 1, backgroundColor: theme.colors.accent },
  barStart: { marginLeft: 8, borderTopLeftRadius: 3, borderBottomLeftRadius: 3 },
  barEnd: { marginRight: 8, borderTopRightRadius: 3, borderBottomRightRadius: 3 },
}));
