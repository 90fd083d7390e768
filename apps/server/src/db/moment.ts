import type { Session } from "./driver";
import { lookup } from "./statement";
import type { Meta } from "./tables";

/** How far the database had come, whichever process wrote to it. */
export interface Moment extends Omit<Meta, "setupCode"> {
  /** A task that waits for the search index, if any does. */
  unindexed: number | null;
}

const readMoment = lookup((db) =>
  db.selectFrom("meta").select((eb) => [
    "seq",
    "epoch",
    "accountsVersion",
    eb
      .selectFrom("unindexed")
      .select((inner) => inner.fn.min("n").as("n"))
      .as("unindexed"),
  ]),
);

/**
 * Those who ask in one turn of the event loop share one read. It starts after the last of them
 * has asked, so none gets a moment from before its question.
 */
export function createMomentReader(session: Session): () => Promise<Moment> {
  let next: Promise<Moment> | undefined;
  return () =>
    (next ??= new Promise(setImmediate).then(async () => {
      next = undefined;
      return (await readMoment(session))!;
    }));
}
