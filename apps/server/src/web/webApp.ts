import { existsSync, statSync } from "node:fs";
import { extname, join, sep } from "node:path";
import type { Context } from "hono";
import { SAFE_HEADERS } from "../http/replies";

const ENCODINGS = { br: ".br", gzip: ".gz" };
/** Expo puts a hash of the contents in the name of whatever never changes. */
const HASHED = /[.-][0-9a-f]{20,}(@\dx)?\.\w+$/;
const INLINE_SCRIPT = /<script(?![^>]*\ssrc=)[^>]*>(.*?)<\/script>/gs;

/** The web build, which lies at the same place in a checkout and in the installed package. */
export function findWebRoot(): string {
  const fromBundle = join(import.meta.dir, "../apps/mobile");
  return join(
    existsSync(fromBundle) ? fromBundle : join(import.meta.dir, "../../../mobile"),
    "dist",
  );
}

/** Inline scripts run only if the build put them there. The map is the one outside source. */
function contentPolicy(html: string): string {
  const hashes = [...html.matchAll(INLINE_SCRIPT)].map(
    ([, script]) => `'sha256-${Bun.SHA256.hash(script!, "base64")}'`,
  );
  return [
    "default-src 'self'",
    ["script-src 'self' 'wasm-unsafe-eval'", ...hashes].join(" "),
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "font-src 'self' data:",
    "connect-src 'self' data: blob:",
    "frame-src https://www.google.com/maps/",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join("; ");
}

function isFile(path: string): boolean {
  return existsSync(path) && statSync(path).isFile();
}

/** Serves the build's files, and its page for any address that is a route of the app. */
export async function serveWebApp(c: Context, root: string): Promise<Response> {
  const asked = join(root, c.req.path);
  const isAsset = asked.startsWith(join(root, sep)) && isFile(asked);
  const path = isAsset ? asked : join(root, "index.html");
  const wantsPage = extname(asked) === "" || c.req.header("accept")?.includes("text/html");
  if (!isAsset && !wantsPage) return c.text("Not found", 404, SAFE_HEADERS);
  if (!isFile(path)) return c.text("The web app is not built. Run: npm start", 404, SAFE_HEADERS);

  const file = Bun.file(path);
  const headers = new Headers({
    ...SAFE_HEADERS,
    "Content-Security-Policy": contentPolicy(path.endsWith(".html") ? await file.text() : ""),
    "Content-Type": file.type,
    "Cache-Control": HASHED.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
    ETag: `W/"${file.size}-${file.lastModified}"`,
    Vary: "Accept-Encoding",
  });
  if (c.req.header("if-none-match") === headers.get("ETag")) {
    return new Response(null, { status: 304, headers });
  }
  const offered = c.req.header("accept-encoding")?.split(/\s*,\s*/) ?? [];
  for (const [encoding, suffix] of Object.entries(ENCODINGS)) {
    if (!offered.includes(encoding) || !isFile(path + suffix)) continue;
    headers.set("Content-Encoding", encoding);
    return new Response(Bun.file(path + suffix), { headers });
  }
  return new Response(file, { headers });
}
