// What the service worker does beside Workbox's offline copy.

// A new build takes over at once, while open tabs still run the one before. They keep its screens,
// which the server no longer has, so that nobody loses a draft to an update.
async function keepPreviousBuild() {
  const name = (await caches.keys()).find((one) => one.includes("precache"));
  if (!name) return;
  const precache = await caches.open(name);
  const scripts = (await precache.keys()).filter(({ url }) => url.includes("/_expo/"));
  await caches.delete("previous-build");
  const previous = await caches.open("previous-build");
  for (const request of scripts) await previous.put(request, await precache.match(request));
}

async function openScreen(href) {
  const [tab] = await clients.matchAll({ type: "window" });
  if (!tab) return clients.openWindow(href);
  // The app navigates by itself, since loading the address would drop what is being typed.
  tab.postMessage({ open: href }, []);
  return tab.focus();
}

addEventListener("install", (event) => event.waitUntil(keepPreviousBuild()));

addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.data?.href ?? "/"));
});
