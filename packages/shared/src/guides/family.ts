import type { Guides } from "./guide";

export const familyGuides: Guides = {};
