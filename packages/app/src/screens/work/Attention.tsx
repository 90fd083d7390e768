import { ATTENTION_LISTS } from "@nhip/shared/work/attention";
import type { ReactNode } from "react";
import { Segmented } from "../../components/kit/Segmented";
import { RecordList } from "../../components/records/RecordList";
import { Screen } from "../../components/shell/Screen";
import { TaskCard } from "../../components/work/TaskCard";
import { usePage } from "../../hooks/usePage";
import { useAttention } from "../../state/work/useAttention";
import { t } from "../../strings/attention";

const STATES = { toReview: "waiting", blocked: "blocked", late: "overdue" } as const;

/** What waits for a manager, what is blocked and what is late, in all their companies. */
export function Attention(): ReactNode {
  const [list, setList] = usePage(ATTENTION_LISTS);
  const { lists, ...source } = useAttention();
  const options = ATTENTION_LISTS.map((value) => ({ value, label: t(value) }));
  return (
    <Screen
      title={t("title")}
      guide="work"
      header={<Segmented label={t("title")} options={options} value={list} onChange={setList} />}
    >
      <RecordList
        key={list}
        source={source}
        items={lists[list]}
        renderRow={(task) => <TaskCard task={task} under={STATES[list]} showsCompany showsReason />}
        empty={{ icon: "checkmark-done", title: t(`${list}Empty`) }}
      />
    </Screen>
  );
}
