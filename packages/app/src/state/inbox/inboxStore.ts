import { EMPTY_INBOX, type Inbox } from "@nhip/shared/inbox/inbox";
import { createQueue } from "@nhip/sync/queue";
import { localValue } from "../records";
import { currentMe } from "../session";

export const storedInbox = localValue<Inbox>("inbox.v1", EMPTY_INBOX);

const inTurn = createQueue();

/** Changes run one at a time, and one that outlasts its user's sign-in is dropped. */
export function changeInbox(change: (inbox: Inbox) => Inbox | Promise<Inbox>): Promise<void> {
  const userId = currentMe().user.id;
  return inTurn(async () => {
    const before = await storedInbox.read();
    const after = await change(before);
    if (after !== before && userId && userId === currentMe().user.id) await storedInbox.set(after);
  });
}

/** Without a task, marks everything. */
export function markRead(taskId?: string): Promise<void> {
  return changeInbox((inbox) => ({
    ...inbox,
    items: inbox.items.map((item) =>
      item.read || (taskId && item.taskId !== taskId) ? item : { ...item, read: true },
    ),
  }));
}
