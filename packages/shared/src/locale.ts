export const LOCALES = ["vi", "en"] as const;
export type Locale = (typeof LOCALES)[number];
export type Bilingual = Record<Locale, string>;

/** Each language in its own words. */
export const LANGUAGE_NAMES: Bilingual = { vi: "Tiếng Việt", en: "English" };
export const LANGUAGE_OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
