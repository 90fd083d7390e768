import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetProps,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { Tap } from "./Tap";

const ANIMATION = { duration: 200 };

export function useSheetLook(ownsDrags = false): Omit<BottomSheetProps, "children"> {
  const { rt } = useUnistyles();
  return {
    enablePanDownToClose: true,
    enableContentPanningGesture: !ownsDrags,
    topInset: rt.insets.top + 24,
    animationConfigs: ANIMATION,
    keyboardBlurBehavior: "restore",
    accessible: false,
    accessibilityRole: "none",
    accessibilityLabel: null,
    backdropComponent: Backdrop,
    backgroundComponent: Background,
    handleComponent: Grabber,
  };
}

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

function Background(): ReactNode {
  return <View style={styles.background} />;
}

function Grabber(): ReactNode {
  return <View style={styles.grabber} />;
}

const styles = StyleSheet.create((theme) => ({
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
}));
