import type { Guides } from "./guide";

export const homeGuides: Guides = {};
