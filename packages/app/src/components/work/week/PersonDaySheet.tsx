import type { Day } from "@nhip/shared/days";
import type { Task } from "@nhip/shared/records/task";
import type { PersonDay } from "@nhip/shared/work/peopleWeek";
import { type Occurrence, recurrenceOf } from "@nhip/shared/work/repeats";
import type { ReactNode } from "react";
import { openTask } from "../../../state/work/actions";
import { t } from "../../../strings/busy";
import { formatDay } from "../../../ui/format";
import { AppText } from "../../kit/AppText";
import { ListRow } from "../../kit/ListRow";
import { RowGroup } from "../../kit/RowGroup";
import { Sheet } from "../../kit/Sheet";
import { KIND_ICONS } from "../taskLook";
import { whenText } from "../whenText";
import { busyText } from "./busyText";

interface Props {
  name: string;
  shown: PersonDay;
  today: Day;
  timeZone: string;
  onClose: () => void;
}

export function PersonDaySheet({ name, shown, today, timeZone, onClose }: Props): ReactNode {
  function open({ task, occurrence }: { task: Task; occurrence?: Occurrence }): void {
    onClose();
    openTask(task.id, recurrenceOf(task) ? occurrence?.firstDay : undefined);
  }
  return (
    <Sheet open title={`${name} · ${formatDay(shown.day, "withWeekday")}`} onClose={onClose}>
      <RowGroup>
        {shown.busy.map(({ entry, ...busy }, index) => (
          <ListRow
            key={index}
            icon={entry ? KIND_ICONS[entry.task.calendarKind] : "lock-closed-outline"}
            title={entry?.task.title ?? t("busy")}
            subtitle={busyText(busy, today, timeZone)}
            onPress={entry && (() => open(entry))}
          />
        ))}
        {shown.due.map((task) => (
          <ListRow
            key={task.id}
            icon="flag-outline"
            title={task.title}
            subtitle={whenText(task.due ?? shown.day, today, timeZone)}
            onPress={() => open({ task })}
          />
        ))}
      </RowGroup>
      {shown.busy.length + shown.due.length === 0 && <AppText tone="muted">{t("nothing")}</AppText>}
    </Sheet>
  );
}
