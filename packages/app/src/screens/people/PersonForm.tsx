import { personForm } from "@nhip/shared/people/form";
import type { Person } from "@nhip/shared/people/records";
import { problem } from "@nhip/shared/problems";
import { changedFields } from "@nhip/shared/records/edits";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { ChoiceField } from "../../components/forms/ChoiceField";
import { DateField } from "../../components/forms/DateField";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { Chip } from "../../components/kit/Chip";
import { Column } from "../../components/kit/Layout";
import { Strip } from "../../components/kit/Strip";
import { CLOSENESS_OPTIONS } from "../../components/people/personText";
import { MissingRecord } from "../../components/records/MissingRecord";
import { useToday } from "../../state/clock";
import { people } from "../../state/people/records";
import { spokenPerson$ } from "../../state/people/spokenPerson";
import { useOpenedRecord } from "../../state/records";
import { common } from "../../strings/common";
import { t } from "../../strings/people";

const USUAL_INTERVALS = [7, 30, 90, 180, 365];

export function PersonForm(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { record, ...loading } = useOpenedRecord(people, id);
  return id && !record ? <MissingRecord {...loading} /> : <Fields person={record} />;
}

function Fields({ person }: { person: Person | undefined }): ReactNode {
  const today = useToday();
  const future = t("notInFuture");
  const schema = personForm.refine(
    ({ lastContactAt }) => !lastContactAt || lastContactAt <= today,
    problem({ en: future, vi: future }, "lastContactAt"),
  );
  const form = useRecordForm(schema, {
    name: person?.name ?? "",
    phone: person?.phone ?? "",
    email: person?.email ?? "",
    title: person?.title ?? "",
    organization: person?.organization ?? "",
    city: person?.city ?? "",
    note: person?.note ?? "",
    closeness: person?.closeness ?? 3,
    lastContactAt: person?.lastContactAt ?? null,
    tags: person?.tags.join(", ") ?? "",
    otherPhones: person?.otherPhones.join(", ") ?? "",
    reminderDays: String(person?.reminderDays || ""),
  });
  useEffect(() => {
    const spoken = spokenPerson$.peek();
    spokenPerson$.set(undefined);
    // As an edit and not as the form's start, so that leaving asks before it is lost.
    if (spoken) form.reset({ ...form.getValues(), ...spoken }, { keepDefaultValues: true });
  }, [form]);
  return (
    <FormScreen
      title={t(person ? "editPerson" : "addPerson")}
      form={form}
      onSave={(values) =>
        person
          ? people.update(person.id, changedFields(person, values))
          : people.create({ ...values, createdAt: today })
      }
    >
      <TextField form={form} name="name" label={t("name")} autoCapitalize="words" />
      <TextField form={form} name="phone" label={t("phone")} kind="phone" />
      <TextField form={form} name="title" label={t("title")} />
      <TextField form={form} name="tags" label={t("tags")} hint={t("tagsHint")} />
      <ChoiceField
        form={form}
        name="closeness"
        label={t("closeness")}
        hint={t("closenessHint")}
        options={CLOSENESS_OPTIONS}
      />
      <Column gap={0}>
        <TextField
          form={form}
          name="reminderDays"
          label={t("reminderDays")}
          placeholder={t("noReminder")}
          kind="number"
        />
        <Strip>
          {USUAL_INTERVALS.map((count) => (
            <Chip
              key={count}
              label={t("days", { count })}
              onPress={() =>
                form.setValue("reminderDays", `${count}`, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </Strip>
      </Column>
      <DateField form={form} name="lastContactAt" label={t("lastContact")} optional />
      <TextField form={form} name="organization" label={t("organization")} />
      <TextField form={form} name="city" label={t("city")} />
      <TextField form={form} name="email" label={common("email")} kind="email" />
      <TextField
        form={form}
        name="otherPhones"
        label={t("otherPhones")}
        hint={t("commasHint")}
        kind="code"
      />
      <TextField form={form} name="note" label={t("note")} kind="multiline" />
    </FormScreen>
  );
}
