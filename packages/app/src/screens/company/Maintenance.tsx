import type { RecordOf } from "@nhip/shared/records/resources";
import type { ReactNode } from "react";
import { KindModule } from "../../components/company/KindModule";
import { useChipFilter } from "../../components/company/useChipFilter";
import { maintenanceKind, standingOf } from "../../components/fleet/maintenanceKind";
import { mayMaintain } from "../../components/fleet/mayMaintain";
import { companyRecords, useRecords } from "../../state/records";
import { useServerToday } from "../../state/serverClock";
import { useCompany, useViewer } from "../../state/session";
import { t } from "../../strings/company";

export function Maintenance(): ReactNode {
  const today = useServerToday();
  const viewer = useViewer();
  const companyId = useCompany()?.id;
  const { records: vehicles } = useRecords(companyRecords("vehicles"));
  const filter = useChipFilter<RecordOf<"maintenance-items">>([
    [t("pending"), ({ status }) => status === "pending"],
    [t("overdue"), (item) => standingOf(item, today) === "overdue"],
    [t("done"), ({ status }) => status === "done"],
  ]);
  // Someone who is no manager may add work only to a vehicle that they hold.
  const held = mayMaintain(viewer)
    ? undefined
    : vehicles.find((vehicle) => vehicle.companyId === companyId && mayMaintain(viewer, vehicle));
  return (
    <KindModule
      module="maintenance"
      kind={maintenanceKind}
      filter={filter}
      mayAdd={held && true}
      preset={held && { vehicleId: held.id }}
    />
  );
}
