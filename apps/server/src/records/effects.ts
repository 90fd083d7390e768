import type { AnyRecord, Edit } from "@nhip/shared/records/define";
import type { ResourceName } from "@nhip/shared/records/resources";
import type { TaskColumns } from "../db/tables";
import type { Writing } from "./access";
import type { Entry } from "./rows";

/** What else happens, in the same transaction, when a record of one type is written. */
export interface Effects {
  /** What queries read of the record. */
  columns?(record: AnyRecord, timeZone: string): Partial<TaskColumns>;
  /** Before a patch, once the right to edit is checked: carries out its `orders`, if it has any. */
  ordered?(
    writing: Writing,
    entry: Entry,
    input: Record<string, unknown>,
    edit: Edit,
  ): Promise<void>;
  /** After any write but a deletion, the server's own too. A new record has no `before`. */
  stored?(writing: Writing, entry: Entry, before?: AnyRecord): Promise<void>;
  /** After `stored`, if it was a user's create or patch. */
  edited?(writing: Writing, entry: Entry, edit: Edit, before?: AnyRecord): Promise<void>;
  /** After the record is deleted, by itself or with its parent. */
  deleted?(writing: Writing, entry: Entry): Promise<void>;
}

export type EffectsByType = Partial<Record<ResourceName, Effects>>;
