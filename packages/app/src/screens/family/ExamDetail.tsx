import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ExamHero } from "../../components/family/ExamHero";
import { DetailScreen } from "../../components/records/DetailScreen";
import { Facts } from "../../components/records/Facts";
import { MissingRecord } from "../../components/records/MissingRecord";
import { exams } from "../../state/family/records";
import { useFoundRecord } from "../../state/records";
import { t } from "../../strings/family";
import { formatLunarOf } from "../../ui/countdown";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";

export function ExamDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: exam, ...loading } = useFoundRecord(exams, id);
  if (!exam) return <MissingRecord {...loading} />;
  return (
    <DetailScreen
      title={joinFacts(t(exam.examKind), exam.subject)}
      guide="family-exams"
      onEdit={() => router.push(`/family/exam/edit?id=${id}`)}
      onDelete={() => exams.remove(id)}
    >
      <ExamHero exam={exam} />
      <Facts
        facts={[
          [t("when"), joinFacts(formatDay(exam.date, "long"), formatLunarOf(exam.date))],
          [t("note"), exam.note],
        ]}
      />
    </DetailScreen>
  );
}
