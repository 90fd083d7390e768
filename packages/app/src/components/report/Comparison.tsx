import { previousPeriod } from "@nhip/shared/report/periods";
import type { ReactNode } from "react";
import { t } from "../../strings/report";
import { formatCount } from "../../ui/format";
import { Card } from "../kit/Card";
import { Row } from "../kit/Layout";
import { SectionLabel } from "../kit/SectionLabel";
import { FigureCell } from "./FigureCell";
import type { NamedReport } from "./namedReport";
import { openFigure } from "./openFigure";
import { changeText, percentText, periodText } from "./wording";

const COMPARED = [
  { count: "percent", label: "completion", measure: "counted", better: 1 },
  { count: "done", label: "done", measure: "done", better: 1 },
  { count: "overdue", label: "overdue", measure: "overdue", better: -1 },
] as const;

/** The change from the period before. Each cell opens that period's tasks. */
export function Comparison({ named: { scope, report } }: { named: NamedReport }): ReactNode {
  if (!scope.period || !report.previous) return null;
  const before = report.previous.total;
  const period = periodText(previousPeriod(scope.period));
  return (
    <Card>
      <SectionLabel>{t("comparedWith", { period })}</SectionLabel>
      <Row wrap>
        {COMPARED.map(({ count, label, measure, better }) => {
          const [now, then] = [report.total[count], before[count]];
          const change = now === null || then === null ? null : now - then;
          return (
            <FigureCell
              key={count}
              owner={period}
              label={t(label)}
              figure={change === null ? "–" : changeText(change, count === "percent")}
              tone={!change ? "muted" : change * better > 0 ? "success" : "danger"}
              hint={
                then === null
                  ? t("noData")
                  : t("was", {
                      figure: count === "percent" ? percentText(before) : formatCount(then),
                    })
              }
              onPress={() => openFigure(scope, { measure, period: "previous" }, period)}
            />
          );
        })}
      </Row>
    </Card>
  );
}
