import { commonBreaks } from "@nhip/shared/family/breaks";
import { freeColor } from "@nhip/shared/family/colors";
import type { Family } from "@nhip/shared/family/memberDay";
import { type FamilyMember, familyMemberSchema } from "@nhip/shared/family/records";
import { changedFields } from "@nhip/shared/records/edits";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { ColorField } from "../../components/family/forms/ColorField";
import { SuggestField } from "../../components/family/forms/SuggestField";
import { usual } from "../../components/family/forms/suggestions";
import { WithFamily } from "../../components/family/WithFamily";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { RowGroup } from "../../components/kit/RowGroup";
import { SwitchRow } from "../../components/kit/SwitchRow";
import { MissingRecord } from "../../components/records/MissingRecord";
import { useToday } from "../../state/clock";
import { familyMembers } from "../../state/family/records";
import { useOpenedRecord } from "../../state/records";
import { t } from "../../strings/family";
import { formText } from "../../strings/familyForms";

const schema = familyMemberSchema.pick({ name: true, relation: true, color: true });

export function MemberForm(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { record: member, ...loading } = useOpenedRecord(familyMembers, id);
  if (id && !member) return <MissingRecord {...loading} />;
  return <WithFamily>{(family) => <Fields member={member} family={family} />}</WithFamily>;
}

function Fields({ member, family }: { member?: FamilyMember; family: Family }): ReactNode {
  const others = family.members.filter((each) => each.id !== member?.id);
  const breaks = commonBreaks(family, useToday());
  const [joinsBreaks, setJoinsBreaks] = useState(true);
  const form = useRecordForm(
    schema,
    member ?? { name: "", relation: "", color: freeColor(others) },
  );
  const [name, color] = useWatch({ control: form.control, name: ["name", "color"] });
  return (
    <FormScreen
      title={member ? formText("editMember") : t("addMember")}
      form={form}
      onSave={(values) =>
        member
          ? familyMembers.update(member.id, changedFields(member, values))
          : familyMembers.create({ ...values, breaks: joinsBreaks ? breaks : [] })
      }
    >
      <TextField
        form={form}
        name="name"
        label={formText("name")}
        autoCapitalize="words"
        autoFocus={!member}
      />
      <SuggestField
        form={form}
        name="relation"
        label={formText("relation")}
        suggestions={usual("relations")}
      />
      <ColorField
        name={name}
        value={color}
        onChange={(value) => form.setValue("color", value, { shouldDirty: true })}
        others={others}
      />
      {!member && breaks.length > 0 && (
        <RowGroup>
          <SwitchRow
            title={formText("joinsBreaks")}
            subtitle={breaks.map((pause) => pause.name).join(", ")}
            value={joinsBreaks}
            onChange={setJoinsBreaks}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
