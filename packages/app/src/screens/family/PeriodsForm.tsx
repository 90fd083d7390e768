import { isInTerm } from "@nhip/shared/family/lessons";
import type { Family } from "@nhip/shared/family/memberDay";
import {
  CELLS_PER_PART,
  hasFullDay,
  type PeriodGrid,
  readGrid,
} from "@nhip/shared/family/periodGrid";
import type { FamilyMember, Term } from "@nhip/shared/family/records";
import { gridSchemaOf, startsNewTerm, termEdit, termRemoval } from "@nhip/shared/family/termEdits";
import { termToFill } from "@nhip/shared/family/terms";
import { chunk } from "@nhip/shared/family/weekGrid";
import { router, useLocalSearchParams } from "expo-router";
import { type ComponentProps, type ReactNode, useEffect, useState } from "react";
import { useController, useFormState, useWatch } from "react-hook-form";
import { NoMembers } from "../../components/family/FamilyEmptyStates";
import { EditConflicts, trialIds } from "../../components/family/forms/EditConflicts";
import { PasteBox } from "../../components/family/forms/PasteBox";
import { PeriodEntry } from "../../components/family/forms/PeriodEntry";
import { PeriodTimesSheet } from "../../components/family/forms/PeriodTimesSheet";
import { PickupFields } from "../../components/family/forms/PickupFields";
import { subjectsFor, usual } from "../../components/family/forms/suggestions";
import { TermFields } from "../../components/family/forms/TermFields";
import { MemberRow } from "../../components/family/MemberRow";
import { WithFamily } from "../../components/family/WithFamily";
import { formatTerm } from "../../components/family/wording";
import { DateField } from "../../components/forms/DateField";
import { firstMessage } from "../../components/forms/firstMessage";
import { FormScreen } from "../../components/forms/FormScreen";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { Banner } from "../../components/kit/Banner";
import { Button } from "../../components/kit/Button";
import { IconButton } from "../../components/kit/IconButton";
import { Page } from "../../components/kit/Page";
import { RowGroup } from "../../components/kit/RowGroup";
import { SwitchRow } from "../../components/kit/SwitchRow";
import { Screen } from "../../components/shell/Screen";
import { linkedTerm } from "../../services/family/links";
import { newId } from "../../services/ids";
import { goBack } from "../../services/navigation";
import { useToday } from "../../state/clock";
import { confirmDelete } from "../../state/confirm";
import { saveClasses } from "../../state/family/edits";
import { familyMembers } from "../../state/family/records";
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
        if (!member) return <Whose members={family.members} />;
        return (
          <Fields family={family} member={member} linked={term ? linkedTerm(term) : undefined} />
        );
      }}
    </WithFamily>
  );
}

function Whose({ members }: Pick<Family, "members">): ReactNode {
  return (
    <Screen title={t("whose")} leading="cancel">
      {members.length === 0 ? (
        <NoMembers />
      ) : (
        <Page>
          <RowGroup>
            {members.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                onPress={() => router.setParams({ memberId: member.id })}
              />
            ))}
          </RowGroup>
        </Page>
      )}
    </Screen>
  );
}

function Fields({
  family,
  member,
  linked,
}: {
  family: Family;
  member: FamilyMember;
  linked?: Term;
}): ReactNode {
  const today = useToday();
  const own = family.classes.filter(({ memberId }) => memberId === member.id);
  const [term] = useState(linked ?? termToFill(own, today));
  const { paste } = useLocalSearchParams<{ paste?: string }>();
  const [showsTimes, setShowsTimes] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  // Only once the emptied form has let go of its guard against leaving.
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);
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

  const fillFrom: ComponentProps<typeof PasteBox>["onText"] = (text, { pastedGrid }) => {
    const { termStart = null, termEnd = null } = form.getValues();
    const filled = pastedGrid(open, { subjects: subjects.value, termStart, termEnd }, text);
    if (!filled) return undefined;
    for (const name of ["subjects", "termStart", "termEnd"] as const)
      form.setValue(name, filled[name], { shouldDirty: true });
    const [morning = 0, afternoon = 0] = chunk(filled.subjects, CELLS_PER_PART).map(
      (part) => part.filter(Boolean).length,
    );
    return formText("timetableRead", {
      morning,
      afternoon,
      date: formatDay(filled.termStart ?? today),
    });
  };

  async function save(grid: PeriodGrid): Promise<void> {
    const edit = termEdit(open, grid, newId);
    await saveClasses(edit);
    await familyMembers.update(member.id, { bells: edit.bells });
  }

  async function remove(): Promise<void> {
    const edit = termRemoval(open);
    const message = formText(
      edit.saved.length > 0 ? "deleteLaterTermMessage" : "deleteTermMessage",
    );
    if (!(await confirmDelete(formatTerm(term), message))) return;
    await saveClasses(edit);
    form.reset();
    setIsDeleted(true);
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
      <PasteBox
        label={t("pasteTimetable")}
        example={formText("timetableExample")}
        startsOpen={!!paste}
        onText={fillFrom}
      />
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
      {linked && saved.subjects.some(Boolean) && (
        <Button
          look="danger"
          icon="trash-outline"
          label={formText("deleteTerm")}
          onPress={remove}
        />
      )}
    </FormScreen>
  );
}
