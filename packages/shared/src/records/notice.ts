import { z } from "zod";
import { id, instant } from "../fields";
import { defineResource, type TypesOf } from "./define";

export const NOTICE_KINDS = [
  "assigned",
  "added",
  "commented",
  "submitted",
  "accepted",
  "returned",
  "completed",
  "reopened",
  "cancelled",
  "rescheduled",
  "relocated",
  "skipped",
  "ended",
  "blocked",
  "unblocked",
  "time_requested",
  "time_refused",
  "nudged",
  "reassigned",
  "removed",
  "deleted",
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** These may take the task out of the recipient's sight, so their notice names it by itself. */
export function isParting(kind: NoticeKind): boolean {
  return kind === "reassigned" || kind === "removed" || kind === "deleted";
}

/** How long the server and the phones keep a notice. */
export const NOTICE_DAYS = 60;

/**
 * Tells one user what a colleague did to a task. Only the server makes one. It holds no text but
 * `titles`, so it can show nothing that the user was never to see.
 */
export const notices = defineResource({
  fields: { read: z.boolean(), commentId: id.nullable() },
  fixed: ["commentId"],
  derived: {
    kind: z.enum(NOTICE_KINDS),
    toId: id,
    byId: id,
    at: instant,
    taskId: id,
    /** A bulk change is one notice: how many tasks it told of, and the first 100 of them. */
    count: z.int(),
    taskIds: z.array(id),
    /** For a parting kind: the title that each task had while the user could still read it. */
    titles: z.record(z.string(), z.string()).default({}),
  },
  references: { commentId: "comments" },
  parent: "commentId",
  orphan: "delete",
  rights: {
    read: "recipient",
    write: (viewer, notice) => notice.toId === viewer.userId,
    create: () => false,
    delete: () => false,
  },
});

export type Notice = TypesOf<typeof notices>["record"];
