import { type RecordOf, resourceOf } from "@nhip/shared/records/resources";
import type { Kind, PlainType } from "./kind";
import { inOrder } from "./ordering";

/** One page's records, from all the user's companies. */
export interface Listing<R extends PlainType = PlainType> {
  kind: Kind<R>;
  records: readonly RecordOf<R>[];
}

export function listingOf<R extends PlainType>(
  kind: Kind<R>,
  records: readonly RecordOf<R>[],
): Listing {
  return { kind, records } as unknown as Listing;
}

export interface Reach {
  companyId: string | null | undefined;
  /** Takes in the whole group, for a kind that the whole group reads. */
  isWide: boolean;
}

export function inReach<R extends PlainType>(
  { kind, records }: Listing<R>,
  { companyId, isWide }: Reach,
): RecordOf<R>[] {
  const isWholeGroup = isWide && resourceOf(kind.type).rights.read === "group";
  return inOrder(
    kind,
    records.filter(
      (record) => isWholeGroup || record.companyId === null || record.companyId === companyId,
    ),
  );
}

/** What a search finds on other pages, each record with its kind. */
export function foundIn(
  listings: readonly Listing[],
  reach: Reach,
  query: string,
): Map<RecordOf<PlainType>, Kind<PlainType>> {
  return new Map(
    listings.flatMap(({ kind, records }) =>
      kind
        .search(inReach({ kind, records }, reach), query)
        .map((record) => [record, kind] as const),
    ),
  );
}
