import { useValue } from "@legendapp/state/react";
import { isLeader, viewerOf } from "@nhip/shared/records/viewer";
import { BRIEF_PARTS } from "@nhip/shared/report/brief";
import { type ReportScope, reportScope } from "@nhip/shared/report/scope";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Restricted } from "../../components/admin/Restricted";
import { Column } from "../../components/kit/Layout";
import { SectionLabel } from "../../components/kit/SectionLabel";
import { RecordList } from "../../components/records/RecordList";
import { BriefTask, GroupingControl, PartChips } from "../../components/report/brief/BriefControls";
import { grouping$, useWorkNamer } from "../../components/report/brief/namedWork";
import { companiesText } from "../../components/report/namedReport";
import { Screen } from "../../components/shell/Screen";
import { usePage } from "../../hooks/usePage";
import { useBrief } from "../../state/report/useBrief";
import { useMe } from "../../state/session";
import { t } from "../../strings/brief";
import { NotFound } from "../NotFound";

/** The address may have been cut or typed. */
function readScope(json = ""): ReportScope | undefined {
  try {
    return reportScope.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** All the work that a report names, by department, project or person. */
export function ReportedWork(): ReactNode {
  const me = useMe();
  const scope = readScope(useLocalSearchParams<{ scope?: string }>().scope);
  if (!scope) return <NotFound />;
  const isAllowed = scope.companyIds.every((id) => isLeader(viewerOf(me, id)));
  return isAllowed ? <Groups scope={scope} /> : <Restricted to="managers" />;
}

function Groups({ scope }: { scope: ReportScope }): ReactNode {
  const { companies } = useMe();
  const [part, setPart] = usePage(BRIEF_PARTS);
  const grouping = useValue(grouping$);
  const brief = useBrief(scope);
  const { groupsOf } = useWorkNamer(scope.companyIds);
  const rows = groupsOf(brief.parts[part], grouping).flatMap(({ id, title, tasks }) => [
    { id, heading: `${title} · ${tasks.length}` },
    ...tasks.map(({ task }) => ({ id: task.id, task, part })),
  ]);
  return (
    <Screen
      compact
      title={t("title")}
      subtitle={companiesText(scope.companyIds, companies)}
      guide="report"
    >
      <RecordList
        source={brief}
        items={rows}
        kindOf={(row) => ("task" in row ? "task" : "heading")}
        renderRow={(row) =>
          "task" in row ? (
            <BriefTask task={row.task} part={row.part} />
          ) : (
            <SectionLabel>{row.heading}</SectionLabel>
          )
        }
        header={
          <Column gap={6}>
            <PartChips brief={brief} part={part} onPart={setPart} />
            <GroupingControl />
          </Column>
        }
        empty={{ icon: "checkmark-done-outline", title: t("nothing") }}
      />
    </Screen>
  );
}
