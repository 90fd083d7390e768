import { parentOf, type RecordOf, type ResourceName } from "@nhip/shared/records/resources";
import { can } from "@nhip/shared/records/rights";
import { companyRecords, useRecord } from "../../state/records";
import { useViewer } from "../../state/session";
import type { PlainType, Rights } from "./kind";

export function useRights<R extends PlainType>(type: R, record: RecordOf<R>): Rights {
  const viewer = useViewer(record.companyId);
  const reference = parentOf(type, record);
  const parent = useRecord(
    companyRecords((reference?.type ?? type) as ResourceName),
    reference?.id,
  );
  return {
    viewer,
    mayEdit: can(viewer, "edit", type, record, parent),
    mayDelete: can(viewer, "delete", type, record, parent),
  };
}
