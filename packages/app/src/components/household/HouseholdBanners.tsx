import type { News } from "@nhip/sync/household/state";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useToday } from "../../state/clock";
import { familyMembers } from "../../state/family/records";
import { handoverText } from "../../state/household/announce";
import { dismissNews, householdNews, useSharingState } from "../../state/household/sharing";
import { useRecord, useRecords } from "../../state/records";
import { t } from "../../strings/householdNews";
import { Banner } from "../kit/Banner";

/** Home's word on the shared calendar: why changes are not travelling, and what others changed. */
export function HouseholdBanners(): ReactNode {
  const state = useSharingState();
  const { records } = useRecords(householdNews);
  // Someone who has joined again on another device shares after all.
  const current = records.filter(({ handover }) => handover || state === "off");
  return (
    <>
      {(state === "paused" || state === "locked" || state === "full") && (
        <Banner text={t(state)} onPress={() => router.push("/family/household")} />
      )}
      {current.map((news) => (
        <NewsBanner key={news.id} {...news} />
      ))}
    </>
  );
}

function NewsBanner({ id, handover }: News): ReactNode {
  const today = useToday();
  const child = useRecord(familyMembers, handover?.memberId);
  if (handover && (!child || handover.date < today)) return null;

  async function open(): Promise<void> {
    router.push("/family");
    await dismissNews(id);
  }

  return (
    <Banner
      tone="accent"
      icon={handover && "swap-horizontal-outline"}
      text={handover && child ? handoverText(handover, child.name) : t("ended")}
      onPress={open}
    />
  );
}
