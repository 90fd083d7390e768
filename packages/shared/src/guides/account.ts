import type { Guides } from "./guide";

export const accountGuides: Guides = {};
