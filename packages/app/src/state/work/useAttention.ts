import type { Task } from "@nhip/shared/records/task";
import { type AttentionList, needingAttention } from "@nhip/shared/work/attention";
import type { Loading } from "../../hooks/useRecords";
import { useServerNow } from "../serverClock";
import { useMe } from "../session";
import { useShownTasks } from "./useShownTasks";

interface Attention extends Loading {
  lists: Record<AttentionList, Task[]>;
  hasWork: boolean;
}

export function useAttention(): Attention {
  const me = useMe();
  const now = useServerNow();
  const { records, status, retry } = useShownTasks();
  return { lists: needingAttention(records, me, now), hasWork: records.length > 0, status, retry };
}
