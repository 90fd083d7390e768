import type { RecordOf } from "@nhip/shared/records/resources";
import { DEFAULT_TIME_ZONE } from "@nhip/shared/work/when";
import { isInWindow } from "@nhip/shared/work/window";
import { useEffect, useState } from "react";
import { useToday } from "../state/clock";
import { session } from "../state/deviceSession";
import { companyRecords } from "../state/records";
import { ApiError } from "../state/session";
import { type LoadStatus, useFoundRecord } from "./useRecords";

interface FoundTask {
  task: RecordOf<"tasks"> | undefined;
  /** "ready" without a task: it was deleted, or is not the user's to see. */
  status: LoadStatus;
  /** Why it "failed", when the server could not be asked. */
  error?: Error;
  retry(): void;
}

/** A task by its id. One that is not on the phone is fetched, with its comments and checklist. */
export function useTask(id: string | undefined): FoundTask {
  const { record: task, status, retry } = useFoundRecord(companyRecords("tasks"), id);
  const today = useToday();
  const [asked, setAsked] = useState<{ id: string; error?: Error }>();
  const answer = asked?.id === id ? asked : undefined;
  // A change to a long-closed task brings it to the phone without its comments and checklist.
  const isWhole = task !== undefined && isInWindow(task, Date.parse(today), DEFAULT_TIME_ZONE);
  const mustAsk = id !== undefined && status === "ready" && !isWhole && !answer;

  useEffect(() => {
    if (mustAsk) void adopt(id).then((error) => setAsked({ id, error }));
  }, [id, mustAsk]);

  const error = task ? undefined : answer?.error;
  return {
    task,
    status: mustAsk && !task ? "loading" : error ? "failed" : status,
    error,
    retry: () => {
      setAsked(undefined);
      retry();
    },
  };
}

async function adopt(id: string): Promise<Error | undefined> {
  const account = session.current;
  // With an edit waiting, a missing task is one that the user has just deleted.
  if (!account || account.company.outbox.editsOf(id).length > 0) return undefined;
  return account.syncer.adoptTask(id).then(
    () => undefined,
    (error: Error) => (error instanceof ApiError && error.isRefusal ? undefined : error),
  );
}
