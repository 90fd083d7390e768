import { isInTerm } from "@nhip/shared/family/lessons";
import type { Family } from "@nhip/shared/family/memberDay";
import {
  bellsAfter,
  gridEdit,
  type PeriodGrid,
  periodGridSchema,
  readGrid,
} from "@nhip/shared/family/periodGrid";
import type { FamilyMember, Term } from "@nhip/shared/family/records";
import { termToFill } from "@nhip/shared/family/terms";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useController, useFormState, useWatch } from "react-hook-form";
import { NoMembers } from "../../components/family/FamilyEmptyStates";
import { EditConflicts, trialIds } from "../../components/family/forms/EditConflicts";
import { PeriodEntry } from "../../components/family/forms/PeriodEntry";
import { PeriodTimesSheet } from "../../components/family/forms/PeriodTimesSheet";
import { PickupFields } from "../../components/family/forms/PickupFields";
import { subjectsFor, usual } from "../../components/family/forms/suggestions";
import { TermFields } from "../../components/family/forms/TermFields";
import { MemberRow } from "../../components/family/MemberRow";
import { WithFamily } from "../../components/family/WithFamily";
import { DateField } from "../../components/forms/DateField";
import { firstMessage } from "../../components/forms/firstMessage";
import { FormScreen } from "../../components/forms/FormScreen";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { Banner } from "../../components/kit/Banner";
import { IconButton } from "../../components/kit/IconButton";
import { Page } from "../../components/kit/Page";
import { RowGroup } from "../../components/kit/RowGroup";
import { Screen } from "../../components/shell/Screen";
import { linkedTerm } from "../../services/family/links";
import { newId } from "../../services/ids";
import { useToday } from "../../state/clock";
import { saveClasses } from "../../state/family/edits";
import { familyMembers } from "../../state/family/records";
import { likelyMemberId } from "../../state/family/view";
import { t } from "../../strings/family";
import { formText } from "../../strings/familyForms";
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
  const [showsTimes, setShowsTimes] = useState(false);
  const saved = readGrid(member, own, term);
  const periodsFrom = isInTerm(term, today) ? today : null;
  const form = useRecordForm(periodGridSchema, { ...saved, periodsFrom });
  const { control } = form;
  const subjects = useController({ control, name: "subjects" }).field;
  const periods = useController({ control, name: "periods" }).field;
  const { errors } = useFormState({ control, name: "periods" });
  const timesError = firstMessage(errors.periods);
  const valid = periodGridSchema.safeParse(useWatch({ control })).data;

  async function save(grid: PeriodGrid): Promise<void> {
    await saveClasses(gridEdit(member, own, term, grid, newId));
    await familyMembers.update(member.id, { bells: bellsAfter(member, own, term, grid) });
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
      <PeriodEntry
        member={member}
        subjects={subjects.value}
        periods={periods.value}
        suggestions={[...new Set([...subjectsFor(family, member.id), ...usual("gatherings")])]}
        onChange={subjects.onChange}
        onBells={() => setShowsTimes(true)}
      />
      {valid && (
        <EditConflicts family={family} edit={gridEdit(member, own, term, valid, trialIds())} />
      )}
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
      <TermFields form={form} />
    </FormScreen>
  );
}
