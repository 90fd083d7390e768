import type { Member } from "@nhip/shared/api/accounts";
import { LIMITS } from "@nhip/shared/api/limits";
import { peopleOn } from "@nhip/shared/inbox/audience";
import { findMentions } from "@nhip/shared/reading/namesInText";
import type { Edit } from "@nhip/shared/records/define";
import type { RecordOf } from "@nhip/shared/records/resources";
import { mayEditTask, type Task } from "@nhip/shared/records/task";
import { viewerOf } from "@nhip/shared/records/viewer";
import { countedStatus } from "@nhip/shared/work/held";
import { isOpen } from "@nhip/shared/work/rules";
import { dayIn } from "@nhip/shared/work/when";
import { sql } from "kysely";
import { timeZoneOf } from "../accounts/caller";
import type { Session } from "../db/driver";
import { recordsBy } from "../db/plans";
import { type Placeholders, statement } from "../db/statement";
import type { Writing } from "../records/access";
import { patchRecord } from "../records/edit";
import { readersOf } from "../records/readers";
import { type Entry, findEntry } from "../records/rows";
import { tell } from "./send";

type Comment = RecordOf<"comments"> & { mentionIds?: string[] };

const commentersOf = statement((db, p: Placeholders<{ n: number }>, dialect) => {
  const json = sql.raw(dialect === "sqlite" ? "records.json" : "cast(records.json as json)");
  return db
    .selectFrom(recordsBy({ index: "records_children" }, dialect))
    .select(sql<string>`${json} ->> 'creatorId'`.as("userId"))
    .distinct()
    .where("parentN", "=", p.n)
    .where("type", "=", "comments");
});

const membersOf = statement((db, p: Placeholders<{ companyId: string }>) =>
  db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "userId")
    .select(["userId", "name"])
    .where("companyId", "=", p.companyId)
    .where("hasLeft", "=", 0)
    .$castTo<Pick<Member, "userId" | "name">>(),
);

/** Those picked in the composer, and each typed @name that fits exactly one colleague. */
async function namedIn(session: Session, comment: Comment): Promise<string[]> {
  if (!comment.text.includes("@")) return [];
  const members = await membersOf(session, comment);
  const typed = findMentions(comment.text, members).filter(({ people }) => people.length === 1);
  const picked = members
    .map(({ userId }) => userId)
    .filter((id) => comment.mentionIds?.includes(id));
  return [...picked, ...typed.flatMap(({ people }) => people.map(({ userId }) => userId))];
}

/** Whoever is on the task, or has commented on it. */
async function followersOf(session: Session, { row, record }: Entry): Promise<string[]> {
  const commenters = await commentersOf(session, row);
  return [...peopleOn(record as Task), ...commenters.map(({ userId }) => userId)];
}

function commented(userIds: string[]): Map<string, "commented"> {
  return new Map(userIds.map((userId) => [userId, "commented"]));
}

/** For a file that came without a comment. Those of one `bulkId` are told once. */
export async function tellOfActivity(
  writing: Writing,
  task: Entry,
  edit: Pick<Edit, "bulkId">,
): Promise<void> {
  await tell(writing, task.record as Task, commented(await followersOf(writing.tx, task)), edit);
}

/** Clearing away what is finished is news to nobody. */
export async function tellOfDeletion(writing: Writing, task: Task): Promise<void> {
  const timeZone = timeZoneOf(writing.caller, task.companyId);
  const today = dayIn(new Date(writing.now).toISOString(), timeZone);
  if (!isOpen({ status: countedStatus(task, today, timeZone) })) return;
  await tell(writing, task, new Map(peopleOn(task).map((userId) => [userId, "deleted"] as const)));
}

/** A name brings a colleague in only if the author may add participants. They hear of that alone. */
export async function tellOfComment(writing: Writing, entry: Entry): Promise<void> {
  const { tx, caller } = writing;
  const comment = entry.record as Comment;
  const found = (await findEntry(tx, "tasks", comment.taskId))!;
  const task = found.record as Task;
  const named = await namedIn(tx, comment);
  const audience = commented([...(await followersOf(tx, found)), ...named]);

  const readers = readersOf("tasks", task).add(caller.user.id);
  const newcomers = [...new Set(named).difference(readers)].slice(
    0,
    LIMITS.participants - task.participantIds.length,
  );
  if (newcomers.length > 0 && mayEditTask(viewerOf(caller, task.companyId), task)) {
    const participantIds = [...task.participantIds, ...newcomers];
    await patchRecord(writing, "tasks", task.id, { participantIds });
    for (const userId of newcomers) audience.delete(userId);
  }
  await tell(writing, task, audience, { comment: entry });
}
