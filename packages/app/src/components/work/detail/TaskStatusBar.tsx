import { useValue } from "@legendapp/state/react";
import { type Task, TASK_STATUSES, type TaskStatus } from "@nhip/shared/records/task";
import { isManager } from "@nhip/shared/records/viewer";
import { recurrenceOf } from "@nhip/shared/work/repeats";
import { isDoneLate, isEvent, isOpen, isOverdue } from "@nhip/shared/work/rules";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { now$ } from "../../../state/clock";
import { confirm } from "../../../state/confirm";
import { useViewer } from "../../../state/session";
import { askAndComplete, changeTask } from "../../../state/work/actions";
import { useMemberOptions } from "../../../state/work/choices";
import { useCompanyDay } from "../../../state/work/time";
import { t as words } from "../../../strings/work";
import { t as pages } from "../../../strings/workPages";
import { t } from "../../../strings/workTask";
import { AppText } from "../../kit/AppText";
import { Badge } from "../../kit/Badge";
import { Button } from "../../kit/Button";
import { Chip } from "../../kit/Chip";
import { Column, Row } from "../../kit/Layout";
import { PickerSheet } from "../../kit/PickerSheet";
import { UnsentMark } from "../../sync/UnsentMark";
import { PostponeSheet } from "../PostponeSheet";
import { STATUS_TONES } from "../taskLook";
import { SkipChip } from "./SkipChip";

/** Where the task stands and, for those who may edit it, the ways to change that. */
export function TaskStatusBar({ task, mayEdit }: { task: Task; mayEdit: boolean }): ReactNode {
  const { timeZone } = useCompanyDay(task.companyId);
  const overdue = useValue(() => isOverdue(task, now$.get(), timeZone));
  return (
    <Column>
      <Row wrap>
        {!(isEvent(task) && task.status === "todo") && (
          <Badge tone={STATUS_TONES[task.status]} label={words(task.status)} />
        )}
        {overdue && <Badge tone="danger" label={words("overdue")} />}
        {isDoneLate(task, timeZone) && <Badge tone="warning" label={t("doneLate")} />}
        {task.important && <Badge tone="warning" label={words("important")} />}
        {task.calendarKind !== "task" && <Badge label={words(task.calendarKind)} />}
        <UnsentMark id={task.id} />
      </Row>
      {mayEdit ? (
        <StatusActions task={task} />
      ) : (
        <AppText variant="caption" tone="muted">
          {t("mayNotEdit")}
        </AppText>
      )}
    </Column>
  );
}

function StatusActions({ task }: { task: Task }): ReactNode {
  const [sheet, setSheet] = useState<"status" | "postpone" | "assignee">();
  const mayAssign = isManager(useViewer(task.companyId));
  const members = useMemberOptions(task.companyId, [task.assigneeId]);
  const isSeries = recurrenceOf(task) !== null;
  const close = (): void => setSheet(undefined);

  async function setStatus(status: TaskStatus): Promise<void> {
    if (status === task.status) return;
    await (status === "done" ? askAndComplete(task) : changeTask(task.id, { status }));
  }

  async function cancelSeries(): Promise<void> {
    const question = { title: t("cancelSeriesTitle"), message: t("cancelSeriesMessage") };
    if (await confirm({ ...question, confirmLabel: t("cancelSeries") }))
      await setStatus("cancelled");
  }

  return (
    <Column gap={4} style={styles.actions}>
      {isOpen(task) && !isSeries && (
        <Button
          look={isEvent(task) ? "soft" : "primary"}
          icon="checkmark"
          label={words("complete")}
          onPress={() => setStatus("done")}
        />
      )}
      {!isOpen(task) && (
        <Button look="soft" icon="refresh" label={t("reopen")} onPress={() => setStatus("todo")} />
      )}
      <Row wrap style={styles.chips}>
        {task.status === "todo" && !isEvent(task) && (
          <Chip icon="play-outline" label={t("begin")} onPress={() => setStatus("doing")} />
        )}
        {isOpen(task) && !isEvent(task) && (
          <Chip
            icon="time-outline"
            label={pages("postpone")}
            onPress={() => setSheet("postpone")}
          />
        )}
        <SkipChip task={task} />
        {isOpen(task) && !isEvent(task) && mayAssign && (
          <Chip
            icon="person-outline"
            label={pages("reassign")}
            onPress={() => setSheet("assignee")}
          />
        )}
        {isSeries ? (
          <Chip icon="close-circle-outline" label={t("cancelSeries")} onPress={cancelSeries} />
        ) : (
          <Chip icon="swap-vertical" label={t("status")} onPress={() => setSheet("status")} />
        )}
      </Row>
      <PickerSheet
        open={sheet === "status"}
        onClose={close}
        title={t("status")}
        options={TASK_STATUSES.map((value) => ({ value, label: words(value) }))}
        chosen={[task.status]}
        onPick={setStatus}
      />
      <PickerSheet
        open={sheet === "assignee"}
        onClose={close}
        title={pages("reassignTo")}
        options={members}
        chosen={[task.assigneeId]}
        onPick={(assigneeId: string) => changeTask(task.id, { assigneeId })}
      />
      {sheet === "postpone" && <PostponeSheet task={task} onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 8 }, chips: { rowGap: 0 } });
