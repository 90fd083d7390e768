import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { notifier } from "../../services/reminders/notifier";
import type { NotificationPermission } from "../../services/reminders/notifierTypes";
import { openSystemSettings } from "../../services/systemSettings";
import { showError } from "../../services/toast";
import { t } from "../../strings/settings";
import { ListRow } from "../kit/ListRow";

export function NotificationsRow(): ReactNode {
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    const read = (): void => void notifier.permission().then(setPermission, showError);
    read();
    // The user may come back from the system's settings.
    const subscription = AppState.addEventListener("change", read);
    return () => subscription.remove();
  }, []);

  return (
    <ListRow
      icon="notifications-outline"
      title={t("notifications")}
      subtitle={permission && t(permission)}
      onPress={() =>
        permission === "undetermined"
          ? notifier.askPermission().then(setPermission)
          : openSystemSettings()
      }
    />
  );
}
