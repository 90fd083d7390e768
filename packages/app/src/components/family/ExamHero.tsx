import type { Exam } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useToday } from "../../state/clock";
import { familyMembers } from "../../state/family/records";
import { useRecord } from "../../state/records";
import { t } from "../../strings/family";
import { formatCountdown } from "../../ui/countdown";
import { joinFacts } from "../../ui/joinFacts";
import { AppText } from "../kit/AppText";
import { Card } from "../kit/Card";
import { MemberName } from "./MemberName";
import { useMemberInks } from "./useMemberInks";
import { examFacts } from "./wording";

/** The large countdown, in the member's colour until the exam has passed. */
export function ExamHero({ exam, onPress }: { exam: Exam; onPress?: () => void }): ReactNode {
  const today = useToday();
  const member = useRecord(familyMembers, exam.memberId);
  const { ink, soft } = useMemberInks(exam.date < today ? undefined : member);
  return (
    <Card onPress={onPress} style={styles.card(soft)}>
      {member && <MemberName member={member} variant="strong" />}
      <AppText variant="title" maxFontSizeMultiplier={1.1} style={styles.countdown(ink)}>
        {formatCountdown(exam.date, today)}
      </AppText>
      <AppText variant="heading">{exam.subject}</AppText>
      <AppText variant="small" tone="muted">
        {joinFacts(examFacts(exam), exam.room && `${t("room")}: ${exam.room}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: (soft: string) => ({ padding: 18, gap: 2, borderColor: soft, backgroundColor: soft }),
  countdown: (color: string) => ({ color, fontSize: 42, lineHeight: 58, letterSpacing: -1 }),
});
