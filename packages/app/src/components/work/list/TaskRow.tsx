import { useValue } from "@legendapp/state/react";
import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import { isLeader } from "@nhip/shared/records/viewer";
import { mayComplete } from "@nhip/shared/work/review";
import { isEvent, isOpen } from "@nhip/shared/work/rules";
import { type ReactNode, useState } from "react";
import { useViewer } from "../../../state/session";
import { askAndComplete } from "../../../state/work/actions";
import { useShowsAll } from "../../../state/work/allCompanies";
import { workFilter$ } from "../../../state/work/filter";
import { selectedIds$, startSelecting, toggleSelected } from "../../../state/work/selection";
import { t as words } from "../../../strings/work";
import { t } from "../../../strings/workPages";
import { Card } from "../../kit/Card";
import { Icon } from "../../kit/Icon";
import { Row } from "../../kit/Layout";
import { type SwipeAction, SwipeRow } from "../../kit/SwipeRow";
import { Tap } from "../../kit/Tap";
import { PostponeSheet } from "../PostponeSheet";
import { TaskCard } from "../TaskCard";
import { TaskSummary, type TaskSummaryProps } from "../TaskSummary";

/** Of a typical card. Too low a guess makes the list draw rows that are out of sight. */
export const TASK_ROW_HEIGHT = 66;

/** A card on a Work page: it swipes, and a manager can select it. */
export function TaskRow(given: TaskSummaryProps): ReactNode {
  const isAll = useShowsAll();
  const props = { ...given, showsCompany: isAll };
  const { task } = props;
  const viewer = useViewer(task.companyId);
  const selecting = useValue(workFilter$.selecting);
  const [postponing, setPostponing] = useState(false);
  if (selecting) return <SelectableCard {...props} />;

  const actions =
    can(viewer, "edit", "tasks", task) && mayComplete(viewer, task)
      ? swipeActions(task, () => setPostponing(true))
      : [];
  return (
    <>
      <SwipeRow actions={actions}>
        <TaskCard
          {...props}
          onLongPress={isLeader(viewer) && !isAll ? () => startSelecting(task.id) : undefined}
        />
      </SwipeRow>
      {postponing && <PostponeSheet task={task} onClose={() => setPostponing(false)} />}
    </>
  );
}

function swipeActions(task: Task, onPostpone: () => void): SwipeAction[] {
  if (!isOpen(task) || isEvent(task) || task.review === "waiting") return [];
  return [
    { label: t("postpone"), icon: "time-outline", tone: "warning", onPress: onPostpone },
    {
      label: words("complete"),
      icon: "checkmark",
      tone: "success",
      onPress: () => askAndComplete(task),
    },
  ];
}

function SelectableCard(props: TaskSummaryProps): ReactNode {
  const { id, title } = props.task;
  const selected = useValue(() => selectedIds$.get().includes(id));
  return (
    <Tap
      role="checkbox"
      aria-checked={selected}
      aria-label={title}
      onPress={() => toggleSelected([id])}
    >
      <Card tinted={selected}>
        <Row gap={12}>
          <Icon
            name={selected ? "checkbox" : "square-outline"}
            size={24}
            tone={selected ? "accent" : "muted"}
          />
          <TaskSummary {...props} />
        </Row>
      </Card>
    </Tap>
  );
}
