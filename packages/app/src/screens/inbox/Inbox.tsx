import type { ReactNode } from "react";
import { NoticeCard } from "../../components/inbox/NoticeCard";
import { IconButton } from "../../components/kit/IconButton";
import { RowGroup } from "../../components/kit/RowGroup";
import { RecordList } from "../../components/records/RecordList";
import { NotificationsRow } from "../../components/settings/NotificationsRow";
import { Screen } from "../../components/shell/Screen";
import { markRead, useInbox } from "../../state/inbox/inboxStore";
import { t } from "../../strings/inbox";

export function Inbox(): ReactNode {
  const { items, ...source } = useInbox();
  const hasUnread = items.some(({ read }) => !read);
  return (
    <Screen
      guide="inbox"
      title={t("inbox")}
      actions={
        hasUnread && (
          <IconButton icon="checkmark-done" label={t("markAllRead")} onPress={() => markRead()} />
        )
      }
    >
      <RecordList
        source={source}
        items={items}
        footer={
          <RowGroup>
            <NotificationsRow />
          </RowGroup>
        }
        rowHeight={104}
        renderRow={(item) => <NoticeCard item={item} />}
        empty={{ icon: "file-tray-outline", title: t("empty"), hint: t("emptyHint") }}
      />
    </Screen>
  );
}
