import type { LegendListRef } from "@legendapp/list/react-native";
import { type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { common } from "../../strings/common";
import { EmptyState, type EmptyStateProps } from "../kit/EmptyState";
import { List, type ListProps } from "../kit/List";
import { Skeleton } from "../kit/Skeleton";
import { LoadFailure } from "./LoadFailure";

export interface Loading {
  status: "loading" | "ready" | "failed";
  retry: () => unknown;
}

interface Props<Item> extends Omit<ListProps<Item>, "keyOf" | "empty" | "isBusy" | "ref"> {
  /** What `useRecords` or `useSearch` returned. */
  source: Loading & { query?: string };
  /** True when a search or a filter may be why the list is empty. */
  filtered?: boolean;
  empty: EmptyStateProps;
}

/** Legend List works through all its items at each change, so it gets more only as they near. */
const FIRST_ROWS = 100;

/** A list of records with its loading, failed, empty and no-match states. */
export function RecordList<Item extends { id: string }>({
  source,
  filtered,
  empty,
  items,
  footer,
  onEndReached,
  ...list
}: Props<Item>): ReactNode {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const hasMore = items.length > limit;
  function reachEnd(): void {
    setLimit(Math.max(limit, 2 * Math.min(limit, items.length)));
    if (!hasMore) onEndReached?.();
  }

  // A new search starts at its best match, and a cleared one at the top.
  const scroller = useRef<LegendListRef>(null);
  const query = source.query ?? "";
  const shownQuery = useRef(query);
  useLayoutEffect(() => {
    if (shownQuery.current === query) return;
    shownQuery.current = query;
    void scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const placeholders = {
    loading: <Skeleton />,
    failed: <LoadFailure retry={source.retry} />,
    ready: filtered ? (
      <EmptyState
        icon="search-outline"
        title={common("noMatches")}
        hint={common("noMatchesHint")}
      />
    ) : (
      <EmptyState {...empty} />
    ),
  };
  return (
    <List
      {...list}
      items={source.status === "failed" ? [] : items.slice(0, limit)}
      footer={hasMore ? undefined : footer}
      onEndReached={reachEnd}
      isBusy={source.status === "loading"}
      ref={scroller}
      keyOf={idOf}
      empty={placeholders[source.status]}
    />
  );
}

function idOf(item: { id: string }): string {
  return item.id;
}
