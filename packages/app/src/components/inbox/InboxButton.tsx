import { router } from "expo-router";
import type { ReactNode } from "react";
import { useInbox } from "../../state/inbox/inboxStore";
import { useCompany } from "../../state/session";
import { t } from "../../strings/inbox";
import { IconButton } from "../kit/IconButton";

export function InboxButton(): ReactNode {
  const { items } = useInbox();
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
