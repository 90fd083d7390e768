import type { Notice } from "./notices";

export const MAX_NOTICES = 100;
export const MAX_HEARD = 500;

export type InboxItem = Notice & { read: boolean };

export interface Inbox {
  /** The last to arrive is first. */
  items: InboxItem[];
  /** The latest notices, told or not, by id. A record arrives again with each change to it. */
  heard: [id: string, at: number][];
  /** Whatever is no later than this has been heard and forgotten. */
  heardUntil: number;
}

export const EMPTY_INBOX: Inbox = { items: [], heard: [], heardUntil: 0 };

export function unheard(inbox: Inbox, notices: readonly Notice[]): Notice[] {
  const ids = new Set(inbox.heard.map(([id]) => id));
  return notices.filter(({ id, at }) => at > inbox.heardUntil && !ids.has(id));
}

/** Remembers all of `fresh`, and lists those of them in `told`. */
export function withNotices(
  inbox: Inbox,
  fresh: readonly Notice[],
  told: readonly Notice[],
): Inbox {
  const heard = [...inbox.heard, ...fresh.map(({ id, at }): [string, number] => [id, at])].sort(
    (a, b) => b[1] - a[1],
  );
  const added = told.map((notice) => ({ ...notice, read: false })).sort((a, b) => b.at - a.at);
  return {
    items: [...added, ...inbox.items].slice(0, MAX_NOTICES),
    heard: heard.slice(0, MAX_HEARD),
    heardUntil: heard[MAX_HEARD]?.[1] ?? inbox.heardUntil,
  };
}
