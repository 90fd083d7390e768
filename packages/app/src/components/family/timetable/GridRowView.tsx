import type { ClockTime } from "@nhip/shared/family/clock";
import type { MemberDay } from "@nhip/shared/family/memberDay";
import {
  type Band,
  chunk,
  type DayAndTime,
  type GridRow,
  MAX_COLUMNS,
} from "@nhip/shared/family/weekGrid";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../../strings/family";
import { formatDay } from "../../../ui/format";
import { AppText } from "../../kit/AppText";
import { Column, Row } from "../../kit/Layout";
import { MemberName } from "../MemberName";
import { GRID_GAP } from "./blockStyles";
import { Cells } from "./Cells";
import { RunBlock } from "./RunBlock";

interface Props {
  band: Band;
  row: GridRow;
  now?: DayAndTime;
}

export function GridRowView({ band, row, now }: Props): ReactNode {
  const timeIn = ({ date }: MemberDay): ClockTime | undefined =>
    date === now?.date ? now.time : undefined;

  if (row.kind === "now") {
    const line = (
      <Row gap={6}>
        <AppText variant="label" tone="danger">
          {band.across === "members" ? t("now", { time: now?.time ?? "" }) : now?.time}
        </AppText>
        <View style={styles.nowLine} />
      </Row>
    );
    if (band.across === "members") return line;
    return <Cells width={band.width}>{band.columns.map((column) => timeIn(column) && line)}</Cells>;
  }

  if (row.kind === "overlap") {
    const { column, runs } = row;
    return (
      <Column gap={GRID_GAP} style={styles.overlap}>
        <Row wrap style={styles.overlapHead}>
          <MemberName member={column.member} />
          <AppText variant="label" tone="warning">
            {t("sameTime")} · {formatDay(column.date, "withWeekday")}
          </AppText>
        </Row>
        {chunk(runs, MAX_COLUMNS).map((group) => (
          <Cells key={group[0]?.key} width={group.length}>
            {group.map((run) => (
              <RunBlock key={run.key} run={run} member={column.member} now={timeIn(column)} />
            ))}
          </Cells>
        ))}
      </Column>
    );
  }

  return (
    <Cells width={band.width}>
      {band.columns.map((column, index) =>
        row.cells[index]?.map((run) => (
          <RunBlock key={run.key} run={run} member={column.member} now={timeIn(column)} />
        )),
      )}
    </Cells>
  );
}

const styles = StyleSheet.create((theme) => ({
  nowLine: { flex: 1, height: 2, borderRadius: 1, backgroundColor: theme.colors.danger },
  overlap: {
    padding: GRID_GAP,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: theme.colors.warning,
  },
  overlapHead: { paddingHorizontal: 2, rowGap: 0 },
}));
