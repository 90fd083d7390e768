import { EMPTY_INBOX, type Inbox, type InboxItem } from "@nhip/shared/inbox/inbox";
import { createQueue } from "@nhip/sync/queue";
import { useEffect } from "react";
import { showError } from "../../services/toast";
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
  const isDue = (item: InboxItem): boolean => !item.read && (!taskId || item.taskId === taskId);
  return changeInbox((inbox) =>
    inbox.items.some(isDue)
      ? {
          ...inbox,
          items: inbox.items.map((item) => (isDue(item) ? { ...item, read: true } : item)),
        }
      : inbox,
  );
}

/** Opening a task reads its notices, by whichever way the user came. */
export function useMarkRead(taskId: string): void {
  useEffect(() => {
    markRead(taskId).catch(showError);
  }, [taskId]);
}
