import type { ReactNode } from "react";
import { UnreachableError } from "../../state/session";
import { common } from "../../strings/common";
import { EmptyState } from "../kit/EmptyState";

/** Stands in for what only the server has, when it could not be fetched. */
export function ServerFailure({ error, retry }: { error: Error; retry: () => unknown }): ReactNode {
  const isOffline = error instanceof UnreachableError;
  return (
    <EmptyState
      icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={common(isOffline ? "needsConnection" : "loadFailed")}
      hint={error.message}
      action={{ label: common("retry"), onPress: retry }}
    />
  );
}
