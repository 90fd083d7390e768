import type { AnyRecord } from "./define";
import { type RecordOf, resourceOf, type ResourceName } from "./resources";
import { isManager, manages, type Viewer } from "./viewer";

export type Action = "read" | "create" | "edit" | "delete";

/**
 * The one test of rights, for the server and for what the app offers. `viewer` is the user in the
 * record's company. `parent` is the task of a comment or checklist item, or the vehicle of a
 * maintenance item. Without a record, it asks about a new one of the viewer's own.
 */
export function can<R extends ResourceName>(
  viewer: Viewer,
  action: Action,
  type: R,
  record?: Partial<RecordOf<R>> | AnyRecord,
  parent?: object,
): boolean {
  const subject = (record ?? ownRecord(viewer, type)) as AnyRecord;
  const { rights } = resourceOf(type);
  if (subject.companyId === null) return action === "read" ? viewer.inGroup : viewer.isGroupAdmin;
  if (action === "read" && rights.read === "group") return viewer.inGroup;
  if (viewer.role === null) return false;
  if (rights.read === "parent" && !isManager(viewer)) {
    if (!parent || !can(viewer, "read", "tasks", parent as AnyRecord)) return false;
  }
  if (action === "read") {
    if (rights.read === "recipient") return subject.toId === viewer.userId;
    if (typeof rights.read !== "function") return true;
    return (
      manages(viewer, rights.holder?.(subject)) || rights.read(subject).includes(viewer.userId)
    );
  }
  const test = (action !== "edit" && rights[action]) || rights.write;
  return test(viewer, subject, parent as AnyRecord | undefined);
}

/** Whether someone who may edit `before` may also turn it into `after`, whose parent is given. */
export function canChange(
  viewer: Viewer,
  type: ResourceName,
  before: object,
  after: object,
  parent?: object,
): boolean {
  const { change } = resourceOf(type).rights;
  return change
    ? change(viewer, after as AnyRecord, before as AnyRecord)
    : can(viewer, "edit", type, after as AnyRecord, parent);
}

function ownRecord({ userId }: Viewer, type: ResourceName): object {
  const defaults = resourceOf(type).defaults?.({ userId, stamp: "" });
  return { ...defaults, creatorId: userId, salesOwnerId: userId };
}
