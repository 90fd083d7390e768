import assert from "node:assert/strict";
import type { Call, Reply } from "./phone";

type Fields = Record<string, unknown>;

/** An edit that a phone told its user was saved. */
export interface Promised {
  editId: string;
  phone: string;
  userId: string;
  recordId: string;
  fields: Fields;
}

interface Expected {
  type: string;
  fields: Fields;
  stamps: Record<string, number>;
  createdAt: number;
  isDeleted: boolean;
  assignedById?: string;
}

const WRITE = /\/api\/([a-z-]+)(?:\/([\w-]+))?$/;
/** The server works these out or changes them by itself. */
const UNCHECKED = [
  "id",
  "updatedAt",
  "completedAt",
  "prospectCompanyId",
  "alongside",
  "review",
  "reason",
];
const DATES = ["start", "due"];

/**
 * What the server ought to hold, worked out from the requests that it accepted. It shares no code
 * with the server's merge: each edit counts once, and each field takes the latest stamp.
 */
export class Ledger {
  readonly records = new Map<string, Expected>();
  readonly promised: Promised[] = [];
  /** Ids of edits that the user was told had failed. */
  readonly disowned = new Set<string>();
  /** Ids of deletes that found nothing which their user could see, and of edits whose own key was lost. */
  readonly excused = new Set<string>();
  /** Accepted requests, by their edit's id. */
  readonly applied = new Map<string, { fields: Fields; userId?: string }>();
  /** Whose each token is, in the server's own words. Every sign-in asks. */
  private readonly owners = new Map<string | undefined, string>();

  constructor(private readonly types: readonly string[]) {}

  note({ method, url, headers, body }: Call, { status, text }: Reply, now: number): void {
    const [, type = "", pathId] = WRITE.exec(url) ?? [];
    if (type === "me" && status === 200)
      this.owners.set(headers.Authorization, JSON.parse(text).user.id);
    if (method === "GET" || !this.types.includes(type)) return;
    const editId = headers["Idempotency-Key"] ?? `direct ${this.applied.size}`;
    assert(!this.disowned.has(editId), "An edit that had failed was sent");
    assert(status < 500, `${method} ${url} answered ${status}`);
    if (method === "DELETE" && status === 404) this.excused.add(editId);
    if (status >= 300 || this.applied.has(editId)) return;

    const fields: Fields = body ? JSON.parse(body) : {};
    // The office's own admin signed in before the ledger was opened.
    const isDirectCreate = method === "POST" && !headers["Idempotency-Key"];
    const userId: string | undefined = isDirectCreate
      ? JSON.parse(text).creatorId
      : this.owners.get(headers.Authorization);
    this.applied.set(editId, { fields, userId });
    const stamp = Math.min(now, fields.updatedAt ? Date.parse(String(fields.updatedAt)) : now);
    const id = pathId ?? String(fields.id);
    if (method === "POST") {
      this.records.set(id, { type, fields: {}, stamps: {}, createdAt: stamp, isDeleted: false });
    }
    const record = this.records.get(id);
    assert(record, `${method} of ${id} was accepted before it was created`);
    assert(!record.isDeleted, `${method} of ${id} was accepted after it was deleted`);
    record.isDeleted = method === "DELETE";
    const before = { ...record.fields };
    for (const [field, value] of Object.entries(withDatesInOrder(record, fields, stamp))) {
      if (UNCHECKED.includes(field) || stamp < (record.stamps[field] ?? record.createdAt)) continue;
      record.fields[field] = value;
      record.stamps[field] = stamp;
    }
    if (type !== "tasks") return;
    if (method === "POST") record.fields.assigneeId ??= userId;
    const hasStatusWon = "status" in fields && record.stamps.status === stamp;
    followReview(record, before, userId, hasStatusWon ? fields : undefined);
  }

  /** A comment or checklist item goes with its task, and a need with its owner. */
  exists(id: unknown): boolean {
    const record = this.records.get(String(id));
    if (!record || record.isDeleted) return false;
    if (record.type === "needs") return this.exists(record.fields.ownerId);
    return record.fields.taskId === undefined || this.exists(record.fields.taskId);
  }
}

/** A new assignee starts afresh, and "done" from one who answers to a reviewer only hands in. */
function followReview(task: Expected, before: Fields, userId?: string, statusEdit?: Fields): void {
  const { fields } = task;
  if (fields.assigneeId !== before.assigneeId) {
    task.assignedById = userId;
    fields.review = null;
  } else if (statusEdit) {
    const answers =
      fields.needsReview && userId === fields.assigneeId && userId !== task.assignedById;
    const handsIn = answers && fields.status === "done" && before.status !== "done";
    Object.assign(
      fields,
      handsIn ? { status: "doing", review: "waiting" } : { review: statusEdit.review ?? null },
    );
  }
}

/** Where merging start and due apart would put them out of order, the later edit's pair stands. */
function withDatesInOrder(record: Expected, fields: Fields, stamp: number): Fields {
  const isLater = (field: string): boolean => (record.stamps[field] ?? record.createdAt) > stamp;
  const [start, due] = DATES.map((field) =>
    field in fields && !isLater(field) ? fields[field] : record.fields[field],
  );
  if (!start || !due || start <= due) return fields;
  const { start: _start, due: _due, ...others } = fields;
  return DATES.some(isLater) ? others : { ...(fields.alongside as Fields), ...fields };
}
