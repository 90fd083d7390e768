import type { ReactNode } from "react";
import { common } from "../../strings/common";
import { EmptyState } from "../kit/EmptyState";

export function LoadFailure({ retry }: { retry: () => unknown }): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={common("loadFailed")}
      hint={common("loadFailedHint")}
      action={{ label: common("retry"), onPress: retry }}
    />
  );
}
