import { ERROR_STATUS, type ErrorBody } from "@nhip/shared/api/errors";
import { type Locale, LOCALES } from "@nhip/shared/locale";
import type { Context } from "hono";
import { accepts } from "hono/accepts";
import type { Logger } from "pino";
import { UnavailableError } from "../db/driver";
import { Refusal } from "./refusal";

export const SAFE_HEADERS = {
  "X-Content-Type-Options": "nosniff",
  "X-Frame-Options": "DENY",
  "Referrer-Policy": "strict-origin",
  "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
};

const EMPTY_HEADERS = new Headers({ ...SAFE_HEADERS, "Cache-Control": "no-store" });
const JSON_HEADERS = new Headers([...EMPTY_HEADERS, ["Content-Type", "application/json"]]);

/** Before a longer body that is not a stream, Bun sends each piece of each header by itself. */
const SEND_BUFFER_BYTES = 15_000;

export function reply(body: object | string | void, status = 200): Response {
  if (body instanceof Response) return body;
  if (body === undefined) return new Response(null, { status: 204, headers: EMPTY_HEADERS });
  const json = typeof body === "string" || Buffer.isBuffer(body) ? body : JSON.stringify(body);
  const isLarge = Buffer.byteLength(json) >= SEND_BUFFER_BYTES;
  return new Response(isLarge ? streamOf(json) : (json as BodyInit), {
    status,
    headers: JSON_HEADERS,
  });
}

function streamOf(json: string | Buffer): ReadableStream {
  const source: Bun.DirectUnderlyingSource = {
    type: "direct",
    pull(controller) {
      controller.write(json);
      controller.close();
    },
  };
  return new ReadableStream(source as never);
}

export function requestedLocale(c: Context): Locale | undefined {
  const chosen = accepts(c, {
    header: "Accept-Language",
    supports: [...LOCALES],
    default: "",
    match: (offers, { supports }) =>
      offers
        .toSorted((a, b) => b.q - a.q)
        .map((offer) => offer.type.toLowerCase().split("-")[0]!)
        .find((language) => supports.includes(language)) ?? "",
  });
  return (chosen || undefined) as Locale | undefined;
}

export function errorReply(error: Error, c: Context, log: Logger): Response {
  const locale = requestedLocale(c) ?? "en";
  if (error instanceof Refusal) return refusalReply(error, locale);
  if (error instanceof UnavailableError) {
    log.warn(error.message);
    const refusal = new Refusal("unavailable", {
      en: "The server cannot use its database just now. Try again shortly",
      vi: "Máy chủ tạm thời không truy cập được dữ liệu. Hãy thử lại sau ít phút",
    });
    refusal.retryAfterSeconds = 5;
    return refusalReply(refusal, locale);
  }
  // An error's message may quote what a user wrote, so only its kind and place are logged.
  const frames = error.stack?.split("\n").filter((line) => /^\s+at /.test(line));
  log.error(
    { name: error.name, code: (error as { code?: string }).code, frames },
    "Request failed",
  );
  const message = { en: "Something went wrong on the server", vi: "Máy chủ gặp lỗi" }[locale];
  return reply({ error: { code: "internal", message } }, 500);
}

function refusalReply(refusal: Refusal, locale: Locale): Response {
  const { code, field, words, retryAfterSeconds, revoked } = refusal;
  const body: ErrorBody = { error: { code, message: words[locale], field, revoked } };
  const response = reply(body, ERROR_STATUS[code]);
  if (retryAfterSeconds) response.headers.set("Retry-After", String(retryAfterSeconds));
  if (response.status === 401) response.headers.set("WWW-Authenticate", "Bearer");
  return response;
}
