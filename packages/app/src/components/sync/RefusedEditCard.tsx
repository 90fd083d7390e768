import type { Attachment } from "@nhip/shared/records/attachment";
import type { RefusedEdit } from "@nhip/sync/company/edit";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { showToast } from "../../services/toast";
import { useToday } from "../../state/clock";
import { confirm } from "../../state/confirm";
import { taskFiles } from "../../state/files/taskFiles";
import { dismissRefused, resend } from "../../state/sync";
import { common } from "../../strings/common";
import { t } from "../../strings/sync";
import { formatInstant } from "../../ui/format";
import { saveFile } from "../files/fileActions";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";
import { Row } from "../kit/Layout";
import { editHeading, editLines } from "./editText";

export function confirmDismissal(): Promise<boolean> {
  const question = { title: t("dismissTitle"), message: t("dismissMessage") };
  return confirm({ ...question, confirmLabel: t("dismiss"), destructive: true });
}

export async function askToDismiss(edits: readonly RefusedEdit[]): Promise<void> {
  if (await confirmDismissal()) await dismissRefused(edits.map(({ id }) => id));
}

export function RefusedEditCard({ edit }: { edit: RefusedEdit }): ReactNode {
  const today = useToday();
  const lines = editLines(edit, today);

  async function copy(): Promise<void> {
    await setStringAsync([edit.label, ...lines].join("\n"));
    showToast(t("copied"));
  }

  return (
    <Card>
      <AppText variant="caption" tone="muted">
        {editHeading(edit)} · {formatInstant(edit.stamp, today)}
      </AppText>
      <AppText variant="strong" selectable>
        {edit.label}
      </AppText>
      {lines.length > 0 && (
        <AppText variant="small" selectable>
          {lines.join("\n")}
        </AppText>
      )}
      <AppText variant="small" tone="danger">
        {edit.reason}
      </AppText>
      <Row wrap>
        {edit.mayResend && (
          <Button grow look="soft" label={t("resend")} onPress={() => resend([edit])} />
        )}
        {edit.type === "attachments" && edit.kind === "create" ? (
          <>
            {!edit.mayResend && (
              <Button
                grow
                look="soft"
                label={common("retry")}
                onPress={() => taskFiles().retry(edit)}
              />
            )}
            <Button
              grow
              look="quiet"
              label={t("saveFile")}
              onPress={() => saveFile({ ...(edit.fields as Attachment), id: edit.recordId })}
            />
          </>
        ) : (
          <Button grow look={edit.mayResend ? "quiet" : "soft"} label={t("copy")} onPress={copy} />
        )}
        <Button grow look="quiet" label={t("dismiss")} onPress={() => askToDismiss([edit])} />
      </Row>
    </Card>
  );
}
