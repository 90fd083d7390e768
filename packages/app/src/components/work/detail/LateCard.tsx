import type { Task } from "@nhip/shared/records/task";
import { fold } from "@nhip/shared/text";
import { dayIn } from "@nhip/shared/work/when";
import type { ReactNode } from "react";
import { startCall } from "../../../services/links";
import { shareText } from "../../../services/shareText";
import { showToast } from "../../../services/toast";
import { companyRecords } from "../../../state/records";
import { serverUrl } from "../../../state/session";
import { nudge } from "../../../state/work/actions";
import { useMembers } from "../../../state/work/choices";
import { useNames } from "../../../state/work/names";
import { useCompanyDay } from "../../../state/work/time";
import { t } from "../../../strings/workReview";
import { formatDay } from "../../../ui/format";
import { givenName } from "../../kit/Avatar";
import { Chip } from "../../kit/Chip";
import { StateCard } from "./StateCard";

/** A member's login is private, so the number is the directory's. Namesakes give none. */
async function phoneOf(name: string, companyId: string): Promise<string | null | undefined> {
  const entries = await companyRecords("directory-entries").load();
  const named = entries.filter(
    (entry) => entry.companyId === companyId && fold(entry.name) === fold(name),
  );
  return named.length === 1 ? named[0]?.phone : undefined;
}

/** The ways to chase a colleague's overdue task. */
export function LateCard({ task }: { task: Task }): ReactNode {
  const name = useNames().memberName(task.assigneeId);
  const assignee = useMembers(task.companyId).find(({ userId }) => userId === task.assigneeId);
  const { today, timeZone } = useCompanyDay(task.companyId);

  async function remind(): Promise<void> {
    await nudge(task.id);
    showToast(t("reminded", { name }));
  }

  async function call(): Promise<void> {
    const phone = await phoneOf(name, task.companyId);
    if (phone) await startCall(phone);
    else showToast(t("noPhone", { name }));
  }

  function message(): Promise<void> {
    const due = formatDay(dayIn(task.due ?? today, timeZone));
    const url = serverUrl(`/work/${task.id}`);
    return shareText(t("lateMessage", { name: givenName(name), title: task.title, due, url }));
  }

  return (
    <StateCard icon="alert-circle-outline" tone="danger" title={t("lateWith", { name })}>
      {assignee?.joined && (
        <Chip icon="notifications-outline" label={t("remind")} onPress={remind} />
      )}
      <Chip icon="call-outline" label={t("call")} onPress={call} />
      <Chip icon="chatbubble-outline" label={t("message")} onPress={message} />
    </StateCard>
  );
}
