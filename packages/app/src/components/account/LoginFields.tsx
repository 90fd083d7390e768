import type { ReactNode } from "react";
import type { Path } from "react-hook-form";
import { t } from "../../strings/account";
import { TextField } from "../forms/TextField";
import type { FieldProps } from "../forms/useRecordForm";

export function LoginFields<Typed extends { login: string; password: string }>({
  form,
  onSubmit,
}: Pick<FieldProps<Typed>, "form"> & { onSubmit(): void }): ReactNode {
  const [login, password] = ["login", "password"] as [Path<Typed>, Path<Typed>];
  return (
    <>
      <TextField
        form={form}
        name={login}
        kind="email"
        label={t("login")}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus(password)}
      />
      <TextField
        form={form}
        name={password}
        kind="password"
        label={t("password")}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
