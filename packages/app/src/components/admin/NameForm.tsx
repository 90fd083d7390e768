import { RESOURCES } from "@nhip/shared/records/resources";
import { can } from "@nhip/shared/records/rights";
import { uniqueName } from "@nhip/shared/records/uniqueName";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { type NamedKind, useNamedRecords } from "../../state/admin/namedRecords";
import { companyRecords, useOpenedRecord } from "../../state/records";
import { useCompany, useViewer } from "../../state/session";
import { t } from "../../strings/admin";
import { FormScreen } from "../forms/FormScreen";
import { TextField } from "../forms/TextField";
import { useRecordForm } from "../forms/useRecordForm";
import { MissingRecord } from "../records/MissingRecord";
import { Restricted } from "./Restricted";

export interface Named {
  id: string;
  name: string;
}

interface Props {
  kind: NamedKind;
  hint?: string;
  onCreated?: (id: string) => void;
  /** What else can be done with a record that exists. */
  renderActions: (record: Named) => ReactNode;
}

/** Adds or renames the record that the route's `id` names; "new" adds. */
export function NameForm(props: Props): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, ...loading } = useOpenedRecord(
    companyRecords(props.kind),
    id === "new" ? null : id,
  );
  const chosen = useCompany();
  const companyId = record?.companyId ?? chosen?.id;
  const viewer = useViewer(companyId);
  if (id !== "new" && !record) return <MissingRecord {...loading} />;
  if (!companyId || !can(viewer, "edit", props.kind, record))
    return <Restricted to={props.kind === "teams" ? "admins" : "managers"} />;
  return <Fields {...props} record={record} companyId={companyId} />;
}

function Fields({
  kind,
  hint,
  onCreated,
  renderActions,
  record,
  companyId,
}: Props & { record?: Named; companyId: string }): ReactNode {
  const others = useNamedRecords(kind, companyId).records.filter(({ id }) => id !== record?.id);
  const schema = z.object({ name: uniqueName(RESOURCES[kind].fields.name, others) });
  const form = useRecordForm(schema, { name: record?.name ?? "" });

  async function save({ name }: { name: string }): Promise<void> {
    const records = companyRecords(kind);
    if (!record) {
      const { id } = await records.create({ companyId, name });
      onCreated?.(id);
    } else if (name !== record.name) await records.update(record.id, { name });
  }

  return (
    <FormScreen title={t(record ? `${kind}Edit` : `${kind}Add`)} form={form} onSave={save}>
      <TextField form={form} name="name" label={t("name")} hint={hint} autoFocus={!record} />
      {record && renderActions(record)}
    </FormScreen>
  );
}
