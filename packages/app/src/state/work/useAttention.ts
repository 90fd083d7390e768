import type { Task } from "@nhip/shared/records/task";
import { type AttentionList, needingAttention } from "@nhip/shared/work/attention";
import type { Loading } from "../../hooks/useRecords";
import { companyRecords, useRecords } from "../records";
import { useServerNow } from "../serverClock";
import { useMe } from "../session";

interface Attention extends Loading {
  lists: Record<AttentionList, Task[]>;
  hasWork: boolean;
}

export function useAttention(): Attention {
  const me = useMe();
  const now = useServerNow();
  const { records, status, retry } = useRecords(companyRecords("tasks"));
  return { lists: needingAttention(records, me, now), hasWork: records.length > 0, status, retry };
}
