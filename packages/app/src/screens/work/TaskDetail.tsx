import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import { recurrenceOf } from "@nhip/shared/work/repeats";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { IconButton } from "../../components/kit/IconButton";
import { DetailScreen } from "../../components/records/DetailScreen";
import { Checklist } from "../../components/work/detail/Checklist";
import { Comments } from "../../components/work/detail/Comments";
import { History } from "../../components/work/detail/History";
import { TaskFacts } from "../../components/work/detail/TaskFacts";
import { TaskStatusBar } from "../../components/work/detail/TaskStatusBar";
import { MissingTask } from "../../components/work/MissingTask";
import { useTask } from "../../hooks/useTask";
import { useMarkRead } from "../../state/inbox/inboxStore";
import { useCompanies, useViewer } from "../../state/session";
import { changeTask, deleteTask } from "../../state/work/actions";
import { t } from "../../strings/workTask";

export function TaskDetail(): ReactNode {
  const found = useTask(useLocalSearchParams<{ id: string }>().id);
  return found.task ? <Detail task={found.task} /> : <MissingTask {...found} />;
}

function Detail({ task }: { task: Task }): ReactNode {
  const { id, companyId, important } = task;
  useMarkRead(id);
  const viewer = useViewer(companyId);
  const companies = useCompanies();
  const mayEdit = can(viewer, "edit", "tasks", task);
  const [hasItemDraft, setHasItemDraft] = useState(false);
  const [hasCommentDraft, setHasCommentDraft] = useState(false);
  const liftGuard = useDiscardGuard(hasItemDraft || hasCommentDraft);
  const edit = (): void => router.push({ pathname: "/work/[id]/edit", params: { id } });
  const remove = (): Promise<void> => deleteTask(id).then(() => liftGuard(true));

  return (
    <DetailScreen
      title={task.title}
      subtitle={companies.length > 1 ? companies.find((one) => one.id === companyId)?.name : ""}
      guide="work-task"
      onEdit={mayEdit ? edit : undefined}
      onDelete={can(viewer, "delete", "tasks", task) ? remove : undefined}
      deleteMessage={t(recurrenceOf(task) ? "deleteSeries" : "deleteMessage")}
      actions={
        mayEdit && (
          <IconButton
            icon={important ? "star" : "star-outline"}
            tone={important ? "warning" : "text"}
            label={t(important ? "unmarkImportant" : "markImportant")}
            onPress={() => changeTask(id, { important: !important })}
          />
        )
      }
    >
      <TaskStatusBar task={task} mayEdit={mayEdit} />
      <TaskFacts task={task} />
      <Checklist task={task} mayEdit={mayEdit} onHasDraft={setHasItemDraft} />
      <Comments task={task} onHasDraft={setHasCommentDraft} />
      <History task={task} />
    </DetailScreen>
  );
}
