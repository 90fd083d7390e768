import type { Day } from "@nhip/shared/days";
import { type Clash, clashesIn, isAhead, myDays, type MyLife } from "@nhip/shared/family/myDay";
import type { ReactNode } from "react";
import { useNow, useToday } from "../../../state/clock";
import { dayText } from "../../../strings/myDay";
import { formatTime } from "../../../ui/format";
import { AppText } from "../../kit/AppText";
import { ClashCards } from "./ClashCards";

const MAX_SHOWN = 2;

interface Props {
  /** As it would be once the form is saved. */
  life: MyLife;
  days: [from: Day, to: Day];
  /** Whether the form is the cause of a clash. */
  isOwn: (clash: Clash) => boolean;
  editedId?: string;
}

/** Warns of what a form would run into in the user's own days, without standing in its way. */
export function FormClashes({ life, days, isOwn, editedId }: Props): ReactNode {
  const today = useToday();
  const time = formatTime(useNow());
  const items = myDays(life, ...days);
  const clashes = clashesIn(items.filter((item) => isAhead(item, today, time))).filter(isOwn);
  return (
    <>
      <ClashCards clashes={clashes.slice(0, MAX_SHOWN)} family={life.family} editedId={editedId} />
      {clashes.length > MAX_SHOWN && (
        <AppText variant="small" tone="warning">
          {dayText("moreClashes", { count: clashes.length - MAX_SHOWN })}
        </AppText>
      )}
    </>
  );
}
