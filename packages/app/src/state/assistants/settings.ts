import type { Consent } from "@nhip/shared/assistants/consent";
import {
  type Assistant,
  assistants,
  type Domain,
  DOMAINS,
  type PresetAvatar,
} from "@nhip/shared/assistants/records";
import { t } from "../../strings/assistants";
import { type LocalValue, localValue, personalRecords, useRecord } from "../records";

const stored = personalRecords(assistants);

const FIRST_AVATARS: Record<Domain, PresetAvatar> = {
  work: "mountain",
  family: "lantern",
  personal: "lotus",
  private: "moon",
};

function defaults(id: Domain): Assistant {
  return { id, name: null, avatar: FIRST_AVATARS[id], replyStyle: "brief", askEveryTime: false };
}

function perDomain<T>(name: string): Record<Domain, LocalValue<T | null>> {
  const values = DOMAINS.map((domain) => [domain, localValue(`${name}.${domain}`, null)]);
  return Object.fromEntries(values);
}

export const consents = perDomain<Consent>("consent");
/** Small data URIs. As local values they are in no backup, ours or the system's. */
export const photos = perDomain<string>("assistantPhoto");

export function useAssistant(domain: Domain): Assistant {
  return useRecord(stored, domain) ?? defaults(domain);
}

export async function readAssistant(domain: Domain): Promise<Assistant> {
  return (await stored.find(domain)) ?? defaults(domain);
}

export async function changeAssistant(domain: Domain, change: Partial<Assistant>): Promise<void> {
  if (await stored.find(domain)) await stored.update(domain, change);
  else await stored.create({ ...defaults(domain), ...change });
}

export function nameOf({ id, name }: Assistant): string {
  return name ?? t(id);
}
