import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import { recurrenceOf } from "@nhip/shared/work/repeats";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { Conversation } from "../../components/assistants/Conversation";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { IconButton } from "../../components/kit/IconButton";
import { DeleteButton } from "../../components/records/DeleteButton";
import { LargeTitle } from "../../components/shell/LargeTitle";
import { Screen } from "../../components/shell/Screen";
import { Checklist } from "../../components/work/detail/Checklist";
import { Minutes } from "../../components/work/detail/Minutes";
import { TaskFacts } from "../../components/work/detail/TaskFacts";
import { TaskStatusBar } from "../../components/work/detail/TaskStatusBar";
import { MissingTask } from "../../components/work/MissingTask";
import { MessageComposer } from "../../components/work/timeline/MessageComposer";
import { Timeline } from "../../components/work/timeline/Timeline";
import { useTask } from "../../hooks/useTask";
import { useMarkRead } from "../../state/inbox/inboxStore";
import { useCompanies, useViewer } from "../../state/session";
import { changeTask, deleteTask } from "../../state/work/actions";
import { common } from "../../strings/common";
import { t as timelineWords } from "../../strings/timeline";
import { t } from "../../strings/workTask";

export function TaskDetail(): ReactNode {
  const found = useTask(useLocalSearchParams<{ id: string }>().id);
  const [hasCommentDraft, setHasCommentDraft] = useState(false);
  const [last, setLast] = useState(found.task);
  if (found.task && found.task !== last) setLast(found.task);
  // A colleague's delete must not take away what the user is typing.
  const task = found.task ?? (hasCommentDraft ? last : undefined);
  if (!task) return <MissingTask {...found} />;
  return (
    <Detail
      key={task.id}
      task={task}
      isGone={!found.task}
      hasCommentDraft={hasCommentDraft}
      onHasCommentDraft={setHasCommentDraft}
    />
  );
}

interface Props {
  task: Task;
  isGone: boolean;
  hasCommentDraft: boolean;
  onHasCommentDraft: (hasDraft: boolean) => void;
}

function Detail({ task, isGone, hasCommentDraft, onHasCommentDraft }: Props): ReactNode {
  const { id, companyId, important } = task;
  useMarkRead(id);
  const viewer = useViewer(companyId);
  const companies = useCompanies();
  const mayEdit = !isGone && can(viewer, "edit", "tasks", task);
  const [hasItemDraft, setHasItemDraft] = useState(false);
  const liftGuard = useDiscardGuard(hasItemDraft || hasCommentDraft);
  const { day } = useLocalSearchParams<{ day?: string }>();
  const edit = (): void =>
    router.push({ pathname: "/work/[id]/edit", params: day ? { id, day } : { id } });
  const remove = (): Promise<void> => deleteTask(id).then(() => liftGuard(true));
  const page = useRef<ScrollView>(null);
  // The new message is drawn a moment after it is stored.
  const showLatest = (): void => void setTimeout(() => page.current?.scrollToEnd(), 100);

  return (
    <Screen
      guide="work-task"
      actions={
        <>
          <IconButton
            icon="chatbubbles-outline"
            label={timelineWords("latest")}
            onPress={() => page.current?.scrollToEnd()}
          />
          {mayEdit && (
            <>
              <IconButton
                icon={important ? "star" : "star-outline"}
                tone={important ? "warning" : "text"}
                label={t(important ? "unmarkImportant" : "markImportant")}
                onPress={() => changeTask(id, { important: !important })}
              />
              <IconButton icon="create-outline" label={common("edit")} onPress={edit} />
            </>
          )}
        </>
      }
    >
      <Conversation
        ref={page}
        composer={
          <MessageComposer
            task={task}
            isGone={isGone}
            onHasDraft={onHasCommentDraft}
            onSent={showLatest}
          />
        }
      >
        <LargeTitle
          title={task.title}
          subtitle={companies.length > 1 ? companies.find((one) => one.id === companyId)?.name : ""}
        />
        <TaskStatusBar task={task} mayEdit={mayEdit} />
        <TaskFacts task={task} />
        <Minutes task={task} />
        <Checklist task={task} mayEdit={mayEdit} onHasDraft={setHasItemDraft} />
        {!isGone && can(viewer, "delete", "tasks", task) && (
          <DeleteButton
            name={task.title}
            message={t(recurrenceOf(task) ? "deleteSeries" : "deleteMessage")}
            onDelete={remove}
          />
        )}
        <Timeline task={task} />
      </Conversation>
    </Screen>
  );
}
