import type { Bilingual } from "../locale";

/** Markdown by screen code. Each text starts with its `# Title`. */
export type Guides = Record<string, Bilingual>;
