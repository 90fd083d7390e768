import { addDays } from "@nhip/shared/days";
import type { Family } from "@nhip/shared/family/memberDay";
import { type Clash, clashesIn, type DayItem, isAhead, myDays } from "@nhip/shared/family/myDay";
import { useNow, useToday } from "../../../state/clock";
import { useMyLife } from "../../../state/family/useMyLife";
import { formatTime } from "../../../ui/format";

export const DAYS_SHOWN = 7;

/** A week from today, and those of its clashes that have yet to happen. */
export function useComingDays(family: Family): {
  items: DayItem[];
  ahead: DayItem[];
  clashes: Clash[];
} {
  const life = useMyLife(family);
  const today = useToday();
  const now = useNow();
  const items = myDays(life, today, addDays(today, DAYS_SHOWN - 1));
  const time = formatTime(now);
  const ahead = items.filter((item) => isAhead(item, today, time));
  return { items, ahead, clashes: clashesIn(ahead) };
}
