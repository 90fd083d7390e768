import { adultChoices } from "@nhip/shared/family/adults";
import type { Family } from "@nhip/shared/family/memberDay";
import type { ClassSession } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import type { Path } from "react-hook-form";
import { currentLocale } from "../../../state/preferences";
import { t } from "../../../strings/family";
import type { FieldProps } from "../../forms/useRecordForm";
import { SuggestField } from "./SuggestField";
import { placesOf } from "./suggestions";

type Pickup = Partial<Pick<ClassSession, "place" | "collector">>;

export function PickupFields<Typed extends Pickup>({
  form,
  family,
}: Pick<FieldProps<Typed>, "form"> & { family: Family }): ReactNode {
  const suggestions = { place: placesOf(family), collector: adultChoices(family, currentLocale()) };
  return (["place", "collector"] as const).map((name) => (
    <SuggestField
      key={name}
      form={form}
      name={name as Path<Typed>}
      label={t(name)}
      suggestions={suggestions[name]}
    />
  ));
}
