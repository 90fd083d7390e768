import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { addDays, type Day } from "@nhip/shared/days";
import type { Family } from "@nhip/shared/family/memberDay";
import { weekBands } from "@nhip/shared/family/weekGrid";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useBottomClearance } from "../../../hooks/useBottomClearance";
import { useToday } from "../../../state/clock";
import { useShownMembers } from "../../../state/family/view";
import { GUTTER } from "../../../ui/theme";
import { NoClasses } from "../FamilyEmptyStates";
import { BandView } from "./BandView";
import { DayStrip } from "./DayStrip";
import { WeekBar } from "./WeekBar";
import { WeekSwipe } from "./WeekSwipe";

interface Props {
  family: Family;
  monday: Day;
  onWeek: (monday: Day) => void;
}

export function TimetablePage({ family, monday, onWeek }: Props): ReactNode {
  const list = useRef<LegendListRef>(null);
  const today = useToday();
  const paddingBottom = useBottomClearance();
  const shown = useShownMembers(family, monday, addDays(monday, 6));
  if (shown.length === 0) return <NoClasses />;

  const bands = weekBands(family, shown, monday);
  const bandOf = (day: Day): number =>
    bands.findIndex(({ columns }) => columns.some(({ date }) => date === day));
  return (
    <View style={styles.page}>
      <WeekBar monday={monday} onWeek={onWeek} />
      {shown.length > 1 && (
        <DayStrip
          monday={monday}
          bands={bands}
          onDay={(day) => list.current?.scrollToIndex({ index: bandOf(day) })}
        />
      )}
      <WeekSwipe onTurn={(weeks) => onWeek(addDays(monday, 7 * weeks))}>
        <LegendList
          key={`${monday} ${shown.length}`}
          ref={list}
          data={bands}
          keyExtractor={({ key }) => key}
          initialScrollIndex={Math.max(bandOf(today), 0) || undefined}
          estimatedItemSize={420}
          recycleItems={false}
          renderItem={({ item }) => (
            <View style={styles.band}>
              <BandView band={item} members={family.members} />
            </View>
          )}
          style={SCROLLER}
          contentContainerStyle={{ paddingBottom }}
        />
      </WeekSwipe>
    </View>
  );
}

// Without `touchAction` on the scroller itself, a browser takes a sideways swipe for Back or Forward.
const SCROLLER = { flex: 1, touchAction: "pan-y" };

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden" },
  // Half the usual gutter, which gives each column room for one more letter.
  band: { paddingHorizontal: GUTTER / 2, paddingBottom: 12 },
});
