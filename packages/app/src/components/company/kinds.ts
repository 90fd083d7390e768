import { maintenanceKind } from "../fleet/maintenanceKind";
import { vehicleKind } from "../fleet/vehicleKind";
import { articleKind } from "../handbook/articleKind";
import { directoryKind } from "../handbook/directoryKind";
import { listingKind } from "../opportunities/listingKind";
import { needKind } from "../opportunities/needKind";
import { prospectCompanyKind } from "../opportunities/prospectCompanyKind";
import { prospectContactKind } from "../opportunities/prospectContactKind";
import { scriptKind } from "../opportunities/scriptKind";
import type { Kind, PlainType } from "./kind";

const KINDS = [
  prospectCompanyKind,
  prospectContactKind,
  needKind,
  listingKind,
  scriptKind,
  vehicleKind,
  maintenanceKind,
  articleKind,
  directoryKind,
];

/** The kind that an address names. */
export function kindNamed(type: string): Kind<PlainType> | undefined {
  return KINDS.find((kind) => kind.type === type) as Kind<PlainType> | undefined;
}
