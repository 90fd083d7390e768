import type { RecordOf } from "@nhip/shared/records/resources";
import type { Task } from "@nhip/shared/records/task";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { confirmDelete } from "../../../state/confirm";
import { companyRecords, useRecordsWhere } from "../../../state/records";
import { t } from "../../../strings/workTask";
import { AppText } from "../../kit/AppText";
import { Icon } from "../../kit/Icon";
import { IconButton } from "../../kit/IconButton";
import { Column, Row } from "../../kit/Layout";
import { ProgressBar } from "../../kit/ProgressBar";
import { RowGroup } from "../../kit/RowGroup";
import { SectionLabel } from "../../kit/SectionLabel";
import { Tap } from "../../kit/Tap";
import { LoadFailure } from "../../records/LoadFailure";
import { UnsentMark } from "../../sync/UnsentMark";
import { Composer } from "./Composer";

const items = companyRecords("checklist-items");

interface Props {
  task: Task;
  mayEdit: boolean;
  onHasDraft: (hasDraft: boolean) => void;
}

export function Checklist({ task, mayEdit, onHasDraft }: Props): ReactNode {
  const { records, status, retry } = useRecordsWhere(items, "taskId", task.id);
  if (status === "failed") return <LoadFailure retry={retry} />;
  if (!mayEdit && records.length === 0) return null;
  const sorted = [...records].sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
  const doneCount = records.filter(({ done }) => done).length;
  const progress = records.length > 0 ? ` · ${doneCount}/${records.length}` : "";
  return (
    <Column>
      <SectionLabel>{t("checklist") + progress}</SectionLabel>
      {records.length > 0 && (
        <ProgressBar label={t("checklist")} tone="success" fraction={doneCount / records.length} />
      )}
      <RowGroup>
        {sorted.map((item) => (
          <Item key={item.id} item={item} mayEdit={mayEdit} />
        ))}
      </RowGroup>
      {mayEdit && (
        <Composer
          label={t("newItem")}
          button={{ icon: "add-circle", label: t("addItem") }}
          onAdd={(text) => items.create({ companyId: task.companyId, taskId: task.id, text })}
          onHasDraft={onHasDraft}
        />
      )}
    </Column>
  );
}

interface ItemProps {
  item: RecordOf<"checklist-items">;
  mayEdit: boolean;
}

function Item({ item: { id, text, done }, mayEdit }: ItemProps): ReactNode {
  async function askAndDelete(): Promise<void> {
    if (await confirmDelete(text)) await items.remove(id);
  }
  return (
    <Row gap={0}>
      <Tap
        role="checkbox"
        aria-checked={done}
        aria-label={text}
        disabled={!mayEdit}
        onPress={() => items.update(id, { done: !done })}
        style={styles.item}
      >
        <Icon name={done ? "checkbox" : "square-outline"} tone={done ? "success" : "muted"} />
        <AppText tone={done ? "muted" : "text"} grow style={done && styles.struck}>
          {text}
        </AppText>
        <UnsentMark id={id} />
      </Tap>
      {mayEdit && (
        <IconButton
          icon="close"
          tone="muted"
          label={t("deleteItem", { text })}
          onPress={askAndDelete}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    minHeight: 48,
    paddingLeft: 14,
    paddingVertical: 10,
    gap: 10,
    flexDirection: "row",
    alignItems: "center",
  },
  struck: { textDecorationLine: "line-through" },
});
