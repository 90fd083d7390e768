import { lexicon } from "./lexicon";

const ENDING = /^([a-z]{3,}?)(?:ing|ed|er|ist|ation|ment)$/;

/** The form of an English word that the tables know: "repaired" is "repair", "wheeze" is "wheezing". */
export function baseFormOf(word: string): string {
  const { vocabulary } = lexicon();
  if (word.length < 5 || vocabulary.has(word)) return word;
  const stem = word.length > 5 ? ENDING.exec(word)?.[1] : undefined;
  const root = word.replace(/e$/, "");
  const forms = stem
    ? [`${stem}e`, `${stem}ing`, stem, `${stem}ed`, `${stem}er`, stem.replace(/(.)\1$/, "$1")]
    : [`${root}ing`, `${root}ed`];
  return forms.find((form) => form.length > 3 && vocabulary.has(form)) ?? word;
}
