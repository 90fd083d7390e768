import type { Guides } from "./guide";

export const workGuides: Guides = {};
