import type { Guides } from "./guide";

export const reportGuides: Guides = {};
