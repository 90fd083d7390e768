import type { HouseholdCodeInfo, partnerBody } from "@nhip/shared/api/household";
import type { HouseholdLink } from "@nhip/sync/household/link";
import type { z } from "zod";
import { backupCrypto } from "../../services/backupCrypto";
import { session } from "../deviceSession";

/** Who sent the link. Nobody is named for a link that only connects another device. */
export async function inviterOf({ server, code }: HouseholdLink): Promise<string | null> {
  // Where nothing can be decrypted, say so before the link is used up.
  backupCrypto.subtle();
  if (!code) return null;
  return (await session.client(server).post<HouseholdCodeInfo>("/household/code", { code }))
    .inviter;
}

export function signUp(server: string, body: z.output<typeof partnerBody>): Promise<void> {
  return session.enter(server, "/household/accounts", body);
}
