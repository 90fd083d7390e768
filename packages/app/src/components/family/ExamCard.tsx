import type { Exam } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { openExam } from "../../services/family/links";
import { useToday } from "../../state/clock";
import { familyMembers } from "../../state/family/records";
import { useRecord } from "../../state/records";
import { formatCountdown } from "../../ui/countdown";
import { joinFacts } from "../../ui/joinFacts";
import { AppText } from "../kit/AppText";
import { Card } from "../kit/Card";
import { Column, Row } from "../kit/Layout";
import { MemberAvatar } from "./MemberAvatar";
import { useMemberInks } from "./useMemberInks";
import { examFacts } from "./wording";

export function ExamCard({ exam }: { exam: Exam }): ReactNode {
  const today = useToday();
  const member = useRecord(familyMembers, exam.memberId);
  const { ink } = useMemberInks(member);
  const isPast = exam.date < today;
  return (
    <Card onPress={() => openExam(exam)} style={isPast && styles.past}>
      <Row gap={12}>
        {member && <MemberAvatar member={member} size={36} faded={isPast} />}
        <Column gap={0} grow>
          <Row wrap style={styles.headline}>
            <AppText variant="strong" tone={isPast ? "muted" : "text"}>
              {exam.subject}
            </AppText>
            <AppText variant="small" tone="muted" style={!isPast && styles.countdown(ink)}>
              {formatCountdown(exam.date, today)}
            </AppText>
          </Row>
          <AppText variant="small" tone="muted">
            {joinFacts(member?.name, examFacts(exam))}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  past: { backgroundColor: theme.colors.canvas },
  headline: { justifyContent: "space-between", rowGap: 0 },
  countdown: (color: string) => ({ color, fontWeight: "700" }),
}));
