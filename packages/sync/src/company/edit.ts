import type { AnyRecord } from "@nhip/shared/records/define";
import { applyChanges, newRecord } from "@nhip/shared/records/edits";
import { type RecordOf, referencesOf, type ResourceName } from "@nhip/shared/records/resources";

/** One change to one company record, waiting for the server. */
export interface Edit {
  /** Also its `Idempotency-Key`. */
  id: string;
  order: number;
  kind: "create" | "update" | "remove";
  type: ResourceName;
  recordId: string;
  /** The whole draft of a create, or the changed fields of an update. */
  fields: Record<string, unknown>;
  stamp: string;
  /** What the user knows the record by, for when the edit is refused and the record is gone. */
  label: string;
  /** A restored server had lost it, so if it is refused, it may yet fit once others have sent theirs. */
  mayResend?: boolean;
  /** The same for the task of a comment, checklist item or file. */
  taskTitle?: string;
  /** A create that the server makes by itself, of the edit before. `fields` is the whole record. */
  isExpected?: boolean;
}

export type NewEdit = Omit<Edit, "id" | "order">;

export interface RefusedEdit extends Edit {
  reason: string;
}

/** Reading a notice is an edit too, but none that its user would miss, or want to hear about. */
export function isWork({ type }: Pick<Edit, "type">): boolean {
  return type !== "notices";
}

const LABEL_FIELDS = ["title", "name", "plate", "text", "description"];
const LABEL_LENGTH = 200;

export function labelOf(record: object): string {
  const label = LABEL_FIELDS.map((field) => (record as AnyRecord)[field]).find(Boolean);
  return Array.from(String(label ?? ""))
    .slice(0, LABEL_LENGTH)
    .join("");
}

/** The record as it will be once the server has these edits. */
export function withEdits<R extends ResourceName>(
  confirmed: RecordOf<R> | undefined,
  edits: readonly NewEdit[],
  userId: string,
): RecordOf<R> | undefined {
  return edits.reduce((record, { kind, type, recordId, fields, stamp, isExpected }) => {
    const by = { userId, stamp };
    if (kind === "remove") return undefined;
    if (kind === "update") return record && applyChanges(type as R, record, fields as never, by);
    if (isExpected) return record ?? (fields as RecordOf<R>);
    return record ?? newRecord(type as R, { ...fields, id: recordId } as never, by);
  }, confirmed);
}

/** Whether it edits or names one of these records. */
export function needs({ type, recordId, fields }: Edit, ids: Set<string>): boolean {
  return ids.has(recordId) || referencesOf(type, fields).some(({ id }) => ids.has(id));
}

/** A refused edit, and those after it that need a record that it would have created. */
export function withDependents(refused: Edit, later: readonly Edit[]): Edit[] {
  const missing = new Set(refused.kind === "create" ? [refused.recordId] : []);
  const dependents = later.filter((edit) => {
    const isDependent = needs(edit, missing);
    if (isDependent && edit.kind === "create") missing.add(edit.recordId);
    return isDependent;
  });
  return [refused, ...dependents];
}
