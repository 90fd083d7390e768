import { type RecordOf, RESOURCES } from "@nhip/shared/records/resources";
import { uniquePlate } from "@nhip/shared/records/uniqueName";
import { createSearch } from "@nhip/shared/search";
import { plateSpellings } from "@nhip/shared/spellings";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { companyRecords } from "../../state/records";
import { useViewer } from "../../state/session";
import { updateWithUndo } from "../../state/undoable";
import { useNames } from "../../state/work/names";
import { t } from "../../strings/company";
import { moduleName } from "../../strings/modules";
import type { FieldsProps, Kind, RecordProps } from "../company/kind";
import { openRecordForm, type Rights } from "../company/kind";
import { KindCard } from "../company/KindCard";
import { orNone, useMemberOptions } from "../company/options";
import { Related } from "../company/Related";
import { PickerField } from "../forms/PickerField";
import { TextField } from "../forms/TextField";
import { Badge } from "../kit/Badge";
import type { SwipeAction } from "../kit/SwipeRow";
import { Facts } from "../records/Facts";
import { maintenanceKind } from "./maintenanceKind";
import { mayMaintain } from "./mayMaintain";

const type = "vehicles";

function Card({ record: { id, plate, model, assignedTo } }: RecordProps<typeof type>): ReactNode {
  const { memberName } = useNames();
  return (
    <KindCard
      type={type}
      id={id}
      title={plate}
      facts={[model, assignedTo && memberName(assignedTo)]}
      trailing={!assignedTo && <Badge label={t("free")} tone="success" />}
    />
  );
}

function Details({ record }: RecordProps<typeof type>): ReactNode {
  const { id, companyId, assignedTo } = record;
  const { memberName } = useNames();
  const viewer = useViewer(companyId);
  return (
    <>
      <Facts
        facts={[
          [t("model"), record.model],
          [t("assignedTo"), assignedTo ? memberName(assignedTo) : t("free")],
        ]}
      />
      <Related
        title={moduleName("maintenance")}
        kind={maintenanceKind}
        link={{ companyId, vehicleId: id }}
        mayAdd={mayMaintain(viewer, record)}
      />
    </>
  );
}

function Fields({ form, companyId }: FieldsProps<typeof type>): ReactNode {
  const members = useMemberOptions(
    companyId,
    useWatch({ control: form.control, name: "assignedTo" }),
  );
  return (
    <>
      <TextField form={form} name="plate" autoCapitalize="characters" label={t("plate")} />
      <TextField form={form} name="model" label={t("model")} />
      <PickerField
        form={form}
        name="assignedTo"
        label={t("assignedTo")}
        options={orNone(members)}
      />
    </>
  );
}

function actions(vehicle: RecordOf<typeof type>, { viewer, mayEdit }: Rights): SwipeAction[] {
  const { id, companyId, plate } = vehicle;
  const schedule: SwipeAction = {
    label: t("schedule"),
    icon: "construct-outline",
    tone: "accent",
    onPress: () => openRecordForm("maintenance-items", { companyId, vehicleId: id }),
  };
  const release: SwipeAction = {
    label: t("release"),
    icon: "key-outline",
    tone: "warning",
    onPress: () =>
      updateWithUndo(companyRecords(type), vehicle, { assignedTo: null }, t("released", { plate })),
  };
  return [
    ...(mayMaintain(viewer, vehicle) ? [schedule] : []),
    ...(mayEdit && vehicle.assignedTo ? [release] : []),
  ];
}

export const vehicleKind: Kind<typeof type> = {
  type,
  icon: "car-outline",
  guide: "vehicles",
  keepers: "byManagers",
  deleteMessage: "deleteVehicle",
  titleOf: ({ plate }) => plate,
  search: createSearch(({ plate, model }) => [...plateSpellings(plate), model]),
  blank: () => ({ plate: "", model: "", assignedTo: null }),
  distinctFrom: (others) => ({ plate: uniquePlate(RESOURCES[type].fields.plate, others) }),
  actions,
  Card,
  Details,
  Fields,
};
