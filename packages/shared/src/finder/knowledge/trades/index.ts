import type { Trades } from "../types";
import { ALLIED_HEALTH } from "./alliedHealth";
import { BEAUTY } from "./beauty";
import { BUILDING_SUPPLIES } from "./buildingSupplies";
import { BUSINESS } from "./business";
import { CARE } from "./care";
import { CONSTRUCTION } from "./construction";
import { CRAFTS } from "./crafts";
import { EDUCATION } from "./education";
import { EVENTS } from "./events";
import { FARMING } from "./farming";
import { FINANCE } from "./finance";
import { FOOD_AND_DRINK } from "./foodAndDrink";
import { GOVERNMENT } from "./government";
import { HOME_FITTINGS } from "./homeFittings";
import { HOME_REPAIRS } from "./homeRepairs";
import { HOME_SERVICES } from "./homeServices";
import { INDUSTRY } from "./industry";
import { INTERIORS_AND_GARDENS } from "./interiorsAndGardens";
import { LANGUAGES } from "./languages";
import { LAW } from "./law";
import { LEISURE } from "./leisure";
import { LOGISTICS } from "./logistics";
import { MEDIA } from "./media";
import { MEDICINE } from "./medicine";
import { MENTAL_HEALTH } from "./mentalHealth";
import { PROPERTY } from "./property";
import { SEA_AIR_AND_RAIL } from "./seaAirAndRail";
import { STANDARDS } from "./standards";
import { SUPPLIES } from "./supplies";
import { SURGERY } from "./surgery";
import { TECHNOLOGY } from "./technology";
import { TEXTILES } from "./textiles";
import { TRAVEL } from "./travel";
import { VEHICLES } from "./vehicles";

export const TRADES: Trades = {
  ...ALLIED_HEALTH,
  ...BEAUTY,
  ...BUILDING_SUPPLIES,
  ...BUSINESS,
  ...CARE,
  ...CONSTRUCTION,
  ...CRAFTS,
  ...EDUCATION,
  ...EVENTS,
  ...FARMING,
  ...FINANCE,
  ...FOOD_AND_DRINK,
  ...GOVERNMENT,
  ...HOME_FITTINGS,
  ...HOME_REPAIRS,
  ...HOME_SERVICES,
  ...INDUSTRY,
  ...INTERIORS_AND_GARDENS,
  ...LANGUAGES,
  ...LAW,
  ...LEISURE,
  ...LOGISTICS,
  ...MEDIA,
  ...MEDICINE,
  ...MENTAL_HEALTH,
  ...PROPERTY,
  ...SEA_AIR_AND_RAIL,
  ...STANDARDS,
  ...SUPPLIES,
  ...SURGERY,
  ...TECHNOLOGY,
  ...TEXTILES,
  ...TRAVEL,
  ...VEHICLES,
};
