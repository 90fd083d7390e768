import type { Day } from "@nhip/shared/days";
import { changeLesson } from "@nhip/shared/family/classEdits";
import { fallsOn } from "@nhip/shared/family/lessons";
import type { Family } from "@nhip/shared/family/memberDay";
import { type ClassSession, type MovedTo, movedToSchema } from "@nhip/shared/family/records";
import { day } from "@nhip/shared/fields";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { EditConflicts } from "../../components/family/forms/EditConflicts";
import { TimeFields } from "../../components/family/forms/TimeFields";
import { WithFamily } from "../../components/family/WithFamily";
import { DateField } from "../../components/forms/DateField";
import { FormScreen } from "../../components/forms/FormScreen";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { saveLessonChange } from "../../state/family/edits";
import { t } from "../../strings/family";
import { formText } from "../../strings/familyForms";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";

interface Props {
  family: Family;
  session: ClassSession;
  date: Day;
}

export function MoveLesson(): ReactNode {
  const params = useLocalSearchParams<{ id: string; date: string }>();
  const date = day.safeParse(params.date).data;
  return (
    <WithFamily>
      {(family) => {
        const session = family.classes.find(({ id }) => id === params.id);
        return (
          session && date && fallsOn(session, date) && <Fields {...{ family, session, date }} />
        );
      }}
    </WithFamily>
  );
}

function Fields({ family, session, date }: Props): ReactNode {
  const { startTime, endTime, changes } = session;
  const moved = changes.find((change) => change.date === date)?.movedTo;
  const form = useRecordForm(movedToSchema, moved ?? { date, startTime, endTime });
  const movedTo = movedToSchema.safeParse(useWatch({ control: form.control })).data;
  return (
    <FormScreen
      title={t("moveLesson")}
      subtitle={joinFacts(session.subject, formatDay(date, "withWeekday"))}
      form={form}
      onSave={(values) => saveLessonChange(session, date, values)}
    >
      <DateField form={form} name="date" label={formText("date")} />
      <TimeFields form={form} />
      {movedTo && <MoveConflicts {...{ family, session, date, movedTo }} />}
    </FormScreen>
  );
}

function MoveConflicts({
  family,
  session,
  date,
  movedTo,
}: Props & { movedTo: MovedTo }): ReactNode {
  const moved = { ...session, changes: changeLesson(session, date, movedTo) };
  return (
    <EditConflicts family={family} edit={{ saved: [moved], removed: [] }} date={movedTo.date} />
  );
}
