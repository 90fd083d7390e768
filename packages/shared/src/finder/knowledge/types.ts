/**
 * Each list of cues is separated by commas. A cue is a phrase, or parts joined by ` + ` that must
 * all be present, in any order, with the part that says most about the trade last. A part lists its
 * alternatives with `/`, and `@name` stands for a group of words. A phrase in capitals matches only
 * capitals.
 */
export interface Trade {
  vi: string;
  en: string;
  /** Broader trades: whoever asks for one of those also gets this one. */
  is?: string;
  /** Trades whose people can help too. They come after this one's own. */
  or?: string;
  /**
   * `broad` says little without a speciality ("teacher"), so a speciality that follows it must match.
   * `tie` is how the user knows someone, or their rank; any trade in the question comes before it.
   */
  kind?: "broad" | "tie";
  /** Any of its specialists can stand in for another, as lawyers can. */
  isOneProfession?: true;
  /** What such a person or business is called, besides `vi` and `en`. */
  names?: string;
  /** What they deal in. */
  topics?: string;
  /** Problems that call for them. In a record they count only as a title or after a word like "chữa". */
  needs?: string;
  /** Plain phrases that turn up when such a problem is told. They add up; one seldom decides. */
  clues?: string;
}

export type Trades = Record<string, Trade>;

/** For each area, its places. A place is its name followed by its aliases, separated by `/`. */
export type Places = Record<string, string>;
