import { signInBody } from "@nhip/shared/api/accounts";
import { partnerBody } from "@nhip/shared/api/household";
import { LIMITS } from "@nhip/shared/api/limits";
import type { HouseholdLink } from "@nhip/sync/household/link";
import type { ReactNode } from "react";
import { signIn } from "../../state/entrance";
import { signUp } from "../../state/household/joining";
import { t as account } from "../../strings/account";
import { t } from "../../strings/household";
import { LoginFields } from "../account/LoginFields";
import { SubmitButton } from "../account/SubmitButton";
import { useSubmit } from "../account/useSubmit";
import { TextField } from "../forms/TextField";
import { useRecordForm } from "../forms/useRecordForm";

interface Props {
  link: HouseholdLink;
  onSignedIn(): Promise<void>;
}

export function NewAccountForm({ link: { server, code = "" }, onSignedIn }: Props): ReactNode {
  const form = useRecordForm(partnerBody, { code, name: "", phone: "", email: "", password: "" });
  const submission = useSubmit(form, (body) => signUp(server, body).then(onSignedIn));
  return (
    <>
      <TextField form={form} name="name" label={t("name")} autoComplete="name" />
      <TextField form={form} name="phone" kind="phone" label={t("phone")} />
      <TextField form={form} name="email" kind="email" label="Email" hint={t("loginHint")} />
      <TextField
        form={form}
        name="password"
        kind="password"
        label={account("password")}
        hint={account("passwordHint", { min: LIMITS.passwordMin })}
        autoComplete="new-password"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("join")} {...submission} />
    </>
  );
}

export function OldAccountForm({ link, onSignedIn }: Props): ReactNode {
  const form = useRecordForm(signInBody, { login: "", password: "" });
  const submission = useSubmit(form, (body) => signIn(link.server, body).then(onSignedIn));
  return (
    <>
      <LoginFields form={form} onSubmit={submission.submit} />
      <SubmitButton label={account("signIn")} {...submission} />
    </>
  );
}
