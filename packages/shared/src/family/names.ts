import { accentedWords } from "../text";

/** Adults and places go by what the user typed. Accents count: "Ba" is a father, "Bà" a grandmother. */
export function isSameName(a: string | null, b: string | null): boolean {
  return a === b || accentedWords(a ?? "").join() === accentedWords(b ?? "").join();
}

export function distinctNames(names: readonly (string | null)[]): string[] {
  const given = [...new Set(names)].filter((name) => name !== null);
  return given.filter((name, index) => given.findIndex((each) => isSameName(each, name)) === index);
}
