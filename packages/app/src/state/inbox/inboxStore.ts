import { type DeviceEntry, inboxOf, type InboxItem } from "@nhip/shared/inbox/inbox";
import { createQueue } from "@nhip/shared/queue";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import type { Loading } from "../../hooks/useRecords";
import { isInFront, onReturnToApp } from "../../services/network";
import { showError } from "../../services/toast";
import { combinedLoading, companyRecords, localValue, useLocalValue, useRecords } from "../records";

const notices = companyRecords("notices");
const deviceInbox = localValue<{ items: DeviceEntry[] }>("inbox.v1", { items: [] });

export function useInbox(): Loading & { items: InboxItem[] } {
  const told = useRecords(notices);
  const tasks = useRecords(companyRecords("tasks"));
  const entries = useLocalValue(deviceInbox).value.items;
  const held = new Set(tasks.records.map(({ id }) => id));
  return {
    ...combinedLoading([told, tasks]),
    items: inboxOf(told.records, entries, (id) => held.has(id)),
  };
}

type Test = (item: Pick<InboxItem, "id" | "taskId"> & { count?: number }) => boolean;

const inTurn = createQueue();

/** Without a test, marks everything. */
export function markRead(isSeen: Test = () => true): Promise<void> {
  return inTurn(() => saveAsRead(isSeen));
}

async function saveAsRead(isSeen: Test): Promise<void> {
  for (const notice of await notices.load()) {
    if (!notice.read && isSeen(notice)) await notices.update(notice.id, { read: true });
  }
  const { items } = await deviceInbox.read();
  if (items.every((entry) => entry.read || !isSeen(entry))) return;
  await deviceInbox.set({
    items: items.map((entry) => ({ ...entry, read: entry.read || isSeen(entry) })),
  });
}

let openTaskId: string | undefined;

/** Whether the user is looking at all that the notice is about. */
export function isOnScreen({ taskId, count = 1 }: { taskId: string; count?: number }): boolean {
  return taskId === openTaskId && count === 1 && isInFront();
}

/** An open task reads its notices, those that arrive meanwhile too. */
export function useMarkRead(taskId: string): void {
  const isFocused = useIsFocused();
  const { records } = useRecords(notices);
  const unread = records.filter((notice) => !notice.read && notice.taskId === taskId).length;
  useEffect(() => {
    if (!isFocused) return;
    openTaskId = taskId;
    const mark = (): void => void markRead(isOnScreen).catch(showError);
    mark();
    const stop = onReturnToApp(mark);
    return () => {
      stop();
      if (openTaskId === taskId) openTaskId = undefined;
    };
  }, [taskId, isFocused, unread]);
}
