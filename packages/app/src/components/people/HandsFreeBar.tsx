import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { HandsFree } from "../../state/people/useHandsFree";
import { t } from "../../strings/peopleFind";
import { AppText } from "../kit/AppText";
import { Icon } from "../kit/Icon";
import { IconButton } from "../kit/IconButton";
import { Column } from "../kit/Layout";

interface Props extends Pick<HandsFree, "offered" | "stop"> {
  isListening: boolean;
}

/** Whom "gọi" would call, and what else can be said. */
export function HandsFreeBar({ offered, isListening, stop }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      <Icon name={isListening ? "mic" : "volume-high"} size={24} tone="accent" />
      <Column gap={0} grow role="status">
        {offered && (
          <AppText variant="strong" tone="accent" numberOfLines={1}>
            {t("callQuestion", { name: offered.name })}
          </AppText>
        )}
        <AppText variant="small" tone="muted">
          {t(offered ? "sayNext" : "sayAgain")}
        </AppText>
      </Column>
      <IconButton icon="close" label={t("endHandsFree")} onPress={stop} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    marginHorizontal: 12,
    marginBottom: 8,
    paddingVertical: 6,
    paddingLeft: 14,
    paddingRight: 4,
    gap: 12,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.accentSoft,
  },
}));
