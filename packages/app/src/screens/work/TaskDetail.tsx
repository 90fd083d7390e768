import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import { recurrenceOf } from "@nhip/shared/work/repeats";
import { isOpen } from "@nhip/shared/work/rules";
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
import { StateCard } from "../../components/work/detail/StateCard";
import { TaskFacts } from "../../components/work/detail/TaskFacts";
import { TaskStatusBar } from "../../components/work/detail/TaskStatusBar";
import { MissingTask } from "../../components/work/MissingTask";
import { MessageComposer } from "../../components/work/timeline/MessageComposer";
import { Timeline } from "../../components/work/timeline/Timeline";
import { useUnsentWords } from "../../components/work/useReason";
import { useTask } from "../../hooks/useTask";
import { useMarkRead } from "../../state/inbox/inboxStore";
import { useCompanies, useViewer } from "../../state/session";
import { changeTask, deleteTask } from "../../state/work/actions";
import { common } from "../../strings/common";
import { t as syncWords } from "../../strings/sync";
import { t as timelineWords } from "../../strings/timeline";
import { t } from "../../strings/workTask";

export function TaskDetail(): ReactNode {
  const found = useTask(useLocalSearchParams<{ id: string }>().id);
  const [hasCommentDraft, setHasCommentDraft] = useState(false);
  const [last, setLast] = useState(found.task);
  if (found.task && found.task !== last) setLast(found.task);
  const words = useUnsentWords(last?.id);
  // A colleague's delete must not take away what the user is typing.
  const task = found.task ?? (hasCommentDraft || words ? last : undefined);
  if (!task) return <MissingTask {...found} />;
  return (
    <Detail
      key={task.id}
      task={task}
      isGone={!found.task}
      strandedWords={found.task ? undefined : words}
      hasCommentDraft={hasCommentDraft}
      onHasCommentDraft={setHasCommentDraft}
    />
  );
}

function deletionWarning(task: Task): string {
  if (recurrenceOf(task)) return t("deleteSeries");
  return t(task.repeat && isOpen(task) ? "deleteRepeating" : "deleteMessage");
}

interface Props {
  task: Task;
  isGone: boolean;
  /** What was being typed in one of its sheets when it went. */
  strandedWords?: string;
  hasCommentDraft: boolean;
  onHasCommentDraft: (hasDraft: boolean) => void;
}

function Detail({
  task,
  isGone,
  strandedWords,
  hasCommentDraft,
  onHasCommentDraft,
}: Props): ReactNode {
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
        {!isGone && <TaskStatusBar task={task} mayEdit={mayEdit} />}
        {strandedWords ? (
          <StateCard
            icon="create-outline"
            tone="warning"
            title={syncWords("unsent")}
            text={strandedWords}
          />
        ) : null}
        <TaskFacts task={task} />
        <Minutes task={task} />
        <Checklist task={task} mayEdit={mayEdit} onHasDraft={setHasItemDraft} />
        {!isGone && can(viewer, "delete", "tasks", task) && (
          <DeleteButton name={task.title} message={deletionWarning(task)} onDelete={remove} />
        )}
        <Timeline task={task} />
      </Conversation>
    </Screen>
  );
}
