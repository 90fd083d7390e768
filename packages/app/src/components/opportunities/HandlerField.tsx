import { isLeader, manages } from "@nhip/shared/records/viewer";
import type { ReactNode } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { useViewer } from "../../state/session";
import { t } from "../../strings/company";
import { useMemberOptions } from "../company/options";
import { PickerField } from "../forms/PickerField";
import type { FieldProps } from "../forms/useRecordForm";

/** Lets a manager hand a prospect to someone who can then work on it. */
export function HandlerField<Typed extends FieldValues>({
  form,
  name,
  companyId,
}: Pick<FieldProps<Typed>, "form" | "name"> & { companyId: string }): ReactNode {
  const viewer = useViewer(companyId);
  const options = useMemberOptions(
    companyId,
    useWatch({ control: form.control, name }),
    ({ userId, role }) => role !== "staff" && (userId === viewer.userId || manages(viewer, userId)),
  );
  return (
    isLeader(viewer) && <PickerField form={form} name={name} label={t("owner")} options={options} />
  );
}
