import { addDays, type Day, eachDay } from "@nhip/shared/days";
import type { Band } from "@nhip/shared/family/weekGrid";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useToday } from "../../../state/clock";
import { t } from "../../../strings/family";
import { formatLunarOf } from "../../../ui/countdown";
import { formatDay } from "../../../ui/format";
import { joinFacts } from "../../../ui/joinFacts";
import { GUTTER } from "../../../ui/theme";
import { AppText } from "../../kit/AppText";
import { Icon } from "../../kit/Icon";
import { Tap } from "../../kit/Tap";

interface Props {
  monday: Day;
  bands: readonly Band[];
  onDay: (date: Day) => void;
}

/** The week's seven days, marked where there is an exam or a conflict. A tap scrolls to one. */
export function DayStrip({ monday, bands, onDay }: Props): ReactNode {
  const today = useToday();
  const exams = bands.flatMap(({ columns }) => columns).flatMap((column) => column.exams);
  const conflicts = bands.flatMap((band) => band.conflicts);
  return (
    <View style={styles.strip}>
      {eachDay(monday, addDays(monday, 6)).map((date) => {
        const isToday = date === today;
        const hasExam = exams.some((exam) => exam.date === date);
        const hasConflict = conflicts.some((conflict) => conflict.date === date);
        const text = { center: true, allowFontScaling: false, numberOfLines: 1 };
        const muted = isToday ? "onAccent" : "muted";
        return (
          <Tap
            key={date}
            aria-label={joinFacts(
              formatDay(date, "long"),
              formatLunarOf(date),
              hasExam && t("exam"),
              hasConflict && t("sameTime"),
            )}
            onPress={() => onDay(date)}
            style={styles.day}
          >
            <View style={[styles.dates, isToday && styles.today]}>
              <AppText {...text} variant="label" tone={muted} style={styles.small}>
                {formatDay(date, "weekdayNarrow")}
              </AppText>
              <AppText {...text} variant="strong" tone={isToday ? "onAccent" : "text"}>
                {Number(date.slice(8))}
              </AppText>
              <AppText {...text} variant="caption" tone={muted} style={styles.small}>
                {formatLunarOf(date, "bare")}
              </AppText>
            </View>
            <View style={styles.marks}>
              {hasExam && <Icon name="timer-outline" size={15} tone="accent" />}
              {hasConflict && <Icon name="warning-outline" size={15} tone="warning" />}
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    flexDirection: "row",
    paddingHorizontal: GUTTER / 2,
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  day: { flex: 1 },
  dates: { paddingVertical: 3, borderRadius: theme.radius.control },
  today: { backgroundColor: theme.colors.accent },
  // As in the tab bar, seven must fit a narrow phone at every text size.
  small: { fontSize: 13, lineHeight: 17 },
  marks: { height: 18, flexDirection: "row", justifyContent: "center" },
}));
