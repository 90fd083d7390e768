import { type ReactNode, useState } from "react";
import { BOTTOM_BAR_CLEARANCE, FloatingHeight } from "../../hooks/useBottomClearance";
import { goHome, openGuide } from "../../services/navigation";
import { common } from "../../strings/common";
import { SearchBox } from "../kit/SearchBox";
import { type BarButton, type BarTab, BottomBar } from "./BottomBar";
import { Screen, type ScreenProps } from "./Screen";

export interface ModulePage<Key> extends Omit<BarTab, "onPress" | "selected"> {
  key: Key;
}

interface Props<Key> extends Omit<ScreenProps, "leading"> {
  guide: string;
  pages: readonly ModulePage<Key>[];
  page: Key;
  onPage: (key: Key) => void;
  round: BarButton;
  /** Shows the search box. */
  onSearch?: (query: string) => void;
}

/** A module's frame: Home and Guide above, four tabs and the round button below. */
export function ModuleScreen<Key>({
  pages,
  page,
  onPage,
  round,
  onSearch,
  header,
  children,
  ...screen
}: Props<Key>): ReactNode {
  const [searchBox, setSearchBox] = useState<{ focus(): void } | null>(null);
  const search: BarTab = {
    label: common("search"),
    icon: "search-outline",
    onPress: () => searchBox?.focus(),
  };
  const tabs: BarTab[] = [
    ...pages.map(({ key, ...tab }) => ({
      ...tab,
      selected: key === page,
      onPress: () => onPage(key),
    })),
    ...(onSearch ? [search] : []),
    { label: common("guide"), icon: "help-circle-outline", onPress: () => openGuide(screen.guide) },
    { label: common("home"), icon: "home-outline", onPress: goHome },
  ];
  return (
    <Screen
      {...screen}
      leading="home"
      header={
        <>
          {onSearch && <SearchBox ref={setSearchBox} onSearch={onSearch} />}
          {header}
        </>
      }
    >
      <FloatingHeight value={BOTTOM_BAR_CLEARANCE}>{children}</FloatingHeight>
      <BottomBar tabs={tabs.slice(0, 4)} round={round} />
    </Screen>
  );
}
