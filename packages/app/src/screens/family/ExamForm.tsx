import type { Family } from "@nhip/shared/family/memberDay";
import { type Exam, examSchema } from "@nhip/shared/family/records";
import { changedFields } from "@nhip/shared/records/edits";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ExamKindField } from "../../components/family/forms/ExamKindField";
import { FieldPair } from "../../components/family/forms/FieldPair";
import { MemberField } from "../../components/family/forms/MemberField";
import { SuggestField } from "../../components/family/forms/SuggestField";
import { subjectsFor } from "../../components/family/forms/suggestions";
import { WithFamily } from "../../components/family/WithFamily";
import { DateField } from "../../components/forms/DateField";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { MissingRecord } from "../../components/records/MissingRecord";
import { useToday } from "../../state/clock";
import { exams } from "../../state/family/records";
import { likelyMemberId } from "../../state/family/view";
import { useFormPreset } from "../../state/formPreset";
import { useOpenedRecord } from "../../state/records";
import { t } from "../../strings/family";
import { formText } from "../../strings/familyForms";

const schema = examSchema.omit({ id: true });
const BLANK = { subject: "", examKind: "test", time: null, room: null, note: null } as const;

export function ExamForm(): ReactNode {
  const { id, memberId } = useLocalSearchParams<{ id?: string; memberId?: string }>();
  const { record: exam, ...loading } = useOpenedRecord(exams, id);
  if (id && !exam) return <MissingRecord {...loading} />;
  return (
    <WithFamily>
      {(family) => (
        <Fields family={family} exam={exam} memberId={memberId ?? likelyMemberId(family)} />
      )}
    </WithFamily>
  );
}

function Fields({
  family,
  exam,
  memberId,
}: {
  family: Family;
  exam?: Exam;
  memberId: string;
}): ReactNode {
  const date = useToday();
  const preset: object = useFormPreset();
  const form = useRecordForm(schema, exam ?? { ...BLANK, memberId, date, ...preset });
  const chosenId = useWatch({ control: form.control, name: "memberId" });
  return (
    <FormScreen
      title={exam ? formText("editExam") : t("addExam")}
      form={form}
      onSave={(values) =>
        exam ? exams.update(exam.id, changedFields(exam, values)) : exams.create(values)
      }
    >
      <MemberField form={form} name="memberId" members={family.members} />
      <SuggestField
        form={form}
        name="subject"
        label={t("subject")}
        suggestions={subjectsFor(family, chosenId)}
      />
      <ExamKindField form={form} name="examKind" />
      <FieldPair wide>
        <DateField form={form} name="date" label={formText("date")} />
        <DateField form={form} name="time" label={formText("time")} mode="time" optional />
      </FieldPair>
      <TextField form={form} name="room" label={t("room")} />
      <TextField form={form} name="note" label={t("note")} kind="multiline" />
    </FormScreen>
  );
}
