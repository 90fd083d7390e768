import { signInBody } from "@nhip/shared/api/accounts";
import type { PersonalStore } from "@nhip/sync/personal/personalStore";
import { type ReactNode, useState } from "react";
import { SubmitButton } from "../../components/account/SubmitButton";
import { useSubmit } from "../../components/account/useSubmit";
import { BackupForm } from "../../components/backup/BackupForm";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { AppText } from "../../components/kit/AppText";
import { Page } from "../../components/kit/Page";
import { LargeTitle } from "../../components/shell/LargeTitle";
import { Screen } from "../../components/shell/Screen";
import { unlockPersonalStore } from "../../state/rescue";
import { t as account } from "../../strings/account";
import { t } from "../../strings/backup";

/** A backup for someone who cannot sign in: they left the company, or its server is gone. */
export function Rescue(): ReactNode {
  const [store, setStore] = useState<PersonalStore>();
  return (
    <Screen guide="backup">
      <Page>
        <LargeTitle title={t("rescue")} />
        {store ? <BackupForm store={() => store} /> : <Unlock onUnlock={setStore} />}
      </Page>
    </Screen>
  );
}

function Unlock({ onUnlock }: { onUnlock: (store: PersonalStore) => void }): ReactNode {
  const form = useRecordForm(signInBody, { login: "", password: "" });
  const submission = useSubmit(form, ({ login, password }) =>
    unlockPersonalStore(login, password).then(onUnlock),
  );
  return (
    <>
      <AppText tone="muted">{t("rescueIntro")}</AppText>
      <TextField
        form={form}
        name="login"
        kind="email"
        label={account("login")}
        autoComplete="username"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <TextField
        form={form}
        name="password"
        kind="password"
        label={account("password")}
        autoComplete="current-password"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("unlock")} {...submission} />
    </>
  );
}
