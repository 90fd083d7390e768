import type { Day } from "@nhip/shared/days";
import { examWeekSchema, nextSchoolDay } from "@nhip/shared/family/examWeek";
import type { Family } from "@nhip/shared/family/memberDay";
import { isSameName } from "@nhip/shared/family/names";
import type { Exam } from "@nhip/shared/family/records";
import { type ReactNode, useState } from "react";
import { useFieldArray, useFormState, useWatch } from "react-hook-form";
import { ExamKindField } from "../../components/family/forms/ExamKindField";
import { FieldPair } from "../../components/family/forms/FieldPair";
import { MemberField } from "../../components/family/forms/MemberField";
import { PasteBox } from "../../components/family/forms/PasteBox";
import { SubjectChips } from "../../components/family/forms/SubjectChips";
import { subjectsFor } from "../../components/family/forms/suggestions";
import { WithFamily } from "../../components/family/WithFamily";
import { DateField } from "../../components/forms/DateField";
import { DateInput } from "../../components/forms/DateInput";
import { Field } from "../../components/forms/Field";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { AppText } from "../../components/kit/AppText";
import { Card } from "../../components/kit/Card";
import { IconButton } from "../../components/kit/IconButton";
import { Row } from "../../components/kit/Layout";
import { useToday } from "../../state/clock";
import { exams } from "../../state/family/records";
import { likelyMemberId } from "../../state/family/view";
import { t } from "../../strings/family";
import { formText } from "../../strings/familyForms";

export function ExamWeekForm(): ReactNode {
  return <WithFamily>{(family) => <Fields family={family} />}</WithFamily>;
}

function Fields({ family }: { family: Family }): ReactNode {
  const today = useToday();
  const form = useRecordForm(examWeekSchema, {
    memberId: likelyMemberId(family),
    examKind: "term",
    papers: [],
  });
  const { control } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: "papers" });
  const { errors } = useFormState({ control, name: "papers" });
  const [memberId, papers] = useWatch({ control, name: ["memberId", "papers"] });
  const [dated, setDated] = useState<string[]>([]);

  const [isPasted, setIsPasted] = useState(false);

  const chosen = fields.map(({ subject }) => subject);

  /** Each paper starts as the one before it, a school day later. */
  function togglePaper(subject: string): void {
    if (chosen.includes(subject)) return remove(chosen.indexOf(subject));
    const { date, time = null, room = null } = form.getValues("papers").at(-1) ?? {};
    append({ subject, date: nextSchoolDay(date ?? today), time, room }, { shouldFocus: false });
  }

  /** The papers after it follow, up to one whose date was chosen. */
  function setDate(index: number, date: Day): void {
    form.setValue(`papers.${index}.date`, date, { shouldDirty: true });
    const next = fields[index + 1];
    if (next && !isPasted && !dated.includes(next.id)) setDate(index + 1, nextSchoolDay(date));
  }

  /** A list that is entered twice corrects its exams, and adds none again. */
  function asSaved<Paper extends Pick<Exam, "memberId" | "subject" | "date">>(paper: Paper): Paper {
    const same = family.exams.find(
      (each) =>
        each.memberId === paper.memberId &&
        each.date === paper.date &&
        isSameName(each.subject, paper.subject),
    );
    return { ...same, ...paper };
  }

  return (
    <FormScreen
      title={t("addExamWeek")}
      form={form}
      onSave={({ papers: entered, ...shared }) =>
        exams.createMany(entered.map((paper) => asSaved({ ...shared, ...paper })))
      }
    >
      <MemberField form={form} name="memberId" members={family.members} />
      <ExamKindField form={form} name="examKind" />
      <PasteBox
        label={formText("pasteExams")}
        example={formText("examsExample")}
        onText={(text, { readExamList }) => {
          const read = readExamList(text, today);
          if (read.length === 0) return undefined;
          replace(read);
          setIsPasted(true);
          return formText("examsRead", { count: read.length });
        }}
      />
      <Field
        label={formText("papers")}
        hint={formText("papersHint")}
        error={fields.length === 0 && errors.papers}
      >
        <SubjectChips
          subjects={subjectsFor(family, memberId)}
          chosen={chosen}
          onPick={togglePaper}
        />
      </Field>
      {fields.map(({ id, subject }, index) => (
        <Card key={id}>
          <Row>
            <AppText variant="strong" grow>
              {subject}
            </AppText>
            <IconButton
              icon="close"
              tone="muted"
              label={formText("removePaper", { subject })}
              onPress={() => remove(index)}
            />
          </Row>
          <Field label={formText("date")} error={errors.papers?.[index]?.date}>
            <DateInput
              mode="date"
              label={formText("date")}
              value={papers[index]?.date ?? null}
              onChange={(date) => {
                setDated([...dated, id]);
                if (date) setDate(index, date);
              }}
            />
          </Field>
          <FieldPair>
            <DateField
              form={form}
              name={`papers.${index}.time`}
              label={formText("time")}
              mode="time"
              optional
            />
            <TextField form={form} name={`papers.${index}.room`} label={t("room")} />
          </FieldPair>
        </Card>
      ))}
    </FormScreen>
  );
}
