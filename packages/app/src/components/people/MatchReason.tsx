import type { Reference } from "@nhip/shared/assistants/records";
import type { EvidenceField } from "@nhip/shared/finder/types";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/people";
import { AppText } from "../kit/AppText";

const MAX_REASONS = 3;

/** The words from a person's record that matched. */
export function MatchReason({ evidence }: Pick<Reference, "evidence">): ReactNode {
  return (
    <View style={styles.reason}>
      {evidence.slice(0, MAX_REASONS).map(({ field, text }) => (
        <AppText key={field + text} variant="small" tone="muted" numberOfLines={4}>
          {t(field as EvidenceField)}: <AppText variant="small">“{text}”</AppText>
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  reason: { gap: 2, paddingLeft: 10, borderLeftWidth: 3, borderColor: theme.colors.accentLine },
}));
