import type { Identified, ReadonlyCollection } from "@nhip/sync/records/collection";
import { useEffect, useState, useSyncExternalStore } from "react";

export type LoadStatus = "loading" | "ready" | "failed";

export interface Loading {
  status: LoadStatus;
  retry(): void;
}

/** `records` is empty until `status` is "ready". */
export function useRecords<T extends Identified>(
  collection: ReadonlyCollection<T>,
): Loading & { records: readonly T[] } {
  const records = useSyncExternalStore(collection.subscribe, () =>
    collection.isLoaded() ? collection.all() : undefined,
  );
  const isLoaded = records !== undefined;
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isLoaded && !hasFailed) collection.load().catch(() => setHasFailed(true));
  }, [collection, isLoaded, hasFailed]);

  return {
    records: records ?? NONE,
    status: isLoaded ? "ready" : hasFailed ? "failed" : "loading",
    retry: () => setHasFailed(false),
  };
}

/** Those with this value in a field, such as the comments of one task. */
export function useRecordsWhere<T extends Identified, Field extends keyof T>(
  collection: ReadonlyCollection<T>,
  field: Field,
  value: T[Field],
): Loading & { records: readonly T[] } {
  const { records, status, retry } = useRecords(collection);
  return { records: records.filter((record) => record[field] === value), status, retry };
}

/** Several loads as one, with the status of the first that is not ready. */
export function combinedLoading(loads: readonly Loading[]): Loading {
  return {
    status: loads.find(({ status }) => status !== "ready")?.status ?? "ready",
    retry: () => loads.forEach(({ retry }) => retry()),
  };
}

/** One record, without reading the others. "ready" without a record means that there is none. */
export function useFoundRecord<T extends Identified>(
  collection: ReadonlyCollection<T>,
  id: string | null | undefined,
): Loading & { record: T | undefined } {
  const record = useSyncExternalStore(collection.subscribe, () =>
    id ? collection.get(id) : undefined,
  );
  const isKnown = useSyncExternalStore(collection.subscribe, () => !id || collection.isKnown(id));
  const [failedId, setFailedId] = useState<string>();
  const hasFailed = failedId === id;

  useEffect(() => {
    if (id && !isKnown && !hasFailed) collection.find(id).catch(() => setFailedId(id));
  }, [collection, id, isKnown, hasFailed]);

  return {
    record,
    status: isKnown ? "ready" : hasFailed ? "failed" : "loading",
    retry: () => setFailedId(undefined),
  };
}

/**
 * The record as a form opened it. Saving only what differs from it undoes nobody's later change,
 * and the form stays with its text if the record is deleted meanwhile.
 */
export function useOpenedRecord<T extends Identified>(
  collection: ReadonlyCollection<T>,
  id: string | null | undefined,
): Loading & { record: T | undefined } {
  const { record, status, retry } = useFoundRecord(collection, id);
  const [opened, setOpened] = useState<T>();
  if (record && opened?.id !== record.id) setOpened(record);
  return { record: opened?.id === id ? opened : record, status, retry };
}

/** Re-renders for that record alone. */
export function useRecord<T extends Identified>(
  collection: ReadonlyCollection<T>,
  id: string | null | undefined,
): T | undefined {
  return useFoundRecord(collection, id).record;
}

const NONE: readonly never[] = [];
