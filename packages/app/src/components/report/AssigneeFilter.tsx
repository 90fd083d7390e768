import { useValue } from "@legendapp/state/react";
import type { Company } from "@nhip/shared/api/accounts";
import { manages } from "@nhip/shared/records/viewer";
import { mostBehindFirst, type Workload, workloads } from "@nhip/shared/report/workload";
import { type ReactNode, useState } from "react";
import { companyRecords, memberRecords, useRecords } from "../../state/records";
import { useServerNow } from "../../state/serverClock";
import { useViewer } from "../../state/session";
import { workFilter$ } from "../../state/work/filter";
import { useNames } from "../../state/work/names";
import { useScope } from "../../state/work/scope";
import { t } from "../../strings/reportPanel";
import { formatCount } from "../../ui/format";
import { ListRow } from "../kit/ListRow";
import { PickerSheet } from "../kit/PickerSheet";
import { RowGroup } from "../kit/RowGroup";
import { PersonMark } from "./PersonMark";

const MAX_ROWS = 6;
const IDLE: Workload = { open: 0, overdue: 0 };

function describe({ open, overdue }: Workload): string {
  const openText = t("openCount", { open: formatCount(open) });
  return overdue
    ? `${openText} · ${t("overdueCount", { overdue: formatCount(overdue) })}`
    : openText;
}

export function AssigneeFilter({
  company,
  onPicked,
}: {
  company: Company;
  onPicked: () => void;
}): ReactNode {
  const projectId = useValue(workFilter$.projectId);
  const chosenId = useValue(workFilter$.assigneeId);
  const tasks = useRecords(companyRecords("tasks")).records;
  const members = useRecords(memberRecords).records;
  const viewer = useViewer(company.id);
  const { teamUserIds } = useScope(company.id);
  const { memberName } = useNames();
  const [picking, setPicking] = useState(false);

  const scope = { companyId: company.id, projectId, timeZone: company.timeZone };
  const loads = workloads(tasks, scope, useServerNow());
  const own = members.filter(({ companyId, inherited }) => companyId === company.id && !inherited);
  // People who have left stay listed for as long as they hold open work.
  const people = [...new Set([...loads.keys(), ...own.map(({ userId }) => userId)])]
    .filter((userId) => manages(viewer, userId) && (teamUserIds?.includes(userId) ?? true))
    .map((userId) => ({ userId, name: memberName(userId), ...(loads.get(userId) ?? IDLE) }))
    .sort(mostBehindFirst);
  const rows = people.filter(({ userId }, index) => index < MAX_ROWS || userId === chosenId);

  function choose(userId: string | null): void {
    workFilter$.assigneeId.set(userId);
    onPicked();
  }

  return (
    <>
      <RowGroup title={t("assignee")}>
        <ListRow title={t("everyone")} checked={chosenId === null} onPress={() => choose(null)} />
        {rows.map((person) => (
          <ListRow
            key={person.userId}
            leading={<PersonMark {...person} />}
            title={person.name}
            subtitle={describe(person)}
            checked={person.userId === chosenId}
            onPress={() => choose(person.userId)}
          />
        ))}
        {rows.length < people.length && (
          <ListRow icon="search-outline" title={t("morePeople")} onPress={() => setPicking(true)} />
        )}
      </RowGroup>
      <PickerSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t("assignee")}
        options={people.map((person) => ({
          value: person.userId,
          label: person.name,
          hint: describe(person),
        }))}
        chosen={[chosenId]}
        onPick={choose}
      />
    </>
  );
}
