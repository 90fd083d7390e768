import type { Company, Member } from "@nhip/shared/api/accounts";
import { countOf, type Report } from "@nhip/shared/api/report";
import { queryString } from "@nhip/shared/api/taskQuery";
import { CALENDAR_KINDS } from "@nhip/shared/records/task";
import { type ReactNode, useState } from "react";
import { goBack } from "../../services/navigation";
import { useOwnMembers } from "../../state/admin/company";
import { confirm } from "../../state/confirm";
import { api, syncNow } from "../../state/session";
import { t } from "../../strings/admin";
import { Button } from "../kit/Button";
import { PickerSheet } from "../kit/PickerSheet";

async function countOpenTasks({ companyId, userId }: Member): Promise<number> {
  await syncNow();
  const query = queryString({ companyId: [companyId], kinds: CALENDAR_KINDS });
  const { byPerson } = await api().get<Report>(`/reports/progress?${query}`);
  const row = byPerson.find(({ assigneeId }) => assigneeId === userId);
  return row ? countOf(row, "open") : 0;
}

/** Offers to hand over the member's open tasks, then asks once. */
export function RemoveMember({ member, company }: { member: Member; company: Company }): ReactNode {
  const [openTasks, setOpenTasks] = useState(0);
  const colleagues = useOwnMembers(company.id).filter(({ id }) => id !== member.id);

  async function remove(successorId: string | null): Promise<void> {
    const successor = colleagues.find(({ userId }) => userId === successorId);
    const confirmed = await confirm({
      title: t("removeTitle", { name: member.name }),
      message: [
        t("removeMessage", { company: company.name }),
        ...(successor ? [t("handOver", { name: successor.name })] : []),
      ].join(" "),
      confirmLabel: t("removeConfirm"),
      destructive: true,
    });
    if (!confirmed) return;
    await api().delete(`/members/${member.id}`, { params: { reassignTo: successorId } });
    goBack();
    await syncNow();
  }

  async function start(): Promise<void> {
    const count = await countOpenTasks(member);
    if (count > 0) setOpenTasks(count);
    else await remove(null);
  }

  return (
    <>
      <Button look="danger" icon="person-remove-outline" label={t("remove")} onPress={start} />
      <PickerSheet
        open={openTasks > 0}
        onClose={() => setOpenTasks(0)}
        title={t("whoTakesOver", { count: openTasks })}
        options={[
          { value: null, label: t("leaveTasks"), hint: t("leaveTasksHint") },
          ...colleagues.map(({ userId, name, role }) => ({
            value: userId,
            label: name,
            hint: t(role),
          })),
        ]}
        chosen={[]}
        onPick={remove}
      />
    </>
  );
}
