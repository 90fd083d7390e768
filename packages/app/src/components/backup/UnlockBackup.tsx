import type { BackupFile } from "@nhip/shared/backup/file";
import { restoreForm } from "@nhip/shared/settings/forms";
import type { ReactNode } from "react";
import { useProgress } from "../../state/backup/progress";
import { openBackup, type OpenedBackup } from "../../state/backup/restore";
import { t } from "../../strings/backup";
import { SubmitButton } from "../account/SubmitButton";
import { useSubmit } from "../account/useSubmit";
import { TextField } from "../forms/TextField";
import { useRecordForm } from "../forms/useRecordForm";
import { ProgressNote } from "./ProgressNote";

interface Props {
  file: BackupFile;
  onOpen: (opened: OpenedBackup) => void;
}

export function UnlockBackup({ file, onOpen }: Props): ReactNode {
  const form = useRecordForm(restoreForm, { password: "" });
  const { progress, track } = useProgress();
  const submission = useSubmit(form, ({ password }) =>
    track((report) => openBackup(file, password, report)).then(onOpen),
  );
  return (
    <>
      <TextField
        form={form}
        name="password"
        kind="password"
        label={t("password")}
        autoComplete="off"
        onSubmitEditing={submission.submit}
      />
      <ProgressNote progress={progress} />
      <SubmitButton label={t("open")} {...submission} />
    </>
  );
}
