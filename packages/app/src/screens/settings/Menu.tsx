import { moved } from "@nhip/shared/settings/menu";
import { type ReactNode, useState } from "react";
import DraggableFlatList from "react-native-draggable-flatlist";
import { AppText } from "../../components/kit/AppText";
import { Button } from "../../components/kit/Button";
import { Chip } from "../../components/kit/Chip";
import { Row } from "../../components/kit/Layout";
import { MissingRecord } from "../../components/records/MissingRecord";
import { dragListProps } from "../../components/settings/dragListProps";
import { MenuRow } from "../../components/settings/MenuRow";
import { Footer } from "../../components/shell/Footer";
import { Screen } from "../../components/shell/Screen";
import { showError } from "../../services/toast";
import { type MenuEntry, restoreDefaultMenu, saveMenu, useMenu } from "../../state/settings/menu";
import { t } from "../../strings/settings";
import { GUTTER, TOUCH_TARGET } from "../../ui/theme";

export function Menu(): ReactNode {
  const menu = useMenu();
  const [hasArrows, setArrows] = useState(false);
  // Shown until it is on disk, or a dropped row would jump back for a moment.
  const [unsaved, setUnsaved] = useState<MenuEntry[]>();
  // The list forgets a drag only when its keys change, so a drop in place must change them too.
  const [idleDrops, setIdleDrops] = useState(0);
  const entries = unsaved ?? menu.entries;
  if (menu.status !== "ready") return <MissingRecord {...menu} />;

  function save(next: MenuEntry[]): void {
    setUnsaved(next);
    void saveMenu(next)
      .catch(showError)
      .finally(() => setUnsaved((latest) => (latest === next ? undefined : latest)));
  }

  return (
    <Screen
      title={t("menu")}
      guide="settings"
      compact
      header={
        <>
          <AppText variant="small" tone="muted">
            {t("menuHint")}
          </AppText>
          <Row>
            <Chip
              icon="swap-vertical"
              label={t("arrows")}
              selected={hasArrows}
              onPress={() => setArrows(!hasArrows)}
            />
          </Row>
        </>
      }
    >
      <DraggableFlatList
        data={entries.map((entry) => ({ ...entry, rowKey: entry.key + idleDrops }))}
        extraData={hasArrows}
        keyExtractor={({ rowKey }) => rowKey}
        initialNumToRender={entries.length}
        dragHitSlop={HANDLES}
        containerStyle={FILL}
        {...dragListProps}
        onDragEnd={({ data, from, to }) => (from === to ? setIdleDrops(idleDrops + 1) : save(data))}
        renderItem={({ item, drag, isActive }) => {
          const index = entries.findIndex(({ key }) => key === item.key);
          const arrows = {
            isFirst: index === 0,
            isLast: index === entries.length - 1,
            onMove: (by: number) => save(moved(entries, index, index + by)),
          };
          return (
            <MenuRow
              entry={item}
              isLifted={isActive}
              onDrag={drag}
              onShow={(visible) =>
                save(entries.map((one) => (one.key === item.key ? { ...one, visible } : one)))
              }
              arrows={hasArrows ? arrows : undefined}
            />
          );
        }}
      />
      <Footer>
        <Button look="soft" label={t("restoreDefaults")} onPress={restoreDefaultMenu} />
      </Footer>
    </Screen>
  );
}

const FILL = { flex: 1 };
/** Where a drag may start. A touch anywhere else is left to scroll the list. */
const HANDLES = { left: 0, width: GUTTER + TOUCH_TARGET + 1 };
