import type { Search } from "@nhip/shared/search";

/** Rows that follow all the plain runs. */
interface Last<T> {
  last: readonly T[];
}

/** A long list in its final order, a run of rows at a time. Only the runs asked for are read. */
export type Runs<T> = AsyncIterable<readonly T[] | Last<T>>;

export interface Listed<T> {
  rows: readonly T[];
  /** "partial" is the best so far, and may yet change. "enough" may have more after it. */
  extent: "partial" | "enough" | "whole";
}

export interface ListRequest {
  rows: number;
  /** Reads on to the end once those rows are given. */
  toEnd?: boolean;
  isStopped?: () => boolean;
}

/** More than fill a screen, so that scrolling to their end can ask for the next. */
export const SCREENFUL = 20;
const PART = 50;
const TURN_MS = 12;
const PATIENCE_MS = 100;

/** Reads runs until the request is met, and lets the screen draw and take keys meanwhile. */
export async function readRuns<T>(
  runs: Runs<T>,
  request: ListRequest,
  receive: (listed: Listed<T>) => void,
): Promise<void> {
  const read: T[] = [];
  const last: T[] = [];
  const give = (extent: Listed<T>["extent"]): void =>
    receive({ rows: extent === "enough" ? read.slice() : read.concat(last), extent });
  let isMet = false;
  let partialCount = 0;
  let partialAt = performance.now();
  let turnAt = partialAt;
  for await (const run of runs) {
    if (request.isStopped?.()) return;
    if ("last" in run) for (const row of run.last) last.push(row);
    else for (const row of run) read.push(row);
    const now = performance.now();
    if (!isMet && read.length >= request.rows) {
      give("enough");
      if (!request.toEnd) return;
      isMet = true;
    } else if (now - turnAt < TURN_MS) continue;

    if (!isMet && partialCount < request.rows && now - partialAt > PATIENCE_MS) {
      give("partial");
      [partialCount, partialAt] = [read.length + last.length, now];
    }
    await new Promise((resolve) => setTimeout(resolve));
    turnAt = performance.now();
  }
  if (!request.isStopped?.()) give("whole");
}

/** The matches among the runs, in the order that `search` gives for the whole list. */
export async function* matching<T>(
  runs: AsyncIterable<readonly T[]> | Lists<T>,
  search: Search<T>,
  query: string,
): Runs<T> {
  if (!query) return yield* runs;
  for await (const run of runs) {
    for (const part of partsOf([run]) as Lists<T>) {
      const [exact, last] = search.ranked(part, query);
      if (last.length > 0) yield { last };
      yield exact;
    }
  }
}

/** The same parts each time, since a search remembers what it last found in each. */
const partsOf = remembering(([run = []]: Lists<unknown>) =>
  Array.from({ length: Math.ceil(run.length / PART) }, (_, at) =>
    run.slice(at * PART, (at + 1) * PART),
  ),
);

export type Lists<T> = readonly (readonly T[])[];

/** Works out a value from unchanging lists once, and again when one of them is replaced. */
export function remembering<T, Value>(
  make: (lists: Lists<T>) => Value,
): (lists: Lists<T>) => Value {
  const known = new WeakMap<object, { lists: Lists<T>; value: Value }>();
  return (lists) => {
    const key = lists[0] ?? lists;
    const last = known.get(key);
    const isSame =
      last?.lists.length === lists.length && last.lists.every((one, at) => one === lists[at]);
    if (isSame) return last.value;
    const value = make(lists);
    known.set(key, { lists, value });
    return value;
  };
}
