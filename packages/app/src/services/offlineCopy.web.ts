const HOUR_MS = 3_600_000;
const REGISTER_AFTER_MS = 500;

/**
 * Lets the web app launch without a connection. Browsers allow that on HTTPS and localhost.
 * `onUpdate` is told when a newer build is on the device, and how to start it.
 */
export function keepOfflineCopy(onUpdate: (apply: () => void) => void): void {
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return;
  const lookForUpdate = (): void =>
    void workers.ready.then((registration) => registration.update()).catch(() => {});
  // The first worker to take over holds the build that is running.
  let isControlled = workers.controller !== null;
  workers.addEventListener("controllerchange", () => {
    if (isControlled) onUpdate(() => location.reload());
    isControlled = true;
  });
  // The first screen has the network first.
  setTimeout(() => workers.register("/sw.js").catch(console.warn), REGISTER_AFTER_MS);
  // An installed app is seldom loaded again, which is when a browser would look.
  document.addEventListener("visibilitychange", () => document.hidden || lookForUpdate());
  setInterval(lookForUpdate, HOUR_MS);
}
