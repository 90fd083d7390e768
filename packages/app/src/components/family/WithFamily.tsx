import type { Family } from "@nhip/shared/family/memberDay";
import type { ReactNode } from "react";
import { useFamily } from "../../state/family/useFamily";
import { MissingRecord } from "../records/MissingRecord";

/** Draws a screen once the family has loaded. Returning nothing says that its record is gone. */
export function WithFamily({ children }: { children: (family: Family) => ReactNode }): ReactNode {
  const family = useFamily();
  return (family.status === "ready" && children(family)) || <MissingRecord {...family} />;
}
