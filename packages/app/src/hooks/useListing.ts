import { Listeners } from "@nhip/sync/listeners";
import { type Listed, readRuns, type Runs, SCREENFUL } from "@nhip/sync/lists/listing";
import type { Identified, ReadonlyCollection } from "@nhip/sync/records/collection";
import { useLayoutEffect, useState, useSyncExternalStore } from "react";
import type { LoadStatus } from "./useRecords";

export interface Listing<Row> {
  rows: readonly Row[];
  /** "loading" until the first screenful of this query is final. Earlier rows stay meanwhile. */
  status: LoadStatus;
  isWhole: boolean;
  /** The one that `rows` answer. */
  query?: string;
  showMore(): void;
  retry(): void;
}

interface Answer<Row> extends Listed<Row> {
  query?: string;
  hasFailed?: boolean;
}

/** Outside React's state, so that an answer from memory is drawn in the frame of its key press. */
function createAnswer<Row>() {
  let answer: Answer<Row> = { rows: [], extent: "partial" };
  const listeners = new Listeners();
  return {
    get: () => answer,
    set(next: Answer<Row>): void {
      answer = next;
      listeners.emit();
    },
    subscribe: listeners.add,
  };
}

/**
 * As much of one of `@nhip/sync/lists` as the screen needs, following every edit. A search reads
 * on behind its first rows, so that the next key finds everything in memory.
 */
export function useListing<T extends Identified, Row, Option>(
  list: (collection: ReadonlyCollection<T>, query: string, option: Option) => Runs<Row>,
  collection: ReadonlyCollection<T>,
  { query = "", option }: { query?: string; option?: Option },
): Listing<Row> {
  const [store] = useState(createAnswer<Row>);
  const answer = useSyncExternalStore(store.subscribe, store.get);
  const [rows, setRows] = useState(SCREENFUL);
  const toEnd = query !== "";
  const wanted = toEnd ? SCREENFUL : rows;
  const [attempt, setAttempt] = useState(0);

  useLayoutEffect(() => {
    let latest = 0;
    function read(): void {
      const turn = ++latest;
      const isStopped = (): boolean => turn !== latest;
      // A list that is read again must not shrink under the user's thumb.
      const shown = store.get();
      const kept = shown.query === query && shown.extent !== "partial" ? shown.rows.length : 0;
      const request = { rows: Math.max(wanted, kept), toEnd, isStopped };
      readRuns(list(collection, query, option as Option), request, (listed) => {
        if (kept === 0 || listed.extent !== "partial") store.set({ ...listed, query });
      }).catch(() => isStopped() || store.set({ rows: [], extent: "partial", hasFailed: true }));
    }
    read();
    const unsubscribe = collection.subscribe((cause) => cause === "load" || read());
    return () => {
      latest++;
      unsubscribe();
    };
  }, [list, collection, query, option, toEnd, wanted, attempt, store]);

  const isCurrent = answer.query === query && answer.extent !== "partial";
  return {
    rows: answer.rows,
    query: answer.query,
    status: answer.hasFailed ? "failed" : isCurrent ? "ready" : "loading",
    isWhole: isCurrent && answer.extent === "whole",
    showMore() {
      if (answer.extent === "enough" && !toEnd) setRows(2 * answer.rows.length);
    },
    retry: () => setAttempt(attempt + 1),
  };
}
