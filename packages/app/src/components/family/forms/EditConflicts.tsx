import type { Day } from "@nhip/shared/days";
import { afterEdit, type ClassEdit } from "@nhip/shared/family/classEdits";
import { comingConflicts, firstWeeks, involves } from "@nhip/shared/family/conflicts";
import type { Family } from "@nhip/shared/family/memberDay";
import { type ReactNode, useDeferredValue } from "react";
import { useToday } from "../../../state/clock";
import { useMyLife } from "../../../state/family/useMyLife";
import { ConflictBanners } from "../ConflictBanners";
import { FormClashes } from "../myDay/FormClashes";

const MAX_SHOWN = 3;

/** Ids for classes that are only tried out. */
export function trialIds(): () => string {
  let count = 0;
  return () => `00000000-0000-0000-0000-${String(++count).padStart(12, "0")}`;
}

interface Props {
  family: Family;
  edit: ClassEdit;
  /** The one day that the edit is about, if it is about one. */
  date?: Day;
}

/** Warns of what an edit would run into, without standing in its way. */
export function EditConflicts({ family, edit, date }: Props): ReactNode {
  const today = useToday();
  // Four weeks are searched, which must not hold up the tap that changed the form.
  const { saved, removed } = useDeferredValue(edit);
  const after = { ...family, classes: afterEdit(family.classes, { saved, removed }) };
  const life = useMyLife(after);
  if (saved.length === 0) return null;
  const days: [Day, Day] = date ? [date, date] : firstWeeks(saved, today);
  return (
    <>
      <ConflictBanners
        dated={!date}
        conflicts={comingConflicts(after, saved, days).slice(0, MAX_SHOWN)}
        members={family.members}
      />
      <FormClashes
        life={life}
        days={days}
        isOwn={([first, second]) =>
          first.kind !== "pickup" && second.kind === "pickup" && involves([second.pickup], saved)
        }
      />
    </>
  );
}
