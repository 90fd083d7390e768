/*
 * Searching thousands of records for the first time takes longer than a key press may. So a search
 * goes through its list in parts, shows the first screenful, and lets the screen draw in between.
 */
import type { Search } from "@nhip/shared/search";

export interface Listed<T> {
  rows: readonly T[];
  /** "partial" is the best so far, and may yet change. "enough" may have more after it. */
  extent: "partial" | "enough" | "whole";
}

/** More than fill a screen. */
export const SCREENFUL = 20;
const PART = 50;
const TURN_MS = 12;
const PATIENCE_MS = 100;

/** The same parts each time, since a search remembers what it last found in each. */
const parts = new WeakMap<readonly unknown[], unknown[][]>();

function partsOf<T>(list: readonly T[]): T[][] {
  const count = Math.ceil(list.length / PART);
  const known =
    parts.get(list) ??
    Array.from({ length: count }, (_, at) => list.slice(at * PART, (at + 1) * PART));
  parts.set(list, known);
  return known as T[][];
}

/** Gives the matches so far, in the order of one search of the whole list. Returns the way to stop. */
export function searchInParts<T>(
  list: readonly T[],
  search: Search<T>,
  query: string,
  receive: (listed: Listed<T>) => void,
): () => void {
  const waiting = partsOf(list).slice();
  const [exact, loose]: [T[], T[]] = [[], []];
  let isEnough = false;
  let shownAt = performance.now();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function takeTurn(): void {
    const end = performance.now() + TURN_MS;
    const hasJustEnough = (): boolean => !isEnough && exact.length >= SCREENFUL;
    while (waiting.length > 0 && performance.now() < end && !hasJustEnough()) {
      const found = search.ranked(waiting.shift() as T[], query);
      exact.push(...found[0]);
      loose.push(...found[1]);
    }
    if (waiting.length === 0) return receive({ rows: exact.concat(loose), extent: "whole" });
    timer = setTimeout(takeTurn);
    if (hasJustEnough()) {
      isEnough = true;
      receive({ rows: exact.slice(), extent: "enough" });
    } else if (!isEnough && end - shownAt > PATIENCE_MS) {
      shownAt = end;
      receive({ rows: exact.concat(loose), extent: "partial" });
    }
  }
  takeTurn();
  return () => clearTimeout(timer);
}
