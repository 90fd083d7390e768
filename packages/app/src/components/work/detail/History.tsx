import type { HistoryEntry } from "@nhip/shared/api/history";
import type { Task } from "@nhip/shared/records/task";
import { type ReactNode, useEffect, useState } from "react";
import { api, UnreachableError } from "../../../state/session";
import { useNames } from "../../../state/work/names";
import { useCompanyDay } from "../../../state/work/time";
import { common } from "../../../strings/common";
import { t } from "../../../strings/workTask";
import { Banner } from "../../kit/Banner";
import { GroupHeader } from "../../kit/GroupHeader";
import { Column } from "../../kit/Layout";
import { ListRow } from "../../kit/ListRow";
import { RowGroup } from "../../kit/RowGroup";
import { Skeleton } from "../../kit/Skeleton";
import { fieldLabel } from "../fieldLabel";
import { whenText } from "../whenText";
import { isTaskField, valueText, type Wording } from "./valueText";

/** Who changed what and when. Only the server knows, so it is asked for when opened. */
export function History({ task }: { task: Task }): ReactNode {
  const [open, setOpen] = useState(false);
  const [attempt, setAttempt] = useState(0);
  return (
    <Column>
      <GroupHeader title={t("history")} open={open} onToggle={() => setOpen(!open)} />
      {open && task.revision === 0 && <Banner text={t("historyUnsent")} />}
      {open && task.revision > 0 && (
        <Entries
          key={`${task.revision}/${attempt}`}
          task={task}
          retry={() => setAttempt(attempt + 1)}
        />
      )}
    </Column>
  );
}

function Entries({ task, retry }: { task: Task; retry: () => void }): ReactNode {
  const wording = { ...useNames(), ...useCompanyDay(task.companyId) };
  const [answer, setAnswer] = useState<{ items: HistoryEntry[] } | Error>();
  useEffect(() => {
    api().get<{ items: HistoryEntry[] }>(`/tasks/${task.id}/history`).then(setAnswer, setAnswer);
  }, [task.id]);

  if (!answer) return <Skeleton cards={1} />;
  if (answer instanceof Error) {
    const text = answer instanceof UnreachableError ? t("historyOffline") : answer.message;
    return <Banner icon="cloud-offline-outline" text={text} onPress={retry} />;
  }
  return (
    <RowGroup>
      {[...answer.items].reverse().map((entry, index) => (
        <ListRow
          key={index}
          title={entryText(entry, task, wording)}
          subtitle={`${entry.userName} · ${whenText(entry.at, wording.today, wording.timeZone)}`}
        />
      ))}
    </RowGroup>
  );
}

function entryText({ action, changes }: HistoryEntry, task: Task, wording: Wording): string {
  if (action === "created") return t("created");
  const lines = changes.flatMap(({ field, from, to }) => {
    if (!isTaskField(field)) return [];
    const text = (value: unknown): string => valueText(field, value, wording) || common("none");
    const change = field === "description" ? t("edited") : `${text(from)} → ${text(to)}`;
    return `${fieldLabel(field, task)}: ${change}`;
  });
  return lines.join("\n") || t("edited");
}
