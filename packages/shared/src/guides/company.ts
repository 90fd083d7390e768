import type { Guides } from "./guide";

export const companyGuides: Guides = {};
