import type { Company } from "@nhip/shared/api/accounts";
import { NO_TEAM } from "@nhip/shared/api/taskQuery";
import type { Day } from "@nhip/shared/days";
import { isManager, viewerOf } from "@nhip/shared/records/viewer";
import { rangeAround } from "@nhip/shared/report/periods";
import type { ReportScope } from "@nhip/shared/report/scope";
import { type ReactNode, useState } from "react";
import { byName } from "../../state/admin/company";
import { companyRecords, useRecords } from "../../state/records";
import { useMe } from "../../state/session";
import { t } from "../../strings/report";
import { t as panel } from "../../strings/reportPanel";
import { Chip } from "../kit/Chip";
import { Column } from "../kit/Layout";
import { PickerSheet } from "../kit/PickerSheet";
import { Strip } from "../kit/Strip";
import { LargeTitle } from "../shell/LargeTitle";
import { DatesSheet } from "./DatesSheet";
import { companiesText, useCoverageText } from "./namedReport";
import { PeriodControl } from "./PeriodControl";
import { projectOptions } from "./projectOptions";
import { periodText } from "./wording";

interface Props {
  /** Those that the user manages. */
  companies: Company[];
  scope: ReportScope;
  today: Day;
  onChange: (changes: Partial<ReportScope>) => void;
}

/** The title, and the choice of company, period, project, department and kinds. */
export function ScopeControls({ companies, scope, today, onChange }: Props): ReactNode {
  const { companyIds, projectId, teamId, period, withEvents } = scope;
  const [sheet, setSheet] = useState<"company" | "team" | "project" | "dates">();
  const close = (): void => setSheet(undefined);
  const projects = useRecords(companyRecords("projects"))
    .records.filter(({ companyId }) => companyIds.includes(companyId))
    .sort(byName);
  const placeOf = ({ companyId }: { companyId: string }): string | undefined =>
    companyIds.length > 1 ? companiesText([companyId], companies) : undefined;
  const options = projectOptions(projects, placeOf);
  const me = useMe();
  const coverageText = useCoverageText();
  const teams = useRecords(companyRecords("teams"))
    .records.filter(
      ({ companyId }) => companyIds.includes(companyId) && isManager(viewerOf(me, companyId)),
    )
    .sort(byName)
    .map((team) => ({ value: team.id, label: team.name, hint: placeOf(team) }));
  const teamOptions = [
    { value: null, label: panel("allTeams") },
    ...teams,
    { value: NO_TEAM, label: t("noTeam") },
  ];
  const isCustom = period?.unit === "custom";

  return (
    <Column gap={6}>
      <LargeTitle
        title={panel("report")}
        subtitle={coverageText(companyIds)}
        onTitlePress={companies.length > 1 ? () => setSheet("company") : undefined}
      />
      <PeriodControl
        period={period}
        today={today}
        onChange={(next) => onChange({ period: next })}
      />
      <Strip>
        <Chip
          icon="folder-outline"
          label={options.find(({ value }) => value === projectId)?.label ?? panel("project")}
          selected={projectId ? true : undefined}
          onPress={() => setSheet("project")}
        />
        {(teams.length > 0 || !!teamId) && (
          <Chip
            icon="git-network-outline"
            label={
              (teamId && teamOptions.find(({ value }) => value === teamId)?.label) ?? panel("team")
            }
            selected={teamId ? true : undefined}
            onPress={() => setSheet("team")}
          />
        )}
        <Chip
          icon="calendar-outline"
          label={isCustom ? periodText(period) : t("custom")}
          selected={isCustom || undefined}
          onPress={() => setSheet("dates")}
        />
        <Chip
          label={t("withEvents")}
          selected={withEvents}
          onPress={() => onChange({ withEvents: !withEvents })}
        />
      </Strip>
      <PickerSheet
        open={sheet === "company"}
        onClose={close}
        title={t("company")}
        options={[
          { value: null, label: t("allCompanies") },
          ...companies.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        chosen={companyIds.length > 1 ? [null] : companyIds}
        onPick={(id) =>
          onChange({
            companyIds: id ? [id] : companies.map((one) => one.id),
            projectId: null,
            teamId: null,
          })
        }
      />
      <PickerSheet
        open={sheet === "project"}
        onClose={close}
        title={panel("project")}
        options={options}
        chosen={[projectId]}
        onPick={(id) => onChange({ projectId: id })}
      />
      <PickerSheet
        open={sheet === "team"}
        onClose={close}
        title={panel("team")}
        options={teamOptions}
        chosen={[teamId ?? null]}
        onPick={(id) => onChange({ teamId: id })}
      />
      {sheet === "dates" && (
        <DatesSheet
          initial={period ?? rangeAround(today, "month")}
          onApply={(range) => onChange({ period: { unit: "custom", ...range } })}
          onClose={close}
        />
      )}
    </Column>
  );
}
