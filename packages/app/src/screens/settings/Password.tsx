import { passwordChangeForm } from "@nhip/shared/settings/forms";
import type { ReactNode } from "react";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { showToast } from "../../services/toast";
import { changePassword } from "../../state/session";
import { t } from "../../strings/settings";

export function Password(): ReactNode {
  const form = useRecordForm(passwordChangeForm, { current: "", password: "", again: "" });
  const secret = { form, kind: "password", autoComplete: "new-password" } as const;
  return (
    <FormScreen
      title={t("changePassword")}
      form={form}
      onSave={({ current, password }) =>
        changePassword(current, password).then(() => showToast(t("passwordChanged")))
      }
    >
      <TextField
        {...secret}
        name="current"
        label={t("currentPassword")}
        autoComplete="current-password"
      />
      <TextField {...secret} name="password" label={t("newPassword")} hint={t("newPasswordHint")} />
      <TextField {...secret} name="again" label={t("again")} />
    </FormScreen>
  );
}
