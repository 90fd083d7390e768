import { accentedWords, fold, foldedWords, writtenWords } from "@nhip/shared/text";

/** Words that ask and change nothing about what is asked. */
const FILLER = new Set(
  `a about all any are at be been can coming currently did do does far for from got had has have how
  i in is it list many me much my need needs next now of on our please right s show so still
  tell the there to total up upcoming us was we were what when which who whose you
  a ai anh ay ban bao bay be bi biet ca cac can chi cho co con cua da dang day de dua duoc em gi
  gio giup hay het hien hom ke khi la lich liet luc ma may minh mon nao nay ne ngay nha nhe
  nhi nhieu nhung nua oi phai roi sap se tat the thi toi tong trong vao vay ve voi xem`.split(
    /\s+/,
  ),
);

const LONGEST_RUN = 5;

interface Word {
  written: string;
  plain: string;
  accented: string;
}

/**
 * A question being read. Each part that is understood is taken out, and it is answered only if
 * filler is all that remains: "spent on golf in 2019" must not get this month's total.
 */
export class Question {
  private words: Word[];
  private readonly hasAccents: boolean;

  constructor(text: string) {
    this.words = writtenWords(text).map((written) => ({
      written,
      accented: accentedWords(written).join(""),
      plain: fold(written),
    }));
    // At the end these only ask. Anywhere else they negate, which no topic understands.
    if (["khong", "chua"].includes(this.words.at(-1)?.plain ?? "")) this.words.pop();
    this.hasAccents = this.words.some(({ accented, plain }) => accented !== plain);
  }

  get isUnderstood(): boolean {
    return this.words.every(({ plain }) => FILLER.has(plain));
  }

  /** Takes out each of these comma-separated phrases, and tells whether any was there. */
  take(phrases: string): boolean {
    return phrases.split(",").filter((phrase) => this.takePhrase(phrase)).length > 0;
  }

  /** The first key whose phrases are there. */
  takeOne<Key extends string>(choices: Record<Key, string>): Key | undefined {
    return (Object.keys(choices) as Key[]).find((key) => this.take(choices[key]));
  }

  /** Takes out the longest run of a few words that `read` understands, and gives its meaning. */
  takeRead<Meaning>(read: (words: string) => Meaning | undefined): Meaning | undefined {
    for (let length = LONGEST_RUN; length > 0; length--) {
      for (let at = 0; at + length <= this.words.length; at++) {
        const run = this.words.slice(at, at + length).map(({ written }) => written);
        const meaning = read(run.join(" "));
        if (meaning === undefined) continue;
        this.words.splice(at, length);
        return meaning;
      }
    }
    return undefined;
  }

  /** Those of the names that are there whole or, with `byGivenName`, by their last word. */
  takeNames(names: Iterable<string | null | undefined>, byGivenName = false): string[] {
    const distinct = [...new Set(names)].filter((name): name is string => !!name);
    const plain = new Set(this.words.map((word) => word.plain));
    const candidates = distinct.filter((name) => plain.has(foldedWords(name).at(-1) ?? ""));
    const whole = candidates.filter((name) => this.takePhrase(name));
    if (whole.length > 0 || !byGivenName) return whole;
    const givenName = (name: string): string => name.split(" ").at(-1) ?? name;
    const given = this.takeNames(candidates.map(givenName));
    return candidates.filter((name) => given.includes(givenName(name)));
  }

  /** Accents count when the question has any, so that "mình" is not the name Minh. */
  private takePhrase(phrase: string): boolean {
    const form = this.hasAccents ? "accented" : "plain";
    const wanted = this.hasAccents ? accentedWords(phrase) : foldedWords(phrase);
    const at = this.words.findIndex((_, start) =>
      wanted.every((word, offset) => this.words[start + offset]?.[form] === word),
    );
    if (at < 0 || wanted.length === 0) return false;
    this.words.splice(at, wanted.length);
    return true;
  }
}
