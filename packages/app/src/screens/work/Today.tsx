import type { ReactNode } from "react";
import { RecordList } from "../../components/records/RecordList";
import { Screen } from "../../components/shell/Screen";
import { TaskCard } from "../../components/work/TaskCard";
import { useTodaysTasks } from "../../state/work/useTodaysTasks";
import { t } from "../../strings/work";

export function Today(): ReactNode {
  const source = useTodaysTasks();
  return (
    <Screen title={t("todayTitle")} guide="work">
      <RecordList
        source={source}
        items={[...source.overdue, ...source.today]}
        renderRow={(task) => <TaskCard task={task} under="today" note={source.companyOf(task)} />}
        empty={{ icon: "checkmark-done", title: t("todayEmpty") }}
      />
    </Screen>
  );
}
