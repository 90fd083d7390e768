import type { Locale } from "@nhip/shared/locale";
import { check } from "@nhip/shared/problems";
import type { Context, Hono } from "hono";
import { z } from "zod";
import { authenticate, callerIn } from "../accounts/authenticate";
import type { Services } from "../services";
import { readBytes } from "./body";
import { parseBody } from "./parseBody";
import { accepted, notFound } from "./refusal";
import { reply, requestedLocale } from "./replies";
import type { Call, Route } from "./route";

export interface Bindings {
  peerAddress?(request: Request): string | undefined;
}

export type App = Hono<{ Bindings: Bindings }>;

const PARAMETER = /^[\w.-]{1,64}$/;
const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/** Every API request takes this one path: token, rate, body, query, handler. */
export function mountRoutes(app: App, routes: Route[], services: Services): void {
  const { db } = services;
  for (const route of routes) {
    const [checkBody, checkQuery] = [route.body, route.query].map(
      (schema) => schema && checker(schema),
    );
    app.on(route.method, `/api${route.path}`, async (c) => {
      const request = c.req.raw;
      const now = services.now();
      const locale = requestedLocale(c) ?? "en";
      const caller = route.isPublic ? undefined : await authenticate(services, request, now);
      if (caller) services.requestLimiter.take(caller.user.id, now);

      const params: Record<string, string> = c.req.param();
      if (!Object.values(params).every((value) => PARAMETER.test(value))) throw notFound();
      const call: Call = {
        services,
        db,
        request,
        params,
        locale,
        now,
        caller: caller!,
        body: route.takesBytes
          ? await readBytes(c, route)
          : checkBody?.(parseBody(await readBytes(c, route), route.maxItems), locale),
        query: checkQuery?.(queryOf(c), locale),
        address: () => addressOf(request, c.env?.peerAddress?.(request) ?? ""),
        write: (work) => db.write(async (tx) => work(tx, await callerIn(tx, caller!))),
      };
      return reply(await route.handle(call), route.status);
    });
  }
}

/** Compiles the schema when its route is first used. */
function checker(schema: z.ZodType): (value: unknown, locale: Locale) => unknown {
  let compiled: z.ZodType | undefined;
  return (value, locale) => accepted(check((compiled ??= z.compile(schema)), value, locale));
}

/** A parameter that is repeated becomes an array, and an empty one is left out. */
function queryOf(c: Context): Record<string, unknown> {
  const query: Record<string, unknown> = {};
  for (const [key, values = []] of Object.entries(c.req.queries())) {
    query[key] = values.length > 1 ? values : values[0] || undefined;
  }
  return query;
}

/** Only a proxy on the same machine is believed about where a request came from. */
function addressOf(request: Request, peer: string): string {
  const forwarded = LOOPBACK.test(peer) ? request.headers.get("x-forwarded-for") : null;
  return forwarded?.split(",").at(-1)?.trim().slice(0, 64) ?? peer;
}
