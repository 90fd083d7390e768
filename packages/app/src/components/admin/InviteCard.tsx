import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useAdminCompany } from "../../state/admin/company";
import { memberRecords, useRecords } from "../../state/records";
import { t } from "../../strings/admin";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";

export function InviteButton(): ReactNode {
  return (
    <Button
      icon="person-add-outline"
      label={t("invite")}
      onPress={() => router.push("/admin/invite")}
    />
  );
}

/** Shown to a new company's admin until a colleague has joined; to anyone else, `otherwise`. */
export function InviteCard({ otherwise }: { otherwise?: ReactNode }): ReactNode {
  const company = useAdminCompany();
  const { records } = useRecords(memberRecords);
  if (!company || new Set(records.map(({ userId }) => userId)).size !== 1) return otherwise;
  return (
    <Card tinted style={styles.card}>
      <AppText variant="strong">{t("aloneTitle")}</AppText>
      <AppText variant="small" tone="muted">
        {t("aloneHint")}
      </AppText>
      <InviteButton />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
