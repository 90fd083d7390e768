import type { InboxItem } from "@nhip/shared/inbox/inbox";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { markRead } from "../../state/inbox/inboxStore";
import { headlineOf, noteOf } from "../../state/inbox/wording";
import { companyRecords, useRecord, useRecords } from "../../state/records";
import { useServerToday } from "../../state/serverClock";
import { openTask } from "../../state/work/actions";
import { useNames } from "../../state/work/names";
import { useCompanyDay } from "../../state/work/time";
import { t } from "../../strings/inbox";
import { formatInstant } from "../../ui/format";
import { AppText } from "../kit/AppText";
import { Avatar } from "../kit/Avatar";
import { Badge } from "../kit/Badge";
import { Card } from "../kit/Card";
import { Column, Row } from "../kit/Layout";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { Sheet } from "../kit/Sheet";

export function NoticeCard({ item }: { item: InboxItem }): ReactNode {
  return item.count > 1 ? <BulkNotice item={item} /> : <SingleNotice item={item} />;
}

function SingleNotice({ item }: { item: InboxItem }): ReactNode {
  const task = useRecord(companyRecords("tasks"), item.taskId);
  const comment = useRecord(companyRecords("comments"), item.commentId);
  const { timeZone } = useCompanyDay(task?.companyId ?? "");
  const note = comment?.text ?? noteOf(item, task, timeZone);
  return (
    <Summary
      item={item}
      title={task?.title ?? item.titles[item.taskId]}
      note={note}
      onPress={() => (task ? openTask(task.id) : markRead(({ id }) => id === item.id))}
    />
  );
}

function BulkNotice({ item }: { item: InboxItem }): ReactNode {
  const { records } = useRecords(companyRecords("tasks"));
  const held = new Map(
    records.filter(({ id }) => item.taskIds.includes(id)).map(({ id, title }) => [id, title]),
  );
  const tasks = Object.entries({ ...item.titles, ...Object.fromEntries(held) });
  const { memberName } = useNames();
  const [isOpen, setOpen] = useState(false);

  function open(): Promise<void> {
    setOpen(true);
    return markRead(({ id }) => id === item.id);
  }

  return (
    <>
      <Summary item={item} title={tasks.map(([, title]) => title).join(" · ")} onPress={open} />
      <Sheet
        open={isOpen}
        title={headlineOf(item, memberName(item.byId))}
        onClose={() => setOpen(false)}
      >
        <RowGroup>
          {tasks.map(([id, title]) => (
            <ListRow
              key={id}
              title={title}
              onPress={held.has(id) ? () => openTask(id) : undefined}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

interface SummaryProps {
  item: InboxItem;
  title?: string;
  note?: string;
  onPress: () => unknown;
}

function Summary({ item, title, note, onPress }: SummaryProps): ReactNode {
  const name = useNames().memberName(item.byId);
  const today = useServerToday();
  return (
    <Card onPress={onPress}>
      <Row gap={12} style={styles.top}>
        <Avatar name={name} />
        <Column gap={2} grow>
          <AppText variant="small" tone="muted">
            {headlineOf(item, name)}
          </AppText>
          <AppText variant={item.read ? "body" : "strong"} numberOfLines={2}>
            {title}
          </AppText>
          {note ? (
            <AppText variant="small" numberOfLines={3}>
              {note}
            </AppText>
          ) : null}
          <Row>
            <AppText variant="caption" tone="muted" grow>
              {formatInstant(item.at, today)}
            </AppText>
            {!item.read && <Badge tone="accent" label={t("unread")} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ top: { alignItems: "flex-start" } });
