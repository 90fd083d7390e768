import { countOf, type Measure } from "@nhip/shared/api/report";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/report";
import { formatCount } from "../../ui/format";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText, type Tone } from "../kit/AppText";
import { Card } from "../kit/Card";
import { Icon } from "../kit/Icon";
import { Column, Row } from "../kit/Layout";
import { Tap } from "../kit/Tap";
import { FigureCell } from "./FigureCell";
import { ProgressMeter } from "./Meter";
import { fullName, type NamedReport, type NamedRow } from "./namedReport";
import { openMeasure } from "./openFigure";
import { PersonMark } from "./PersonMark";
import { percentText } from "./wording";

const MEASURES: Measure[] = ["done", "overdue", "open"];
const PUNCTUALITY: Measure[] = ["doneOnTime", "doneLate"];
const TONES: Partial<Record<Measure, Tone>> = {
  done: "success",
  overdue: "danger",
  doneLate: "warning",
};

interface Props {
  named: NamedReport;
  row: NamedRow;
  /** Narrows the report to this company, department or project. */
  onFocus?: () => void;
}

/** One company, department, project or person. */
export function RowCard({ named, row, onFocus }: Props): ReactNode {
  const isPerson = row.assigneeId !== undefined;
  const name = (
    <Column gap={0} style={styles.shrink}>
      <AppText variant="strong">{row.name}</AppText>
      {row.place ? (
        <AppText variant="caption" tone="muted">
          {row.place}
        </AppText>
      ) : null}
    </Column>
  );
  return (
    <Card style={styles.card}>
      <Row>
        {onFocus ? (
          <Tap
            aria-label={t("focusOn", { name: fullName(row) })}
            onPress={onFocus}
            style={styles.name}
          >
            {name}
            <Icon name="chevron-forward" size={16} tone="muted" />
          </Tap>
        ) : (
          <Row gap={10} grow>
            {isPerson && <PersonMark {...row} />}
            {name}
          </Row>
        )}
        <Tap
          aria-label={`${fullName(row)}, ${t("completion")}: ${percentText(row)}`}
          onPress={() => openMeasure(named, "counted", row)}
          style={styles.percent}
        >
          <AppText
            variant={row.percent === null ? "caption" : "heading"}
            tone={row.percent === null ? "muted" : "text"}
          >
            {percentText(row)}
          </AppText>
        </Tap>
      </Row>
      <ProgressMeter counts={row} />
      <Row wrap style={styles.figures}>
        {[...MEASURES, ...(isPerson && row.done > 0 ? PUNCTUALITY : [])].map((measure) => (
          <FigureCell
            key={measure}
            owner={fullName(row)}
            label={t(measure)}
            figure={formatCount(countOf(row, measure))}
            tone={countOf(row, measure) > 0 ? TONES[measure] : "muted"}
            onPress={() => openMeasure(named, measure, row)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8, paddingBottom: 8, gap: 6 },
  name: { flex: 1, minHeight: TOUCH_TARGET, gap: 4, flexDirection: "row", alignItems: "center" },
  shrink: { flexShrink: 1 },
  percent: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  figures: { marginTop: 2, rowGap: 2 },
});
