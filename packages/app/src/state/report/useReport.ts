import type { Report } from "@nhip/shared/api/report";
import { queryString } from "@nhip/shared/api/taskQuery";
import { queryOf, type ReportScope } from "@nhip/shared/report/scope";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useRetryOnReconnect } from "../../hooks/useRetryOnReconnect";
import { showError } from "../../services/toast";
import { useLocalValue } from "../records";
import { api, onPulled, syncNow, UnreachableError, useMe } from "../session";
import { useWaitingCount } from "../sync";
import { lastReport, mayRead, type ScopedReport, withEveryList } from "./lastReport";

export interface ReportState {
  /** While another is on its way, or the server is out of reach, the last one. */
  shown?: ScopedReport;
  /** `shown` is not about what was asked for. */
  isOther: boolean;
  error?: Error;
  reload(): void;
}

async function fetchReport(
  scope: ReportScope,
  sendFirst: boolean,
  signal: AbortSignal,
): Promise<Report | undefined> {
  if (sendFirst) await syncNow();
  if (signal.aborted) return undefined;
  return api().get<Report>(`/reports/progress?${queryString(queryOf(scope))}`, { signal });
}

function isSameQuery(a: ReportScope, b: ReportScope): boolean {
  return queryString(queryOf(a)) === queryString(queryOf(b));
}

/** The server's report, kept fresh while its screen is in front. */
export function useReport(scope: ReportScope): ReportState {
  const me = useMe();
  const saved = useLocalValue(lastReport).value;
  const [fetched, setFetched] = useState<ScopedReport>();
  const [failure, setFailure] = useState<{ scope: ReportScope; error: Error }>();
  const [attempt, setAttempt] = useState(0);
  const hasUnsent = useWaitingCount() > 0;
  const focused = useIsFocused();
  const reload = (): void => setAttempt((count) => count + 1);
  useRetryOnReconnect(failure !== undefined, reload);

  useEffect(
    () =>
      onPulled(({ changes, isFull }) => {
        if (!isFull && changes.some(({ type }) => type === "tasks"))
          setAttempt((count) => count + 1);
      }),
    [],
  );

  useEffect(() => {
    if (!focused) return;
    const request = new AbortController();
    fetchReport(scope, hasUnsent, request.signal).then(
      (report) => {
        if (!report || request.signal.aborted) return;
        setFetched({ scope, report });
        setFailure(undefined);
        lastReport.set({ scope, report }).catch(showError);
      },
      (error: Error) => request.signal.aborted || setFailure({ scope, error }),
    );
    return () => request.abort();
  }, [scope, attempt, hasUnsent, focused]);

  const error = failure?.scope === scope ? failure.error : undefined;
  const isOffline = error instanceof UnreachableError;
  const last =
    fetched ?? (saved && (isOffline || isSameQuery(saved.scope, scope)) ? saved : undefined);
  const shown =
    last && mayRead(last, me) && (!error || isOffline) ? withEveryList(last) : undefined;
  return {
    shown,
    isOther: shown !== undefined && !isSameQuery(shown.scope, scope),
    error,
    reload,
  };
}
