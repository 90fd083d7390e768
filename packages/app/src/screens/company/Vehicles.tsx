import type { RecordOf } from "@nhip/shared/records/resources";
import type { ReactNode } from "react";
import { KindModule } from "../../components/company/KindModule";
import { useChipFilter } from "../../components/company/useChipFilter";
import { vehicleKind } from "../../components/fleet/vehicleKind";
import { useUser } from "../../state/session";
import { t } from "../../strings/company";

export function Vehicles(): ReactNode {
  const user = useUser();
  const filter = useChipFilter<RecordOf<"vehicles">>([
    [t("mine"), ({ assignedTo }) => assignedTo === user.id],
    [t("assigned"), ({ assignedTo }) => assignedTo !== null],
    [t("free"), ({ assignedTo }) => assignedTo === null],
  ]);
  return <KindModule module="vehicles" kind={vehicleKind} filter={filter} />;
}
