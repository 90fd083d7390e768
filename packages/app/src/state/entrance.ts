import type {
  acceptBody,
  CodeInfo,
  Health,
  setupBody,
  signInBody,
} from "@nhip/shared/api/accounts";
import type { PhoneApps } from "@nhip/shared/api/phoneApps";
import type { CodeLink } from "@nhip/sync/api/address";
import type { z } from "zod";
import { session } from "./deviceSession";

export function signIn(server: string, body: z.output<typeof signInBody>): Promise<void> {
  return session.enter(server, "/auth/sign-in", body);
}

export function setUp(server: string, body: z.output<typeof setupBody>): Promise<void> {
  return session.enter(server, "/setup", body);
}

export function accept(server: string, body: z.output<typeof acceptBody>): Promise<void> {
  return session.enter(server, "/auth/accept", body);
}

export function describeCode({ server, code }: CodeLink): Promise<CodeInfo> {
  return session.client(server).post("/auth/code", { code });
}

export function phoneAppsOf(server: string): Promise<PhoneApps> {
  return session.client(server).get("/phone-apps", { quiet: true });
}

export function serverHealth(server: string): Promise<Health> {
  return session.client(server).get("/health", { quiet: true });
}

export async function hasKnownUsers(): Promise<boolean> {
  return (await session.knownUsers.all()).some(({ verifier }) => verifier !== null);
}
