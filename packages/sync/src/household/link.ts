import { readServerAddress } from "../api/address";

/** With no code, it only gives the key to another device of someone who is in the household. */
export interface HouseholdLink {
  server: string;
  code?: string;
  key: string;
}

type Secrets = Pick<HouseholdLink, "code" | "key">;

function writeSecrets({ code = "", key }: Secrets): string {
  const urlSafe = key.replaceAll("+", "-").replaceAll("/", "_").replace("=", "");
  return `${code}.${urlSafe}.1`;
}

/** Both secrets go in the fragment, which a browser never sends. */
export function linkTo(page: string, secrets: Secrets): string {
  return `${page}#${writeSecrets(secrets)}`;
}

/** Expo Router drops the fragment of an app's link. No server gets this query. */
export function appLinkTo(link: HouseholdLink): string {
  return `nhip://join?${new URLSearchParams({ server: link.server, secrets: writeSecrets(link) })}`;
}

export function readSecrets(written: string): Secrets | undefined {
  const [, code, urlSafe] = /^([\w-]*)\.([\w-]{43})\.1/.exec(written) ?? [];
  if (!urlSafe) return undefined;
  return { code: code || undefined, key: `${urlSafe.replaceAll("-", "+").replaceAll("_", "/")}=` };
}

/** From the web or the app, perhaps with the chat message around it. */
export function readHouseholdLink(typed: string): HouseholdLink | undefined {
  const [, page, fragment] = /(https?:\/\/[^\s?#]*join)(?:\?[^\s#]*)?#(\S+)/i.exec(typed) ?? [];
  const query = new URLSearchParams(/nhip:\/\/join\?(\S+)/i.exec(typed)?.[1] ?? "");
  const server = readServerAddress(page ?? query.get("server") ?? "");
  const secrets = readSecrets(fragment ?? query.get("secrets") ?? "");
  return server && secrets ? { server, ...secrets } : undefined;
}
