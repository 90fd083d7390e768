import { nextExams } from "@nhip/shared/family/exams";
import type { Exam } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import { openExam } from "../../services/family/links";
import { useToday } from "../../state/clock";
import { exams, familyMembers } from "../../state/family/records";
import { useRecord, useRecords } from "../../state/records";
import { countdownText } from "../../strings/countdown";
import { formatCountdown } from "../../ui/countdown";
import { CountdownCard } from "../kit/CountdownCard";
import { MemberName } from "./MemberName";
import { useMemberInks } from "./useMemberInks";

/** Each child's next exam. */
export function useNextExams(): Exam[] {
  return nextExams(useRecords(exams).records, useToday());
}

export function ExamCountdown({ exam }: { exam: Exam }): ReactNode {
  const today = useToday();
  const member = useRecord(familyMembers, exam.memberId);
  const { ink } = useMemberInks(member);
  if (!member) return null;
  return (
    <CountdownCard
      heading={<MemberName member={member} />}
      countdown={formatCountdown(exam.date, today)}
      caption={countdownText(exam.examKind === "test" ? "testIn" : "examIn", {
        subject: exam.subject,
      })}
      color={ink}
      onPress={() => openExam(exam)}
    />
  );
}
