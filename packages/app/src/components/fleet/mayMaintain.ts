import type { RecordOf } from "@nhip/shared/records/resources";
import { can } from "@nhip/shared/records/rights";
import type { Viewer } from "@nhip/shared/records/viewer";

/** Without a vehicle, it asks about maintenance that belongs to none. */
export function mayMaintain(viewer: Viewer, vehicle?: RecordOf<"vehicles">): boolean {
  return can(viewer, "create", "maintenance-items", undefined, vehicle);
}
