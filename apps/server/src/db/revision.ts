import type { Session } from "./driver";
import { lookup } from "./statement";
import type { Meta } from "./tables";

/** How far the database had come, whichever process wrote to it. */
export interface Revision extends Omit<Meta, "setupCode" | "schemas" | "restoredFrom"> {
  /** A task that waits for the search index, if any does. */
  unindexed: number | null;
}

const readRevision = lookup((db) =>
  db.selectFrom("meta").select((eb) => [
    "seq",
    "epoch",
    "accountsVersion",
    "outdatedBelow",
    eb
      .selectFrom("unindexed")
      .select((inner) => inner.fn.min("n").as("n"))
      .as("unindexed"),
  ]),
);

/**
 * Those who ask in one turn of the event loop share one read. It starts after the last of them
 * has asked, so none gets a revision from before its question.
 */
export function createRevisionReader(session: Session): () => Promise<Revision> {
  let next: Promise<Revision> | undefined;
  return () =>
    (next ??= new Promise(setImmediate).then(async () => {
      next = undefined;
      return (await readRevision(session))!;
    }));
}
