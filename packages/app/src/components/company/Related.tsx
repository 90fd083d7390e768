import type { RecordOf } from "@nhip/shared/records/resources";
import type { ReactNode } from "react";
import { companyRecords, useRecords } from "../../state/records";
import { t } from "../../strings/company";
import { AppText } from "../kit/AppText";
import { IconButton } from "../kit/IconButton";
import { Column, Row } from "../kit/Layout";
import { SectionLabel } from "../kit/SectionLabel";
import { type Kind, openRecordForm, type PlainType } from "./kind";
import { inOrder } from "./ordering";

interface Props<R extends PlainType> {
  title: string;
  kind: Kind<R>;
  /** The field values that tie a record to the open one. A new one starts with them. */
  link: Record<string, string>;
  mayAdd: boolean;
}

/** The records that hang under the open one, such as a company's contacts. */
export function Related<R extends PlainType>({ title, kind, link, mayAdd }: Props<R>): ReactNode {
  const { records, status } = useRecords(companyRecords(kind.type));
  const isLinked = (record: RecordOf<R>): boolean =>
    Object.entries(link).every(([field, value]) => record[field as keyof typeof record] === value);
  const linked = inOrder(kind, records.filter(isLinked));
  return (
    <Column>
      <Row>
        <Column grow>
          <SectionLabel>{title}</SectionLabel>
        </Column>
        {mayAdd && (
          <IconButton
            icon="add"
            tone="accent"
            label={t(`add.${kind.type}`)}
            onPress={() => openRecordForm(kind.type, link)}
          />
        )}
      </Row>
      {linked.map((record) => (
        <kind.Card key={record.id} record={record} />
      ))}
      {status === "ready" && linked.length === 0 && (
        <AppText variant="small" tone="muted">
          {t(`empty.${kind.type}`)}
        </AppText>
      )}
    </Column>
  );
}
