import { deviceDay } from "@nhip/shared/days";
import type { RecordOf } from "@nhip/shared/records/resources";
import { createSearch } from "@nhip/shared/search";
import type { ReactNode } from "react";
import { useMe, useViewer } from "../../state/session";
import { t } from "../../strings/company";
import { formatDay } from "../../ui/format";
import type { FieldsProps, Kind, RecordProps } from "../company/kind";
import { KindCard } from "../company/KindCard";
import { ChoiceField } from "../forms/ChoiceField";
import { MarkdownPreview } from "../forms/MarkdownPreview";
import { TextField } from "../forms/TextField";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Markdown } from "../kit/Markdown";
import { askAi } from "../shell/askAi";
import { sectionOf, SECTIONS } from "./sections";

const type = "handbook-articles";
const QUOTE_LENGTH = 600;

function updated({ updatedAt }: RecordOf<typeof type>): string {
  return t("updated", { date: formatDay(deviceDay(updatedAt)) });
}

function Card({ record }: RecordProps<typeof type>): ReactNode {
  return (
    <KindCard
      type={type}
      id={record.id}
      title={record.title}
      facts={[
        t(`section.${sectionOf(record)}`),
        record.companyId === null && t("wholeGroup"),
        updated(record),
      ]}
    />
  );
}

function Details({ record }: RecordProps<typeof type>): ReactNode {
  const { title, bodyMarkdown } = record;
  const quote =
    bodyMarkdown.length > QUOTE_LENGTH ? `${bodyMarkdown.slice(0, QUOTE_LENGTH)}…` : bodyMarkdown;
  return (
    <>
      <AppText variant="small" tone="muted">
        {updated(record)}
      </AppText>
      <Markdown text={bodyMarkdown} />
      <Button
        look="soft"
        {...askAi({ domain: "work", lookup: "handbook", draft: `“${title}: ${quote}”\n\n` })}
      />
    </>
  );
}

function Fields({ form, companyId }: FieldsProps<typeof type>): ReactNode {
  const { isGroupAdmin } = useViewer(companyId);
  const isGroup = useMe().companies.length > 1;
  return (
    <>
      <TextField form={form} name="title" label={t("title")} />
      <ChoiceField
        form={form}
        name="section"
        label={t("section")}
        options={SECTIONS.map((value) => ({ value, label: t(`section.${value}`) }))}
      />
      {isGroup && isGroupAdmin && (
        <ChoiceField
          form={form}
          name="companyId"
          label={t("readers")}
          options={[
            { value: companyId, label: t("thisCompany") },
            { value: null, label: t("wholeGroup") },
          ]}
        />
      )}
      <TextField
        form={form}
        name="bodyMarkdown"
        kind="multiline"
        label={t("content")}
        hint={t("markdownHint")}
      />
      <MarkdownPreview form={form} name="bodyMarkdown" />
    </>
  );
}

export const articleKind: Kind<typeof type> = {
  type,
  icon: "book-outline",
  guide: "handbook",
  keepers: "byAdmins",
  titleOf: ({ title }) => title,
  search: createSearch(({ title, bodyMarkdown }) => [title, bodyMarkdown]),
  blank: () => ({ title: "", section: "company", bodyMarkdown: "" }),
  Card,
  Details,
  Fields,
};
