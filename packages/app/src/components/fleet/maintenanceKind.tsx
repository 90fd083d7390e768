import { addDays, type Day } from "@nhip/shared/days";
import { createLinkedSearch } from "@nhip/shared/linkedSearch";
import type { RecordOf } from "@nhip/shared/records/resources";
import { plateSpellings } from "@nhip/shared/spellings";
import type { ReactNode } from "react";
import { confirm } from "../../state/confirm";
import { companyRecords, useRecord } from "../../state/records";
import { serverToday, useServerToday } from "../../state/serverClock";
import { useViewer } from "../../state/session";
import { updateWithUndo } from "../../state/undoable";
import { t } from "../../strings/company";
import { formatDay, formatNearDay } from "../../ui/format";
import type { FieldsProps, Kind, RecordProps } from "../company/kind";
import type { Rights } from "../company/kind";
import { KindCard } from "../company/KindCard";
import { orNone, useRecordOptions } from "../company/options";
import { DateField } from "../forms/DateField";
import { PickerField } from "../forms/PickerField";
import { TextField } from "../forms/TextField";
import { Badge } from "../kit/Badge";
import type { SwipeAction } from "../kit/SwipeRow";
import { Facts } from "../records/Facts";
import { mayMaintain } from "./mayMaintain";

const type = "maintenance-items";
type Item = RecordOf<typeof type>;
const items = companyRecords(type);
const vehicles = companyRecords("vehicles");
const TONES = { pending: "muted", overdue: "danger", done: "success" } as const;

export function standingOf({ status, dueDate }: Item, today: Day): keyof typeof TONES {
  return status === "pending" && dueDate < today ? "overdue" : status;
}

function Card({ record }: RecordProps<typeof type>): ReactNode {
  const today = useServerToday();
  const vehicle = useRecord(vehicles, record.vehicleId);
  const standing = standingOf(record, today);
  return (
    <KindCard
      type={type}
      id={record.id}
      title={record.title}
      facts={[vehicle?.plate, formatNearDay(record.dueDate, today)]}
      trailing={<Badge label={t(standing)} tone={TONES[standing]} />}
    />
  );
}

function Details({ record }: RecordProps<typeof type>): ReactNode {
  const today = useServerToday();
  const vehicle = useRecord(vehicles, record.vehicleId);
  return (
    <Facts
      facts={[
        [t("vehicle"), vehicle && `${vehicle.plate} · ${vehicle.model}`],
        [t("dueDate"), formatDay(record.dueDate, "long")],
        [t("status"), t(standingOf(record, today))],
      ]}
    />
  );
}

function Fields({ form, companyId }: FieldsProps<typeof type>): ReactNode {
  const viewer = useViewer(companyId);
  const options = useRecordOptions("vehicles", companyId, (vehicle) =>
    mayMaintain(viewer, vehicle) ? vehicle.plate : undefined,
  );
  return (
    <>
      <TextField form={form} name="title" label={t("work")} />
      <PickerField
        form={form}
        name="vehicleId"
        label={t("vehicle")}
        options={mayMaintain(viewer) ? orNone(options) : options}
      />
      <DateField form={form} name="dueDate" label={t("dueDate")} />
    </>
  );
}

async function askAndFinish(item: Item): Promise<void> {
  if (
    await confirm({ title: t("markDoneTitle", { name: item.title }), confirmLabel: t("markDone") })
  )
    await updateWithUndo(items, item, { status: "done" }, t("marked.done"));
}

function postpone(item: Item): Promise<void> {
  const today = serverToday();
  const dueDate = addDays(item.dueDate > today ? item.dueDate : today, 7);
  return updateWithUndo(items, item, { dueDate }, t("postponed", { date: formatDay(dueDate) }));
}

function actions(item: Item, { mayEdit }: Rights): SwipeAction[] {
  if (!mayEdit) return [];
  if (item.status === "done")
    return [
      {
        label: t("reopen"),
        icon: "refresh",
        tone: "accent",
        onPress: () => updateWithUndo(items, item, { status: "pending" }, t("marked.open")),
      },
    ];
  return [
    { label: t("markDone"), icon: "checkmark", tone: "success", onPress: () => askAndFinish(item) },
    { label: t("postpone"), icon: "time-outline", tone: "warning", onPress: () => postpone(item) },
  ];
}

/** Pending work first, soonest on top; then what is done, latest on top. */
function compare(first: Item, second: Item): number {
  if (first.status !== second.status) return first.status === "pending" ? -1 : 1;
  return (
    (Date.parse(first.dueDate) - Date.parse(second.dueDate)) * (first.status === "pending" ? 1 : -1)
  );
}

export const maintenanceKind: Kind<typeof type> = {
  type,
  icon: "construct-outline",
  guide: "maintenance",
  keepers: "byManagers",
  titleOf: ({ title }) => title,
  search: createLinkedSearch(
    ({ title }) => [title],
    ({ vehicleId }) => {
      const vehicle = vehicleId ? vehicles.get(vehicleId) : undefined;
      return [...plateSpellings(vehicle?.plate), vehicle?.model];
    },
  ),
  blank: ({ today }) => ({ title: "", vehicleId: null, dueDate: today, status: "pending" }),
  compare,
  actions,
  Card,
  Details,
  Fields,
};
