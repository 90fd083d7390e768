import type { SyncType } from "@nhip/shared/api/sync";
import type { Locale } from "@nhip/shared/locale";
import type { CalendarKind, TaskStatus } from "@nhip/shared/records/task";
import type { ManagerScope, Role } from "@nhip/shared/records/viewer";

/** Instants are epoch milliseconds, days are epoch days, and flags are 0 or 1. */
export interface Tables {
  format: { version: number };
  meta: Meta;
  users: UserRow;
  avatars: { id: string; jpeg: string };
  sessions: { tokenHash: string; userId: string; usedAt: number; device: string | null };
  /** Sign-ins that were ended. They are kept for good, since a lost phone may connect at any time. */
  revocations: { tokenHash: string };
  /** See `reports/savedFacts.ts`. */
  facts: { copy: string; part: number; companyId: string; bytes: Uint8Array };
  attempts: { key: string; count: number; expiresAt: number };
  companies: {
    id: string;
    name: string;
    parentGroupId: string | null;
    timeZone: string;
    n: number;
    /** After a change of time zone: the tasks with a greater `n` may have the old zone's columns. */
    staleAfter: number | null;
    /** The top company's counts for the whole server. */
    bansHouseholds?: number;
  };
  memberships: MembershipRow;
  codes: CodeRow;
  records: RecordRow & TaskColumns;
  /** Who, besides managers, reads a private record. `lostAt` is the change that ended it. See `records/readers.ts`. */
  readers: { userId: string; n: number; lostAt: number | null; isPast: 1 | null };
  /** The tasks that wait for the search index. */
  unindexed: { n: number };
  history: {
    n: number;
    seq: number;
    userId: string;
    at: string;
    changes: string;
    reason: string | null;
  };
  receipts: { userId: string; key: string; fingerprint: string; ids: string; at: number };
  /** Without an attachment a file is still arriving, or unwanted, and is deleted once it expires. */
  files: {
    id: string;
    attachmentId: string | null;
    commentId: string | null;
    size: number;
    expiresAt: number;
  };
  chunks: { fileId: string; position: number; bytes: Uint8Array };
  /** `calendar` is a `SealedCalendar` as JSON, or empty. `revision` counts changes of seats too. */
  households: { id: string; revision: number; keyNumber: number; calendar: Uint8Array };
  seats: { id: string; householdId: string; userId: string; position: number };
  household_codes: {
    id: string;
    codeHash: string;
    householdId: string;
    issuerId: string;
    expiresAt: number;
  };
  /** An empty locale serves every language. */
  guides: { screenCode: string; locale: string; bodyMarkdown: string; updatedAt: string };
}

/** One row, which every write locks. That is what numbers changes in commit order. */
export interface Meta {
  /** The latest change number. */
  seq: number;
  /** Renewed by a restore. */
  epoch: string;
  /** Renewed when a user, company or membership changes, or a sign-in ends. */
  accountsVersion: string;
  setupCode: string;
  /** Stands for the records' schemas in the release that last opened the database. */
  schemas: string | null;
  /** Records with a lower `n` may lack newer fields: see `outdated.ts`. */
  outdatedBelow: number | null;
  /** When the backup that was last restored had been made. */
  restoredFrom: number | null;
}

export interface UserRow {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
  locale: Locale;
  avatarId: string | null;
  /** Null until an invitation is accepted, and once the account is deleted. */
  passwordHash: string | null;
  /** Counts the changes of password, by which a restore tells the later one. */
  passwordVersion: number;
  rightsVersion: number;
}

export interface MembershipRow {
  id: string;
  companyId: string;
  userId: string;
  /** Null for someone who has left, has not joined, or whose role comes from the parent company. */
  role: Role | null;
  teamId: string | null;
  scope: ManagerScope;
  hasLeft: number;
  /** Whether they have ever held a role here. */
  hasJoined: number;
  /** What an open invitation offers, and to whom: see `accounts/invitees.ts`. */
  invitedRole: Role | null;
  invitedName: string | null;
  invitedEmail: string | null;
  invitedPhone: string | null;
  /** The directory entry that the invitation made. */
  directoryId: string | null;
}

export interface CodeRow {
  id: string;
  codeHash: string;
  /** Null for the command line. */
  issuerId: string | null;
  expiresAt: number;
  /** Set if the link sets a password. */
  userId: string | null;
  /** Both are set if it accepts an invitation. */
  inviteeId: string | null;
  companyId: string | null;
  /** Only format 1's invitations have the rest. */
  name: string | null;
  email: string | null;
  phone: string | null;
  role: Role | null;
  teamId: string | null;
}

export interface RecordRow {
  /** The number of the change that created the record. */
  n: number;
  id: string;
  type: SyncType;
  companyId: string | null;
  /** The pull that carries it: a company's id, `GROUP_FEED`, or a notice's recipient. */
  feed: string;
  /** The number of its latest change. */
  seq: number;
  parentN: number | null;
  /** The record whose `readers` apply: itself or its task. Null if every member reads it. */
  accessN: number | null;
  /** Set only if no first pull needs the record: see `past.ts`. */
  isPast: 1 | null;
  stamps: string | null;
  /** The record as the API gives it. Null is a tombstone. */
  json: string | null;
}

export const GROUP_FEED = "group";

/** What queries need of a task and the clock cannot change. Null in other records. */
export interface TaskColumns {
  projectId: string | null;
  assigneeId: string | null;
  taskType: string | null;
  kind: CalendarKind | null;
  status: TaskStatus | null;
  reportDay: number | null;
  doneDay: number | null;
  doneLate: number | null;
  /** Null unless the task is open. */
  overdueFrom: number | null;
  /** The end of the due date. Undated tasks follow all others, in the order of their day. */
  dueOrder: number | null;
  closedAt: number | null;
  firstDay: number | null;
  finalDay: number | null;
}
