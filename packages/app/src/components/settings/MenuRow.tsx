import { ALWAYS_VISIBLE } from "@nhip/shared/settings/menu";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { MenuEntry } from "../../state/settings/menu";
import { moduleName } from "../../strings/modules";
import { t } from "../../strings/settings";
import { GUTTER, TOUCH_TARGET } from "../../ui/theme";
import { Icon } from "../kit/Icon";
import { IconButton } from "../kit/IconButton";
import { Column } from "../kit/Layout";
import { ListRow } from "../kit/ListRow";
import { SwitchRow } from "../kit/SwitchRow";

interface Props {
  entry: MenuEntry;
  isLifted: boolean;
  onDrag: () => void;
  onShow: (visible: boolean) => unknown;
  /** Replaces the handle and the switch, for those who cannot drag. */
  arrows?: { isFirst: boolean; isLast: boolean; onMove: (by: number) => unknown };
}

export function MenuRow({ entry, isLifted, onDrag, onShow, arrows }: Props): ReactNode {
  const name = moduleName(entry.key);
  const isFixed = entry.key === ALWAYS_VISIBLE;
  return (
    <View style={[styles.row, isLifted && styles.lifted]}>
      {!arrows && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`drag-${entry.key}`}
          onPressIn={onDrag}
          style={styles.handle}
        >
          <Icon name="reorder-three" size={26} tone="muted" />
        </Pressable>
      )}
      <Column grow>
        {arrows ? (
          <ListRow title={name} tone={entry.visible ? "text" : "muted"} />
        ) : isFixed ? (
          <ListRow title={name} subtitle={t("alwaysShown")} />
        ) : (
          <SwitchRow title={name} value={entry.visible} onChange={onShow} />
        )}
      </Column>
      {arrows && (
        <>
          <IconButton
            icon="arrow-up"
            label={t("moveUp", { name })}
            disabled={arrows.isFirst}
            onPress={() => arrows.onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t("moveDown", { name })}
            disabled={arrows.isLast}
            onPress={() => arrows.onMove(1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    marginHorizontal: GUTTER,
    marginVertical: 3,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  lifted: { borderColor: theme.colors.accent, boxShadow: theme.shadow },
  handle: {
    width: TOUCH_TARGET,
    marginRight: -14,
    zIndex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    // Otherwise a browser scrolls the list under the finger.
    _web: { touchAction: "none", cursor: "grab" },
  },
}));
