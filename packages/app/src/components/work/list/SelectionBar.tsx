import { useValue } from "@legendapp/state/react";
import { changedFields } from "@nhip/shared/records/edits";
import type { Task } from "@nhip/shared/records/task";
import { type ReactNode, useEffect, useState } from "react";
import { useDismissKey } from "../../../hooks/useDismissKey";
import { newId } from "../../../services/ids";
import { showToast } from "../../../services/toast";
import { companyRecords } from "../../../state/records";
import { changeTask } from "../../../state/work/actions";
import { useAssigneeOptions, useProjectOptions } from "../../../state/work/choices";
import { workFilter$ } from "../../../state/work/filter";
import { selectedIds$ } from "../../../state/work/selection";
import { t } from "../../../strings/workPages";
import { AppText } from "../../kit/AppText";
import { Button } from "../../kit/Button";
import { IconButton } from "../../kit/IconButton";
import { Column, Row } from "../../kit/Layout";
import { PickerSheet } from "../../kit/PickerSheet";

function stopSelecting(): void {
  workFilter$.selecting.set(false);
}

async function changeSelected(changes: Partial<Task>): Promise<void> {
  const ids = selectedIds$.peek();
  const bulkId = newId();
  stopSelecting();
  for (const id of ids) {
    const task = companyRecords("tasks").get(id);
    const changed = task ? changedFields(task, changes) : changes;
    if (Object.keys(changed).length > 0) await changeTask(id, { ...changed, bulkId });
  }
  showToast(t("changed", { count: ids.length }));
}

export function SelectionBar({ companyId }: { companyId: string }): ReactNode {
  const count = useValue(() => selectedIds$.get().length);
  const members = useAssigneeOptions(companyId);
  const projects = useProjectOptions(companyId);
  const [asking, setAsking] = useState<"assignee" | "project">();
  const picker = { chosen: [], onClose: () => setAsking(undefined) };
  useDismissKey(asking ? picker.onClose : stopSelecting);
  // Selecting ends with the screen.
  useEffect(() => stopSelecting, []);
  const button = { grow: true, look: "soft", disabled: count === 0 } as const;
  return (
    <Column gap={0}>
      <Row>
        <AppText role="status" variant="strong" grow>
          {t("selected", { count })}
        </AppText>
        <IconButton icon="close" label={t("stopSelecting")} onPress={stopSelecting} />
      </Row>
      <Row>
        <Button {...button} label={t("reassign")} onPress={() => setAsking("assignee")} />
        <Button {...button} label={t("move")} onPress={() => setAsking("project")} />
      </Row>
      <PickerSheet
        {...picker}
        open={asking === "assignee"}
        title={t("reassignTo")}
        options={members}
        onPick={(assigneeId: string) => changeSelected({ assigneeId })}
      />
      <PickerSheet
        {...picker}
        open={asking === "project"}
        title={t("moveTo")}
        options={projects}
        onPick={(projectId: string | null) => changeSelected({ projectId })}
      />
    </Column>
  );
}
