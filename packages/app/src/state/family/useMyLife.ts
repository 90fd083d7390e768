import type { Family } from "@nhip/shared/family/memberDay";
import type { MyLife } from "@nhip/shared/family/myDay";
import { MY_ROLE_ID, type MyRole } from "@nhip/shared/family/records";
import { isMine } from "@nhip/shared/work/groups";
import { isOpen } from "@nhip/shared/work/rules";
import { deviceTimeZone } from "../../services/timeZone";
import { lifeEvents } from "../events/records";
import { useFoundRecord, useRecords } from "../records";
import { useCompanies, useUser } from "../session";
import { timeZoneOf } from "../work/time";
import { useShownTasks } from "../work/useShownTasks";
import { myRole } from "./records";

/** `isUnasked` until the user has answered which adult they are, if only with "none". */
export function useMyRole(): { role?: MyRole; isUnasked: boolean } {
  const { record, status } = useFoundRecord(myRole, MY_ROLE_ID);
  return { role: record, isUnasked: status === "ready" && !record };
}

/** The one place where the user's work meets their family. Nothing of it is sent anywhere. */
export function useMyLife(family: Family): MyLife {
  const tasks = useShownTasks().records;
  const events = useRecords(lifeEvents).records;
  const companies = useCompanies();
  const userId = useUser().id;
  const me = useMyRole().role?.adult ?? null;
  const work = tasks
    .filter((task) => isOpen(task) && isMine(task, userId) && (task.start ?? task.due))
    .map((task) => ({ task, timeZone: timeZoneOf(companies, task.companyId) }));
  return { family, me, work, events, timeZone: deviceTimeZone() };
}
