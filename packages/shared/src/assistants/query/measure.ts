import type { CommonCue } from "./commonCues";
import type { Query } from "./query";

/** The first of `names` that is among the cues. */
export function firstOf<Name extends string>(
  cues: ReadonlySet<string>,
  names: readonly Name[],
): Name | undefined {
  return names.find((name) => cues.has(name));
}

/** What every domain reads the same way. */
export function measureOf(cues: ReadonlySet<CommonCue | string>): Pick<Query, "measure" | "tense"> {
  const tense = cues.has("coming") ? "coming" : cues.has("past") ? "past" : undefined;
  const nearest = cues.has("nearest") ? (tense === "past" ? "last" : "next") : undefined;
  return {
    measure:
      firstOf(cues, ["oldest", "least", "most", "last", "next", "average"]) ??
      nearest ??
      firstOf(cues, ["progress", "count"]),
    tense,
  };
}

export function groupBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): [string, Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups];
}

export function sortedBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string | number,
): Item[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);
}
