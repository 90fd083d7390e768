import type { Exam, FamilyMember } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import { openExam } from "../../../services/family/links";
import { t } from "../../../strings/family";
import { joinFacts } from "../../../ui/joinFacts";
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
      <BlockText face="fact" color={onAccent}>
        {[t(exam.examKind === "test" ? "test" : "exam"), exam.time].join(" ").trim()}
      </BlockText>
      <BlockText face="subject" color={onAccent}>
        {exam.subject}
      </BlockText>
    </Tap>
  );
}
