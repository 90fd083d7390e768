// Takes away what Node has and Hermes lacks, so that code which relies on it fails here too.
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const MISSING = [
  [globalThis, ["crypto", "Iterator", "Temporal"]],
  [Array, ["fromAsync"]],
  [Array.prototype, ["toSorted"]],
  [Object, ["groupBy"]],
  [Map, ["groupBy"]],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
  [Intl, ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat"]],
  [Intl, ["Segmenter", "supportedValuesOf"]],
];

for (const [owner, names] of MISSING) for (const name of names) delete owner[name];
