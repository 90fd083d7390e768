import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import { recurrenceOf } from "@nhip/shared/work/repeats";
import { mayComplete } from "@nhip/shared/work/review";
import { isEvent, isOpen } from "@nhip/shared/work/rules";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useViewer } from "../../state/session";
import { askAndComplete, openTask } from "../../state/work/actions";
import { t } from "../../strings/work";
import { Card } from "../kit/Card";
import { Icon } from "../kit/Icon";
import { Tap } from "../kit/Tap";
import { KIND_ICONS } from "./taskLook";
import { TaskSummary, type TaskSummaryProps } from "./TaskSummary";

interface Props extends TaskSummaryProps {
  onLongPress?: () => void;
}

/** Opens the task's detail, and its circle completes it. The task need not be on the phone. */
export function TaskCard({ onLongPress, ...summary }: Props): ReactNode {
  const { task, occurrence } = summary;
  const day = recurrenceOf(task) ? occurrence?.firstDay : undefined;
  return (
    <View>
      <Card onPress={() => openTask(task.id, day)} onLongPress={onLongPress} style={styles.card}>
        <TaskSummary {...summary} />
      </Card>
      <Leading task={task} />
    </View>
  );
}

function Leading({ task }: { task: Task }): ReactNode {
  const viewer = useViewer(task.companyId);
  const isWaiting = task.review === "waiting";
  const mayFinish = can(viewer, "edit", "tasks", task) && mayComplete(viewer, task);
  if (isOpen(task) && !isEvent(task) && !isWaiting && mayFinish)
    return (
      <Tap
        role="checkbox"
        aria-checked={false}
        aria-label={t("markDone", { title: task.title })}
        onPress={() => askAndComplete(task)}
        style={styles.leading}
      >
        <Icon name="ellipse-outline" size={24} tone="muted" />
      </Tap>
    );
  return (
    <View style={[styles.leading, styles.inert]}>
      {task.status === "done" && <Icon name="checkmark-circle" size={24} tone="success" />}
      {task.status === "cancelled" && <Icon name="close-circle-outline" size={24} tone="muted" />}
      {isOpen(task) && (
        <Icon
          name={isWaiting ? "hourglass-outline" : KIND_ICONS[task.calendarKind]}
          tone="accent"
        />
      )}
    </View>
  );
}

const LEADING_WIDTH = 44;

const styles = StyleSheet.create({
  card: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 7,
    paddingRight: 10,
    paddingLeft: LEADING_WIDTH,
  },
  leading: {
    position: "absolute",
    width: LEADING_WIDTH,
    top: 0,
    bottom: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  inert: { pointerEvents: "none" },
});
