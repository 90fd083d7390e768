import type { Notice } from "@nhip/shared/records/notice";
import { notifier } from "../../services/reminders/notifier";
import { showError } from "../../services/toast";
import { t } from "../../strings/inbox";
import { companyRecords, memberRecords } from "../records";
import { currentMe, onPulled } from "../session";
import { syncStatus$ } from "../sync";
import { timeZoneOf } from "../work/time";
import { isOnScreen } from "./inboxStore";
import { headlineOf, noteOf } from "./wording";

/** A morning's news should not ring thirty times. */
const MAX_AT_ONCE = 5;

const arrived = new Set<string>();
let announcing = Promise.resolve();

async function show(notice: Notice): Promise<void> {
  const { id, taskId, commentId, byId, count, titles } = notice;
  const task = await companyRecords("tasks").find(taskId);
  const title = task?.title ?? titles[taskId];
  if (!title) return;
  const members = await memberRecords.load();
  const name = members.find(({ userId }) => userId === byId)?.name ?? t("colleague");
  const comment = commentId ? await companyRecords("comments").find(commentId) : undefined;
  const note =
    comment?.text ?? noteOf(notice, task, timeZoneOf(currentMe().companies, notice.companyId));
  await notifier.show({
    id: `inbox/${id}`,
    title: headlineOf(notice, name),
    body: note ? `${title}\n${note.slice(0, 300)}` : title,
    href: count > 1 || !task ? "/inbox" : `/work/${taskId}`,
  });
}

async function announce(ids: string[]): Promise<void> {
  if (ids.length === 0 || (await notifier.permission()) !== "granted") return;
  const found = await Promise.all(ids.map((id) => companyRecords("notices").find(id)));
  const news = found.filter(
    (notice): notice is Notice => notice?.read === false && !isOnScreen(notice),
  );
  if (news.length > MAX_AT_ONCE) {
    const body = t("manyNew", { count: news.length });
    return notifier.show({ id: "inbox", title: t("inbox"), body, href: "/inbox" });
  }
  for (const notice of news) await show(notice);
}

/** Resolves once all that has arrived has been shown. */
export function announceArrived(): Promise<void> {
  const ids = [...arrived];
  arrived.clear();
  announcing = announcing.then(() => announce(ids)).catch(showError);
  return announcing;
}

/** A first pull or a reload is no news. The rest waits for the sync's end, when its tasks are here. */
export function announceNotices(): void {
  onPulled(({ changes, isFull }) => {
    for (const { type, id, record } of changes) {
      if (!isFull && type === "notices" && record?.read === false) arrived.add(id);
    }
  });
  syncStatus$.isSyncing.onChange(({ value }) => value || announceArrived());
}
