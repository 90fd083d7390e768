import type { Change } from "@nhip/shared/api/sync";
import { type Inbox, unheard, withNotices } from "@nhip/shared/inbox/inbox";
import {
  commentNotice,
  isInvolved,
  isWorthTelling,
  type Notice,
  taskNotice,
} from "@nhip/shared/inbox/notices";
import type { Pulled } from "@nhip/sync/company/pull";
import { showError } from "../../services/toast";
import { companyRecords } from "../records";
import { currentMe, onPulled, session$ } from "../session";
import { announce } from "./announce";
import { changeInbox } from "./inboxStore";

const tasks = companyRecords("tasks");
const comments = companyRecords("comments");

function noticesIn(changes: readonly Change[], userId: string): Notice[] {
  return changes.flatMap(({ type, record }) => {
    if (!record) return [];
    if (type === "tasks") return taskNotice(record, userId) ?? [];
    return type === "comments" && record.creatorId !== userId ? commentNotice(record) : [];
  });
}

async function filterBy<T>(items: readonly T[], test: (item: T) => Promise<boolean>): Promise<T[]> {
  const passed = await Promise.all(items.map(test));
  return items.filter((_, index) => passed[index]);
}

/** A manager's phone gets every comment, but they are told only of work that they have a part in. */
async function concernsUser(notice: Notice, userId: string): Promise<boolean> {
  const task = await tasks.find(notice.taskId);
  if (!task || !isWorthTelling(notice, task, userId)) return false;
  if (isInvolved(task, userId)) return true;
  return (await comments.load()).some((one) => one.taskId === task.id && one.creatorId === userId);
}

async function stillHolds({ id, kind, taskId }: Notice, userId: string): Promise<boolean> {
  const task = await tasks.find(taskId);
  if (!task) return false;
  return kind === "comment"
    ? Boolean(await comments.find(id))
    : taskNotice(task, userId)?.id === id;
}

async function withoutLost(inbox: Inbox, userId: string): Promise<Inbox> {
  const items = await filterBy(inbox.items, (item) => stillHolds(item, userId));
  return items.length === inbox.items.length ? inbox : { ...inbox, items };
}

async function receive({ changes, isFull }: Pulled): Promise<void> {
  const userId = currentMe().user.id;
  let told: Notice[] = [];
  await changeInbox(async (inbox) => {
    const fresh = unheard(inbox, noticesIn(changes, userId));
    if (!isFull) told = await filterBy(fresh, (notice) => concernsUser(notice, userId));
    return withoutLost(fresh.length > 0 ? withNotices(inbox, fresh, told) : inbox, userId);
  });
  await announce(told);
}

/** Start it before the first pull, which it must see in order to know what is old. */
export function startInbox(): () => void {
  const stops = [
    onPulled((page) => void receive(page).catch(showError)),
    // Leaving a company drops its records without a pull.
    session$.me.onChange(({ value: me }) => {
      if (me) changeInbox((inbox) => withoutLost(inbox, me.user.id)).catch(showError);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
