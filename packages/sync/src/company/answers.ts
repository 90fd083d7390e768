import { UnreachableError } from "../api/errors";
import type { CompanyStore } from "./companyStore";

type Reply = Record<string, unknown> | undefined;

/** A proxy may answer 200 with JSON of its own. Only a reply of the expected kind is the server's. */
export async function answer<T>(
  { disk }: Pick<CompanyStore, "disk">,
  call: Promise<T>,
  isExpected: (reply: Reply) => boolean,
): Promise<T> {
  const reply = await call;
  if (isExpected(reply as Reply)) return reply;
  throw new UnreachableError(disk.device.locale(), "The reply is not the server's");
}

export function isRecord(id: string): (reply: Reply) => boolean {
  return (reply) => String(reply?.id).toLowerCase() === id.toLowerCase();
}

export function isEmpty(reply: Reply): boolean {
  return reply === undefined;
}

export function listing(
  field: "changes" | "items" | "memberships" | "seats",
): (reply: Reply) => boolean {
  return (reply) => Array.isArray(reply?.[field]);
}
