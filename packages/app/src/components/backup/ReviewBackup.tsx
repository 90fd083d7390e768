import type { ReactNode } from "react";
import { goBack } from "../../services/navigation";
import { showToast } from "../../services/toast";
import { useProgress } from "../../state/backup/progress";
import { type OpenedBackup, replaceWith } from "../../state/backup/restore";
import { confirm } from "../../state/confirm";
import { useMe } from "../../state/session";
import { t } from "../../strings/backup";
import { t as household } from "../../strings/householdNews";
import { formatCount } from "../../ui/format";
import { Banner } from "../kit/Banner";
import { Button } from "../kit/Button";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { ProgressNote } from "./ProgressNote";

export function ReviewBackup({ contents, counts }: OpenedBackup): ReactNode {
  const { progress, track } = useProgress();
  const isShared = useMe().household !== undefined;

  async function askAndReplace(): Promise<void> {
    const agreed = await confirm({
      title: t("replaceTitle"),
      message: t("replaceMessage"),
      confirmLabel: t("restore"),
      destructive: true,
    });
    if (!agreed) return;
    await track((report) => replaceWith(contents, report));
    showToast(t("restored"));
    goBack();
  }

  return (
    <>
      {counts.every(({ inBackup }) => inBackup === 0) && <Banner text={t("nothing")} />}
      {isShared && <Banner tone="accent" icon="people-outline" text={household("restoreKeeps")} />}
      <RowGroup title={t("holds")}>
        {counts.map(({ label, inBackup, onDevice }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={onDevice ? t("nowHere", { amount: formatCount(onDevice) }) : null}
            value={formatCount(inBackup)}
          />
        ))}
      </RowGroup>
      <ProgressNote progress={progress} />
      <Button label={t("replace")} onPress={askAndReplace} />
    </>
  );
}
