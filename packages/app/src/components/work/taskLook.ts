import type { CalendarKind, TaskStatus } from "@nhip/shared/records/task";
import type { StatusTone } from "../kit/Badge";
import type { IconName } from "../kit/Icon";

export const STATUS_TONES: Record<TaskStatus, StatusTone> = {
  todo: "muted",
  doing: "accent",
  done: "success",
  cancelled: "muted",
};

export const KIND_ICONS: Record<CalendarKind, IconName> = {
  task: "list-outline",
  work: "calendar-outline",
  meeting: "people-outline",
  trip: "airplane-outline",
};
