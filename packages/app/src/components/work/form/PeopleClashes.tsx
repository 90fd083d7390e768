import { addDays } from "@nhip/shared/days";
import type { Task } from "@nhip/shared/records/task";
import type { Range } from "@nhip/shared/report/periods";
import { BUSY_DAYS, busyTimes, clashesOf } from "@nhip/shared/work/busy";
import type { TypedTask } from "@nhip/shared/work/form";
import { finalDay } from "@nhip/shared/work/repeats";
import { isEvent } from "@nhip/shared/work/rules";
import { boundedDay, dayIn, when } from "@nhip/shared/work/when";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useUser } from "../../../state/session";
import { useNames } from "../../../state/work/names";
import { useCompanyDay } from "../../../state/work/time";
import { useBusy } from "../../../state/work/useBusy";
import { t } from "../../../strings/busy";
import { joinFacts } from "../../../ui/joinFacts";
import type { FieldProps } from "../../forms/useRecordForm";
import { AppText } from "../../kit/AppText";
import { Banner } from "../../kit/Banner";
import { busyText } from "../week/busyText";

interface Props extends Pick<FieldProps<TypedTask>, "form"> {
  companyId: string;
  /** Unless the task is a new one. */
  editedId?: string;
}

const MAX_NAMED = 5;

/** Warns of people who are taken at the time of a meeting or trip. It never stops the save. */
export function PeopleClashes({ form: { control }, companyId, editedId }: Props): ReactNode {
  const { today, timeZone } = useCompanyDay(companyId);
  const [
    calendarKind = "task",
    start = null,
    due = null,
    repeat = null,
    assigneeId,
    participantIds = [],
  ] = useWatch({
    control,
    name: ["calendarKind", "start", "due", "repeat", "assigneeId", "participantIds"],
  });
  const first = start ?? due;
  const isReal =
    [start, due].every((one) => when.nullable().safeParse(one).success) &&
    boundedDay.nullish().safeParse(repeat?.until).success;
  if (!isEvent({ calendarKind }) || !first || !isReal) return null;

  const dates = { calendarKind, start, due, repeat, status: "todo" };
  const draft = { ...dates, id: editedId, companyId, assigneeId, participantIds } as Task;
  const firstDay = dayIn(first, timeZone);
  const from = firstDay > today ? firstDay : today;
  const limit = addDays(from, BUSY_DAYS - 1);
  const lastDay = finalDay(draft, timeZone) ?? limit;
  if (lastDay < from) return null;
  return <Clashes draft={draft} range={{ from, to: lastDay < limit ? lastDay : limit }} />;
}

function Clashes({ draft, range }: { draft: Task; range: Range }): ReactNode {
  const { today, timeZone } = useCompanyDay(draft.companyId);
  const { memberName } = useNames();
  const ownId = useUser().id;
  const { times, status } = useBusy([draft.companyId], range);
  const others = times.filter(({ entry }) => !entry || entry.task.id !== draft.id);
  const clashes = [
    ...clashesOf(
      busyTimes([draft], range, () => timeZone),
      others,
    ),
  ];
  const lines = clashes.slice(0, MAX_NAMED).map(([userId, busy]) =>
    t(userId === ownId ? "ownClash" : "clash", {
      name: memberName(userId),
      what: joinFacts(busyText(busy, today, timeZone), busy.entry?.task.title),
    }),
  );
  if (clashes.length > MAX_NAMED)
    lines.push(t("moreClashes", { count: clashes.length - MAX_NAMED }));
  return (
    <>
      {lines.length > 0 && <Banner icon="alert-circle-outline" text={lines.join("\n")} />}
      {status === "failed" && draft.participantIds.length > 0 && (
        <AppText variant="caption" tone="muted">
          {t("unchecked")}
        </AppText>
      )}
    </>
  );
}
