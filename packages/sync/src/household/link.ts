import { readServerAddress } from "../api/address";

/** With no code, it only gives the key to another device of someone who is in the household. */
export interface HouseholdLink {
  server: string;
  code?: string;
  key: string;
}

type Secrets = Pick<HouseholdLink, "code" | "key">;

/** Both secrets go in the fragment, which a browser never sends. */
export function linkTo(page: string, { code = "", key }: Secrets): string {
  const urlSafe = key.replaceAll("+", "-").replaceAll("/", "_").replace("=", "");
  return `${page}#${code}.${urlSafe}.1`;
}

export function appLinkTo({ server, ...secrets }: HouseholdLink): string {
  return linkTo(`nhip://join?${new URLSearchParams({ server })}`, secrets);
}

export function readSecrets(fragment: string): Secrets | undefined {
  const [, code, urlSafe] = /^([\w-]*)\.([\w-]{43})\.1/.exec(fragment) ?? [];
  if (!urlSafe) return undefined;
  return { code: code || undefined, key: `${urlSafe.replaceAll("-", "+").replaceAll("_", "/")}=` };
}

/** From the web or the app, perhaps with the chat message around it. */
export function readHouseholdLink(typed: string): HouseholdLink | undefined {
  const [, page = "", query, fragment = ""] =
    /((?:https?|nhip):\/\/[^\s?#]*join)(\?[^\s#]*)?#(\S+)/i.exec(typed) ?? [];
  const named = /^nhip:/i.test(page) ? new URLSearchParams(query).get("server") : page;
  const [server, secrets] = [readServerAddress(named ?? ""), readSecrets(fragment)];
  return server && secrets ? { server, ...secrets } : undefined;
}
