import { countOf } from "@nhip/shared/api/report";
import type { ReactNode } from "react";
import { t } from "../../strings/report";
import { BarChart } from "./BarChart";
import { fullName, type NamedReport } from "./namedReport";
import { openMeasure } from "./openFigure";

const MAX_BARS = 5;

export function HeaviestLoads({ named }: { named: NamedReport }): ReactNode {
  const loaded = named.people.filter((row) => countOf(row, "open") > 0);
  if (loaded.length < 2) return null;
  return (
    <BarChart
      title={t("heaviestLoads")}
      bars={loaded.slice(0, MAX_BARS).map((row) => ({
        label: fullName(row),
        count: countOf(row, "open"),
        overdue: row.overdue,
        color: "accent",
        onPress: () => openMeasure(named, "open", row),
      }))}
    />
  );
}
