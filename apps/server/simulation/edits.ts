import type { AnyRecord } from "@nhip/shared/records/define";
import type { ResourceName } from "@nhip/shared/records/resources";
import type { Random } from "./random";

export const SIMULATED = [
  "tasks",
  "comments",
  "checklist-items",
  "projects",
  "prospect-companies",
  "prospect-contacts",
  "needs",
  "directory-entries",
] as const satisfies ResourceName[];

export type Simulated = (typeof SIMULATED)[number];
type Fields = Record<string, unknown>;

/** What someone can choose from as they fill in a form. Their rights are not considered. */
export interface Choices {
  random: Random;
  userIds: string[];
  /** The id of a record that they see in the company at hand. */
  some(type: Simulated): string | undefined;
}

export function pickType(random: Random): Simulated {
  return random.weighted(SIMULATED.map((type) => [type === "tasks" ? 8 : 1, type]));
}

function words(random: Random): string {
  return `Việc ${random.below(1e9)}`;
}

export function draftOf(type: Simulated, { random, userIds, some }: Choices): Fields {
  const name = words(random);
  switch (type) {
    case "tasks":
      return {
        title: name,
        projectId: (random.chance(30) && some("projects")) || null,
        ...(random.chance(50) && {
          assigneeId: random.pick(userIds),
          needsReview: random.chance(60),
        }),
      };
    case "comments":
    case "checklist-items":
      return { taskId: some("tasks"), text: name };
    case "prospect-contacts":
      return { name, prospectCompanyId: some("prospect-companies") ?? null };
    case "needs":
      return { description: name, ownerType: "contact", ownerId: some("prospect-contacts") };
    case "directory-entries":
      return { name, position: name, group: "other" };
    default:
      return { name };
  }
}

export function changesOf(
  type: Simulated,
  record: AnyRecord,
  { random, userIds, some }: Choices,
): Fields {
  const text = words(random);
  const naming = {
    [["title", "name", "text"].find((field) => field in record) ?? "description"]: text,
  };
  const others: Partial<Record<Simulated, Fields[]>> = {
    tasks: [
      naming,
      { ...naming, description: text },
      { status: random.pick(["todo", "doing", "done", "cancelled"]) },
      { start: `2027-02-0${1 + random.below(9)}`, due: `2027-02-1${random.below(10)}` },
      { start: `2027-02-1${random.below(5)}` },
      { due: `2027-02-1${random.below(5)}` },
      { assigneeId: random.pick(userIds) },
      { participantIds: random.chance(70) ? [random.pick(userIds)] : [] },
      { projectId: some("projects") ?? null },
    ],
    "checklist-items": [{ done: !record.done }],
    "prospect-companies": [{ ownerId: random.pick(userIds) }],
    "prospect-contacts": [{ prospectCompanyId: some("prospect-companies") ?? null }],
  };
  if (record.needsReview && random.chance(60)) {
    const isWaiting = record.review === "waiting";
    return isWaiting && random.chance(50)
      ? { review: "returned", reason: text }
      : { status: "done" };
  }
  return random.pick([naming, ...(others[type] ?? [])]);
}

/** What a record shows of an edit. "Done" may only hand a task in, and a reason is no field. */
export function shownOf(fields: Fields, before: AnyRecord | undefined, userId: string): Fields {
  const { reason: _reason, ...shown } = fields;
  const handsIn =
    before?.needsReview && before.assigneeId === userId && before.assignedById !== userId;
  if (handsIn && shown.status === "done" && before.status !== "done")
    return { status: "doing", review: "waiting" };
  return shown;
}
