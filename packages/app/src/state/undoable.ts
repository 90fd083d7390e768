import type { Collection, Identified } from "@nhip/sync/records/collection";
import { showUndoable } from "../services/toast";

/** A one-tap change. It says what it did, and Undo puts back the fields that it changed. */
export async function updateWithUndo<T extends Identified>(
  collection: Pick<Collection<T>, "update">,
  record: T,
  changes: Partial<T>,
  said: string,
): Promise<void> {
  const before = Object.fromEntries(
    Object.keys(changes).map((field) => [field, record[field as keyof T]]),
  );
  await collection.update(record.id, changes);
  showUndoable(said, () => collection.update(record.id, before as Partial<T>));
}
