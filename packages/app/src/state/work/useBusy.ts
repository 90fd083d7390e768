import type { BusyReply } from "@nhip/shared/api/busy";
import type { Range } from "@nhip/shared/report/periods";
import { type Busy, busyTimes } from "@nhip/shared/work/busy";
import { useEffect, useState } from "react";
import { useRetryOnReconnect } from "../../hooks/useRetryOnReconnect";
import { companyRecords, type LoadStatus, useRecords } from "../records";
import { api, useMe } from "../session";
import { timeZoneOf } from "./time";

interface Unread {
  key: string;
  status: LoadStatus;
  times: Busy[];
}

async function fetchUnread(
  companyIds: string[],
  range: Range,
  signal: AbortSignal,
): Promise<Busy[]> {
  const replies = await Promise.all(
    companyIds.map((companyId) =>
      api().get<BusyReply>("/busy", { params: { companyId, ...range }, signal }),
    ),
  );
  const items = replies.flatMap((reply) => reply.items);
  const distinct = new Map(items.map((item) => [item.userId + item.start + item.end, item]));
  return [...distinct.values()].map(({ userId, start, end }) => ({
    userIds: [userId],
    from: Date.parse(start),
    until: Date.parse(end),
  }));
}

/**
 * When people are taken: by the meetings and trips on the phone, and by those of which the server
 * tells only the time. `status` is that of the second kind.
 */
export function useBusy(companyIds: string[], { from, to }: Range): Omit<Unread, "key"> {
  const { companies } = useMe();
  const { records } = useRecords(companyRecords("tasks"));
  const [fetched, setFetched] = useState<Unread>();
  const [attempt, setAttempt] = useState(0);
  const ids = companyIds.join();
  const key = [ids, from, to].join();
  const unread = fetched?.key === key ? fetched : undefined;
  useRetryOnReconnect(unread?.status === "failed", () => setAttempt((count) => count + 1));

  useEffect(() => {
    const request = new AbortController();
    fetchUnread(ids.split(","), { from, to }, request.signal).then(
      (times) => request.signal.aborted || setFetched({ key, status: "ready", times }),
      () => request.signal.aborted || setFetched({ key, status: "failed", times: [] }),
    );
    return () => request.abort();
  }, [key, ids, from, to, attempt]);

  const held = busyTimes(records, { from, to }, (task) => timeZoneOf(companies, task.companyId));
  return { status: unread?.status ?? "loading", times: [...held, ...(unread?.times ?? [])] };
}
