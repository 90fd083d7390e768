import type { HistoryEntry } from "@nhip/shared/api/history";
import type { Task } from "@nhip/shared/records/task";
import { type ReactNode, useState } from "react";
import { useServerData } from "../../../hooks/useServerData";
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
import { ServerFailure } from "../../records/ServerFailure";
import { fieldLabel } from "../fieldLabel";
import { whenText } from "../whenText";
import { isTaskField, valueText, type Wording } from "./valueText";

/** Who changed what and when. Only the server knows, so it is asked for when opened. */
export function History({ task }: { task: Task }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Column>
      <GroupHeader title={t("history")} open={open} onToggle={() => setOpen(!open)} />
      {open && task.revision === 0 && <Banner text={t("historyUnsent")} />}
      {open && task.revision > 0 && <Entries key={task.revision} task={task} />}
    </Column>
  );
}

function Entries({ task }: { task: Task }): ReactNode {
  const wording = { ...useNames(), ...useCompanyDay(task.companyId) };
  const { data, error, reload } = useServerData<{ items: HistoryEntry[] }>(
    `/tasks/${task.id}/history`,
  );
  if (!data) return error ? <ServerFailure error={error} retry={reload} /> : <Skeleton cards={1} />;
  return (
    <RowGroup>
      {[...data.items].reverse().map((entry, index) => (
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
    if (field === "repeat" && text(from) === text(to)) return [];
    const change = field === "description" ? t("edited") : `${text(from)} → ${text(to)}`;
    return `${fieldLabel(field, task)}: ${change}`;
  });
  return lines.join("\n") || t("edited");
}
