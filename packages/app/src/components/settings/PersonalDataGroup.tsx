import { router } from "expo-router";
import type { ReactNode } from "react";
import { showToast } from "../../services/toast";
import { lastBackup } from "../../state/backup/safety";
import { eraseReplaced, undoRestore, useCanUndoRestore } from "../../state/backup/undo";
import { confirm } from "../../state/confirm";
import { useLocalValue } from "../../state/records";
import { common } from "../../strings/common";
import { t } from "../../strings/settings";
import { formatDay } from "../../ui/format";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";

async function askAndUndo(): Promise<void> {
  const agreed = await confirm({
    title: t("undoTitle"),
    message: t("undoMessage"),
    confirmLabel: t("undoConfirm"),
    destructive: true,
  });
  if (!agreed) return;
  await undoRestore();
  showToast(t("undone"));
}

async function askAndErase(): Promise<void> {
  const agreed = await confirm({
    title: t("eraseReplaced"),
    message: t("eraseReplacedMessage"),
    confirmLabel: common("delete"),
    destructive: true,
  });
  if (agreed) await eraseReplaced();
}

export function PersonalDataGroup(): ReactNode {
  const canUndo = useCanUndoRestore();
  const { value: last } = useLocalValue(lastBackup);
  return (
    <RowGroup title={t("personalData")} footer={t("personalDataHint")}>
      <ListRow
        icon="archive-outline"
        title={t("backUp")}
        subtitle={last ? t("lastBackup", { date: formatDay(last) }) : t("neverBackedUp")}
        onPress={() => router.push("/settings/backup")}
      />
      <ListRow
        icon="download-outline"
        title={t("restore")}
        onPress={() => router.push("/settings/restore")}
      />
      {canUndo && <ListRow icon="arrow-undo-outline" title={t("undo")} onPress={askAndUndo} />}
      {canUndo && <ListRow icon="trash-outline" title={t("eraseReplaced")} onPress={askAndErase} />}
    </RowGroup>
  );
}
