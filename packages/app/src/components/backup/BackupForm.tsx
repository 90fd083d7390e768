import { backupPasswordForm } from "@nhip/shared/settings/forms";
import type { PersonalStore } from "@nhip/sync/personal/personalStore";
import { type ReactNode, useState } from "react";
import { makeBackup } from "../../state/backup/makeBackup";
import { useProgress } from "../../state/backup/progress";
import { t } from "../../strings/backup";
import { SubmitButton } from "../account/SubmitButton";
import { useSubmit } from "../account/useSubmit";
import { TextField } from "../forms/TextField";
import { useRecordForm } from "../forms/useRecordForm";
import { AppText } from "../kit/AppText";
import { Banner } from "../kit/Banner";
import { ProgressNote } from "./ProgressNote";

interface Props {
  store: () => PersonalStore;
  onMade?: () => Promise<void>;
}

export function BackupForm({ store, onMade }: Props): ReactNode {
  const form = useRecordForm(backupPasswordForm, { password: "", again: "" });
  const { progress, track } = useProgress();
  const [name, setName] = useState<string>();
  const submission = useSubmit(form, async ({ password }) => {
    setName(undefined);
    setName(await track((report) => makeBackup(store(), password, report)));
    await onMade?.();
  });
  return (
    <>
      <AppText tone="muted">{t("intro")}</AppText>
      <TextField
        form={form}
        name="password"
        kind="password"
        label={t("password")}
        hint={t("passwordHint")}
        // A password manager would offer to save this over the account's password.
        autoComplete="off"
        onSubmitEditing={() => form.setFocus("again")}
      />
      <TextField
        form={form}
        name="again"
        kind="password"
        label={t("again")}
        autoComplete="off"
        onSubmitEditing={submission.submit}
      />
      <ProgressNote progress={progress} />
      {name ? (
        <Banner tone="success" icon="checkmark-circle-outline" text={t("made", { name })} />
      ) : null}
      <SubmitButton label={t("create")} {...submission} />
    </>
  );
}
