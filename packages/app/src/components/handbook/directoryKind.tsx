import { DIRECTORY_GROUPS } from "@nhip/shared/records/office";
import { can } from "@nhip/shared/records/rights";
import { viewerOf } from "@nhip/shared/records/viewer";
import { createSearch } from "@nhip/shared/search";
import { phoneSpellings } from "@nhip/shared/spellings";
import type { ReactNode } from "react";
import { useMe } from "../../state/session";
import { t } from "../../strings/company";
import { ContactFields } from "../company/ContactFields";
import type { FieldsProps, Kind, RecordProps } from "../company/kind";
import { KindCard } from "../company/KindCard";
import { compareText } from "../company/ordering";
import { ChoiceField } from "../forms/ChoiceField";
import { PickerField } from "../forms/PickerField";
import { TextField } from "../forms/TextField";
import { Avatar, givenName } from "../kit/Avatar";
import { ContactActions } from "../records/ContactActions";
import { Facts } from "../records/Facts";

const type = "directory-entries";

/** Only a group needs it said. */
function useCompanyName(companyId: string): string | undefined {
  const { companies } = useMe();
  return companies.length > 1 ? companies.find(({ id }) => id === companyId)?.name : undefined;
}

function Card({ record }: RecordProps<typeof type>): ReactNode {
  const company = useCompanyName(record.companyId);
  return (
    <KindCard
      type={type}
      id={record.id}
      title={record.name}
      leading={<Avatar name={record.name} />}
      facts={[record.position, company]}
    />
  );
}

function Details({ record }: RecordProps<typeof type>): ReactNode {
  const { position, phone, email } = record;
  const company = useCompanyName(record.companyId);
  return (
    <>
      <ContactActions phone={phone} email={email} />
      <Facts
        facts={[
          [t("position"), position],
          [t("company"), company],
          [t("group"), t(record.group)],
          [t("phone"), phone],
          [t("email"), email],
        ]}
      />
    </>
  );
}

function Fields({ form, isNew }: FieldsProps<typeof type>): ReactNode {
  const me = useMe();
  const companies = me.companies
    .filter(({ id }) => can(viewerOf(me, id), "create", type))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      {isNew && me.companies.length > 1 && (
        <PickerField form={form} name="companyId" label={t("company")} options={companies} />
      )}
      <TextField form={form} name="name" label={t("name")} />
      <TextField form={form} name="position" label={t("position")} />
      <ChoiceField
        form={form}
        name="group"
        label={t("group")}
        options={DIRECTORY_GROUPS.map((value) => ({ value, label: t(value) }))}
      />
      <ContactFields form={form} />
    </>
  );
}

export const directoryKind: Kind<typeof type> = {
  type,
  icon: "id-card-outline",
  guide: "directory",
  keepers: "byAdmins",
  titleOf: ({ name }) => name,
  search: createSearch(({ name, position, phone, email }) => [
    name,
    position,
    ...phoneSpellings(phone),
    email,
  ]),
  compare: (first, second) =>
    DIRECTORY_GROUPS.indexOf(first.group) - DIRECTORY_GROUPS.indexOf(second.group) ||
    compareText(givenName(first.name), givenName(second.name)),
  blank: () => ({ name: "", position: "", group: "other", phone: null, email: null }),
  Card,
  Details,
  Fields,
};
