import { isA, type Span } from "./spans";
import type { Word } from "./words";

export interface LabelText {
  words: readonly Word[];
  spans: readonly Span[];
  /** Capitals tell names apart only where some words lack them. */
  hasCapitals: boolean;
}

export function endsAt({ spans }: LabelText, at: number, group: string): boolean {
  return spans.some((span) => span.to === at && isA(span, group));
}

export function isTelling({ phrase }: Span): boolean {
  return phrase.isContent && phrase.isCompound;
}
