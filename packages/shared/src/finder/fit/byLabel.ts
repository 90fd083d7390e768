import { isLink, type WholeLabel } from "../question/wholeLabel";
import { listOf } from "../reading/lexicon";
import { isAddress } from "../reading/nameWords";
import { labelWordsOf, type Profile } from "../reading/profile";
import { findSpans, isA, isWithin } from "../reading/spans";
import { isCapitalised, isSameWord, opensWith, type Word } from "../reading/words";
import type { Fit } from "./fit";

/** Above any fit by trade or name. */
const SCORE = 3;
/** Grandparents are saved under a child's name, "Bà ngoại Bin", and are still the family's. */
const ANY_OF_THEM = new Set(["boss", "grandma", "grandpa", "brother", "sister", "daughter"]);
const SHORT_TITLES = new Map(
  listOf("a=anh, c=chị, e=em, bs=bác sĩ, dr=bác sĩ, ls=luật sư").map(
    (entry) => entry.split("=") as [string, string],
  ),
);

/** Those whose label is what was said, or for someone's relative, opens with it. */
export function labelFits(asked: WholeLabel, profiles: readonly Profile[]): Fit[] {
  const { relative } = asked;
  const wanted = asked.words.slice(relative?.length);
  return profiles.flatMap((profile): Fit[] => {
    const label = labelWordsOf(profile);
    const openings = relative?.names.filter((name) => opensWith(label, name)) ?? [[]];
    // "Vinh cấp 2" is said for "A Vinh cấp 2".
    const starts = openings.map((name) => name.length);
    if (!relative && (wanted.length > 1 || isCapitalised(wanted[0]!)) && isAddress(label[0]))
      starts.push(1);
    const rests = starts.flatMap((start) => {
      const rest = after(wanted, label.slice(start));
      return rest ? [rest] : [];
    });
    // And "thằng Tý đen" for "Tý đen".
    const unaddressed =
      !relative && wanted.length > 2 && isAddress(wanted[0]) && after(wanted.slice(1), label);
    if (unaddressed) rests.push(unaddressed);
    if (rests.length === 0) return [];
    const isWhole = rests.some(saysNothing);
    // "Mẹ Tôm" is not the user's mother, but "Sếp Toàn" is their boss.
    const isAnyOfThem = relative?.names.some(([first]) => ANY_OF_THEM.has(first!.plain));
    if (!isWhole && !(relative && (wanted.length > 0 || isAnyOfThem))) return [];
    return [
      {
        profile,
        score: rests[0]!.length === 0 ? SCORE : isWhole ? SCORE - 0.5 : SCORE - 1,
        ranges: [{ from: 0, to: 1 }],
      },
    ];
  });
}

/** What is left of the label after the asked words, if it opens with them. */
function after(asked: readonly Word[], label: readonly Word[]): Word[] | undefined {
  let [said, read] = [0, 0];
  while (said < asked.length) {
    const word = label[read++];
    if (!word) return undefined;
    const title = SHORT_TITLES.get(word.spelling.exact)?.split(" ");
    if (isSameWord(word, asked[said]!)) said++;
    else if (title?.every((part, at) => asked[said + at]?.written.toLowerCase() === part))
      said += title.length;
    else if (!isLink(word)) return undefined;
  }
  return label.slice(read);
}

function saysNothing(words: readonly Word[]): boolean {
  const endearments = findSpans(words, false).filter((span) => isA(span, "@endearment"));
  return isWithin({ from: 0, to: words.length }, endearments);
}
