import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { BOTTOM_BAR_CLEARANCE } from "../../hooks/useBottomClearance";
import { openGuide } from "../../services/navigation";
import { common } from "../../strings/common";
import { t } from "../../strings/company";
import { GUTTER } from "../../ui/theme";
import { Icon } from "../kit/Icon";
import { PickerSheet } from "../kit/PickerSheet";
import { Tap } from "../kit/Tap";
import type { ModulePage } from "../shell/ModuleScreen";

export const PAGE_SWITCH_SIZE = 52;

interface Props<Key> {
  pages: readonly ModulePage<Key>[];
  page: Key;
  onPage: (key: Key) => void;
}

/** The floating round button that switches between the opportunity pages, or opens their guide. */
export function PageSwitch<Key extends string>({ pages, page, onPage }: Props<Key>): ReactNode {
  const [open, setOpen] = useState(false);
  const options = [
    ...pages,
    { key: null, label: common("guide"), icon: "help-circle-outline" as const },
  ].map(({ key, label, icon }) => ({
    value: key,
    label,
    leading: <Icon name={icon} tone="accent" />,
  }));
  return (
    <>
      <Tap aria-label={t("switchPage")} onPress={() => setOpen(true)} style={styles.button}>
        <Icon name="apps" tone="accent" />
      </Tap>
      <PickerSheet<Key | null>
        open={open}
        onClose={() => setOpen(false)}
        title={t("switchPage")}
        options={options}
        chosen={[page]}
        onPick={(key) => (key ? onPage(key) : openGuide("opportunities"))}
      />
    </>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  button: {
    position: "absolute",
    right: GUTTER,
    bottom: rt.insets.bottom + BOTTOM_BAR_CLEARANCE - 12,
    width: PAGE_SWITCH_SIZE,
    height: PAGE_SWITCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.raised,
    boxShadow: theme.shadow,
  },
}));
