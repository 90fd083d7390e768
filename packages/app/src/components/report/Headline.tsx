import { countOf } from "@nhip/shared/api/report";
import type { ReactNode } from "react";
import { t } from "../../strings/report";
import { formatCount, formatDay } from "../../ui/format";
import { Row } from "../kit/Layout";
import { Tile } from "../kit/Tile";
import type { NamedReport } from "./namedReport";
import { openFigure, openMeasure } from "./openFigure";
import { doneOfText, percentText } from "./wording";

export function Headline({ named }: { named: NamedReport }): ReactNode {
  const { scope, report, subject } = named;
  const { total, overdueBefore } = report;
  const behind = report.byPerson.filter(({ overdue }) => overdue > 0).length;
  return (
    <Row wrap>
      <Tile
        tinted
        label={t("completion")}
        figure={percentText(total)}
        hint={total.percent === null ? undefined : doneOfText(total)}
        onPress={() => openMeasure(named, "counted")}
      />
      <Tile
        label={t("overdue")}
        figure={formatCount(total.overdue)}
        tone={total.overdue > 0 ? "danger" : "text"}
        hint={
          behind > 0
            ? t("peopleBehind", { count: behind })
            : named.behind.length > 0
              ? undefined
              : t("nobodyBehind")
        }
        onPress={() => openMeasure(named, "overdue")}
      />
      {(["open", "done"] as const).map((measure) => (
        <Tile
          key={measure}
          label={t(measure)}
          figure={formatCount(countOf(total, measure))}
          onPress={() => openMeasure(named, measure)}
        />
      ))}
      {scope.period && overdueBefore > 0 && (
        <Tile
          label={t("overdueBefore")}
          figure={formatCount(overdueBefore)}
          tone="danger"
          hint={t("overdueBeforeHint", { day: formatDay(scope.period.from) })}
          onPress={() => openFigure(scope, { measure: "overdueBefore" }, subject)}
        />
      )}
    </Row>
  );
}
