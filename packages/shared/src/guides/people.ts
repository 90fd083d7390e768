import type { Guides } from "./guide";

export const peopleGuides: Guides = {};
