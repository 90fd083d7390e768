import { type Blob, blobKey, NewBlobs, readBlobs } from "./blobs";
import { type KeyValues, readKeys, type SharedKeyValues, writeJson } from "./keyValues";
import { type Entry, Log, LOG_KEYS, logKey } from "./log";
import { type Directory, NO_PAGES, PagedTable } from "./pagedTable";
import type { Row, Storage, Write } from "./storage";

interface Root {
  tables: Record<string, Blob<Directory>>;
  /** Log entries up to this number are in the pages. */
  merged: number;
  nextKey: number;
  /** Keys that nothing refers to, and that may not have been removed yet. */
  loose: number[];
}

/** What is stored, as far as it has been read. */
interface View {
  root: Root;
  /** Undefined while nothing is stored. */
  rootJson: string | undefined;
  /** A write of the root failed, so the disk may hold either that one or `root`. */
  isInDoubt?: boolean;
  log: Log;
  tables: Map<string, PagedTable>;
}

const ROOT_KEY = "nhip/root";
const FIRST_ROOT: Root = { tables: {}, merged: 0, nextKey: 0, loose: [] };
/** A launch reads the whole log, so a longer write goes straight to the pages. */
const ENTRY_LENGTH = 16_000;
const ENTRY_WRITES = 100;
/** Some room is left, so that a write seldom has to wait for a merge. */
const TIDY_AT = 24;

/**
 * Tables over plain keys, with no listing of keys. A write is one entry in a short log. Now and
 * then the log is merged into new pages, which one write of the root puts in place of the old.
 * Calls must not overlap.
 */
export class PagedStorage implements Storage {
  private view?: View;
  /** The transaction in which the view was last known to be current. */
  private checkedIn?: KeyValues;

  constructor(private readonly keys: KeyValues | SharedKeyValues) {}

  get(table: string, ids: string[]): Promise<unknown[]> {
    return this.using("readonly", async (store, view) => {
      const edits = view.log.editsOf(table);
      const older = ids.filter((id) => !edits?.has(id));
      const rows =
        older.length > 0 ? await (await open(store, view, table)).rowsAround(store, older) : [];
      const byId = new Map(rows.map((row) => [row[1], row]));
      return ids.map((id) => (edits?.get(id) ?? byId.get(id))?.[2] ?? null);
    });
  }

  rows(table: string, shelf?: string): Promise<Row[]> {
    return this.using("readonly", async (store, view) => {
      const rows = await (await open(store, view, table)).rows(store, shelf);
      const edits = view.log.editsOf(table);
      if (!edits) return rows;
      const newer = logged(view, table).filter((row) => shelf === undefined || row[0] === shelf);
      return rows.filter((row) => !edits.has(row[1])).concat(newer);
    });
  }

  shelves(table: string): Promise<string[]> {
    return this.using("readonly", async (store, view) => {
      const paged = (await open(store, view, table)).shelves();
      return [...new Set(paged.concat(logged(view, table).map((row) => row[0])))];
    });
  }

  write(writes: Write[]): Promise<void> {
    return this.changing(async (store, view) => {
      const { log, rootJson } = view;
      const entry: Entry = { number: log.nextNumber, writes };
      const hasRoom = rootJson && log.size < LOG_KEYS.length && writes.length <= ENTRY_WRITES;
      const json = hasRoom && JSON.stringify(entry);
      if (!json || json.length > ENTRY_LENGTH) return merge(store, view, writes);
      await writeJson(store, logKey(entry.number), json);
      log.follow(json);
    });
  }

  async tidy(): Promise<void> {
    if (!this.view || this.view.log.size < TIDY_AT) return;
    await this.changing((store, view) => merge(store, view, []));
  }

  purge(prefix?: string): Promise<void> {
    return this.changing(async (store, view) => {
      await merge(store, view, [], prefix);
      await sweep(store, view.root);
      await store.multiRemove(LOG_KEYS);
    });
  }

  private changing(job: (store: KeyValues, view: View) => Promise<void>): Promise<void> {
    return this.using("readwrite", async (store, view) => {
      // Reading it back would not tell: iOS caches a value whose file it failed to write.
      if (view.isInDoubt) await writeRoot(store, view, view.root);
      await job(store, view);
    });
  }

