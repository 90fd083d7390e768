import { useValue } from "@legendapp/state/react";
import type { Task } from "@nhip/shared/records/task";
import { currentOccurrence } from "@nhip/shared/work/placement";
import type { Occurrence } from "@nhip/shared/work/repeats";
import { isEvent, isOpen, isOverdue } from "@nhip/shared/work/rules";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { serverNow$ } from "../../state/serverClock";
import { useUser } from "../../state/session";
import { useNames } from "../../state/work/names";
import { useCompanyDay } from "../../state/work/time";
import { t } from "../../strings/work";
import { AppText, type Tone } from "../kit/AppText";
import { Badge } from "../kit/Badge";
import { Icon, type IconName } from "../kit/Icon";
import { Column, Row } from "../kit/Layout";
import { UnsentMark } from "../sync/UnsentMark";
import { StatusBadges } from "./StatusBadges";
import { datesText } from "./whenText";

export interface TaskSummaryProps {
  task: Task;
  /** Which of a repeating meeting's dates to show. The default is the next. */
  occurrence?: Occurrence;
  /** One more fact, such as the company. */
  note?: string;
}

/** What a task's card says. */
export function TaskSummary({ task, occurrence, note }: TaskSummaryProps): ReactNode {
  const { memberName, projectName } = useNames();
  const isMine = useUser().id === task.assigneeId;
  const { today, timeZone } = useCompanyDay(task.companyId);
  const overdue = useValue(() => isOverdue(task, serverNow$.get(), timeZone));
  const dates = occurrence ?? currentOccurrence(task, today, timeZone);
  const facts = [
    !isMine && memberName(task.assigneeId),
    isEvent(task) && task.location,
    projectName(task.projectId),
    note,
  ].filter(Boolean);

  return (
    <Column gap={3} grow>
      <Row gap={6}>
        <AppText variant="strong" tone={isOpen(task) ? "text" : "muted"} numberOfLines={2} grow>
          {task.title}
        </AppText>
        <UnsentMark id={task.id} />
        {task.repeat && <Mark icon="repeat" tone="muted" label={t("repeats")} />}
        {task.important && <Mark icon="star" tone="warning" label={t("important")} />}
      </Row>
      {facts.length > 0 && (
        <AppText variant="small" tone="muted" numberOfLines={1}>
          {facts.join(" · ")}
        </AppText>
      )}
      {(dates || task.status !== "todo" || task.blockedReason || task.requestedDue) && (
        <Row wrap gap={6} style={styles.footer}>
          {overdue && <Badge tone="danger" label={t("overdue")} />}
          <StatusBadges task={task} />
          {dates && (
            <AppText variant="small" tone={overdue ? "danger" : "muted"}>
              {datesText(task, dates, today, timeZone)}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

function Mark({ icon, tone, label }: { icon: IconName; tone: Tone; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size={17} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { rowGap: 2 } });
