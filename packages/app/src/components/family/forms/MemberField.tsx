import type { FamilyMember } from "@nhip/shared/family/records";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { t } from "../../../strings/family";
import { Field } from "../../forms/Field";
import { toggled } from "../../forms/toggled";
import type { FieldProps } from "../../forms/useRecordForm";
import { Chip } from "../../kit/Chip";
import { MemberChip } from "../MemberChip";
import { ChipCloud } from "./ChipCloud";

interface Props<Typed extends FieldValues> extends Omit<FieldProps<Typed>, "label"> {
  members: readonly FamilyMember[];
  /** The field holds a list. */
  multiple?: boolean;
}

export function MemberField<Typed extends FieldValues>({
  form,
  name,
  members,
  multiple,
}: Props<Typed>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const chosen: string[] = multiple ? field.value : [field.value];
  const label = t(multiple ? "members" : "member");
  return (
    <Field label={label} error={fieldState.error}>
      <ChipCloud label={label}>
        {members.map((member) => (
          <MemberChip
            key={member.id}
            member={member}
            selected={chosen.includes(member.id)}
            onPress={() => field.onChange(multiple ? toggled(chosen, member.id) : member.id)}
          />
        ))}
        {members.length === 0 && (
          <Chip
            icon="add"
            label={t("addMember")}
            onPress={() => router.push("/family/member/edit")}
          />
        )}
      </ChipCloud>
    </Field>
  );
}
