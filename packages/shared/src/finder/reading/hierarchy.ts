import { TRADES } from "../knowledge/trades";
import { lexicon, listOf } from "./lexicon";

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

export function liesIn(place: string, area: string): boolean {
  const parent = lexicon().areaOf.get(place);
  return place === area || (parent !== undefined && liesIn(parent, area));
}
