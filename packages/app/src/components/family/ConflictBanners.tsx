import type { Conflict } from "@nhip/shared/family/conflicts";
import type { FamilyMember } from "@nhip/shared/family/records";
import type { Run } from "@nhip/shared/family/runs";
import type { ReactNode } from "react";
import { t } from "../../strings/family";
import { formatDay } from "../../ui/format";
import { Banner } from "../kit/Banner";

interface Props {
  conflicts: readonly Conflict[];
  members: readonly FamilyMember[];
  /** Where the day is not plain from what stands around. */
  dated?: boolean;
}

function describe({ kind, runs: [a, b] }: Conflict, members: Props["members"]): string {
  const nameOf = (run: Run): string => members.find(({ id }) => id === run.memberId)?.name ?? "";
  const lesson = (run: Run): string => `${run.lessons[0].session.subject} (${run.startTime})`;
  const pickup = (run: Run): string => `${nameOf(run)} (${run.endTime})`;
  return kind === "overlap"
    ? t("overlap", { name: nameOf(a), first: lesson(a), second: lesson(b) })
    : t(a.place && b.place ? "pickupClash" : "pickupClashUnplaced", {
        adult: a.collector ?? "",
        first: pickup(a),
        second: pickup(b),
      });
}

export function ConflictBanners({ conflicts, members, dated }: Props): ReactNode {
  return conflicts.map((conflict) => (
    <Banner
      key={conflict.date + conflict.runs.map(({ key }) => key).join()}
      icon="warning-outline"
      text={
        (dated ? `${formatDay(conflict.date, "withWeekday")}: ` : "") + describe(conflict, members)
      }
    />
  ));
}
