import { EXAM_KINDS } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { t } from "../../../strings/family";
import { ChoiceField } from "../../forms/ChoiceField";
import type { FieldProps } from "../../forms/useRecordForm";

export function ExamKindField<Typed extends FieldValues>(
  props: Omit<FieldProps<Typed>, "label">,
): ReactNode {
  const options = EXAM_KINDS.map((value) => ({ value, label: t(value) }));
  return <ChoiceField {...props} label={t("kind")} options={options} />;
}
