import { isInTerm } from "@nhip/shared/family/lessons";
import type { Family } from "@nhip/shared/family/memberDay";
import { hasFullDay, type PeriodGrid, readGrid } from "@nhip/shared/family/periodGrid";
import type { FamilyMember, Term } from "@nhip/shared/family/records";
import { gridSchemaOf, startsNewTerm, termEdit } from "@nhip/shared/family/termEdits";
import { termToFill } from "@nhip/shared/family/terms";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useController, useFormState, useWatch } from "react-hook-form";
import { DeleteTerm } from "../../components/family/forms/DeleteTerm";
import { EditConflicts, trialIds } from "../../components/family/forms/EditConflicts";
import { PeriodEntry } from "../../components/family/forms/PeriodEntry";
import { PeriodTimesSheet } from "../../components/family/forms/PeriodTimesSheet";
import { PickupFields } from "../../components/family/forms/PickupFields";
import { subjectsFor, usual } from "../../components/family/forms/suggestions";
import { TermFields } from "../../components/family/forms/TermFields";
import { TimetablePaste } from "../../components/family/forms/TimetablePaste";
import { WhoseTimetable } from "../../components/family/WhoseTimetable";
import { WithFamily } from "../../components/family/WithFamily";
import { DateField } from "../../components/forms/DateField";
import { firstMessage } from "../../components/forms/firstMessage";
import { FormScreen } from "../../components/forms/FormScreen";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { Banner } from "../../components/kit/Banner";
import { IconButton } from "../../components/kit/IconButton";
import { RowGroup } from "../../components/kit/RowGroup";
import { SwitchRow } from "../../components/kit/SwitchRow";
import { linkedTerm } from "../../services/family/links";
import { newId } from "../../services/ids";
import { useToday } from "../../state/clock";
import { saveBells, saveClassForm } from "../../state/family/formEdits";
import { likelyMemberId } from "../../state/family/view";
import { t } from "../../strings/family";
import { formText } from "../../strings/familyForms";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";

export function PeriodsForm(): ReactNode {
  const { memberId, term } = useLocalSearchParams<{ memberId?: string; term?: string }>();
  return (
    <WithFamily>
      {(family) => {
        const member = family.members.find(({ id }) => id === (memberId ?? likelyMemberId(family)));
        if (!member) return <WhoseTimetable members={family.members} />;
        return (
          <Fields family={family} member={member} linked={term ? linkedTerm(term) : undefined} />
        );
      }}
    </WithFamily>
  );
}

function Fields({
  family,
  member: current,
  linked,
}: {
  family: Family;
  member: FamilyMember;
  linked?: Term;
}): ReactNode {
  const today = useToday();
  const [member] = useState(current);
  const [own] = useState(family.classes.filter(({ memberId }) => memberId === member.id));
  const [term] = useState(linked ?? termToFill(own, today));
  const [showsTimes, setShowsTimes] = useState(false);
  const saved = readGrid(member, own, term);
  const periodsFrom = isInTerm(term, today) ? today : null;
  const open = { member, own, term, today, isPicked: !!linked };
  const schema = gridSchemaOf(open);
  const form = useRecordForm(schema, { ...saved, periodsFrom });
  const { control } = form;
  const subjects = useController({ control, name: "subjects" }).field;
  const periods = useController({ control, name: "periods" }).field;
  const lunch = useController({ control, name: "homeForLunch" }).field;
  const { errors } = useFormState({ control, name: "periods" });
  const timesError = firstMessage(errors.periods);
  const valid = schema.safeParse(useWatch({ control })).data;

  async function save(grid: PeriodGrid): Promise<void> {
    const edit = termEdit(open, grid, newId);
    await saveClassForm(own, edit);
    await saveBells(member, edit.bells);
  }

  return (
    <FormScreen
      title={t("schoolTimetable")}
      subtitle={joinFacts(
        member.name,
        t("lessonCount", { count: subjects.value.filter(Boolean).length }),
      )}
      actions={
        <IconButton
          icon="time-outline"
          label={formText("periodTimes")}
          onPress={() => setShowsTimes(true)}
        />
      }
      form={form}
      onSave={save}
    >
      {timesError && (
        <Banner
          tone="danger"
          text={`${formText("periodTimes")}: ${timesError}`}
          onPress={() => setShowsTimes(true)}
        />
      )}
      <TimetablePaste form={form} open={open} />
      {valid?.termStart && startsNewTerm(open, valid) && (
        <Banner
          tone="accent"
          icon="calendar-outline"
          text={formText("newTermFrom", { date: formatDay(valid.termStart, "withWeekday") })}
        />
      )}
      <PeriodEntry
        member={member}
        subjects={subjects.value}
        periods={periods.value}
        suggestions={[...new Set([...subjectsFor(family, member.id), ...usual("gatherings")])]}
        onChange={subjects.onChange}
        onBells={() => setShowsTimes(true)}
      />
      {valid && <EditConflicts family={family} edit={termEdit(open, valid, trialIds())} />}
      {showsTimes && (
        <PeriodTimesSheet
          periods={periods.value}
          onChange={periods.onChange}
          onClose={() => setShowsTimes(false)}
        >
          {saved.subjects.some(Boolean) && (
            <DateField
              optional
              form={form}
              name="periodsFrom"
              label={formText("periodsFrom")}
              hint={formText("periodsFromHint")}
            />
          )}
        </PeriodTimesSheet>
      )}
      <PickupFields form={form} family={family} />
      {hasFullDay(subjects.value) && (
        <RowGroup>
          <SwitchRow
            title={t("lunchAtSchool")}
            subtitle={t("lunchAtSchoolHint")}
            value={!lunch.value}
            onChange={(atSchool) => lunch.onChange(!atSchool)}
          />
        </RowGroup>
      )}
      <TermFields form={form} />
      {linked && <DeleteTerm open={open} resetForm={() => form.reset()} />}
    </FormScreen>
  );
}
