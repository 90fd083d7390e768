import type { Task } from "@nhip/shared/records/task";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { companyRecords, useRecord, useRecordsWhere } from "../../../state/records";
import { useNames } from "../../../state/work/names";
import { t } from "../../../strings/quick";
import { Button } from "../../kit/Button";
import { Column } from "../../kit/Layout";
import { ListRow } from "../../kit/ListRow";
import { RowGroup } from "../../kit/RowGroup";
import { SectionLabel } from "../../kit/SectionLabel";

const tasks = companyRecords("tasks");
const open = (id: string): void => router.push({ pathname: "/work/[id]", params: { id } });

/** A meeting's tasks, or the meeting that a task came from. */
export function Minutes({ task }: { task: Task }): ReactNode {
  if (task.calendarKind === "meeting") return <TasksOfMeeting meetingId={task.id} />;
  return task.meetingId && <MeetingOfTask meetingId={task.meetingId} />;
}

function TasksOfMeeting({ meetingId }: { meetingId: string }): ReactNode {
  const { records } = useRecordsWhere(tasks, "meetingId", meetingId);
  const { memberName } = useNames();
  // A weekly meeting gathers tasks for years, so only the latest are listed.
  const shown = [...records]
    .sort(
      (a, b) =>
        b.createdAt.slice(0, 10).localeCompare(a.createdAt.slice(0, 10)) ||
        a.id.localeCompare(b.id),
    )
    .slice(0, 30);
  return (
    <Column>
      {shown.length > 0 && <SectionLabel>{t("fromMinutes")}</SectionLabel>}
      <RowGroup>
        {shown.map(({ id, title, assigneeId, status }) => (
          <ListRow
            key={id}
            icon={
              status === "done"
                ? "checkmark-circle"
                : status === "cancelled"
                  ? "close-circle-outline"
                  : "ellipse-outline"
            }
            title={title}
            subtitle={memberName(assigneeId)}
            onPress={() => open(id)}
          />
        ))}
      </RowGroup>
      <Button
        look="quiet"
        icon="flash-outline"
        label={t("addMinutes")}
        onPress={() => router.push({ pathname: "/work/quick", params: { meeting: meetingId } })}
      />
    </Column>
  );
}

/** Shows nothing to someone who may not read the meeting. */
function MeetingOfTask({ meetingId }: { meetingId: string }): ReactNode {
  const record = useRecord(tasks, meetingId);
  if (!record) return null;
  return (
    <RowGroup>
      <ListRow
        icon="people-outline"
        title={record.title}
        subtitle={t("fromMeeting")}
        onPress={() => open(meetingId)}
      />
    </RowGroup>
  );
}
