import type { CalendarKind, Task, TaskStatus } from "@nhip/shared/records/task";
import type { StatusTone } from "../kit/Badge";
import type { IconName } from "../kit/Icon";

export const STATUS_TONES: Record<TaskStatus | NonNullable<Task["review"]>, StatusTone> = {
  todo: "muted",
  doing: "accent",
  done: "success",
  cancelled: "muted",
  waiting: "warning",
  returned: "danger",
};

export const KIND_ICONS: Record<CalendarKind, IconName> = {
  task: "list-outline",
  work: "calendar-outline",
  meeting: "people-outline",
  trip: "airplane-outline",
};
