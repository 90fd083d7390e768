import { isHeld } from "@nhip/shared/family/lessons";
import { finishingTime, type MemberDay } from "@nhip/shared/family/memberDay";
import type { FamilyMember } from "@nhip/shared/family/records";
import { isRunHeld, lessonKey, type Run, runsOf } from "@nhip/shared/family/runs";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { openAppointment, openExam } from "../../../services/family/links";
import { t } from "../../../strings/family";
import { joinFacts } from "../../../ui/joinFacts";
import { TOUCH_TARGET } from "../../../ui/theme";
import { AppText } from "../../kit/AppText";
import { Card } from "../../kit/Card";
import { Icon } from "../../kit/Icon";
import { Column, Row } from "../../kit/Layout";
import { Tap } from "../../kit/Tap";
import { MemberName } from "../MemberName";
import { RunTap } from "../RunTap";
import { useMemberInks } from "../useMemberInks";
import { formatSpan, tagInRun, whyFree } from "../wording";

export function MemberDayCard({ day }: { day: MemberDay }): ReactNode {
  const { member, exams, appointments, lessons } = day;
  const { ink, soft } = useMemberInks(member);
  const time = finishingTime(day);
  return (
    <Card style={styles.card}>
      <Row wrap style={styles.head}>
        <MemberName member={member} variant="strong" />
        <AppText variant="small" tone={time ? "text" : "muted"} style={!!time && styles.bold}>
          {time ? t("finishesAt", { time }) : appointments.length === 0 && whyFree(day)}
        </AppText>
      </Row>
      {exams.map((exam) => (
        <Tap key={exam.id} onPress={() => openExam(exam)} style={styles.exam(ink)}>
          <Icon name="timer-outline" size={20} tone="onAccent" />
          <AppText variant="small" tone="onAccent" grow style={styles.bold}>
            {joinFacts(exam.subject, t(exam.examKind), exam.time, exam.room)}
          </AppText>
        </Tap>
      ))}
      {appointments.map((appointment) => (
        <Tap
          key={appointment.id}
          onPress={() => openAppointment(appointment)}
          style={[styles.exam(soft), styles.framed(ink)]}
        >
          <Icon name="calendar-outline" size={20} color={ink} />
          <AppText variant="small" grow>
            {joinFacts(
              appointment.title,
              formatSpan(appointment),
              appointment.place,
              appointment.adult,
            )}
          </AppText>
        </Tap>
      ))}
      {runsOf(lessons).map((run) => (
        <RunRow key={run.key} run={run} member={member} />
      ))}
    </Card>
  );
}

function RunRow({ run, member }: { run: Run; member: FamilyMember }): ReactNode {
  const { ink } = useMemberInks(member);
  const isOn = isRunHeld(run);
  const facts = joinFacts(
    run.place,
    run.staysOn && t("lunchAtSchool"),
    isOn && run.collector && t("collects", { name: run.collector, time: run.endTime }),
  );
  return (
    <RunTap run={run} member={member} style={styles.run}>
      <Column gap={0}>
        <AppText variant="small" tone="muted" style={styles.time}>
          {run.startTime}
        </AppText>
        <AppText variant="small" tone={isOn ? "text" : "muted"} style={[styles.time, styles.bold]}>
          {run.endTime}
        </AppText>
      </Column>
      <Column gap={0} grow style={styles.subjects(ink, run.kind === "extra")}>
        <AppText variant="small">
          {run.lessons.map((lesson, index) => (
            <AppText
              key={lessonKey(lesson)}
              variant="small"
              tone={isHeld(lesson) ? "text" : "muted"}
            >
              {index > 0 && ", "}
              <AppText
                variant="small"
                tone={isHeld(lesson) ? "text" : "muted"}
                style={!isHeld(lesson) && styles.struck}
              >
                {lesson.session.subject}
              </AppText>
              {tagInRun(lesson, run) && ` (${tagInRun(lesson, run)})`}
            </AppText>
          ))}
        </AppText>
        {facts ? (
          <AppText variant="caption" tone="muted">
            {facts}
          </AppText>
        ) : null}
      </Column>
    </RunTap>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 10 },
  head: { justifyContent: "space-between", rowGap: 0 },
  struck: { textDecorationLine: "line-through" },
  bold: { fontWeight: "600" },
  time: { flexShrink: 0, fontVariant: ["tabular-nums"] },
  exam: (ink: string) => ({
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    paddingVertical: 6,
    gap: 8,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: theme.radius.control,
    backgroundColor: ink,
  }),
  framed: (borderColor: string) => ({ borderWidth: 1, borderColor }),
  run: { minHeight: TOUCH_TARGET, gap: 10, flexDirection: "row" },
  subjects: (ink: string, isExtra: boolean) => ({
    paddingLeft: 10,
    borderLeftWidth: isExtra ? 1 : 3,
    marginLeft: isExtra ? 2 : 0,
    borderColor: ink,
  }),
}));
