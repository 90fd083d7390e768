import { useValue } from "@legendapp/state/react";
import type { Task } from "@nhip/shared/records/task";
import { isDoneLate, isEvent, isOverdue } from "@nhip/shared/work/rules";
import type { ReactNode } from "react";
import { serverNow$ } from "../../../state/serverClock";
import { useUser } from "../../../state/session";
import { useCompanyDay } from "../../../state/work/time";
import { t as words } from "../../../strings/work";
import { t as review } from "../../../strings/workReview";
import { t } from "../../../strings/workTask";
import { AppText } from "../../kit/AppText";
import { Badge } from "../../kit/Badge";
import { Column, Row } from "../../kit/Layout";
import { UnsentMark } from "../../sync/UnsentMark";
import { StatusBadges } from "../StatusBadges";
import { BlockedCard, TimeRequestCard } from "./HoldUpCards";
import { LateCard } from "./LateCard";
import { ReviewCard } from "./ReviewCard";
import { StatusActions } from "./StatusActions";
import { useShownOccurrence } from "./useShownOccurrence";

/** Where the task stands and, for those who may edit it, the ways to change that. */
export function TaskStatusBar({ task, mayEdit }: { task: Task; mayEdit: boolean }): ReactNode {
  const { timeZone } = useCompanyDay(task.companyId);
  const overdue = useValue(() => isOverdue(task, serverNow$.get(), timeZone));
  const isMine = useUser().id === task.assigneeId;
  const shown = useShownOccurrence(task);
  const isSkipped = shown && isEvent(task) && task.repeat?.skipped?.includes(shown.firstDay);
  return (
    <Column>
      <Row wrap>
        <StatusBadges task={task} showsTodo={!isEvent(task)} />
        {isSkipped && <Badge tone="warning" label={t("dayOff")} />}
        {overdue && <Badge tone="danger" label={words("overdue")} />}
        {isDoneLate(task, timeZone) && <Badge tone="warning" label={t("doneLate")} />}
        {task.needsReview && !task.review && task.status !== "done" && (
          <Badge label={t("needsReview")} />
        )}
        {task.important && <Badge tone="warning" label={words("important")} />}
        {task.calendarKind !== "task" && <Badge label={words(task.calendarKind)} />}
        <UnsentMark id={task.id} />
      </Row>
      {task.status === "cancelled" && task.changeNote ? (
        <AppText tone="muted">{review("reasonIs", { reason: task.changeNote })}</AppText>
      ) : null}
      <ReviewCard task={task} />
      {task.blockedReason ? <BlockedCard task={task} mayEdit={mayEdit} /> : null}
      {task.requestedDue ? <TimeRequestCard task={task} day={task.requestedDue} /> : null}
      {overdue && mayEdit && !isMine && <LateCard task={task} />}
      {!mayEdit && (
        <AppText variant="caption" tone="muted">
          {t("mayNotEdit")}
        </AppText>
      )}
      {mayEdit && task.review !== "waiting" && <StatusActions task={task} />}
    </Column>
  );
}
