import type { LegendListRef } from "@legendapp/list/react-native";
import type { Company } from "@nhip/shared/api/accounts";
import { countOf, type RowKey } from "@nhip/shared/api/report";
import { NO_PROJECT, NO_TEAM } from "@nhip/shared/api/taskQuery";
import { isLeader, viewerOf } from "@nhip/shared/records/viewer";
import { type ReportScope, reportScope } from "@nhip/shared/report/scope";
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
import { ReportedWork } from "../../components/report/brief/ReportedWork";
import { useNamedReport } from "../../components/report/namedReport";
import { Overview } from "../../components/report/Overview";
import { ReportNotices } from "../../components/report/ReportNotices";
import { RowCard } from "../../components/report/RowCard";
import { ScopeControls } from "../../components/report/ScopeControls";
import { ShareSheet } from "../../components/report/share/ShareSheet";
import { asOfText } from "../../components/report/wording";
import { Screen } from "../../components/shell/Screen";
import { useBrief } from "../../state/report/useBrief";
import { useReport } from "../../state/report/useReport";
import { useMe } from "../../state/session";
import { useCompanyDay } from "../../state/work/time";
import { t } from "../../strings/report";

const VIEWS = { byProject: "projects", byPerson: "people", byTeam: "teams" } as const;
type View = keyof typeof VIEWS;

/** The address may have been cut or typed. */
function readScope(json = ""): ReportScope | undefined {
  try {
    return reportScope.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** The named work is a page of this route, since what two routes share is in every first load. */
export function ProgressReport(): ReactNode {
  const workOf = readScope(useLocalSearchParams<{ workOf?: string }>().workOf);
  const me = useMe();
  const companies = me.companies.filter(({ id }) => isLeader(viewerOf(me, id)));
  if (companies.length === 0) return <Restricted to="managers" />;
  if (workOf?.companyIds.every((id) => companies.some((company) => company.id === id))) {
    return <ReportedWork scope={workOf} />;
  }
  return <ReportScreen key={companies.map(({ id }) => id).join()} companies={companies} />;
}

function ReportScreen({ companies }: { companies: Company[] }): ReactNode {
  const link = useLocalSearchParams<{ companyId?: string; projectId?: string; teamId?: string }>();
  const linked = companies.find(({ id }) => id === link.companyId);
  const [asked, setAsked] = useState<ReportScope>({
    companyIds: linked ? [linked.id] : companies.map(({ id }) => id),
    projectId: (linked && link.projectId) ?? null,
    teamId: (linked && link.teamId) ?? null,
    period: null,
    withEvents: false,
  });
  const [chosenView, setView] = useState<View>("byProject");
  const [sharing, setSharing] = useState(false);
  const list = useRef<LegendListRef>(null);
  const state = useReport(asked);
  const named = useNamedReport(state.shown);
  // Offline, the controls describe the report that is shown.
  const scope = state.error && named ? named.scope : asked;
  const { today } = useCompanyDay(scope.companyIds[0] ?? "");
  const brief = useBrief(named?.scope ?? asked);
  const isWaiting = state.isOther && !state.error;

  function change(changes: Partial<ReportScope>): void {
    setAsked({ ...scope, ...changes });
    void list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const hasTasks = named !== undefined && countOf(named.report.total, "all") > 0;
  const views = (Object.keys(VIEWS) as View[]).filter((one) => named?.[VIEWS[one]].length);
  const view = views.includes(chosenView) ? chosenView : "byProject";
  function focusOn({ projectId, teamId }: RowKey): (() => void) | undefined {
    if (view === "byProject" && !scope.projectId)
      return () => change({ projectId: projectId ?? NO_PROJECT });
    if (view === "byTeam" && !scope.teamId) return () => change({ teamId: teamId ?? NO_TEAM });
    return undefined;
  }
  const cards = named?.[VIEWS[view]].map((row) => ({ named, row, onFocus: focusOn(row) })) ?? [];

  return (
    <Screen
      guide="report"
      actions={
        <IconButton
          icon="share-outline"
          label={t("shareReport")}
          disabled={!named || isWaiting || brief.status !== "ready"}
          onPress={() => setSharing(true)}
        />
      }
    >
      <List
        ref={list}
        items={cards}
        keyOf={({ row }) => [row.companyId, row.assigneeId, row.projectId, row.teamId].join()}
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
                  brief={brief}
                  today={today}
                  onCompany={(id) => change({ companyIds: [id] })}
                />
                {hasTasks && (
                  <Segmented
                    label={t("view")}
                    options={views.map((value) => ({ value, label: t(value) }))}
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
              {t("method")} {asOfText(named.report)}.
            </AppText>
          )
        }
      />
      {sharing && named && (
        <ShareSheet named={named} brief={brief} onClose={() => setSharing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ waiting: { opacity: 0.5 } });
