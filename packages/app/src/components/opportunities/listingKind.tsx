import { LISTING_SIDES } from "@nhip/shared/records/sales";
import { createSearch } from "@nhip/shared/search";
import { phoneSpellings } from "@nhip/shared/spellings";
import type { ReactNode } from "react";
import { useNames } from "../../state/work/names";
import { t } from "../../strings/company";
import type { FieldsProps, Kind, RecordProps } from "../company/kind";
import { KindCard } from "../company/KindCard";
import { newestFirst } from "../company/ordering";
import { ChoiceField } from "../forms/ChoiceField";
import { TextField } from "../forms/TextField";
import { ContactActions } from "../records/ContactActions";
import { Facts } from "../records/Facts";

const type = "listings";

function Card({ record }: RecordProps<typeof type>): ReactNode {
  return (
    <KindCard
      type={type}
      id={record.id}
      title={record.title}
      facts={[t(record.side), record.contactName, record.description]}
    />
  );
}

function Details({ record }: RecordProps<typeof type>): ReactNode {
  const { memberName } = useNames();
  return (
    <>
      <ContactActions phone={record.contactPhone} email={record.contactEmail} />
      <Facts
        facts={[
          [t("side"), t(record.side)],
          [t("description"), record.description],
          [t("contactName"), record.contactName],
          [t("phone"), record.contactPhone],
          [t("email"), record.contactEmail],
          [t("postedBy"), memberName(record.creatorId)],
        ]}
      />
    </>
  );
}

function Fields({ form }: FieldsProps<typeof type>): ReactNode {
  return (
    <>
      <ChoiceField
        form={form}
        name="side"
        label={t("side")}
        options={LISTING_SIDES.map((value) => ({ value, label: t(value) }))}
      />
      <TextField form={form} name="title" label={t("title")} />
      <TextField form={form} name="description" kind="multiline" label={t("description")} />
      <TextField form={form} name="contactName" label={t("contactName")} />
      <TextField form={form} name="contactPhone" kind="phone" label={t("phone")} />
      <TextField form={form} name="contactEmail" kind="email" label={t("email")} />
    </>
  );
}

export const listingKind: Kind<typeof type> = {
  type,
  icon: "swap-horizontal-outline",
  guide: "symbiosis",
  keepers: "bySales",
  titleOf: ({ title }) => title,
  search: createSearch(({ title, description, contactName, contactPhone }) => [
    title,
    description,
    contactName,
    ...phoneSpellings(contactPhone),
  ]),
  compare: newestFirst,
  blank: () => ({
    side: "sell",
    title: "",
    description: "",
    contactName: "",
    contactPhone: "",
    contactEmail: null,
  }),
  Card,
  Details,
  Fields,
};
