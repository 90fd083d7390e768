/** The server's origin, from an address or a link as someone typed or pasted it. */
export function readServerAddress(typed: string): string | undefined {
  const text = typed.trim();
  if (/\s/.test(text)) return undefined;
  try {
    const url = new URL(text.includes("://") ? text : `https://${text}`);
    // "name@host" is an email in the wrong field, or a link dressed up as another.
    const isPlain = /^https?:$/.test(url.protocol) && !url.username;
    return isPlain ? url.origin : undefined;
  } catch {
    return undefined;
  }
}
