import type { ComponentProps, ReactNode } from "react";
import { RecordCard } from "../records/RecordCard";
import { UnsentMark } from "../sync/UnsentMark";
import { openRecord, type PlainType } from "./kind";

interface Props extends Omit<ComponentProps<typeof RecordCard>, "onPress"> {
  type: PlainType;
  id: string;
}

export function KindCard({ type, id, trailing, ...card }: Props): ReactNode {
  return (
    <RecordCard
      {...card}
      trailing={
        <>
          <UnsentMark id={id} />
          {trailing}
        </>
      }
      onPress={() => openRecord(type, id)}
    />
  );
}
