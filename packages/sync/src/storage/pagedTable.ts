import { obtain } from "../maps";
import { type Blob, type NewBlobs, readBlobs } from "./blobs";
import type { KeyValues } from "./keyValues";
import type { Row } from "./storage";

interface Page {
  shelves: string[];
  /** Of its JSON. */
  length: number;
  rows: Blob<Row[]>;
}

export interface Directory {
  pages: Page[];
  /** For each page, the endings of its ids. They tell which page to read for an id. */
  endings: Blob<string[]>;
}

/** The latest row for each id that was written. A `null` value is a removal. */
export type Edits = Map<string, Row>;

export const NO_PAGES: Directory = { pages: [], endings: { value: [] } };

/** Quick to parse for one row, and under the size at which Chromium puts a value in a file. */
const PAGE_LENGTH = 30_000;
/** Smaller shelves share pages, so that thousands of them do not take a key each. */
const OWN_PAGE_LENGTH = 4000;
const ENDING_LENGTH = 8;
const FEW_IDS = 20;

/** One table's rows as the last merge left them, in pages by shelf. */
export class PagedTable {
  private endings?: string[];
  /** Small shelves share a page, and tend to be read one after another. */
  private lastRead?: { page: Page; rows: Row[] };

  constructor(readonly directory: Directory) {}

  shelves(): string[] {
    return this.directory.pages.flatMap((page) => page.shelves);
  }

  async rows(store: KeyValues, shelf?: string): Promise<Row[]> {
    const { pages } = this.directory;
    if (shelf === undefined) return readPages(store, pages);
    const own = pages.filter((page) => page.shelves.includes(shelf));
    const page = own.length === 1 ? own[0] : undefined;
    const rows =
      page && page === this.lastRead?.page ? this.lastRead.rows : await readPages(store, own);
    if (page) this.lastRead = { page, rows };
    return rows.filter((row) => row[0] === shelf);
  }

  /** The rows of these ids, among others. */
  async rowsAround(store: KeyValues, ids: string[]): Promise<Row[]> {
    return readPages(store, [...(await this.pagesWith(store, ids))]);
  }

  /** Rewrites the pages that the edits touch, and those with room for what they add. */
  async merge(store: KeyValues, edits: Edits, blobs: NewBlobs): Promise<Directory> {
    const added = [...edits.values()].filter((row) => row[2] !== null);
    const growing = new Set(added.map((row) => row[0]));
    const touched = await this.pagesWith(store, [...edits.keys()]);
    const isRewritten = (page: Page): boolean => touched.has(page) || hasRoom(page, growing);
    const old = this.directory.pages.filter(isRewritten);
    const rows = (await readPages(store, old)).filter((row) => !edits.has(row[1]));

    const pages = this.directory.pages.filter((page) => !isRewritten(page));
    const endings = (await this.readEndings(store)).filter(
      (_, index) => !isRewritten(this.directory.pages[index] as Page),
    );
    for (const lines of paginate(rows.concat(added))) {
      const json = `[${lines.map((line) => line.json).join()}]`;
      const shelves = [...new Set(lines.map(({ row }) => row[0]))];
      pages.push({ shelves, length: json.length, rows: blobs.add(json) });
      endings.push(lines.map(({ row }) => endingOf(row[1])).join(""));
    }
    blobs.replace([this.directory.endings, ...old.map((page) => page.rows)]);
    return { pages, endings: blobs.add(JSON.stringify(endings)) };
  }

  discard(blobs: NewBlobs): void {
    blobs.replace([this.directory.endings, ...this.directory.pages.map((page) => page.rows)]);
  }

  private async pagesWith(store: KeyValues, ids: string[]): Promise<Set<Page>> {
    if (ids.length === 0) return new Set();
    const holdsOne = endingsTest(ids.map(endingOf));
    const endings = await this.readEndings(store);
    return new Set(this.directory.pages.filter((_, index) => holdsOne(endings[index] as string)));
  }

  private async readEndings(store: KeyValues): Promise<string[]> {
    return (this.endings ??= (await readBlobs(store, [this.directory.endings])).flat());
  }
}

async function readPages(store: KeyValues, pages: Page[]): Promise<Row[]> {
  const blobs = pages.map((page) => page.rows);
  return ([] as Row[]).concat(...(await readBlobs(store, blobs)));
}

function hasRoom({ shelves, length }: Page, growing: Set<string>): boolean {
  const isShared = shelves.length > 1 || length < OWN_PAGE_LENGTH;
  return length < PAGE_LENGTH / 2 && (isShared || growing.has(shelves[0] as string));
}

function endingOf(id: string): string {
  return id.slice(-ENDING_LENGTH).padStart(ENDING_LENGTH);
}

/** A false match only costs the reading of a page. */
function endingsTest(wanted: string[]): (endings: string) => boolean {
  if (wanted.length <= FEW_IDS) return (endings) => wanted.some((one) => endings.includes(one));
  const all = new Set(wanted);
  return (endings) => {
    for (let at = 0; at < endings.length; at += ENDING_LENGTH) {
      if (all.has(endings.slice(at, at + ENDING_LENGTH))) return true;
    }
    return false;
  };
}

interface Line {
  row: Row;
  json: string;
}

function paginate(rows: Row[]): Line[][] {
  const byShelf = new Map<string, Line[]>();
  for (const row of rows)
    obtain(byShelf, row[0], () => []).push({ row, json: JSON.stringify(row) });
  const shelves = [...byShelf.values()];
  const isSmall = (lines: Line[]): boolean =>
    lines.reduce((sum, { json }) => sum + json.length, 0) < OWN_PAGE_LENGTH;
  return [...shelves.filter((one) => !isSmall(one)), shelves.filter(isSmall).flat()].flatMap(cut);
}

function cut(lines: Line[]): Line[][] {
  const pages: Line[][] = [];
  let length = Infinity;
  for (const line of lines) {
    if (length + line.json.length > PAGE_LENGTH) {
      pages.push([]);
      length = 0;
    }
    pages.at(-1)?.push(line);
    length += line.json.length;
  }
  return pages;
}
