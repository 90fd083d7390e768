import { useValue } from "@legendapp/state/react";
import { syncStatus$ } from "../../state/sync";
import { t } from "../../strings/sync";
import { formatCount } from "../../ui/format";

/** The progress of a first sync or a reload, while one runs. */
export function useLoadingText(): string | undefined {
  const received = useValue(syncStatus$.received);
  const isFirst = useValue(() => syncStatus$.isSyncing.get() && !syncStatus$.lastSyncedAt.get());
  if (received) return t("loadingCount", { received: formatCount(received) });
  return isFirst ? t("loading") : undefined;
}
