import { type Board, createBoard, type Setting } from "@nhip/shared/work/board";
import { momentIn } from "@nhip/shared/work/placement";
import type { TaskFilter } from "@nhip/shared/work/taskFilter";
import { loadOpenBoard, openBoard } from "@nhip/sync/lists/tasks";
import { useEffect } from "react";
import { now$ } from "../clock";
import { combinedLoading, companyRecords, type LoadStatus, useRecords } from "../records";
import { useCompany, useUser } from "../session";
import { useMoment } from "./time";

const tasks = companyRecords("tasks");
const wholeBoard = createBoard();
const HOME_FIRST_MS = 500;

export interface LoadedBoard {
  /** Undefined until it is whole. */
  board: Board | undefined;
  status: LoadStatus;
  retry(): void;
}

export function useSetting(scope: TaskFilter): Setting {
  const userId = useUser().id;
  const moment = useMoment(scope.companyId[0] as string);
  return { scope, userId, moment };
}

/** The open tasks in scope and, if asked for, the closed ones. */
export function useBoard(setting: Setting, withClosed: boolean): LoadedBoard {
  const mine = useRecords(tasks, "mine");
  const others = useRecords(tasks, "others");
  const closed = useRecords(tasks, withClosed ? "closed" : "mine");
  const shelves = withClosed ? [mine, others, closed] : [mine, others];
  const { status, retry } = combinedLoading(shelves);
  const records = shelves.map((shelf) => shelf.records);
  return {
    board: status === "ready" ? (withClosed ? wholeBoard : openBoard)(records, setting) : undefined,
    status,
    retry,
  };
}

/** While the user looks at Home, reads and sorts what Work opens with. */
export function usePreparedWork(): void {
  const { id, timeZone } = useCompany() ?? {};
  const userId = useUser().id;
  useEffect(() => {
    if (!id || !timeZone) return;
    const timer = setTimeout(() => {
      const moment = momentIn(now$.peek(), timeZone);
      // Work reads again, and shows any failure.
      loadOpenBoard(tasks, { scope: { companyId: [id] }, userId, moment }).catch(() => {});
    }, HOME_FIRST_MS);
    return () => clearTimeout(timer);
  }, [id, timeZone, userId]);
}
