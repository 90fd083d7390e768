import { Portal } from "@gorhom/portal";
import { type ComponentType, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { showError } from "../../services/toast";
import type { SheetFrameProps } from "./SheetFrame";

export { PortalProvider as SheetHost } from "@gorhom/portal";

// With gestures and Reanimated it weighs 200 kB, so it is left out of the first load.
const fetchSheet = () => import("./SlidingSheet");

export function SheetFrame(props: SheetFrameProps): ReactNode {
  // Not `lazy`, since React holds back what it had to wait for by 300 ms.
  const [Sliding, setSliding] = useState<ComponentType<SheetFrameProps>>();
  const giveUp = useEffectEvent((error: unknown) => {
    showError(error);
    props.onClose();
  });
  useEffect(() => {
    fetchSheet().then(
      ({ SlidingSheet }) => setSliding(() => SlidingSheet),
      (error) => giveUp(error),
    );
  }, []);
  return <Portal>{Sliding && <Sliding {...props} />}</Portal>;
}
