import type { ReactNode } from "react";
import { SwipeRow } from "../kit/SwipeRow";
import type { Kind, PlainType, RecordProps } from "./kind";
import { useRights } from "./useRights";

export function KindRow<R extends PlainType>({
  kind,
  record,
}: RecordProps<R> & { kind: Kind<R> }): ReactNode {
  const rights = useRights(kind.type, record);
  return (
    <SwipeRow actions={kind.actions?.(record, rights) ?? []}>
      <kind.Card record={record} />
    </SwipeRow>
  );
}
