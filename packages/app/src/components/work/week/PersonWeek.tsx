import type { PersonDay } from "@nhip/shared/work/peopleWeek";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { ManagedPerson } from "../../../state/work/useManagedPeople";
import { t } from "../../../strings/busy";
import { formatDay } from "../../../ui/format";
import { TOUCH_TARGET } from "../../../ui/theme";
import { AppText, type Tone } from "../../kit/AppText";
import { Card } from "../../kit/Card";
import { Icon, type IconName } from "../../kit/Icon";
import { Row } from "../../kit/Layout";
import { Tap } from "../../kit/Tap";
import { loadText } from "../../report/loadText";

/** From the card's edge to its first day, for the row of dates above the list. */
export const DAYS_INSET = 5;

export const MARKS = {
  tripKey: { icon: "airplane", tone: "warning" },
  meetingKey: { icon: "people", tone: "accent" },
  busy: { icon: "lock-closed", tone: "muted" },
  dueKey: { icon: "flag-outline", tone: "text" },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export interface PersonWeekProps {
  person: ManagedPerson;
  days: PersonDay[];
  onOpen: (day: PersonDay) => void;
}

export function PersonWeek({ person, days, onOpen }: PersonWeekProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row wrap style={styles.head}>
        <AppText variant="strong">{person.name}</AppText>
        <AppText variant="caption" tone={person.overdue > 0 ? "danger" : "muted"}>
          {loadText(person)}
        </AppText>
      </Row>
      <Row gap={1}>
        {days.map((day) => (
          <Cell key={day.day} name={person.name} day={day} onPress={() => onOpen(day)} />
        ))}
      </Row>
    </Card>
  );
}

function Cell({
  name,
  day,
  onPress,
}: {
  name: string;
  day: PersonDay;
  onPress: () => void;
}): ReactNode {
  const [trips, meetings, unread] = (["trip", "meeting", undefined] as const).map(
    (kind) => day.busy.filter(({ entry }) => entry?.task.calendarKind === kind).length,
  ) as [number, number, number];
  const due = day.due.length;
  const facts = [
    trips > 0 && t("onTrip"),
    meetings > 0 && t("meetings", { count: meetings }),
    unread > 0 && t("busy"),
    day.busy.length === 0 && t("free"),
    due > 0 && t("due", { count: due }),
  ].filter(Boolean);
  const ground = trips > 0 ? "warningSoft" : day.busy.length > 0 ? "accentSoft" : "canvas";
  return (
    <Tap
      aria-label={`${name}, ${formatDay(day.day, "withWeekday")}: ${facts.join(", ")}`}
      onPress={onPress}
      style={styles.cell(ground)}
    >
      {trips > 0 && <Mark {...MARKS.tripKey} />}
      {meetings > 0 && <Mark {...MARKS.meetingKey} text={String(meetings)} />}
      {unread > 0 && <Mark {...MARKS.busy} text={String(unread)} />}
      {due > 0 && <Mark {...MARKS.dueKey} text={String(due)} />}
    </Tap>
  );
}

export function Mark({
  icon,
  tone,
  text,
}: {
  icon: IconName;
  tone: Tone;
  text?: string;
}): ReactNode {
  return (
    <Row gap={3}>
      <Icon name={icon} size={text ? 13 : 17} tone={tone} />
      {text && (
        <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.15}>
          {text}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingTop: 8, paddingBottom: DAYS_INSET - 1, paddingHorizontal: DAYS_INSET - 1 },
  head: { paddingHorizontal: 8, rowGap: 0, justifyContent: "space-between" },
  cell: (ground: "warningSoft" | "accentSoft" | "canvas") => ({
    flex: 1,
    alignSelf: "stretch",
    minHeight: TOUCH_TARGET,
    paddingVertical: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[ground],
  }),
}));
