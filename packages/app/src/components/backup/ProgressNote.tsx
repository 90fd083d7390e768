import type { ReactNode } from "react";
import type { Progress } from "../../state/backup/progress";
import { t } from "../../strings/backup";
import { AppText } from "../kit/AppText";
import { Column } from "../kit/Layout";
import { ProgressBar } from "../kit/ProgressBar";

export function ProgressNote({ progress }: { progress: Progress | undefined }): ReactNode {
  if (!progress) return null;
  const label = t(progress.stage);
  return (
    <Column gap={4}>
      <AppText role="status" variant="small" tone="muted">
        {label}…
      </AppText>
      <ProgressBar label={label} fraction={progress.fraction} />
    </Column>
  );
}
