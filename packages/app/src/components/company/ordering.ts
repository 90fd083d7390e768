import type { RecordOf } from "@nhip/shared/records/resources";
import type { Kind, PlainType } from "./kind";

export const compareText = new Intl.Collator("vi", { numeric: true }).compare;

export function newestFirst(first: { createdAt: string }, second: { createdAt: string }): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

export function inOrder<R extends PlainType>(
  kind: Kind<R>,
  records: readonly RecordOf<R>[],
): RecordOf<R>[] {
  return [...records].sort(
    kind.compare ?? ((first, second) => compareText(kind.titleOf(first), kind.titleOf(second))),
  );
}
