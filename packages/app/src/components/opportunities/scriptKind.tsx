import { createSearch } from "@nhip/shared/search";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { showToast } from "../../services/toast";
import { t } from "../../strings/company";
import type { FieldsProps, Kind, RecordProps } from "../company/kind";
import { KindCard } from "../company/KindCard";
import { TextField } from "../forms/TextField";
import { Facts } from "../records/Facts";

const type = "sales-scripts";

function Card({ record }: RecordProps<typeof type>): ReactNode {
  return (
    <KindCard
      type={type}
      id={record.id}
      title={record.title}
      facts={[record.stage, record.body.slice(0, 160)]}
    />
  );
}

function Details({ record }: RecordProps<typeof type>): ReactNode {
  return (
    <Facts
      facts={[
        [t("stage"), record.stage],
        [t("script"), record.body],
      ]}
    />
  );
}

function Fields({ form }: FieldsProps<typeof type>): ReactNode {
  return (
    <>
      <TextField form={form} name="title" label={t("title")} />
      <TextField form={form} name="stage" label={t("stage")} hint={t("stageHint")} />
      <TextField form={form} name="body" kind="multiline" label={t("script")} />
    </>
  );
}

export const scriptKind: Kind<typeof type> = {
  type,
  icon: "chatbubbles-outline",
  guide: "scripts",
  keepers: "bySales",
  titleOf: ({ title }) => title,
  search: createSearch(({ title, stage, body }) => [title, stage, body]),
  blank: () => ({ title: "", stage: "", body: "" }),
  actions: ({ body }) => [
    {
      label: t("copy"),
      icon: "copy-outline",
      tone: "accent",
      onPress: () => setStringAsync(body).then(() => showToast(t("copied"))),
    },
  ],
  Card,
  Details,
  Fields,
};
