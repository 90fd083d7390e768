import { useLocalSearchParams, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import {
  type Kind,
  openRecordForm,
  type PlainType,
  type RecordProps,
} from "../../components/company/kind";
import { kindNamed } from "../../components/company/kinds";
import { useRights } from "../../components/company/useRights";
import { Button } from "../../components/kit/Button";
import { Row } from "../../components/kit/Layout";
import { DetailScreen } from "../../components/records/DetailScreen";
import { MissingRecord } from "../../components/records/MissingRecord";
import { UnsentMark } from "../../components/sync/UnsentMark";
import { useSaved } from "../../hooks/useSaved";
import { companyRecords, useFoundRecord } from "../../state/records";
import { t } from "../../strings/company";
import { NotFound } from "../NotFound";

export function RecordDetail(): ReactNode {
  const { type, id } = useLocalSearchParams<{ type: string; id: string }>();
  const kind = kindNamed(type);
  return kind ? <Finder kind={kind} id={id} /> : <NotFound />;
}

function Finder({ kind, id }: { kind: Kind<PlainType>; id: string }): ReactNode {
  const records = companyRecords(kind.type);
  const { record, ...source } = useFoundRecord(records, id);
  const navigation = useNavigation<{ setParams(params: { id: string }): void }>();
  // The form may have replaced the record with a copy for other readers.
  useSaved(records, (saved) => records.get(id) ?? navigation.setParams({ id: saved.id }));
  return record ? <Detail kind={kind} record={record} /> : <MissingRecord {...source} />;
}

function Detail({ kind, record }: RecordProps<PlainType> & { kind: Kind<PlainType> }): ReactNode {
  const { type } = kind;
  const { id } = record;
  const rights = useRights(type, record);
  const actions = kind.actions?.(record, rights) ?? [];
  return (
    <DetailScreen
      title={kind.titleOf(record)}
      guide={kind.guide}
      actions={<UnsentMark id={id} />}
      onEdit={rights.mayEdit ? () => openRecordForm(type, { id }) : undefined}
      onDelete={rights.mayDelete ? () => companyRecords(type).remove(id) : undefined}
      deleteMessage={kind.deleteMessage && t(kind.deleteMessage)}
    >
      {actions.length > 0 && (
        <Row wrap>
          {actions.map(({ label, icon, onPress }) => (
            <Button key={label} grow look="soft" label={label} icon={icon} onPress={onPress} />
          ))}
        </Row>
      )}
      <kind.Details record={record} />
    </DetailScreen>
  );
}
