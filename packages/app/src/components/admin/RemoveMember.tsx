import type { Company, Member } from "@nhip/shared/api/accounts";
import { countOf, type Report } from "@nhip/shared/api/report";
import { queryString } from "@nhip/shared/api/taskQuery";
import { CALENDAR_KINDS } from "@nhip/shared/records/task";
import { isHead, isLeader } from "@nhip/shared/records/viewer";
import { type ReactNode, useState } from "react";
import { goBack } from "../../services/navigation";
import { confirm } from "../../state/confirm";
import { memberRecords, useRecords } from "../../state/records";
import { api, syncNow } from "../../state/session";
import { useMembers } from "../../state/work/choices";
import { useMemberChoice } from "../../state/work/memberChoices";
import { t } from "../../strings/admin";
import { t as moveIn } from "../../strings/moveIn";
import { joinFacts } from "../../ui/joinFacts";
import { Button } from "../kit/Button";
import { PickerSheet } from "../kit/PickerSheet";
import { rankText } from "./RoleChoice";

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
  const colleagues = useMembers(company.id).filter(({ id }) => id !== member.id);
  const choiceOf = useMemberChoice(company.id);
  const inParent = useRecords(memberRecords).records.find(
    ({ userId, companyId }) => userId === member.userId && companyId === company.parentGroupId,
  );
  const keepsAccess = inParent?.joined && isLeader(inParent) && !isHead(inParent);
  const [title, message, confirmLabel] = member.joined
    ? (["removeTitle", "removeMessage", "removeConfirm"] as const)
    : (["withdrawTitle", "withdrawMessage", "withdraw"] as const);

  async function remove(successorId: string | null): Promise<void> {
    const successor = colleagues.find(({ userId }) => userId === successorId);
    const confirmed = await confirm({
      title: t(title, { name: choiceOf(member.userId).label }),
      message: [
        keepsAccess
          ? moveIn("keepsAccess", { company: company.name })
          : t(message, { company: company.name }),
        ...(successor ? [t("handOver", { name: successor.name })] : []),
      ].join(" "),
      confirmLabel: t(confirmLabel),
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
      <Button
        look="danger"
        icon="person-remove-outline"
        label={member.joined ? t("remove") : moveIn("withdrawInvitation")}
        onPress={start}
      />
      <PickerSheet
        open={openTasks > 0}
        onClose={() => setOpenTasks(0)}
        title={t("whoTakesOver", { count: openTasks })}
        options={[
          { value: null, label: t("leaveTasks"), hint: t("leaveTasksHint") },
          ...colleagues.map((colleague) => {
            const choice = choiceOf(colleague.userId);
            return {
              ...choice,
              hint: joinFacts(
                rankText(colleague),
                colleague.inherited && t("parentCompany"),
                choice.hint,
              ),
            };
          }),
        ]}
        chosen={[]}
        onPick={remove}
      />
    </>
  );
}
