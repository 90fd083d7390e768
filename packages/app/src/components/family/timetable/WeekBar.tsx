import { addDays, type Day, startOfWeek } from "@nhip/shared/days";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useToday } from "../../../state/clock";
import { t } from "../../../strings/family";
import { joinFacts } from "../../../ui/joinFacts";
import { GUTTER } from "../../../ui/theme";
import { AppText } from "../../kit/AppText";
import { Icon } from "../../kit/Icon";
import { IconButton } from "../../kit/IconButton";
import { Row } from "../../kit/Layout";
import { Tap } from "../../kit/Tap";
import { formatWeek } from "../wording";

export function WeekBar({
  monday,
  onWeek,
}: {
  monday: Day;
  onWeek: (monday: Day) => void;
}): ReactNode {
  const thisMonday = startOfWeek(useToday());
  const isAway = monday !== thisMonday;
  const week = formatWeek(monday, monday.slice(0, 4) === thisMonday.slice(0, 4) ? "short" : "full");
  return (
    <Row gap={0} style={styles.bar}>
      <IconButton
        repeatable
        icon="chevron-back"
        label={t("previousWeek")}
        onPress={() => onWeek(addDays(monday, -7))}
      />
      <Tap
        aria-label={joinFacts(week, t(isAway ? "backToThisWeek" : "thisWeek"))}
        onPress={() => onWeek(thisMonday)}
        style={styles.week}
      >
        <AppText variant="strong" tone={isAway ? "accent" : "text"} center>
          {week}
        </AppText>
        {isAway && <Icon name="arrow-undo-outline" size={18} tone="accent" />}
      </Tap>
      <IconButton
        repeatable
        icon="chevron-forward"
        label={t("nextWeek")}
        onPress={() => onWeek(addDays(monday, 7))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER / 2 },
  week: {
    flex: 1,
    alignSelf: "stretch",
    gap: 6,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
});
