import type { Company } from "@nhip/shared/api/accounts";
import type { Day } from "@nhip/shared/days";
import { rangeAround } from "@nhip/shared/report/periods";
import type { ReportScope } from "@nhip/shared/report/scope";
import { type ReactNode, useState } from "react";
import { byName } from "../../state/admin/company";
import { companyRecords, useRecords } from "../../state/records";
import { t } from "../../strings/report";
import { t as panel } from "../../strings/reportPanel";
import { Chip } from "../kit/Chip";
import { Column } from "../kit/Layout";
import { PickerSheet } from "../kit/PickerSheet";
import { Strip } from "../kit/Strip";
import { LargeTitle } from "../shell/LargeTitle";
import { DatesSheet } from "./DatesSheet";
import { companiesText } from "./namedReport";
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

/** The title, and the choice of company, period, project and kinds. */
export function ScopeControls({ companies, scope, today, onChange }: Props): ReactNode {
  const { companyIds, projectId, period, withEvents } = scope;
  const [sheet, setSheet] = useState<"company" | "project" | "dates">();
  const close = (): void => setSheet(undefined);
  const projects = useRecords(companyRecords("projects"))
    .records.filter(({ companyId }) => companyIds.includes(companyId))
    .sort(byName);
  const options = projectOptions(projects, ({ companyId }) =>
    companyIds.length > 1 ? companiesText([companyId], companies) : undefined,
  );
  const isCustom = period?.unit === "custom";

  return (
    <Column gap={6}>
      <LargeTitle
        title={panel("report")}
        subtitle={companiesText(companyIds, companies)}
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
          onChange({ companyIds: id ? [id] : companies.map((one) => one.id), projectId: null })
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
