import { countOf } from "@nhip/shared/api/report";
import type { Day } from "@nhip/shared/days";
import type { ReactNode } from "react";
import type { Brief } from "../../state/report/useBrief";
import { t } from "../../strings/report";
import { Column } from "../kit/Layout";
import { SectionLabel } from "../kit/SectionLabel";
import { BriefCard } from "./brief/BriefCard";
import { Comparison } from "./Comparison";
import { Headline } from "./Headline";
import { HeaviestLoads } from "./HeaviestLoads";
import type { NamedReport } from "./namedReport";
import { RowCard } from "./RowCard";
import { TrendCard } from "./TrendCard";
import { WhoIsBehind } from "./WhoIsBehind";

interface Props {
  named: NamedReport;
  brief: Brief;
  today: Day;
  onCompany: (companyId: string) => void;
}

/** What a director reads first, most urgent on top. */
export function Overview({ named, brief, today, onCompany }: Props): ReactNode {
  const { scope, report, companies } = named;
  return (
    <Column gap={16}>
      <Headline named={named} />
      <WhoIsBehind named={named} />
      <HeaviestLoads named={named} />
      <BriefCard scope={scope} brief={brief} />
      {companies.length > 1 && !scope.projectId && countOf(report.total, "all") > 0 && (
        <Column>
          <SectionLabel>{t("companies")}</SectionLabel>
          {companies.map((row) => (
            <RowCard
              key={row.companyId}
              named={named}
              row={row}
              onFocus={() => onCompany(row.companyId!)}
            />
          ))}
        </Column>
      )}
      <Column>
        <Comparison named={named} today={today} />
        <TrendCard named={named} today={today} />
      </Column>
    </Column>
  );
}