  private async using<T>(
    mode: "readonly" | "readwrite",
    job: (store: KeyValues, view: View) => Promise<T>,
  ): Promise<T> {
    const { keys } = this;
    if (!("transact" in keys)) return job(keys, (this.view ??= await readView(keys)));
    try {
      return await keys.transact(mode, async (store) => {
        let { view } = this;
        const isKept = view && (store === this.checkedIn || (await isCurrent(store, view)));
        if (!view || !isKept) this.view = view = await readView(store);
        this.checkedIn = store;
        return job(store, view);
      });
    } catch (error) {
      this.view = undefined;
      throw error;
    }
  }
}

async function readView(store: KeyValues): Promise<View> {
  const [rootJson, ...entries] = await readKeys(store, [ROOT_KEY, ...LOG_KEYS]);
  if (!rootJson && entries.some(Boolean)) throw new Error("The root of the stored data is missing");
  const root: Root = rootJson ? JSON.parse(rootJson) : FIRST_ROOT;
  const log = new Log(root.merged);
  while (log.follow(entries[log.nextNumber % entries.length]));
  return { root, rootJson: rootJson?.trimEnd(), log, tables: new Map() };
}

/** Whether no other tab has written since. */
async function isCurrent(store: KeyValues, { rootJson, log }: View): Promise<boolean> {
  const [root, next] = await readKeys(store, [ROOT_KEY, logKey(log.nextNumber)]);
  return root?.trimEnd() === rootJson && !log.follow(next);
}

async function open(store: KeyValues, { root, tables }: View, name: string): Promise<PagedTable> {
  const [known, blob] = [tables.get(name), root.tables[name]];
  if (known) return known;
  const [directory = NO_PAGES] = await readBlobs(store, blob ? [blob] : []);
  const table = new PagedTable(directory);
  tables.set(name, table);
  return table;
}

function logged({ log }: View, table: string): Row[] {
  return [...(log.editsOf(table)?.values() ?? [])].filter((row) => row[2] !== null);
}

/** Puts the log and these writes into pages, and leaves out the tables that start with `dropped`. */
async function merge(
  store: KeyValues,
  view: View,
  writes: Write[],
  dropped?: string,
): Promise<void> {
  const edits = view.log.editsWith(writes);
  const blobs = new NewBlobs(view.root.nextKey);
  const tables = { ...view.root.tables };
  const isDropped = (name: string): boolean => dropped !== undefined && name.startsWith(dropped);
  const changed = new Set([...edits.keys(), ...Object.keys(tables).filter(isDropped)]);
  for (const name of changed) {
    const [table, blob, own] = [await open(store, view, name), tables[name], edits.get(name)];
    if (blob) blobs.replace([blob]);
    delete tables[name];
    if (!own || isDropped(name)) {
      table.discard(blobs);
      continue;
    }
    const directory = await table.merge(store, own, blobs);
    if (directory.pages.length > 0) tables[name] = blobs.add(JSON.stringify(directory));
  }

  const { nextKey, texts, replaced } = blobs;
  // A merge takes a number too, so that an entry whose write failed can never follow it.
  const merged = view.log.nextNumber;
  await sweep(store, view.root);
  try {
    if (texts.size > 0) {
      // Listed first, so that a merge that is cut short leaves no keys that nothing knows of.
      await writeRoot(store, view, { ...view.root, nextKey, loose: [...texts.keys()] });
      await store.multiSet([...texts].map(([key, text]) => [blobKey(key), text]));
    }
    await writeRoot(store, view, { tables, merged, nextKey, loose: replaced });
    view.log = new Log(merged);
    for (const name of changed) view.tables.delete(name);
  } finally {
    // It only frees space, and the next merge tries again.
    if (!view.isInDoubt) await sweep(store, view.root).catch(() => {});
  }
}

async function writeRoot(store: KeyValues, view: View, root: Root): Promise<void> {
  const rootJson = JSON.stringify(root);
  view.isInDoubt = true;
  await writeJson(store, ROOT_KEY, rootJson);
  Object.assign(view, { root, rootJson, isInDoubt: false });
}

async function sweep(store: KeyValues, root: Root): Promise<void> {
  if (root.loose.length === 0) return;
  await store.multiRemove(root.loose.map(blobKey));
  root.loose = [];
}
