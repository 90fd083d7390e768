import { join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { writeIconFont } from "./iconFont";
import { MOBILE, ROOT, run } from "./run";

const DIST = join(MOBILE, "dist");
const STAMP = join(MOBILE, ".expo", "web-build-sources");
const SOURCES = [
  "bun.lock",
  "patches/*",
  "scripts/lib/{webBuild.ts,iconFont.ts,serviceWorker.mjs}",
  "packages/*/src/**",
  "apps/mobile/*.{ts,js}",
  "apps/mobile/{app,assets,public}/**",
];

async function hashSources(): Promise<string> {
  const hasher = new Bun.CryptoHasher("sha256").update(process.env.NHIP_MAPS_KEY ?? "");
  const paths = SOURCES.flatMap((pattern) => [...new Bun.Glob(pattern).scanSync(ROOT)]);
  for (const path of paths.filter((name) => !/\.test\.|\.d\.ts$/.test(name)).sort()) {
    hasher.update(path).update(await Bun.file(join(ROOT, path)).bytes());
  }
  return hasher.digest("hex");
}

/** `apps/mobile/commonChunk.ts` fetches it when it is needed. */
async function deferCommonChunk(): Promise<void> {
  const page = Bun.file(join(DIST, "index.html"));
  const rewriter = new HTMLRewriter().on('script[src*="/__common-"]', {
    element(script) {
      const tag = `<meta name="common-chunk" content="${script.getAttribute("src")}">`;
      script.replace(tag, { html: true });
    },
  });
  await Bun.write(page, rewriter.transform(await page.text()));
}

async function writeServiceWorker(): Promise<void> {
  await run(["node", join(ROOT, "scripts", "lib", "serviceWorker.mjs"), DIST]);
}

async function precompress(): Promise<void> {
  for (const path of new Bun.Glob("**/*.{js,html,css,ttf,svg}").scanSync({
    cwd: DIST,
    absolute: true,
  })) {
    const bytes = await Bun.file(path).bytes();
    await Bun.write(`${path}.gz`, gzipSync(bytes));
    await Bun.write(`${path}.br`, brotliCompressSync(bytes));
  }
}

/** Exports the web app to apps/mobile/dist, unless that already matches the sources. */
export async function buildWeb(): Promise<void> {
  const hash = await hashSources();
  const stamp = Bun.file(STAMP);
  const isBuilt = (await stamp.exists()) && (await Bun.file(join(DIST, "sw.js")).exists());
  if (isBuilt && (await stamp.text()) === hash) return;
  console.error("Building the web app. The first time takes a few minutes.");
  const env = { NHIP_ICON_FONT: await writeIconFont() };
  await run(["expo", "export", "--platform", "web"], { cwd: MOBILE, env });
  await deferCommonChunk();
  await writeServiceWorker();
  await precompress();
  await Bun.write(STAMP, hash);
}
