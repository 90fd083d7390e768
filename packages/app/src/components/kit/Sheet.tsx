import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useDismissKey } from "../../hooks/useDismissKey";
import { common } from "../../strings/common";
import { GUTTER } from "../../ui/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { InSheet } from "./sheetContext";
import { Tap } from "./Tap";

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Leaves drags to the content, such as a picker's wheel. The grabber still drags the sheet. */
  ownsDrags?: boolean;
  children: ReactNode;
}

export function Sheet({ open, ...rest }: Props): ReactNode {
  return open ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ onClose, title, ownsDrags, children }: Omit<Props, "open">): ReactNode {
  const sheet = useRef<BottomSheetModal>(null);
  // The library reports a dismissal after unmounting too, when another sheet may have opened.
  const isOpen = useRef(false);
  const { rt } = useUnistyles();
  const navigation = useNavigation();
  useDismissKey(onClose);
  // Sheets are drawn above every screen, so one would cover a screen that a notification opens.
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);
  useEffect(() => {
    Keyboard.dismiss();
    isOpen.current = true;
    const modal = sheet.current;
    modal?.present();
    return () => {
      isOpen.current = false;
      // Closed before it has begun to slide in, it would otherwise stay on screen for good.
      modal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={() => isOpen.current && onClose()}
      stackBehavior="push"
      enableContentPanningGesture={!ownsDrags}
      topInset={rt.insets.top + 24}
      animationConfigs={ANIMATION}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Grabber}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-modal aria-label={title} style={styles.content}>
          <Row>
            <AppText role="heading" variant="heading" grow>
              {title}
            </AppText>
            <IconButton icon="close" tone="muted" label={common("close")} onPress={onClose} />
          </Row>
          <InSheet value>{children}</InSheet>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const ANIMATION = { duration: 200 };

/** The library's own tap would let a double tap close the sheet that it has just opened. */
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      pressBehavior="none"
    >
      <Tap role="none" aria-hidden tabIndex={-1} onPress={() => close()} style={styles.backdrop} />
    </BottomSheetBackdrop>
  );
}

function Background(_props: BottomSheetBackgroundProps): ReactNode {
  return <View style={styles.background} />;
}

function Grabber(): ReactNode {
  return <View style={styles.grabber} />;
}

const styles = StyleSheet.create((theme, rt) => ({
  backdrop: { flex: 1 },
  background: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    pointerEvents: "none",
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.canvas,
    boxShadow: theme.shadow,
  },
  grabber: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: 4,
    borderRadius: 3,
    backgroundColor: theme.colors.border,
  },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: rt.insets.bottom + 20 },
}));
