import type { Exam, FamilyMember } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import { openExam } from "../../../services/family/links";
import { t } from "../../../strings/family";
import { joinFacts } from "../../../ui/joinFacts";
import { Icon } from "../../kit/Icon";
import { Row } from "../../kit/Layout";
import { Tap } from "../../kit/Tap";
import { useMemberInks } from "../useMemberInks";
import { examFacts } from "../wording";
import { blockStyles } from "./blockStyles";
import { BlockText } from "./BlockText";

export function ExamBlock({ exam, member }: { exam: Exam; member: FamilyMember }): ReactNode {
  const { onAccent } = useUnistyles().theme.colors;
  const { ink } = useMemberInks(member);
  return (
    <Tap
      aria-label={joinFacts(member.name, exam.subject, examFacts(exam))}
      onPress={() => openExam(exam)}
      style={blockStyles.block(ink)}
    >
      <Row gap={0} style={blockStyles.withIcon}>
        <Icon name="timer-outline" size={15} color={onAccent} />
        <BlockText face="fact" color={onAccent}>
          {[t(exam.examKind === "test" ? "test" : "exam"), exam.time].join(" ").trim()}
        </BlockText>
      </Row>
      <BlockText face="subject" color={onAccent}>
        {exam.subject}
      </BlockText>
    </Tap>
  );
}
