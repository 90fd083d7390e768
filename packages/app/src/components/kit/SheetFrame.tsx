import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { useSheetLook } from "./useSheetLook";

export { BottomSheetModalProvider as SheetHost } from "@gorhom/bottom-sheet";

export interface SheetFrameProps {
  onClose: () => void;
  /** Leaves drags to the content, such as a picker's wheel. The grabber still drags the sheet. */
  ownsDrags?: boolean;
  children: ReactNode;
}

/** Slides in above every screen when it is mounted. */
export function SheetFrame({ onClose, ownsDrags, children }: SheetFrameProps): ReactNode {
  const sheet = useRef<BottomSheetModal>(null);
  // The library reports a dismissal after unmounting too, when another sheet may have opened.
  const isOpen = useRef(false);
  const look = useSheetLook(ownsDrags);
  useEffect(() => {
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
      {...look}
      ref={sheet}
      onDismiss={() => isOpen.current && onClose()}
      stackBehavior="push"
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
    </BottomSheetModal>
  );
}
