import { cellAt, CELLS_PER_PART, type PeriodGrid } from "@nhip/shared/family/periodGrid";
import { type FamilyMember, PERIODS_PER_PART } from "@nhip/shared/family/records";
import { chunk } from "@nhip/shared/family/weekGrid";
import { type ReactNode, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { formText } from "../../../strings/familyForms";
import { formatWeekday } from "../../../ui/format";
import { GUTTER, TOUCH_TARGET } from "../../../ui/theme";
import { AppText } from "../../kit/AppText";
import { Tap } from "../../kit/Tap";
import { GRID_GAP } from "../timetable/blockStyles";
import { BlockText } from "../timetable/BlockText";
import { useMemberInks } from "../useMemberInks";

interface Props extends Pick<PeriodGrid, "subjects" | "periods"> {
  member: FamilyMember;
  onBells: () => void;
  cursor: number;
  onCursor: (index: number) => void;
}

const COLUMN = 104;

/** The half day that the cursor is in. It scrolls sideways to follow the cursor. */
export function PeriodCells({
  member,
  subjects,
  periods,
  cursor,
  onCursor,
  onBells,
}: Props): ReactNode {
  const { colors } = useUnistyles().theme;
  const { ink, soft } = useMemberInks(member);
  const scroller = useRef<ScrollView>(null);
  const { part, weekday } = cellAt(cursor);
  const first = cursor - (cursor % CELLS_PER_PART);
  const days = chunk(
    Array.from({ length: CELLS_PER_PART }, (_, index) => first + index),
    PERIODS_PER_PART,
  );

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, weekday - 2) * (COLUMN + GRID_GAP) });
  }, [weekday]);

  return (
    <View style={styles.grid}>
      <Tap onPress={onBells} style={styles.column}>
        <AppText variant="label" tone="accent" center>
          {formText("time")}
        </AppText>
        {periods[part].map(({ startTime }, period) => (
          <View key={period} style={styles.bell}>
            <BlockText face="fact" color={colors.accent}>
              {startTime}
            </BlockText>
          </View>
        ))}
      </Tap>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
        <View style={styles.days}>
          {days.map((cells, day) => (
            <View key={day} style={[styles.column, styles.day]}>
              <AppText variant="label" tone={day + 1 === weekday ? "text" : "muted"} center>
                {formatWeekday(day + 1)}
              </AppText>
              {cells.map((index, period) => {
                const subject = subjects[index];
                const place = `${formatWeekday(day + 1)}, ${formText("period", { number: period + 1 })}`;
                return (
                  <Tap
                    key={index}
                    aria-label={`${place}: ${subject ?? formText("emptyCell")}`}
                    aria-current={index === cursor}
                    accessibilityState={{ selected: index === cursor }}
                    onPress={() => onCursor(index)}
                    style={styles.cell(
                      subject ? soft : colors.sunken,
                      index === cursor ? ink : undefined,
                    )}
                  >
                    <BlockText face="subject" color={colors.text} lines={2}>
                      {subject ?? ""}
                    </BlockText>
                  </Tap>
                );
              })}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: "row", gap: 2, marginLeft: -GUTTER / 2, marginRight: -GUTTER },
  days: { flexDirection: "row", gap: GRID_GAP, paddingRight: GUTTER },
  column: { gap: GRID_GAP },
  day: { width: COLUMN },
  bell: { height: theme.scale > 1 ? 50 : TOUCH_TARGET, justifyContent: "center" },
  cell: (ground: string, outline: string | undefined) => ({
    height: theme.scale > 1 ? 50 : TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    borderWidth: 2,
    borderColor: outline ?? ground,
    backgroundColor: ground,
  }),
}));
