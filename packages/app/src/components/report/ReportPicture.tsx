import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/report";
import { t as panel } from "../../strings/reportPanel";
import { formatCount } from "../../ui/format";
import { AppText } from "../kit/AppText";
import { Card } from "../kit/Card";
import { Column, Row } from "../kit/Layout";
import { SectionLabel } from "../kit/SectionLabel";
import { Tile } from "../kit/Tile";
import { ProgressMeter } from "./Meter";
import { fullName, type NamedReport } from "./namedReport";
import { asOfText, doneOfText, percentText } from "./wording";

const MAX_ROWS = 5;

/** The report in brief, as it is shared. */
export function ReportPicture({ named, ref }: { named: NamedReport; ref: Ref<View> }): ReactNode {
  const { total, overdueBefore } = named.report;
  const { behind } = named;
  const byCompany = named.companies.length > 1 && !named.scope.projectId;
  const rows = byCompany ? named.companies : named.projects;
  return (
    <View ref={ref} collapsable={false} style={styles.picture}>
      <Column gap={0}>
        <AppText variant="heading">{panel("report")}</AppText>
        <AppText variant="small" tone="muted">
          {named.subject}
        </AppText>
      </Column>
      <Row wrap>
        <Tile tinted label={t("completion")} figure={percentText(total)} hint={doneOfText(total)} />
        <Tile
          label={t("overdue")}
          figure={formatCount(total.overdue)}
          tone={total.overdue > 0 ? "danger" : "text"}
          hint={
            overdueBefore > 0 ? `${t("overdueBefore")}: ${formatCount(overdueBefore)}` : undefined
          }
        />
      </Row>
      {rows.length > 0 && (
        <Card style={styles.rows}>
          <SectionLabel>{t(byCompany ? "companies" : "byProject")}</SectionLabel>
          {rows.slice(0, MAX_ROWS).map((row) => (
            <Column key={row.companyId ?? row.projectId} gap={2}>
              <Line name={fullName(row)} figure={percentText(row)} />
              <ProgressMeter counts={row} />
            </Column>
          ))}
          <Rest count={rows.length - MAX_ROWS} />
        </Card>
      )}
      {behind.length > 0 && (
        <Card>
          <SectionLabel>{t("behind")}</SectionLabel>
          {behind.slice(0, MAX_ROWS).map((row) => (
            <Line
              key={row.companyId + row.assigneeId}
              name={fullName(row)}
              figure={formatCount(row.overdue)}
              tone="danger"
            />
          ))}
          <Rest count={behind.length - MAX_ROWS} />
        </Card>
      )}
      <AppText variant="caption" tone="muted">
        Nhịp · {asOfText(named.report)}
      </AppText>
    </View>
  );
}

function Line({
  name,
  figure,
  tone,
}: {
  name: string;
  figure: string;
  tone?: "danger";
}): ReactNode {
  return (
    <Row>
      <AppText variant="small" grow>
        {name}
      </AppText>
      <AppText variant="strong" tone={tone}>
        {figure}
      </AppText>
    </Row>
  );
}

function Rest({ count }: { count: number }): ReactNode {
  if (count <= 0) return null;
  return (
    <AppText variant="caption" tone="muted">
      {t("andMore", { count })}
    </AppText>
  );
}

const styles = StyleSheet.create((theme) => ({
  picture: { padding: 14, gap: 8, backgroundColor: theme.colors.sunken },
  rows: { gap: 8 },
}));
