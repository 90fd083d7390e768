import type { TaskQuery } from "@nhip/shared/api/taskQuery";
import type { Task } from "@nhip/shared/records/task";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AppText } from "../../components/kit/AppText";
import { EmptyState } from "../../components/kit/EmptyState";
import { List } from "../../components/kit/List";
import { Skeleton } from "../../components/kit/Skeleton";
import { ServerFailure } from "../../components/records/ServerFailure";
import { Screen } from "../../components/shell/Screen";
import { TaskCard } from "../../components/work/TaskCard";
import { companyRecords, useRecord } from "../../state/records";
import { useTaskPages } from "../../state/work/useTaskPages";
import { t } from "../../strings/work";
import { NotFound } from "../NotFound";

/** The address may have been cut or typed. The server checks the rest. */
function readQuery(json: string | undefined): TaskQuery | undefined {
  try {
    const query = JSON.parse(json ?? "") as TaskQuery;
    return Array.isArray(query.companyId) ? { ...query, sort: "due" } : undefined;
  } catch {
    return undefined;
  }
}

/** Shows an edit made since the list was fetched. */
function LiveTaskCard({ task }: { task: Task }): ReactNode {
  const held = useRecord(companyRecords("tasks"), task.id);
  return <TaskCard task={held && held.revision >= task.revision ? held : task} />;
}

/** The tasks that one figure of the report counts. */
export function FigureTasks(): ReactNode {
  const link = useLocalSearchParams<{ query?: string; title?: string; subtitle?: string }>();
  const query = readQuery(link.query);
  const { tasks, status, error, hasMore, loadMore, retry } = useTaskPages(query);
  if (!query) return <NotFound />;

  return (
    <Screen compact title={link.title} subtitle={link.subtitle}>
      <List
        items={tasks}
        keyOf={({ id }) => id}
        renderRow={(task) => <LiveTaskCard task={task} />}
        onEndReached={loadMore}
        footer={
          error ? (
            <ServerFailure error={error} retry={retry} />
          ) : status === "loading" || hasMore ? (
            <Skeleton />
          ) : tasks.length === 0 ? (
            <EmptyState icon="checkmark-done-outline" title={t("noTasks")} />
          ) : (
            <AppText variant="small" tone="muted" center>
              {t("taskCount", { count: tasks.length })}
            </AppText>
          )
        }
      />
    </Screen>
  );
}
