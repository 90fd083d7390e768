import type { ReactNode } from "react";
import { UnreachableError } from "../../state/session";
import type { TaskPages } from "../../state/work/useTaskPages";
import { t } from "../../strings/workPages";
import { Banner } from "../kit/Banner";

/** Says that a page lacks the server's older tasks, and tries again when pressed. */
export function OlderTasksNotice({ older }: { older: TaskPages }): ReactNode {
  if (!older.error) return null;
  const text = older.error instanceof UnreachableError ? t("olderOffline") : older.error.message;
  return <Banner icon="cloud-offline-outline" text={text} onPress={older.retry} />;
}
