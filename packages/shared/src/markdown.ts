const SAFE_SCHEMES = "https?://|mailto:|tel:";
const SAFE_LINK = new RegExp(`^(?:${SAFE_SCHEMES})`, "i");

// The sign that makes an image, a link to another scheme, a link definition, or such an autolink.
const LIVE_SIGN = String.raw`(?<=!)\[|(?<=\])\((?!${SAFE_SCHEMES})|(?<=\]):|<(?!${SAFE_SCHEMES})(?=[a-z][\w+.-]+:[^ \n<>]*>)`;
const ESCAPE = String.raw`\\[^]`;
const CODE = "(?<!`)(`{1,8})(?!`)[^]*?[^`]\\1(?!`)|~~~[^]*?~~~";
// As in "2*3*4 m", which is no emphasis.
const TIMES = String.raw`(?<=[\p{L}\p{N}])\*(?=[\p{L}\p{N}])`;

const IN_CODE = new RegExp(`${ESCAPE}|${LIVE_SIGN}`, "giu");
const IN_PROSE = new RegExp(`${ESCAPE}|${CODE}|${TIMES}|${LIVE_SIGN}`, "giu");
const WORD_JOINER = "\u2060";

export function isSafeLink(url: string): boolean {
  return SAFE_LINK.test(url);
}

/** Turns unsafe links and images (which would call another host) into plain text. The renderer takes no HTML. */
export function disarmMarkdown(markdown: string): string {
  return markdown.replace(IN_PROSE, (found) => {
    if (found.length === 1) return `\\${found}`;
    return found.startsWith("\\") ? found : disarmCode(found);
  });
}

/** A backslash would show in code. An unseen character works even where the renderer sees no code. */
function disarmCode(code: string): string {
  return code.replace(IN_CODE, (found) => {
    if (found.length > 1) return found;
    return found === "<" ? found + WORD_JOINER : WORD_JOINER + found;
  });
}
