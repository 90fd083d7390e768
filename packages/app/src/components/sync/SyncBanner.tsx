import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useRecords } from "../../hooks/useRecords";
import { useEarlierAccount } from "../../state/earlierAccount";
import { useOnline } from "../../state/session";
import { refusedEdits, syncStatus$, unreadableRows, useWaitingCount } from "../../state/sync";
import { t } from "../../strings/sync";
import { Banner } from "../kit/Banner";
import { useLoadingText } from "./useLoadingText";

/** The one thing about syncing that most needs attention. Nothing, when all is well. */
export function SyncBanner(): ReactNode {
  const { records } = useRecords(refusedEdits);
  const [refused, lost] = [records.length, records.filter((edit) => edit.mayResend).length];
  const earlier = useEarlierAccount();
  const unreadable = useRecords(unreadableRows).records.length;
  const waiting = useWaitingCount();
  const loading = useLoadingText();
  const isOnline = useOnline();
  const problem = useValue(syncStatus$.problem);
  const open = (): void => router.push("/sync");

  if (earlier === "offered")
    return <Banner tone="accent" icon="archive-outline" text={t("earlier")} onPress={open} />;
  if (refused + unreadable > 0) {
    const text = refused
      ? t(lost ? "lostCount" : "refusedCount", { count: lost || refused })
      : t("unreadable");
    return <Banner tone="danger" icon="alert-circle-outline" text={text} onPress={open} />;
  }
  if (loading)
    return <Banner tone="accent" icon="cloud-download-outline" text={loading} onPress={open} />;
  // An edit that is about to be sent gets no banner, which would make the screen jump.
  if (isOnline && !problem) return null;
  if (waiting > 0) {
    return (
      <Banner icon="cloud-upload-outline" text={t("waiting", { count: waiting })} onPress={open} />
    );
  }
  const text = isOnline && problem ? problem : t("offline");
  return <Banner tone="muted" icon="cloud-offline-outline" text={text} onPress={open} />;
}
