import { lacksYear, nextEventDate } from "@nhip/shared/events/dates";
import {
  type BothDates,
  carriedOver,
  defaultsOf,
  eventFormSchema,
  readEventDate,
  type TypedEvent,
  typedEvent,
} from "@nhip/shared/events/form";
import { EVENT_KINDS, type LifeEvent } from "@nhip/shared/events/records";
import { hasLunarDate } from "@nhip/shared/lunar/convert";
import { FIRST_YEAR, LAST_YEAR } from "@nhip/shared/lunar/table";
import { changedFields } from "@nhip/shared/records/edits";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { LunarDateField } from "../../components/events/LunarDateField";
import { SolarDateField } from "../../components/events/SolarDateField";
import { formatReminder } from "../../components/events/wording";
import { ChoiceField } from "../../components/forms/ChoiceField";
import { FormScreen } from "../../components/forms/FormScreen";
import { SwitchField } from "../../components/forms/SwitchField";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { Banner } from "../../components/kit/Banner";
import { MissingRecord } from "../../components/records/MissingRecord";
import { useToday } from "../../state/clock";
import { lifeEvents } from "../../state/events/records";
import { useFormPreset } from "../../state/formPreset";
import { useOpenedRecord } from "../../state/records";
import { t } from "../../strings/events";
import { formatLunarOf } from "../../ui/countdown";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";

const REMINDER_DAYS = [null, 0, 1, 3, 7];

export function EventForm(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { record, ...loading } = useOpenedRecord(lifeEvents, id);
  return id && !record ? <MissingRecord {...loading} /> : <Fields event={record} />;
}

function Fields({ event }: { event?: LifeEvent }): ReactNode {
  const today = useToday();
  const { lunarDay: day = "", lunarMonth: month = "", ...preset } = useFormPreset();
  const lunarPreset = day && { lunar: true, lunarDate: { day, month, year: "", leap: false } };
  const form = useRecordForm(eventFormSchema, {
    ...typedEvent(event),
    ...(preset as object),
    ...lunarPreset,
  });
  const typed = useWatch({ control: form.control }) as TypedEvent;
  const { kind } = typed;
  const next = nextEventDate(readEventDate(typed), today);
  const isNew = !event;

  useEffect(() => {
    if (!isNew) return;
    const { lunar, repeatYearly } = defaultsOf(kind);
    const { date, lunarDate } = form.getValues();
    // A date that is already typed keeps its calendar.
    if (!date && !lunarDate.day) form.setValue("lunar", lunar);
    form.setValue("repeatYearly", repeatYearly);
  }, [form, isNew, kind]);

  const carried = useRef<BothDates>(typedEvent(event));
  useEffect(() => {
    const both = carriedOver({ ...form.getValues(), lunar: typed.lunar }, carried.current);
    carried.current = both;
    form.setValue("date", both.date);
    form.setValue("lunarDate", both.lunarDate);
  }, [form, typed.lunar]);

  return (
    <FormScreen
      title={t(event ? "editEvent" : "addEvent")}
      form={form}
      onSave={(values) =>
        event
          ? lifeEvents.update(event.id, changedFields(event, values))
          : lifeEvents.create(values)
      }
    >
      <ChoiceField
        form={form}
        name="kind"
        label={t("kind")}
        options={EVENT_KINDS.map((value) => ({ value, label: t(value) }))}
      />
      <TextField form={form} name="personName" label={t("person")} autoCapitalize="words" />
      <ChoiceField
        form={form}
        name="lunar"
        label={t("calendar")}
        options={[
          { value: false, label: t("solar") },
          { value: true, label: t("lunar") },
        ]}
      />
      {typed.lunar ? <LunarDateField form={form} /> : <SolarDateField form={form} />}
      {typed.lunar &&
        typed.date &&
        !lacksYear(typed.date) &&
        !hasLunarDate(typed.date) &&
        !typed.lunarDate.day && (
          <Banner
            text={t("notConverted", {
              date: formatDay(typed.date),
              first: FIRST_YEAR,
              last: LAST_YEAR,
            })}
          />
        )}
      <SwitchField form={form} name="repeatYearly" label={t("repeatYearly")} />
      {next && (
        <Banner
          tone="accent"
          icon="calendar-outline"
          text={joinFacts(t("fallsOn", { date: formatDay(next, "long") }), formatLunarOf(next))}
        />
      )}
      <ChoiceField
        form={form}
        name="remindDays"
        label={t("reminder")}
        options={REMINDER_DAYS.map((value) => ({ value, label: formatReminder(value) }))}
      />
      <TextField form={form} name="note" label={t("note")} kind="multiline" />
    </FormScreen>
  );
}
