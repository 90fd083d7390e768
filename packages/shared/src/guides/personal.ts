import type { Guides } from "./guide";

export const personalGuides: Guides = {};
