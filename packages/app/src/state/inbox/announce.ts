import type { Notice } from "@nhip/shared/inbox/notices";
import { notifier } from "../../services/reminders/notifier";
import { t } from "../../strings/inbox";
import { companyRecords, memberRecords } from "../records";

/** A pasted list of thirty tasks should not ring thirty times. */
const MAX_AT_ONCE = 5;

export async function announce(notices: readonly Notice[]): Promise<void> {
  if (notices.length === 0 || (await notifier.permission()) !== "granted") return;
  if (notices.length > MAX_AT_ONCE) {
    const body = t("manyNew", { count: notices.length });
    return notifier.show({ id: "inbox", title: t("inbox"), body, href: "/inbox" });
  }
  const members = await memberRecords.load();
  for (const { id, kind, taskId, actorId } of notices) {
    const task = await companyRecords("tasks").find(taskId);
    if (!task) continue;
    const name = members.find(({ userId }) => userId === actorId)?.name ?? t("colleague");
    const comment = kind === "comment" ? await companyRecords("comments").find(id) : undefined;
    const body = comment ? `${task.title}\n${comment.text.slice(0, 300)}` : task.title;
    await notifier.show({
      id: `inbox/${id}`,
      title: t(kind, { name }),
      body,
      href: `/work/${taskId}`,
    });
  }
}
