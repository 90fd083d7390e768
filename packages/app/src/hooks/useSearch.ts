import { useEffect, useState } from "react";

/** As many records as a slow phone can read for the first time without a felt pause. */
const PART = 200;
const TURN_MS = 12;

/** Lets the screen draw and take keys every few milliseconds. Returns a way to stop. */
function readInParts(
  read: (start: number) => void,
  count: number,
  onDone: (count: number) => void,
): () => void {
  let start = 0;
  let timer = setTimeout(function turn() {
    const end = performance.now() + TURN_MS;
    for (; start < count && performance.now() < end; start += PART) read(start);
    if (start < count) timer = setTimeout(turn);
    else onDone(count);
  });
  return () => clearTimeout(timer);
}

/**
 * Runs a search made by `createSearch`, which is slow only the first time that it reads a record.
 * A long list is read a part at a time, and until that ends only its start is searched.
 */
export function useSearch<T>(
  search: (records: readonly T[], query: string) => readonly T[],
  records: readonly T[],
  query: string,
): { found: readonly T[]; isComplete: boolean } {
  const [readCount, setReadCount] = useState(0);
  const isComplete = query === "" || records.length <= readCount + PART;

  useEffect(() => {
    if (isComplete) return;
    return readInParts(
      (start) => search(records.slice(start, start + PART), query),
      records.length,
      setReadCount,
    );
  }, [search, records, query, isComplete]);

  const searched = isComplete ? records : records.slice(0, readCount + PART);
  return { found: search(searched, query), isComplete };
}
