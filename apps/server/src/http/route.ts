import type { Locale } from "@nhip/shared/locale";
import type { z } from "zod";
import type { Caller } from "../accounts/caller";
import type { Database } from "../db/database";
import type { Transaction } from "../db/writer";
import type { Services } from "../services";

export interface PublicCall<B = unknown, Q = unknown> {
  services: Services;
  db: Database;
  request: Request;
  params: Record<string, string>;
  query: Q;
  body: B;
  locale: Locale;
  now: number;
  /** Where the request came from, for limits on guessing. */
  address(): string;
}

export interface Call<B = unknown, Q = unknown> extends PublicCall<B, Q> {
  caller: Caller;
  /** Runs a write with the caller's rights as they stand in its transaction. */
  write<T>(work: (tx: Transaction, caller: Caller) => Promise<T>): Promise<T>;
}

/** An object is sent as JSON, a string or Buffer is JSON already, and nothing is a 204. */
type Reply = object | string | void;

interface Description<B, Q> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Below `/api`, with `:name` for parameters. */
  path: string;
  summary: string;
  body?: z.ZodType<B>;
  /** The handler gets the body's bytes, and checks them against `body` itself. */
  takesBytes?: true;
  /** For a body that is not JSON, which the handler reads itself. */
  bodyMediaType?: string;
  query?: z.ZodType<Q>;
  /** Describes a JSON reply in OpenAPI. Without it the reply is a 204, or of `mediaType`. */
  reply?: z.ZodType;
  mediaType?: string;
  status?: 201;
  /** These default to `LIMITS.bodyBytes` and, for any array, `LIMITS.batchItems`. */
  maxBytes?: number;
  maxItems?: number;
  /** Says what to do about a body over `maxBytes`. */
  tooLarge?(): Error;
}

export interface Route extends Description<unknown, unknown> {
  isPublic: boolean;
  handle(call: Call): Reply | Promise<Reply>;
}

/** A route that needs a token. Its body and query are validated before `handle` runs. */
export function route<B, Q>(
  description: Description<B, Q> & { handle(call: Call<B, Q>): Reply | Promise<Reply> },
): Route {
  return { ...description, isPublic: false };
}

export function publicRoute<B, Q>(
  description: Description<B, Q> & { handle(call: PublicCall<B, Q>): Reply | Promise<Reply> },
): Route {
  return { ...route(description), isPublic: true };
}
