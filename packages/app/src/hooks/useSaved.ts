import { Listeners } from "@nhip/sync/listeners";
import type { Identified, ReadonlyCollection } from "@nhip/sync/records/collection";
import { useEffect } from "react";

const saves = new Listeners<string>();

/** Tells the screens under a form what it has saved, if that is a record. */
export function announceSaved(result: unknown): void {
  const id = (result as Partial<Identified> | undefined)?.id;
  if (id) saves.emit(id);
}

/** Lets a screen turn to the record that a form above it has just saved. */
export function useSaved<T extends Identified>(
  collection: Pick<ReadonlyCollection<T>, "get">,
  show: (record: T) => void,
): void {
  useEffect(() =>
    saves.add((id) => {
      const record = collection.get(id);
      if (record) show(record);
    }),
  );
}
