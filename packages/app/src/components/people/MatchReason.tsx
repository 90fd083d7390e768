import type { Reference } from "@nhip/shared/assistants/records";
import type { EvidenceField } from "@nhip/shared/finder/types";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/people";
import { AppText } from "../kit/AppText";

const ALREADY_ON_CARD = ["name", "title", "organization", "city"];

/** The words that matched best, and any from a part of the record that the card does not show. */
export function MatchReason({ evidence }: Pick<Reference, "evidence">): ReactNode {
  const [best, ...others] = evidence;
  const unseen = others.find(({ field }) => !ALREADY_ON_CARD.includes(field));
  const reasons = [best ?? [], unseen ?? []].flat();
  return (
    <View style={styles.reason}>
      {reasons.map(({ field, text }) => (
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
