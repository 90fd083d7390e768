import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "../components/kit/EmptyState";
import { Screen } from "../components/shell/Screen";
import { common } from "../strings/common";

export function Crashed({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen leading="none">
      <EmptyState
        icon="alert-circle-outline"
        title={common("crashed")}
        hint={`${common("crashedHint")}\n${error.message}`}
        action={{ label: common("retry"), onPress: retry }}
      />
    </Screen>
  );
}
