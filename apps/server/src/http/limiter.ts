import { tooOften } from "./refusal";

export interface Limiter {
  /** Counts one use, or refuses it if the key has had its share of this window. */
  take(key: string, now: number): void;
  giveBack(key: string): void;
}

/** Counts in this process's memory, in fixed windows. */
export function createLimiter(limit: number, windowMs: number): Limiter {
  const counts = new Map<string, number>();
  let windowEnd = 0;
  return {
    take(key, now) {
      if (now >= windowEnd || now < windowEnd - windowMs) {
        counts.clear();
        windowEnd = now + windowMs;
      }
      const count = counts.get(key) ?? 0;
      if (count >= limit) throw tooOften(windowEnd - now);
      counts.set(key, count + 1);
    },
    giveBack(key) {
      counts.set(key, Math.max(0, (counts.get(key) ?? 0) - 1));
    },
  };
}
