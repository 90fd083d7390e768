import type { ReactNode } from "react";
import { MissingRecord } from "../records/MissingRecord";
import type { Loading } from "../records/RecordList";
import { ServerFailure } from "../records/ServerFailure";
import { Screen } from "../shell/Screen";

/** A task can also be missing because only the server has it. */
export function MissingTask({ status, retry, error }: Loading & { error?: Error }): ReactNode {
  if (!error) return <MissingRecord status={status} retry={retry} />;
  return (
    <Screen>
      <ServerFailure error={error} retry={retry} />
    </Screen>
  );
}
