import type { ReactNode } from "react";
import { EmptyState } from "../components/kit/EmptyState";
import { Screen } from "../components/shell/Screen";
import { goHome } from "../services/navigation";
import { common } from "../strings/common";

export function NotFound(): ReactNode {
  return (
    <Screen leading="none">
      <EmptyState
        icon="compass-outline"
        title={common("pageMissing")}
        action={{ label: common("home"), onPress: goHome }}
      />
    </Screen>
  );
}
