import type { HistoryEntry } from "../api/history";
import type { Attachment } from "../records/attachment";
import type { RecordOf } from "../records/resources";

interface Happening {
  key: string;
  userId: string;
  at: string;
}

/** A comment with its files, or files that one person sent together with no words. */
export interface Message extends Happening {
  kind: "message";
  comment?: RecordOf<"comments">;
  files: Attachment[];
}

export type TimelineEntry =
  | Message
  | (Happening & { kind: "change"; change: HistoryEntry })
  | (Happening & { kind: "tick"; step: string });

export interface TaskParts {
  comments: readonly RecordOf<"comments">[];
  files: readonly Attachment[];
  steps: readonly RecordOf<"checklist-items">[];
  history: readonly HistoryEntry[];
}

const TOGETHER_MS = 60_000;

function made({ id, creatorId, createdAt }: Attachment | RecordOf<"comments">): Happening {
  return { key: id, userId: creatorId, at: createdAt };
}

/** All that happened to a task, oldest first. */
export function timelineOf({ comments, files, steps, history }: TaskParts): TimelineEntry[] {
  const messages = new Map<string | null, Message>(
    comments.map((comment) => [
      comment.id,
      { kind: "message", ...made(comment), comment, files: [] },
    ]),
  );
  const entries: TimelineEntry[] = [
    ...history.map((change, index) => ({
      kind: "change" as const,
      key: `change ${index}`,
      userId: change.userId,
      at: change.at,
      change,
    })),
    ...steps.flatMap(({ id, text, done, doneById, doneAt }) =>
      done && doneById && doneAt
        ? { kind: "tick" as const, key: id, userId: doneById, at: doneAt, step: text }
        : [],
    ),
    ...messages.values(),
  ];
  const inOrder = [...files].sort(
    (a, b) => compare(a.createdAt, b.createdAt) || compare(a.name, b.name),
  );
  for (const file of inOrder) {
    const message = messages.get(file.commentId);
    if (message) message.files.push(file);
    else entries.push({ kind: "message", ...made(file), files: [file] });
  }
  // Stamps are all written in UTC, so they sort as text.
  return withFilesJoined(entries.sort((a, b) => compare(a.at, b.at)));
}

function withFilesJoined(entries: TimelineEntry[]): TimelineEntry[] {
  const joined: TimelineEntry[] = [];
  for (const entry of entries) {
    const last = joined.at(-1);
    const isSameSending =
      isFilesAlone(entry) &&
      isFilesAlone(last) &&
      last.userId === entry.userId &&
      Date.parse(entry.at) - Date.parse(last.files.at(-1)!.createdAt) < TOGETHER_MS;
    if (isSameSending) last.files.push(...entry.files);
    else joined.push(entry);
  }
  return joined;
}

function isFilesAlone(entry: TimelineEntry | undefined): entry is Message {
  return entry?.kind === "message" && !entry.comment;
}

function compare(one: string, other: string): number {
  return one < other ? -1 : one > other ? 1 : 0;
}
