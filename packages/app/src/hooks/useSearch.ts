import type { Search } from "@nhip/shared/search";
import { Listeners } from "@nhip/sync/listeners";
import { useLayoutEffect, useState, useSyncExternalStore } from "react";
import { type Listed, searchInParts } from "./searchInParts";
import type { Loading } from "./useRecords";

/** "loading" until the first screenful of this query is final. Earlier rows stay meanwhile. */
export interface Found<T> extends Loading {
  rows: readonly T[];
  isWhole: boolean;
  /** The one that `rows` answer. */
  query?: string;
}

type Answer<T> = Listed<T> & { query?: string };

/** Outside React's state, so that a quick answer is drawn in the frame of its key press. */
function createAnswer<T>() {
  let answer: Answer<T> = { rows: [], extent: "partial" };
  const listeners = new Listeners();
  return {
    get: () => answer,
    set(next: Answer<T>): void {
      answer = next;
      listeners.emit();
    },
    subscribe: listeners.add,
  };
}

/** Searches a list that can run to thousands, without holding up the keys. */
export function useSearch<T>(
  { status, retry }: Loading,
  list: readonly T[],
  search: Search<T>,
  query: string,
): Found<T> {
  const [store] = useState(createAnswer<T>);
  const answer = useSyncExternalStore(store.subscribe, store.get);

  useLayoutEffect(() => {
    if (status !== "ready") return;
    if (!query) return store.set({ rows: list, extent: "whole", query });
    // A list that is searched again after an edit must not shrink under the user's thumb.
    const isShown = store.get().query === query;
    return searchInParts(list, search, query, (listed) => {
      if (!isShown || listed.extent === "whole") store.set({ ...listed, query });
    });
  }, [status, list, search, query, store]);

  if (!query || status !== "ready") {
    return { rows: list, query, status, retry, isWhole: status === "ready" };
  }
  const isCurrent = answer.query === query && answer.extent !== "partial";
  return {
    rows: answer.rows,
    query: answer.query,
    status: isCurrent ? "ready" : "loading",
    isWhole: isCurrent && answer.extent === "whole",
    retry,
  };
}
