// Workbox needs Node, so the build runs this as a program of its own.
import { join } from "node:path";
import { generateSW } from "workbox-build";

const dist = process.argv[2];

const { warnings } = await generateSW({
  globDirectory: dist,
  globPatterns: ["**/*.{html,js,css,ttf,png,svg,ico}", "manifest.json"],
  // Expo puts the icon font under assets/node_modules, which Workbox skips by default.
  globIgnores: [],
  swDest: join(dist, "sw.js"),
  navigateFallback: "/index.html",
  navigateFallbackDenylist: [/^\/api\//, /^\/help(\/|\?|$)/],
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  inlineWorkboxRuntime: true,
  importScripts: ["/worker.js"],
  // Otherwise a new build waits until every tab is closed. public/worker.js fills this cache.
  skipWaiting: true,
  clientsClaim: true,
  runtimeCaching: [
    { urlPattern: /\/_expo\//, handler: "CacheFirst", options: { cacheName: "previous-build" } },
  ],
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
