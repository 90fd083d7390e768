import type { Span } from "./reading/phrases";

/** Up to a space or a quotation mark. A bracket counts only as one of a pair. */
const LINK = /(?<![\w@.])(?:https?:\/\/|www\.)(?:[^\s<>"“”()]|\([^\s<>"“”()]*\))+/gi;
const SENTENCE_SIGNS = ".,;:!?…'’]}";

/** The web addresses in plain text, without the signs that end the sentence around them. */
export function findLinks(text: string): (Span & { url: string })[] {
  return Array.from(text.matchAll(LINK), ({ 0: run, index }) => {
    let end = run.length;
    while (SENTENCE_SIGNS.includes(run[end - 1]!)) end--;
    const link = run.slice(0, end);
    return { start: index, end: index + end, url: /^www/i.test(link) ? `https://${link}` : link };
  });
}
