import type { LegendListRef } from "@legendapp/list/react-native";
import type { Company } from "@nhip/shared/api/accounts";
import { countOf } from "@nhip/shared/api/report";
import { NO_PROJECT } from "@nhip/shared/api/taskQuery";
import { isLeader, viewerOf } from "@nhip/shared/records/viewer";
import type { ReportScope } from "@nhip/shared/report/scope";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Restricted } from "../../components/admin/Restricted";
import { AppText } from "../../components/kit/AppText";
import { IconButton } from "../../components/kit/IconButton";
import { Column } from "../../components/kit/Layout";
import { List } from "../../components/kit/List";
import { Segmented } from "../../components/kit/Segmented";
import { Breakdown } from "../../components/report/Breakdown";
import { asOfText } from "../../components/report/exports";
import { useNamedReport } from "../../components/report/namedReport";
import { Overview } from "../../components/report/Overview";
import { ReportNotices } from "../../components/report/ReportNotices";
import { RowCard } from "../../components/report/RowCard";
import { ScopeControls } from "../../components/report/ScopeControls";
import { ShareSheet } from "../../components/report/ShareSheet";
import { Screen } from "../../components/shell/Screen";
import { useReport } from "../../state/report/useReport";
import { useMe } from "../../state/session";
import { useCompanyDay } from "../../state/work/time";
import { t } from "../../strings/report";

const VIEWS = ["byProject", "byPerson"] as const;

export function ProgressReport(): ReactNode {
  const me = useMe();
  const companies = me.companies.filter(({ id }) => isLeader(viewerOf(me, id)));
  if (companies.length === 0) return <Restricted to="managers" />;
  return <ReportScreen key={companies.map(({ id }) => id).join()} companies={companies} />;
}

function ReportScreen({ companies }: { companies: Company[] }): ReactNode {
  const link = useLocalSearchParams<{ companyId?: string; projectId?: string }>();
  const linked = companies.find(({ id }) => id === link.companyId);
  const [asked, setAsked] = useState<ReportScope>({
    companyIds: linked ? [linked.id] : companies.map(({ id }) => id),
    projectId: (linked && link.projectId) ?? null,
    period: null,
    withEvents: false,
  });
  const [view, setView] = useState<(typeof VIEWS)[number]>("byProject");
  const [sharing, setSharing] = useState(false);
  const list = useRef<LegendListRef>(null);
  const state = useReport(asked);
  const named = useNamedReport(state.shown);
  // Offline, the controls describe the report that is shown.
  const scope = state.error && named ? named.scope : asked;
  const { today } = useCompanyDay(scope.companyIds[0] ?? "");
  const isWaiting = state.isOther && !state.error;

  function change(changes: Partial<ReportScope>): void {
    setAsked({ ...scope, ...changes });
    void list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const hasTasks = named !== undefined && countOf(named.report.total, "all") > 0;
  const cards = named
    ? (view === "byPerson" ? named.people : named.projects).map((row) => ({
        named,
        row,
        onFocus:
          view === "byProject" && !scope.projectId
            ? () => change({ projectId: row.projectId ?? NO_PROJECT })
            : undefined,
      }))
    : [];

  return (
    <Screen
      guide="report"
      actions={
        <IconButton
          icon="share-outline"
          label={t("shareReport")}
          disabled={!named}
          onPress={() => setSharing(true)}
        />
      }
    >
      <List
        ref={list}
        items={cards}
        keyOf={({ row }) => row.assigneeId ?? row.projectId ?? NO_PROJECT}
        renderRow={(card) => <RowCard {...card} />}
        rowHeight={136}
        header={
          <Column>
            <ScopeControls companies={companies} scope={scope} today={today} onChange={change} />
            <ReportNotices {...state} />
            {named && (
              <Column gap={16} aria-busy={isWaiting} style={isWaiting && styles.waiting}>
                <Overview
                  named={named}
                  today={today}
                  onCompany={(id) => change({ companyIds: [id] })}
                />
                {hasTasks && (
                  <Segmented
                    label={t("view")}
                    options={VIEWS.map((value) => ({ value, label: t(value) }))}
                    value={view}
                    onChange={setView}
                  />
                )}
                {hasTasks && view === "byProject" && <Breakdown named={named} />}
              </Column>
            )}
          </Column>
        }
        footer={
          named && (
            <AppText variant="caption" tone="muted">
              {t("method")} {asOfText(named)}.
            </AppText>
          )
        }
      />
      {sharing && named && <ShareSheet named={named} onClose={() => setSharing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ waiting: { opacity: 0.5 } });
