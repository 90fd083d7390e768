import { useNavigation } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDismissKey } from "../../hooks/useDismissKey";
import { common } from "../../strings/common";
import { GUTTER } from "../../ui/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { InSheet } from "./sheetContext";
import { SheetFrame, type SheetFrameProps } from "./SheetFrame";

interface Props extends SheetFrameProps {
  open: boolean;
  title: string;
}

export function Sheet({ open, ...rest }: Props): ReactNode {
  return open ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ onClose, title, ownsDrags, children }: Omit<Props, "open">): ReactNode {
  const navigation = useNavigation();
  useDismissKey(onClose);
  // Sheets are drawn above every screen, so one would cover a screen that a notification opens.
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <SheetFrame onClose={onClose} ownsDrags={ownsDrags}>
      <View role="dialog" aria-modal aria-label={title} style={styles.content}>
        <Row>
          <AppText role="heading" variant="heading" grow>
            {title}
          </AppText>
          <IconButton icon="close" tone="muted" label={common("close")} onPress={onClose} />
        </Row>
        <InSheet value>{children}</InSheet>
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create((_theme, rt) => ({
  content: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: rt.insets.bottom + 20 },
}));
