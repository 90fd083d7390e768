import { router } from "expo-router";
import type { ReactNode } from "react";
import { storedInbox } from "../../state/inbox/inboxStore";
import { useLocalValue } from "../../state/records";
import { useCompany } from "../../state/session";
import { t } from "../../strings/inbox";
import { IconButton } from "../kit/IconButton";

export function InboxButton(): ReactNode {
  const { items } = useLocalValue(storedInbox).value;
  if (!useCompany()) return null;
  return (
    <IconButton
      icon="file-tray-outline"
      label={t("inbox")}
      badge={items.filter(({ read }) => !read).length}
      onPress={() => router.push("/inbox")}
    />
  );
}
