import { useValue } from "@legendapp/state/react";
import { BRIEF_PARTS } from "@nhip/shared/report/brief";
import type { ReportScope } from "@nhip/shared/report/scope";
import type { ReactNode } from "react";
import { usePage } from "../../../hooks/usePage";
import { useBrief } from "../../../state/report/useBrief";
import { t } from "../../../strings/brief";
import { Column } from "../../kit/Layout";
import { SectionLabel } from "../../kit/SectionLabel";
import { RecordList } from "../../records/RecordList";
import { Screen } from "../../shell/Screen";
import { useCoverageText } from "../namedReport";
import { BriefTask, GroupingControl, PartChips } from "./BriefControls";
import { grouping$, useWorkNamer } from "./namedWork";

/** All the work that a report names, by department, project or person. */
export function ReportedWork({ scope }: { scope: ReportScope }): ReactNode {
  const coverageText = useCoverageText();
  const [part, setPart] = usePage(BRIEF_PARTS);
  const grouping = useValue(grouping$);
  const brief = useBrief(scope);
  const { groupsOf } = useWorkNamer(scope.companyIds);
  const rows = groupsOf(brief.parts[part], grouping).flatMap(({ id, title, tasks }) => [
    { id, heading: `${title} · ${tasks.length}` },
    ...tasks.map(({ task }) => ({ id: task.id, task, part })),
  ]);
  return (
    <Screen compact title={t("title")} subtitle={coverageText(scope.companyIds)} guide="report">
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
