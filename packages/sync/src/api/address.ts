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

export interface CodeLink {
  server: string;
  code: string;
}

/** An invitation or reset link, from the web (`/accept?code=`) or the app (`nhip://accept?…`). */
export function readCodeLink(typed: string): CodeLink | undefined {
  // A link is often pasted with the chat message around it.
  const [link] = /(?:https?|nhip):\/\/[^\s?]*accept\?\S*[\w-]/i.exec(typed) ?? [];
  if (!link) return undefined;
  const query = new URLSearchParams(link.slice(link.indexOf("?")));
  const isAppLink = /^nhip:/i.test(link);
  const server = readServerAddress(isAppLink ? (query.get("server") ?? "") : link);
  const code = query.get("code");
  return server && code ? { server, code } : undefined;
}

export function appLink(link: CodeLink): string {
  return `nhip://accept?${new URLSearchParams({ ...link })}`;
}
