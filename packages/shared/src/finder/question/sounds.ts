const SAME_SOUND: Record<string, string> = {
  ph: "f",
  gh: "g",
  ck: "c",
  k: "c",
  x: "s",
  z: "s",
  y: "i",
};

const VOWELS = "aeiou";
/** Consonants that take each other's place in a borrowed word. */
const NEAR: Record<string, string> = { t: "sd", c: "gst", p: "bf", l: "n", d: "s" };
const COST = { vowel: 0.25, extraVowel: 0.3, near: 0.55, swallowed: 0.5, other: 1.2 };

/** One spelling for each sound that has several. */
export function evened(word: string): string {
  return word
    .replace(/ph|gh|ck|[kxzy]/g, (letters) => SAME_SOUND[letters]!)
    .replace(/(.)\1/g, "$1");
}

export function englishSounds(word: string): string {
  return syllableSounds(
    word
      .replace(/^p(?=s)|w(?=r)|(?<=[aeiou])gh|(?<=[aeiou][^aeiou]{1,2})e$/g, "")
      .replace(/c(?=[eiy])|ti(?=on)/g, "s")
      .replace(/(?<=[aeiou])x/g, "cs")
      .replace(/(?<=[aeiou])r(?![aeiouyr])/g, "")
      .replace(/j/g, "g"),
  );
}

export function syllableSounds(syllable: string): string {
  return evened(
    syllable
      .replace(/ng/g, "n")
      .replace(/(?<=[cknst])h/g, "")
      .replace(/q/g, "c")
      .replace(/w/g, "u"),
  );
}

/** An edit distance in which vowels matter little, and a consonant that ends a syllable may be lost. */
export function soundDistance(heard: string, word: string): number {
  let row = [0];
  for (let at = 0; at < word.length; at++) row.push(row[at]! + lossAt(word, at));
  for (const sound of heard) {
    const extra = VOWELS.includes(sound) ? COST.extraVowel : COST.other;
    const next = [row[0]! + extra];
    for (let at = 0; at < word.length; at++) {
      const swapped = row[at]! + swapOf(sound, word[at]!);
      next.push(Math.min(swapped, row[at + 1]! + extra, next[at]! + lossAt(word, at)));
    }
    row = next;
  }
  return row.at(-1)!;
}

function lossAt(word: string, at: number): number {
  if (VOWELS.includes(word[at]!)) return COST.extraVowel;
  return VOWELS.includes(word[at + 1] ?? "-") ? COST.other : COST.swallowed;
}

function swapOf(a: string, b: string): number {
  if (a === b) return 0;
  if (VOWELS.includes(a) && VOWELS.includes(b)) return COST.vowel;
  return NEAR[a]?.includes(b) || NEAR[b]?.includes(a) ? COST.near : COST.other;
}

export function startAlike(a: string, b: string): boolean {
  return a[0] === b[0] || (VOWELS.includes(a[0]!) && VOWELS.includes(b[0]!));
}
