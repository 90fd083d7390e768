import { daysBetween } from "@nhip/shared/days";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { lastBackup, type Risk, useRisk } from "../../state/backup/safety";
import { useToday } from "../../state/clock";
import { useLocalValue } from "../../state/localValues";
import { t } from "../../strings/home";
import { Banner } from "../kit/Banner";

const REMEDIES: Record<Risk, string> = {
  erased: "/settings/restore",
  oldBackup: "/settings/backup",
  neverBackedUp: "/settings/backup",
  erasable: "/settings/keep-safe",
};

export function PersonalDataBanner(): ReactNode {
  const risk = useRisk();
  const today = useToday();
  const last = useLocalValue(lastBackup).value ?? today;
  if (!risk) return null;
  return (
    <Banner
      tone={risk === "erased" ? "danger" : "warning"}
      icon="archive-outline"
      text={t(risk, { count: daysBetween(last, today) })}
      onPress={() => router.push(REMEDIES[risk] as Href)}
    />
  );
}
