import { useValue } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { useToday } from "../../state/clock";
import type { ReportState } from "../../state/report/useReport";
import { syncStatus$, useWaitingCount } from "../../state/sync";
import { t } from "../../strings/report";
import { formatInstant } from "../../ui/format";
import { Banner } from "../kit/Banner";
import { Skeleton } from "../kit/Skeleton";
import { ServerFailure } from "../records/ServerFailure";

/** Says why there is no report, or why the one shown may be out of date. */
export function ReportNotices({ shown, error, reload }: ReportState): ReactNode {
  const today = useToday();
  const waiting = useWaitingCount();
  const isStuck = useValue(syncStatus$.problem) !== null;
  if (!shown)
    return error ? <ServerFailure error={error} retry={reload} /> : <Skeleton cards={4} />;
  if (error) {
    const time = formatInstant(shown.report.generatedAt, today);
    return <Banner icon="cloud-offline-outline" text={t("offline", { time })} onPress={reload} />;
  }
  return waiting > 0 && isStuck && <Banner text={t("unsent", { count: waiting })} />;
}
