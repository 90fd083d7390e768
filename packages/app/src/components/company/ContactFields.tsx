import type { ReactNode } from "react";
import type { Path } from "react-hook-form";
import { t } from "../../strings/company";
import { TextField } from "../forms/TextField";
import type { Form } from "../forms/useRecordForm";

export function ContactFields<Typed extends { phone: string | null; email: string | null }>({
  form,
}: {
  form: Form<Typed>;
}): ReactNode {
  return (
    <>
      <TextField form={form} name={"phone" as Path<Typed>} kind="phone" label={t("phone")} />
      <TextField form={form} name={"email" as Path<Typed>} kind="email" label={t("email")} />
    </>
  );
}
