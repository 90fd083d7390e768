import { createSearch } from "./search";

type Texts = (string | null | undefined)[];

/** A search that also reads other records' text, which can change while the record itself does not. */
export function createLinkedSearch<T extends object>(
  textOf: (record: T) => Texts,
  linkedTextOf: (record: T) => Texts,
): (records: readonly T[], query: string) => readonly T[] {
  type Entry = { record: T; linked: string };
  const entries = new WeakMap<T, Entry>();
  const search = createSearch<Entry>(({ record, linked }) => [...textOf(record), linked]);

  function entryOf(record: T): Entry {
    const linked = linkedTextOf(record).join(" ");
    let entry = entries.get(record);
    if (entry?.linked !== linked) entries.set(record, (entry = { record, linked }));
    return entry;
  }

  return (records, query) =>
    query.trim() ? search(records.map(entryOf), query).map(({ record }) => record) : records;
}
