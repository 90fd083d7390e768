import { INTERNAL_SECTIONS, SPECIALISED_SECTIONS } from "@nhip/shared/records/office";
import { foldedWords } from "@nhip/shared/text";

export const SECTIONS = [...INTERNAL_SECTIONS, ...SPECIALISED_SECTIONS];
export type Section = (typeof SECTIONS)[number];

/** A stored section is free text. One that names no page shows under Company, so none is lost. */
export function sectionOf(article: { section: string }): Section {
  const words = foldedWords(article.section);
  return SECTIONS.find((section) => words.includes(section)) ?? "company";
}
