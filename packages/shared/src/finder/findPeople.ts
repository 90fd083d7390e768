import { foldedWords } from "../text";
import type { Evidence, FinderInput, FinderPerson, FinderResult } from "./types";

export type * from "./types";

export function findPeople({ people, questions }: FinderInput): FinderResult {
  const question = questions.at(-1) ?? "";
  const words = foldedWords(question);
  const pairs = words.length > 1 ? words.slice(1).map((word, at) => `${words[at]} ${word}`) : words;
  const matches = people
    .map((person) => ({
      id: person.id,
      evidence: piecesOf(person).filter(({ text }) =>
        pairs.some((pair) => ` ${foldedWords(text).join(" ")} `.includes(` ${pair} `)),
      ),
    }))
    .filter(({ evidence }) => evidence.length > 0);
  return {
    matches,
    understood: { trades: [], words: question, conditions: [], isFollowUp: false },
    ruledOut: 0,
  };
}

function piecesOf(person: FinderPerson): Evidence[] {
  return [
    ...(["name", "title", "organization", "note"] as const).map((field) => ({
      field,
      text: person[field] ?? "",
    })),
    ...person.tags.map((text) => ({ field: "tags" as const, text })),
  ];
}
