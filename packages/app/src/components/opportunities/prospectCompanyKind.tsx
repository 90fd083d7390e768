import { createSearch } from "@nhip/shared/search";
import { phoneSpellings } from "@nhip/shared/spellings";
import type { ReactNode } from "react";
import { useNames } from "../../state/work/names";
import { t } from "../../strings/company";
import { ContactFields } from "../company/ContactFields";
import type { FieldsProps, Kind, RecordProps } from "../company/kind";
import { KindCard } from "../company/KindCard";
import { Related } from "../company/Related";
import { useRights } from "../company/useRights";
import { TextField } from "../forms/TextField";
import { ContactActions } from "../records/ContactActions";
import { Facts } from "../records/Facts";
import { HandlerField } from "./HandlerField";
import { needKind } from "./needKind";
import { prospectContactKind } from "./prospectContactKind";

const type = "prospect-companies";

function Card({ record }: RecordProps<typeof type>): ReactNode {
  const { memberName } = useNames();
  return (
    <KindCard
      type={type}
      id={record.id}
      title={record.name}
      facts={[record.industry, memberName(record.ownerId)]}
    />
  );
}

function Details({ record }: RecordProps<typeof type>): ReactNode {
  const { id, companyId, phone, email } = record;
  const { memberName } = useNames();
  const { mayEdit } = useRights(type, record);
  return (
    <>
      <ContactActions phone={phone} email={email} />
      <Facts
        facts={[
          [t("industry"), record.industry],
          [t("phone"), phone],
          [t("email"), email],
          [t("owner"), memberName(record.ownerId)],
        ]}
      />
      <Related
        title={t("itsContacts")}
        kind={prospectContactKind}
        link={{ companyId, prospectCompanyId: id }}
        mayAdd={mayEdit}
      />
      <Related
        title={t("needs")}
        kind={needKind}
        link={{ companyId, ownerType: "company", ownerId: id }}
        mayAdd={mayEdit}
      />
    </>
  );
}

function Fields({ form, companyId }: FieldsProps<typeof type>): ReactNode {
  return (
    <>
      <TextField form={form} name="name" label={t("name")} />
      <TextField form={form} name="industry" label={t("industry")} />
      <ContactFields form={form} />
      <HandlerField form={form} name="ownerId" companyId={companyId} />
    </>
  );
}

export const prospectCompanyKind: Kind<typeof type> = {
  type,
  icon: "business-outline",
  guide: "opportunities",
  keepers: "bySales",
  deleteMessage: "deleteCompany",
  titleOf: ({ name }) => name,
  search: createSearch(({ name, industry, phone, email }) => [
    name,
    industry,
    ...phoneSpellings(phone),
    email,
  ]),
  blank: ({ userId }) => ({ name: "", industry: null, phone: null, email: null, ownerId: userId }),
  Card,
  Details,
  Fields,
};
