import { FIELD_WEIGHT, meaningOf } from "../reading/meaning";
import { fieldAt, type Profile } from "../reading/profile";
import { covers, isA, lengthOf, type Range, type Span, standsAlone } from "../reading/spans";
import { isSameWord, type Word } from "../reading/words";
import { type Draft, follows } from "./draft";

/** A run of the question's words that carry meaning. */
export interface Chunk extends Range {
  words: Word[];
  /** It follows a verb such as "làm" or "bán", so it is no name. */
  isObject: boolean;
}

/** What is left of a question without its conditions, its grammar and verbs such as "bán" or "sửa". */
export function chunksOf(
  draft: Draft,
  isSkipped: (index: number) => boolean = () => false,
): Chunk[] {
  const chunks: Chunk[] = [];
  draft.words.forEach((word, index) => {
    if (draft.isTaken[index] || isSkipped(index) || isEmptyWord(draft.spans, index)) return;
    const open = chunks.at(-1);
    if (open?.to === index && open.words[0]!.clause === word.clause) {
      open.words.push(word);
      open.to++;
    } else
      chunks.push({
        from: index,
        to: index + 1,
        words: [word],
        isObject: follows(draft, index, "@doing"),
      });
  });
  return chunks;
}

const EMPTY_GROUPS = [
  "@filler",
  "@request",
  "@honorific",
  "@at",
  "@narrowing",
  "@business",
  "@sell",
  "@buy",
  "@fix",
  "@broken",
  "@rent",
  "@make",
  "@teach",
  "@learn",
];

function isEmptyWord(spans: readonly Span[], index: number): boolean {
  const isEmpty = (span: Span): boolean => EMPTY_GROUPS.some((group) => isA(span, group));
  const around = spans.filter(
    (span) =>
      span.likeness !== "slip" &&
      covers(span, index) &&
      (isEmpty(span) || (span.phrase.isCompound && standsAlone(span, spans))),
  );
  const longest = Math.max(...around.map(lengthOf));
  return around.some((span) => lengthOf(span) === longest && isEmpty(span));
}

export interface Echo {
  /** The share of the chunk's words that the record has. */
  share: number;
  /** The most of them that it has in a row. */
  run: number;
  /** How much the field of that run says about a person's work. */
  weight: number;
  ranges: Range[];
}

/** Finds a chunk's words in the record's own, outside its name. */
export function echoOf({ words }: Pick<Chunk, "words">, profile: Profile): Echo | undefined {
  let echo: Echo | undefined;
  for (let at = 0; at < words.length;) {
    const range = longestRun(words, at, profile);
    at += range ? lengthOf(range) : 1;
    if (!range) continue;
    echo ??= { share: 0, run: 0, weight: 0, ranges: [] };
    echo.share += lengthOf(range) / words.length;
    echo.ranges.push(range);
    if (lengthOf(range) > echo.run) {
      echo.run = lengthOf(range);
      echo.weight = FIELD_WEIGHT[fieldAt(profile, range.from)] || 0.6;
    }
  }
  return echo;
}

function longestRun(words: readonly Word[], at: number, profile: Profile): Range | undefined {
  let best: Range | undefined;
  const { sound, isSyllable } = words[at]!.spelling;
  for (let from = 0; from < profile.words.length; from++) {
    const first = profile.words[from]!;
    if (first.spelling.sound !== sound && (isSyllable || !sharesStem(first, words[at]!))) continue;
    if (first.text === 0 && meaningOf(profile).isName[from]) continue;
    let to = from;
    let slips = 0;
    for (; profile.words[to]?.clause === first.clause && at + to - from < words.length; to++) {
      const [own, asked] = [profile.words[to]!, words[at + to - from]!];
      if (isSameWord(own, asked) || sharesStem(own, asked)) continue;
      if (own.spelling.sound !== asked.spelling.sound || words.length > 3 || slips++ > 0) break;
    }
    // A slip passes only inside a whole phrase.
    if (slips > 0 && (to - from < words.length || words.length === 1)) continue;
    if (to - from > (best ? lengthOf(best) : 0) && !meaningOf(profile).isAside[from])
      best = { from, to };
  }
  return best;
}

/** English words of one family: "beekeeper" and "beekeeping". */
function sharesStem({ spelling: { plain: a } }: Word, { spelling: { plain: b } }: Word): boolean {
  if (a.length < 6 || b.length < 6) return false;
  const stem = Math.max(5, Math.max(a.length, b.length) - 3);
  return a.slice(0, stem) === b.slice(0, stem);
}
