import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "../../kit/AppText";
import { Icon } from "../../kit/Icon";
import { Column } from "../../kit/Layout";
import { LinkedText } from "../../kit/LinkedText";

interface Props {
  /** Who, and when. */
  caption: string;
  text: string;
  quote?: string;
  isTick?: boolean;
}

/** Something that was done to the task, quieter than what people say. */
export function EventLine({ caption, text, quote, isTick }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.sign}>
        <Icon
          name={isTick ? "checkmark" : "git-commit-outline"}
          size={16}
          tone={isTick ? "success" : "muted"}
        />
      </View>
      <Column gap={0} grow>
        <AppText variant="caption" tone="muted">
          {caption}
        </AppText>
        <AppText variant="small">{text}</AppText>
        {quote ? (
          <View style={styles.quote}>
            <LinkedText text={quote} />
          </View>
        ) : null}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { gap: 8, flexDirection: "row", alignItems: "flex-start" },
  sign: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 16,
    backgroundColor: theme.colors.sunken,
  },
  quote: {
    marginTop: 4,
    paddingLeft: 10,
    borderLeftWidth: 3,
    borderColor: theme.colors.accentLine,
  },
}));
