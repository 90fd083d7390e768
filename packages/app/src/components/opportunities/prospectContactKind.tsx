import { createLinkedSearch } from "@nhip/shared/linkedSearch";
import { phoneSpellings } from "@nhip/shared/spellings";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { companyRecords, useRecord } from "../../state/records";
import { useNames } from "../../state/work/names";
import { t } from "../../strings/company";
import { ContactFields } from "../company/ContactFields";
import type { FieldsProps, Kind, RecordProps } from "../company/kind";
import { openRecord } from "../company/kind";
import { KindCard } from "../company/KindCard";
import { orNone, useRecordOptions } from "../company/options";
import { Related } from "../company/Related";
import { useRights } from "../company/useRights";
import { PickerField } from "../forms/PickerField";
import { TextField } from "../forms/TextField";
import { Avatar } from "../kit/Avatar";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { ContactActions } from "../records/ContactActions";
import { Facts } from "../records/Facts";
import { HandlerField } from "./HandlerField";
import { needKind } from "./needKind";

const type = "prospect-contacts";
const prospects = companyRecords("prospect-companies");

function Card({ record }: RecordProps<typeof type>): ReactNode {
  const prospect = useRecord(prospects, record.prospectCompanyId);
  return (
    <KindCard
      type={type}
      id={record.id}
      title={record.name}
      leading={<Avatar name={record.name} />}
      facts={[record.title, prospect?.name]}
    />
  );
}

function Details({ record }: RecordProps<typeof type>): ReactNode {
  const { id, companyId, phone, email } = record;
  const prospect = useRecord(prospects, record.prospectCompanyId);
  const { memberName } = useNames();
  const { mayEdit } = useRights(type, record);
  return (
    <>
      <ContactActions phone={phone} email={email} />
      <Facts
        facts={[
          [t("jobTitle"), record.title],
          [t("phone"), phone],
          [t("email"), email],
          [t("owner"), memberName(record.salesOwnerId)],
        ]}
      />
      <RowGroup title={t("company")}>
        {prospect && (
          <ListRow
            icon="business-outline"
            title={prospect.name}
            onPress={() => openRecord("prospect-companies", prospect.id)}
          />
        )}
      </RowGroup>
      <Related
        title={t("needs")}
        kind={needKind}
        link={{ companyId, ownerType: "contact", ownerId: id }}
        mayAdd={mayEdit}
      />
    </>
  );
}

function Fields({ form, companyId }: FieldsProps<typeof type>): ReactNode {
  const companies = useRecordOptions("prospect-companies", companyId, ({ name }) => name);
  const standsAlone = !useWatch({ control: form.control, name: "prospectCompanyId" });
  return (
    <>
      <TextField form={form} name="name" label={t("name")} />
      <TextField form={form} name="title" label={t("jobTitle")} />
      <PickerField
        form={form}
        name="prospectCompanyId"
        label={t("company")}
        options={orNone(companies)}
      />
      <ContactFields form={form} />
      {standsAlone && <HandlerField form={form} name="salesOwnerId" companyId={companyId} />}
    </>
  );
}

export const prospectContactKind: Kind<typeof type> = {
  type,
  icon: "person-outline",
  guide: "opportunities",
  keepers: "bySales",
  deleteMessage: "deleteContact",
  titleOf: ({ name }) => name,
  search: createLinkedSearch(
    ({ name, title, phone, email }) => [name, title, ...phoneSpellings(phone), email],
    ({ prospectCompanyId: id }) => [id && prospects.get(id)?.name],
  ),
  blank: ({ userId }) => ({
    name: "",
    title: null,
    prospectCompanyId: null,
    phone: null,
    email: null,
    salesOwnerId: userId,
  }),
  Card,
  Details,
  Fields,
};
