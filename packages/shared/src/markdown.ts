const SAFE_SCHEMES = "https?://|mailto:|tel:";
const SAFE_LINK = new RegExp(`^(?:${SAFE_SCHEMES})`, "i");

// An escape that is already there; an image; a link to another scheme; a link definition; a tag.
const LIVE_SYNTAX = new RegExp(
  String.raw`\\[^]|(?<=!)\[|(?<=\])\((?!${SAFE_SCHEMES})|(?<=\]):|<(?!${SAFE_SCHEMES}|\s)`,
  "gi",
);

export function isSafeLink(url: string): boolean {
  return SAFE_LINK.test(url);
}

/** Turns HTML, unsafe links and images (which would call another host) into plain text. */
export function disarmMarkdown(markdown: string): string {
  return markdown.replace(LIVE_SYNTAX, (found) => (found.length > 1 ? found : `\\${found}`));
}
