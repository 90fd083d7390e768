import type { ClockTime } from "@nhip/shared/family/clock";
import { isHeld } from "@nhip/shared/family/lessons";
import {
  currentRun,
  finishingTime,
  isUnderWay,
  type MemberDay,
  nextPickup,
} from "@nhip/shared/family/memberDay";
import type { Run } from "@nhip/shared/family/runs";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useNow } from "../../../state/clock";
import { t } from "../../../strings/family";
import { formatTime } from "../../../ui/format";
import { joinFacts } from "../../../ui/joinFacts";
import { AppText } from "../../kit/AppText";
import { Column, Row } from "../../kit/Layout";
import { RowGroup } from "../../kit/RowGroup";
import { MemberAvatar } from "../MemberAvatar";
import { useMemberInks } from "../useMemberInks";
import { whyFree } from "../wording";

/** Who is where at this minute, and who collects them next. */
export function RightNow({ columns }: { columns: readonly MemberDay[] }): ReactNode {
  const time = formatTime(useNow());
  return (
    <RowGroup title={joinFacts(t("rightNow"), time)}>
      {columns.map((day) => (
        <Whereabouts key={day.member.id} day={day} time={time} />
      ))}
    </RowGroup>
  );
}

function activity(day: MemberDay, run: Run | undefined, time: ClockTime): string {
  const booked = day.appointments.find(({ endTime }) => time < endTime);
  if (booked && (!run || booked.startTime <= time)) return `${booked.title} ${booked.startTime}`;
  if (!run) {
    if (finishingTime(day)) return t("doneForToday");
    const subjects = day.exams.map(({ subject }) => subject).join(", ");
    return subjects ? `${t("exam")} ${subjects}` : whyFree(day);
  }
  if (time < run.startTime) {
    return t("next", {
      subject: run.lessons.find(isHeld)?.session.subject ?? "",
      time: run.startTime,
    });
  }
  return run.lessons.find((lesson) => isUnderWay(lesson, time))?.session.subject ?? t("recess");
}

function Whereabouts({ day, time }: { day: MemberDay; time: ClockTime }): ReactNode {
  const { ink } = useMemberInks(day.member);
  const run = currentRun(day, time);
  const pickup = nextPickup(day, time);
  return (
    <Row gap={12} style={styles.row}>
      <MemberAvatar member={day.member} />
      <Column gap={0} grow>
        <AppText>
          <AppText variant="strong">{day.member.name}</AppText> · {activity(day, run, time)}
        </AppText>
        {run?.place ? (
          <AppText variant="small" tone="muted">
            {run.place}
          </AppText>
        ) : null}
        {pickup && (
          <AppText variant="small" style={styles.pickup(ink)}>
            {t(pickup.collector ? "collects" : "finishesAt", {
              name: pickup.collector ?? "",
              time: pickup.endTime,
            })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  pickup: (color: string) => ({ color, fontWeight: "600" }),
});
