import { lexicon } from "./lexicon";

const ENDING = /^([a-z]{3,}?)(?:ing|ed|er|ist|ation|ment)$/;

/** The form of an English word that the tables know: "repaired" is "repair". */
export function baseFormOf(word: string): string {
  const { vocabulary } = lexicon();
  const stem = word.length > 5 && !vocabulary.has(word) ? ENDING.exec(word)?.[1] : undefined;
  if (!stem) return word;
  const forms = [`${stem}e`, `${stem}ing`, stem, `${stem}er`, stem.replace(/(.)\1$/, "$1")];
  return forms.find((form) => form.length > 3 && vocabulary.has(form)) ?? word;
}
