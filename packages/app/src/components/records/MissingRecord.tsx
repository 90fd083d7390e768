import type { ReactNode } from "react";
import { common } from "../../strings/common";
import { EmptyState } from "../kit/EmptyState";
import { Page } from "../kit/Page";
import { Skeleton } from "../kit/Skeleton";
import { Screen } from "../shell/Screen";
import { LoadFailure } from "./LoadFailure";
import type { Loading } from "./RecordList";

/** Stands in for a detail or edit screen whose record is loading, unreadable or gone. */
export function MissingRecord({ status, retry }: Loading): ReactNode {
  return (
    <Screen>
      <Page>
        {status === "loading" && <Skeleton />}
        {status === "failed" && <LoadFailure retry={retry} />}
        {status === "ready" && (
          <EmptyState icon="file-tray-outline" title={common("gone")} hint={common("goneHint")} />
        )}
      </Page>
    </Screen>
  );
}
