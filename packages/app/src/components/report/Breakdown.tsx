import { countOf } from "@nhip/shared/api/report";
import { TASK_STATUSES } from "@nhip/shared/records/task";
import type { ReactNode } from "react";
import { t } from "../../strings/report";
import { Column } from "../kit/Layout";
import { BarChart } from "./BarChart";
import type { NamedReport } from "./namedReport";
import { openMeasure } from "./openFigure";

const STATUS_COLORS = {
  todo: "accentLine",
  doing: "accent",
  done: "success",
  cancelled: "muted",
} as const;

/** The bars by status and by task type. */
export function Breakdown({ named }: { named: NamedReport }): ReactNode {
  return (
    <Column>
      <BarChart
        title={t("byStatus")}
        bars={TASK_STATUSES.map((status) => ({
          label: t(status),
          count: named.report.total[status],
          color: STATUS_COLORS[status],
          onPress: () => openMeasure(named, status),
        }))}
      />
      <BarChart
        title={t("byType")}
        bars={named.types.map((row) => ({
          label: row.name,
          count: countOf(row, "all"),
          color: "accent",
          onPress: () => openMeasure(named, "all", row),
        }))}
      />
    </Column>
  );
}
