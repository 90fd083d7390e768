import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import type { SheetFrameProps } from "./SheetFrame";
import { useSheetLook } from "./useSheetLook";

/** The web's sheet. The modal kind needs its provider at the root, and so in the first load. */
export function SlidingSheet({ onClose, ownsDrags, children }: SheetFrameProps): ReactNode {
  return (
    <BottomSheet {...useSheetLook(ownsDrags)} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
    </BottomSheet>
  );
}
