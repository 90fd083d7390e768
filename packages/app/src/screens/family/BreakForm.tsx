import { breakFormSchema, type SharedBreak, sharedBreaks } from "@nhip/shared/family/breaks";
import type { FamilyMember } from "@nhip/shared/family/records";
import { changedFields } from "@nhip/shared/records/edits";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { FieldPair } from "../../components/family/forms/FieldPair";
import { MemberField } from "../../components/family/forms/MemberField";
import { SuggestField } from "../../components/family/forms/SuggestField";
import { usual } from "../../components/family/forms/suggestions";
import { WithFamily } from "../../components/family/WithFamily";
import { DateField } from "../../components/forms/DateField";
import { FormScreen } from "../../components/forms/FormScreen";
import { SwitchField } from "../../components/forms/SwitchField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { DeleteButton } from "../../components/records/DeleteButton";
import { newId } from "../../services/ids";
import { useToday } from "../../state/clock";
import { saveBreak } from "../../state/family/formEdits";
import { t } from "../../strings/family";
import { formText } from "../../strings/familyForms";

export function BreakForm(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <WithFamily>
      {({ members }) => {
        const pause = sharedBreaks(members).find((each) => each.id === id);
        return (!id || pause) && <Fields members={members} pause={pause} />;
      }}
    </WithFamily>
  );
}

function Fields({
  members,
  pause,
}: {
  members: readonly FamilyMember[];
  pause?: SharedBreak;
}): ReactNode {
  const today = useToday();
  const [opened] = useState(pause);
  const memberIds = members.map(({ id }) => id);
  const form = useRecordForm(
    breakFormSchema,
    pause ?? { name: "", from: today, to: today, keepsExtra: false, memberIds },
  );
  const from = useWatch({ control: form.control, name: "from" });
  useEffect(() => {
    if (form.getValues("to") < from) form.setValue("to", from);
  }, [form, from]);
  return (
    <FormScreen
      title={pause ? formText("editBreak") : t("addBreak")}
      form={form}
      onSave={(values) =>
        saveBreak(
          pause && opened
            ? { ...pause, ...changedFields(opened, values) }
            : { ...values, id: newId() },
        )
      }
    >
      <SuggestField
        form={form}
        name="name"
        label={formText("name")}
        suggestions={usual("breakNames")}
      />
      <MemberField multiple form={form} name="memberIds" members={members} />
      <FieldPair wide>
        <DateField form={form} name="from" label={formText("firstDay")} />
        <DateField form={form} name="to" label={formText("lastDay")} />
      </FieldPair>
      <SwitchField form={form} name="keepsExtra" label={formText("keepsExtra")} />
      {pause && (
        <DeleteButton name={pause.name} onDelete={() => saveBreak({ ...pause, memberIds: [] })} />
      )}
    </FormScreen>
  );
}
