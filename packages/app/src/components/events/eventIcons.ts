import type { EventKind } from "@nhip/shared/events/records";
import type { IconName } from "../kit/Icon";

export const EVENT_ICONS: Record<EventKind, IconName> = {
  birthday: "gift-outline",
  anniversary: "ribbon-outline",
  memorial: "flame-outline",
  wedding: "heart-outline",
  funeral: "flower-outline",
};
