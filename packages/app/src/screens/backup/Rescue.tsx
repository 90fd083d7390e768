import { signInBody } from "@nhip/shared/api/accounts";
import type { PersonalStore } from "@nhip/sync/personal/personalStore";
import { type ReactNode, useState } from "react";
import { LoginFields } from "../../components/account/LoginFields";
import { SubmitButton } from "../../components/account/SubmitButton";
import { useSubmit } from "../../components/account/useSubmit";
import { BackupForm } from "../../components/backup/BackupForm";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { AppText } from "../../components/kit/AppText";
import { Page } from "../../components/kit/Page";
import { LargeTitle } from "../../components/shell/LargeTitle";
import { Screen } from "../../components/shell/Screen";
import { unlockPersonalStore } from "../../state/rescue";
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
      <LoginFields form={form} onSubmit={submission.submit} />
      <SubmitButton label={t("unlock")} {...submission} />
    </>
  );
}
