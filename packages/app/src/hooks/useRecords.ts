import type { Identified, ReadonlyCollection } from "@nhip/sync/records/collection";
import { useEffect, useState, useSyncExternalStore } from "react";

export type LoadStatus = "loading" | "ready" | "failed";

interface Loading {
  status: LoadStatus;
  retry(): void;
}

/** The records of one shelf, or all of them. `records` is empty until `status` is "ready". */
export function useRecords<T extends Identified>(
  collection: ReadonlyCollection<T>,
  shelf?: string,
): Loading & { records: readonly T[] } {
  const records = useSyncExternalStore(collection.subscribe, () =>
    collection.isLoaded(shelf) ? collection.all(shelf) : undefined,
  );
  const isLoaded = records !== undefined;
  const [failure, setFailure] = useState<{ shelf?: string }>();
  const hasFailed = failure !== undefined && failure.shelf === shelf;

  useEffect(() => {
    if (!isLoaded && !hasFailed) collection.load(shelf).catch(() => setFailure({ shelf }));
  }, [collection, shelf, isLoaded, hasFailed]);

  return {
    records: records ?? NONE,
    status: isLoaded ? "ready" : hasFailed ? "failed" : "loading",
    retry: () => setFailure(undefined),
  };
}

/** Several loads as one, with the status of the first that is not ready. */
export function combinedLoading(loads: readonly Loading[]): Loading {
  return {
    status: loads.find(({ status }) => status !== "ready")?.status ?? "ready",
    retry: () => loads.forEach(({ retry }) => retry()),
  };
}

/** One record, from whichever shelf it is on. "ready" without a record means that there is none. */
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

/** Re-renders for that record alone. */
export function useRecord<T extends Identified>(
  collection: ReadonlyCollection<T>,
  id: string | null | undefined,
): T | undefined {
  return useFoundRecord(collection, id).record;
}

const NONE: readonly never[] = [];
