import { type Board, boardOf, type Setting } from "@nhip/shared/work/board";
import { momentsIn } from "@nhip/shared/work/placement";
import type { TaskFilter } from "@nhip/shared/work/taskFilter";
import type { Loading } from "../../hooks/useRecords";
import { companyRecords, useRecords } from "../records";
import { useMe, useUser } from "../session";
import { useMoment } from "./time";

export function useSetting(scope: TaskFilter): Required<Setting> {
  const userId = useUser().id;
  const moment = useMoment(scope.companyId[0] as string);
  const { companies } = useMe();
  return { scope, userId, moment, momentOf: momentsIn(moment.now, companies) };
}

/** The board is empty until `status` is "ready". */
export function useBoard(setting: Setting): Loading & { board: Board } {
  const { records, status, retry } = useRecords(companyRecords("tasks"));
  return { board: boardOf(records, setting), status, retry };
}
