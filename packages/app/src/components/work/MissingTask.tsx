import type { ReactNode } from "react";
import { UnreachableError } from "../../state/session";
import { common } from "../../strings/common";
import { EmptyState } from "../kit/EmptyState";
import { MissingRecord } from "../records/MissingRecord";
import type { Loading } from "../records/RecordList";
import { Screen } from "../shell/Screen";

/** A task can also be missing because only the server has it. */
export function MissingTask({ status, retry, error }: Loading & { error?: Error }): ReactNode {
  if (!(error instanceof UnreachableError)) return <MissingRecord status={status} retry={retry} />;
  return (
    <Screen>
      <EmptyState
        icon="cloud-offline-outline"
        title={common("needsConnection")}
        action={{ label: common("retry"), onPress: retry }}
      />
    </Screen>
  );
}
