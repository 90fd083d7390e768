import { only } from "@nhip/shared/reading/phrases";
import { NOTHING } from "./cells";
import type { Column } from "./columns";
import type { Cell, Line } from "./grids";
import type { Meaning } from "./headings";

/** A row, by what its columns mean. */
export interface Entry {
  line: number;
  /** The section rows above it, outermost first. */
  sections: string[];
  /** The filled cells of each meaning, those of the likeliest column first. */
  cells: Partial<Record<Meaning, (Cell & { column: Column })[]>>;
}

const DITTO = only("[\"”〃]|''|-?nt-?|như trên|-?//-?|ditto");

export function entryOf({ number, cells }: Line, columns: Column[], above?: Entry): Entry {
  const entry: Entry = { line: number, sections: [], cells: {} };
  for (const column of columns.toSorted((a, b) => b.strength - a.strength)) {
    const { meaning, index } = column;
    const cell = cells[index];
    if (!meaning || !cell || cell.merged === "across") continue;
    const meant = DITTO.test(cell.text) ? above?.cells[meaning]?.[0] : cell;
    if (meant && !NOTHING.test(meant.text))
      (entry.cells[meaning] ??= []).push({ ...meant, column });
  }
  return entry;
}

export const textIn = (entry: Entry | undefined, meaning: Meaning): string =>
  entry?.cells[meaning]?.[0]?.text ?? "";

export const has = (entry: Entry | undefined, ...meanings: Meaning[]): boolean =>
  meanings.some((meaning) => entry?.cells[meaning]);

export const isNamed = (entry: Entry | undefined): boolean =>
  has(entry, "title", "name", "given", "family");

export const hasFacts = (entry: Entry | undefined): boolean =>
  has(entry, "assignee", "due", "status", "phone", "email", "position");

export const isCounted = (entry: Entry): boolean => /^\d[\d.]*$/.test(textIn(entry, "number"));

/** What the row itself says, without what merged ranges bring into it. */
export const ownTexts = ({ cells }: Line): string[] =>
  cells.flatMap(({ text, merged }) => (text && !merged ? text : []));
