import { type KeyValues, OWN_FILE_LENGTH, readKeys } from "./keyValues";

/** A value that never changes. A short one is kept in place, and a longer one under numbered keys. */
export type Blob<T> = { value: T } | { keys: number[] };

/** Android cannot read back a value of more than about 2 MB, and a character takes up to 3 bytes. */
const PART_LENGTH = 400_000;
/** The screen can draw between two reads. */
const BLOBS_PER_READ = 25;
/** A part must not end inside an emoji, whose halves do not survive storage apart. */
const HALF_CHARACTER = /[\ud800-\udbff]/;

export function blobKey(number: number): string {
  return `nhip/${number}`;
}

export function keysOf(blob: Blob<unknown>): number[] {
  return "keys" in blob ? blob.keys : [];
}

export async function readBlobs<T>(store: KeyValues, blobs: Blob<T>[]): Promise<T[]> {
  const values: T[] = [];
  while (values.length < blobs.length) {
    const some = blobs.slice(values.length, values.length + BLOBS_PER_READ);
    const texts = await readKeys(store, some.flatMap(keysOf).map(blobKey));
    if (texts.includes(undefined)) throw new Error("A part of the stored data is missing");
    for (const blob of some) {
      values.push(
        "value" in blob ? blob.value : JSON.parse(texts.splice(0, blob.keys.length).join("")),
      );
    }
  }
  return values;
}

/** The blobs that one merge makes, and those that it makes needless. */
export class NewBlobs {
  readonly texts = new Map<number, string>();
  readonly replaced: number[] = [];

  constructor(public nextKey: number) {}

  add<T>(json: string): Blob<T> {
    if (json.length < OWN_FILE_LENGTH) return { value: JSON.parse(json) };
    const keys: number[] = [];
    for (let start = 0, end = 0; start < json.length; start = end) {
      end = start + PART_LENGTH;
      if (HALF_CHARACTER.test(json.charAt(end - 1))) end++;
      this.texts.set(this.nextKey, json.slice(start, end));
      keys.push(this.nextKey++);
    }
    return { keys };
  }

  replace(blobs: Blob<unknown>[]): void {
    for (const key of blobs.flatMap(keysOf)) this.replaced.push(key);
  }
}
