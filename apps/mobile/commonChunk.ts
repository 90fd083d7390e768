/*
 * Expo puts whatever two routes share in one chunk, and has the page load it before the entry.
 * The first screens need none of it, so the build turns its script tag into a meta tag, and it is
 * fetched here, ahead of the first chunk that may need it.
 */
type LoadChunk = (path: string) => Promise<void>;

const METRO_HOOK = "__loadBundleAsync";
const common = document.querySelector<HTMLMetaElement>("meta[name=common-chunk]")?.content;
const load: LoadChunk = Reflect.get(globalThis, METRO_HOOK);

if (common)
  Reflect.set(globalThis, METRO_HOOK, (path: string) => load(common).then(() => load(path)));

export {};
