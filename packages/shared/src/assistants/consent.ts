import type { RecordKind } from "./sentRecords";

/** What a user has allowed one assistant to send, or what a send would need allowed. */
export interface Consent {
  destination: string;
  kinds: RecordKind[];
}

export function covers(given: Consent | null, needed: Consent): boolean {
  return (
    given?.destination === needed.destination &&
    needed.kinds.every((kind) => given.kinds.includes(kind))
  );
}

/** What was allowed for one destination says nothing about another. */
export function widened(given: Consent | null, allowed: Consent): Consent {
  const kept = given?.destination === allowed.destination ? given.kinds : [];
  return { destination: allowed.destination, kinds: [...new Set([...kept, ...allowed.kinds])] };
}
