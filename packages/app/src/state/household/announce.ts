import type { Handover } from "@nhip/shared/family/records";
import { notifier } from "../../services/reminders/notifier";
import { t } from "../../strings/householdNews";
import { formatDay } from "../../ui/format";
import { today$ } from "../clock";
import { familyMembers } from "../family/records";

export function handoverText({ collector, date }: Handover, child: string): string {
  const words = { collector: collector ?? "", child, day: formatDay(date, "withWeekday") };
  return t(collector ? "handedOver" : "nobodyCollects", words);
}

export async function announceHandovers(handovers: Handover[]): Promise<void> {
  if ((await notifier.permission()) !== "granted") return;
  for (const handover of handovers.filter(({ date }) => date >= today$.peek())) {
    const child = await familyMembers.find(handover.memberId);
    if (!child) continue;
    const body = handoverText(handover, child.name);
    await notifier.show({
      id: `handover/${handover.id}`,
      title: t("changed"),
      body,
      href: "/family",
    });
  }
}
