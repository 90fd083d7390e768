import type { RecordOf } from "@nhip/shared/records/resources";
import { fold } from "@nhip/shared/text";
import type { ReactNode } from "react";
import { KindModule } from "../../components/company/KindModule";
import { compareText } from "../../components/company/ordering";
import { useChipFilter } from "../../components/company/useChipFilter";
import { scriptKind } from "../../components/opportunities/scriptKind";
import { companyRecords, useRecords } from "../../state/records";
import { useCompany } from "../../state/session";

export function Scripts(): ReactNode {
  const companyId = useCompany()?.id;
  const scripts = useRecords(companyRecords("sales-scripts")).records.filter(
    (script) => script.companyId === companyId,
  );
  const stages = [...new Map(scripts.map(({ stage }) => [fold(stage), stage])).values()].sort(
    compareText,
  );
  const filter = useChipFilter<RecordOf<"sales-scripts">>(
    stages.map((stage) => [stage, (script) => fold(script.stage) === fold(stage)]),
  );
  return <KindModule module="scripts" kind={scriptKind} filter={filter} />;
}
