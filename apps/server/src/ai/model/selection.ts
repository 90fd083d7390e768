import { foldedWords } from "@nhip/shared/text";

export interface Candidate {
  /** The record as the model would read it. */
  line: string;
  /** Decides among records that share no word with the question. Higher is sooner. */
  priority: number;
}

const FIELD_LENGTH = 300;

export function sizeOf(text: string): number {
  return Buffer.byteLength(text) + 1;
}

/** One line of JSON, so that no text in a record can pass for a part of the prompt. */
export function recordLine(record: object): string {
  return JSON.stringify(record, (_, value: unknown) => {
    if (typeof value === "string") return value.slice(0, FIELD_LENGTH).toWellFormed();
    return value === null || (Array.isArray(value) && value.length === 0) ? undefined : value;
  }).replaceAll("<", "‹");
}

/** The most relevant that fit. A word of the question counts for more the fewer records have it. */
export function mostRelevant<T extends Candidate>(
  candidates: T[],
  question: string,
  bytes: number,
): T[] {
  const asked = new Set(foldedWords(question));
  const counts = new Map<string, number>();
  const shared = candidates.map(({ line }) => {
    const words = [...new Set(foldedWords(line))].filter((word) => asked.has(word));
    for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
    return words;
  });
  const rarity = (word: string): number => Math.log(candidates.length / (counts.get(word) ?? 1));
  let room = bytes;
  return candidates
    .map((candidate, index) => ({
      candidate,
      score: (shared[index] ?? []).reduce((sum, word) => sum + rarity(word), 0),
    }))
    .sort((a, b) => b.score - a.score || b.candidate.priority - a.candidate.priority)
    .map(({ candidate }) => candidate)
    .filter(({ line }) => sizeOf(line) <= room && (room -= sizeOf(line)) >= 0);
}
