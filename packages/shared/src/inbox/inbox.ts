import { DAY_MS } from "../days";
import { isParting, type Notice, NOTICE_DAYS } from "../records/notice";

export type InboxItem = Pick<
  Notice,
  "id" | "kind" | "taskId" | "taskIds" | "titles" | "count" | "commentId" | "byId" | "at" | "read"
>;

/** An entry that the first release made on the device. A comment's has the comment's id. */
export interface DeviceEntry {
  id: string;
  kind: "assigned" | "invited" | "comment";
  taskId: string;
  actorId: string;
  at: number;
  read: boolean;
}

const KINDS = { assigned: "assigned", invited: "added", comment: "commented" } as const;

function itemOf({ id, kind, taskId, actorId, at, read }: DeviceEntry): InboxItem {
  const about = { taskId, taskIds: [taskId], titles: {}, count: 1 };
  const commentId = kind === "comment" ? id : null;
  return {
    ...about,
    commentId,
    id,
    kind: KINDS[kind],
    byId: actorId,
    at: new Date(at).toISOString(),
    read,
  };
}

export function isExpired({ at }: Pick<Notice, "at">, now: number): boolean {
  return Date.parse(at) < now - NOTICE_DAYS * DAY_MS;
}

/** Newest first, and only about tasks that the user still holds, or has just lost. */
export function inboxOf(
  notices: readonly Notice[],
  entries: readonly DeviceEntry[],
  isHeld: (taskId: string) => boolean,
): InboxItem[] {
  // An old app on a new server made its own entry beside the server's notice.
  const isToldAgain = (item: InboxItem): boolean =>
    notices.some(
      ({ kind, taskIds, commentId }) =>
        kind === item.kind && commentId === item.commentId && taskIds.includes(item.taskId),
    );
  return [...notices, ...entries.map(itemOf).filter((item) => !isToldAgain(item))]
    .filter(({ kind, taskIds }) => isParting(kind) || taskIds.some(isHeld))
    .sort((a, b) => (a.at === b.at ? (a.id < b.id ? 1 : -1) : a.at < b.at ? 1 : -1));
}
