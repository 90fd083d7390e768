import { TRADES } from "../knowledge/trades";
import { listOf } from "./lexicon";

const lineages = new Map<string, Set<string>>();

/** A trade and every broader one. */
export function lineageOf(trade: string): ReadonlySet<string> {
  let lineage = lineages.get(trade);
  if (!lineage) {
    lineage = new Set([trade, ...listOf(TRADES[trade]?.is).flatMap((id) => [...lineageOf(id)])]);
    lineages.set(trade, lineage);
  }
  return lineage;
}

export function areKindred(a: string, b: string): boolean {
  return [...lineageOf(a)].some((trade) => lineageOf(b).has(trade));
}
