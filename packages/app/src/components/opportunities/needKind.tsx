import { createLinkedSearch } from "@nhip/shared/linkedSearch";
import type { RecordOf } from "@nhip/shared/records/resources";
import { NEED_OWNER_TYPES, NEED_STATUSES } from "@nhip/shared/records/sales";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { companyRecords, useRecord } from "../../state/records";
import { updateWithUndo } from "../../state/undoable";
import { t } from "../../strings/company";
import type { FieldsProps, Kind, RecordProps, Rights } from "../company/kind";
import { openRecord } from "../company/kind";
import { KindCard } from "../company/KindCard";
import { useRecordOptions } from "../company/options";
import { newestFirst } from "../company/ordering";
import { ChoiceField } from "../forms/ChoiceField";
import { PickerField } from "../forms/PickerField";
import { TextField } from "../forms/TextField";
import { Badge } from "../kit/Badge";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { Segmented } from "../kit/Segmented";
import type { SwipeAction } from "../kit/SwipeRow";
import { Facts } from "../records/Facts";

const type = "needs";
const OWNER_TYPES = { company: "prospect-companies", contact: "prospect-contacts" } as const;
const TONES = { open: "accent", won: "success", lost: "muted" } as const;
const TITLE_LENGTH = 60;

function useOwnerName({ ownerType, ownerId }: RecordOf<typeof type>): string | undefined {
  return useRecord(companyRecords(OWNER_TYPES[ownerType]), ownerId)?.name;
}

/** A contact's need is found by their company too. */
function ownerNames({ ownerType, ownerId }: RecordOf<typeof type>): (string | undefined)[] {
  const contact =
    ownerType === "contact" ? companyRecords("prospect-contacts").get(ownerId) : undefined;
  const company = companyRecords("prospect-companies").get(contact?.prospectCompanyId ?? ownerId);
  return [contact?.name, company?.name];
}

function actions(need: RecordOf<typeof type>, { mayEdit }: Rights): SwipeAction[] {
  if (!mayEdit) return [];
  const mark = (status: typeof need.status) => () =>
    updateWithUndo(companyRecords(type), need, { status }, t(`marked.${status}`));
  if (need.status !== "open")
    return [{ label: t("reopen"), icon: "refresh", tone: "accent", onPress: mark("open") }];
  return [
    { label: t("won"), icon: "checkmark", tone: "success", onPress: mark("won") },
    { label: t("lost"), icon: "close", tone: "warning", onPress: mark("lost") },
  ];
}

function titleOf({ description }: RecordOf<typeof type>): string {
  return description.length > TITLE_LENGTH ? `${description.slice(0, TITLE_LENGTH)}…` : description;
}

function Card({ record }: RecordProps<typeof type>): ReactNode {
  const owner = useOwnerName(record);
  return (
    <KindCard
      type={type}
      id={record.id}
      title={record.description}
      facts={[t(record.ownerType), owner]}
      trailing={<Badge label={t(record.status)} tone={TONES[record.status]} />}
    />
  );
}

function Details({ record }: RecordProps<typeof type>): ReactNode {
  const { ownerType, ownerId, description } = record;
  const owner = useOwnerName(record);
  return (
    <>
      <Facts
        facts={[
          [t("description"), description.length > TITLE_LENGTH && description],
          [t("status"), t(record.status)],
        ]}
      />
      <RowGroup title={t("belongsTo")}>
        {!!owner && (
          <ListRow
            title={owner}
            value={t(ownerType)}
            onPress={() => openRecord(OWNER_TYPES[ownerType], ownerId)}
          />
        )}
      </RowGroup>
    </>
  );
}

function Fields({ form, companyId }: FieldsProps<typeof type>): ReactNode {
  const ownerType = useWatch({ control: form.control, name: "ownerType" });
  const owners = useRecordOptions(OWNER_TYPES[ownerType], companyId, ({ name }) => name);
  return (
    <>
      <TextField form={form} name="description" kind="multiline" label={t("description")} />
      <Segmented
        label={t("belongsTo")}
        value={ownerType}
        options={NEED_OWNER_TYPES.map((value) => ({ value, label: t(value) }))}
        onChange={(value) => {
          if (value === ownerType) return;
          form.setValue("ownerType", value);
          form.setValue("ownerId", "");
        }}
      />
      <PickerField form={form} name="ownerId" label={t(ownerType)} options={owners} />
      <ChoiceField
        form={form}
        name="status"
        label={t("status")}
        options={NEED_STATUSES.map((value) => ({ value, label: t(value) }))}
      />
    </>
  );
}

export const needKind: Kind<typeof type> = {
  type,
  icon: "bulb-outline",
  guide: "opportunities",
  keepers: "bySales",
  titleOf,
  search: createLinkedSearch(({ description }) => [description], ownerNames),
  actions,
  compare: newestFirst,
  blank: () => ({ description: "", ownerType: "company", ownerId: "", status: "open" }),
  Card,
  Details,
  Fields,
};
