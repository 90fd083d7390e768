import type { ReactNode } from "react";
import { View } from "react-native";
import { useUnsent } from "../../state/sync";
import { t } from "../../strings/sync";
import { Icon } from "../kit/Icon";

/** Shows while an edit to the record waits for the server. */
export function UnsentMark({ id }: { id: string }): ReactNode {
  if (!useUnsent(id)) return null;
  return (
    <View accessible role="img" aria-label={t("unsent")}>
      <Icon name="cloud-upload-outline" size={16} tone="warning" />
    </View>
  );
}
