import { pastExams, upcomingExams } from "@nhip/shared/family/exams";
import type { Exam } from "@nhip/shared/family/records";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { openExam } from "../../services/family/links";
import { useToday } from "../../state/clock";
import type { LoadedFamily } from "../../state/family/useFamily";
import { useChosenMember } from "../../state/family/view";
import { t } from "../../strings/family";
import { Column } from "../kit/Layout";
import { SectionLabel } from "../kit/SectionLabel";
import { RecordList } from "../records/RecordList";
import { ExamCard } from "./ExamCard";
import { ExamHero } from "./ExamHero";

/** A heading's id is the key of its string. */
type Item = Exam | { id: "nearest"; exam: Exam } | { id: "later" | "past"; isHeading: true };

function section(id: "later" | "past", exams: Exam[]): Item[] {
  return exams.length > 0 ? [{ id, isHeading: true }, ...exams] : [];
}

function renderItem(item: Item): ReactNode {
  if ("exam" in item) return <ExamHero exam={item.exam} onPress={() => openExam(item.exam)} />;
  if (!("isHeading" in item)) return <ExamCard exam={item} />;
  return (
    <Column style={styles.heading}>
      <SectionLabel>{t(item.id)}</SectionLabel>
    </Column>
  );
}

export function ExamsPage({ family }: { family: LoadedFamily }): ReactNode {
  const today = useToday();
  const chosen = useChosenMember(family);
  const shown = family.exams.filter(({ memberId }) => !chosen || memberId === chosen.id);
  const [nearest, ...later] = upcomingExams(shown, today);
  const items: Item[] = [
    ...(nearest ? [{ id: "nearest" as const, exam: nearest }] : []),
    ...section("later", later),
    ...section("past", pastExams(shown, today)),
  ];
  return (
    <RecordList
      source={family}
      items={items}
      kindOf={(item) => ("subject" in item ? "exam" : item.id)}
      renderRow={renderItem}
      empty={{
        icon: "timer-outline",
        title: t("noExams"),
        hint: t("noExamsHint"),
        action: { label: t("addExam"), onPress: () => router.push("/family/exam/edit") },
      }}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 8 } });
