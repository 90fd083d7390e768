import type { InboxItem } from "@nhip/shared/inbox/inbox";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useToday } from "../../state/clock";
import { companyRecords, useRecord } from "../../state/records";
import { openTask } from "../../state/work/actions";
import { useNames } from "../../state/work/names";
import { t } from "../../strings/inbox";
import { formatInstant } from "../../ui/format";
import { AppText } from "../kit/AppText";
import { Avatar } from "../kit/Avatar";
import { Badge } from "../kit/Badge";
import { Card } from "../kit/Card";
import { Column, Row } from "../kit/Layout";

export function NoticeCard({
  item: { id, kind, taskId, actorId, at, read },
}: {
  item: InboxItem;
}): ReactNode {
  const task = useRecord(companyRecords("tasks"), taskId);
  const comment = useRecord(companyRecords("comments"), kind === "comment" ? id : null);
  const name = useNames().memberName(actorId);
  const today = useToday();

  return (
    <Card onPress={() => openTask(taskId)}>
      <Row gap={12} style={styles.top}>
        <Avatar name={name} />
        <Column gap={2} grow>
          <AppText variant="small" tone="muted">
            {t(kind, { name })}
          </AppText>
          <AppText variant={read ? "body" : "strong"} numberOfLines={2}>
            {task?.title}
          </AppText>
          {comment && (
            <AppText variant="small" numberOfLines={3}>
              {comment.text}
            </AppText>
          )}
          <Row>
            <AppText variant="caption" tone="muted" grow>
              {formatInstant(at, today)}
            </AppText>
            {!read && <Badge tone="accent" label={t("unread")} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ top: { alignItems: "flex-start" } });
