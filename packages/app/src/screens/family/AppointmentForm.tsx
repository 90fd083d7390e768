import { adultChoices } from "@nhip/shared/family/adults";
import { overlaps } from "@nhip/shared/family/clock";
import { lessonsOn } from "@nhip/shared/family/lessons";
import type { Family } from "@nhip/shared/family/memberDay";
import { type Appointment, appointmentFields, timesInOrder } from "@nhip/shared/family/records";
import { changedFields } from "@nhip/shared/records/edits";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { MemberField } from "../../components/family/forms/MemberField";
import { SuggestField } from "../../components/family/forms/SuggestField";
import { placesOf, usual } from "../../components/family/forms/suggestions";
import { TimeFields } from "../../components/family/forms/TimeFields";
import { FormClashes } from "../../components/family/myDay/FormClashes";
import { WithFamily } from "../../components/family/WithFamily";
import { DateField } from "../../components/forms/DateField";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { Banner } from "../../components/kit/Banner";
import { useToday } from "../../state/clock";
import { appointments } from "../../state/family/records";
import { useMyLife } from "../../state/family/useMyLife";
import { likelyMemberId } from "../../state/family/view";
import { useFormPreset } from "../../state/formPreset";
import { currentLocale } from "../../state/preferences";
import { t } from "../../strings/family";
import { formText } from "../../strings/familyForms";

const schema = appointmentFields.omit({ id: true }).check(timesInOrder);
const BLANK = {
  title: "",
  startTime: "08:00",
  endTime: "09:00",
  place: null,
  adult: null,
  note: null,
};

export function AppointmentForm(): ReactNode {
  const { id, memberId } = useLocalSearchParams<{ id?: string; memberId?: string }>();
  return (
    <WithFamily>
      {(family) => {
        const saved = family.appointments?.find((each) => each.id === id);
        return (
          (!id || saved) && (
            <Fields family={family} saved={saved} memberId={memberId ?? likelyMemberId(family)} />
          )
        );
      }}
    </WithFamily>
  );
}

function Fields({
  family,
  saved,
  memberId,
}: {
  family: Family;
  saved?: Appointment;
  memberId: string;
}): ReactNode {
  const date = useToday();
  const preset: object = useFormPreset();
  const [opened] = useState(saved);
  const form = useRecordForm(schema, opened ?? { ...BLANK, memberId, date, ...preset });
  const valid = schema.safeParse(useWatch({ control: form.control })).data;
  return (
    <FormScreen
      title={opened ? formText("editAppointment") : t("addAppointment")}
      form={form}
      onSave={(values) =>
        opened
          ? appointments.update(opened.id, changedFields(opened, values))
          : appointments.create(values)
      }
    >
      <MemberField form={form} name="memberId" members={family.members} />
      <SuggestField
        form={form}
        name="title"
        label={formText("what")}
        suggestions={usual("appointments")}
      />
      <DateField form={form} name="date" label={formText("date")} />
      <TimeFields form={form} />
      {valid && <Warnings family={family} appointment={{ ...valid, id: opened?.id ?? "" }} />}
      <SuggestField
        form={form}
        name="adult"
        label={t("whoGoes")}
        suggestions={adultChoices(family, currentLocale())}
      />
      <SuggestField form={form} name="place" label={t("place")} suggestions={placesOf(family)} />
      <TextField form={form} name="note" label={t("note")} kind="multiline" />
    </FormScreen>
  );
}

function Warnings({
  family,
  appointment,
}: {
  family: Family;
  appointment: Appointment;
}): ReactNode {
  const { id, date, memberId } = appointment;
  const others = (family.appointments ?? []).filter((each) => each.id !== id);
  const life = useMyLife({ ...family, appointments: [...others, appointment] });
  const missed = lessonsOn(family, date)
    .filter((lesson) => lesson.session.memberId === memberId && overlaps(lesson, appointment))
    .map(({ session }) => session.subject);
  return (
    <>
      {missed.length > 0 && (
        <Banner text={formText("duringLessons", { subjects: [...new Set(missed)].join(", ") })} />
      )}
      <FormClashes
        life={life}
        days={[date, date]}
        editedId={id}
        isOwn={(clash) => clash.some(({ key }) => key === id)}
      />
    </>
  );
}
