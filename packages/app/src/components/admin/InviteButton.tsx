import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "../../strings/admin";
import { Button } from "../kit/Button";

export function InviteButton(): ReactNode {
  return (
    <Button
      icon="person-add-outline"
      label={t("invite")}
      onPress={() => router.push("/admin/invite")}
    />
  );
}
