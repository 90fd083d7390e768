import {
  type ClassForm as ClassValues,
  classFormSchema,
  formOf,
  groupOf,
  REPEATS,
} from "@nhip/shared/family/classEdits";
import { classFormEdit, reschedules } from "@nhip/shared/family/classFormEdit";
import type { Family } from "@nhip/shared/family/memberDay";
import { weeklyStay } from "@nhip/shared/family/pickups";
import { CLASS_KINDS, type ClassSession, WEEKDAYS } from "@nhip/shared/family/records";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { EditConflicts, trialIds } from "../../components/family/forms/EditConflicts";
import { MemberField } from "../../components/family/forms/MemberField";
import { PickupFields } from "../../components/family/forms/PickupFields";
import { SuggestField } from "../../components/family/forms/SuggestField";
import { subjectsFor } from "../../components/family/forms/suggestions";
import { TermFields } from "../../components/family/forms/TermFields";
import { TimeFields } from "../../components/family/forms/TimeFields";
import { WithFamily } from "../../components/family/WithFamily";
import { ChoiceField } from "../../components/forms/ChoiceField";
import { DateField } from "../../components/forms/DateField";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { newId } from "../../services/ids";
import { goBack } from "../../services/navigation";
import { useToday } from "../../state/clock";
import { saveClassForm } from "../../state/family/formEdits";
import { classes } from "../../state/family/records";
import { likelyMemberId } from "../../state/family/view";
import { useFormPreset } from "../../state/formPreset";
import { t } from "../../strings/family";
import { formText } from "../../strings/familyForms";
import { formatWeekday } from "../../ui/format";

const BLANK: Omit<ClassValues, "memberId"> = {
  subject: "",
  kind: "extra",
  repeat: "weekly",
  weekdays: [],
  date: null,
  startTime: "17:30",
  endTime: "19:00",
  place: null,
  teacher: null,
  collector: null,
  termStart: null,
  termEnd: null,
};

export function ClassForm(): ReactNode {
  const { id, makeUpFor, memberId } = useLocalSearchParams<Record<string, string>>();
  const { weekdays = "", ...preset } = useFormPreset();
  return (
    <WithFamily>
      {(family) => {
        const session = family.classes.find((each) => each.id === (id ?? makeUpFor));
        if (!session) {
          const initial = {
            ...BLANK,
            memberId: memberId ?? likelyMemberId(family),
            ...(preset as object),
            weekdays: Array.from(weekdays, Number),
          };
          return !id && <Fields family={family} group={[]} initial={initial} />;
        }
        const group = id ? groupOf(family.classes, session) : [];
        const { collector } = weeklyStay(family.classes, session);
        const initial = {
          ...formOf(id ? session : { ...session, alternateFrom: null }, group),
          collector,
        };
        return (
          <Fields
            family={family}
            group={group}
            initial={id ? initial : { ...initial, repeat: "once" }}
          />
        );
      }}
    </WithFamily>
  );
}

interface Props {
  family: Family;
  /** The classes being edited; none for a new one. */
  group: ClassSession[];
  initial: ClassValues;
}

function Fields({ family, group, initial }: Props): ReactNode {
  const today = useToday();
  const [open] = useState({ classes: family.classes, group, opened: initial });
  const { opened } = open;
  const form = useRecordForm(classFormSchema, { ...initial, changesFrom: today });
  const typed = useWatch({ control: form.control });
  const valid = classFormSchema.safeParse(typed).data;
  const { repeat, memberId = "" } = typed;
  const { id } = useLocalSearchParams<{ id?: string }>();

  /** Taking a weekday off may remove the very class whose screen lies behind. */
  function leave(): void {
    if (id && !classes.get(id)) router.dismissTo("/family?page=timetable");
    else goBack();
  }

  return (
    <FormScreen
      title={group.length > 0 ? formText("editClass") : t("addClass")}
      form={form}
      afterSave={leave}
      onSave={(values) => saveClassForm(open.classes, classFormEdit(open, values, newId))}
    >
      <MemberField form={form} name="memberId" members={family.members} />
      <SuggestField
        form={form}
        name="subject"
        label={t("subject")}
        suggestions={subjectsFor(family, memberId)}
      />
      <ChoiceField
        form={form}
        name="kind"
        label={t("kind")}
        options={CLASS_KINDS.map((value) => ({ value, label: t(value) }))}
      />
      <ChoiceField
        form={form}
        name="repeat"
        label={formText("repeat")}
        options={REPEATS.map((value) => ({ value, label: formText(value) }))}
      />
      {repeat !== "once" && (
        <ChoiceField
          multiple
          form={form}
          name="weekdays"
          label={formText("weekdays")}
          options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
        />
      )}
      {repeat !== "weekly" && (
        <DateField
          form={form}
          name="date"
          label={formText(repeat === "once" ? "date" : "alternateFrom")}
        />
      )}
      <TimeFields form={form} />
      {valid && reschedules(open, valid) && (opened.termStart ?? "") < today && (
        <DateField
          optional
          form={form}
          name="changesFrom"
          label={formText("changesFrom")}
          hint={formText("changesFromHint")}
        />
      )}
      <PickupFields form={form} family={family} />
      {valid && <EditConflicts family={family} edit={classFormEdit(open, valid, trialIds())} />}
      <TextField form={form} name="teacher" label={t("teacher")} />
      {repeat !== "once" && <TermFields form={form} />}
    </FormScreen>
  );
}
