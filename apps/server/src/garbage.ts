const BYTES_A_COLLECTION = 32 * 1024 * 1024;

let uncollected = 0;

/**
 * Call it with the size of a buffer that will soon be garbage. Left to itself, Bun lets a run of
 * files or large pages pile up 200 MB of them before it collects any. A collection that is only
 * asked for, and not waited for, changes nothing.
 */
export function countGarbage(bytes: number): void {
  if ((uncollected += bytes) < BYTES_A_COLLECTION) return;
  uncollected = 0;
  Bun.gc(true);
}
