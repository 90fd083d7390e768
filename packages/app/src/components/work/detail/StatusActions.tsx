import { changedFields } from "@nhip/shared/records/edits";
import {
  type Task,
  TASK_STATUSES,
  type TaskChanges,
  type TaskStatus,
} from "@nhip/shared/records/task";
import { isLeader } from "@nhip/shared/records/viewer";
import { recurrenceOf } from "@nhip/shared/work/repeats";
import { mayComplete, mustHandIn, owesReason } from "@nhip/shared/work/review";
import { isEvent, isOpen } from "@nhip/shared/work/rules";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useKeptDraft } from "../../../state/keptDrafts";
import { useViewer } from "../../../state/session";
import { askAndComplete, changeTask, changeTaskWithUndo } from "../../../state/work/actions";
import { useAssigneeOptions } from "../../../state/work/choices";
import { useNames } from "../../../state/work/names";
import { askScope, editSeries } from "../../../state/work/series";
import { useCompanyDay } from "../../../state/work/time";
import { t as words } from "../../../strings/work";
import { t as pages } from "../../../strings/workPages";
import { t as review } from "../../../strings/workReview";
import { t } from "../../../strings/workTask";
import { Button } from "../../kit/Button";
import { Chip } from "../../kit/Chip";
import { Column, Row } from "../../kit/Layout";
import { PickerSheet } from "../../kit/PickerSheet";
import { PostponeSheet } from "../PostponeSheet";
import { EndSeriesChip } from "./EndSeriesChip";
import { HandInSheet } from "./HandInSheet";
import { SkipChip } from "./SkipChip";
import { WordsSheet } from "./WordsSheet";

type SheetName = "status" | "postpone" | "assignee" | "handIn" | "block";

export function StatusActions({ task }: { task: Task }): ReactNode {
  const viewer = useViewer(task.companyId);
  const handsIn = mustHandIn(task, viewer.userId);
  const { handIn } = useLocalSearchParams<{ handIn?: string }>();
  const [sheet, setSheet] = useState<SheetName | undefined>(
    handIn && handsIn && isOpen(task) ? "handIn" : undefined,
  );
  useKeptDraft("sheet", () => sheet, setSheet);
  const [cancelling, setCancelling] = useState<TaskChanges>();
  const { timeZone } = useCompanyDay(task.companyId);
  const assignees = useAssigneeOptions(task.companyId, task.assigneeId);
  const assigner = useNames().memberName(task.assignedById);
  const isSeries = recurrenceOf(task) !== null;
  const isOpenWork = isOpen(task) && !isEvent(task);
  const mayFinish = mayComplete(viewer, task);
  const statuses = TASK_STATUSES.filter((status) => status !== "done" || mayFinish);
  const toldWhy = owesReason(task, viewer.userId)
    ? review("toldWhy", { name: assigner })
    : undefined;

  function close(): void {
    setSheet(undefined);
    setCancelling(undefined);
    if (handIn) router.setParams({ handIn: undefined });
  }

  async function setStatus(status: TaskStatus): Promise<void> {
    if (status === task.status) return;
    if (status === "done") await (handsIn ? setSheet("handIn") : askAndComplete(task));
    else if (status === "cancelled") await cancel();
    else await moveTo(status);
  }

  function moveTo(status: TaskStatus): Promise<void> {
    // Undo could not bring back a review, which only the other side can give.
    if (task.review === "waiting" || (handsIn && !isOpen(task)))
      return changeTask(task.id, { status });
    const back = { status: task.status, completedAt: task.completedAt };
    return changeTaskWithUndo(
      task.id,
      { status },
      back,
      review("statusNow", { status: words(status) }),
    );
  }

  async function cancel(): Promise<void> {
    const asks = task.repeat && isOpen(task) && !isEvent(task);
    const question = { title: t("cancelWhich"), message: t("cancelWhichMessage") };
    const scope = asks ? await askScope(question, ["one", "following"]) : "one";
    if (!scope) return;
    const changes = {
      status: "cancelled",
      ...(scope === "following" && { repeat: null }),
    } as const;
    if (toldWhy) setCancelling(changes);
    else await changeTask(task.id, changes);
  }

  function reassign(assigneeId: string): Promise<unknown> {
    const changes = changedFields(task, { assigneeId });
    return editSeries({ task, shown: undefined, changes, timeZone });
  }

  return (
    <Column gap={4} style={styles.actions}>
      {isOpen(task) && !isSeries && mayFinish && (
        <Button
          look={isEvent(task) ? "soft" : "primary"}
          icon={handsIn ? "paper-plane-outline" : "checkmark"}
          label={handsIn ? review("handIn") : words("complete")}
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
        {isOpenWork && (
          <Chip
            icon="time-outline"
            label={handsIn ? review("askTime") : pages("postpone")}
            onPress={() => setSheet("postpone")}
          />
        )}
        {isOpenWork && task.assigneeId === viewer.userId && !task.blockedReason && (
          <Chip
            icon="hand-left-outline"
            label={review("block")}
            onPress={() => setSheet("block")}
          />
        )}
        <SkipChip task={task} />
        {isOpenWork && isLeader(viewer) && !handsIn && (
          <Chip
            icon="person-outline"
            label={pages("reassign")}
            onPress={() => setSheet("assignee")}
          />
        )}
        <EndSeriesChip task={task} onAll={cancel} />
        {!isSeries && !handsIn && (
          <Chip icon="swap-vertical" label={t("status")} onPress={() => setSheet("status")} />
        )}
      </Row>
      <PickerSheet
        open={sheet === "status"}
        onClose={close}
        title={t("status")}
        options={statuses.map((value) => ({ value, label: words(value) }))}
        chosen={[task.status]}
        onPick={setStatus}
      />
      <PickerSheet
        open={sheet === "assignee"}
        onClose={close}
        title={pages("reassignTo")}
        options={assignees}
        chosen={[task.assigneeId]}
        onPick={reassign}
      />
      <HandInSheet task={task} open={sheet === "handIn"} onClose={close} />
      {sheet === "postpone" && <PostponeSheet task={task} onClose={close} />}
      {cancelling && (
        <WordsSheet
          task={task}
          title={review("cancel")}
          label={review("reason")}
          hint={toldWhy}
          look="danger"
          onSubmit={(reason) => changeTask(task.id, { ...cancelling, reason })}
          onClose={close}
        />
      )}
      {sheet === "block" && (
        <WordsSheet
          task={task}
          title={review("block")}
          label={review("blockLabel")}
          hint={toldWhy}
          confirmLabel={review("blockConfirm")}
          onSubmit={(blockedReason) => changeTask(task.id, { blockedReason })}
          onClose={close}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 8 }, chips: { rowGap: 0 } });
