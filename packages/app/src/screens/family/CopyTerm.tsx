import { addDays } from "@nhip/shared/days";
import type { ClassSession, FamilyMember, Term } from "@nhip/shared/family/records";
import { copyToTerm, extrasEndingWith, termAfter } from "@nhip/shared/family/terms";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { TermFields } from "../../components/family/forms/TermFields";
import { WithFamily } from "../../components/family/WithFamily";
import { formatTerm } from "../../components/family/wording";
import { FormScreen } from "../../components/forms/FormScreen";
import { SwitchField } from "../../components/forms/SwitchField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { Banner } from "../../components/kit/Banner";
import { linkedTerm, termLink } from "../../services/family/links";
import { newId } from "../../services/ids";
import { useToday } from "../../state/clock";
import { saveClasses } from "../../state/family/edits";
import { t } from "../../strings/family";
import { formText } from "../../strings/familyForms";
import { joinFacts } from "../../ui/joinFacts";

export function CopyTerm(): ReactNode {
  const { memberId, term = "" } = useLocalSearchParams<{ memberId: string; term?: string }>();
  return (
    <WithFamily>
      {({ members, classes }) => {
        const member = members.find(({ id }) => id === memberId);
        const own = classes.filter((session) => session.memberId === memberId);
        return member && <Fields member={member} own={own} old={linkedTerm(term)} />;
      }}
    </WithFamily>
  );
}

function Fields({
  member,
  own,
  old,
}: {
  member: FamilyMember;
  own: ClassSession[];
  old: Term;
}): ReactNode {
  const today = useToday();
  const form = useRecordForm(termAfter(old), {
    termStart: addDays(old.termEnd ?? today, 1),
    termEnd: null,
    withExtra: false,
  });
  const start = useWatch({ control: form.control, name: "termStart" });
  const ending = new Set(extrasEndingWith(own, old, start).map(({ subject }) => subject));
  return (
    <FormScreen
      title={t("copyToTerm")}
      subtitle={joinFacts(member.name, formatTerm(old))}
      form={form}
      saveLabel={formText("copy")}
      onSave={(term) => saveClasses(copyToTerm(own, old, term, newId))}
      afterSave={() => router.replace(termLink("periods", member.id, form.getValues()))}
    >
      <TermFields form={form} needsStart />
      {ending.size > 0 && (
        <SwitchField
          form={form}
          name="withExtra"
          label={formText("withExtra")}
          hint={[...ending].join(", ")}
        />
      )}
      <Banner tone="accent" text={formText("copyHint")} />
    </FormScreen>
  );
}
