import type { Trades } from "../types";
import { BUSINESS } from "./business";
import { CARE } from "./care";
import { CONSTRUCTION } from "./construction";
import { EDUCATION } from "./education";
import { EVENTS } from "./events";
import { FARMING } from "./farming";
import { FINANCE } from "./finance";
import { GOVERNMENT } from "./government";
import { HOME_SERVICES } from "./homeServices";
import { HOSPITALITY } from "./hospitality";
import { INDUSTRY } from "./industry";
import { LANGUAGES } from "./languages";
import { LAW } from "./law";
import { LIFESTYLE } from "./lifestyle";
import { LOGISTICS } from "./logistics";
import { MEDIA } from "./media";
import { MEDICINE } from "./medicine";
import { TECHNOLOGY } from "./technology";
import { VEHICLES } from "./vehicles";

export const TRADES: Trades = {
  ...BUSINESS,
  ...CARE,
  ...CONSTRUCTION,
  ...EDUCATION,
  ...EVENTS,
  ...FARMING,
  ...FINANCE,
  ...GOVERNMENT,
  ...HOME_SERVICES,
  ...HOSPITALITY,
  ...INDUSTRY,
  ...LANGUAGES,
  ...LAW,
  ...LIFESTYLE,
  ...LOGISTICS,
  ...MEDIA,
  ...MEDICINE,
  ...TECHNOLOGY,
  ...VEHICLES,
};
