import type { Profile } from "./reading/profile";
import type { Range } from "./reading/spans";
import type { Evidence } from "./types";

const MOST_PIECES = 4;
/** Words kept on each side of a match in a long, unpunctuated note. */
const MARGIN = 6;

/** Quotes a short field whole, and of a note the clause that matched. */
export function evidenceOf(
  { words, texts, fields }: Profile,
  ranges: readonly Range[],
): Evidence[] {
  const pieces = new Map<number, Evidence>();
  for (let { from, to } of ranges) {
    const { text, clause } = words[from]!;
    const field = fields[text]!;
    const source = texts[text]!;
    if (field !== "note" && field !== "log") {
      pieces.set(-text, { field, text: source });
    } else if (!pieces.has(clause)) {
      const [least, most] = [from - MARGIN, to + MARGIN];
      while (from > least && words[from - 1]?.clause === clause) from--;
      while (to < most && words[to]?.clause === clause) to++;
      const last = words[to - 1]!;
      pieces.set(clause, {
        field,
        text: source.slice(words[from]!.offset, last.offset + last.written.length),
      });
    }
  }
  return [...pieces.values()].slice(0, MOST_PIECES);
}
