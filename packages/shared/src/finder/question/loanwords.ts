import { lexicon } from "../reading/lexicon";
import { isA, lengthOf, overlaps, type Span } from "../reading/spans";
import { hasAccent, type Word } from "../reading/words";
import { englishSounds, evened, soundDistance, startAlike, syllableSounds } from "./sounds";

interface Loanword {
  word: string;
  sounds: string;
}

interface Hearing {
  sounds: string;
  /** How far from a word it may be, for each of that word's sounds. */
  tolerance: number;
}

type Joined = [size: number, word: string];

const MOST_PIECES = 6;
/** Comparing sounds is slow, and a longer question has other words to go by. */
const MOST_WORDS_TO_SOUND_OUT = 12;
/** Syllables that stand for foreign sounds far more often than for Vietnamese words. */
const FOREIGN_SYLLABLE = /^(?:p(?!h)|(?:[bcglmntxđ]|ph)[ơờ]$|(?:sờ|sần|sừn|xần|ri|rít|ê|e|en)$)/;
/** A word in a trade's name is likelier than another that sounds as near. */
const TRADE_BONUS = 0.3;

let loanwords: Map<string, Loanword> | undefined;

/** One foreign word heard as several: "lock smith", "ca ra tê", "phô tô gráp phơ". */
export function splitWord(
  words: readonly Word[],
  from: number,
  spans: readonly Span[],
): Joined | undefined {
  loanwords ??= indexLoanwords();
  let best: Joined | undefined;
  let bestMargin = 0;
  for (let to = Math.min(from + MOST_PIECES, words.length); to > from + 1; to--) {
    const inside = spans.filter((span) => overlaps(span, { from, to }));
    if (inside.some((span) => lengthOf(span) > 1)) continue;
    const pieces = words.slice(from, to);
    const spelt = loanwords.get(evened(pieces.map(({ spelling }) => spelling.plain).join("")));
    if (spelt && pieces[0]!.written !== "a") return [pieces.length, spelt.word];
    if (words.length > MOST_WORDS_TO_SOUND_OUT) continue;
    const isGrammar = (span: Span): boolean =>
      span.likeness === "exact" &&
      (isA(span, "@request") || isA(span, "@doing") || isA(span, "@particle"));
    const heard = inside.some(isGrammar) ? undefined : hearingOf(pieces);
    if (!heard) continue;
    for (const loanword of loanwords.values()) {
      const margin = marginOf(heard, loanword);
      if (margin > bestMargin) [best, bestMargin] = [[pieces.length, loanword.word], margin];
    }
  }
  return best;
}

/** Only pieces that cannot be meant as they stand are listened to. */
function hearingOf(pieces: readonly Word[]): Hearing | undefined {
  const spellings = pieces.map(({ spelling }) => spelling);
  const isBroken = spellings.some(
    ({ plain, isSyllable }) => !isSyllable && !lexicon().vocabulary.has(plain),
  );
  if (spellings.some(hasAccent)) {
    const isForeign =
      isBroken ||
      pieces.some(({ written }) => FOREIGN_SYLLABLE.test(written.normalize().toLowerCase()));
    if (!isForeign || spellings.some(({ plain }) => plain.length > 5)) return undefined;
    // "Bờ lốc" is "block": that vowel only parts two consonants.
    const syllables = pieces.map(({ written, spelling: { plain } }) =>
      syllableSounds(written.normalize().endsWith("ờ") ? plain.slice(0, -1) : plain),
    );
    const sounds = evened(syllables.join(""));
    return { sounds, tolerance: pieces.length > 2 ? 0.16 : 0.06 };
  }
  if (!isBroken || pieces.length > 3) return undefined;
  const sounds = evened(spellings.map(({ plain }) => englishSounds(plain)).join(""));
  return sounds.length > 7 ? { sounds, tolerance: 0.07 } : undefined;
}

/** Above 0 if the word is near enough. */
function marginOf(heard: Hearing, { word, sounds }: Loanword): number {
  if (Math.abs(sounds.length - heard.sounds.length) > 3 || !startAlike(sounds, heard.sounds))
    return 0;
  const margin = heard.tolerance * sounds.length - soundDistance(heard.sounds, sounds);
  return margin > 0 && lexicon().tradeWords.has(word) ? margin + TRADE_BONUS : margin;
}

function indexLoanwords(): Map<string, Loanword> {
  const words = [...lexicon().subjects.values()]
    .flat()
    .flatMap(({ spellings }) =>
      spellings.flatMap(({ plain, isSyllable }) => (!isSyllable && plain.length > 5 ? plain : [])),
    );
  return new Map(
    [...new Set(words)].map((word) => [evened(word), { word, sounds: englishSounds(word) }]),
  );
}
