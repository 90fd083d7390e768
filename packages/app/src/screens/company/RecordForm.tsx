import { id as recordId } from "@nhip/shared/fields";
import { changedFields } from "@nhip/shared/records/edits";
import { type DraftOf, type FieldsOf, resourceOf } from "@nhip/shared/records/resources";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import type { Kind, PlainType } from "../../components/company/kind";
import { kindNamed } from "../../components/company/kinds";
import { FormScreen } from "../../components/forms/FormScreen";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { MissingRecord } from "../../components/records/MissingRecord";
import { companyRecords, useOpenedRecord, useRecords } from "../../state/records";
import { useServerToday } from "../../state/serverClock";
import { useCompany, useUser } from "../../state/session";
import { t } from "../../strings/company";
import { NotFound } from "../NotFound";

type Values = FieldsOf<PlainType> & { companyId: string | null };

export function RecordForm(): ReactNode {
  const { type, id, ...preset } = useLocalSearchParams<{ type: string; id?: string }>();
  const kind = kindNamed(type);
  return kind ? <Loader kind={kind} id={id} preset={preset} /> : <NotFound />;
}

function Loader({
  kind,
  id,
  preset,
}: {
  kind: Kind<PlainType>;
  id?: string;
  preset: object;
}): ReactNode {
  const { record, ...source } = useOpenedRecord(companyRecords(kind.type), id);
  const chosenId = useCompany()?.id;
  const userId = useUser().id;
  const today = useServerToday();
  if (!chosenId || (id && !record)) return <MissingRecord {...source} />;
  const initial = record ?? { ...kind.blank({ userId, today }), companyId: chosenId, ...preset };
  return <Editor kind={kind} id={id} initial={initial} companyId={initial.companyId ?? chosenId} />;
}

interface EditorProps {
  kind: Kind<PlainType>;
  id?: string;
  initial: Values;
  companyId: string;
}

function Editor({ kind, id, initial, companyId }: EditorProps): ReactNode {
  const records = companyRecords(kind.type);
  const others = useRecords(records).records.filter(
    (other) => other.companyId === companyId && other.id !== id,
  );
  const schema = z.object({
    ...resourceOf(kind.type).fields,
    ...kind.distinctFrom?.(others),
    companyId: recordId.nullable(),
  });
  const form = useRecordForm(schema as unknown as z.ZodType<Values, Values>, initial);

  async function save(values: Values): Promise<unknown> {
    if (!id) return records.create(values as DraftOf<PlainType>);
    const changes = changedFields(initial, values);
    if (!("companyId" in changes)) return records.update(id, changes as object);
    // A record never changes company, so an article with other readers is a new one.
    const latest = schema.parse(records.get(id) ?? initial);
    const copy = await records.create({ ...latest, ...changes } as DraftOf<PlainType>);
    await records.remove(id);
    return copy;
  }

  return (
    <FormScreen title={t(`${id ? "edit" : "add"}.${kind.type}`)} form={form} onSave={save}>
      <kind.Fields form={form} companyId={companyId} isNew={!id} />
    </FormScreen>
  );
}
